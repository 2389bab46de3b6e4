import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

import { Column } from './Stack';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollPageProps {
  /** Shown edge to edge above the content, such as a photo carousel. */
  hero?: ReactNode;
  onRefresh?(): Promise<unknown>;
  keyboardDismissMode?: 'on-drag';
  onScroll?(offset: number): void;
  children: ReactNode;
}

/** Scrolling content inside the page gutter, clear of the home indicator. */
export function ScrollPage({
  hero,
  onRefresh,
  keyboardDismissMode,
  onScroll,
  children,
}: ScrollPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      style={{ flex: 1 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={keyboardDismissMode}
      refreshControl={refreshControl}
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      scrollEventThrottle={16}
    >
      {hero}
      <Column gap={14} padding={sizes.pageGutter} paddingBottom={insets.bottom + 24}>
        {children}
      </Column>
    </ScrollView>
  );
}
