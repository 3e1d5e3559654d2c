import { GroupedList, ListRow, Section, TabPage } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';

const DESCRIPTIONS = {
  [ROUTES.AdminVisits]: 'Find, move or cancel any visit',
  [ROUTES.Sites]: 'The places your team visits',
  [ROUTES.Checklists]: 'What is answered at a visit',
  [ROUTES.People]: 'Invitations, roles and devices',
  [ROUTES.Reports]: 'Rates, distances and exports',
  [ROUTES.Settings]: 'Working hours and time zone',
};

/** Lists the admin `screens` that do not fit in a phone's tab bar. */
export function MoreScreen({ navigation, screens }) {
  return (
    <TabPage title="More" width="full">
      <Section title="Manage">
        <GroupedList>
          {screens.map(({ name, title, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={title}
              subtitle={DESCRIPTIONS[name]}
              aria-label={title}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </GroupedList>
      </Section>
    </TabPage>
  );
}
