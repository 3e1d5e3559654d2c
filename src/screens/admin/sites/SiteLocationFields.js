import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';

import { MapView } from '../../../components/map/MapView.js';
import {
  Card,
  ChoiceChips,
  IconButton,
  Inline,
  Spinner,
  Stack,
  Text,
  TextField,
  useIsWide,
} from '../../../components/ui/index.js';
import { SITE_RADIUS_M } from '../../../domain/limits.js';
import { formatPosition, parsePosition } from '../../../domain/positionInput.js';
import { parseRadius } from '../../../domain/siteForm.js';
import { useSitePins } from '../../../hooks/sites.js';
import { useLocateDevice } from '../../../hooks/useLocateDevice.js';
import { createStyles } from '../../../theme/index.js';
import { formatDistance, formatNumber } from '../../../utils/format.js';

const RADIUS_PRESETS = [50, 150, 300, 500].map((value) => ({ value, label: `${value} m` }));
const RADIUS_ERROR = `Enter ${SITE_RADIUS_M.min} to ${formatNumber(SITE_RADIUS_M.max)} metres`;
const POSITION_HINT = 'Choose a point on the map, or paste coordinates or a maps link.';
const LOCATE_ERRORS = {
  denied: 'Daymark isn’t allowed to use your location. Allow it in your settings.',
  servicesOff: 'Location is turned off on this device.',
  noFix: 'Your position couldn’t be found. Choose a point on the map instead.',
};

/** The pin and radius of the site form, as fields and on a map. */
export function SiteLocationFields({ form }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { control } = form;
  const positionInput = useController({
    control,
    name: 'position',
    rules: { validate: (text) => parsePosition(text).error },
  });
  const radiusInput = useController({
    control,
    name: 'radiusM',
    rules: { validate: (text) => (parseRadius(text) ? undefined : RADIUS_ERROR) },
  });
  const { locateDevice, isLocating } = useLocateDevice();
  const [hint, setHint] = useState(POSITION_HINT);
  const [fitCount, setFitCount] = useState(0);

  const positionText = positionInput.field.value;
  const radiusM = parseRadius(radiusInput.field.value);
  const pins = useMemo(() => {
    const { position } = parsePosition(positionText);
    return position ? [{ id: 'site', ...position, radiusM }] : [];
  }, [positionText, radiusM]);
  const hasPin = pins.length > 0;
  // Without a pin, the map opens on the area of the other sites.
  const { data: otherSites } = useSitePins({}, { isEnabled: !hasPin });

  function changePosition(text, { shouldFit, newHint = POSITION_HINT }) {
    form.clearErrors('position');
    positionInput.field.onChange(text);
    setHint(newHint);
    if (shouldFit && parsePosition(text).position) {
      setFitCount((count) => count + 1);
    }
  }

  function normalizePosition() {
    const { position } = parsePosition(positionText);
    if (position) {
      positionInput.field.onChange(formatPosition(position));
    } else if (positionText.trim()) {
      form.trigger('position');
    }
  }

  async function moveToCurrentPosition() {
    const { outcome, fix } = await locateDevice();
    if (fix) {
      const newHint = `Your position, accurate to ${formatDistance(fix.accuracyM)}.`;
      changePosition(formatPosition(fix), { shouldFit: true, newHint });
    } else if (outcome !== 'aborted') {
      form.setError('position', { message: LOCATE_ERRORS[outcome] });
    }
  }

  return (
    <Card isPadded={false} style={isWide && styles.wideCard}>
      <MapView
        hasControls
        accessibilityLabel="Map. Choose a point to place the pin."
        markers={pins}
        circles={radiusM ? pins : undefined}
        fitTo={hasPin ? undefined : otherSites}
        fitKey={`${fitCount}:${radiusM}`}
        onPress={(position) => changePosition(formatPosition(position), { shouldFit: !hasPin })}
        style={[styles.map, isWide && styles.wideMap]}
      />
      <Stack gap="lg" style={styles.fields}>
        <TextField
          ref={positionInput.field.ref}
          label="Position"
          placeholder="Latitude, longitude"
          autoCapitalize="none"
          autoCorrect={false}
          value={positionText}
          hint={isLocating ? 'Finding your position…' : hint}
          error={positionInput.fieldState.error?.message}
          onChangeText={(text) => changePosition(text, { shouldFit: true })}
          onBlur={normalizePosition}
          action={
            isLocating ? (
              <Spinner label="Finding your position" />
            ) : (
              <IconButton
                icon="navigation"
                color="accent"
                label="Use my current position"
                onPress={moveToCurrentPosition}
              />
            )
          }
        />
        <Stack gap="sm">
          <Inline shouldWrap style={styles.radiusRow}>
            <TextField
              ref={radiusInput.field.ref}
              label="Radius"
              suffix="m"
              inputMode="numeric"
              value={radiusInput.field.value}
              error={radiusInput.fieldState.error?.message}
              onChangeText={radiusInput.field.onChange}
              style={styles.radiusField}
            />
            <ChoiceChips
              label="Usual radiuses"
              options={RADIUS_PRESETS}
              value={radiusM}
              onChange={(value) => radiusInput.field.onChange(String(value))}
              style={styles.presets}
            />
          </Inline>
          <Text variant="caption">Anyone further away than this has to add a remark.</Text>
        </Stack>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wideCard: { flex: 3 },
  map: { height: 260 },
  wideMap: { flexGrow: 1 },
  fields: { padding: spacing.lg },
  radiusRow: { alignItems: 'flex-end' },
  radiusField: { flexGrow: 1, flexBasis: 120 },
  presets: { maxWidth: '100%', paddingBottom: 2 },
}));
