import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideAudience } from '@/api/generated';
import { vGuideAudience } from '@/api/generated/valibot.gen';
import type { FieldProps } from '@/forms/FieldFrame';
import { PickerField } from '@/forms/PickerField';

export function AudienceField(props: FieldProps<GuideAudience>): ReactNode {
  const { t } = useTranslation('guide');
  const options = vGuideAudience.options.map((value) => ({
    value,
    label: t(`audiences.${value}`),
  }));
  return <PickerField {...props} options={options} />;
}
