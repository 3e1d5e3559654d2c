import { Card, Skeleton, Stack } from '../../../components/ui/index.js';

const LABEL_WIDTHS = ['60%', '45%', '70%', '50%'];

/** The loading state of a checklist's item cards. */
export function ChecklistSkeleton() {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {LABEL_WIDTHS.map((labelWidth) => (
        <Card key={labelWidth}>
          <Stack>
            <Skeleton width={labelWidth} height={18} />
            <Skeleton height={52} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}
