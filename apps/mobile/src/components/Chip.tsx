import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { sizes } from '@/theme/tokens';

import { showOptionSheet } from './ActionSheet';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 38;
const CHIP_HIT_SLOP = (sizes.minTouchTarget - CHIP_HEIGHT) / 2;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

type ChipProps = TouchableProps & {
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

export function Chip({
  isSelected,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: ChipProps): ReactNode {
  const contentColor = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      role={role}
      {...(role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      hitSlop={CHIP_HIT_SLOP}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={6}
      minHeight={CHIP_HEIGHT}
      minWidth={CHIP_HEIGHT}
      paddingHorizontal={14}
      borderRadius="pill"
      borderWidth={1}
      borderColor={isSelected ? 'primaryFill' : 'border'}
      backgroundColor={isSelected ? 'primaryFill' : 'cardBackground'}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={contentColor} />}
      <Text weight="semibold" color={contentColor} flexShrink={1}>
        {props.label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges from inside the page gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -sizes.pageGutter, marginVertical: -CHIP_HIT_SLOP }}
      contentContainerStyle={{
        gap: 8,
        paddingHorizontal: sizes.pageGutter,
        paddingVertical: CHIP_HIT_SLOP,
      }}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A filter with one optional value, chosen in a sheet. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);
  const anyOption: Option<undefined> = {
    value: undefined,
    label: t('filters.any'),
    icon: options[0]?.icon && 'view-grid-outline',
  };
  return (
    <Chip
      label={selectedOption?.label ?? label}
      trailingIcon="chevron-down"
      isSelected={Boolean(selectedOption)}
      onPress={() =>
        showOptionSheet<Value | undefined>({
          title: label,
          options: [anyOption, ...options],
          value,
          onChange,
        })
      }
    />
  );
}
