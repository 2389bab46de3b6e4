import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { fontAssets } from '@/theme/fonts';
import { useColors } from '@/theme/useColors';

import { iconGlyphs } from './iconGlyphs';

const Glyph = createIconSet(iconGlyphs, 'MaterialDesignIcons', fontAssets.MaterialDesignIcons);

export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Glyph name={name} size={size} color={colors[color]} aria-hidden />;
}
