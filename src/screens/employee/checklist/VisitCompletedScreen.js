import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  GroupedList,
  IconBadge,
  ListRow,
  NumberStrip,
  PageLayout,
  Section,
  Stack,
  Text,
  useIsWide,
} from '../../../components/ui/index.js';
import { NavigateButton } from '../../../components/visits/NavigateButton.js';
import { TimeLabel } from '../../../components/visits/TimeLabel.js';
import { ROUTES } from '../../../config/routes.js';
import { collectPhotoKeys } from '../../../domain/checklistAnswers.js';
import { selectDayVisits, selectNextVisit } from '../../../domain/schedule.js';
import { useTemplateVersion } from '../../../hooks/templates.js';
import { useHasPainted } from '../../../hooks/useHasPainted.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMyVisits } from '../../../hooks/visits/myVisits.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { formatDuration } from '../../../utils/format.js';
import { VisitLoader } from '../visit/VisitLoader.js';
import { ConflictNotice, UnsentWorkNotice } from '../visit/VisitNotices.js';
import { VisitScreen } from '../visit/VisitScreen.js';

// Sending the submission refetches the schedule, and a request now would delay this screen.
const SCHEDULE_OPTIONS = { refetchOnMount: false };

function VisitNumbers({ visit }) {
  const itemCount = useTemplateVersion(visit.templateId, visit.templateVersion).data?.items.length;
  const { answers, submittedAt } = visit.submission;
  const minutes = differenceInMinutes(submittedAt, visit.verification?.verifiedAt);
  const photoCount = collectPhotoKeys(answers).length;

  return (
    <NumberStrip
      items={[
        { label: 'On site', value: formatDuration(Math.max(minutes, 1)) },
        { label: 'Answered', value: itemCount && `${answers.length} of ${itemCount}` },
        { label: photoCount === 1 ? 'Photo' : 'Photos', value: photoCount },
      ]}
    />
  );
}

function NextVisit() {
  const navigation = useNavigation();
  const { visits } = useMyVisits(SCHEDULE_OPTIONS);
  const visit = selectNextVisit(selectDayVisits(visits, useNow()));
  if (!visit) {
    return null;
  }

  return (
    <Section title="Next">
      <GroupedList>
        <ListRow
          title={visit.site.name}
          subtitle={visit.site.address}
          leading={<TimeLabel time={visit.scheduledStart} />}
          onPress={() => navigation.replace(ROUTES.Visit, { visitId: visit.id })}
          action={<NavigateButton site={visit.site} />}
        />
      </GroupedList>
    </Section>
  );
}

function describeOutcome(visit) {
  if (visit.syncStatus === 'failed') {
    return { title: 'Checklist not sent', icon: 'alert-triangle', tone: 'warning' };
  }
  const title = visit.conflict ? 'Checklist submitted' : 'Visit completed';
  return { title, icon: 'check', tone: 'success' };
}

function CompletionPage({ visit, onDone }) {
  const hasPainted = useHasPainted();
  const styles = useStyles();
  const isWide = useIsWide();
  const { tones } = useTheme();
  const { title, icon, tone } = describeOutcome(visit);
  const doneButton = (
    <Button label="Back to Today" size="large" shouldGrowOnPhone onPress={onDone} />
  );

  return (
    <PageLayout
      style={{ paddingTop: useSafeAreaInsets().top }}
      contentStyle={isWide && styles.wideContent}
      footer={!isWide && doneButton}
    >
      <Stack gap="xs" style={styles.hero}>
        <View style={[styles.ring, { borderColor: tones[tone].border }]}>
          <IconBadge icon={icon} tone={tone} size={88} />
        </View>
        <Text variant="largeTitle" headingLevel={1} maxFontSizeMultiplier={1.5} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {visit.site.name}
        </Text>
      </Stack>
      <VisitNumbers visit={visit} />
      <ConflictNotice visit={visit} />
      {visit.syncStatus ? (
        <UnsentWorkNotice visit={visit} />
      ) : (
        <Banner tone="success" title="Sent." message="Your supervisor can see it now." />
      )}
      {hasPainted && <NextVisit />}
      {isWide && doneButton}
    </PageLayout>
  );
}

export function VisitCompletedScreen({ navigation, route }) {
  return (
    <VisitLoader visitId={route.params.visitId} title="Visit" queryOptions={SCHEDULE_OPTIONS}>
      {(visit) =>
        visit.submission ? (
          <CompletionPage visit={visit} onDone={() => navigation.navigate(ROUTES.Today)} />
        ) : (
          <VisitScreen navigation={navigation} route={route} />
        )
      }
    </VisitLoader>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  wideContent: { justifyContent: 'center', maxWidth: 600, paddingBottom: 120 },
  hero: { alignItems: 'center', paddingTop: 56, paddingBottom: spacing.md },
  ring: {
    marginBottom: spacing.md,
    borderRadius: radius.round,
    borderWidth: 2,
  },
}));
