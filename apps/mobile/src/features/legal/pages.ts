import type { IconName } from '@/components/Icon';
import { useLanguage } from '@/i18n/useLanguage';

// The server embeds the same files for its public pages.
import en from '../../../../server/internal/legal/en.json';
import es from '../../../../server/internal/legal/es.json';

type LegalPageName = keyof typeof en;

type LegalPage = (typeof en)[LegalPageName] & { name: LegalPageName; icon: IconName };

const pageIcons: [LegalPageName, IconName][] = [
  ['rules', 'account-heart-outline'],
  ['terms', 'file-document-outline'],
  ['privacy', 'shield-lock-outline'],
  ['credits', 'information-outline'],
];

export function useLegalPages(): LegalPage[] {
  const texts = { en, es }[useLanguage()];
  return pageIcons.map(([name, icon]) => ({ ...texts[name], name, icon }));
}
