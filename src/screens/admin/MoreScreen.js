import { GroupedList, ListRow, Section, TabPage } from '../../components/ui/index.js';

/** Lists the admin `screens` that do not fit in a phone's tab bar. */
export function MoreScreen({ navigation, screens }) {
  return (
    <TabPage title="More">
      <Section title="Manage">
        <GroupedList>
          {screens.map(({ name, title, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={title}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </GroupedList>
      </Section>
    </TabPage>
  );
}
