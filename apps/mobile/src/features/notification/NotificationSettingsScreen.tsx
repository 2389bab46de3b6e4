import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type NotificationKind,
  type NotificationSettings,
  type NotificationSettingsPatch,
  updateNotificationSettings,
} from '@/api/generated';
import { getNotificationSettingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { vNotificationKind } from '@/api/generated/valibot.gen';
import { queryClient } from '@/api/queryClient';
import { updateLiveQuery } from '@/api/socket/liveQueries';
import { useApiMutation } from '@/api/useApiMutation';
import { Card, DividedRows, SectionCard } from '@/components/Card';
import { DetailLayout } from '@/components/DetailLayout';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { useCityOptions, useTopicOptions } from '@/features/post/options';
import { MultipleChoiceField } from '@/forms/ChoiceField';
import { buildControlledField } from '@/forms/controlledField';
import { useCurrentUser, useIsModerator } from '@/session/store';

import { kindStyles } from './kinds';

interface SectionProps {
  settings: NotificationSettings;
  onChange(patch: NotificationSettingsPatch): void;
}

function KindSwitches({ settings: { disabledKinds }, onChange }: SectionProps): ReactNode {
  const { t } = useTranslation('notification');
  const isModerator = useIsModerator();
  // New questions are switched by choosing topics.
  const kinds = vNotificationKind.options.filter(
    (kind) => kind !== 'question_created' && (isModerator || kind !== 'queue_item_added'),
  );

  function setEnabled(kind: NotificationKind, isEnabled: boolean): void {
    const otherKinds = disabledKinds.filter((disabledKind) => disabledKind !== kind);
    onChange({ disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <Card>
      <DividedRows>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            {...kindStyles[kind]}
            label={t(`kinds.${kind}.setting`)}
            value={!disabledKinds.includes(kind)}
            onChange={(isEnabled) => setEnabled(kind, isEnabled)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

function MailSwitch({ settings, onChange }: SectionProps): ReactNode {
  const { t } = useTranslation('notification');
  const user = useCurrentUser();
  return (
    <Card>
      {user?.emailConfirmed ? (
        <SwitchRow
          icon="email-outline"
          label={t('settings.mail')}
          description={t('settings.mailDescription', { email: user.email })}
          value={settings.mailEnabled}
          onChange={(mailEnabled) => onChange({ mailEnabled })}
        />
      ) : (
        <ListRow
          icon="email-outline"
          label={t('settings.mail')}
          description={t('settings.confirmFirst')}
          onPress={() => router.push('/profile/confirm-email')}
        />
      )}
    </Card>
  );
}

function HelpTopics({ settings, onChange }: SectionProps): ReactNode {
  const { t } = useTranslation('notification');
  const isResident = useCurrentUser()?.isResident;
  const topicOptions = useTopicOptions();
  const cityOptions = useCityOptions();
  return (
    <SectionCard {...kindStyles.question_created} title={t('kinds.question_created.setting')}>
      {isResident ? (
        <Column gap={16} padding={14}>
          <Text color="textMuted">{t('settings.helpDescription')}</Text>
          <MultipleChoiceField
            label={t('settings.topics')}
            options={topicOptions}
            field={buildControlledField(settings.helpTopics, (helpTopics) =>
              onChange({ helpTopics }),
            )}
          />
          <MultipleChoiceField
            label={t('settings.cities')}
            hint={t('settings.citiesHint')}
            options={cityOptions}
            field={buildControlledField(settings.helpCities, (helpCities) =>
              onChange({ helpCities }),
            )}
          />
        </Column>
      ) : (
        <ListRow
          label={t('settings.residentsOnly')}
          description={t('settings.residentsOnlyDescription')}
          onPress={() => router.push('/profile/edit')}
        />
      )}
    </SectionCard>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notification');
  const options = getNotificationSettingsOptions();
  const query = useQuery(options);
  const update = useApiMutation({
    mutationFn: (body: NotificationSettingsPatch) => updateNotificationSettings({ body }),
    // Quick taps must reach the server in order.
    scope: { id: 'notificationSettings' },
    onMutate: (patch) =>
      updateLiveQuery<NotificationSettings>(options.queryKey, (settings) => ({
        ...settings,
        ...patch,
      })),
    onError: () => void queryClient.resetQueries(options),
    updatesCache: true,
  });
  return (
    <DetailLayout title={t('settings.title')} query={query}>
      {(settings) => (
        <>
          <SectionHeading>{t('settings.kindsHeading')}</SectionHeading>
          <KindSwitches settings={settings} onChange={update.mutate} />
          <MailSwitch settings={settings} onChange={update.mutate} />
          <HelpTopics settings={settings} onChange={update.mutate} />
        </>
      )}
    </DetailLayout>
  );
}
