import { View } from 'react-native';

import { SignatureImage } from './SignatureImage.js';
import {
  formatAnswerValue,
  formatExpectation,
  isAnswered,
  isUnexpectedValue,
} from '../../domain/checklistAnswers.js';
import { createStyles } from '../../theme/index.js';
import { PhotoGallery } from '../photos/PhotoGallery.js';
import { GroupedList, Icon, Inline, Text } from '../ui/index.js';

function AnswerValue({ item, answer, isUnexpected }) {
  const styles = useStyles();

  if (!isAnswered(answer)) {
    return <Text color="caption">Not answered</Text>;
  }
  if (item.type === 'photo') {
    return <PhotoGallery title={item.label} photoKeys={answer.photoKeys} style={styles.value} />;
  }
  if (item.type === 'signature') {
    return <SignatureImage path={answer.value} label={item.label} style={styles.signature} />;
  }
  if (item.type === 'text') {
    return (
      <Text selectable color="textSecondary" style={styles.fullWidth}>
        {answer.value}
      </Text>
    );
  }
  const isExpected = answer.value === item.expectedAnswer;
  const color = (isUnexpected && 'warning') || (isExpected && 'success') || 'text';
  return (
    <Inline gap="xs" style={styles.value}>
      {color !== 'text' && <Icon name={isExpected ? 'check' : 'flag'} size={15} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.value}>
        {formatAnswerValue(item, answer.value)}
      </Text>
    </Inline>
  );
}

function AnswerRow({ item, answer }) {
  const styles = useStyles();
  const isUnexpected = isUnexpectedValue(item, answer?.value);

  return (
    <View style={styles.row}>
      <Text style={styles.label}>{item.label}</Text>
      <AnswerValue item={item} answer={answer} isUnexpected={isUnexpected} />
      {isUnexpected && (
        <Text variant="secondary" style={styles.fullWidth}>
          Expected {formatExpectation(item)}
          {answer.note && ` · “${answer.note}”`}
        </Text>
      )}
    </View>
  );
}

/** A submission's `answers`, read-only, against the `items` of its own template version. */
export function AnswerList({ items, answers }) {
  const answersByItemId = new Map(answers.map((answer) => [answer.itemId, answer]));

  return (
    <GroupedList>
      {items.map((item) => (
        <AnswerRow key={item.id} item={item} answer={answersByItemId.get(item.id)} />
      ))}
    </GroupedList>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  value: { flexShrink: 1 },
  fullWidth: { width: '100%' },
  signature: { width: 150 },
}));
