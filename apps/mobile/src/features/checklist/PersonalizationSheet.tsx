import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Chip, ChipRow, type Option } from '@/components/Chip';
import { IconLabel } from '@/components/IconLabel';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatMonth } from '@/format/time';
import { useCurrentMinute } from '@/format/useCurrentMinute';
import { i18n } from '@/i18n';
import { useLanguage } from '@/i18n/useLanguage';
import { useCurrentUser } from '@/session/store';

import { type ChecklistAnswers, personalizationQuestions } from './rules';
import { updateChecklist, useChecklistStore } from './store';

const ARRIVAL_MONTH_OFFSETS = [-2, -1, 0, 1, 2, 3, 4, 5, 6];

interface QuestionProps {
  name: keyof ChecklistAnswers;
  hint?: string;
  options: Option<boolean | string>[];
}

/** Choosing the selected option again clears the answer. */
function Question({ name, hint, options }: QuestionProps): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'personalization' });
  const answers = useChecklistStore((state) => state.answers);
  const label = t(`questions.${name}`);
  return (
    <Column gap={6}>
      <Text weight="bold">{label}</Text>
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
      <ChipRow>
        {options.map((option) => {
          const isSelected = answers[name] === option.value;
          return (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              aria-label={`${label} ${option.label}`}
              minWidth={64}
              isSelected={isSelected}
              onPress={() =>
                void updateChecklist({
                  answers: { ...answers, [name]: isSelected ? undefined : option.value },
                })
              }
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}

function PersonalizationQuestions(): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'personalization' });
  const language = useLanguage();
  const now = useCurrentMinute();
  const profileArrivalMonth = useCurrentUser()?.arrivalMonth;
  const monthOptions = ARRIVAL_MONTH_OFFSETS.map((offset) => addMonths(now, offset)).map(
    (month) => ({
      value: format(month, 'yyyy-MM'),
      label: formatMonth(month, language),
    }),
  );
  const booleanOptions = [
    { value: true, label: t('yes') },
    { value: false, label: t('no') },
  ];
  return (
    <>
      <IconLabel icon="lock-outline" label={t('privacy')} />
      {!profileArrivalMonth && <Question name="arrivalMonth" options={monthOptions} />}
      {personalizationQuestions.map((name) => (
        <Question
          key={name}
          name={name}
          hint={name === 'hasMercosurPassport' ? t('mercosurCountries') : undefined}
          options={booleanOptions}
        />
      ))}
    </>
  );
}

export function showPersonalizationSheet(): void {
  showSheet({
    title: i18n.t('guide:personalization.title'),
    content: <PersonalizationQuestions />,
    footer: <Button label={i18n.t('actions.done')} onPress={closeSheet} />,
  });
}
