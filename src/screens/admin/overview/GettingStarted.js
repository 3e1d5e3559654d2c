import { useNavigation } from '@react-navigation/native';

import {
  Card,
  GroupedList,
  IconBadge,
  ListRow,
  ProgressBar,
  Section,
  Stack,
  StatusChip,
  Text,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';

// `key` names the step's flag in the API's `setup`.
const STEPS = [
  {
    key: 'hasSite',
    icon: 'map-pin',
    title: 'Add your sites',
    subtitle: 'One at a time, or from a spreadsheet',
    route: ROUTES.Sites,
  },
  {
    key: 'hasTemplate',
    icon: 'clipboard',
    title: 'Create a checklist',
    subtitle: 'What your team answers at each visit',
    route: ROUTES.Checklists,
  },
  {
    key: 'hasEmployee',
    icon: 'users',
    title: 'Invite your team',
    subtitle: 'They get an e-mail to set their password',
    route: ROUTES.People,
  },
  {
    key: 'hasVisit',
    icon: 'calendar',
    title: 'Plan the first visit',
    subtitle: 'Choose a site, a person and a time',
    route: ROUTES.VisitForm,
  },
];

/** Replaces the figures until the organization has a visit. */
export function GettingStarted({ setup }) {
  const navigation = useNavigation();
  const doneCount = STEPS.filter(({ key }) => setup[key]).length;
  const progress = `${doneCount} of ${STEPS.length} steps done`;

  return (
    <>
      <Card>
        <Stack gap="sm">
          <Text variant="title" headingLevel={2}>
            Get your team started
          </Text>
          <Text color="textSecondary">
            Once a visit is planned, this page shows how the day is going and who needs help.
          </Text>
          <ProgressBar
            isSegmented
            label={progress}
            value={doneCount}
            max={STEPS.length}
            tone="success"
          />
          <Text variant="secondary">{progress}</Text>
        </Stack>
      </Card>
      <GroupedList>
        {STEPS.map(({ key, icon, title, subtitle, route }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={subtitle}
            numberOfLines={0}
            leading={
              <IconBadge
                icon={setup[key] ? 'check' : icon}
                tone={setup[key] ? 'success' : 'accent'}
              />
            }
            trailing={setup[key] && <StatusChip label="Done" tone="success" />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </GroupedList>
      <Section title="Also worth a look">
        <GroupedList>
          <ListRow
            leading={<IconBadge icon="clock" />}
            title="Check your working hours"
            subtitle="Location is shared only within them"
            onPress={() => navigation.navigate(ROUTES.Settings)}
          />
        </GroupedList>
      </Section>
    </>
  );
}
