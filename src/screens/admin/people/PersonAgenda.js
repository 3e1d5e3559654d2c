import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { OfficeLogRow } from '../../../components/officeLogs/OfficeLogRow.js';
import {
  DateStepper,
  GroupedList,
  ListRow,
  QueryView,
  Section,
  SkeletonList,
  Stack,
} from '../../../components/ui/index.js';
import { TimeLabel } from '../../../components/visits/TimeLabel.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { ROUTES } from '../../../config/routes.js';
import { useTeamOfficeLogs } from '../../../hooks/officeLogs.js';
import { usePersonVisits } from '../../../hooks/visits/personVisits.js';
import { getDayRange, toDateKey } from '../../../utils/dates.js';

const getStart = (entry) => new Date(entry.scheduledStart ?? entry.start);

/** One day of a person's visits and office logs, with links to their activity and all visits. */
export function PersonAgenda({ userId }) {
  const navigation = useNavigation();
  const [date, setDate] = useState(() => new Date());
  const visitsQuery = usePersonVisits(userId, date, 'scheduledStart');
  const { data: officeLogs = [] } = useTeamOfficeLogs({ ...getDayRange(date), userId });

  function renderEntry(entry) {
    return entry.scheduledStart ? (
      <ListRow
        key={entry.id}
        title={entry.siteName}
        leading={<TimeLabel time={entry.scheduledStart} />}
        trailing={<VisitStatusChip visit={entry} />}
        onPress={() => navigation.navigate(ROUTES.VisitPanel, { visitId: entry.id })}
      />
    ) : (
      <OfficeLogRow key={entry.id} log={entry} />
    );
  }

  function renderDay(visits) {
    const entries = [...visits, ...officeLogs].sort((a, b) => getStart(a) - getStart(b));
    return (
      <GroupedList>
        {entries.length === 0 && <ListRow title="Nothing on this day" titleColor="textSecondary" />}
        {entries.map(renderEntry)}
      </GroupedList>
    );
  }

  return (
    <Section
      title="Agenda"
      actionLabel="View all"
      onAction={() => navigation.navigate(ROUTES.AdminVisits, { assigneeId: userId, from: 'any' })}
    >
      <Stack gap="sm">
        <DateStepper value={date} onChange={setDate} />
        <QueryView query={visitsQuery} skeleton={<SkeletonList rowCount={3} />}>
          {renderDay}
        </QueryView>
        <GroupedList>
          <ListRow
            icon="activity"
            title="Activity"
            subtitle="Travel path, distance and completed visits"
            onPress={() =>
              navigation.navigate(ROUTES.PersonActivity, {
                userId,
                date: date < new Date() ? toDateKey(date) : undefined,
              })
            }
          />
        </GroupedList>
      </Stack>
    </Section>
  );
}
