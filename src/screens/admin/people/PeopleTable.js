import { StyleSheet, View } from 'react-native';

import { formatLastSeen, getStateChip } from './accountLabels.js';
import { ROLES } from '../../../components/accounts/roles.js';
import {
  Avatar,
  DataTable,
  Inline,
  StatusChip,
  Text,
  TitleCell,
} from '../../../components/ui/index.js';
import { formatAge, joinDetails } from '../../../utils/format.js';

const renderAvatar = ({ name, state }) => <Avatar name={name} isMuted={state !== 'active'} />;
const renderState = (user) => <StatusChip {...getStateChip(user)} style={styles.chip} />;

const COLUMNS = [
  {
    title: 'Person',
    flex: 5,
    render: (user) => (
      <Inline gap="md">
        {renderAvatar(user)}
        <View style={styles.identity}>
          <TitleCell title={user.name} subtitle={user.email} />
        </View>
      </Inline>
    ),
  },
  { title: 'Role', flex: 2, render: ({ role }) => ROLES[role].label },
  { title: 'Status', flex: 3, render: renderState },
  {
    title: 'Last seen',
    flex: 2,
    render: ({ lastSeenAt }) =>
      lastSeenAt ? formatAge(lastSeenAt) : <Text variant="secondary">Never</Text>,
  },
];

function getRowProps(user) {
  return {
    title: user.name,
    subtitle: user.email,
    numberOfLines: 1,
    leading: renderAvatar(user),
    children: (
      <Inline shouldWrap style={styles.details}>
        {(user.state !== 'active' || Boolean(user.deletionRequestedAt)) && renderState(user)}
        <Text variant="caption" color="caption" style={styles.summary}>
          {joinDetails(ROLES[user.role].label, user.lastSeenAt && formatLastSeen(user))}
        </Text>
      </Inline>
    ),
  };
}

export function PeopleTable({ query, emptyState, onPersonPress }) {
  return (
    <DataTable
      label="People"
      columns={COLUMNS}
      rows={query.data?.items ?? []}
      getRowProps={getRowProps}
      query={query}
      emptyState={emptyState}
      onRowPress={(user) => onPersonPress(user.id)}
    />
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  chip: { alignSelf: 'flex-start' },
  summary: { flexShrink: 1 },
  details: { marginTop: 2 },
});
