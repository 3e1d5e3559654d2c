import { Card, EmptyState } from '../../../components/ui/index.js';

export function NothingToReview() {
  return (
    <Card>
      <EmptyState
        icon="check"
        tone="success"
        title="Nothing needs attention"
        message="Late visits, mismatches and failed checks appear here."
      />
    </Card>
  );
}
