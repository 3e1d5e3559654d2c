import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  ChoiceChips,
  Field,
  FormField,
  FormTextField,
  Inline,
  SelectField,
  Stack,
  Text,
} from '../../../components/ui/index.js';
import { formatAnswerValue } from '../../../domain/checklistAnswers.js';
import { buildItem, ITEM_TYPES, listPossibleAnswers } from '../../../domain/templateForm.js';

const TYPE_OPTIONS = Object.entries(ITEM_TYPES).map(([value, option]) => ({ value, ...option }));
const FLAG_EXPLANATION = 'is flagged for you. It never blocks Submit.';

function ExpectedAnswerField({ control, name, values }) {
  const { field } = useController({ control, name });
  const options = listPossibleAnswers(values).map((value) => ({
    value,
    label: formatAnswerValue({ type: values.type }, value),
  }));
  return (
    <Field label="Expected answer" hint={`A different answer ${FLAG_EXPLANATION}`}>
      <ChoiceChips
        label="Expected answer"
        options={[{ value: null, label: 'Any answer' }, ...options]}
        value={buildItem(values).expectedAnswer}
        onChange={field.onChange}
      />
    </Field>
  );
}

function NumberFields({ control, name }) {
  // The numeric keypads have no minus sign.
  const boundProps = { control, keyboardType: 'numbers-and-punctuation', style: styles.narrow };
  return (
    <Stack gap="sm">
      <Inline shouldWrap gap="md" style={styles.row}>
        <FormTextField
          {...boundProps}
          name={`${name}.min`}
          label="Lowest"
          rules={{ deps: `${name}.max` }}
        />
        <FormTextField {...boundProps} name={`${name}.max`} label="Highest" />
        <FormTextField
          control={control}
          name={`${name}.unit`}
          label="Unit"
          autoCapitalize="none"
          style={styles.narrow}
        />
      </Inline>
      <Text variant="caption">{`Optional. A number outside the range ${FLAG_EXPLANATION}`}</Text>
    </Stack>
  );
}

/** The inputs of the item at the form path `name`, whose current `values` decide which appear. */
export function ItemFields({ control, name, values }) {
  return (
    <>
      <Inline shouldWrap gap="md" style={styles.row}>
        <FormTextField
          control={control}
          name={`${name}.label`}
          label="Question"
          autoComplete="off"
          style={styles.label}
        />
        <FormField
          component={SelectField}
          control={control}
          name={`${name}.type`}
          rules={{ deps: ['options', 'unit', 'min', 'max'].map((field) => `${name}.${field}`) }}
          label="Answer"
          options={TYPE_OPTIONS}
          style={styles.type}
        />
      </Inline>
      <FormTextField
        control={control}
        name={`${name}.helpText`}
        label="Help text (optional)"
        autoComplete="off"
      />
      {values.type === 'choice' && (
        <FormTextField
          multiline
          control={control}
          name={`${name}.options`}
          label="Options"
          hint="One on each line."
        />
      )}
      {values.type === 'number' && <NumberFields control={control} name={name} />}
      {listPossibleAnswers(values).length > 0 && (
        <ExpectedAnswerField control={control} name={`${name}.expectedAnswer`} values={values} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexGrow: 100, flexShrink: 1, flexBasis: 260 },
  type: { flexGrow: 1, flexBasis: 170 },
  narrow: { flexGrow: 1, flexBasis: 84 },
});
