import { StyleSheet } from 'react-native';

import { ListWithMap, MapToggle } from '../../../components/map/ListWithMap.js';
import { MapView } from '../../../components/map/MapView.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  EmptyState,
  Inline,
  NoResults,
  SearchField,
  TabPage,
  ToolbarButton,
  useIsWide,
  useSearchParam,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useSitePins, useSiteSummaries } from '../../../hooks/sites.js';
import { formatCount } from '../../../utils/format.js';
import { ArchiveFilter } from '../ArchiveFilter.js';
import { SitesTable } from './SitesTable.js';

function SitesMap({ filter, onSitePress }) {
  const { data: pins } = useSitePins(filter);
  return (
    <MapView
      shouldCluster
      hasControls
      accessibilityLabel="Map of the sites"
      markers={pins}
      fitKey={JSON.stringify(filter)}
      onMarkerPress={onSitePress}
      style={styles.fill}
    />
  );
}

export function SitesScreen({ navigation, route }) {
  const isWide = useIsWide();
  const { show, view } = route.params ?? {};
  const { search, fieldProps } = useSearchParam();
  const filter = { search, isArchived: show === 'archived' };
  const query = useSiteSummaries(filter);

  const addSite = () => navigation.navigate(ROUTES.SiteForm);
  const importSites = () => navigation.navigate(ROUTES.SiteImport);
  const openSite = (siteId) => navigation.navigate(ROUTES.Site, { siteId });

  function renderEmptyState() {
    if (search) {
      return (
        <NoResults
          search={search}
          hasFilters={false}
          onClear={() => navigation.setParams({ search: undefined })}
        />
      );
    }
    return filter.isArchived ? (
      <EmptyState
        icon="archive"
        tone="neutral"
        title="No archived sites"
        message="Archive a site that you no longer visit. Its history stays."
      />
    ) : (
      <EmptyState
        icon="map-pin"
        title="No sites yet"
        message="Sites are the places your team visits. Import your list, or add them one by one."
        actionLabel="Import a spreadsheet"
        onAction={importSites}
      />
    );
  }

  const table = <SitesTable query={query} emptyState={renderEmptyState()} onSitePress={openSite} />;
  const hasNoSites = query.isLoadingError || query.data?.items.length === 0;

  return (
    <TabPage
      title="Sites"
      subtitle={query.data ? formatCount(query.data.totalCount, 'site') : query.isPending && ' '}
      width="full"
      isScrollable={false}
      actions={
        <>
          <ToolbarButton label="Import" icon="upload" variant="secondary" onPress={importSites} />
          <ToolbarButton label="New site" icon="plus" onPress={addSite} />
        </>
      }
    >
      <OfflineBanner />
      <Inline shouldWrap>
        <SearchField
          label="Search name, address or ID"
          {...fieldProps}
          style={isWide ? styles.wideSearch : styles.search}
        />
        <ArchiveFilter
          isArchived={filter.isArchived}
          onChange={(isArchived) =>
            navigation.setParams({ show: isArchived ? 'archived' : undefined })
          }
          style={isWide ? styles.wideFilter : styles.fill}
        />
        {!hasNoSites && (
          <MapToggle
            isMapShown={view === 'map'}
            onChange={(isMapShown) =>
              navigation.setParams({ view: isMapShown ? 'map' : undefined })
            }
          />
        )}
      </Inline>
      {hasNoSites ? (
        table
      ) : (
        <ListWithMap
          isMapShown={view === 'map'}
          map={<SitesMap filter={filter} onSitePress={openSite} />}
        >
          {table}
        </ListWithMap>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { width: '100%' },
  wideFilter: { minWidth: 180 },
  wideSearch: { width: 320 },
});
