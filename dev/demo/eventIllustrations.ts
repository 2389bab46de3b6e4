import { buildSvg, repeatShape } from './svg';

const accentColors = ['#B8441A', '#F5B82E', '#2F86B5', '#3F8566'];

/** Each subject stays within x = 110 to 290, which is what a list card's crop shows. */
function drawScene(skyColor: string, groundColor: string, subject: string): string {
  return buildSvg(`<rect width="400" height="260" fill="${skyColor}"/>
    <rect y="190" width="400" height="70" fill="${groundColor}"/>
    <g stroke-linecap="round" stroke-linejoin="round">${subject}</g>`);
}

function drawTree(x: number): string {
  return `<path d="M${x} 195v-80" stroke="#6B4F36" stroke-width="10"/>
    <circle cx="${x}" cy="90" r="44" fill="#3F8566"/><circle cx="${x + 26}" cy="112" r="28" fill="#2F7557"/>`;
}

const bunting = repeatShape(
  13,
  (index) => `<path d="M${index * 32 - 6} 24h28l-14 26z" fill="${accentColors[index % 4]}"/>`,
);

const sunset = `<circle cx="275" cy="140" r="46" fill="#F5B82E"/><rect y="140" width="400" height="52" fill="#2F86B5"/>
  <path d="M240 152h70M252 164h46M264 176h22" stroke="#FBD774" stroke-width="3"/>
  <path d="M50 60q8-8 16 0 8-8 16 0M90 84q6-6 12 0 6-6 12 0" fill="none" stroke="#0A3A57" stroke-width="2.5"/>`;

export const eventIllustrations = {
  mate: drawScene(
    '#FBE3B8',
    '#F3DFB6',
    `${sunset}
    <rect x="138" y="82" width="46" height="136" rx="12" fill="#2F7557"/><rect x="146" y="62" width="30" height="26" rx="6" fill="#22313D"/>
    <rect x="138" y="128" width="46" height="16" fill="#FFF8EC"/>
    <path d="M226 164l18-46 12-6" fill="none" stroke="#EEF3F6" stroke-width="6"/>
    <path d="M202 162c-22 30-4 58 24 58s46-28 24-58z" fill="#6B4F36"/>
    <ellipse cx="226" cy="162" rx="25" ry="7" fill="#8FAE5A" stroke="#DCE5EB" stroke-width="4"/>`,
  ),
  market: drawScene(
    '#F6DFC0',
    '#DBB78D',
    `<path d="M128 90v120M272 90v120" stroke="#6B4F36" stroke-width="6"/>
    ${repeatShape(7, (index) => `<path d="M${116 + index * 24} 58h24v34a12 12 0 0 1-24 0z" fill="${index % 2 ? '#FFF8EC' : '#B8441A'}"/>`)}
    ${repeatShape(8, (index) => `<circle cx="${140 + index * 17}" cy="${158 - (index % 2) * 7}" r="11" fill="${['#E07B2A', '#3F8566', '#F5B82E', '#B8441A'][Math.floor(index / 2)]}"/>`)}
    <rect x="120" y="162" width="160" height="40" rx="4" fill="#A9794D"/><path d="M122 182h156" stroke="#6B4F36" stroke-width="2"/>
    ${drawTree(30)}${drawTree(356)}`,
  ),
  bicycle: drawScene(
    '#CFE6EE',
    '#D9CDB8',
    `${drawTree(28)}<circle cx="320" cy="64" r="24" fill="#F5B82E"/><g fill="none">
    <g stroke="#22313D" stroke-width="6"><circle cx="145" cy="162" r="36"/><circle cx="255" cy="162" r="36"/></g>
    <path d="M145 162l34-52h60l-44 52zM195 162l-20-64M255 162l-20-68" stroke="#B8441A" stroke-width="7"/>
    <path d="M164 96h24M226 90h22" stroke="#22313D" stroke-width="7"/></g>`,
  ),
  picnic: drawScene(
    '#DDF0E4',
    '#9CC48A',
    `${drawTree(110)}${drawTree(330)}
    <path d="M140 186h120l36 50H104z" fill="#FFF8EC"/>
    <path d="M130 202h140M118 220h164M170 188l-18 46M200 188v46M230 188l18 46" stroke="#D9694A" stroke-width="5"/>
    <path d="M182 164a26 32 0 0 1 52 0" fill="none" stroke="#6B4F36" stroke-width="6"/><path d="M170 160h76l-9 46h-58z" fill="#A9794D"/>
    <path d="M240 34l22 24-22 32-22-32z" fill="#F5B82E"/><path d="M240 90q-16 14 0 26" fill="none" stroke="#B8441A" stroke-width="3"/>`,
  ),
  drums: drawScene(
    '#EBE5FB',
    '#B9A8DE',
    `${bunting}
    ${repeatShape(
      3,
      (index) => `<g transform="translate(${142 + index * 58} ${index === 1 ? 92 : 104})">
      <path d="M-21 0q-14 46 8 112h26q22-66 8-112z" fill="${accentColors[index]}"/>
      <path d="M-24 26h48M-21 72h42" stroke="#22313D" stroke-width="4"/><ellipse rx="21" ry="7" fill="#FFF8EC"/></g>`,
    )}`,
  ),
  conversation: drawScene(
    '#FBE3ED',
    '#D9A98C',
    `<path d="M134 48h70q16 0 16 16v24q0 16-16 16h-42l-20 18v-18h-8q-16 0-16-16V64q0-16 16-16" fill="#0B5C8A"/>
    <path d="M208 88h58q16 0 16 16v18q0 16-16 16h-6v16l-18-16h-34q-16 0-16-16v-18q0-16 16-16" fill="#F5B82E"/>
    <path d="M138 68h62M138 84h38M212 106h50M212 121h30" stroke="#FFF8EC" stroke-width="6"/>
    ${repeatShape(2, (index) => `<g transform="translate(${140 + index * 74} 176)"><circle cx="40" cy="14" r="9" fill="none" stroke="#FFF" stroke-width="5"/><path d="M0 0h40v18a20 20 0 0 1-40 0z" fill="#FFF"/></g>`)}`,
  ),
  papers: drawScene(
    '#DDEEF8',
    '#C9A57B',
    `<rect x="132" y="46" width="112" height="156" rx="8" fill="#FFF"/>
    ${repeatShape(3, (index) => `<g transform="translate(148 ${76 + index * 28})" fill="none" stroke-width="5"><path d="M0 0l6 6 11-13" stroke="#3F8566"/><path d="M30 0h48" stroke="#B7C9D6"/></g>`)}
    <rect x="184" y="154" width="98" height="62" rx="8" fill="#0B5C8A"/><circle cx="210" cy="177" r="10" fill="#FBD774"/>
    <path d="M194 204a16 14 0 0 1 32 0z" fill="#FBD774"/><path d="M238 176h32M238 192h22" stroke="#FFF" stroke-width="5"/>`,
  ),
  cinema: drawScene(
    '#16324A',
    '#24503F',
    `${repeatShape(22, (index) => `<circle cx="${(index * 83) % 400}" cy="${12 + ((index * 47) % 150)}" r="1.6" fill="#FBD774"/>`)}
    <path d="M134 150v46M266 150v46" stroke="#71828F" stroke-width="5"/><rect x="118" y="60" width="164" height="98" rx="5" fill="#FBE3B8"/>
    <circle cx="238" cy="92" r="14" fill="#F5B82E"/><path d="M122 154l48-58 34 38 20-18 54 38z" fill="#D9694A"/>
    ${repeatShape(7, (index) => `<g transform="translate(${56 + index * 48} ${204 + (index % 2) * 10})" fill="#0E171E"><circle r="12"/><path d="M-22 60v-26a22 22 0 0 1 44 0v26z"/></g>`)}`,
  ),
  sailboat: drawScene(
    '#FAD9C0',
    '#2F86B5',
    `${sunset}<path d="M190 52v128h-62z" fill="#FFF8EC"/><path d="M198 76v104h46z" fill="#B8441A"/>
    <path d="M124 188h132l-20 26h-94z" fill="#0A3A57"/><path d="M110 226q15-10 30 0t30 0 30 0 30 0 30 0" fill="none" stroke="#CFE6EE" stroke-width="4"/>`,
  ),
  beach: drawScene(
    '#CFE6EE',
    '#F3DFB6',
    `${sunset}<path d="M186 100l10 120" stroke="#6B4F36" stroke-width="5"/>
    <path d="M116 116a72 56 0 0 1 142-12z" fill="#B8441A"/><path d="M160 112q-4-40 23-53 28 10 31 49z" fill="#FFF8EC"/>
    <path d="M222 196h36l-5 32h-26z" fill="#3F8566"/>`,
  ),
  lighthouse: drawScene(
    '#FBE3B8',
    '#B9A68A',
    `${sunset}<path d="M176 86h32l12 126h-56z" fill="#FFF8EC"/><path d="M173 118h38l2 22h-42zM169 164h46l2 22h-50z" fill="#B8441A"/>
    <rect x="180" y="62" width="24" height="22" fill="#F5B82E"/><path d="M174 62l18-18 18 18z" fill="#B8441A"/><path d="M170 86h44" stroke="#22313D" stroke-width="6"/>`,
  ),
};
