import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card, SectionCard } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { sizes } from '@/theme/tokens';

import { AcceptButton } from './AcceptButton';
import { AnswerMenuButton } from './AnswerMenuButton';
import { UpvoteButton } from './UpvoteButton';

function AnswerByline({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const age = formatAge(answer.createdAt, useLanguage());
  return (
    <Row gap={8}>
      <Avatar name={answer.author?.displayName} size={30} />
      <Row flex={1} columnGap={8} rowGap={2} flexWrap="wrap">
        <Text weight="bold" flexShrink={1}>
          {answer.author?.displayName ?? t('common:formerMember')}
        </Text>
        {answer.authorIsResident && (
          <Badge tone="guide" icon="home-heart" label={t('answer.livesHere')} />
        )}
        <Text variant="caption" color="textMuted" marginLeft="auto">
          {answer.editedAt ? `${t('edited')} · ${age}` : age}
        </Text>
      </Row>
    </Row>
  );
}

interface AnswerCardProps {
  answer: Answer;
  isAccepted: boolean;
  /** Whether the viewer may choose the question's accepted answer. */
  canAccept: boolean;
}

export const AnswerCard = memo(function AnswerCard({
  answer,
  isAccepted,
  canAccept,
}: AnswerCardProps): ReactNode {
  const { t } = useTranslation('question');
  const content = (
    <Column testID="answer">
      <Column gap={8} padding={14} paddingBottom={4}>
        <HiddenBanner reason={answer.hiddenReason} />
        <AnswerByline answer={answer} />
        <GlossaryText text={answer.body} userSelect="text" />
      </Column>
      <Row paddingLeft={14} paddingRight={2} paddingBottom={8}>
        <Row
          flex={1}
          columnGap={14}
          flexWrap="wrap"
          alignContent="center"
          minHeight={sizes.minTouchTarget}
        >
          <UpvoteButton answer={answer} />
          {canAccept && answer.status === 'visible' && (
            <AcceptButton answer={answer} isAccepted={isAccepted} />
          )}
        </Row>
        <AnswerMenuButton answer={answer} />
      </Row>
    </Column>
  );
  if (!isAccepted) {
    return <Card>{content}</Card>;
  }
  return (
    <SectionCard tone="success" icon="check-circle" title={t('answer.accepted')}>
      {content}
    </SectionCard>
  );
});
