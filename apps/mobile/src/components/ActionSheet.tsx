import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Linking } from 'react-native';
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

const useSheetStore = create<{ sheet: ReactElement | null }>(() => ({ sheet: null }));

/** Mounts a component that renders a `Sheet` above every screen. It replaces the open sheet. */
export function showCustomSheet(sheet: ReactElement): void {
  useSheetStore.setState({ sheet });
}

/** `showCustomSheet` for a sheet whose content and footer share no state. */
export function showSheet({ title, content, footer }: SheetRequest): void {
  showCustomSheet(
    <Sheet title={title} footer={footer} onClose={closeSheet}>
      {content}
    </Sheet>,
  );
}

export function closeSheet(): void {
  useSheetStore.setState({ sheet: null });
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

/** Draws the open sheet over `children`, and hides them from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useSheetStore((state) => state.sheet);

  // A deep link opens its screen under the sheet.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', closeSheet);
    return () => subscription.remove();
  }, []);

  return (
    <>
      {/* If this view were flattened, toggling `aria-hidden` would reattach the native screens. */}
      <Column flex={1} collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </Column>
      {sheet}
    </>
  );
}
