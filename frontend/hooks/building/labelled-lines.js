/** A form's values as `Label: value`, for its `describe`. */
export const labelledLines = (t, values) =>
  Object.entries(values).map(([name, value]) => `${t(`fields.${name}`)}: ${value || '—'}`);
