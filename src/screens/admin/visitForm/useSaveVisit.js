import { useState } from 'react';

import { toPlan, toRecurrence } from './formValues.js';
import { useVisitCommands } from '../../../hooks/visits/visitCommands.js';
import { formatCount } from '../../../utils/format.js';
import { createId } from '../../../utils/ids.js';
import { pickChanges } from '../../../utils/objects.js';

const toVisitFields = (values) => ({ ...toPlan(values), siteId: values.sites[0].id });
const toSeriesFields = (values) => ({ ...toPlan(values), recurrence: toRecurrence(values) });

/** Returns a function that sends the form's values and resolves to a confirmation message. */
export function useSaveVisit({ visit, initialValues, followUpOfId }) {
  const commands = useVisitCommands();
  // Saving again after a lost response repeats this ID, so the server plans the visits once.
  const [id] = useState(createId);

  async function createVisits(values) {
    const siteIds = values.sites.map((site) => site.id);
    const isRecurring = values.frequency !== 'none';
    if (isRecurring) {
      await commands.createSeries({ ...toSeriesFields(values), id, siteIds });
    } else {
      await commands.createVisits({ ...toPlan(values), id, siteIds, followUpOfId });
    }
    const visits = formatCount(siteIds.length, isRecurring ? 'recurring visit' : 'visit');
    return `${visits} planned for ${values.assignee.name}.`;
  }

  // Only edited fields are sent, so that one visit's exceptions do not spread to its series.
  async function updateVisit(values) {
    if (values.scope === 'series') {
      const changes = pickChanges(toSeriesFields(initialValues), toSeriesFields(values));
      await commands.updateSeriesFrom(visit, changes);
      return 'This and the following visits saved.';
    }
    const changes = pickChanges(toVisitFields(initialValues), toVisitFields(values));
    await commands.updateVisit(visit, changes);
    return 'Visit saved.';
  }

  return visit ? updateVisit : createVisits;
}
