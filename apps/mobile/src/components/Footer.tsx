import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

import { Column } from './Stack';

interface FooterProps {
  onHeightChange?(height: number): void;
  children: ReactNode;
}

/** Holds a screen's main action above the home indicator, and above the keyboard while it is open. */
export function Footer({ onHeightChange, children }: FooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
    >
      <Column
        gap={8}
        paddingHorizontal={sizes.pageGutter}
        paddingTop={12}
        paddingBottom={insets.bottom + 12}
        borderTopWidth={1}
        borderColor="border"
        backgroundColor="cardBackground"
      >
        {children}
      </Column>
    </KeyboardStickyView>
  );
}
