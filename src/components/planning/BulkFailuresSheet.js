import { formatCount, formatDateTime, joinDetails } from '../../utils/format.js';
import { Button, GroupedList, ListRow, Sheet } from '../ui/index.js';

/** Names each visit that a bulk action could not change. `summary` describes the rest. */
export function BulkFailuresSheet({ failures, summary, onUndo, onClose }) {
  return (
    <Sheet
      title={`${formatCount(failures.length, 'visit')} could not change`}
      subtitle={summary}
      icon="alert-triangle"
      tone="warning"
      onClose={onClose}
      footer={
        <>
          {onUndo && <Button label="Undo" variant="secondary" shouldGrowOnPhone onPress={onUndo} />}
          <Button label="Done" shouldGrowOnPhone onPress={onClose} />
        </>
      }
    >
      <GroupedList>
        {failures.map(({ id, siteName, scheduledStart, message }) => (
          <ListRow
            key={id}
            title={joinDetails(
              siteName ?? 'Visit',
              scheduledStart && formatDateTime(scheduledStart),
            )}
            subtitle={message}
          />
        ))}
      </GroupedList>
    </Sheet>
  );
}
