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
      const fieldNames = Object.keys(values).filter((name) => error.fields?.[name]);
      fieldNames.forEach((name) => form.setError(name, { message: error.fields[name] }));
      if (fieldNames.length === 0) {
        form.setError('root', { message: error.message });
      }
    }
  });
  return () => (isSubmitting ? undefined : submitForm());
}
