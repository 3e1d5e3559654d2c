import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import { OfficeLogDetails } from './OfficeLogDetails.js';
import { useVisitActions } from '../../../components/planning/useVisitActions.js';
import { Menu, showToast } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { isChangeableVisit } from '../../../domain/planning.js';
import { toDateKey } from '../../../utils/dates.js';
import { formatCount, formatTime } from '../../../utils/format.js';

function describeDrop({ entry, source, target, start }) {
  const time = formatTime(start);
  if (target.id === source.id) {
    return `moved to ${time}`;
  }
  return `reassigned to ${target.name}${start === entry.start ? '' : ` at ${time}`}`;
}

function createHandlers({ navigation, day, isWeek, selectedIds, setSelectedIds, ...dependencies }) {
  const { getActions, setPopup, setOpenedId } = dependencies;
  const closePopup = () => setPopup(null);
  const selectVisits = (visits) =>
    setSelectedIds(new Set([...(selectedIds ?? []), ...visits.map((visit) => visit.id)]));
  const planVisit = (person, start) =>
    navigation.navigate(ROUTES.VisitForm, { assigneeId: person.id, start });

  function openVisit(visit) {
    setOpenedId(visit.id);
    navigation.navigate(ROUTES.VisitPanel, { visitId: visit.id });
  }

  function toggleVisit(visit) {
    if (!isChangeableVisit(visit)) {
      showToast({ message: 'Only visits that haven’t started can be selected.', tone: 'info' });
    } else if (selectedIds?.has(visit.id)) {
      setSelectedIds(new Set([...selectedIds].filter((id) => id !== visit.id)));
    } else {
      selectVisits([visit]);
    }
  }

  function pressVisit(visit, event) {
    const { shiftKey, ctrlKey, metaKey } = event?.nativeEvent ?? {};
    (selectedIds || shiftKey || ctrlKey || metaKey ? toggleVisit : openVisit)(visit);
  }

  function openVisitMenu(visit, anchorRef) {
    const items = [
      { label: 'Open', icon: 'external-link', onPress: () => openVisit(visit) },
      isChangeableVisit(visit) && {
        label: 'Select',
        icon: 'check-square',
        onPress: () => selectVisits([visit]),
      },
      ...getActions().listMenuItems(visit),
    ];
    setPopup(<Menu title={visit.siteName} {...{ anchorRef, items }} onClose={closePopup} />);
  }

  function openOfficeLog(log, person) {
    setPopup(<OfficeLogDetails log={log} personName={person.name} onClose={closePopup} />);
  }

  function listPersonMenuItems(person) {
    const visits = person.visits.filter(isChangeableVisit);
    const createItem = (label, icon, action) =>
      visits.length > 0 && {
        label,
        icon,
        description: `${formatCount(visits.length, 'visit')} ${isWeek ? 'this week' : 'on this day'}`,
        onPress: () => action(visits),
      };
    return [
      {
        label: 'Plan a visit',
        icon: 'plus',
        isDisabled: !person.active,
        onPress: () => planVisit(person, toDateKey(day)),
      },
      createItem('Reassign all remaining', 'user', (all) => getActions().reassignVisits(all)),
      createItem('Select all remaining', 'check-square', selectVisits),
    ];
  }

  function dropVisit(drag) {
    const scheduledStart = new Date(drag.start).toISOString();
    const { visit } = drag.entry;
    const changes = {
      assigneeId: drag.target.id,
      ...(drag.start !== drag.entry.start && { scheduledStart }),
    };
    return getActions().changeVisits([{ ...visit, ...changes }], describeDrop(drag));
  }

  function openDay(person, date) {
    navigation.setParams({
      view: undefined,
      date: toDateKey(date),
      ...(person && { search: person.name }),
    });
  }

  return {
    pressVisit,
    openVisitMenu,
    openOfficeLog,
    listPersonMenuItems,
    planVisit,
    dropVisit,
    openDay,
  };
}

/**
 * Returns the agenda's selection (`selectedIds` is null outside selection mode), the `openedId`
 * of the visit whose panel is open, the `handlers` of its rows, and the `dialogs` that they open.
 */
export function useAgendaHandlers({ day, isWeek }) {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState(null);
  const [openedId, setOpenedId] = useState(null);
  const isFocused = useIsFocused();
  const [popup, setPopup] = useState(null);
  const actions = useVisitActions({ onChanged: () => setSelectedIds(null) });
  const actionsRef = useRef(actions);
  useEffect(() => {
    actionsRef.current = actions;
  });
  useEffect(() => setSelectedIds(null), [day, isWeek]);
  useEffect(() => {
    if (isFocused) {
      setOpenedId(null);
    }
  }, [isFocused]);

  // Rows are memoized, so the handlers keep their identity and read the actions through a ref.
  const handlers = useMemo(
    () =>
      createHandlers({
        ...{ navigation, day, isWeek, selectedIds, setSelectedIds, setPopup, setOpenedId },
        getActions: () => actionsRef.current,
      }),
    [navigation, day, isWeek, selectedIds],
  );

  return {
    selectedIds,
    setSelectedIds,
    openedId,
    actions,
    handlers,
    dialogs: popup ?? actions.dialogs,
  };
}
