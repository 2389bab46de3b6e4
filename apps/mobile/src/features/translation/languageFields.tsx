import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { vLanguage } from '@/api/generated/valibot.gen';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { ChoiceField } from '@/forms/ChoiceField';
import type { FormField } from '@/forms/FieldFrame';

export function getOtherLanguage(language: Language): Language {
  return language === 'es' ? 'en' : 'es';
}

/** Returns a function that turns "Title" into "Title in Spanish" for a text written in English. */
export function useTranslationLabel(language: Language): (label: string) => string {
  const { t } = useTranslation('news', { keyPrefix: 'translation' });
  return (label) => t(`fieldIn.${getOtherLanguage(language)}`, { label });
}

export function LanguageField({ field }: { field: FormField<Language> }): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'translation' });
  const options = vLanguage.options.map((value) => ({ value, label: t(`languages.${value}`) }));
  return <ChoiceField field={field} label={t('writtenIn')} options={options} />;
}

interface TranslationSwitchProps {
  field: FormField<boolean>;
  /** The language of the main text. */
  language: Language;
}

export function TranslationSwitch({ field, language }: TranslationSwitchProps): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'translation' });
  return (
    <Card>
      <SwitchRow
        icon="translate"
        label={t(`add.${getOtherLanguage(language)}`)}
        description={t('addHint')}
        value={field.state.value}
        onChange={(value) => field.handleChange(value)}
      />
    </Card>
  );
}
