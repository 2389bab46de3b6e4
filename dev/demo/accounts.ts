import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import type { Account, AccountDefinition } from '../server/accounts';

function formatMonthsAgo(monthCount: number): string {
  return format(subMonths(new Date(), monthCount), 'yyyy-MM');
}

/** Fictional members. The first four are the test logins that dev/README.md lists. */
export const demoAccounts = {
  member: {
    email: 'member@example.com',
    displayName: 'Ana',
    language: 'en',
    arrivalMonth: formatMonthsAgo(1),
  },
  resident: {
    email: 'resident@example.com',
    displayName: 'Lucía',
    isResident: true,
    arrivalMonth: '2016-03',
  },
  moderator: {
    email: 'moderator@example.com',
    displayName: 'Martín',
    isResident: true,
    role: 'moderator',
  },
  banned: { email: 'banned@example.com', displayName: 'Rocco', banned: true },
  tom: {
    email: 'tom@example.com',
    displayName: 'Tom',
    language: 'en',
    arrivalMonth: formatMonthsAgo(-2),
  },
  priya: {
    email: 'priya@example.com',
    displayName: 'Priya',
    language: 'en',
    arrivalMonth: formatMonthsAgo(3),
  },
  yanet: { email: 'yanet@example.com', displayName: 'Yanet', arrivalMonth: formatMonthsAgo(5) },
  marco: { email: 'marco@example.com', displayName: 'Marco', arrivalMonth: formatMonthsAgo(10) },
  lena: {
    email: 'lena@example.com',
    displayName: 'Lena',
    language: 'en',
    arrivalMonth: formatMonthsAgo(0),
  },
  sofia: {
    email: 'sofia@example.com',
    displayName: 'Sofía',
    isResident: true,
    arrivalMonth: '2020-11',
  },
  jonas: {
    email: 'jonas@example.com',
    displayName: 'Jonas',
    language: 'en',
    isResident: true,
    homeCity: 'punta_del_este',
    arrivalMonth: '2021-09',
  },
  camila: {
    email: 'camila@example.com',
    displayName: 'Camila',
    isResident: true,
    homeCity: 'punta_del_este',
    arrivalMonth: '2019-02',
  },
} satisfies Record<string, AccountDefinition>;

export type DemoAccountName = keyof typeof demoAccounts;

export type DemoAccounts = Record<DemoAccountName, Account>;
