import type { ReactNode } from 'react';

import { Chip, type Option } from '@/components/Chip';
import { Row } from '@/components/Stack';

import { FieldFrame, type FieldProps } from './FieldFrame';

/** One of a few options, as chips. */
export function ChoiceField<Value>({
  options,
  ...props
}: FieldProps<Value> & { options: Option<NoInfer<Value>>[] }): ReactNode {
  const { field, label } = props;
  return (
    <FieldFrame {...props}>
      <Row flexWrap="wrap" gap={8} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.state.value}
            onPress={() => field.handleChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Any number of a few options, as chips. */
export function MultipleChoiceField<Value>({
  options,
  ...props
}: FieldProps<Value[]> & { options: Option<NoInfer<Value>>[] }): ReactNode {
  const { field } = props;
  const selectedValues = field.state.value;

  function toggleValue(value: Value): void {
    field.handleChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selected) => selected !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <FieldFrame {...props}>
      <Row flexWrap="wrap" gap={8}>
        {options.map(({ label, value }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            icon={selectedValues.includes(value) ? 'check' : undefined}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
