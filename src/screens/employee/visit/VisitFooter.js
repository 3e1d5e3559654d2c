import { StyleSheet } from 'react-native';

import { NextStepButton } from './NextStepButton.js';
import { IconButton, useFontScale, useIsNarrow, useIsWide } from '../../../components/ui/index.js';
import { useDeviceLinks } from '../../../components/visits/useDeviceLinks.js';

export function VisitFooter({ visit, isLocating, onVerify }) {
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const { openDirections, openDialer } = useDeviceLinks();
  const { site } = visit;
  // Enlarged text moves the main button to a second row, and the icons then share the first.
  const hasOwnRow = useFontScale() >= 1.5 && isNarrow;
  const iconProps = {
    variant: 'outlined',
    size: isWide ? 'small' : 'large',
    style: hasOwnRow && styles.halfWidth,
  };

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

const styles = StyleSheet.create({ halfWidth: { flexGrow: 1, flexBasis: '40%' } });
