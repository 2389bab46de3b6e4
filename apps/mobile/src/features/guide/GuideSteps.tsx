import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide, GuideStep } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, DividedRows } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { selectSteps } from '@/features/checklist/rules';
import { StepCheckbox } from '@/features/checklist/StepCheckbox';
import { isStepCompleted, useChecklistStore } from '@/features/checklist/store';
import { setStepCompleted } from '@/features/checklist/sync';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { sizes } from '@/theme/tokens';

import { AgencyLink } from './AgencyLink';

/** Returns the ID of the first open step that applies to the reader, from `startIndex` on. */
function findOpenStepId(guide: Guide, startIndex: number): string | undefined {
  const checklist = useChecklistStore.getState();
  const steps = selectSteps({ ...guide, steps: guide.steps.slice(startIndex) }, checklist.answers);
  return steps.find(({ id }) => !isStepCompleted(checklist, id))?.id;
}

function StepDetails({ step, onCompleted }: { step: GuideStep; onCompleted(): void }): ReactNode {
  const { t } = useTranslation('guide');
  const isCompleted = useChecklistStore((state) => isStepCompleted(state, step.id));

  function toggleCompleted(): void {
    setStepCompleted(step.id, !isCompleted);
    if (!isCompleted) onCompleted();
  }

  return (
    <Column gap={8} paddingLeft={54} paddingRight={14} paddingBottom={14} marginTop={-6}>
      <GlossaryText text={step.body} />
      <AgencyLink agency={step.agency} website={step.website} />
      <Button
        variant={isCompleted ? 'secondary' : 'primary'}
        icon={isCompleted ? 'undo' : 'check'}
        label={isCompleted ? t('markNotDone') : t('markDone')}
        onPress={toggleCompleted}
      />
    </Column>
  );
}

interface StepHeaderProps {
  step: GuideStep;
  stepNumber: number;
  isExpanded: boolean;
  onToggle(): void;
}

function StepHeader({ step, stepNumber, isExpanded, onToggle }: StepHeaderProps): ReactNode {
  const { t } = useTranslation('guide');
  const audience = step.audience === 'everyone' ? undefined : t(`audiences.${step.audience}`);
  return (
    <Row gap={2} paddingLeft={4} paddingRight={14}>
      <StepCheckbox step={step} stepNumber={stepNumber} isHighlighted={isExpanded} />
      <Touchable
        label={[t('stepNumber', { number: stepNumber }), step.title, audience]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={8}
        minHeight={sizes.buttonHeight}
        paddingVertical={10}
      >
        <Column flex={1} gap={4} alignItems="flex-start">
          <Text variant="cardTitle">{step.title}</Text>
          {audience ? <Badge tone="news" label={audience} /> : null}
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textMuted" />
      </Touchable>
    </Row>
  );
}

export function GuideSteps({
  guide,
  initialStepId,
}: {
  guide: Guide;
  initialStepId?: string;
}): ReactNode {
  const { t } = useTranslation('guide');
  const [expandedIds, setExpandedIds] = useState(() => [initialStepId ?? findOpenStepId(guide, 0)]);
  const areAllExpanded = guide.steps.every(({ id }) => expandedIds.includes(id));
  return (
    <Card>
      <DividedRows>
        {guide.steps.map((step, index) => {
          const isExpanded = expandedIds.includes(step.id);
          const otherIds = expandedIds.filter((id) => id !== step.id);
          return (
            <Column key={step.id}>
              <StepHeader
                step={step}
                stepNumber={index + 1}
                isExpanded={isExpanded}
                onToggle={() => setExpandedIds(isExpanded ? otherIds : [...otherIds, step.id])}
              />
              {isExpanded && (
                <StepDetails
                  step={step}
                  onCompleted={() =>
                    setExpandedIds([...otherIds, findOpenStepId(guide, index + 1)])
                  }
                />
              )}
            </Column>
          );
        })}
        {guide.steps.length > 1 && (
          <Button
            isCompact
            variant="link"
            marginVertical={4}
            label={areAllExpanded ? t('collapseAll') : t('expandAll')}
            onPress={() => setExpandedIds(areAllExpanded ? [] : guide.steps.map(({ id }) => id))}
          />
        )}
      </DividedRows>
    </Card>
  );
}
