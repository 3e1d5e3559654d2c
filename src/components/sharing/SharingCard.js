import { useState } from 'react';
import { View } from 'react-native';

import { SharingExplanation } from './SharingExplanation.js';
import { describeSharing } from './sharingLabels.js';
import { useOrganization } from '../../hooks/organization.js';
import { useSharing } from '../../hooks/sharing.js';
import { useNow } from '../../hooks/useNow.js';
import { createStyles } from '../../theme/index.js';
import {
  Banner,
  Card,
  Divider,
  Icon,
  IconBadge,
  Inline,
  showErrorToast,
  Switch,
  Text,
} from '../ui/index.js';

const SWITCHED_OFF_KINDS = ['off', 'paused'];

/** Says how to resolve what stops sharing, if anything does. */
function Remedy({ sharing }) {
  const styles = useStyles();
  const { status, signalProblem, openSettings, startSharing } = sharing;

  async function requestPermission() {
    if ((await startSharing()) !== 'granted') {
      await openSettings?.('denied');
    }
  }

  if (status.kind === 'permissionNeeded') {
    return (
      <Banner
        tone="warning"
        icon="lock"
        message={
          openSettings
            ? 'Allow precise location for Daymark to start sharing.'
            : 'Allow location for this site in your browser, then try again.'
        }
        actionLabel={openSettings ? 'Allow' : 'Try again'}
        onAction={() => requestPermission().catch(showErrorToast)}
        style={styles.remedy}
      />
    );
  }
  if (signalProblem === 'servicesOff' && openSettings) {
    return (
      <Banner
        tone="warning"
        icon="settings"
        message="Turn on location to share your position."
        actionLabel="Open settings"
        onAction={() => openSettings('servicesOff').catch(showErrorToast)}
        style={styles.remedy}
      />
    );
  }
  return null;
}

/**
 * The location sharing switch, with the current status and its reason. `isCompact` reduces them to
 * one line, and `header` is shown above them in the same card.
 */
export function SharingCard({ isCompact = false, header, style }) {
  const styles = useStyles();
  const sharing = useSharing();
  const organization = useOrganization().data;
  const now = useNow();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { status, isBackgroundSupported } = sharing;
  if (!status) {
    return header ? <Card isPadded={false}>{header}</Card> : null;
  }
  const { text, standaloneText = text, tone, icon } = describeSharing(sharing, now);

  function handleSwitchChange(isOn) {
    if (status.kind === 'off') {
      setIsExplanationOpen(true);
    } else {
      (isOn ? sharing.startSharing() : sharing.pauseSharing()).catch(showErrorToast);
    }
  }

  function acceptExplanation() {
    setIsExplanationOpen(false);
    sharing.startSharing().catch(showErrorToast);
  }

  return (
    <Card isPadded={false} style={style}>
      {header}
      {header && <Divider />}
      <Inline gap={isCompact ? 'sm' : 'md'} style={styles.row}>
        {isCompact ? (
          <Icon name={icon} size={14} color={tone} />
        ) : (
          <IconBadge icon={icon} tone={tone} size={36} />
        )}
        <View style={styles.texts}>
          {!isCompact && <Text variant="bodyStrong">Location sharing</Text>}
          <Text variant="secondary" color={tone} aria-live="polite">
            {isCompact ? standaloneText : text}
          </Text>
          {status.kind === 'sharing' && !isBackgroundSupported && (
            <Text variant="caption">Only while this tab is open</Text>
          )}
        </View>
        <Switch
          label="Location sharing"
          isLabelHidden
          value={!SWITCHED_OFF_KINDS.includes(status.kind)}
          onChange={handleSwitchChange}
        />
      </Inline>
      <Remedy sharing={sharing} />
      {isExplanationOpen && (
        <SharingExplanation
          organization={organization}
          isBackgroundSupported={isBackgroundSupported}
          onAccept={acceptExplanation}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg },
  texts: { flex: 1, paddingVertical: 10 },
  remedy: { margin: spacing.md, marginTop: 0 },
}));
