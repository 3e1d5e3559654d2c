import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { LiveIndicator } from './LiveIndicator.js';
import { PersonDaySummary } from './PersonDaySummary.js';
import { parseStateFilter, StateFilter } from './StateFilter.js';
import { usePersonDay } from './usePersonDay.js';
import { createPersonMarker } from '../../../components/team/liveLabels.js';
import { LiveUpdateBanner } from '../../../components/team/LiveUpdateBanner.js';
import { NobodySharing } from '../../../components/team/NobodySharing.js';
import { PeopleList } from '../../../components/team/PeopleList.js';
import { PeopleMapLayout } from '../../../components/team/PeopleMapLayout.js';
import { PersonCard } from '../../../components/team/PersonCard.js';
import { Banner, NoResults, useSearchParam } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { filterPeople, getLiveState } from '../../../domain/liveLocations.js';
import { useLiveLocations } from '../../../hooks/live.js';

const NO_PEOPLE = { items: [], notSharing: [] };

export function LiveMapScreen({ navigation, route }) {
  const { query, live, serverNow, updatedAt } = useLiveLocations();
  const { items, notSharing } = live ?? NO_PEOPLE;
  const { search, fieldProps } = useSearchParam();
  const stateFilter = parseStateFilter(route.params?.state);
  const selectedId = route.params?.userId;
  const selectPerson = useCallback((userId) => navigation.setParams({ userId }), [navigation]);
  const clearSelection = () => selectPerson(undefined);
  const clearFilters = () => navigation.setParams({ search: undefined, state: undefined });

  const positions = useMemo(
    () =>
      filterPeople(items, search).filter(
        (position) => !stateFilter || getLiveState(position, serverNow) === stateFilter,
      ),
    [items, search, stateFilter, serverNow],
  );
  const notSharingMatches = useMemo(
    () => (stateFilter ? [] : filterPeople(notSharing, search)),
    [notSharing, search, stateFilter],
  );

  const selectedPosition = items.find(({ userId }) => userId === selectedId);
  const selectedPerson = selectedPosition ?? notSharing.find(({ userId }) => userId === selectedId);
  const day = usePersonDay(selectedPerson, live?.localDate);
  const markers = useMemo(() => {
    // The selected person stays on the map when they leave the filtered state.
    const shownPositions = new Set(selectedPosition ? [...positions, selectedPosition] : positions);
    const people = [...shownPositions].map((position) => createPersonMarker(position, serverNow));
    return [...day.markers, ...people];
  }, [positions, selectedPosition, serverNow, day.markers]);

  const hasOnlyNotSharing =
    live?.isWorkingTime && items.length === 0 && notSharingMatches.length > 0;

  function handleMarkerPress(id) {
    if (items.some(({ userId }) => userId === id)) {
      selectPerson(id);
    } else if (day.visits?.some((visit) => visit.id === id)) {
      navigation.navigate(ROUTES.VisitPanel, { visitId: id });
    }
  }

  return (
    <PeopleMapLayout
      title="Live Map"
      status={live && <LiveIndicator query={query} isWorkingTime={live.isWorkingTime} />}
      search={{ label: 'Search people', ...fieldProps }}
      banner={
        <>
          <LiveUpdateBanner query={query} updatedAt={updatedAt} />
          {hasOnlyNotSharing && (
            <Banner
              icon="users"
              message="People appear on the map once they share their location."
              style={styles.banner}
            />
          )}
        </>
      }
      filters={
        (items.length > 0 || stateFilter) && (
          <StateFilter
            positions={items}
            serverNow={serverNow}
            value={stateFilter}
            onChange={(state) => navigation.setParams({ state })}
          />
        )
      }
      query={query}
      list={
        <PeopleList
          positions={positions}
          notSharing={notSharingMatches}
          serverNow={serverNow}
          selectedId={selectedId}
          onSelect={selectPerson}
          emptyState={
            search || stateFilter ? (
              <NoResults search={search} onClear={clearFilters} />
            ) : (
              <NobodySharing isWorkingTime={live?.isWorkingTime} />
            )
          }
        />
      }
      card={
        selectedPerson && (
          <PersonCard person={selectedPerson} serverNow={serverNow} onClose={clearSelection}>
            <PersonDaySummary
              day={day}
              onOpenActivity={() =>
                navigation.navigate(ROUTES.PersonActivity, { userId: selectedId })
              }
            />
          </PersonCard>
        )
      }
      onCardClose={clearSelection}
      mapProps={{
        accessibilityLabel: 'Map of the team',
        markers,
        lines: day.lines,
        selectedId,
        fitKey: `${selectedId}:${day.isLoaded}`,
        // A search without a match would otherwise open on the whole world.
        fitTo: markers.length > 0 ? day.positions : items,
        onMarkerPress: handleMarkerPress,
      }}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 16 } });
