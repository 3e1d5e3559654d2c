import { NextStepButton } from './NextStepButton.js';
import { IconButton, useIsWide } from '../../../components/ui/index.js';
import { useDeviceLinks } from '../../../components/visits/useDeviceLinks.js';

export function VisitFooter({ visit, isLocating, onVerify }) {
  const isWide = useIsWide();
  const { openDirections, openDialer } = useDeviceLinks();
  const { site } = visit;
  const iconProps = { variant: 'outlined', size: isWide ? 'small' : 'large' };

  return (
    <>
      {Boolean(site.contactPhone) && (
        <IconButton
          {...iconProps}
          icon="phone"
          label="Call the site"
          onPress={() => openDialer(site.contactPhone)}
        />
      )}
      <IconButton
        {...iconProps}
        icon="navigation"
        label="Navigate"
        onPress={() => openDirections(site)}
      />
      <NextStepButton {...{ visit, isLocating, onVerify }} shouldGrow={!isWide} />
    </>
  );
}
