import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { SearchHit } from '@/api/generated';
import { DividedRows, SectionCard } from '@/components/Card';

import { splitHighlights } from './highlighting';
import { SearchHitRow } from './SearchHitRow';
import { useSearch } from './useSearch';

const DEBOUNCE_MS = 400;
const MIN_TITLE_LENGTH = 4;
const HITS_PER_TYPE = 2;

function hasTitleMatch({ post, highlights }: SearchHit): boolean {
  return splitHighlights(post.title, highlights).some((segment) => segment.isHighlighted);
}

/** Renders nothing while loading or after a failure, because the form works without it. */
function SimilarPostsCard({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('search');
  const { data } = useSearch({ q: text, type: ['question', 'guide'], limit: HITS_PER_TYPE });
  // A row shows only the title, so a match elsewhere is listed only if it ranks first.
  const hits = data?.items.filter((hit, index) => index === 0 || hasTitleMatch(hit)) ?? [];
  if (hits.length === 0) {
    return null;
  }
  return (
    <SectionCard tone="guide" icon="lightbulb-on-outline" title={t('similarTitle')}>
      <DividedRows>
        {hits.map((hit) => (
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
