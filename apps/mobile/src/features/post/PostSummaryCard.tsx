import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostSummary } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/photo/Photo';

import { buildPostPath, postTypes } from './postTypes';
import { useStatusBadge } from './statusBadge';
import { useSummaryDetails, useSummaryPrice, useSummaryTitle } from './summaryText';

interface PostSummaryCardProps {
  summary: PostSummary;
  showsExcerpt?: boolean;
  /** A control at the end of the row. */
  trailing?: ReactNode;
}

/** A post of any type in a mixed list. */
export const PostSummaryCard = memo(function PostSummaryCard({
  summary,
  showsExcerpt,
  trailing,
}: PostSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = postTypes[summary.type];
  const typeLabel = t(`postTypes.${summary.type}`);
  const title = useSummaryTitle(summary);
  const price = useSummaryPrice(summary);
  const details = useSummaryDetails(summary);
  const statusBadge = useStatusBadge(summary.status);
  // The title of an answer or a review is its parent's, so only the excerpt tells two apart.
  const excerpt = (showsExcerpt ?? summary.parentId) ? summary.excerpt : '';
  return (
    <Card>
      <Row>
        <Touchable
          label={[title, typeLabel, statusBadge?.label, price, excerpt, details]
            .filter(Boolean)
            .join(', ')}
          onPress={() => router.push(buildPostPath(summary))}
          flex={1}
          flexDirection="row"
        >
          {summary.photoKey ? (
            <Photo
              photoKey={summary.photoKey}
              size="thumbnail"
              tone={tone}
              icon={icon}
              width={96}
            />
          ) : null}
          <Column flex={1} gap={4} padding={12} paddingRight={trailing ? 0 : 12}>
            <Row gap={6} flexWrap="wrap">
              <Badge label={typeLabel} tone={tone} icon={icon} />
              {statusBadge && <Badge {...statusBadge} />}
            </Row>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            {excerpt ? (
              <Text color="textMuted" numberOfLines={2}>
                {excerpt}
              </Text>
            ) : null}
            {price ? <Text weight="bold">{price}</Text> : null}
            {details ? (
              <Text variant="caption" color="textMuted">
                {details}
              </Text>
            ) : null}
          </Column>
        </Touchable>
        {trailing}
      </Row>
    </Card>
  );
});
