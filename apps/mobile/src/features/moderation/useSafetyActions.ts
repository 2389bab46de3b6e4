import { useTranslation } from 'react-i18next';

import { blockMember, type ModerationAction } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { confirmAction, type MenuAction } from '@/components/ActionSheet';
import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { isEditorial, type PostReference } from '@/features/post/postTypes';
import { requireAccount } from '@/session/requireAccount';
import { useIsCurrentUser, useIsModerator } from '@/session/store';

import { actionIcons } from './decisions';
import { openDecisionSheet } from './DecisionSheet';
import { openReportSheet } from './ReportSheet';

/** The menu entries of any post for reporting, blocking and, for a moderator, hiding and banning. */
export function useSafetyActions(post: PostReference): MenuAction[] {
  const { t } = useTranslation('moderation');
  const isAuthor = useIsCurrentUser(post.author);
  const isModerator = useIsModerator();
  const otherMember = isAuthor || isEditorial(post) ? null : post.author;
  const name = otherMember?.displayName;
  const block = useApiMutation({
    mutationFn: (id: string) => blockMember({ path: { id } }),
    onSuccess() {
      showToast(t('block.done', { name }));
      // The screen of the blocked member's own post has nothing left to show.
      if (!post.parentId) navigateBack();
    },
  });

  function confirmBlock(id: string): void {
    confirmAction({
      title: t('block.title', { name }),
      message: t('block.effect'),
      confirmLabel: t('block.confirm'),
      onConfirm: () => block.mutate(id),
    });
  }

  function buildDecisionAction(action: ModerationAction, targetId: string): MenuAction {
    return {
      icon: actionIcons[action],
      label: t(`actions.${action}.title`),
      onPress: () => openDecisionSheet({ action, targetId }),
    };
  }

  const actions: MenuAction[] = [];
  if (!isAuthor) {
    actions.push({
      icon: 'flag-outline',
      label: t('report.post'),
      onPress: () =>
        openReportSheet(t('report.post'), { targetType: post.type, targetId: post.id }),
    });
  }
  if (otherMember) {
    const reportLabel = t('report.member', { name });
    actions.push(
      {
        icon: 'account-alert-outline',
        label: reportLabel,
        onPress: () =>
          openReportSheet(reportLabel, { targetType: 'user', targetId: otherMember.id }),
      },
      {
        icon: 'cancel',
        label: t('block.member', { name }),
        onPress: () => requireAccount('continue', () => confirmBlock(otherMember.id)),
      },
    );
  }
  if (isModerator) {
    actions.push(buildDecisionAction(post.status === 'hidden' ? 'restore' : 'hide', post.id));
    if (otherMember) actions.push(buildDecisionAction('ban', otherMember.id));
  }
  return actions;
}
