import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

export const fontAssets = {
  BricolageGrotesque_700Bold,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  MaterialDesignIcons: require('@mdi/font/fonts/materialdesignicons-webfont.ttf') as number,
};
