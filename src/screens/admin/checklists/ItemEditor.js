import { get, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ItemFields } from './ItemFields.js';
import {
  FormField,
  Icon,
  IconBadge,
  IconButton,
  Inline,
  ListRow,
  showToast,
  Stack,
  Switch,
} from '../../../components/ui/index.js';
import { formatExpectation, formatRange } from '../../../domain/checklistAnswers.js';
import { MAX_TEMPLATE_ITEMS } from '../../../domain/limits.js';
import { buildItem, ITEM_TYPES } from '../../../domain/templateForm.js';
import { createStyles } from '../../../theme/index.js';
import { joinDetails } from '../../../utils/format.js';

function describeItem(item) {
  const range = formatRange(item);
  return joinDetails(
    ITEM_TYPES[item.type].label,
    item.required ? 'Required' : 'Optional',
    item.expectedAnswer !== null && `Expects ${formatExpectation(item)}`,
    range && `Expects ${range} ${item.unit ?? ''}`.trim(),
  );
}

/** One item: a summary row that expands into its fields and actions. */
export function ItemEditor({ control, index, itemCount, isExpanded, actions }) {
  const styles = useStyles();
  const name = `items.${index}`;
  const values = useWatch({ control, name });
  const hasError = Boolean(get(useFormState({ control, name }).errors, name));
  // For one render after a removal, the form has no value at the last index.
  if (!values) {
    return null;
  }
  const item = buildItem(values);

  function removeItem() {
    const undo = actions.remove(index);
    showToast({ message: 'Question removed', actionLabel: 'Undo', onAction: undo });
  }

  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        title={`${index + 1}. ${item.label || 'New question'}`}
        subtitle={hasError && !isExpanded ? 'Finish this question to save' : describeItem(item)}
        subtitleColor={hasError && !isExpanded ? 'danger' : undefined}
        leading={
          <IconBadge
            icon={ITEM_TYPES[item.type].icon}
            tone={isExpanded ? 'accent' : 'neutral'}
            size={36}
          />
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => actions.toggle(index)}
      />
      {isExpanded && (
        <Stack gap="lg" style={styles.body}>
          <ItemFields control={control} name={name} values={values} />
          <Inline shouldWrap style={styles.toolbar}>
            <FormField
              component={Switch}
              control={control}
              name={`${name}.required`}
              label="Required"
              style={styles.required}
            />
            <View style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                label="Move up"
                isDisabled={index === 0}
                onPress={() => actions.move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label="Move down"
                isDisabled={index === itemCount - 1}
                onPress={() => actions.move(index, index + 1)}
              />
              <IconButton
                icon="copy"
                label="Duplicate question"
                isDisabled={itemCount >= MAX_TEMPLATE_ITEMS}
                onPress={() => actions.duplicate(index)}
              />
              <IconButton
                icon="trash-2"
                label="Remove question"
                isDisabled={itemCount === 1}
                onPress={removeItem}
              />
            </View>
          </Inline>
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  toolbar: { justifyContent: 'space-between' },
  required: { minWidth: 124 },
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
}));
