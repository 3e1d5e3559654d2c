import { useNavigation } from '@react-navigation/native';

import { AttentionRow } from './AttentionRow.js';
import { NothingToReview } from './NothingToReview.js';
import { useAttentionRows } from './useAttentionRows.js';
import { Card, GroupedList, QueryView, Section } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { formatNumber } from '../../../utils/format.js';

export function NeedsAttention({ query, totalCount }) {
  const navigation = useNavigation();
  const { rows, dialogs } = useAttentionRows(query.data);

  const renderRows = () =>
    rows.length === 0 ? (
      <NothingToReview />
    ) : (
      <GroupedList>
        {rows.map((row) => (
          <AttentionRow key={row.id} {...row} />
        ))}
      </GroupedList>
    );

  return (
    <Section
      title="Needs attention"
      actionLabel={totalCount > 0 ? `View all ${formatNumber(totalCount)}` : undefined}
      onAction={() => navigation.navigate(ROUTES.ReviewItems)}
    >
      <QueryView query={query} errorContainer={Card}>
        {renderRows}
      </QueryView>
      {dialogs}
    </Section>
  );
}
