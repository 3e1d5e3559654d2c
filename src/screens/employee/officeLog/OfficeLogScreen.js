import { isToday } from 'date-fns';
import { useState } from 'react';

import { OfficeLogFields } from './OfficeLogFields.js';
import { OfficeLogSheet } from './OfficeLogSheet.js';
import { useNewLogForm } from './useNewLogForm.js';
import { OfficeLogRow } from '../../../components/officeLogs/OfficeLogRow.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Banner,
  Card,
  FormPage,
  GroupedList,
  QueryView,
  Section,
  SkeletonList,
  Text,
  useConfirm,
} from '../../../components/ui/index.js';
import { getLogMinutes } from '../../../domain/officeLogs.js';
import { useMyOfficeLogs } from '../../../hooks/officeLogs.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTime, formatDuration, formatTime } from '../../../utils/format.js';

function RunningBanner({ start, onDiscard }) {
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this office work?',
      message: 'Nothing will be logged for this time.',
      confirmLabel: 'Discard log',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  const notice = isToday(start)
    ? { title: `Running since ${formatTime(start)}.`, message: 'Save it when you finish.' }
    : {
        tone: 'warning',
        title: `Still running (${formatDateTime(start)}).`,
        message: 'Set the time you finished that day.',
      };
  return <Banner icon="clock" actionLabel="Discard" onAction={confirmDiscard} {...notice} />;
}

function TodayLogs() {
  const { logs, query } = useMyOfficeLogs(useNow(60_000));
  const [openLog, setOpenLog] = useState(null);
  const totalMinutes = logs.reduce((sum, log) => sum + getLogMinutes(log), 0);
  const renderEmptyState = () => (
    <Card>
      <Text color="textSecondary">No office work logged today.</Text>
    </Card>
  );

  return (
    <Section
      title="Today’s logs"
      detail={logs.length > 0 ? formatDuration(totalMinutes) : undefined}
    >
      {logs.length === 0 ? (
        <QueryView query={query} errorContainer={Card} skeleton={<SkeletonList rowCount={2} />}>
          {renderEmptyState}
        </QueryView>
      ) : (
        <GroupedList>
          {logs.map((log) => (
            <OfficeLogRow key={log.id} log={log} onPress={() => setOpenLog(log)} />
          ))}
        </GroupedList>
      )}
      {openLog && <OfficeLogSheet log={openLog} onClose={() => setOpenLog(null)} />}
    </Section>
  );
}

export function OfficeLogScreen() {
  const { form, runningSince, saveLog, clearForm } = useNewLogForm();

  return (
    <FormPage
      title="Office log"
      heading="New log"
      formState={form.formState}
      submitLabel="Save log"
      onSubmit={saveLog}
      notices={
        <>
          <OfflineBanner />
          {runningSince && <RunningBanner start={runningSince} onDiscard={clearForm} />}
        </>
      }
      aside={<TodayLogs />}
    >
      <OfficeLogFields control={form.control} />
    </FormPage>
  );
}
