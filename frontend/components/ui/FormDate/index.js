import DateField from '@/components/ui/DateField';

/** A DateField bound to one value of `form`. A mistyped year keeps the form from being sent. */
export default function FormDate({ form, name, ...field }) {
  return (
    <DateField
      value={form.values[name]}
      error={form.errorOf(name)}
      onChange={(value) => form.setFieldValue(name, value)}
      onProblem={(problem) => form.setUnreadable(name, problem)}
      {...field}
    />
  );
}
