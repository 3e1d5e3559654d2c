import { useEffect, useState } from 'react';
import { set, useFieldArray, useForm } from 'react-hook-form';

import {
  buildItem,
  createItemValues,
  createTemplateValues,
  listTemplateErrors,
} from '../../../domain/templateForm.js';
import { createId } from '../../../utils/ids.js';

function resolveValues(values) {
  const errors = {};
  for (const { path, message } of listTemplateErrors(values)) {
    set(errors, path, { type: 'validate', message });
  }
  return { values, errors };
}

/** The editor's form. One item is expanded at a time, and `itemActions` take an item's index. */
export function useTemplateForm(template) {
  const [defaultValues] = useState(() =>
    createTemplateValues(template ?? { name: '', items: [{ type: 'bool' }] }),
  );
  const form = useForm({ defaultValues, resolver: resolveValues, shouldFocusError: false });
  const itemArray = useFieldArray({ control: form.control, name: 'items', keyName: 'key' });
  const [expandedId, setExpandedId] = useState(template ? null : defaultValues.items[0].id);
  const [focusRequest, setFocusRequest] = useState(null);

  // An item's inputs exist only once it has been expanded. Focus also scrolls them into view.
  useEffect(() => {
    if (focusRequest) {
      form.setFocus(focusRequest.path);
    }
  }, [form, focusRequest]);

  function insertItem(index, values) {
    itemArray.insert(index, values, { shouldFocus: false });
    setExpandedId(values.id);
    setFocusRequest({ path: `items.${index}.label` });
  }

  function showFirstError() {
    const values = form.getValues();
    const [{ path, itemIndex }] = listTemplateErrors(values);
    setExpandedId(values.items[itemIndex]?.id ?? expandedId);
    setFocusRequest({ path });
  }

  return {
    form,
    itemFields: itemArray.fields,
    expandedId,
    itemActions: {
      toggle: (index) => {
        const { id } = itemArray.fields[index];
        setExpandedId(id === expandedId ? null : id);
      },
      add: (type) => insertItem(itemArray.fields.length, createItemValues({ type })),
      duplicate: (index) =>
        insertItem(index + 1, { ...form.getValues(`items.${index}`), id: createId() }),
      move: itemArray.move,
      /** Returns a function that puts the item back. */
      remove(index) {
        const values = form.getValues(`items.${index}`);
        itemArray.remove(index);
        return () => itemArray.insert(index, values, { shouldFocus: false });
      },
    },
    loadVersion: (version) =>
      form.reset(createTemplateValues(version), { keepDefaultValues: true }),

    /** Calls `onValid` with the API's `{name, items}`, or else `onInvalid`. */
    submit: (onValid, onInvalid) =>
      form.handleSubmit(
        ({ name, items }) => onValid({ name: name.trim(), items: items.map(buildItem) }),
        () => {
          onInvalid();
          showFirstError();
        },
      )(),
  };
}
