import { ActionMenu } from '../../../components/ui/index.js';

const RATE_SORTS = {
  name: 'Name',
  completionRate: 'Lowest completion first',
  onTimeRate: 'Least often on time first',
  '-mismatchRate': 'Highest mismatch rate first',
  '-dueCount': 'Most visits first',
};
const DISTANCE_SORTS = { name: 'Name', '-distanceM': 'Longest distance first' };

/** Sorts the report `name` on phones, whose lists have no column headings. */
export function SortMenu({ name, value = 'name', onChange }) {
  const sorts = name === 'distances' ? DISTANCE_SORTS : RATE_SORTS;
  const actions = Object.entries(sorts).map(([sort, label]) => ({
    label,
    isSelected: sort === value,
    onPress: () => onChange(sort),
  }));
  return <ActionMenu label="Sort" icon="sliders" variant="outlined" actions={actions} />;
}
