import { useNavigation } from '@react-navigation/native';

import { Button, GroupedList, ListRow, Section, Text } from '../../../components/ui/index.js';
import { useDeviceLinks } from '../../../components/visits/useDeviceLinks.js';
import { ROUTES } from '../../../config/routes.js';
import { useTemplateVersion } from '../../../hooks/templates.js';
import { formatCount, formatDate, joinDetails } from '../../../utils/format.js';

function NoteRow({ icon, text, label }) {
  return <ListRow icon={icon} title={<Text>{text}</Text>} subtitle={label} numberOfLines={0} />;
}

function ChecklistRow({ visit }) {
  const items = useTemplateVersion(visit.templateId, visit.templateVersion).data?.items;
  const requiredCount = items?.filter((item) => item.required).length;
  const subtitle = items
    ? joinDetails(formatCount(items.length, 'item'), requiredCount && `${requiredCount} required`)
    : 'Checklist';

  return <ListRow icon="clipboard" title={visit.templateName} subtitle={subtitle} />;
}

function ContactRow({ site: { contactName, contactPhone } }) {
  const { openDialer } = useDeviceLinks();

  return (
    <ListRow
      icon="user"
      title={contactName || 'Site contact'}
      subtitle={contactPhone}
      action={
        contactPhone ? (
          <Button
            label="Call"
            icon="phone"
            variant="secondary"
            size="small"
            onPress={() => openDialer(contactPhone)}
          />
        ) : null
      }
    />
  );
}

export function AboutVisit({ visit }) {
  const navigation = useNavigation();
  const { site, notes, lastVisit } = visit;

  return (
    <Section title="About this visit">
      <GroupedList>
        {Boolean(notes) && <NoteRow icon="file-text" text={notes} />}
        {Boolean(site.accessNotes) && (
          <NoteRow icon="key" text={site.accessNotes} label="Getting in" />
        )}
        {Boolean(site.contactName || site.contactPhone) && <ContactRow site={site} />}
        <ChecklistRow visit={visit} />
        {lastVisit && (
          <ListRow
            icon="rotate-ccw"
            title={`Last visit ${formatDate(lastVisit.completedAt)}`}
            subtitle={
              lastVisit.unexpectedAnswer ? 'Some answers were flagged' : 'All checks passed'
            }
            onPress={() => navigation.push(ROUTES.Visit, { visitId: lastVisit.id })}
          />
        )}
      </GroupedList>
    </Section>
  );
}
