import { acceptAnswer, addUpvote, createAnswer, createQuestion } from '@/api/generated';

import type { DemoContext } from './context';
import { type DemoAnswer, type DemoThread, demoThreads } from './questionThreads';

async function loadAnswer(
  { accounts }: DemoContext,
  questionId: string,
  { author, body, upvotes }: DemoAnswer,
): Promise<string> {
  const { data: answer } = await createAnswer({
    client: accounts[author].client,
    path: { id: questionId },
    body: { body },
  });
  const voters = Object.values(accounts).filter(
    (account) => account !== accounts[author] && !account.user.banned,
  );
  // The test logins come first in `accounts`, so they vote last and have answers left to upvote.
  await Promise.all(
    voters
      .reverse()
      .slice(0, upvotes)
      .map(({ client }) => addUpvote({ client, path: { id: answer.id } })),
  );
  return answer.id;
}

async function loadThread(
  context: DemoContext,
  { author, hoursAgo, isClosed, answers = [], ...input }: DemoThread,
): Promise<void> {
  const { client } = context.accounts[author];
  const { data: question } = await createQuestion({
    client,
    body: { city: 'montevideo', ...input },
  });
  await context.server.fixtures.backdatePost('questions', question.id, hoursAgo);
  for (const [index, answer] of answers.entries()) {
    const answerId = await loadAnswer(context, question.id, answer);
    await context.server.fixtures.backdatePost('answers', answerId, hoursAgo - (index + 1) / 2);
    if (answer.isAccepted) {
      await acceptAnswer({ client, path: { id: question.id }, body: { answerId } });
    }
  }
  if (isClosed) await context.server.fixtures.closeQuestion(question.id);
}

export async function loadQuestions(context: DemoContext): Promise<void> {
  for (const thread of demoThreads) {
    await loadThread(context, thread);
  }
}
