import { useState } from 'react';

import { ActionMenu } from '../../../components/ui/index.js';
import { IncompleteReportSheet } from '../../../components/visits/IncompleteReportSheet.js';

export function CannotCompleteMenu({ visit }) {
  const [isOpen, setIsOpen] = useState(false);
  const action = { label: 'Can’t complete', icon: 'slash', onPress: () => setIsOpen(true) };

  return (
    <>
      <ActionMenu actions={[action]} />
      <IncompleteReportSheet
        visit={visit}
        subtitle="Your supervisor will plan a follow-up"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
