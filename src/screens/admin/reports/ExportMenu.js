import { showDownloadError } from '../../../components/sync/showDownloadError.js';
import { ActionMenu, ToolbarButton } from '../../../components/ui/index.js';
import { useSaveExport } from '../../../hooks/reports.js';

const EXPORTS = {
  visits: { label: 'Visits', description: 'Times, status and location', icon: 'list' },
  answers: { label: 'Answers', description: 'One row for each checklist', icon: 'clipboard' },
  distances: { label: 'Distances', description: 'By person and day', icon: 'navigation' },
};

export function ExportMenu({ range }) {
  const { mutate: saveExport, isPending } = useSaveExport(range);
  const items = Object.entries(EXPORTS).map(([name, item]) => ({
    ...item,
    onPress: () => saveExport(name, { onError: showDownloadError }),
  }));

  return (
    <ActionMenu
      component={ToolbarButton}
      label="Export CSV"
      icon="download"
      isLoading={isPending}
      subtitle="For the chosen dates. Opens in Excel."
      actions={items}
    />
  );
}
