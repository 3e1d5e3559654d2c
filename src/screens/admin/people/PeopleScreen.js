import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { STATES } from './accountLabels.js';
import { InviteSheet } from './InviteSheet.js';
import { PeopleTable } from './PeopleTable.js';
import { ROLE_OPTIONS } from '../../../components/accounts/roles.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  ChoiceChips,
  Inline,
  NoResults,
  SearchField,
  TabPage,
  ToolbarButton,
  useIsWide,
  useSearchParam,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useUserSummaries } from '../../../hooks/userManagement.js';
import { formatCount } from '../../../utils/format.js';
import { ToolbarFilter } from '../ToolbarFilter.js';

const ROLE_FILTERS = [{ value: '', label: 'All roles' }, ...ROLE_OPTIONS];

export function PeopleScreen({ navigation, route }) {
  const isWide = useIsWide();
  const [isInviting, setIsInviting] = useState(false);
  const { search, fieldProps } = useSearchParam();
  const role = ROLE_OPTIONS.find(({ value }) => value === route.params?.role)?.value;
  // React Navigation reserves a parameter named `state`.
  const state = Object.keys(STATES).find((value) => value === route.params?.show);
  const query = useUserSummaries({ search, role, state });
  const counts = query.data?.stateCounts;
  const totalCount = counts && counts.active + counts.invited + counts.deactivated;

  const startInviting = () => setIsInviting(true);
  const clearFilters = () =>
    navigation.setParams({ search: undefined, role: undefined, show: undefined });

  const stateFilter = (
    <ChoiceChips
      label="Status"
      options={[
        { value: undefined, label: 'All', count: totalCount },
        ...Object.entries(STATES).map(([value, { label }]) => ({
          value,
          label,
          count: counts?.[value],
        })),
      ]}
      value={state}
      onChange={(show) => navigation.setParams({ show })}
      isScrollable={!isWide}
    />
  );

  return (
    <TabPage
      title="People"
      subtitle={counts ? formatCount(totalCount, 'person', 'people') : query.isPending && ' '}
      width="full"
      isScrollable={false}
      actions={<ToolbarButton label="Invite" icon="user-plus" onPress={startInviting} />}
    >
      <OfflineBanner />
      <Inline shouldWrap={isWide}>
        <SearchField
          label="Search people"
          {...fieldProps}
          style={isWide ? styles.wideSearch : styles.search}
        />
        <ToolbarFilter
          label="Role"
          options={ROLE_FILTERS}
          value={role ?? ''}
          onChange={(value) => navigation.setParams({ role: value || undefined })}
        />
        {isWide && stateFilter}
      </Inline>
      {!isWide && stateFilter}
      <PeopleTable
        query={query}
        emptyState={<NoResults search={search} onClear={clearFilters} />}
        onPersonPress={(userId) => navigation.navigate(ROUTES.Person, { userId })}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  wideSearch: { flexGrow: 1, flexBasis: 180, maxWidth: 320 },
});
