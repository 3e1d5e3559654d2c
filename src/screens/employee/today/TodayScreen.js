import { useCallback, useDeferredValue, useMemo } from 'react';
import { ScrollView } from 'react-native';

import { DayProgress } from './DayProgress.js';
import { EarlierVisits } from './EarlierVisits.js';
import { NextVisitCard } from './NextVisitCard.js';
import { RunningOfficeWork, StartOfficeWorkButton } from './OfficeWork.js';
import { ScheduleChangeNotice } from './ScheduleChangeNotice.js';
import { TodayAgenda } from './TodayAgenda.js';
import { TodaySkeleton } from './TodaySkeleton.js';
import { ListWithMap } from '../../../components/map/ListWithMap.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  FLOATING_ACTION_CLEARANCE,
  QueryView,
  TabPage,
  useIsNarrow,
  useIsWide,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { VisitsMap } from '../../../components/visits/VisitsMap.js';
import { ROUTES } from '../../../config/routes.js';
import {
  selectDayVisits,
  selectEarlierOpenVisits,
  selectNextVisit,
} from '../../../domain/schedule.js';
import { useMyOfficeLogs } from '../../../hooks/officeLogs.js';
import { usePrefetchTasks } from '../../../hooks/tasks.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMyVisits } from '../../../hooks/visits/myVisits.js';
import { useOfflinePrefetch } from '../../../hooks/visits/offlineData.js';
import { createStyles } from '../../../theme/index.js';
import { formatLongDate } from '../../../utils/format.js';

function TodayPage({ visits, query, navigation }) {
  const styles = useStyles();
  const isWide = useIsWide();
  // On a narrow window a floating button would cover the next visit's actions.
  const isButtonFloating = !useIsNarrow() && !isWide;
  const now = useNow();
  const { logs, query: logsQuery } = useMyOfficeLogs(now);
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), logsQuery.refetch()]));
  useOfflinePrefetch();
  usePrefetchTasks();

  const todayVisits = useMemo(() => selectDayVisits(visits, now), [visits, now]);
  const nextVisit = selectNextVisit(todayVisits);
  const openVisit = useCallback(
    (visitId) => navigation.navigate(ROUTES.Visit, { visitId }),
    [navigation],
  );

  const renderDay = () => (
    <>
      {nextVisit && <NextVisitCard visit={nextVisit} now={now} />}
      <TodayAgenda visits={todayVisits} logs={logs} now={now} onVisitPress={openVisit} />
      <EarlierVisits
        visits={selectEarlierOpenVisits(visits, now)}
        now={now}
        onVisitPress={openVisit}
      />
    </>
  );

  return (
    <TabPage
      title="Today"
      subtitle={formatLongDate(now)}
      width="full"
      isScrollable={false}
      actions={
        !isButtonFloating && <StartOfficeWorkButton variant={isWide ? 'secondary' : 'icon'} />
      }
      floatingAction={isButtonFloating && <StartOfficeWorkButton variant="floating" />}
    >
      <ListWithMap
        variant="column"
        map={
          <VisitsMap
            isNumbered
            isLoading={query.isPending}
            visits={todayVisits}
            selectedId={nextVisit?.id}
            onVisitPress={openVisit}
          />
        }
      >
        <ScrollView contentContainerStyle={styles.content} {...refreshProps}>
          <OfflineBanner />
          <ScheduleChangeNotice />
          <DayProgress visits={todayVisits} />
          <RunningOfficeWork now={now} />
          <QueryView query={query} skeleton={<TodaySkeleton />}>
            {renderDay}
          </QueryView>
        </ScrollView>
      </ListWithMap>
    </TabPage>
  );
}

export function TodayScreen({ navigation }) {
  const { visits, query } = useMyVisits();
  // A changed visit updates Today after the next paint, so that it never delays the screen above.
  return useDeferredValue(<TodayPage visits={visits} query={query} navigation={navigation} />);
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingBottom: FLOATING_ACTION_CLEARANCE },
}));
