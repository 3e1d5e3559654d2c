import { DeletionRequestRow } from './DeletionRequestRow.js';
import {
  Columns,
  DetailPage,
  GroupedList,
  ListRow,
  Section,
  Stack,
} from '../../components/ui/index.js';
import { useOrganization } from '../../hooks/organization.js';
import { formatCount } from '../../utils/format.js';

const FIRST_COLUMN_SECTION_COUNT = 3;

function listSections(organization) {
  const retention = organization
    ? formatCount(organization.pingRetentionDays, 'day')
    : 'the time that your organization has set';
  return {
    'Only you': [
      { icon: 'check-square', title: 'Your tasks', subtitle: 'Admins can’t see them either.' },
    ],
    'You and admins': [
      {
        icon: 'clipboard',
        title: 'Visits and checklists',
        subtitle: 'Times, answers, photos, signatures and where you were when you verified.',
      },
      {
        icon: 'activity',
        title: 'Your travel path',
        subtitle: `Positions are deleted after ${retention}. Daily distances are kept.`,
      },
      { icon: 'briefcase', title: 'Office logs', subtitle: 'What you logged, and when.' },
    ],
    Admins: [
      {
        icon: 'smartphone',
        title: 'Your account and devices',
        subtitle:
          'Your e-mail, when you last used Daymark, the devices you’re signed in on and whether you’re sharing. Never your password.',
      },
    ],
    'Everyone on your team': [
      {
        icon: 'map-pin',
        title: 'Where you are now',
        subtitle:
          'With your name, your current site and whether you’re in office work. Only in working hours, while you’re signed in with sharing on.',
      },
    ],
    'If your account is deleted': [
      {
        icon: 'trash-2',
        title: 'What is erased',
        subtitle: 'Your name, e-mail, positions, distances, tasks, office logs and devices.',
      },
      {
        icon: 'archive',
        title: 'What stays',
        subtitle:
          'Visits and checklists, with their text, photos and signatures, under “Deleted user”.',
      },
    ],
  };
}

export function PrivacyScreen() {
  const { data: organization } = useOrganization();
  const sections = Object.entries(listSections(organization)).map(([title, rows]) => (
    <Section key={title} title={title}>
      <GroupedList>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} numberOfLines={0} />
        ))}
      </GroupedList>
    </Section>
  ));
  return (
    <DetailPage title="Who can see what" width="wide">
      <Columns>
        <Stack>{sections.slice(0, FIRST_COLUMN_SECTION_COUNT)}</Stack>
        <Stack>
          {sections.slice(FIRST_COLUMN_SECTION_COUNT)}
          <GroupedList>
            <DeletionRequestRow />
          </GroupedList>
        </Stack>
      </Columns>
    </DetailPage>
  );
}
