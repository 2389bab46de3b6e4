import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showOptionSheet } from '@/components/ActionSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { type Preferences, usePreferences } from '@/session/preferences';

const languages: Preferences['language'][] = ['system', 'es', 'en'];
const themes: Preferences['theme'][] = ['system', 'light', 'dark'];

export function PreferencesGroup({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const { t } = useTranslation('profile');
  const preferences = usePreferences();

  function chooseLanguage(): void {
    showOptionSheet({
      title: t('language.title'),
      options: languages.map((value) => ({ value, label: t(`language.${value}`) })),
      value: preferences.language,
      onChange: (language) => usePreferences.setState({ language }),
    });
  }

  function chooseTheme(): void {
    showOptionSheet({
      title: t('theme.title'),
      options: themes.map((value) => ({ value, label: t(`theme.${value}`) })),
      value: preferences.theme,
      onChange: (theme) => usePreferences.setState({ theme }),
    });
  }

  return (
    <RowGroup title={t('groups.preferences')}>
      <ListRow
        icon="translate"
        label={t('language.title')}
        description={t(`language.${preferences.language}`)}
        onPress={chooseLanguage}
      />
      <ListRow
        icon="theme-light-dark"
        tone="event"
        label={t('theme.title')}
        description={t(`theme.${preferences.theme}`)}
        onPress={chooseTheme}
      />
      {isSignedIn && (
        <ListRow
          icon="bell-outline"
          tone="guide"
          label={t('rows.notifications')}
          onPress={() => router.push('/profile/notifications')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon="account-cancel-outline"
          tone="provider"
          label={t('rows.blocked')}
          onPress={() => router.push('/profile/blocked')}
        />
      )}
    </RowGroup>
  );
}
