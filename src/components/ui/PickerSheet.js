import { useState } from 'react';
import { FlatList } from 'react-native';

import { Avatar } from './Avatar.js';
import { Button } from './Button.js';
import { CheckboxIndicator } from './Checkbox.js';
import { EmptyState, NoResults } from './EmptyState.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { createPagingProps } from './paging.js';
import { QueryView } from './QueryView.js';
import { SearchField } from './SearchField.js';
import { Sheet } from './Sheet.js';
import { SkeletonList } from './Skeleton.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useIsWide } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';
import { matchesSearch } from '../../utils/search.js';

/**
 * @typedef {{id: string, name: string, description?: string}} PickerItem
 * @typedef {(search: string) => {items: PickerItem[], query?: object}} UseItems A hook that
 *   searches the server. `query` supplies the loading and error states and further pages.
 */

/**
 * A searchable, virtualized list in a sheet. Mount it to open it.
 * @param {object} props
 * @param {PickerItem[]} [props.items] Searched locally, when there is no `useItems`.
 * @param {UseItems} [props.useItems]
 * @param {(item: PickerItem) => void} props.onSelect With `isMultiple`, toggles the item.
 */
export function PickerSheet({
  title,
  subtitle,
  items: localItems = [],
  useItems = (search) => ({
    items: localItems.filter((item) => matchesSearch(search, item.name, item.description)),
  }),
  selectedIds = [],
  isMultiple = false,
  hasAvatars = false,
  emptyMessage,
  footer,
  onSelect,
  onClose,
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const appliedSearch = useDebouncedValue(search.trim(), 150);
  const { items, query } = useItems(appliedSearch);

  function renderItem({ item }) {
    const isSelected = selectedIds.includes(item.id);
    const checkIcon = isSelected && <Icon name="check" color="accent" />;
    return (
      <ListRow
        title={item.name}
        subtitle={item.description}
        leading={hasAvatars && <Avatar name={item.name} size={32} />}
        trailing={isMultiple ? <CheckboxIndicator value={isSelected} /> : checkIcon}
        hasChevron={false}
        {...(isMultiple && { role: 'checkbox', 'aria-checked': isSelected })}
        onPress={() => onSelect(item)}
      />
    );
  }

  const renderList = () => (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        appliedSearch ? (
          <NoResults search={appliedSearch} hasFilters={false} />
        ) : (
          <EmptyState title="Nothing to choose from" message={emptyMessage} />
        )
      }
      {...createPagingProps(query)}
    />
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      onClose={onClose}
      footer={isMultiple ? <Button label="Done" shouldGrowOnPhone onPress={onClose} /> : footer}
    >
      <SearchField
        label="Search"
        value={search}
        onChangeText={setSearch}
        autoFocus={isWide}
        style={styles.search}
      />
      {query ? (
        <QueryView query={query} skeleton={<SkeletonList style={styles.search} />}>
          {renderList}
        </QueryView>
      ) : (
        renderList()
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
