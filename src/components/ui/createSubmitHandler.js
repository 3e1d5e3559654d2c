/**
 * Shows the messages of an API `error` at the fields of a react-hook-form `form`, and focuses the
 * first. Returns whether any field got one.
 *
 * @param {Record<string, string>} [namesByPath] The form's names that differ from the API's paths.
 */
export function setFieldErrors(form, error, namesByPath = {}) {
  const values = form.getValues();
  const fieldErrors = Object.entries(error.fields ?? {})
    .map(([path, message]) => ({ name: namesByPath[path] ?? path, message }))
    .filter(({ name }) => Object.hasOwn(values, name));
  fieldErrors.forEach(({ name, message }, index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}

/**
 * Returns a function that submits a react-hook-form `form` to `sendValues`, one submission at a
 * time. A rejection appears at the fields that the API names, or else as `errors.root`.
 */
export function createSubmitHandler(form, sendValues) {
  const { isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendValues(values);
    } catch (error) {
      if (!setFieldErrors(form, error)) {
        form.setError('root', { message: error.message });
      }
    }
  });
  return () => (isSubmitting ? undefined : submitForm());
}
