import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { useColors } from '@/theme/useColors';

const RING_SIZE = 42;
const RING_STROKE_WIDTH = 3.5;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** Both indicators are decorative: the text beside them states the counts. */
interface ProgressProps {
  completedCount: number;
  stepCount: number;
}

function computeFraction({ completedCount, stepCount }: ProgressProps): number {
  return stepCount === 0 ? 0 : completedCount / stepCount;
}

export function ProgressBar(props: ProgressProps): ReactNode {
  const fraction = computeFraction(props);
  return (
    <Column height={6} borderRadius="pill" backgroundColor="insetBackground" aria-hidden>
      <Column
        width={`${fraction * 100}%`}
        height={6}
        borderRadius="pill"
        backgroundColor={fraction === 1 ? 'successText' : 'ratingIcon'}
      />
    </Column>
  );
}

export function ProgressRing({ icon, ...props }: ProgressProps & { icon: IconName }): ReactNode {
  const colors = useColors();
  const fraction = computeFraction(props);
  const isComplete = fraction === 1;
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_STROKE_WIDTH,
  };
  return (
    <Column
      width={RING_SIZE}
      height={RING_SIZE}
      alignItems="center"
      justifyContent="center"
      aria-hidden
    >
      <Column position="absolute" inset={0} rotate="-90deg">
        <Svg width={RING_SIZE} height={RING_SIZE} fill="none">
          <Circle {...circle} stroke={colors.insetBackground} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={isComplete ? colors.successText : colors.ratingIcon}
              strokeLinecap="round"
              strokeDasharray={[fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </Column>
      <Icon
        name={isComplete ? 'check-bold' : icon}
        size={20}
        color={isComplete ? 'successText' : 'guideText'}
      />
    </Column>
  );
}
