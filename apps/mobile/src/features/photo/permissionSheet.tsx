import { openSettings } from 'expo-linking';

import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';

function closeAndOpenSettings(): void {
  closeSheet();
  void openSettings();
}

export function showPermissionSheet(source: 'camera' | 'gallery'): void {
  showSheet({
    title: i18n.t(`photo:denied.${source}.title`),
    content: <Text color="textMuted">{i18n.t(`photo:denied.${source}.message`)}</Text>,
    footer: (
      <>
        <Button label={i18n.t('actions.openSettings')} onPress={closeAndOpenSettings} />
        <Button variant="secondary" label={i18n.t('photo:notNow')} onPress={closeSheet} />
      </>
    ),
  });
}
