import { isToday } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { OfficeLogFields } from './OfficeLogFields.js';
import { OfficeLogSheet } from './OfficeLogSheet.js';
import { useNewLogForm } from './useNewLogForm.js';
import { OfficeLogRow } from '../../../components/officeLogs/OfficeLogRow.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Banner,
  Button,
  Card,
  DetailPage,
  GroupedList,
  QueryView,
  Section,
  Text,
  useConfirm,
  useIsWide,
} from '../../../components/ui/index.js';
import { getLogMinutes } from '../../../domain/officeLogs.js';
import { useMyOfficeLogs } from '../../../hooks/officeLogs.js';
import { useNow } from '../../../hooks/useNow.js';
import { createStyles } from '../../../theme/index.js';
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

function TodayLogs({ style }) {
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
      style={style}
    >
      {logs.length === 0 ? (
        <QueryView query={query}>{renderEmptyState}</QueryView>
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
  const styles = useStyles();
  const isWide = useIsWide();
  const { form, runningSince, saveLog, clearForm } = useNewLogForm();
  const { errors, isSubmitting } = form.formState;
  const columnStyle = isWide && styles.column;
  const errorBanner = errors.root && <Banner tone="danger" message={errors.root.message} />;
  const saveButton = (
    <Button label="Save log" shouldGrow={!isWide} isLoading={isSubmitting} onPress={saveLog} />
  );

  return (
    <DetailPage
      title="Office log"
      width="wide"
      footer={!isWide && saveButton}
      footerNote={errorBanner}
    >
      <OfflineBanner />
      {runningSince && <RunningBanner start={runningSince} onDiscard={clearForm} />}
      <View style={isWide ? styles.columns : styles.stack}>
        <Section title="New log" style={columnStyle}>
          <Card style={styles.stack}>
            <OfficeLogFields control={form.control} />
            {isWide && errorBanner}
            {isWide && saveButton}
          </Card>
        </Section>
        <TodayLogs style={columnStyle} />
      </View>
    </DetailPage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  column: { flex: 1 },
}));
