import { useRef, useState } from 'react';

import { IconButton } from './IconButton.js';
import { Menu } from './Menu.js';

/** A "more" button that opens `actions` (see Menu's `items`). `label` is its accessible name. */
export function ActionMenu({
  label = 'More actions',
  title = label,
  icon = 'more-horizontal',
  actions,
  ...buttonProps
}) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        ref={anchorRef}
        icon={icon}
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <Menu
          title={title}
          anchorRef={anchorRef}
          items={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
