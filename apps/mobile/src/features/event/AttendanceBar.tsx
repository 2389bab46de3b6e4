import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/generated';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { requireAccount, requireMember } from '@/session/requireAccount';

import { useAttendance } from './useAttendance';

export function AttendanceBar({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const attendance = useAttendance(event);
  const { goingCount, isGoing } = event;

  function toggleAttendance(): void {
    const requireAccess = isGoing ? requireAccount : requireMember;
    requireAccess('attend', () => attendance.mutate(!isGoing));
  }

  if (event.status === 'cancelled') {
    return <Button variant="secondary" label={t('attendance.remove')} onPress={toggleAttendance} />;
  }
  return (
    <Row gap={12} flexWrap="wrap">
      <Column flexGrow={1} flexBasis={110} aria-live="polite">
        <Text variant="cardTitle">
          {goingCount > 0 ? t('goingCount', { count: goingCount }) : t('attendance.nobodyYet')}
        </Text>
        <Text variant="caption" color={isGoing ? 'successText' : 'textMuted'}>
          {isGoing ? t('attendance.includesYou') : t('attendance.privacy')}
        </Text>
      </Column>
      <Button
        flexGrow={1}
        minWidth={150}
        variant={isGoing ? 'secondary' : 'primary'}
        icon={isGoing ? 'check-circle' : 'account-plus-outline'}
        label={isGoing ? t('attendance.joined') : t('attendance.join')}
        aria-selected={isGoing}
        onPress={toggleAttendance}
      />
    </Row>
  );
}
