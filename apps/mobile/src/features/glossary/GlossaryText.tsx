import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Text, type TextProps } from '@/components/Text';
import { i18n } from '@/i18n';

import { splitAtTerms } from './matching';
import type { GlossaryTerm } from './terms';

function showDefinition(term: GlossaryTerm): void {
  showSheet({
    title: term.name,
    content: <Text>{i18n.t(`glossary:definitions.${term.id}`)}</Text>,
    footer: (
      <Button
        variant="secondary"
        icon="translate"
        label={i18n.t('glossary:seeAll')}
        onPress={() => {
          closeSheet();
          router.push('/glossary');
        }}
      />
    ),
  });
}

type GlossaryTextProps = Omit<TextProps, 'children'> & { text: string };

/** Text in which the first use of each local term is a link to its definition. */
export function GlossaryText({ text, ...props }: GlossaryTextProps): ReactNode {
  return (
    <Text {...props}>
      {splitAtTerms(text).map(({ text: segmentText, term }) =>
        term ? (
          <Text
            key={term.id}
            role="link"
            variant={props.variant}
            weight={props.weight === 'bold' ? 'bold' : 'semibold'}
            color="questionText"
            textDecorationLine="underline"
            textDecorationStyle="dotted"
            onPress={() => showDefinition(term)}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
