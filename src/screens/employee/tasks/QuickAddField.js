import { useState } from 'react';

import { IconButton, TextField } from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';

/** Adds a task on Enter and keeps the focus for the next one. `onAdd` rejects if it is not saved. */
export function QuickAddField({ onAdd }) {
  const [text, setText] = useState('');
  const [saveError, setSaveError] = useState(null);
  const title = text.trim();
  const lengthError = title ? validateLength(title, TEXT_LIMITS.taskTitle) : undefined;

  async function addTask() {
    if (!title || lengthError) {
      return;
    }
    // Cleared before the write, so that a second Enter adds nothing and further typing is kept.
    setText('');
    setSaveError(null);
    try {
      await onAdd({ title });
    } catch (error) {
      setText((laterText) => laterText || title);
      setSaveError(error.message);
    }
  }

  return (
    <TextField
      isLabelHidden
      label="Add a task"
      placeholder="Add a task"
      icon="plus"
      iconColor="accent"
      value={text}
      error={lengthError ?? saveError}
      enterKeyHint="done"
      submitBehavior="submit"
      // React Native for Web does not read `submitBehavior`.
      blurOnSubmit={false}
      onChangeText={setText}
      onSubmitEditing={addTask}
      action={
        Boolean(title) && (
          <IconButton icon="arrow-up-circle" label="Add task" color="accent" onPress={addTask} />
        )
      }
    />
  );
}
