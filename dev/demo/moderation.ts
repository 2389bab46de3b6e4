import {
  applyModerationAction,
  blockMember,
  createClassified,
  createQuestion,
  createReport,
  type ReportInput,
} from '@/api/generated';

import { type Account, createAccount } from '../server/accounts';
import type { DemoContext } from './context';

async function sendReports(reporters: Account[], { note, ...report }: ReportInput): Promise<void> {
  for (const [index, { client }] of reporters.entries()) {
    await createReport({ client, body: { ...report, note: index === 0 ? note : undefined } });
  }
}

export async function loadModeration(context: DemoContext): Promise<void> {
  const { member, moderator, banned, tom, priya, yanet, marco, sofia } = context.accounts;
  const { client } = await createAccount(context.server, {
    email: 'ofertas@example.com',
    displayName: 'Ofertas Express',
  });

  const { data: scam } = await createClassified({
    client,
    body: {
      title: 'Celular nuevo a mitad de precio',
      description: 'Estoy en el exterior. Lo envío apenas reciba la seña por giro.',
      category: 'electronics',
      condition: 'new',
      price: 250,
      currency: 'USD',
      city: 'montevideo',
      contactEmail: 'ofertas@example.com',
    },
  });
  await sendReports([yanet, tom, priya, marco, sofia], {
    targetType: 'classified',
    targetId: scam.id,
    reason: 'scam',
    note: 'Me pidió un giro antes de mostrarlo.',
  });

  const { data: advertisement } = await createQuestion({
    client,
    body: {
      title: '¿Querés la residencia sin esperar?',
      body: 'Escribime por privado y te paso los precios.',
      topic: 'cedula',
      city: 'other',
    },
  });
  await context.server.fixtures.backdatePost('questions', advertisement.id, 200);
  await sendReports([tom, sofia], {
    targetType: 'question',
    targetId: advertisement.id,
    reason: 'spam',
    note: 'An advert dressed up as a question.',
  });

  const { data: spam } = await createQuestion({
    client,
    body: {
      title: 'Ganá dólares desde tu casa, cupos limitados',
      topic: 'other',
      city: 'montevideo',
    },
  });
  await applyModerationAction({
    client: moderator.client,
    body: { action: 'hide', targetId: spam.id, reason: 'spam' },
  });

  await blockMember({ client: member.client, path: { id: banned.user.id } });
}
