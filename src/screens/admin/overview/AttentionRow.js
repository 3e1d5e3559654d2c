import { View } from 'react-native';

import {
  Avatar,
  Button,
  CheckboxIndicator,
  IconButton,
  Inline,
  ListRow,
  StatusChip,
  Text,
  useFontScale,
  useIsNarrow,
  useIsWide,
} from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { joinDetails } from '../../../utils/format.js';

const PERSON_WIDTH = 124;

/**
 * One row of "Needs attention".
 * @param {object} props
 * @param {{label: string, tone: string}} props.chip
 * @param {{label: string, onPress: () => void}} props.action
 * @param {() => void} [props.onMarkReviewed] Offered on wide windows; phones review in the panel.
 * @param {boolean} [props.isSelected] When defined, the row is a checkbox and has no buttons.
 */
export function AttentionRow({
  chip,
  title,
  detail,
  personName,
  age,
  action,
  onPress,
  onMarkReviewed,
  isSelected,
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const fontScale = useFontScale();
  const isSelectable = isSelected !== undefined;
  const rowProps = { title, subtitle: detail, onPress, isSelected };
  const checkboxProps = isSelectable && { role: 'checkbox', 'aria-checked': isSelected };
  const checkbox = isSelectable && <CheckboxIndicator value={isSelected} />;
  const button = (
    <Button
      {...action}
      aria-label={`${action.label}: ${title}`}
      variant="secondary"
      size="small"
      style={styles.button}
    />
  );

  if (!isWide) {
    return (
      <View>
        <ListRow
          {...rowProps}
          {...checkboxProps}
          leading={checkbox}
          hasChevron={false}
          action={!isSelectable && !isNarrow && button}
        >
          <Text variant="caption">{joinDetails(personName !== title && personName, age)}</Text>
          <StatusChip {...chip} style={styles.chipBelow} />
        </ListRow>
        {!isSelectable && isNarrow && <View style={styles.buttonBelow}>{button}</View>}
      </View>
    );
  }
  return (
    <ListRow
      {...rowProps}
      {...checkboxProps}
      leading={
        <>
          {checkbox}
          <View style={styles.chipColumn}>
            <StatusChip {...chip} />
          </View>
        </>
      }
      trailing={
        <Inline style={{ width: PERSON_WIDTH * fontScale }}>
          <Avatar name={personName} size={26} />
          <View style={styles.personTexts}>
            <Text variant="secondary" color="text" numberOfLines={1}>
              {personName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {age}
            </Text>
          </View>
        </Inline>
      }
      action={
        !isSelectable && (
          <>
            {button}
            <View style={styles.reviewSlot}>
              {onMarkReviewed && (
                <IconButton
                  icon="check"
                  label={`Mark as reviewed: ${title}`}
                  variant="outlined"
                  color="textSecondary"
                  onPress={onMarkReviewed}
                />
              )}
            </View>
          </>
        )
      }
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  button: { minWidth: 104, paddingHorizontal: spacing.sm },
  buttonBelow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  chipBelow: { alignSelf: 'flex-start', marginTop: 6 },
  chipColumn: { minWidth: 148, alignItems: 'flex-start' },
  personTexts: { flex: 1 },
  reviewSlot: { width: sizes.touch, marginLeft: spacing.xs },
}));
