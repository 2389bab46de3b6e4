import type { ReactNode } from 'react';
import { create } from 'zustand';

import { i18n } from '@/i18n';
import { sizes } from '@/theme/tokens';

import { Button } from './Button';
import type { Option } from './Chip';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { type Action, Touchable } from './Touchable';

export interface MenuAction extends Action {
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface SheetRequest {
  title: string;
  content: ReactNode;
  footer?: ReactNode;
}

const useSheetRequest = create<{ request?: SheetRequest }>(() => ({}));

/** Opens a sheet from an event handler. It replaces the sheet that this function last opened. */
export function showSheet(request: SheetRequest): void {
  useSheetRequest.setState({ request });
}

export function closeSheet(): void {
  useSheetRequest.setState({ request: undefined });
}

function closeSheetAndRun(action: () => void): void {
  closeSheet();
  action();
}

function MenuRow({ label, icon, isDestructive, isSelected, onPress }: MenuAction): ReactNode {
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => closeSheetAndRun(onPress)}
      flexDirection="row"
      alignItems="center"
      gap={14}
      minHeight={sizes.buttonHeight}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="cardTitle" weight={isSelected ? 'bold' : 'regular'} color={color} flex={1}>
        {label}
      </Text>
      {isSelected && <Icon name="check" color="questionText" />}
    </Touchable>
  );
}

export function showMenu(title: string, actions: MenuAction[]): void {
  showSheet({
    title,
    content: (
      <Column>
        {actions.map((action) => (
          <MenuRow key={action.label} {...action} />
        ))}
      </Column>
    ),
  });
}

interface OptionSheetRequest<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function showOptionSheet<Value>({
  title,
  options,
  value,
  onChange,
}: OptionSheetRequest<Value>): void {
  showMenu(
    title,
    options.map((option) => ({
      label: option.label,
      icon: option.icon,
      isSelected: option.value === value,
      onPress: () => onChange(option.value),
    })),
  );
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel" where that word would be ambiguous. */
  dismissLabel?: string;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function confirmAction({
  title,
  message,
  confirmLabel,
  dismissLabel = i18n.t('actions.cancel'),
  onConfirm,
}: Confirmation): void {
  showSheet({
    title,
    content: <Text color="textMuted">{message}</Text>,
    footer: (
      <>
        <Button variant="danger" label={confirmLabel} onPress={() => closeSheetAndRun(onConfirm)} />
        <Button variant="secondary" label={dismissLabel} onPress={closeSheet} />
      </>
    ),
  });
}

export function ActionSheetHost(): ReactNode {
  const request = useSheetRequest((state) => state.request);
  if (!request) {
    return null;
  }
  return (
    <Sheet isOpen title={request.title} footer={request.footer} onClose={closeSheet}>
      {request.content}
    </Sheet>
  );
}
