import { memo, useDeferredValue, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { AboutVisit } from './AboutVisit.js';
import { CannotCompleteMenu } from './CannotCompleteMenu.js';
import { LocationBlockedSheet } from './LocationBlockedSheet.js';
import { LocationCard } from './LocationCard.js';
import { MismatchSheet } from './MismatchSheet.js';
import { StepIndicator } from './StepIndicator.js';
import { useVerification } from './useVerification.js';
import { VisitFooter } from './VisitFooter.js';
import { VisitLoader } from './VisitLoader.js';
import { ConflictNotice, UnsentWorkNotice } from './VisitNotices.js';
import { VisitOutcome } from './VisitOutcome.js';
import { VisitSummary } from './VisitSummary.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import { DetailPage, Inline, Stack, useIsWide } from '../../../components/ui/index.js';
import { SavePdfButton } from '../../../components/visits/SavePdfButton.js';
import { getNextStep, isOpenVisit } from '../../../domain/visitStatus.js';

const VisitPage = memo(function VisitPage({ visit, navigation, shouldVerify }) {
  const isWide = useIsWide();
  const { check, verifyLocation, saveRemark, clearCheck } = useVerification(visit);
  const step = getNextStep(visit);
  const hasUnsentNotice = visit.syncStatus === 'failed' || (visit.syncStatus && !step);

  const handleVerifyRequest = useEffectEvent(() => {
    // Clearing the parameter keeps a reload or Back from checking again.
    navigation.setParams({ action: undefined });
    if (step === 'verify') {
      verifyLocation();
    }
  });
  useEffect(() => {
    if (shouldVerify) {
      handleVerifyRequest();
    }
  }, [shouldVerify]);

  const locationCard = <LocationCard visit={visit} check={check} onCancelCheck={clearCheck} />;
  const footer = (
    <VisitFooter
      visit={visit}
      isLocating={check?.outcome === 'locating'}
      onVerify={verifyLocation}
    />
  );

  return (
    <DetailPage
      title="Visit"
      width="wide"
      actions={
        isOpenVisit(visit) ? <CannotCompleteMenu visit={visit} /> : <SavePdfButton visit={visit} />
      }
      footer={step && footer}
    >
      <Inline gap="xl" style={styles.columns}>
        <Stack style={styles.column}>
          <VisitSummary visit={visit} />
          {step && <StepIndicator step={step} />}
          <ConflictNotice visit={visit} />
          {hasUnsentNotice ? <UnsentWorkNotice visit={visit} /> : <OfflineBanner />}
          {!isWide && locationCard}
          <VisitOutcome visit={visit} />
          <AboutVisit visit={visit} />
        </Stack>
        {isWide && <View style={styles.column}>{locationCard}</View>}
      </Inline>
      <MismatchSheet
        check={check}
        onRetry={verifyLocation}
        onContinue={saveRemark}
        onClose={clearCheck}
      />
      <LocationBlockedSheet check={check} onRetry={verifyLocation} onClose={clearCheck} />
    </DetailPage>
  );
});

/**
 * From Start on, the checklist covers this page or is about to, so a changed visit must not delay
 * it. Before that, the page must change together with the result of the location check.
 */
function DeferredVisitPage({ visit, ...pageProps }) {
  const deferredVisit = useDeferredValue(visit);
  return <VisitPage visit={visit.startedAt ? deferredVisit : visit} {...pageProps} />;
}

export function VisitScreen({ navigation, route: { params } }) {
  return (
    <VisitLoader visitId={params.visitId} title="Visit">
      {(visit) => (
        <DeferredVisitPage
          key={visit.id}
          visit={visit}
          navigation={navigation}
          shouldVerify={params.action === 'verify'}
        />
      )}
    </VisitLoader>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flex: 1 },
});
