import { createFont, createTamagui } from '@tamagui/core';

import { darkColors, lightColors } from './colors';
import { fontFamilies, fontSizes, lineHeights, radii } from './tokens';

const typeScale = { size: fontSizes, lineHeight: lineHeights };

export const tamaguiConfig = createTamagui({
  fonts: {
    heading: createFont({ family: fontFamilies.heading, ...typeScale }),
    body: createFont({ family: fontFamilies.regular, ...typeScale }),
    bodySemibold: createFont({ family: fontFamilies.semibold, ...typeScale }),
    bodyBold: createFont({ family: fontFamilies.bold, ...typeScale }),
  },
  tokens: { radius: radii },
  themes: { light: lightColors, dark: darkColors },
  settings: { defaultFont: 'body', disableSSR: true, styleCompat: 'react-native' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
