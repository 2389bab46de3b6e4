import type { ModerationItem } from '@/api/generated';

import type { Decision } from './DecisionSheet';

/** What a moderator can do with an item in its present state. */
export function listDecisions({ id, post, member, reports }: ModerationItem): Decision[] {
  const isHidden = post?.status === 'hidden';
  const isReported = reports.length > 0;
  const suggestedReason = reports[0]?.reason;
  const decisions: Decision[] = [];
  if (post?.status === 'pending') {
    decisions.push({ action: 'approve', targetId: id }, { action: 'verify', targetId: id });
  }
  if (isHidden) {
    decisions.push({ action: 'restore', targetId: id });
  } else if (isReported) {
    decisions.push({ action: 'dismiss', targetId: id });
  }
  if (post && (!isHidden || isReported)) {
    decisions.push({ action: 'hide', targetId: id, suggestedReason });
  }
  if (member?.banned) {
    decisions.push({ action: 'unban', targetId: member.id });
  } else if (member?.role === 'member') {
    decisions.push({ action: 'ban', targetId: member.id, suggestedReason });
  }
  return decisions;
}
