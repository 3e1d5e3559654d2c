import { Card, Skeleton, Stack } from '../../../components/ui/index.js';
import { VisitListSkeleton } from '../../../components/visits/VisitListSkeleton.js';

/** The loading state of the next visit's card and the agenda. */
export function TodaySkeleton() {
  return (
    <>
      <Card>
        <Stack>
          <Skeleton width={88} height={12} />
          <Skeleton width="65%" height={22} />
          <Skeleton width="45%" height={12} />
          <Skeleton height={52} />
        </Stack>
      </Card>
      <VisitListSkeleton />
    </>
  );
}
