import { useEffect } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { type Language, updateMe } from '@/api/generated';
import { useLanguage } from '@/i18n/useLanguage';

import { updateSessionUser } from './lifecycle';
import { getSession, useSessionStore } from './store';

async function saveAccountLanguage(language: Language): Promise<void> {
  await updateMe({ body: { language } });
  // The response's other fields can be older than a profile edit that finished meanwhile.
  const user = getSession()?.user;
  if (user) await updateSessionUser({ ...user, language });
}

/** Copies the app's language to the account, whose mail is written in it. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOffline = useIsOffline();
  const isOutdated = useSessionStore(
    ({ session }) => session !== null && session.user.language !== language,
  );
  useEffect(() => {
    // A failure is retried on reconnecting and at the next launch.
    if (isOutdated && !isOffline) saveAccountLanguage(language).catch(() => undefined);
  }, [isOutdated, isOffline, language]);
}
