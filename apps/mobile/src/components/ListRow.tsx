import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const rowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 56,
  paddingHorizontal: 14,
  paddingVertical: 10,
} as const;

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ label, description, icon, tone = 'question' }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column flex={1}>
        <Text weight="semibold" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

/** A row inside a card that states a fact. */
export function InfoRow(content: RowContentProps): ReactNode {
  return (
    <Row {...rowStyle}>
      <RowContent {...content} />
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  onPress(): void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A row inside a card that opens something. */
export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactNode {
  return (
    <Touchable
      label={[content.label, content.description].filter(Boolean).join(', ')}
      onPress={onPress}
      {...rowStyle}
    >
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row inside a card with the platform's switch. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row {...rowStyle}>
      <RowContent {...content} />
      <Switch
        aria-label={content.label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.onFill}
        trackColor={{ false: colors.inputBorder, true: colors.primaryFill }}
      />
    </Row>
  );
}
