import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export function openDialer(phone: string): Promise<unknown> {
  return openURL(`tel:${phone}`);
}

/** Unlike a wa.me link, the WhatsApp scheme fails where the app is missing, which selects SMS. */
export function openChat(phone: string, message: string): Promise<unknown> {
  const text = encodeURIComponent(message);
  return openURL(`whatsapp://send?phone=${phone.replace('+', '')}&text=${text}`).catch(() =>
    openURL(`sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${text}`),
  );
}

export function openEmail(address: string, subject: string): Promise<unknown> {
  // An address may contain "?" and "&", which would otherwise add headers.
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  return openURL(`mailto:${recipient}?subject=${encodeURIComponent(subject)}`);
}

export function openWebsite(url: string): Promise<unknown> {
  return openBrowserAsync(url);
}
