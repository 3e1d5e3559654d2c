import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { Divider, ListRow, Sheet, Text } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { parseDateKey } from '../../../utils/dates.js';
import { formatCount, formatKilometers, formatLongDate } from '../../../utils/format.js';

/** One person's days, newest first. Each opens that day's Activity. */
export function DailyDistancesSheet({ person, onClose }) {
  const navigation = useNavigation();

  function openActivity(date) {
    onClose();
    navigation.navigate(ROUTES.PersonActivity, { userId: person.id, date });
  }

  const renderDay = ({ item: { date, distanceM } }) => (
    <ListRow
      title={formatLongDate(parseDateKey(date))}
      trailing={<Text isTabular>{formatKilometers(distanceM)}</Text>}
      hasChevron
      onPress={() => openActivity(date)}
    />
  );

  return (
    <Sheet
      title={person.name}
      subtitle={`${formatKilometers(person.distanceM)} in ${formatCount(person.days.length, 'day')}`}
      variant="panel"
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={[...person.days].reverse()}
        keyExtractor={(day) => day.date}
        initialNumToRender={16}
        renderItem={renderDay}
        ItemSeparatorComponent={Divider}
      />
    </Sheet>
  );
}
