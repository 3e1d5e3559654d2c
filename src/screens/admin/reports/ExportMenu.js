import { useRef, useState } from 'react';

import { showDownloadError } from '../../../components/sync/showDownloadError.js';
import { Button, Menu } from '../../../components/ui/index.js';
import { useSaveExport } from '../../../hooks/reports.js';

const EXPORTS = {
  visits: { label: 'Visits', description: 'Times, status and location', icon: 'list' },
  answers: { label: 'Answers', description: 'One row for each checklist', icon: 'clipboard' },
  distances: { label: 'Distances', description: 'By person and day', icon: 'navigation' },
};

export function ExportMenu({ range }) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: saveExport, isPending } = useSaveExport(range);
  const items = Object.entries(EXPORTS).map(([name, item]) => ({
    ...item,
    onPress: () => saveExport(name, { onError: showDownloadError }),
  }));

  return (
    <>
      <Button
        ref={anchorRef}
        label="Export CSV"
        icon="download"
        size="small"
        aria-expanded={isOpen}
        isLoading={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          title="Export CSV"
          subtitle="For the chosen dates. Opens in Excel."
          anchorRef={anchorRef}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
