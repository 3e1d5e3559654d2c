import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MapView } from '../../../components/map/MapView.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  ActionMenu,
  Banner,
  Button,
  DetailPage,
  GroupedList,
  ListRow,
  QueryView,
  Stack,
  Text,
  useConfirm,
  usePageContext,
} from '../../../components/ui/index.js';
import { useDeviceLinks } from '../../../components/visits/useDeviceLinks.js';
import { ROUTES } from '../../../config/routes.js';
import { formatPosition } from '../../../domain/positionInput.js';
import { useSaveSite, useSite } from '../../../hooks/sites.js';
import { formatDate, formatNumber } from '../../../utils/format.js';
import { useQuickEdit } from '../useQuickEdit.js';
import { SiteVisits } from './SiteVisits.js';
import { RecordSkeleton } from '../Skeletons.js';

function SiteDetails({ site }) {
  const { openDialer } = useDeviceLinks();
  const pins = useMemo(() => [site], [site]);
  const { contactName, contactPhone, accessNotes, externalId } = site;
  return (
    <GroupedList>
      <MapView
        accessibilityLabel={`Map of ${site.name}`}
        isInteractive={false}
        markers={pins}
        circles={pins}
        fitKey={site.version}
        style={styles.map}
      />
      <ListRow
        icon="crosshair"
        title={`Verified within ${formatNumber(site.radiusM)} m`}
        subtitle={formatPosition(site)}
      />
      {Boolean(contactName || contactPhone) && (
        <ListRow
          icon={contactPhone ? 'phone' : 'user'}
          title={contactName ?? contactPhone}
          subtitle={contactName && contactPhone}
          onPress={contactPhone ? () => openDialer(contactPhone) : undefined}
        />
      )}
      {Boolean(accessNotes) && (
        <ListRow icon="key" title="Access notes" subtitle={accessNotes} numberOfLines={0} />
      )}
      {Boolean(externalId) && <ListRow icon="hash" title="Your ID" subtitle={externalId} />}
    </GroupedList>
  );
}

export function SiteScreen({ navigation, route }) {
  const { siteId } = route.params;
  // A phone's back bar has room for only the start of a long name.
  const { isPanel } = usePageContext();
  const confirm = useConfirm();
  const query = useSite(siteId);
  const saveSite = useSaveSite();
  const { archive, restore } = useQuickEdit(saveSite);
  const site = query.data;

  async function confirmArchive() {
    const isConfirmed = await confirm({
      title: `Archive ${site.name}?`,
      message:
        'No new visits can be planned there, and recurring visits stop being added. ' +
        'Its history and the visits already planned stay.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      archive(site);
    }
  }

  const footer = site?.archivedAt ? (
    <Button
      label="Restore site"
      icon="rotate-ccw"
      shouldGrowOnPhone
      isLoading={saveSite.isPending}
      onPress={() => restore(site)}
    />
  ) : (
    <>
      <Button
        label="Edit"
        variant="secondary"
        shouldGrowOnPhone
        onPress={() => navigation.navigate(ROUTES.SiteForm, { siteId })}
      />
      <Button
        label="Plan a visit"
        shouldGrowOnPhone
        onPress={() => navigation.navigate(ROUTES.VisitForm, { siteId })}
      />
    </>
  );

  return (
    <DetailPage
      title={isPanel && site ? site.name : 'Site'}
      subtitle={isPanel && site?.address}
      actions={
        site?.archivedAt === null && (
          <ActionMenu actions={[{ label: 'Archive', icon: 'archive', onPress: confirmArchive }]} />
        )
      }
      footer={site && footer}
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<RecordSkeleton headerHeight={170} />}>
        {() => (
          <>
            {!isPanel && (
              <Stack gap="xs">
                <Text variant="title" headingLevel={2}>
                  {site.name}
                </Text>
                {Boolean(site.address) && <Text variant="secondary">{site.address}</Text>}
              </Stack>
            )}
            {site.archivedAt && (
              <Banner
                tone="neutral"
                icon="archive"
                title={`Archived on ${formatDate(site.archivedAt)}.`}
                message="Restore it to plan visits here."
              />
            )}
            <SiteDetails site={site} />
            <SiteVisits
              siteId={siteId}
              onVisitPress={(visitId) => navigation.navigate(ROUTES.VisitPanel, { visitId })}
            />
          </>
        )}
      </QueryView>
    </DetailPage>
  );
}

const styles = StyleSheet.create({ map: { height: 170 } });
