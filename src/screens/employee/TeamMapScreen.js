import { useMemo, useState } from 'react';

import { createPersonMarker } from '../../components/team/liveLabels.js';
import { LiveUpdateBanner } from '../../components/team/LiveUpdateBanner.js';
import { NobodySharing } from '../../components/team/NobodySharing.js';
import { PeopleList } from '../../components/team/PeopleList.js';
import { PeopleMapLayout } from '../../components/team/PeopleMapLayout.js';
import { PersonCard } from '../../components/team/PersonCard.js';
import { NoResults, Text, useSearchParam } from '../../components/ui/index.js';
import { useAuth } from '../../context/AuthContext.js';
import { filterPeople } from '../../domain/liveLocations.js';
import { useLiveLocations } from '../../hooks/live.js';
import { useCurrentPosition } from '../../hooks/useCurrentPosition.js';
import { formatNumber } from '../../utils/format.js';

export function TeamMapScreen() {
  const { user } = useAuth();
  const { query, live, serverNow, updatedAt } = useLiveLocations();
  const ownPosition = useCurrentPosition();
  const { search, fieldProps } = useSearchParam();
  const [selectedId, setSelectedId] = useState(null);

  const teammates = useMemo(
    () => live?.items.filter(({ userId }) => userId !== user.id) ?? [],
    [live, user.id],
  );
  const matches = useMemo(() => filterPeople(teammates, search), [teammates, search]);
  const markers = useMemo(() => {
    const ownMarkers = ownPosition ? [{ ...ownPosition, id: user.id, kind: 'self' }] : [];
    return [...matches.map((position) => createPersonMarker(position, serverNow)), ...ownMarkers];
  }, [matches, serverNow, ownPosition, user.id]);
  const selectedPerson = teammates.find(({ userId }) => userId === selectedId);
  const clearSelection = () => setSelectedId(null);

  return (
    <PeopleMapLayout
      title="Team Map"
      status={live && <Text variant="secondary">{formatNumber(teammates.length)} sharing</Text>}
      search={{ label: 'Find a teammate', ...fieldProps }}
      banner={<LiveUpdateBanner query={query} updatedAt={updatedAt} />}
      query={query}
      list={
        <PeopleList
          positions={matches}
          serverNow={serverNow}
          selectedId={selectedId}
          onSelect={setSelectedId}
          emptyState={
            teammates.length > 0 ? (
              <NoResults
                search={search}
                hasFilters={false}
                onClear={() => fieldProps.onChangeText('')}
              />
            ) : (
              <NobodySharing isWorkingTime={live?.isWorkingTime} />
            )
          }
        />
      }
      card={
        selectedPerson && (
          <PersonCard person={selectedPerson} serverNow={serverNow} onClose={clearSelection} />
        )
      }
      onCardClose={clearSelection}
      mapProps={{
        accessibilityLabel: 'Map of your teammates',
        markers,
        selectedId,
        fitKey: selectedId ?? query.isPending,
        fitTo: selectedPerson && [selectedPerson],
        onMarkerPress: setSelectedId,
        onPress: clearSelection,
      }}
    />
  );
}
