import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { useIsWide } from './useIsWide.js';

/** A Button on wide windows. On phones it shows only `icon`, with `label` as its accessible name. */
export function ToolbarButton({ variant = 'primary', ...buttonProps }) {
  return useIsWide() ? (
    <Button variant={variant} {...buttonProps} />
  ) : (
    <IconButton variant={variant === 'secondary' ? 'outlined' : variant} {...buttonProps} />
  );
}
