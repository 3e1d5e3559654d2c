import { SelectionSummary } from '../../../components/planning/SelectionBar.js';
import { Button } from '../../../components/ui/index.js';
import { useMarkReviewed } from '../useMarkReviewed.js';

/** A page footer that marks the `items` whose IDs are in `selectedIds` as reviewed. */
export function ReviewSelectionBar({ items, selectedIds, onSelectionChange, onClose }) {
  const { markReviewed, isSaving } = useMarkReviewed();
  const selectedItems = items.filter(({ id }) => selectedIds.has(id));

  async function reviewSelectedItems() {
    if (await markReviewed(selectedItems)) {
      onClose();
    }
  }

  return (
    <>
      <SelectionSummary count={selectedItems.length} onClose={onClose} />
      <Button
        label="Select all"
        variant="secondary"
        size="small"
        shouldGrowOnPhone
        onPress={() => onSelectionChange(new Set(items.map(({ id }) => id)))}
      />
      <Button
        label="Mark as reviewed"
        size="small"
        shouldGrowOnPhone
        isDisabled={selectedItems.length === 0}
        isLoading={isSaving}
        onPress={reviewSelectedItems}
      />
    </>
  );
}
