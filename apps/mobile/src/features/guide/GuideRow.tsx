import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide, Topic } from '@/api/generated';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ProgressRing } from '@/features/checklist/progressIndicators';
import { LanguageBadge } from '@/features/translation/LanguageBadge';

import { useGuideProgress } from './useGuideProgress';

const topicIcons: Record<Topic, IconName> = {
  banks: 'bank-outline',
  cedula: 'card-account-details-outline',
  healthcare: 'stethoscope',
  schools: 'school-outline',
  neighborhoods: 'home-city-outline',
  everyday: 'white-balance-sunny',
  other: 'compass-outline',
};

interface GuideRowProps {
  guide: Guide;
  /** Given where the row expands in place. Otherwise it shows the summary and opens a screen. */
  isExpanded?: boolean;
  onPress(): void;
}

export function GuideRow({ guide, isExpanded, onPress }: GuideRowProps): ReactNode {
  const { t } = useTranslation('guide');
  const { completedCount, stepCount } = useGuideProgress(guide);
  const isExpandable = isExpanded !== undefined;
  const expansionIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  const progressColor = completedCount === stepCount ? 'successText' : 'guideText';
  const progressText =
    completedCount > 0
      ? t('progress', { completedCount, count: stepCount })
      : t('stepCount', { count: stepCount });
  return (
    <Touchable
      label={`${guide.title}, ${progressText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingHorizontal={14}
      paddingVertical={12}
    >
      <ProgressRing
        icon={topicIcons[guide.topic]}
        completedCount={completedCount}
        stepCount={stepCount}
      />
      <Column flex={1} gap={2}>
        <Text variant="cardTitle" numberOfLines={3}>
          {guide.title}
        </Text>
        {!isExpandable && guide.summary ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {guide.summary}
          </Text>
        ) : null}
        <Row gap={8} flexWrap="wrap">
          <Text
            variant="caption"
            weight="semibold"
            color={completedCount > 0 ? progressColor : 'textMuted'}
          >
            {progressText}
          </Text>
          <LanguageBadge language={guide.language} />
        </Row>
      </Column>
      <Icon name={isExpandable ? expansionIcon : 'chevron-right'} color="textMuted" />
    </Touchable>
  );
}
