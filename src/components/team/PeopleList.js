import { memo } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { describeNotSharing, describePosition } from './liveLabels.js';
import { getLiveState } from '../../domain/liveLocations.js';
import { createStyles } from '../../theme/index.js';
import { formatAge } from '../../utils/format.js';
import { Avatar, Divider, ListRow, SectionHeader, Text } from '../ui/index.js';

const NO_PEOPLE = [];
const NOT_SHARING_HEADER = { userId: 'notSharingHeader' };

// Its props are primitives, so a push renders only the rows whose text changed.
const PersonRow = memo(function PersonRow({
  userId,
  name,
  detail,
  age,
  isMuted,
  isSelected,
  onSelect,
}) {
  return (
    <View>
      <ListRow
        title={name}
        subtitle={detail}
        leading={<Avatar name={name} isMuted={isMuted} />}
        trailing={age && <Text variant="caption">{age}</Text>}
        hasChevron={false}
        isSelected={isSelected}
        onPress={() => onSelect(userId)}
      />
      <Divider />
    </View>
  );
});

/** The people who share a position, then under a heading those who do not. */
export function PeopleList({
  positions,
  notSharing = NO_PEOPLE,
  serverNow,
  selectedId,
  onSelect,
  emptyState,
}) {
  const styles = useStyles();
  const rows =
    notSharing.length > 0 ? [...positions, NOT_SHARING_HEADER, ...notSharing] : positions;

  function renderRow({ item: person }) {
    if (person === NOT_SHARING_HEADER) {
      return <SectionHeader title="Not sharing" style={styles.sectionHeader} />;
    }
    const isSharing = !person.reason;
    return (
      <PersonRow
        userId={person.userId}
        name={person.name}
        detail={(isSharing ? describePosition : describeNotSharing)(person, serverNow)}
        age={isSharing ? formatAge(person.recordedAt, serverNow) : undefined}
        isMuted={!isSharing || getLiveState(person, serverNow) === 'no_contact'}
        isSelected={person.userId === selectedId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ userId }) => userId}
      renderItem={renderRow}
      ListEmptyComponent={emptyState}
      initialNumToRender={16}
      windowSize={5}
      // In browsers, keyboardDismissMode also blurs the search field when a search shortens the list.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sectionHeader: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
}));
