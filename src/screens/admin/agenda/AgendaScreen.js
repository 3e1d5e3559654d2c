import { startOfWeek } from 'date-fns';
import { useMemo } from 'react';

import { FilterControls, PeriodControls } from './AgendaControls.js';
import { AgendaList } from './AgendaList.js';
import { AgendaSkeleton } from './AgendaSkeleton.js';
import { DayBoard } from './DayBoard.js';
import { useAgendaHandlers } from './useAgendaHandlers.js';
import { WeekBoard } from './WeekBoard.js';
import { NewVisitButton } from '../../../components/planning/NewVisitButton.js';
import { SelectionBar } from '../../../components/planning/SelectionBar.js';
import { parseStatusFilter } from '../../../components/planning/statusFilters.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Banner,
  EmptyState,
  NoResults,
  QueryView,
  ScrollableCard,
  TabPage,
  useIsWide,
  useSearchParam,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useNow } from '../../../hooks/useNow.js';
import { useAgenda } from '../../../hooks/visits/adminVisits.js';
import {
  getDayRange,
  listDays,
  parseDateKey,
  toDateKey,
  WEEK_OPTIONS,
} from '../../../utils/dates.js';

/** Returns the chosen `day` (by default today) and the `days` that the view shows. */
function usePeriod(dateParam, isWeek, now) {
  const dateKey = toDateKey(parseDateKey(dateParam) ?? now);
  return useMemo(() => {
    const day = parseDateKey(dateKey);
    return { day, days: isWeek ? listDays(startOfWeek(day, WEEK_OPTIONS), 7) : [day] };
  }, [dateKey, isWeek]);
}

/** Route parameters: `view` (`week`), `date` (`yyyy-MM-dd`), `search` and `status`. */
export function AgendaScreen({ navigation, route: { params = {} } }) {
  const isWide = useIsWide();
  const now = useNow(60_000);
  const isWeek = params.view === 'week';
  const status = parseStatusFilter(params.status);
  const { search, fieldProps } = useSearchParam();
  const { day, days } = usePeriod(params.date, isWeek, now);
  const range = getDayRange(days[0], days.length);
  const agenda = useAgenda({ ...range, search, status, hasOfficeLogs: !isWeek && !status });
  const { selectedIds, setSelectedIds, openedId, actions, handlers, dialogs } = useAgendaHandlers({
    day,
    isWeek,
  });
  const isComplete = !search && !status && !agenda.query.hasNextPage && agenda.people.length > 0;
  const isUnplanned = isComplete && agenda.people.every(({ visits }) => visits.length === 0);
  const changeParams = (changes) => navigation.setParams(changes);

  function renderContent() {
    if (agenda.people.length > 0) {
      const Board = isWeek ? WeekBoard : DayBoard;
      const Content = isWide ? Board : AgendaList;
      return (
        <Content
          key={range.from}
          {...agenda}
          {...{ day, days, now, selectedIds, openedId, handlers }}
        />
      );
    }
    return (
      <ScrollableCard>
        {search || status ? (
          <NoResults
            search={search}
            onClear={() => changeParams({ search: undefined, status: undefined })}
          />
        ) : (
          <EmptyState
            icon="users"
            title="No one to plan for yet"
            message="Invite your team, then plan their visits here."
            actionLabel="Open People"
            onAction={() => navigation.navigate(ROUTES.People)}
          />
        )}
      </ScrollableCard>
    );
  }

  const periodControls = <PeriodControls day={day} days={days} onChange={changeParams} />;
  return (
    <TabPage
      title="Agenda"
      width="full"
      isScrollable={false}
      actions={
        <>
          {isWide && periodControls}
          <NewVisitButton params={{ start: toDateKey(day) }} />
        </>
      }
      footer={
        selectedIds && (
          <SelectionBar
            visits={agenda.people.flatMap(({ visits }) =>
              visits.filter((visit) => selectedIds.has(visit.id)),
            )}
            actions={actions}
            onClose={() => setSelectedIds(null)}
          />
        )
      }
    >
      <OfflineBanner />
      {/* Another day would end the selection, and its footer needs the room. */}
      {!isWide && !selectedIds && periodControls}
      <FilterControls
        searchFieldProps={fieldProps}
        status={status}
        onChange={changeParams}
        onStartSelecting={isWeek ? undefined : () => setSelectedIds(selectedIds ? null : new Set())}
      />
      {isUnplanned && (
        <Banner
          icon="calendar"
          message={isWeek ? 'No visits this week.' : 'No visits on this day.'}
          actionLabel="Plan a visit"
          onAction={() => navigation.navigate(ROUTES.VisitForm, { start: toDateKey(day) })}
        />
      )}
      <QueryView query={agenda.query} skeleton={<AgendaSkeleton />} errorContainer={ScrollableCard}>
        {renderContent}
      </QueryView>
      {dialogs}
    </TabPage>
  );
}
