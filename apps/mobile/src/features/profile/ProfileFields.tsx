import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { vUserPatch } from '@/api/generated/valibot.gen';
import { Card } from '@/components/Card';
import type { Option } from '@/components/Chip';
import { SwitchRow } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCityOptions } from '@/features/post/options';
import { dateLocales } from '@/format/time';
import { ChoiceField } from '@/forms/ChoiceField';
import { PickerField } from '@/forms/PickerField';
import { TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { useLanguage } from '@/i18n/useLanguage';

import type { ProfileValues } from './useProfileForm';

const EARLIEST_ARRIVAL_YEAR = 1940;
const FUTURE_YEAR_COUNT = 3;

function buildMonthOptions(language: Language): Option<string>[] {
  return Array.from({ length: 12 }, (_, monthIndex) => {
    const date = new Date(2000, monthIndex);
    return {
      value: format(date, 'MM'),
      label: format(date, 'LLLL', { locale: dateLocales[language] }),
    };
  });
}

function buildYearOptions(): Option<string>[] {
  const latestYear = new Date().getFullYear() + FUTURE_YEAR_COUNT;
  return Array.from({ length: latestYear - EARLIEST_ARRIVAL_YEAR + 1 }, (_, index) => {
    const year = String(latestYear - index);
    return { value: year, label: year };
  });
}

function ArrivalFields({ form }: { form: Form<ProfileValues> }): ReactNode {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const pickers = [
    { name: 'arrivalMonth', options: buildMonthOptions(language) },
    { name: 'arrivalYear', options: buildYearOptions() },
  ] as const;
  return (
    <Column gap={6}>
      <Row gap={12} alignItems="flex-start" flexWrap="wrap">
        {pickers.map(({ name, options }) => (
          <Column key={name} flexGrow={1} minWidth="47.5%" maxWidth="100%">
            <form.Field name={name}>
              {(field) => (
                <PickerField
                  field={field}
                  label={t(`fields.${name}`)}
                  options={[{ value: '', label: t('fields.notSet') }, ...options]}
                />
              )}
            </form.Field>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {t('fields.arrivalHint')}
      </Text>
    </Column>
  );
}

export function ProfileFields({ form }: { form: Form<ProfileValues> }): ReactNode {
  const { t } = useTranslation('profile');
  const cityOptions = useCityOptions();
  return (
    <>
      <form.Field name="displayName">
        {(field) => (
          <TextField
            field={field}
            label={t('fields.displayName')}
            hint={t('fields.displayNameHint')}
            maxLength={getMaxLength(vUserPatch.entries.displayName)}
            autoComplete="given-name"
            autoCapitalize="words"
          />
        )}
      </form.Field>
      <form.Field name="homeCity">
        {(field) => (
          <ChoiceField field={field} label={t('fields.homeCity')} options={cityOptions} />
        )}
      </form.Field>
      <ArrivalFields form={form} />
      <form.Field name="isResident">
        {(field) => (
          <Card>
            <SwitchRow
              icon="home-heart"
              tone="guide"
              label={t('fields.isResident')}
              description={t('fields.isResidentHint')}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Card>
        )}
      </form.Field>
    </>
  );
}
