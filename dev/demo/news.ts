import { type City, createNewsItem, type NewsTranslation } from '@/api/generated';

import type { DemoContext } from './context';
import { newsIllustrations } from './newsIllustrations';
import { uploadIllustration } from './photos';

interface DemoNewsItem {
  hoursAgo: number;
  city?: City;
  illustration: keyof typeof newsIllustrations;
  headline: string;
  body: string;
  translation?: NewsTranslation;
}

const demoItems: DemoNewsItem[] = [
  {
    hoursAgo: 3,
    illustration: 'lifeguardTower',
    headline: 'Tu primer verano acá: qué dicen las banderas de la playa',
    body: 'Antes de entrar al agua, mirá la bandera de la caseta de guardavidas. Verde quiere decir que podés bañarte; amarilla, que tengas cuidado; roja, que no entres.\n\nEl sol es fuerte incluso en los días frescos, así que la mayoría baja a la playa temprano o al final de la tarde, y se queda en la rambla a ver el atardecer.',
    translation: {
      headline: 'Your first summer here: what the beach flags mean',
      body: 'Look at the flag on the lifeguard tower before you swim. Green means go ahead, yellow means take care, and red means stay out of the water.\n\nThe sun is strong even on cool days, so most people go early or late in the afternoon, then stay on the rambla for the sunset.',
    },
  },
  {
    hoursAgo: 26,
    illustration: 'houseWarning',
    headline: 'Ojo con los avisos que piden seña antes de la visita',
    body: 'Varias personas nos contaron de apartamentos muy baratos cuyo dueño “está en el exterior” y pide un giro para reservarlos.\n\nNunca pagues por una vivienda a la que no entraste. Si ves un aviso así en Rambla, denuncialo desde su menú.',
    translation: {
      headline: 'Beware of rentals that ask for a deposit before a visit',
      body: 'Several members told us about very cheap apartments whose owner “is abroad” and wants a seña to hold them.\n\nNever pay for a home you have not been inside. If you see such a listing on Rambla, report it from its menu.',
    },
  },
  {
    hoursAgo: 52,
    city: 'montevideo',
    illustration: 'bus',
    headline: 'En vacaciones pasan menos ómnibus: mirá el horario antes de salir',
    body: 'Si tenés una cita para la cédula o la residencia, salí con tiempo. En vacaciones y feriados muchas líneas pasan con menos frecuencia, y el planificador Cómo ir muestra los horarios del día.',
    translation: {
      headline: 'Fewer buses run in the holidays, so check before you leave',
      body: 'If you have a cédula or residency appointment, leave early. Many lines run less often during the holidays, and the Cómo ir planner shows each day’s timetable.',
    },
  },
  {
    hoursAgo: 75,
    city: 'punta_del_este',
    illustration: 'lighthouse',
    headline: '¿Alquiler anual o invernal? Preguntá antes de firmar',
    body: 'En la costa, muchos contratos terminan en diciembre para dejar la casa libre en temporada. Si pensás quedarte todo el año, pedile a la inmobiliaria que lo ponga por escrito.',
    translation: {
      headline: 'Yearly lease or winter lease? Ask before you sign',
      body: 'On the coast, many leases end in December to free the home for the season. If you mean to stay all year, ask the inmobiliaria to put that in writing.',
    },
  },
  {
    hoursAgo: 100,
    city: 'montevideo',
    illustration: 'drums',
    headline: 'Los tambores ya ensayan en Palermo y Barrio Sur',
    body: 'Los fines de semana, al caer la tarde, las comparsas de candombe salen a ensayar por la calle. Es gratis: alcanza con seguir el sonido y caminar detrás de los tambores.',
  },
  {
    hoursAgo: 140,
    illustration: 'schoolSmock',
    headline: 'Familias de la comunidad juntan túnicas para quienes recién llegan',
    body: '¿Te quedó chica una túnica o te sobra una moña? Publicala gratis en Avisos para que la aproveche una familia que empieza la escuela acá.',
    translation: {
      headline: 'Families are passing school smocks on to new arrivals',
      body: 'Has your child outgrown a túnica, or do you have a spare blue bow? Post it for free in Buy & sell, for a family that is starting school here.',
    },
  },
];

export async function loadNews(context: DemoContext): Promise<void> {
  const { moderator } = context.accounts;
  await Promise.all(
    demoItems.map(async ({ hoursAgo, illustration, ...item }) => {
      const imageKey = await uploadIllustration(moderator, newsIllustrations[illustration]);
      const { data } = await createNewsItem({
        client: moderator.client,
        body: { ...item, language: 'es', imageKey },
      });
      await context.server.fixtures.backdatePost('news', data.id, hoursAgo);
    }),
  );
}
