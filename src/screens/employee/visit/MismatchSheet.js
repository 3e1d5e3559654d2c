import { useState } from 'react';

import {
  Banner,
  Button,
  ChoiceChips,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';
import { formatDistance } from '../../../utils/format.js';

const LIMIT = TEXT_LIMITS.mismatchRemark;
const PRESET_REMARKS = ['The pin is wrong', 'Large site', 'Met somewhere else', 'No signal'];
const PRESET_OPTIONS = PRESET_REMARKS.map((remark) => ({ value: remark, label: remark }));

const findPreset = (remark) => PRESET_REMARKS.find((preset) => remark.startsWith(preset));

/** Puts `preset` at the start of `remark`, replacing an earlier preset and keeping typed text. */
function applyPreset(remark, preset) {
  const typedText = remark.slice(findPreset(remark)?.length).replace(/^\.?\s*/, '');
  return `${preset}. ${typedText}`;
}

function describeCheck({ fix, distanceM, site }) {
  if (!fix) {
    return { title: 'Your location couldn’t be found', subtitle: 'This often happens indoors' };
  }
  return {
    title: `You’re ${formatDistance(distanceM)} from the site`,
    subtitle: `Allowed ${formatDistance(site.radiusM)} · accurate to ${formatDistance(fix.accuracyM)}`,
  };
}

/** Asks for a remark when `check` did not verify. The remark survives closing and trying again. */
export function MismatchSheet({ check, onRetry, onContinue, onClose }) {
  const [remark, setRemark] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState(null);
  if (check?.outcome !== 'mismatch' && check?.outcome !== 'noFix') {
    return null;
  }
  const lengthError = validateLength(remark, LIMIT);

  async function handleContinue() {
    setIsSaving(true);
    await onContinue(remark).catch((error) => setSaveError(error.message));
    setIsSaving(false);
  }

  return (
    <Sheet
      isOpen
      icon="map-pin"
      tone="warning"
      {...describeCheck(check)}
      onClose={onClose}
      footer={
        <>
          <Button shouldGrow label="Try again" variant="secondary" onPress={onRetry} />
          <Button
            shouldGrow
            label="Continue"
            isDisabled={Boolean(lengthError)}
            isLoading={isSaving}
            onPress={handleContinue}
          />
        </>
      }
    >
      <Stack>
        {check.isApproximate && (
          <Banner message="Precise location is off for Daymark. Turn it on in Settings, then try again." />
        )}
        <Text color="textSecondary">Add a remark so your supervisor knows why.</Text>
        <ChoiceChips
          label="Common reasons"
          options={PRESET_OPTIONS}
          value={findPreset(remark)}
          onChange={(preset) => setRemark(applyPreset(remark, preset))}
        />
        <TextField
          isLabelHidden
          multiline
          label="Remark"
          placeholder="Your remark"
          value={remark}
          hint={lengthError ?? `Use at least ${LIMIT.min} characters`}
          error={saveError}
          characterLimit={LIMIT.max}
          onChangeText={setRemark}
        />
      </Stack>
    </Sheet>
  );
}
