import type { ProviderInput } from '@/api/generated';

import type { DemoAccountName } from './accounts';

export interface DemoProvider extends Omit<
  ProviderInput,
  'city' | 'address' | 'neighborhood' | 'lat' | 'lng'
> {
  /** Montevideo if absent. */
  city?: ProviderInput['city'];
  location: [address: string, neighborhood: string, lat: number, lng: number];
  submitter: DemoAccountName;
  /** Absent for a pending provider. */
  action?: 'approve' | 'verify';
}

export const demoProviders = {
  ceibo: {
    name: 'Estudio Ceibo',
    category: 'lawyer',
    languages: ['es', 'en', 'pt'],
    phone: '099 000 101',
    website: 'ceibo.example.com',
    description:
      'A two-lawyer practice for residency cases, from checking your papers before you travel to the day you collect your cédula. They also review leases. The first call is free.',
    location: ['Rincón 520', 'Ciudad Vieja', -34.9059, -56.2043],
    submitter: 'resident',
    action: 'verify',
  },
  plata: {
    name: 'Traducciones del Plata',
    category: 'translator',
    languages: ['es', 'en', 'de'],
    phone: '099 000 102',
    website: 'delplata.example.com',
    description:
      'Sworn translations of birth, marriage and police certificates, diplomas and school reports. Send a scan for a quote.',
    location: ['Colonia 1180', 'Centro', -34.9049, -56.1908],
    submitter: 'sofia',
    action: 'verify',
  },
  ombu: {
    name: 'Ombú Contadores',
    category: 'accountant',
    languages: ['es', 'en'],
    phone: '099 000 103',
    website: 'ombu.example.com',
    description:
      'Accountants for remote workers and small businesses. They register you with BPS and DGI and handle the monthly filings.',
    location: ['Av. Brasil 2750', 'Pocitos', -34.9104, -56.1522],
    submitter: 'marco',
    action: 'verify',
  },
  faro: {
    name: 'Sanitaria El Faro',
    category: 'tradesperson',
    languages: ['es', 'en'],
    phone: '099 000 104',
    description:
      'Pérdidas, desobstrucciones e instalación de calefones. Presupuesto por WhatsApp con una foto. Urgencias los fines de semana.',
    location: ['Orinoco 4950', 'Malvín', -34.8958, -56.1031],
    submitter: 'resident',
    action: 'approve',
  },
  hornero: {
    name: 'Hornero Relocation',
    category: 'relocation',
    languages: ['es', 'en', 'fr'],
    phone: '099 000 105',
    website: 'hornero.example.com',
    description:
      'Neighborhood tours, school visits and someone beside you at your first appointments. By the hour or as a first-month package.',
    location: ['Av. Arocena 1620', 'Carrasco', -34.8875, -56.0575],
    submitter: 'sofia',
    action: 'verify',
  },
  tero: {
    name: 'Pediatría Los Teros',
    category: 'healthcare',
    languages: ['es', 'en', 'it'],
    phone: '2900 0106',
    website: 'losteros.example.com',
    description:
      'Private pediatric practice. They compare foreign vaccination records with the local schedule and fill in school health forms.',
    location: ['José Ellauri 480', 'Punta Carretas', -34.9218, -56.1585],
    submitter: 'resident',
    action: 'verify',
  },
  llave: {
    name: 'Llave del Sur Propiedades',
    category: 'real_estate_agent',
    languages: ['es', 'en', 'pt'],
    phone: '099 000 107',
    website: 'llavedelsur.example.com',
    description:
      'Long-term rentals in Cordón, Parque Rodó and Pocitos. They explain each kind of garantía and do video viewings.',
    location: ['Bulevar España 2240', 'Parque Rodó', -34.9098, -56.1672],
    submitter: 'yanet',
    action: 'approve',
  },
  chispa: {
    name: 'Chispa Electricidad',
    category: 'tradesperson',
    languages: ['es'],
    phone: '099 000 108',
    description:
      'Tableros, tomas y aires acondicionados. Revisan la instalación antes de que firmes un alquiler.',
    location: ['Av. 8 de Octubre 2900', 'La Blanqueada', -34.8868, -56.1556],
    submitter: 'marco',
    action: 'approve',
  },
  jacaranda: {
    name: 'Odontología Jacarandá',
    category: 'healthcare',
    languages: ['es', 'en', 'ru'],
    phone: '099 000 109',
    description:
      'General and emergency dentistry, with Saturday morning appointments and a written estimate before any treatment.',
    location: ['Av. Rivera 3450', 'Buceo', -34.9004, -56.1368],
    submitter: 'member',
    action: 'approve',
  },
  puente: {
    name: 'Puente Sur Abogadas',
    category: 'lawyer',
    languages: ['es', 'pt'],
    phone: '099 000 110',
    description:
      'Derecho laboral y migratorio: contratos de trabajo, despidos y reunificación familiar. Atienden también de tarde.',
    location: ['Av. 18 de Julio 1850', 'Cordón', -34.9021, -56.1759],
    submitter: 'sofia',
    action: 'verify',
  },
  yerba: {
    name: 'Aula Yerbabuena',
    category: 'other',
    languages: ['es', 'en', 'pt', 'fr'],
    website: 'yerbabuena.example.com',
    description:
      'Rioplatense Spanish in groups of up to six, built around errands: the bank, the feria and the doctor.',
    location: ['Durazno 1560', 'Palermo', -34.9096, -56.1808],
    submitter: 'priya',
    action: 'approve',
  },
  cardenal: {
    name: 'Fletes El Cardenal',
    category: 'relocation',
    languages: ['es'],
    phone: '099 000 112',
    description:
      'Fletes y mudanzas chicas en Montevideo y la Costa de Oro. Suben muebles por escalera.',
    location: ['Av. Agraciada 2900', 'Bella Vista', -34.8773, -56.1982],
    submitter: 'yanet',
    action: 'approve',
  },
  numeros: {
    name: 'Números Claros',
    category: 'accountant',
    languages: ['es', 'pt'],
    phone: '2900 0113',
    description:
      'Apertura de unipersonal y monotributo, facturación electrónica y declaraciones anuales.',
    location: ['Bulevar Artigas 1720', 'Tres Cruces', -34.8962, -56.1645],
    submitter: 'resident',
    action: 'approve',
  },
  abedul: {
    name: 'Abedul Traducciones',
    category: 'translator',
    languages: ['es', 'ru', 'en'],
    phone: '099 000 114',
    description: 'Document translation, and interpreting at medical and government appointments.',
    location: ['Av. Joaquín Suárez 3200', 'Prado', -34.8665, -56.2003],
    submitter: 'lena',
    action: 'approve',
  },
  medano: {
    name: 'Médano Real Estate',
    category: 'real_estate_agent',
    languages: ['es', 'en', 'de'],
    phone: '099 000 115',
    website: 'medano.example.com',
    city: 'punta_del_este',
    description: 'Year-round leases, January included, in Punta del Este and Maldonado.',
    location: ['Av. Gorlero 820', 'Península', -34.9612, -54.9432],
    submitter: 'camila',
    action: 'verify',
  },
  pinar: {
    name: 'Consultorio Los Pinos',
    category: 'healthcare',
    languages: ['es', 'en', 'pt'],
    phone: '099 000 116',
    city: 'punta_del_este',
    description: 'Family doctors, open all year, with house calls from Punta Ballena to La Barra.',
    location: ['Av. Roosevelt, parada 8', 'Cantegril', -34.9386, -54.9351],
    submitter: 'jonas',
    action: 'verify',
  },
  brisa: {
    name: 'Brisa Mantenimiento',
    category: 'tradesperson',
    languages: ['es', 'pt'],
    phone: '099 000 117',
    city: 'punta_del_este',
    description: 'Humedades, pintura, estufas a leña y cuidado de casas fuera de temporada.',
    location: ['Av. Italia, parada 4', 'Aidy Grill', -34.9452, -54.9318],
    submitter: 'camila',
    action: 'approve',
  },
  farola: {
    name: 'Escribanía La Farola',
    category: 'lawyer',
    languages: ['es', 'en'],
    phone: '4520 0118',
    city: 'other',
    description: 'Notary for house and car purchases, powers of attorney and income certificates.',
    location: ['Av. General Flores 410', 'Colonia del Sacramento', -34.4705, -57.8452],
    submitter: 'sofia',
    action: 'verify',
  },
  huella: {
    name: 'Veterinaria Huella Viajera',
    category: 'other',
    languages: ['es', 'en'],
    phone: '099 000 119',
    description:
      'Vets who help with the paperwork and first checkup for pets arriving from abroad.',
    location: ['26 de Marzo 1210', 'Pocitos', -34.9093, -56.1462],
    submitter: 'member',
  },
  medianoche: {
    name: 'Cerrajería Medianoche',
    category: 'tradesperson',
    languages: ['es'],
    phone: '099 000 120',
    description: 'Aperturas y cambios de cerradura, las 24 horas.',
    location: ['Av. Rondeau 1900', 'Aguada', -34.8962, -56.1921],
    submitter: 'marco',
  },
} satisfies Record<string, DemoProvider>;
