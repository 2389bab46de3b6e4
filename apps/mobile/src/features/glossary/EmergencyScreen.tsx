import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, DividedRows, SectionCard, TouchableCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { openDialer } from '@/features/contact/contactLinks';
import { i18n } from '@/i18n';
import type { en } from '@/i18n/en';
import type { Tone } from '@/theme/colors';

const GENERAL_NUMBER = '911';

interface EmergencyService {
  id: keyof typeof en.glossary.emergency.services;
  icon: IconName;
  tone: Tone;
  numbers: string[];
}

/** Add a number only together with its source in docs/glossary.md. */
const emergencyServices: EmergencyService[] = [
  { id: 'ambulance', icon: 'ambulance', tone: 'danger', numbers: ['105'] },
  {
    id: 'domesticViolence',
    icon: 'shield-home-outline',
    tone: 'event',
    numbers: ['0800 4141', '*4141'],
  },
  {
    id: 'suicidePrevention',
    icon: 'hand-heart-outline',
    tone: 'listing',
    numbers: ['0800 0767', '*0767'],
  },
  { id: 'children', icon: 'human-male-child', tone: 'question', numbers: ['0800 5050'] },
  { id: 'shelter', icon: 'bed-outline', tone: 'guide', numbers: ['0800 365 0'] },
];

function dialNumber(number: string): void {
  openDialer(number.replaceAll(' ', '')).catch(() =>
    showToast(i18n.t('glossary:emergency.dialFailed', { number }), 'phone-off-outline'),
  );
}

function GeneralNumberCard(): ReactNode {
  const { t } = useTranslation('glossary', { keyPrefix: 'emergency' });
  return (
    <TouchableCard
      label={t('call', { name: t('services.general'), number: GENERAL_NUMBER })}
      onPress={() => dialNumber(GENERAL_NUMBER)}
      flexDirection="row"
      alignItems="center"
      gap={14}
      padding={18}
      backgroundColor="dangerTint"
      borderColor="dangerText"
    >
      <Column flex={1} gap={2}>
        <Text variant="pageTitle" color="dangerText">
          {t('callGeneral', { number: GENERAL_NUMBER })}
        </Text>
        <Text color="dangerText">{t('generalDescription')}</Text>
      </Column>
      <Column padding={16} borderRadius="pill" backgroundColor="dangerText">
        <Icon name="phone" size={28} color="dangerTint" />
      </Column>
    </TouchableCard>
  );
}

function ServiceRow({ id, icon, tone, numbers }: EmergencyService): ReactNode {
  const { t } = useTranslation('glossary', { keyPrefix: 'emergency' });
  const name = t(`services.${id}`);
  return (
    <Row gap={12} padding={14} alignItems="flex-start">
      <IconTile icon={icon} tone={tone} size={40} />
      <Column flex={1} gap={8}>
        <Text variant="cardTitle">{name}</Text>
        <Row gap={8} flexWrap="wrap">
          {numbers.map((number) => (
            <Button
              key={number}
              isCompact
              variant="secondary"
              icon={number.startsWith('*') ? 'cellphone' : 'phone-outline'}
              label={number}
              aria-label={t('call', { name, number })}
              paddingHorizontal={12}
              onPress={() => dialNumber(number)}
            />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation('glossary', { keyPrefix: 'emergency' });
  return (
    <Screen title={t('title')}>
      <ScrollPage>
        <GeneralNumberCard />
        <Card>
          <DividedRows>
            {emergencyServices.map((service) => (
              <ServiceRow key={service.id} {...service} />
            ))}
          </DividedRows>
        </Card>
        <IconLabel icon="cellphone" label={t('mobileNote')} />
        <SectionCard tone="question" icon="account-voice" title={t('whatToSay')}>
          <Column gap={8} padding={14}>
            <Text>{t('advice')}</Text>
            <Text color="textMuted">{t('example')}</Text>
          </Column>
        </SectionCard>
        <IconLabel icon="cloud-check-outline" label={t('note')} />
      </ScrollPage>
    </Screen>
  );
}
