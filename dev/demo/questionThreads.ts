import type { City, Topic } from '@/api/generated';

import type { DemoAccountName } from './accounts';

export interface DemoAnswer {
  author: DemoAccountName;
  body: string;
  upvotes: number;
  isAccepted?: boolean;
}

export interface DemoThread {
  author: DemoAccountName;
  hoursAgo: number;
  title: string;
  body?: string;
  topic: Topic;
  /** Montevideo if absent. */
  city?: City;
  isClosed?: boolean;
  answers?: DemoAnswer[];
}

/** Fictional and model-written: not advice. */
export const demoThreads: DemoThread[] = [
  {
    author: 'priya',
    hoursAgo: 0.4,
    topic: 'healthcare',
    title: 'Which mutualista has English-speaking pediatricians?',
    body: 'Our daughter is four and my Spanish is not ready for a fever at 3 a.m. We live in Punta Carretas.',
  },
  {
    author: 'tom',
    hoursAgo: 2.5,
    topic: 'banks',
    title: 'Can I open a bank account before I have my cédula?',
    body: 'We land in March and I need to pay rent in the first week. Has anyone managed with only a passport?',
    answers: [
      {
        author: 'resident',
        upvotes: 10,
        isAccepted: true,
        body: 'It depends on the bank. Mine asked for my passport, proof of income and a constancia de domicilio. Call the branch before you go.',
      },
      { author: 'marco', upvotes: 4, body: 'I paid my first two months at Abitab while I waited.' },
      {
        author: 'member',
        upvotes: 1,
        body: 'Bring a reference letter from your current bank. Mine took nine days to open with one.',
      },
    ],
  },
  {
    author: 'yanet',
    hoursAgo: 4,
    topic: 'schools',
    title: '¿Se puede inscribir a un niño a mitad de año?',
    body: 'Mi sobrino llega en julio con 8 años. Tiene los boletines, pero todavía sin apostillar.',
    answers: [
      {
        author: 'sofia',
        upvotes: 7,
        isAccepted: true,
        body: 'Sí. Fuimos a la escuela del barrio con el pasaporte y las vacunas, y empezó esa misma semana. Los demás papeles los llevamos después.',
      },
      {
        author: 'moderator',
        upvotes: 3,
        body: 'Si no hay cupo, la inspección de la zona te indica otra escuela. Andá comprando la túnica y la moña.',
      },
    ],
  },
  {
    author: 'lena',
    hoursAgo: 7,
    topic: 'neighborhoods',
    title: 'Malvín or Buceo with two small kids?',
    body: 'No car for the first year. We care most about playgrounds, a quiet street and a direct bus to Ciudad Vieja.',
    answers: [
      {
        author: 'sofia',
        upvotes: 5,
        body: 'Malvín, for the beach and the squares. The bus takes me about 40 minutes in the morning.',
      },
      {
        author: 'priya',
        upvotes: 2,
        body: 'We looked at both. Ask about gastos comunes first: in the Buceo towers they added a third to the rent.',
      },
    ],
  },
  {
    author: 'member',
    hoursAgo: 11,
    topic: 'everyday',
    title: 'How do I rent an apartment without a local guarantor?',
    body: 'Every listing asks for a garantía. I work remotely, so I have no Uruguayan payslip.',
    answers: [
      {
        author: 'marco',
        upvotes: 2,
        body: 'My landlord took a deposit instead. Furnished places were the most flexible.',
      },
      {
        author: 'resident',
        upvotes: 6,
        body: 'Ask an insurer for a rental guarantee. An accountant certified my foreign income, and I had the policy in a week.',
      },
    ],
  },
  {
    author: 'marco',
    hoursAgo: 20,
    topic: 'cedula',
    title: '¿Cuánto demoró tu cédula después de iniciar la residencia?',
    body: 'Tengo la audiencia la semana que viene y en el trabajo me piden el número.',
    answers: [
      {
        author: 'member',
        upvotes: 5,
        isAccepted: true,
        body: 'A mí, tres semanas en total. Agendate en la DNIC apenas tengas el certificado migratorio, porque lo que más demora es la fecha.',
      },
      {
        author: 'yanet',
        upvotes: 2,
        body: 'Revisá la agenda temprano: a veces se liberan horas para el mismo día.',
      },
    ],
  },
  {
    author: 'tom',
    hoursAgo: 30,
    topic: 'cedula',
    title: 'Should I get my birth certificate translated before I fly?',
    body: 'It already has the apostille. Translators at home quote a fortune.',
    answers: [
      {
        author: 'jonas',
        upvotes: 8,
        isAccepted: true,
        body: 'Wait. I had mine done abroad and had to pay again for a traductor público here.',
      },
    ],
  },
  {
    author: 'yanet',
    hoursAgo: 45,
    topic: 'other',
    title: '¿Alguien revalidó un título de enfermería?',
    body: 'Quisiera saber cuánto tardó y si pudieron trabajar mientras tanto.',
  },
  {
    author: 'lena',
    hoursAgo: 70,
    topic: 'everyday',
    title: 'Where do I get a bus card, and can I top it up online?',
    answers: [
      {
        author: 'resident',
        upvotes: 6,
        isAccepted: true,
        body: 'Ask for the STM card. I top mine up at Redpagos or from my bank’s app. Say “una hora” to the driver if you need to change buses.',
      },
    ],
  },
  {
    author: 'marco',
    hoursAgo: 120,
    topic: 'healthcare',
    title: '¿FONASA cubre a mi pareja si solo trabajo yo?',
    body: 'No estamos casados, pero vivimos juntos hace seis años.',
    answers: [
      {
        author: 'sofia',
        upvotes: 4,
        body: 'En nuestro caso sí, con un aporte un poco mayor. Lo declaré en el trabajo y después ella eligió mutualista. Confirmalo en el BPS.',
      },
    ],
  },
  {
    author: 'priya',
    hoursAgo: 3300,
    topic: 'everyday',
    isClosed: true,
    title: 'What is the cheapest way to heat a flat in winter?',
    body: 'Everyone warns me about the damp. Gas heater or air conditioning?',
    answers: [
      {
        author: 'resident',
        upvotes: 8,
        isAccepted: true,
        body: 'An inverter air conditioner and a dehumidifier. Ask UTE which tariff fits the hours you are home.',
      },
      {
        author: 'jonas',
        upvotes: 3,
        body: 'A garrafa heater is quick, but it adds to the damp and you must keep a window open.',
      },
    ],
  },
  {
    author: 'lena',
    hoursAgo: 9,
    topic: 'neighborhoods',
    city: 'punta_del_este',
    title: 'Is Punta del Este too quiet from April to November?',
    body: 'We love it in summer, but we wonder what stays open.',
    answers: [
      {
        author: 'jonas',
        upvotes: 7,
        isAccepted: true,
        body: 'The peninsula empties. Live near Roosevelt or in Pinares and you have shops, schools and neighbors all year.',
      },
      {
        author: 'camila',
        upvotes: 3,
        body: 'Pedí contrato anual y fijate que incluya enero y febrero.',
      },
    ],
  },
  {
    author: 'camila',
    hoursAgo: 26,
    topic: 'schools',
    city: 'punta_del_este',
    title: '¿Qué liceo bilingüe recomiendan en Maldonado?',
    body: 'Es para una familia amiga con una hija de 13 años que habla poco español.',
  },
  {
    author: 'tom',
    hoursAgo: 52,
    topic: 'everyday',
    city: 'other',
    title: 'Is the internet in Colonia good enough for video calls?',
    answers: [
      {
        author: 'moderator',
        upvotes: 2,
        body: 'In town, yes. Ask Antel to check the exact address for fiber before you sign a lease.',
      },
    ],
  },
];
