import { startOfMinute } from 'date-fns';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Banner,
  FormTextField,
  Inline,
  TimeField,
  useFontScale,
} from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';
import {
  findOverlappingLogs,
  getLogMinutes,
  resolveEnd,
  toLocalTimestamp,
  validateEnd,
} from '../../../domain/officeLogs.js';
import { useMyOfficeLogs } from '../../../hooks/officeLogs.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDuration, formatTimeRange } from '../../../utils/format.js';
import { trimToNull } from '../../../utils/text.js';

const MIN_TIME_FIELD_WIDTH = 140;

/** Converts the form's values, whose `end` is null until it is chosen, to the API's fields. */
export function readLogFields({ title, description, start, end }) {
  return {
    title: title.trim(),
    description: trimToNull(description),
    start: toLocalTimestamp(start),
    end: toLocalTimestamp(resolveEnd(start, end, Date.now())),
  };
}

function OverlapWarning({ period }) {
  const { logs } = useMyOfficeLogs(period.start);
  const [log, ...otherLogs] = findOverlappingLogs(period, logs);
  if (!log) {
    return null;
  }
  const others = otherLogs.length > 0 ? ` and ${otherLogs.length} more` : '';
  return (
    <Banner
      tone="warning"
      title={`Overlaps “${log.title}” (${formatTimeRange(log.start, log.end)})${others}.`}
      message="You can still save it."
    />
  );
}

function PeriodFields({ control, logId }) {
  const now = useNow(1000);
  const { field: startField } = useController({ control, name: 'start', rules: { deps: 'end' } });
  const { field: endField, fieldState } = useController({
    control,
    name: 'end',
    rules: {
      validate: (time, { start }) => validateEnd(start, resolveEnd(start, time, Date.now())),
    },
  });
  // A blank form's default period overlaps the log that was just saved.
  const hasTitle = Boolean(useWatch({ control, name: 'title' }));
  const start = startField.value;
  const end = resolveEnd(start, endField.value, now);
  const isValid = !validateEnd(start, end);
  const timeStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TIME_FIELD_WIDTH * useFontScale(),
  };
  const duration = isValid ? formatDuration(getLogMinutes({ start, end })) : undefined;

  return (
    <>
      <Inline shouldWrap gap="md" style={styles.period}>
        <TimeField label="Start" value={start} onChange={startField.onChange} style={timeStyle} />
        <TimeField
          label="End"
          // A value that changed every second would reset an open picker.
          value={end && startOfMinute(end)}
          hint={duration && endField.value === null ? `Now · ${duration}` : duration}
          error={fieldState.error?.message}
          onChange={endField.onChange}
          style={timeStyle}
        />
      </Inline>
      {isValid && hasTitle && <OverlapWarning period={{ id: logId, start, end }} />}
    </>
  );
}

export function OfficeLogFields({ control, logId }) {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What did you work on?"
        rules={{
          validate: (text) => validateLength(text, TEXT_LIMITS.officeLogTitle, 'Enter a title'),
        }}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="Optional"
        characterLimit={TEXT_LIMITS.officeLogDescription.max}
        rules={{ validate: (text) => validateLength(text, TEXT_LIMITS.officeLogDescription) }}
      />
      <PeriodFields control={control} logId={logId} />
    </>
  );
}

const styles = StyleSheet.create({
  period: { alignItems: 'flex-start' },
});
