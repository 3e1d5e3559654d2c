import { Button, IconButton, useIsWide } from '../../../components/ui/index.js';

/** Submit, and the page controls of a long checklist. Submit is primary on the last page. */
export function ChecklistFooter({ pageIndex, pageCount, onPageChange, onSubmit }) {
  const isWide = useIsWide();
  const hasNextPage = pageIndex < pageCount - 1;

  return (
    <>
      {pageIndex > 0 && (
        <IconButton
          icon="chevron-left"
          label="Previous page"
          variant="outlined"
          size={isWide ? 'small' : 'large'}
          onPress={() => onPageChange(pageIndex - 1)}
        />
      )}
      <Button
        label="Submit"
        variant={hasNextPage ? 'secondary' : 'primary'}
        shouldGrowOnPhone
        onPress={onSubmit}
      />
      {hasNextPage && (
        <Button label="Next page" shouldGrowOnPhone onPress={() => onPageChange(pageIndex + 1)} />
      )}
    </>
  );
}
