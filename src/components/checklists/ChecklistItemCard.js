import { memo, useState } from 'react';

import { AnswerInput } from './AnswerInput.js';
import {
  isAnswered,
  isUnexpectedValue,
  parseAnswerValue,
  validateAnswer,
} from '../../domain/checklistAnswers.js';
import { createStyles } from '../../theme/index.js';
import {
  Banner,
  Card,
  FieldError,
  Inline,
  Stack,
  Text,
  TextField,
  useIsNarrow,
} from '../ui/index.js';

/**
 * One checklist item with its input.
 *
 * @param {object} props
 * @param {import('../../domain/checklistAnswers.js').DraftAnswer} [props.answer]
 * @param {(itemId: string, changes: object) => void} props.onChange
 * @param {boolean} [props.shouldShowError] True after Submit. Until then an error shows only for
 *   typed text, once the field has lost focus.
 * @param {boolean} [props.isPreview] Disables the camera.
 */
export const ChecklistItemCard = memo(function ChecklistItemCard({
  item,
  answer,
  onChange,
  shouldShowError = false,
  isPreview = false,
  ref,
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const [wasBlurred, setWasBlurred] = useState(false);
  const isErrorVisible = shouldShowError || (wasBlurred && isAnswered(answer));
  const error = isErrorVisible ? validateAnswer(item, answer) : undefined;
  const changeAnswer = (changes) => onChange(item.id, changes);
  const handleBlur = () => setWasBlurred(true);

  return (
    <Card ref={ref} style={[styles.card, error && styles.invalid]}>
      <Inline shouldWrap={isNarrow} style={styles.heading}>
        <Text weight="semibold" style={styles.label}>
          {item.label}
        </Text>
        {item.required && <Text variant="caption">Required</Text>}
      </Inline>
      {Boolean(item.helpText) && (
        <Text variant="secondary" style={styles.helpText}>
          {item.helpText}
        </Text>
      )}
      <AnswerInput {...{ item, answer, isPreview }} onChange={changeAnswer} onBlur={handleBlur} />
      {isUnexpectedValue(item, parseAnswerValue(item, answer)) && (
        <Stack gap="sm">
          <Banner tone="warning" icon="flag" message="Your supervisor will see this flagged." />
          <TextField
            isLabelHidden
            multiline
            label={`Note: ${item.label}`}
            placeholder="Add a note (optional)"
            value={answer.note}
            onChangeText={(note) => changeAnswer({ note })}
            onBlur={handleBlur}
          />
        </Stack>
      )}
      {error && <FieldError message={error} />}
    </Card>
  );
});

const useStyles = createStyles(({ tones, spacing }) => ({
  card: { gap: spacing.md },
  invalid: { borderColor: tones.danger.dot },
  heading: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  helpText: { marginTop: spacing.xs - spacing.md },
  label: { flexShrink: 1, fontSize: 16 },
}));
