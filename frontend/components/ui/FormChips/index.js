import Chips from '@/components/ui/Chips';

/** One choice among `values`, bound to one value of a formik form. */
export default function FormChips({ form, name, label, values, labelOf }) {
  return (
    <Chips
      showLabel
      label={label}
      options={values.map((value) => ({ value, label: labelOf(value) }))}
      value={form.values[name]}
      onChange={(value) => form.setFieldValue(name, value)}
    />
  );
}
