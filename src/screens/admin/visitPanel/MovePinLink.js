import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { TextLink, useConfirm } from '../../../components/ui/index.js';
import { useSaveSite } from '../../../hooks/sites.js';
import { formatDistance } from '../../../utils/format.js';
import { useQuickEdit } from '../useQuickEdit.js';

/** Offers to move the site to the position of a mismatch, unless that position was simulated. */
export function MovePinLink({ site, verification }) {
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const { saveChanges } = useQuickEdit(useSaveSite());

  if (!verification?.mismatch || verification.isMocked || verification.lat === null) {
    return null;
  }
  const { lat, lng, distanceM, accuracyM } = verification;

  async function movePin() {
    const isConfirmed = await confirm({
      title: `Move the pin of ${site.name}?`,
      message:
        `It moves ${formatDistance(distanceM)}, to a position accurate to ` +
        `${formatDistance(accuracyM)}. Past visits keep the position they were checked against.`,
      confirmLabel: 'Move pin',
    });
    if (isConfirmed) {
      await saveChanges(site, { lat, lng }, { message: `The pin of ${site.name} was moved` });
      // Each visit embeds its site.
      queryClient.invalidateQueries({ queryKey: ['visits'] });
    }
  }

  return <TextLink label="Move the site’s pin here" style={styles.link} onPress={movePin} />;
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
