import { EmptyState } from '../ui/index.js';

export function NobodySharing({ isWorkingTime }) {
  return isWorkingTime ? (
    <EmptyState
      icon="users"
      title="Nobody is sharing right now"
      message="People appear here once they turn on location sharing."
    />
  ) : (
    <EmptyState
      icon="moon"
      tone="neutral"
      title="Outside working hours"
      message="Positions appear again when working hours begin."
    />
  );
}
