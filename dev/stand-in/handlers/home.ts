import { queryPosts } from '../filters';
import type { Handlers } from '../operation';

export const homeHandlers: Handlers = {
  getHome: ({ query: { city }, viewer }) => ({
    news: queryPosts('news', { city }, viewer).slice(0, 5),
    events: queryPosts('event', { city, endsAfter: new Date().toISOString() }, viewer).slice(0, 3),
    questions: queryPosts('question', { city, status: 'open' }, viewer).slice(0, 3),
  }),
};
