import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export function PricePin({ text, isSelected }: { text: string; isSelected: boolean }): ReactNode {
  return (
    <Column
      paddingHorizontal={10}
      paddingVertical={5}
      borderRadius="pill"
      borderWidth={1}
      borderColor={isSelected ? 'inverseBackground' : 'inputBorder'}
      backgroundColor={isSelected ? 'inverseBackground' : 'cardBackground'}
    >
      <Text
        variant="caption"
        weight="bold"
        color={isSelected ? 'onInverse' : 'text'}
        numberOfLines={1}
      >
        {text}
      </Text>
    </Column>
  );
}

export function ClusterPin({ text }: { text: string }): ReactNode {
  return (
    <Column
      minWidth={42}
      minHeight={42}
      paddingHorizontal={6}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={3}
      borderColor="onFill"
      backgroundColor="primaryFill"
    >
      <Text weight="bold" color="onFill">
        {text}
      </Text>
    </Column>
  );
}

export function PositionDot(): ReactNode {
  return (
    <Column
      width={20}
      height={20}
      borderRadius="pill"
      borderWidth={3}
      borderColor="onFill"
      backgroundColor="primaryFill"
    />
  );
}

interface TeardropPinProps {
  color: ColorName;
  icon?: IconName;
  isSelected?: boolean;
}

export function TeardropPin({ color, icon, isSelected }: TeardropPinProps): ReactNode {
  const colors = useColors();
  const width = isSelected ? 46 : 36;
  return (
    <Column>
      <Svg width={width} height={width * 1.25} viewBox="0 0 36 45">
        <Path
          d="M18 44C10 35 1 28 1 18a17 17 0 0 1 34 0c0 10-9 17-17 26z"
          fill={colors[color]}
          stroke={colors.cardBackground}
          strokeWidth={1.5}
        />
        <Circle cx={18} cy={18} r={icon ? 12.5 : 6} fill={colors.cardBackground} />
      </Svg>
      {icon && (
        <Column
          position="absolute"
          width={width}
          height={width}
          alignItems="center"
          justifyContent="center"
        >
          <Icon name={icon} size={width * 0.46} color={color} />
        </Column>
      )}
    </Column>
  );
}
