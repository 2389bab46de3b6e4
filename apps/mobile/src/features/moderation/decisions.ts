import type { ModerationAction, ModerationItem, ReportReason } from '@/api/generated';
import type { IconName } from '@/components/Icon';

export interface Decision {
  action: ModerationAction;
  targetId: string;
  suggestedReason?: ReportReason;
}

export const actionIcons: Record<ModerationAction, IconName> = {
  hide: 'eye-off-outline',
  restore: 'eye-outline',
  dismiss: 'flag-off-outline',
  approve: 'check',
  verify: 'check-decagram-outline',
  ban: 'account-cancel-outline',
  unban: 'account-check-outline',
};

/** An action against a member, which needs a reason. */
export function isSanction(action: ModerationAction): boolean {
  return action === 'hide' || action === 'ban';
}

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
