import { Icon, Inline, Text } from '../ui/index.js';

const NOTES = {
  pending: { icon: 'upload-cloud', color: 'textSecondary', label: 'Waiting to send' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Not sent' },
};

/** Marks a row whose record has a `syncStatus`. */
export function SyncNote({ syncStatus }) {
  const note = NOTES[syncStatus];
  return note && <RowNote {...note} />;
}

export function RowNote({ icon, color, label }) {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={12} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Inline>
  );
}
