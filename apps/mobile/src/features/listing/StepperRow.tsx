import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type GenericSchema, safeParse } from 'valibot';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { FormField } from '@/forms/FieldFrame';

const DISABLED_STYLE = { disabled: true, opacity: 0.35 };

interface StepperRowProps {
  field: FormField<number | null>;
  icon: IconName;
  label: string;
  /** The field's generated schema, which sets the maximum. */
  schema: GenericSchema;
}

/** A small count. Stepping below zero leaves it unstated. */
export function StepperRow({ field, icon, label, schema }: StepperRowProps): ReactNode {
  const { t } = useTranslation('listing');
  const { value } = field.state;
  const nextValue = (value ?? 0) + 1;
  return (
    <Row minHeight={56} paddingLeft={14} paddingRight={4}>
      <IconTile icon={icon} tone="listing" />
      <Column flex={1} marginLeft={12}>
        <Text weight="semibold">{label}</Text>
        {value === null && (
          <Text variant="caption" color="textMuted">
            {t('form.notStated')}
          </Text>
        )}
      </Column>
      <IconButton
        icon="minus-circle-outline"
        color="questionText"
        label={t('form.decrease', { label })}
        onPress={() => field.handleChange(value ? value - 1 : null)}
        {...(value === null && DISABLED_STYLE)}
      />
      <Text variant="cardTitle" minWidth={24} textAlign="center" aria-live="polite">
        {value ?? '–'}
      </Text>
      <IconButton
        icon="plus-circle-outline"
        color="questionText"
        label={t('form.increase', { label })}
        onPress={() => field.handleChange(nextValue)}
        {...(!safeParse(schema, nextValue).success && DISABLED_STYLE)}
      />
    </Row>
  );
}
