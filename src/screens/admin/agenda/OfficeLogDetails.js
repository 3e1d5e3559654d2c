import { Banner, Sheet, Stack, Text } from '../../../components/ui/index.js';
import { formatClockDifference } from '../../../domain/visitHistory.js';
import { formatTimeRange, joinDetails } from '../../../utils/format.js';

export function OfficeLogDetails({ log, personName, onClose }) {
  const { title, description, start, end, clockDifferenceSeconds } = log;
  const subtitle = joinDetails(personName, formatTimeRange(start, end));
  return (
    <Sheet title={title} subtitle={subtitle} icon="briefcase" onClose={onClose}>
      <Stack>
        {Boolean(clockDifferenceSeconds) && (
          <Banner
            tone="warning"
            message={formatClockDifference(clockDifferenceSeconds, personName)}
          />
        )}
        <Text color={description ? 'text' : 'textSecondary'}>
          {description ?? 'No description.'}
        </Text>
      </Stack>
    </Sheet>
  );
}
