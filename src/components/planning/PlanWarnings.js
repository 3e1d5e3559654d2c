import { usePlanWarnings } from '../../hooks/visits/planWarnings.js';
import { Banner } from '../ui/index.js';

/** Warns when `visits` would overlap the assignee's others or fall outside working hours. */
export function PlanWarnings({ visits }) {
  const warnings = usePlanWarnings(visits);
  return warnings.length > 0 ? <Banner tone="warning" message={warnings.join(' ')} /> : null;
}
