import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, sizes } from '@/theme/tokens';

import { Button } from './Button';
import type { Action } from './Touchable';

/** The orange button that floats over a list. */
export function CreateButton({ label, onPress }: Action): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Button
      variant="create"
      icon="plus"
      label={label}
      onPress={onPress}
      position="absolute"
      right={sizes.pageGutter}
      bottom={insets.bottom + 24}
      paddingHorizontal={20}
      borderRadius="pill"
      boxShadow={shadows.floating}
    />
  );
}
