import { formatCount, formatDateTime, joinDetails } from '../../utils/format.js';
import { Button, GroupedList, ListRow, Sheet, useIsWide } from '../ui/index.js';

/** Names each visit that a bulk action could not change. `summary` describes the rest. */
export function BulkFailuresSheet({ failures, summary, onUndo, onClose }) {
  const shouldGrow = !useIsWide();
  return (
    <Sheet
      title={`${formatCount(failures.length, 'visit')} could not change`}
      subtitle={summary}
      icon="alert-triangle"
      tone="warning"
      onClose={onClose}
      footer={
        <>
          {onUndo && (
            <Button label="Undo" variant="secondary" shouldGrow={shouldGrow} onPress={onUndo} />
          )}
          <Button label="Done" shouldGrow={shouldGrow} onPress={onClose} />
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
