import { buildPage, type Handlers, type Query } from '../operation';
import { addRelation, listTargetIds, removeRelation, store } from '../store';
import { listSummaries } from '../views';

function buildSummaryPage(ids: string[], query: Query): object {
  return buildPage(
    listSummaries(ids).filter(({ type }) => !query.type || type === query.type),
    query,
  );
}

export const savedHandlers: Handlers = {
  listMyPosts({ viewer, query }) {
    const ids = store.posts.findAll({ authorId: viewer.id }).map(({ id }) => id);
    return buildSummaryPage(ids, query);
  },
  listSavedPosts: ({ viewer, query }) => buildSummaryPage(listTargetIds('saved', viewer), query),
  listSavedIds: ({ viewer }) => ({ ids: listTargetIds('saved', viewer) }),
  savePost: ({ viewer, id }) => addRelation('saved', viewer, id),
  unsavePost: ({ viewer, id }) => removeRelation('saved', viewer, id),
};
