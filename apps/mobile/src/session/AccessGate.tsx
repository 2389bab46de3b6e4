import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { StateMessage, type StateMessageProps } from '@/components/StateMessage';

import { openSignIn } from './requireAccount';
import { useCurrentUser } from './store';

interface AccessGateProps {
  /** The `x-access` level of the operations that the screen calls. */
  access: 'account' | 'member' | 'moderator';
  children: ReactNode;
}

function useAccessDeniedState(access: AccessGateProps['access']): StateMessageProps | undefined {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) {
    return {
      icon: 'account-outline',
      title: t('states.signedOutTitle'),
      message: t('states.signedOutMessage'),
      action: { label: t('actions.signIn'), onPress: () => openSignIn('continue') },
    };
  }
  if (access === 'account') {
    return undefined;
  }
  if (user.banned) {
    return {
      icon: 'cancel',
      tone: 'danger',
      title: t('states.bannedTitle'),
      message: t('errors.banned'),
    };
  }
  if (!user.isProfileComplete) {
    return {
      icon: 'account-edit-outline',
      title: t('states.profileIncompleteTitle'),
      message: t('errors.profile_incomplete'),
      action: {
        label: t('actions.setUpProfile'),
        onPress: () => router.navigate('/profile-setup'),
      },
    };
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    return {
      icon: 'shield-outline',
      title: t('states.moderatorsOnlyTitle'),
      message: t('errors.forbidden'),
    };
  }
  return undefined;
}

/** Wraps a route that needs an account. Its screen remounts when the account changes. */
export function AccessGate({ access, children }: AccessGateProps): ReactNode {
  const userId = useCurrentUser()?.id;
  const deniedState = useAccessDeniedState(access);
  if (deniedState) {
    return (
      <Screen title="">
        <ScrollPage>
          <StateMessage {...deniedState} />
        </ScrollPage>
      </Screen>
    );
  }
  return <Fragment key={userId}>{children}</Fragment>;
}
