import { useState } from 'react';

import { PlanWarnings } from './PlanWarnings.js';
import { StartFields } from './StartFields.js';
import { getSpanningInterval, shiftVisits } from '../../domain/planning.js';
import { Button, Sheet, Text } from '../ui/index.js';

/** Asks for a new start. `onMove` receives the visits with their new times, and that start. */
export function MoveVisitsSheet({ title, visits, onMove, onClose }) {
  const currentStart = getSpanningInterval(visits).start;
  const [start, setStart] = useState(new Date(currentStart));
  const movedVisits = shiftVisits(visits, start);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={visits.length > 1 ? 'Move visits' : 'Move visit'}
          shouldGrowOnPhone
          isDisabled={start.getTime() === currentStart}
          onPress={() => onMove(movedVisits, start)}
        />
      }
    >
      <Text variant="secondary">
        {visits.length > 1
          ? 'Choose when the first visit starts. The others keep their order and gaps.'
          : 'Choose a new date or time.'}
      </Text>
      <StartFields value={start} onChange={setStart} />
      <PlanWarnings visits={movedVisits} />
    </Sheet>
  );
}
