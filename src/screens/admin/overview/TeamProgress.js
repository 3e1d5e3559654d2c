import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  GroupedList,
  ListRow,
  ProgressBar,
  Section,
  SkeletonList,
  Text,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { toDateKey } from '../../../utils/dates.js';

function ProgressRow({ person: { name, completed, total }, onPress }) {
  return (
    <ListRow
      aria-label={`${name}, ${completed}/${total} visits done`}
      title={name}
      numberOfLines={1}
      leading={<Avatar name={name} size={28} />}
      trailing={
        <>
          <ProgressBar
            label={name}
            value={completed}
            max={total}
            tone="success"
            style={styles.bar}
          />
          <Text isTabular variant="secondary" align="right" style={styles.count}>
            {completed}/{total}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

/** The people who are furthest behind on `day`. Renders nothing for a day without visits. */
export function TeamProgress({ query, day, style }) {
  const navigation = useNavigation();
  const people = query.data?.progress;
  const date = toDateKey(day);

  if (!query.isPending && !people?.length) {
    return null;
  }
  return (
    <Section title="Progress" detail="Furthest behind first" style={style}>
      {people ? (
        <GroupedList>
          {people.map((person) => (
            <ProgressRow
              key={person.userId}
              person={person}
              onPress={() =>
                navigation.navigate(ROUTES.AdminVisits, {
                  from: date,
                  to: date,
                  assigneeId: person.userId,
                })
              }
            />
          ))}
          <ListRow
            title="Everyone’s agenda"
            titleColor="accent"
            onPress={() => navigation.navigate(ROUTES.Agenda, { date })}
          />
        </GroupedList>
      ) : (
        <SkeletonList hasAvatar />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ bar: { width: 80 }, count: { minWidth: 28 } });
