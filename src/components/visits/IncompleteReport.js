import { INCOMPLETE_REASONS } from '../../domain/visitStatus.js';
import { formatDateTime } from '../../utils/format.js';
import { PhotoGallery } from '../photos/PhotoGallery.js';
import { Card, Section, Stack, Text } from '../ui/index.js';

export function IncompleteReport({ report: { reason, note, photoKey, reportedAt } }) {
  return (
    <Section title="Why it wasn’t completed" detail={formatDateTime(reportedAt)}>
      <Card>
        <Stack gap="sm">
          <Text variant="bodyStrong">{INCOMPLETE_REASONS[reason]}</Text>
          {Boolean(note) && <Text color="textSecondary">{note}</Text>}
          {photoKey && <PhotoGallery title={INCOMPLETE_REASONS[reason]} photoKeys={[photoKey]} />}
        </Stack>
      </Card>
    </Section>
  );
}
