import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import { DetailPage, ProgressBar, Stack, Text } from '../../../components/ui/index.js';

const STEP_TITLES = ['Choose a file', 'Match the columns', 'Check and import'];

/** The page of the import's one-based `step`; without a step, of its result. */
export function ImportPage({ step, file, children, ...pageProps }) {
  const stepLabel = `Step ${step} of ${STEP_TITLES.length}`;
  return (
    <DetailPage
      title="Import sites"
      subtitle={file?.name}
      header={
        step && (
          <Stack gap="sm">
            <Text
              variant="label"
              weight="semibold"
              color="text"
              headingLevel={2}
              maxFontSizeMultiplier={1.3}
            >
              {`${stepLabel} · ${STEP_TITLES[step - 1]}`}
            </Text>
            <ProgressBar isSegmented label={stepLabel} value={step} max={STEP_TITLES.length} />
          </Stack>
        )
      }
      {...pageProps}
    >
      <OfflineBanner requiresConnection />
      {children}
    </DetailPage>
  );
}
