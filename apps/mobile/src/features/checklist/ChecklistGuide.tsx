import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GuideRow } from '@/features/guide/GuideRow';
import { openGuide } from '@/features/guide/navigation';
import { sizes } from '@/theme/tokens';

import { StepCheckbox } from './StepCheckbox';

interface ChecklistGuideProps {
  guide: Guide;
  isInitiallyExpanded: boolean;
}

/** A guide's row, which expands to its steps. */
export const ChecklistGuide = memo(function ChecklistGuide({
  guide,
  isInitiallyExpanded,
}: ChecklistGuideProps): ReactNode {
  const { t } = useTranslation('guide');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Column paddingBottom={isExpanded ? 8 : 0}>
      <GuideRow guide={guide} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded &&
        guide.steps.map((step) => (
          <Row key={step.id} gap={9} paddingLeft={11} paddingRight={14}>
            <StepCheckbox step={step} />
            <Touchable
              label={t('checklist.readStep', { title: step.title })}
              onPress={() => openGuide(guide.id, step.id)}
              flex={1}
              flexDirection="row"
              alignItems="center"
              gap={8}
              minHeight={sizes.minTouchTarget}
              paddingVertical={6}
            >
              <Text flex={1}>{step.title}</Text>
              <Icon name="chevron-right" color="textMuted" />
            </Touchable>
          </Row>
        ))}
    </Column>
  );
});
