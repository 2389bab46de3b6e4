import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/Text';

import { splitHighlights } from './highlighting';

interface HighlightsProps {
  text: string;
  highlights: string[];
  /** The variant of the enclosing Text. */
  variant: TextProps['variant'];
}

/** The content of a Text, with its matching words marked. */
export function Highlights({ text, highlights, variant }: HighlightsProps): ReactNode {
  return splitHighlights(text, highlights).map((segment, index) =>
    segment.isHighlighted ? (
      <Text
        key={index}
        testID="highlight"
        variant={variant}
        weight="bold"
        backgroundColor="highlightBackground"
      >
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
