import type { City } from '@/api/generated';

import type { DemoAccountName } from './accounts';
import type { eventIllustrations } from './eventIllustrations';

export interface DemoEvent {
  title: string;
  description: string;
  /** `day` counts from the day of loading; `sunday` is the next one after that day. */
  schedule: [day: number | 'sunday', time: string, durationHours: number];
  location: [venue: string, address: string, lat: number, lng: number];
  /** Montevideo if absent. */
  city?: City;
  illustration?: keyof typeof eventIllustrations;
  organizer: DemoAccountName;
  attendees: DemoAccountName[];
  isCancelled?: boolean;
}

export const demoEvents: DemoEvent[] = [
  {
    title: 'Mate and Spanish by the water',
    illustration: 'mate',
    schedule: [1, '17:00', 2],
    description:
      'Learn to make a proper mate and practice your Spanish with people who remember being new. Any level is welcome.\n\nWe bring the yerba and hot water. Look for the yellow flag by the steps.',
    location: ['Playa Pocitos', 'Rambla República del Perú y Av. Brasil', -34.9138, -56.1462],
    organizer: 'resident',
    attendees: ['member', 'priya', 'yanet', 'marco', 'lena', 'sofia', 'moderator'],
  },
  {
    title: 'Tristán Narvaja market walk',
    illustration: 'market',
    schedule: ['sunday', '10:30', 2.5],
    description:
      'A slow walk through the Sunday feria: where to buy vegetables, books and kitchen things, and how to ask the price. Bring cash and a bag.',
    location: ['Cordón', 'Av. 18 de Julio y Tristán Narvaja', -34.9022, -56.1771],
    organizer: 'sofia',
    attendees: ['priya', 'lena', 'marco', 'yanet'],
  },
  {
    title: 'Sunset ride to Carrasco',
    illustration: 'bicycle',
    schedule: [3, '19:00', 1.5],
    description:
      'An easy 16 km along the rambla and back, at talking pace. Bring lights and a helmet.',
    location: ['Puerto del Buceo', '', -34.9086, -56.1322],
    organizer: 'marco',
    attendees: ['lena', 'sofia', 'resident'],
  },
  {
    title: 'Intercambio de idiomas',
    illustration: 'conversation',
    schedule: [4, '19:30', 2],
    description:
      'Media hora en español, media hora en inglés o portugués, y cambiamos de mesa. Cada uno paga lo que toma.',
    location: ['Café La Glorieta', 'Sarandí 450', -34.9076, -56.2051],
    organizer: 'yanet',
    attendees: ['marco', 'lena', 'priya', 'resident', 'sofia'],
  },
  {
    title: 'Newcomer families picnic',
    illustration: 'picnic',
    schedule: [5, '18:00', 2],
    description:
      'Kids play while the grown-ups compare notes on schools. Bring a blanket and something to share. We’ll be by the lake.',
    location: ['Parque Rodó', '', -34.9128, -56.1676],
    organizer: 'member',
    attendees: ['priya', 'yanet', 'sofia'],
  },
  {
    title: 'Sailing for beginners',
    illustration: 'sailboat',
    schedule: [6, '16:00', 3],
    isCancelled: true,
    description: 'Strong wind is forecast, so we’ll find another date.',
    location: ['Puerto del Buceo', '', -34.9101, -56.1301],
    organizer: 'marco',
    attendees: ['member', 'lena'],
  },
  {
    title: 'Tu primer candombe',
    illustration: 'drums',
    schedule: [8, '20:00', 2],
    description:
      'Te contamos qué hace cada tambor y después caminamos detrás de la comparsa. Traé calzado cómodo.',
    location: ['Barrio Sur', 'Carlos Gardel y Zelmar Michelini', -34.9112, -56.1893],
    organizer: 'resident',
    attendees: ['yanet', 'marco', 'lena', 'member'],
  },
  {
    title: 'Residency paperwork evening',
    illustration: 'papers',
    schedule: [11, '18:30', 1.5],
    description:
      'Bring your questions about the cédula and residency. Neighbors who have been through it share what worked. This is not legal advice.',
    location: ['Biblioteca El Ombú', 'Av. Joaquín Suárez 3300', -34.8652, -56.2011],
    organizer: 'moderator',
    attendees: ['lena', 'priya'],
  },
  {
    title: 'Fútbol 5 mixto',
    schedule: [13, '21:00', 1],
    description: 'Nivel tranquilo. Dividimos el costo de la cancha.',
    location: ['Cancha Los Aromos', 'Av. Italia 3100', -34.8902, -56.1428],
    organizer: 'marco',
    attendees: [],
  },
  {
    title: 'Beach cleanup and breakfast',
    illustration: 'beach',
    schedule: [2, '08:30', 2],
    city: 'punta_del_este',
    description: 'An hour on the dunes, then coffee and bizcochos. We have gloves and bags.',
    location: ['Playa Brava, parada 3', '', -34.9545, -54.9328],
    organizer: 'camila',
    attendees: ['jonas', 'sofia'],
  },
  {
    title: 'Cine bajo las estrellas',
    illustration: 'cinema',
    schedule: [7, '22:00', 2.5],
    city: 'punta_del_este',
    description: 'Una película uruguaya con subtítulos en inglés. Traé reposera y abrigo.',
    location: ['Plaza del Faro', '', -34.9687, -54.9514],
    organizer: 'jonas',
    attendees: ['camila', 'marco', 'lena'],
  },
  {
    title: 'A day in old Colonia',
    illustration: 'lighthouse',
    schedule: [14, '11:00', 6],
    city: 'other',
    description:
      'Cobbled streets, the lighthouse and a long lunch with people who settled outside the capital.',
    location: ['Portón de Campo', 'Colonia del Sacramento', -34.4724, -57.8497],
    organizer: 'sofia',
    attendees: ['priya', 'resident'],
  },
];
