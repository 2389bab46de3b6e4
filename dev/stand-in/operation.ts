import type * as sdk from '@/api/generated/sdk.gen';

import type { StoredUser } from './store';

const DEFAULT_PAGE_SIZE = 20;

/** The generated client has no function for the socket. */
export type OperationId = keyof typeof sdk | 'openSocket';

export type Query = Record<string, unknown>;

export interface OperationRequest<Body = object> {
  /** The path parameter. No path has two. */
  id: string;
  query: Query;
  body: Body;
  file?: Buffer;
  token?: string;
  idempotencyKey?: string;
  viewer?: StoredUser;
}

/** The request of an operation whose `x-access` requires a session. */
export type AccountRequest<Body = object> = OperationRequest<Body> & { viewer: StoredUser };

/**
 * A handler returns the body of its success response, which may have extra fields. The request has
 * been validated against the contract, so each handler declares its own body type.
 */
export type Handler = (request: AccountRequest<never>) => unknown;

export type Handlers = Partial<Record<OperationId, Handler>>;

/** A cursor is an offset. */
export function buildPage<Item>(
  items: Item[],
  { cursor = 0, limit = DEFAULT_PAGE_SIZE }: Query,
): { items: Item[]; nextCursor: string | null } {
  const end = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
