import type { FormField } from './FieldFrame';

/** Lets a field component edit a value outside a form, such as a filter. It has no errors. */
export function buildControlledField<Value>(
  value: Value,
  handleChange: (value: Value) => void,
): FormField<Value> {
  return { state: { value, meta: { errors: [] } }, handleChange };
}
