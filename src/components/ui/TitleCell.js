import { Text } from './Text.js';

/** The content of a DataTable cell that names its row: `title` above an optional `subtitle`. */
export function TitleCell({ title, subtitle }) {
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={1}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
