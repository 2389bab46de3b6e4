import type { DemoAccountName } from './accounts';
import type { demoProviders } from './providerContent';

export type DemoReview = [author: DemoAccountName, stars: number, text?: string];

/** Each provider's reviews, newest first. */
export const demoReviews: Record<keyof typeof demoProviders, DemoReview[]> = {
  ceibo: [
    [
      'priya',
      5,
      'They spotted a missing apostille before we flew, which saved us months. Every email was answered within a day.',
    ],
    ['yanet', 5, 'Me explicaron cada paso y el precio fue el que dijeron al principio.'],
    ['tom', 4, 'Clear advice in good English. It took two weeks to get the first appointment.'],
    ['marco', 5, 'Muy prolijos. Me acompañaron a la audiencia.'],
    ['lena', 5, 'Honest enough to tell me which parts I could do by myself.'],
    ['jonas', 5],
    ['sofia', 5],
    ['camila', 5],
  ],
  plata: [
    ['member', 5, 'Three certificates back in two days, and all were accepted.'],
    ['lena', 4, 'Careful work on my German diploma. You have to collect it in person.'],
  ],
  ombu: [
    ['jonas', 5, 'They have done my filings for three years without a surprise.'],
    ['priya', 5, 'Set me up to invoice abroad in a week.'],
    ['tom', 4, 'Good advice, a little slow in January.'],
    ['sofia', 5],
    ['lena', 4],
  ],
  faro: [
    ['sofia', 5, 'Vino un domingo y dejó el calefón andando.'],
    ['priya', 4, 'Fair price, and he cleaned up afterwards.'],
    ['marco', 3, 'Buen trabajo, pero llegó dos horas tarde.'],
    ['yanet', 5],
    ['lena', 4],
  ],
  hornero: [
    ['priya', 5, 'Four schools and three neighborhoods in two days. Worth it with small kids.'],
    ['tom', 4, 'Not cheap, but the video tour helped us choose before arriving.'],
    ['lena', 4],
  ],
  tero: [
    ['priya', 5, 'Patient with our four-year-old and with our Spanish.'],
    ['yanet', 5, 'Nos ordenaron todas las vacunas en una sola consulta.'],
    ['sofia', 4],
  ],
  llave: [
    ['marco', 4, 'Encontramos apartamento en diez días.'],
    ['lena', 3, 'Helpful, but two of the flats were already taken when we arrived.'],
    ['priya', 4],
  ],
  chispa: [
    ['resident', 4, 'Puntual y prolijo. Dio factura.'],
    ['yanet', 4],
  ],
  jacaranda: [
    ['lena', 5, 'Saw me the same day with a broken tooth.'],
    ['marco', 4],
    ['priya', 4],
  ],
  puente: [
    ['yanet', 5, 'Gracias a ellas mi hijo ya está acá conmigo.'],
    ['marco', 4, 'Revisaron mi contrato y me dijeron qué negociar.'],
    ['resident', 5],
    ['camila', 5],
  ],
  yerba: [
    ['member', 4, 'After a month I can buy vegetables without pointing.'],
    ['lena', 5, 'Small groups, and I made my first friends here.'],
  ],
  cardenal: [
    ['marco', 4, 'Subieron un sillón cinco pisos sin un rayón.'],
    ['sofia', 3, 'Confirmá el horario el día antes.'],
  ],
  numeros: [['yanet', 4, 'Me abrieron el monotributo en pocos días.']],
  abedul: [],
  medano: [
    ['jonas', 5, 'The only agent who found us a twelve-month lease.'],
    ['tom', 4],
  ],
  pinar: [
    ['camila', 5, 'Vinieron a casa una noche de julio.'],
    ['sofia', 5],
    ['marco', 4],
  ],
  brisa: [['jonas', 4, 'The damp has not come back.']],
  farola: [
    ['jonas', 5, 'Checked the title and explained the deed line by line.'],
    ['resident', 4],
  ],
  huella: [],
  medianoche: [],
};
