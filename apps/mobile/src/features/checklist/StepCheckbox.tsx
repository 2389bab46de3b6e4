import type { ReactNode } from 'react';

import type { GuideStep } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/theme/tokens';

import { isStepCompleted, useChecklistStore } from './store';
import { setStepCompleted } from './sync';

const appearances = {
  completed: { backgroundColor: 'successText', borderColor: 'successText' },
  highlighted: { backgroundColor: 'guideTint', borderColor: 'ratingIcon' },
  open: { backgroundColor: 'cardBackground', borderColor: 'inputBorder' },
} as const;

interface StepCheckboxProps {
  step: GuideStep;
  /** Shown inside the circle until the step is completed. */
  stepNumber?: number;
  isHighlighted?: boolean;
}

export function StepCheckbox({ step, stepNumber, isHighlighted }: StepCheckboxProps): ReactNode {
  const isCompleted = useChecklistStore((state) => isStepCompleted(state, step.id));
  const openAppearance = isHighlighted ? appearances.highlighted : appearances.open;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCompleted}
      label={step.title}
      onPress={() => setStepCompleted(step.id, !isCompleted)}
      width={sizes.minTouchTarget}
      height={sizes.minTouchTarget}
      alignItems="center"
      justifyContent="center"
    >
      <Column
        width={26}
        height={26}
        borderRadius="pill"
        borderWidth={1.5}
        alignItems="center"
        justifyContent="center"
        {...(isCompleted ? appearances.completed : openAppearance)}
      >
        {isCompleted ? (
          <Icon name="check-bold" size={16} color="cardBackground" />
        ) : (
          <Text
            variant="overline"
            color={isHighlighted ? 'guideText' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {stepNumber}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}
