import type { ModerationAction, ModerationActionInput, ReportInput } from '@/api/generated';

import { type AccountRequest, buildPage, type Handlers, type Query } from '../operation';
import { changePost } from '../posts';
import { addRelation, removeRelation, store, type StoredUser } from '../store';
import { listSummaries } from '../views';
import { notifyAuthor } from './notifications';

const actions: Record<ModerationAction, (targetId: string, reason: string) => unknown> = {
  hide: (id, hiddenReason) => notifyAuthor(changePost(id, { hiddenReason }), 'post_hidden'),
  restore: (id) => notifyAuthor(changePost(id, { hiddenReason: undefined }), 'post_restored'),
  approve: (id) => notifyAuthor(changePost(id, { status: 'active' }), 'provider_approved'),
  verify: (id) =>
    changePost(id, { status: 'active', trusted: true, verifiedAt: new Date().toISOString() }),
  ban: (id) => Object.assign(store.users.getById(id), { banned: true }),
  unban: (id) => Object.assign(store.users.getById(id), { banned: false }),
  // Every action resolves its target's reports, and this one does nothing else.
  dismiss: () => undefined,
};

function buildHistory(member: StoredUser): object {
  const posts = store.posts.findAll({ authorId: member.id });
  return {
    ...member,
    postCount: posts.length,
    reportedCount: posts.filter(({ id }) => store.reports.findOne({ targetId: id })).length,
    hiddenCount: posts.filter((post) => post.hiddenReason).length,
  };
}

/** `id` is the ID of a post or of a user. */
function buildItem(id: string): object {
  const [post] = listSummaries([id]);
  const member = store.users.findById(post ? post.authorId : id);
  const reports = store.reports.findAll({ targetId: id });
  return {
    id,
    targetType: post?.type ?? 'user',
    post,
    member: member && buildHistory(member),
    reports,
    createdAt: (reports[0] ?? post ?? member)?.createdAt,
  };
}

function buildItemPage(targets: { id: string }[], query: Query): object {
  return buildPage([...new Set(targets.map(({ id }) => id))].map(buildItem), query);
}

export const moderationHandlers: Handlers = {
  createReport: ({ body }: AccountRequest<ReportInput>) =>
    store.reports.insert({ ...body, status: 'open' }),
  listModerationQueue({ query }) {
    const reported = store.reports.findAll().map(({ targetId }) => ({ id: targetId }));
    const pending = store.posts.findAll({ status: 'pending', hiddenReason: undefined });
    if (!query.kind) return buildItemPage([...reported, ...pending], query);
    return buildItemPage(query.kind === 'pending' ? pending : reported, query);
  },
  listHiddenPosts({ query }) {
    const hiddenPosts = store.posts.findAll().filter((post) => post.hiddenReason);
    return buildItemPage(hiddenPosts, query);
  },
  listBannedMembers: ({ query }) => buildItemPage(store.users.findAll({ banned: true }), query),
  listModerationLog({ query }) {
    const entries = store.moderationLog.findAll().map((entry) => ({
      ...entry,
      post: listSummaries([entry.targetId])[0],
      moderator: store.users.findById(entry.moderatorId),
      member: store.users.findById(entry.memberId),
    }));
    return buildPage(entries, query);
  },
  applyModerationAction({ body, viewer }: AccountRequest<ModerationActionInput>) {
    const { action, targetId, reason } = body;
    const post = store.posts.findById(targetId);
    actions[action](targetId, reason || 'other');
    store.reports.deleteAll({ targetId });
    store.moderationLog.insert({
      ...body,
      targetType: post?.type ?? 'user',
      moderatorId: viewer.id,
      memberId: post ? post.authorId : targetId,
    });
    return { changed: true };
  },

  listBlockedMembers({ viewer, query }) {
    const members = store.relations
      .findAll({ kind: 'block', userId: viewer.id })
      .map(({ targetId, createdAt }) => ({
        ...store.users.getById(targetId),
        blockedAt: createdAt,
      }));
    return buildPage(members, query);
  },
  blockMember: ({ viewer, id }) => addRelation('block', viewer, store.users.getById(id).id),
  unblockMember: ({ viewer, id }) => removeRelation('block', viewer, id),
};
