import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FieldFrame } from '@/forms/FieldFrame';
import type { Form } from '@/forms/useApiForm';

import { buildStepValues, type GuideValues } from './formValues';
import { StepFields } from './StepFields';

interface StepCardProps {
  form: Form<GuideValues>;
  index: number;
  stepCount: number;
  onMove(newIndex: number): void;
  onRemove(): void;
}

function MoveButtons({ index, stepCount, onMove }: StepCardProps): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'editor' });
  const moves = [
    { icon: 'arrow-up', label: t('moveUp', { number: index + 1 }), newIndex: index - 1 },
    { icon: 'arrow-down', label: t('moveDown', { number: index + 1 }), newIndex: index + 1 },
  ] as const;
  return moves.map(({ icon, label, newIndex }) => {
    const isDisabled = newIndex < 0 || newIndex >= stepCount;
    return (
      <IconButton
        key={icon}
        icon={icon}
        label={label}
        color={isDisabled ? 'border' : 'text'}
        disabled={isDisabled}
        onPress={() => onMove(newIndex)}
      />
    );
  });
}

function StepCard(props: StepCardProps): ReactNode {
  const { form, index, stepCount, onRemove } = props;
  const { t } = useTranslation('guide');
  const title = useStore(form.store, (state) => state.values.steps[index]?.title);
  const hasErrors = useStore(form.store, (state) =>
    Object.entries(state.fieldMeta).some(
      ([name, meta]) => name.startsWith(`steps[${index}]`) && meta?.isValid === false,
    ),
  );
  const [isExpanded, setIsExpanded] = useState(!title);
  if (hasErrors && !isExpanded) setIsExpanded(true);
  const stepLabel = t('stepNumber', { number: index + 1 });
  const displayedTitle = title || t('editor.untitledStep');

  function confirmRemoval(): void {
    confirmAction({
      title: t('editor.removeStepTitle', { number: index + 1 }),
      message: t('editor.removeStepMessage'),
      confirmLabel: t('editor.remove'),
      onConfirm: onRemove,
    });
  }

  return (
    <Card>
      <Row paddingRight={4}>
        <Touchable
          label={`${stepLabel}: ${displayedTitle}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap={8}
          padding={10}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} color="textMuted" />
          <Column flex={1}>
            <SectionHeading color="guideText">{stepLabel}</SectionHeading>
            <Text weight="bold" numberOfLines={2}>
              {displayedTitle}
            </Text>
          </Column>
        </Touchable>
        <MoveButtons {...props} />
      </Row>
      {/* A collapsed step stays mounted, because only mounted fields receive errors. */}
      <Column display={isExpanded ? 'flex' : 'none'} gap={16} padding={14} paddingTop={4}>
        <StepFields form={form} index={index} />
        {stepCount > 1 && (
          <Button
            isCompact
            variant="danger"
            icon="trash-can-outline"
            label={t('editor.removeStep', { number: index + 1 })}
            onPress={confirmRemoval}
          />
        )}
      </Column>
    </Card>
  );
}

export function StepsEditor({ form }: { form: Form<GuideValues> }): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'editor' });
  return (
    <form.Field name="steps" mode="array">
      {(field) => (
        <FieldFrame field={field} label={t('steps')} hint={t('stepsHint')}>
          <Column gap={10}>
            {field.state.value.map((step, index, steps) => (
              <StepCard
                key={step.id}
                form={form}
                index={index}
                stepCount={steps.length}
                onMove={(newIndex) => field.swapValues(index, newIndex)}
                onRemove={() => field.removeValue(index)}
              />
            ))}
            <Button
              variant="secondary"
              icon="plus"
              label={t('addStep')}
              onPress={() => field.pushValue(buildStepValues())}
            />
          </Column>
        </FieldFrame>
      )}
    </form.Field>
  );
}
