import type {
  AlertInput,
  GuideStepInput,
  ModerationActionInput,
  NotificationKind,
  NotificationSettingsPatch,
  PostType,
  ReportInput,
  TargetType,
  User,
} from '@/api/generated';

import { Collection, type Stored } from './collection';

/** The fields of a post that a handler reads. The rest of its request body is stored as sent. */
export interface PostFields {
  type: PostType;
  status: string;
  authorId?: string;
  /** The question of an answer or the provider of a review. */
  parentId?: string;
  hiddenReason?: string;
  steps?: GuideStepInput[];
  relatedQuestionIds?: string[];
  photoKeys?: string[];
  languages?: string[];
  acceptedGuarantees?: string[];
  [name: string]: unknown;
}

interface UserFields extends Partial<User> {
  password?: string;
  notificationSettings: NotificationSettingsPatch;
}

export type RelationKind = 'upvote' | 'attendance' | 'saved' | 'block' | 'completedStep';

export type Post = Stored<PostFields>;
export type StoredUser = Stored<UserFields>;

export const store = {
  users: new Collection<UserFields>(),
  /** A session's ID is its bearer token. */
  sessions: new Collection<{ userId: string }>(),
  posts: new Collection<PostFields>(),
  relations: new Collection<{ kind: RelationKind; userId: string; targetId: string }>(),
  photos: new Collection<{ content: Buffer }>(),
  reports: new Collection<ReportInput & { status: 'open' }>(),
  moderationLog: new Collection<
    ModerationActionInput & { targetType: TargetType; moderatorId: string; memberId?: string }
  >(),
  alerts: new Collection<AlertInput & { userId: string }>(),
  notifications: new Collection<{
    userId: string;
    kind: NotificationKind;
    postId: string;
    isRead: boolean;
  }>(),
};

export function hasRelation(
  kind: RelationKind,
  user: StoredUser | undefined,
  targetId: string | undefined,
): boolean {
  return store.relations.findOne({ kind, userId: user?.id, targetId }) !== undefined;
}

export function listTargetIds(kind: RelationKind, user: StoredUser): string[] {
  return store.relations.findAll({ kind, userId: user.id }).map(({ targetId }) => targetId);
}

export function addRelation(kind: RelationKind, user: StoredUser, targetId: string): void {
  removeRelation(kind, user, targetId);
  store.relations.insert({ kind, userId: user.id, targetId });
}

export function removeRelation(kind: RelationKind, user: StoredUser, targetId: string): void {
  store.relations.deleteAll({ kind, userId: user.id, targetId });
}

export function findUserByToken(token: string | undefined): StoredUser | undefined {
  return store.users.findById(store.sessions.findById(token)?.userId);
}
