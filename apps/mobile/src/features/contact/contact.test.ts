import { openURL } from 'expo-linking';
import fc from 'fast-check';

import { openChat, openEmail } from './contactLinks';
import { formatPhone, isMobilePhone, parseUruguayanPhone } from './phone';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

test.each(['099 123 456', '099123456', '99123456', '+598 099 123 456', '00598 99-123-456'])(
  '%j is previewed as a Uruguayan number',
  (text) => {
    expect(parseUruguayanPhone(text)).toBe('+59899123456');
  },
);

test.each(['099 123 45', '+54 9 11 2345 6789', '0800 1234', '+49 123456'])(
  '%j has no preview',
  (text) => {
    expect(parseUruguayanPhone(text)).toBeUndefined();
  },
);

test('any formatted Uruguayan number parses back to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+598([24]\d{7}|9[1-9]\d{6})$/), (phone) => {
      expect(parseUruguayanPhone(formatPhone(phone))).toBe(phone);
    }),
    { seed: 1 },
  );
});

test.each([
  ['+59899123456', true],
  ['+5491123456789', true],
  ['+59829012345', false],
  ['08001234', false],
])('%s can receive messages: %s', (phone, expected) => {
  expect(isMobilePhone(phone)).toBe(expected);
});

test('a message opens WhatsApp with its text encoded', async () => {
  await openChat('+59899123456', 'Table & chairs');

  expect(openURL).toHaveBeenLastCalledWith(
    'whatsapp://send?phone=59899123456&text=Table%20%26%20chairs',
  );
});

test('a message falls back to SMS where WhatsApp is missing', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no app handles the URL'));

  await openChat('+59899123456', 'Hola');

  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^sms:\+59899123456[?&]body=Hola$/),
  );
});

test('neither the address nor the subject can add a mail header', async () => {
  await openEmail('ana?bcc=x@example.com', 'Sofa&cc=y');

  expect(openURL).toHaveBeenLastCalledWith(
    'mailto:ana%3Fbcc%3Dx@example.com?subject=Sofa%26cc%3Dy',
  );
});
