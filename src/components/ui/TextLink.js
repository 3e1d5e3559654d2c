import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';

/** An inline action. Negative margins give it a 44-point target without adding to the layout. */
export function TextLink({ label, variant = 'label', color = 'accent', style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.link, style]} activeStyle={styles.active} {...touchableProps}>
      <Text variant={variant} weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  link: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    marginVertical: -spacing.md,
    borderRadius: radius.small,
  },
  active: { opacity: 0.75 },
}));
