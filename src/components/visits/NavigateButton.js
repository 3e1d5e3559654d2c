import { useDeviceLinks } from './useDeviceLinks.js';
import { Button, IconButton, useIsNarrow } from '../ui/index.js';

/** A list row's action that opens directions to `site`. A narrow window shows only its icon. */
export function NavigateButton({ site }) {
  const { openDirections } = useDeviceLinks();
  const label = `Navigate to ${site.name}`;
  const props = { icon: 'navigation', size: 'small', onPress: () => openDirections(site) };

  return useIsNarrow() ? (
    <IconButton {...props} label={label} variant="outlined" />
  ) : (
    <Button {...props} label="Navigate" aria-label={label} variant="secondary" />
  );
}
