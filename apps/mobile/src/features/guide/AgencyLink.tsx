import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideStep } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { openWebsite } from '@/features/contact/contactLinks';
import { sizes } from '@/theme/tokens';

export function AgencyLink({ agency, website }: Pick<GuideStep, 'agency' | 'website'>): ReactNode {
  const { t } = useTranslation('guide');
  if (!website) {
    return agency ? <IconLabel icon="office-building-outline" label={agency} /> : null;
  }
  const host = new URL(website).hostname.replace(/^www\./, '');
  const linkText = t('officialPage', { host });
  return (
    <Touchable
      role="link"
      label={[linkText, agency].filter(Boolean).join(', ')}
      onPress={() =>
        void openWebsite(website).catch(() =>
          showToast(t('linkFailed', { host }), 'alert-circle-outline'),
        )
      }
      flexDirection="row"
      alignItems="center"
      gap={8}
      minHeight={sizes.minTouchTarget}
    >
      <Icon name="open-in-new" size={18} color="questionText" />
      <Column flex={1}>
        <Text weight="semibold" color="questionText">
          {linkText}
        </Text>
        {agency ? (
          <Text variant="caption" color="textMuted">
            {agency}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}
