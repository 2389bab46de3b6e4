import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '@/api/generated';
import { SectionCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openGuide } from '@/features/guide/navigation';

import { ProgressBar } from './progressIndicators';
import { useChecklist, useChecklistSummary } from './useChecklist';

function openChecklist(): void {
  router.push('/checklist');
}

export function NextStepCard({ guides }: { guides: Guide[] }): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'checklist' });
  const { next, ...counts } = useChecklistSummary(useChecklist(guides));
  if (counts.stepCount === 0) {
    return null;
  }
  const title = next?.step.title ?? t('allDoneTitle');
  const description = next ? t('nextStep', { guide: next.guide.title }) : t('allDoneMessage');
  return (
    <SectionCard
      tone="guide"
      icon="flag-checkered"
      title={t('cardTitle')}
      action={{ label: t('doneCount', counts), onPress: openChecklist }}
    >
      <Touchable
        label={`${title}, ${description}`}
        onPress={() => (next ? openGuide(next.guide.id, next.step.id) : openChecklist())}
        gap={10}
        padding={14}
      >
        <Row gap={8}>
          <Column flex={1} gap={1}>
            <Text variant="cardTitle" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {description}
            </Text>
          </Column>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
        <ProgressBar {...counts} />
      </Touchable>
      {counts.completedCount === 0 && (
        <>
          <Divider />
          <Touchable label={t('open')} onPress={openChecklist} padding={13}>
            <Text weight="bold" color="questionText" textAlign="center">
              {t('open')}
            </Text>
          </Touchable>
        </>
      )}
    </SectionCard>
  );
}
