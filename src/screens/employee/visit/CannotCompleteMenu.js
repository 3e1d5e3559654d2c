import { useState } from 'react';

import { ActionMenu } from '../../../components/ui/index.js';
import { IncompleteReportSheet } from './IncompleteReportSheet.js';

export function CannotCompleteMenu({ visit }) {
  const [isOpen, setIsOpen] = useState(false);
  const action = { label: 'Can’t complete', icon: 'slash', onPress: () => setIsOpen(true) };

  return (
    <>
      <ActionMenu actions={[action]} />
      <IncompleteReportSheet visit={visit} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
