import { SegmentedControl } from '../../components/ui/index.js';

const OPTIONS = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

/** Chooses between the active and the archived records of a list. */
export function ArchiveFilter({ isArchived, ...controlProps }) {
  return <SegmentedControl label="Show" options={OPTIONS} value={isArchived} {...controlProps} />;
}
