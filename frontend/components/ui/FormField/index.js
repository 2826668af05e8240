import Field from '@/components/ui/Field';

/** A Field bound to one value of `form`, the result of useServerForm. */
export default function FormField({ form, name, ...field }) {
  const { value, touched, error } = form.getFieldMeta(name);
  return (
    <Field
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onSubmitEditing={field.multiline ? undefined : () => form.handleSubmit()}
      {...field}
    />
  );
}
