import { Button, Sheet, Stack, Text } from '../../../components/ui/index.js';
import { useAdapters } from '../../../context/AdaptersContext.js';

const EXPLANATIONS = {
  denied: {
    title: 'Daymark needs your location',
    remedy: 'Allow location for Daymark in Settings, then try again.',
    browserRemedy: 'Select the icon next to the web address, allow Location, then try again.',
  },
  servicesOff: {
    title: 'Location is turned off',
    remedy: 'Turn on location in Settings, then try again.',
    browserRemedy: 'Turn on location in your device’s settings, then try again.',
  },
};

/** Explains why the visit cannot start while the device withholds its location. */
export function LocationBlockedSheet({ check, onRetry, onClose }) {
  const { openSettings } = useAdapters().location;
  const explanation = EXPLANATIONS[check?.outcome];
  if (!explanation) {
    return null;
  }

  return (
    <Sheet
      isOpen
      icon="map-pin"
      tone="warning"
      title={explanation.title}
      onClose={onClose}
      footer={
        <>
          <Button
            shouldGrow
            label="Try again"
            variant={openSettings ? 'secondary' : 'primary'}
            onPress={onRetry}
          />
          {openSettings && (
            <Button shouldGrow label="Open settings" onPress={() => openSettings(check.outcome)} />
          )}
        </>
      }
    >
      <Stack>
        <Text color="textSecondary">
          Your location confirms that you’re at the site. The visit can’t start without it.
        </Text>
        <Text>{openSettings ? explanation.remedy : explanation.browserRemedy}</Text>
      </Stack>
    </Sheet>
  );
}
