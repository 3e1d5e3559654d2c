import { View } from 'react-native';

import { Button } from './Button.js';
import { IconBadge } from './IconBadge.js';
import { Text } from './Text.js';
import { createStyles } from '../../theme/index.js';

/** Says what would be here and offers the next action. */
export function EmptyState({
  icon = 'inbox',
  tone = 'accent',
  title,
  message,
  actionLabel,
  actionVariant = 'primary',
  onAction,
  children,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <Text variant="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {actionLabel && onAction && (
        <Button
          label={actionLabel}
          variant={actionVariant}
          size="small"
          onPress={() => onAction()}
          style={styles.spaced}
        />
      )}
      {children}
    </View>
  );
}

export function NoResults({ search, hasFilters = true, onClear }) {
  const filterAdvice = search ? 'Try another search or fewer filters.' : 'Try fewer filters.';
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={search ? `No results for “${search}”` : 'No results'}
      message={hasFilters ? filterAdvice : 'Try another search.'}
      actionLabel={hasFilters ? 'Clear filters' : 'Show all'}
      actionVariant="secondary"
      onAction={onClear}
    />
  );
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Check your connection and try again.',
  icon = 'alert-circle',
  tone = 'danger',
  onRetry,
}) {
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      actionLabel="Retry"
      actionVariant="secondary"
      onAction={onRetry}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  spaced: { marginTop: spacing.md },
  message: { maxWidth: 360 },
}));
