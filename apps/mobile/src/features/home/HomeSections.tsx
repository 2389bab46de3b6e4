import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/generated';
import { Button } from '@/components/Button';
import { DividedRows, SectionCard } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Action } from '@/components/Touchable';
import { EventRow } from '@/features/event/EventRow';
import { useUpcomingEvents } from '@/features/event/useUpcomingEvents';
import { NewsRow } from '@/features/news/NewsRow';
import { postTypes } from '@/features/post/postTypes';
import { openAskForm } from '@/features/question/navigation';
import { QuestionRow } from '@/features/question/QuestionCard';
import { requireMember } from '@/session/requireAccount';

interface SectionProps {
  type: 'event' | 'question' | 'news';
  title: string;
  createAction?: Action;
  children: ReactNode[];
}

function Section({ type, title, createAction, children }: SectionProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { tone, icon, path } = postTypes[type];
  return (
    <SectionCard
      tone={tone}
      icon={icon}
      title={title}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.navigate(path) }}
    >
      <DividedRows>{children}</DividedRows>
      {children.length === 0 && (
        <Row gap={10} padding={14} flexWrap="wrap" justifyContent="space-between">
          <Text color="textMuted" flexShrink={1}>
            {t(`empty.${type}`)}
          </Text>
          {createAction && <Button isCompact variant="secondary" icon="plus" {...createAction} />}
        </Row>
      )}
    </SectionCard>
  );
}

export function HomeSections({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const events = useUpcomingEvents(home.events);
  return (
    <>
      <Section
        type="event"
        title={home.areEventsNearby ? t('nearbyEvents') : t('upcomingEvents')}
        createAction={{
          label: t('addEvent'),
          onPress: () => requireMember('post', () => router.push('/events/new')),
        }}
      >
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Section>
      <Section
        type="question"
        title={t('openQuestions')}
        createAction={{ label: t('askQuestion'), onPress: () => openAskForm() }}
      >
        {home.questions.map((question) => (
          <QuestionRow key={question.id} question={question} />
        ))}
      </Section>
      <Section type="news" title={t('latestNews')}>
        {home.news.map((item) => (
          <NewsRow key={item.id} item={item} onPress={() => router.push(`/news/${item.id}`)} />
        ))}
      </Section>
    </>
  );
}
