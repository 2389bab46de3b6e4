import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { SearchHit } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/photo/Photo';
import { buildPostPath, postTypes } from '@/features/post/postTypes';
import { useStatusBadge } from '@/features/post/statusBadge';
import { useSummaryDetails, useSummaryPrice, useSummaryTitle } from '@/features/post/summaryText';

import { Highlights } from './Highlights';

interface SearchHitRowProps {
  hit: SearchHit;
  /** For a short list of mixed types: it names the type and omits the excerpt. */
  isCompact?: boolean;
  onOpen?(): void;
}

export const SearchHitRow = memo(function SearchHitRow({
  hit: { post, highlights, excerpt, isAnswerExcerpt },
  isCompact,
  onOpen,
}: SearchHitRowProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { icon, tone } = postTypes[post.type];
  const typeLabel = t(`common:postTypes.${post.type}`);
  const title = useSummaryTitle(post);
  const price = useSummaryPrice(post);
  const details = useSummaryDetails(post);
  const statusBadge = useStatusBadge(post.status);
  const shownExcerpt = isCompact ? '' : excerpt;

  function openPost(): void {
    Keyboard.dismiss();
    onOpen?.();
    router.push(buildPostPath(post));
  }

  return (
    <Touchable
      label={[title, typeLabel, statusBadge?.label, price, shownExcerpt, details]
        .filter(Boolean)
        .join(', ')}
      onPress={openPost}
      flexDirection="row"
      gap={12}
      paddingHorizontal={14}
      paddingVertical={12}
    >
      <Column flex={1} gap={4}>
        <Text weight="bold" numberOfLines={3}>
          <Highlights text={title} highlights={highlights} variant="body" />
        </Text>
        {shownExcerpt ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {isAnswerExcerpt && (
              <Text variant="caption" weight="bold" color="questionText">
                {t('answerPrefix')}{' '}
              </Text>
            )}
            <Highlights text={shownExcerpt} highlights={highlights} variant="caption" />
          </Text>
        ) : null}
        {isCompact || details ? (
          <Row columnGap={8} rowGap={4} flexWrap="wrap" marginTop={2}>
            {isCompact && !statusBadge && <Badge label={typeLabel} tone={tone} icon={icon} />}
            {statusBadge && <Badge {...statusBadge} />}
            {price ? (
              <Text weight="bold" color={`${tone}Text`}>
                {price}
              </Text>
            ) : null}
            <Text variant="caption" weight="semibold" color="textMuted" flexShrink={1}>
              {details}
            </Text>
          </Row>
        ) : null}
      </Column>
      {post.photoKey ? (
        <Photo
          photoKey={post.photoKey}
          size="thumbnail"
          tone={tone}
          icon={icon}
          width={76}
          height={76}
          borderRadius="control"
        />
      ) : null}
    </Touchable>
  );
});
