import { memo } from 'react';

import { VisitRow } from '../../../components/visits/VisitRow.js';

/** Memoized, so that a change to one visit renders one row. `onVisitPress` receives the ID. */
export const TodayVisitRow = memo(function TodayVisitRow({ onVisitPress, ...rowProps }) {
  return <VisitRow {...rowProps} onPress={() => onVisitPress(rowProps.visit.id)} />;
});
