import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Action } from '@/components/Touchable';
import { i18n } from '@/i18n';
import { sizes } from '@/theme/tokens';

import { openChat, openDialer, openEmail, openWebsite } from './contactLinks';
import { formatPhone, isMobilePhone } from './phone';

/** On a narrower screen the WhatsApp button's full label wraps. */
const FULL_LABEL_MIN_WIDTH = 380;

type ContactAction = Action & { icon: IconName };

interface ContactButtonsProps {
  phone?: string | null;
  email?: string | null;
  website?: string | null;
  /** The title of the post, quoted in the message. */
  subject: string;
}

/** Where no app handles the link, as on a tablet without a dialer, `address` is shown for copying. */
function showAddressOnFailure(openResult: Promise<unknown>, address: string): void {
  openResult.catch(() =>
    showSheet({
      title: i18n.t('contact:noApp'),
      content: (
        <Text variant="cardTitle" userSelect="text">
          {address}
        </Text>
      ),
    }),
  );
}

/** The most direct contact method comes first. */
function useContactActions({
  phone,
  email,
  website,
  subject,
}: ContactButtonsProps): ContactAction[] {
  const { t } = useTranslation('contact');
  const { width, fontScale } = useWindowDimensions();
  const actions: ContactAction[] = [];
  if (phone && isMobilePhone(phone)) {
    actions.push({
      label: width / fontScale < FULL_LABEL_MIN_WIDTH ? t('whatsAppShort') : t('whatsApp'),
      icon: 'whatsapp',
      onPress: () =>
        showAddressOnFailure(openChat(phone, t('greeting', { subject })), formatPhone(phone)),
    });
  }
  if (phone) {
    actions.push({
      label: t('call'),
      icon: 'phone-outline',
      onPress: () => showAddressOnFailure(openDialer(phone), formatPhone(phone)),
    });
  }
  if (email) {
    actions.push({
      label: t('sendEmail'),
      icon: 'email-outline',
      onPress: () => showAddressOnFailure(openEmail(email, subject), email),
    });
  }
  if (website) {
    actions.push({
      label: t('website'),
      icon: 'web',
      onPress: () => showAddressOnFailure(openWebsite(website), website),
    });
  }
  return actions;
}

/** The row in a post's footer. With more than two buttons, only the main one shows its label. */
export function ContactButtons(props: ContactButtonsProps): ReactNode {
  const [mainAction, ...otherActions] = useContactActions(props);
  if (!mainAction) {
    return null;
  }
  return (
    <Row gap={8} alignItems="stretch">
      {otherActions.map((action) =>
        otherActions.length === 1 ? (
          <Button key={action.icon} variant="secondary" maxWidth="45%" {...action} />
        ) : (
          <IconButton
            key={action.icon}
            width={sizes.buttonHeight}
            height="auto"
            borderRadius="control"
            borderWidth={1}
            borderColor="inputBorder"
            {...action}
          />
        ),
      )}
      <Button flex={1} paddingHorizontal={10} {...mainAction} />
    </Row>
  );
}
