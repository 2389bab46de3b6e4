import { type GetProps, styled, Text as TamaguiText } from '@tamagui/core';
import type { ReactNode } from 'react';

import type { fontSizes } from '@/theme/tokens';

type TextVariant = keyof typeof fontSizes;

const fontsByWeight = { regular: 'body', semibold: 'bodySemibold', bold: 'bodyBold' } as const;

const fontsByVariant = {
  pageTitle: 'heading',
  detailTitle: 'heading',
  price: 'heading',
  cardTitle: 'bodyBold',
  body: 'body',
  caption: 'body',
  overline: 'bodyBold',
} as const satisfies Record<TextVariant, string>;

/** Tamagui resolves the variants of its Text, `numberOfLines` among them, only through `styled`. */
const TextFrame = styled(TamaguiText, { color: 'text' });

export type TextProps = GetProps<typeof TextFrame> & {
  variant?: TextVariant;
  weight?: keyof typeof fontsByWeight;
};

/** All text goes through this component, which gives it a bundled font. */
export function Text({ variant = 'body', weight, ...props }: TextProps): ReactNode {
  return (
    <TextFrame
      fontFamily={weight ? fontsByWeight[weight] : fontsByVariant[variant]}
      fontSize={variant}
      lineHeight={variant}
      {...props}
    />
  );
}

/** The uppercase heading of a group, such as "TODAY". */
export function SectionHeading(props: TextProps): ReactNode {
  return (
    <Text
      variant="overline"
      role="heading"
      color="textMuted"
      textTransform="uppercase"
      letterSpacing={0.8}
      {...props}
    />
  );
}
