import { ItemEditor } from './ItemEditor.js';
import {
  ActionMenu,
  Button,
  Card,
  FormTextField,
  GroupedList,
  Section,
} from '../../../components/ui/index.js';
import { MAX_TEMPLATE_ITEMS } from '../../../domain/limits.js';
import { ITEM_TYPES } from '../../../domain/templateForm.js';
import { formatNumber } from '../../../utils/format.js';

function AddItemButton({ isFull, onAdd }) {
  const menuItems = Object.entries(ITEM_TYPES).map(([type, labelAndIcon]) => ({
    ...labelAndIcon,
    onPress: () => onAdd(type),
  }));
  return (
    <ActionMenu
      component={Button}
      label={isFull ? `A checklist holds up to ${MAX_TEMPLATE_ITEMS} questions` : 'Add question'}
      icon="plus"
      variant="secondary"
      isDisabled={isFull}
      title="Type of answer"
      actions={menuItems}
    />
  );
}

/** The name and the items of the form from `useTemplateForm`. */
export function TemplateFields({ editor }) {
  const { form, itemFields, expandedId, itemActions } = editor;
  return (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Checklist name"
          autoComplete="off"
        />
      </Card>
      <Section title="Questions" detail={formatNumber(itemFields.length)}>
        <GroupedList>
          {itemFields.map(({ key, id }, index) => (
            <ItemEditor
              key={key}
              control={form.control}
              index={index}
              itemCount={itemFields.length}
              isExpanded={id === expandedId}
              actions={itemActions}
            />
          ))}
        </GroupedList>
      </Section>
      <AddItemButton isFull={itemFields.length >= MAX_TEMPLATE_ITEMS} onAdd={itemActions.add} />
    </>
  );
}
