import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { DividedRows, SectionCard } from '@/components/Card';

import { SearchHitRow } from './SearchHitRow';
import { useSearch } from './useSearch';

const DEBOUNCE_MS = 400;
const MIN_TITLE_LENGTH = 4;
const HITS_PER_TYPE = 2;

/** Renders nothing while loading or after a failure, because the form works without it. */
function SimilarPostsCard({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('search');
  const { data } = useSearch({ q: text, type: ['question', 'guide'], limit: HITS_PER_TYPE });
  if (!data?.items.length) {
    return null;
  }
  return (
    <SectionCard tone="guide" icon="lightbulb-on-outline" title={t('similarTitle')}>
      <DividedRows>
        {data.items.map((hit) => (
          <SearchHitRow key={hit.id} hit={hit} isCompact />
        ))}
      </DividedRows>
    </SectionCard>
  );
}

/** The questions and guides that match a title while it is typed. */
export function SimilarPosts({ title }: { title: string }): ReactNode {
  const [text] = useDebounce(title.trim(), DEBOUNCE_MS);
  return text.length >= MIN_TITLE_LENGTH ? <SimilarPostsCard text={text} /> : null;
}
