import { StyleSheet } from 'react-native';

import { ActionMenu, Avatar, Icon, Inline, Text } from '../../../components/ui/index.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { formatDateTime, formatDuration, joinDetails } from '../../../utils/format.js';

function renderTime(visit) {
  return (
    <>
      <Text style={styles.text}>{formatDateTime(visit.scheduledStart)}</Text>
      <Inline gap="xs">
        {visit.seriesId && <Icon name="repeat" size={11} />}
        <Text variant="caption">
          {joinDetails(visit.seriesId && 'Repeats', formatDuration(visit.durationMinutes))}
        </Text>
      </Inline>
    </>
  );
}

function renderSite(visit) {
  return (
    <>
      <Text weight="medium" numberOfLines={1} style={styles.text}>
        {visit.siteName}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {visit.siteAddress}
      </Text>
    </>
  );
}

function renderAssignee(visit) {
  return (
    <Inline>
      <Avatar name={visit.assigneeName} size={28} />
      <Text numberOfLines={1} style={styles.text}>
        {visit.assigneeName}
      </Text>
    </Inline>
  );
}

/** Returns the table's columns. `hasDetails` adds those that need a wide window. */
export function listVisitColumns({ now, hasDetails, listMenuItems }) {
  function renderMenu(visit) {
    const items = listMenuItems(visit);
    return (
      items.length > 0 && <ActionMenu label={`Actions for ${visit.siteName}`} actions={items} />
    );
  }

  return [
    { title: 'When', sortKey: 'scheduledStart', flex: 3, render: renderTime },
    { title: 'Site', sortKey: 'siteName', flex: 4, render: renderSite },
    { title: 'Person', sortKey: 'assigneeName', flex: 3, render: renderAssignee },
    hasDetails && { title: 'Checklist', flex: 3, render: (visit) => visit.templateName },
    {
      title: 'Status',
      sortKey: 'status',
      width: hasDetails ? 272 : 168,
      render: (visit) => <VisitStatusChip visit={visit} now={now} hasFlags />,
    },
    { title: 'Actions', isTitleHidden: true, width: 60, render: renderMenu },
  ].filter(Boolean);
}

/** Returns the ListRow props of a visit on phones. */
export function getVisitRowProps(visit, now) {
  return {
    title: visit.siteName,
    subtitle: `${formatDateTime(visit.scheduledStart)}\n${visit.assigneeName}`,
    trailing: <VisitStatusChip visit={visit} now={now} hasFlags />,
  };
}

const styles = StyleSheet.create({ text: { flexShrink: 1, fontSize: 14 } });
