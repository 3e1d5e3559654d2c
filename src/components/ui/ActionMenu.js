import { useRef, useState } from 'react';

import { IconButton } from './IconButton.js';
import { Menu } from './Menu.js';

/** A button that opens `actions` (see Menu's `items`). By default it is a "more" IconButton. */
export function ActionMenu({
  component: Trigger = IconButton,
  label = 'More actions',
  title = label,
  subtitle,
  icon = 'more-horizontal',
  actions,
  ...buttonProps
}) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Trigger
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
          subtitle={subtitle}
          anchorRef={anchorRef}
          items={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
