import {
  type ClassifiedInput,
  createClassified,
  savePost,
  updateClassified,
} from '@/api/generated';

import type { DemoAccountName } from './accounts';
import { drawSubject, type Subject } from './classifiedIllustrations';
import type { DemoContext } from './context';
import { uploadIllustration } from './photos';

/** The `member` login has saved this many of the first ads. */
const SAVED_AD_COUNT = 2;

type DemoAd = Partial<ClassifiedInput> &
  Pick<ClassifiedInput, 'title' | 'category'> & {
    owner: DemoAccountName;
    hoursAgo: number;
    subject?: Subject;
    isSold?: boolean;
  };

const demoAds: DemoAd[] = [
  {
    owner: 'sofia',
    hoursAgo: 0.4,
    subject: 'sofa',
    title: 'Three-seat sofa',
    description:
      'Green fabric with washable covers, 2.10 m wide. Three years old, from a home with no pets. It fits in a normal lift. Pick up in Pocitos; I can recommend a flete.',
    category: 'furniture',
    price: 9500,
    currency: 'UYU',
  },
  {
    owner: 'tom',
    hoursAgo: 1.5,
    subject: 'bicycle',
    title: 'City bike with lock',
    description:
      'Seven gears, medium frame, new brake pads. Comes with a U-lock and lights. Try it on the rambla at Parque Rodó.',
    category: 'vehicles',
    price: 140,
    currency: 'USD',
  },
  {
    owner: 'yanet',
    hoursAgo: 20,
    subject: 'plant',
    title: 'Plantas de interior',
    description:
      'Me mudo a un apartamento con poca luz y regalo cuatro plantas con sus macetas. Se retiran en Cordón, de tarde.',
    category: 'home',
  },
  {
    owner: 'marco',
    hoursAgo: 23,
    subject: 'laptop',
    title: '13-inch laptop, US keyboard',
    description:
      '16 GB of memory and a 512 GB disk. The battery lasts about seven hours. Includes the charger and an adapter for local sockets.',
    category: 'electronics',
    price: 420,
    currency: 'USD',
  },
  {
    owner: 'resident',
    hoursAgo: 27,
    subject: 'table',
    title: 'Mesa de comedor con dos sillas',
    description:
      'Mesa de eucalipto macizo, de 120 x 75 cm. Tiene una marca chica en una esquina. Se retira en Malvín.',
    category: 'furniture',
    price: 6800,
    currency: 'UYU',
  },
  {
    owner: 'member',
    hoursAgo: 30,
    subject: 'heater',
    title: 'Oil heater, 1500 W',
    description:
      'Came with my flat, which also has air conditioning. Three heat settings and a thermostat. You will want one by June.',
    category: 'home',
    price: 1900,
    currency: 'UYU',
  },
  {
    owner: 'priya',
    hoursAgo: 52,
    subject: 'fridge',
    title: 'Fridge with freezer, 260 L',
    description:
      'Frost-free and quiet, 1.55 m tall. Bought last year; I have the receipt. It is plugged in, so you can see it working.',
    category: 'home',
    price: 260,
    currency: 'USD',
  },
  {
    owner: 'sofia',
    hoursAgo: 58,
    subject: 'mate',
    title: 'Equipo de mate sin usar',
    description:
      'Termo de un litro, mate de calabaza forrado en cuero y bombilla de alpaca. Si es tu primer mate, te enseño a curarlo.',
    category: 'other',
    price: 2400,
    currency: 'UYU',
    condition: 'new',
  },
  {
    owner: 'lena',
    hoursAgo: 75,
    subject: 'jacket',
    title: 'Yellow rain jacket, size M',
    description: 'Waterproof and windproof, with a hood that folds away. Worn for one season.',
    category: 'clothing',
    price: 1500,
    currency: 'UYU',
  },
  {
    owner: 'marco',
    hoursAgo: 98,
    subject: 'car',
    title: 'Hatchback 2016, 84.000 km',
    description:
      'Motor 1.2, aire acondicionado y patente paga. Títulos en regla, pronto para transferir. Podés traer a tu mecánico.',
    category: 'vehicles',
    price: 8900,
    currency: 'USD',
  },
  {
    owner: 'member',
    hoursAgo: 110,
    subject: 'boxes',
    title: 'Twelve moving boxes',
    description:
      'Double-wall boxes, used once, and a roll of bubble wrap. Already flattened. Pick up in Punta Carretas.',
    category: 'other',
  },
  {
    owner: 'resident',
    hoursAgo: 135,
    subject: 'smock',
    title: 'Túnica y moña escolar, talle 8',
    description:
      'Dos túnicas blancas y una moña azul para la escuela pública. Sin manchas y con todos los botones.',
    category: 'clothing',
    price: 650,
    currency: 'UYU',
  },
  {
    owner: 'yanet',
    hoursAgo: 190,
    subject: 'television',
    title: 'Televisor de 43 pulgadas',
    description:
      'Con wifi, control remoto y soporte de pared. Lo vendo porque en la casa nueva ya hay uno.',
    category: 'electronics',
    price: 7200,
    currency: 'UYU',
  },
  {
    owner: 'priya',
    hoursAgo: 230,
    subject: 'bed',
    title: 'Double bed with mattress',
    description:
      'Pine frame, 140 x 190 cm, and a spring mattress that always had a protector. It comes apart with one key.',
    category: 'furniture',
    price: 11500,
    currency: 'UYU',
  },
  {
    owner: 'tom',
    hoursAgo: 280,
    title: 'Transformer, 220 V to 110 V',
    description:
      'Rated for 500 W, still in its box. It turned out that all my appliances take both voltages.',
    category: 'electronics',
    price: 900,
    currency: 'UYU',
    condition: 'new',
  },
  {
    owner: 'member',
    hoursAgo: 330,
    subject: 'bookcase',
    title: 'Pine bookcase, three shelves',
    description: '150 cm tall and 80 cm wide. Light enough for one person to carry.',
    category: 'furniture',
    price: 2200,
    currency: 'UYU',
    isSold: true,
  },
  {
    owner: 'moderator',
    hoursAgo: 400,
    subject: 'guitar',
    title: 'Guitarra criolla con funda',
    description: 'De estudio, con cuerdas nuevas. Ideal para empezar. La podés probar en Palermo.',
    category: 'other',
    price: 4300,
    currency: 'UYU',
  },
  {
    owner: 'jonas',
    hoursAgo: 3,
    subject: 'surfboard',
    title: 'Beginner surfboard, 7 ft',
    description:
      'Stable and forgiving, with fins and a leash. One small repair on the tail. Pick up in La Barra.',
    category: 'other',
    price: 230,
    currency: 'USD',
    city: 'punta_del_este',
  },
  {
    owner: 'camila',
    hoursAgo: 26,
    subject: 'parasol',
    title: 'Sombrilla y dos reposeras',
    description:
      'Sombrilla de dos metros con protección UV y reposeras de aluminio. Usadas un solo verano.',
    category: 'home',
    price: 2800,
    currency: 'UYU',
    city: 'punta_del_este',
  },
  {
    owner: 'jonas',
    hoursAgo: 120,
    subject: 'scooter',
    title: 'Scooter, 125 cc',
    description:
      'From 2022, with 9,000 km. Serviced in November, papers in order. Two helmets included.',
    category: 'vehicles',
    price: 1350,
    currency: 'USD',
    city: 'punta_del_este',
  },
];

async function loadAd(context: DemoContext, demoAd: DemoAd, index: number): Promise<void> {
  const { owner, hoursAgo, subject, isSold, ...fields } = demoAd;
  const account = context.accounts[owner];
  const { client } = account;
  const drawings = subject ? drawSubject(subject, index) : [];
  const { data: ad } = await createClassified({
    client,
    body: {
      condition: 'used',
      city: 'montevideo',
      contactPhone: `099 000 ${100 + index}`,
      contactEmail: index % 3 === 1 ? `${owner}.ads@example.com` : null,
      photoKeys: await Promise.all(drawings.map((svg) => uploadIllustration(account, svg))),
      ...fields,
    },
  });
  const path = { id: ad.id };
  await context.server.fixtures.backdatePost('classifieds', ad.id, hoursAgo);
  if (isSold) await updateClassified({ client, path, body: { status: 'sold' } });
  if (index < SAVED_AD_COUNT) await savePost({ client: context.accounts.member.client, path });
}

export async function loadClassifieds(context: DemoContext): Promise<void> {
  await Promise.all(demoAds.map((demoAd, index) => loadAd(context, demoAd, index)));
}
