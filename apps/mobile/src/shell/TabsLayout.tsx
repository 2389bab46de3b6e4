import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useColors } from '@/theme/useColors';

import { Header } from './Header';
import { renderScreenBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Header />
      <Tabs
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={renderScreenBoundary}
        screenOptions={{
          headerShown: false,
          tabBarPosition: 'top',
          sceneStyle: { backgroundColor: colors.pageBackground },
        }}
      />
    </>
  );
}
