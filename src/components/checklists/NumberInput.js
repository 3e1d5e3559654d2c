import { formatRange } from '../../domain/checklistAnswers.js';
import { parseNumberInput } from '../../domain/numberInput.js';
import { createStyles } from '../../theme/index.js';
import { joinDetails } from '../../utils/format.js';
import { Button, Inline, Text, TextField, Touchable, useIsNarrow } from '../ui/index.js';

/** `value` is the text as typed. An ambiguous comma offers both of its readings. */
export function NumberInput({ item, value, onChange, onBlur }) {
  const styles = useStyles();
  const text = value ?? '';
  const range = formatRange(item);
  // Inside a narrow field, the range would leave no room for the value.
  const isRangeBelow = useIsNarrow();
  const { candidates } = parseNumberInput(text);

  // The decimal keypad of iOS has no minus key.
  const signButton = (
    <Touchable
      aria-label={`Change sign: ${item.label}`}
      onPress={() => onChange(text.startsWith('-') ? text.slice(1) : `-${text}`)}
      style={styles.signButton}
    >
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        +/−
      </Text>
    </Touchable>
  );

  return (
    <>
      <TextField
        isLabelHidden
        label={item.label}
        value={text}
        inputMode="decimal"
        autoComplete="off"
        suffix={joinDetails(item.unit, range && !isRangeBelow && `expected ${range}`)}
        hint={range && isRangeBelow ? `Expected ${range}` : undefined}
        action={signButton}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {candidates && (
        <Inline shouldWrap>
          {candidates.map((candidate) => (
            <Button
              key={candidate}
              shouldGrow
              label={`I mean ${candidate}`}
              variant="secondary"
              size="small"
              onPress={() => onChange(String(candidate))}
            />
          ))}
        </Inline>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  signButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
}));
