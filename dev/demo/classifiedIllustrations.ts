import { buildSvg } from './svg';

/** Each subject stands on the floor line at y = 190, centered on x = 200. */
const subjects = {
  sofa: '<g transform="translate(117 122)"><rect x="8" width="150" height="50" rx="14" fill="#3F8564"/><rect y="30" width="166" height="40" rx="13" fill="#3F8564"/><rect x="18" y="38" width="130" height="16" rx="7" fill="#fff" opacity=".2"/><rect x="22" y="12" width="32" height="28" rx="7" fill="#F5B82E" transform="rotate(-8 38 26)"/><rect x="112" y="13" width="30" height="27" rx="7" fill="#F7EFE0"/><path d="M18 70l-3 12M148 70l3 12" stroke="#5D4430" stroke-width="5"/></g>',
  bicycle:
    '<g fill="none"><g stroke="#22313D" stroke-width="6"><circle cx="145" cy="162" r="36"/><circle cx="255" cy="162" r="36"/></g><path d="M145 162l34-52h60l-44 52zM195 162l-20-64M255 162l-20-68" stroke="#B8441A" stroke-width="7"/><path d="M164 96h24M226 90h22" stroke="#22313D" stroke-width="7"/></g>',
  plant:
    '<g transform="translate(195 158) scale(1.6)"><path d="M0 0C-26-18-24-48-20-58C-4-44 0-22 0 0C2-30 6-58 16-72C26-48 14-18 0 0C12-14 26-28 38-30C34-12 16-2 0 0" fill="#3F8564"/><path d="M-14-2h28l-4 30h-20z" fill="#C96B3F"/></g>',
  laptop:
    '<rect x="130" y="96" width="140" height="92" rx="8" fill="#22313D"/><rect x="137" y="103" width="126" height="78" rx="3" fill="#5AA6CC"/><circle cx="232" cy="128" r="11" fill="#F5B82E"/><path d="M137 160q30-18 63 0t63 0v21H137z" fill="#0B5C8A"/><path d="M112 188h176l-8 12H120z" fill="#AEB9C1"/>',
  table:
    '<path d="M160 140l-8 62M240 140l8 62" stroke="#8A5A36" stroke-width="8"/><rect x="140" y="130" width="120" height="12" rx="6" fill="#A9713F"/><path d="M108 112v90M108 164h28v38M292 112v90M292 164h-28v38" fill="none" stroke="#0B5C8A" stroke-width="7"/><circle cx="194" cy="112" r="8" fill="#F5B82E"/><circle cx="207" cy="112" r="8" fill="#C96B3F"/><path d="M180 115h40q-4 15-20 15t-20-15" fill="#F7EFE0"/>',
  fridge:
    '<rect x="160" y="48" width="80" height="154" rx="10" fill="#FDFBF6"/><path d="M160 102h80" stroke="#AEB9C1" stroke-width="3"/><path d="M172 70v20M172 116v32" stroke="#55636E" stroke-width="5"/><rect x="204" y="120" width="20" height="24" fill="#F5B82E" transform="rotate(8 214 132)"/><circle cx="216" cy="74" r="6" fill="#B8441A"/>',
  heater:
    '<path d="M158 104v78M180 104v78M202 104v78M224 104v78" stroke="#FDFBF6" stroke-width="19"/><rect x="234" y="94" width="28" height="98" rx="9" fill="#55636E"/><circle cx="248" cy="116" r="7" fill="#F5B82E"/><path d="M162 199h1M246 199h1" stroke="#22313D" stroke-width="14"/><path d="M170 80q-8-8 0-15t0-15M196 80q-8-8 0-15t0-15M222 80q-8-8 0-15t0-15" fill="none" stroke="#C96B3F" stroke-width="4"/>',
  mate: '<rect x="204" y="76" width="48" height="126" rx="13" fill="#3F8564"/><rect x="210" y="52" width="36" height="30" rx="6" fill="#AEB9C1"/><path d="M252 104h18v56h-18" fill="none" stroke="#22313D" stroke-width="7"/><path d="M166 146l-16-44-12-6" fill="none" stroke="#7F8A92" stroke-width="5"/><path d="M142 144h46q16 54-23 58-39-4-23-58" fill="#5D4430"/><rect x="138" y="136" width="54" height="11" rx="5" fill="#D5DCE1"/>',
  jacket:
    '<path d="M200 34v26" stroke="#5D4430" stroke-width="5"/><path d="M178 58h44l38 18 22 82-22 6-16-54v68h-88v-68l-16 54-22-6 22-82z" fill="#F5B82E"/><path d="M178 58l22 24 22-24z" fill="#B57A00"/><path d="M200 82v96M168 140l14 12M232 140l-14 12" stroke="#B57A00" stroke-width="4"/>',
  car: '<path d="M102 184v-26q0-12 28-16l26-34h84l36 36q24 4 24 18v22z" fill="#B8441A"/><path d="M162 117h32v26h-52zM202 117h34l26 26h-60z" fill="#CFE6EE"/><path d="M290 160h4" stroke="#F5B82E" stroke-width="9"/><g fill="#AEB9C1" stroke="#22313D" stroke-width="11"><circle cx="146" cy="186" r="14"/><circle cx="256" cy="186" r="14"/></g>',
  bookcase:
    '<path d="M148 50h104v152H148zM148 100h104M148 150h104" fill="#E8D2B0" stroke="#8A5A36" stroke-width="7"/><path d="M158 66h12v31h-12zM216 116h12v31h-12z" fill="#0B5C8A"/><path d="M172 62h12v35h-12zM230 112h12v35h-12z" fill="#B8441A"/><path d="M186 70h12v27h-12zM160 168h44v31h-44z" fill="#F5B82E"/><circle cx="178" cy="133" r="14" fill="#3F8564"/>',
  guitar:
    '<g transform="rotate(16 200 200)"><circle cx="190" cy="166" r="38" fill="#C96B3F"/><circle cx="190" cy="122" r="28" fill="#C96B3F"/><path d="M190 50v74" stroke="#5D4430" stroke-width="11"/><rect x="181" y="28" width="18" height="28" rx="4" fill="#22313D"/><circle cx="190" cy="134" r="11" fill="#22313D"/><path d="M176 172h28" stroke="#22313D" stroke-width="6"/></g>',
  television:
    '<rect x="122" y="62" width="156" height="92" rx="6" fill="#22313D"/><path d="M128 68h144v80H128z" fill="#3F8564"/><path d="M200 68v80M128 90h20v36h-20M272 90h-20v36h20" fill="none" stroke="#fff" stroke-width="2"/><circle cx="200" cy="108" r="15" fill="none" stroke="#fff" stroke-width="2"/><path d="M200 156v10M134 186v16M266 186v16" stroke="#22313D" stroke-width="7"/><rect x="116" y="166" width="168" height="24" rx="5" fill="#A9713F"/>',
  boxes:
    '<path d="M122 136h80v66h-80zM208 148h72v54h-72z" fill="#B98347"/><path d="M140 84h62v50h-62z" fill="#C9985C"/><path d="M155 136h14v26h-14zM237 148h14v22h-14zM164 84h14v20h-14z" fill="#F7EFE0"/>',
  bed: '<path d="M108 104v98M292 140v62" stroke="#8A5A36" stroke-width="11"/><rect x="114" y="146" width="172" height="34" rx="8" fill="#FDFBF6"/><rect x="118" y="128" width="46" height="20" rx="10" fill="#F5B82E"/><rect x="168" y="140" width="118" height="42" rx="9" fill="#0B5C8A"/><path d="M108 184h184" stroke="#8A5A36" stroke-width="9"/>',
  smock:
    '<path d="M180 50h40l34 16 20 66-18 6-16-40 10 82H150l10-82-16 40-18-6 20-66z" fill="#fff"/><path d="M200 68l-28-12v28zM200 68l28-12v28zM200 68l-14 34h28z" fill="#0A3A57"/><path d="M200 120h.1M200 140h.1M200 160h.1" stroke="#AEB9C1" stroke-width="6"/>',
  surfboard:
    '<g transform="rotate(10 200 200)"><path d="M192 26q46 70 18 178h-36q-28-108 18-178" fill="#FDFBF6"/><path d="M165 104h54l1 16h-56z" fill="#B8441A"/><path d="M164 126h56v12h-56z" fill="#F5B82E"/><path d="M192 30v172" stroke="#0B5C8A" stroke-width="3"/></g>',
  parasol:
    '<path d="M186 96v106" stroke="#5D4430" stroke-width="6"/><path d="M110 102a76 54 0 0 1 152 0z" fill="#B8441A"/><path d="M160 102a26 54 0 0 1 52 0z" fill="#FDFBF6"/><path d="M222 202l10-20M270 202l-10-20" stroke="#55636E" stroke-width="5"/><path d="M216 180h46l22-42" fill="none" stroke="#0B5C8A" stroke-width="10"/>',
  scooter:
    '<g fill="#AEB9C1" stroke="#22313D" stroke-width="10"><circle cx="140" cy="182" r="17"/><circle cx="262" cy="182" r="17"/></g><path d="M110 178q0-44 44-44h34v30h40l14-70h14l10 58q20 6 22 24h-44l-6 6z" fill="#2F9C8B"/><path d="M134 128h54M228 88h28" stroke="#22313D" stroke-width="11"/><circle cx="264" cy="100" r="8" fill="#F5B82E"/>',
};

const backdrops = [
  { wall: '#EFE2CF', floor: '#D3AE82' },
  { wall: '#CFE6EE', floor: '#D9CDB8' },
  { wall: '#F6DFC0', floor: '#DDB88C' },
  { wall: '#E2DCF3', floor: '#C9A57C' },
  { wall: '#CFE3D6', floor: '#D8BC94' },
] as const;

export type Subject = keyof typeof subjects;

/** Returns a whole view of `subject` and a close-up. `variant` selects the wall and floor colors. */
export function drawSubject(subject: Subject, variant: number): string[] {
  const { wall, floor } = backdrops[variant % backdrops.length] ?? backdrops[0];
  const scene = `<rect width="400" height="260" fill="${wall}"/><rect y="190" width="400" height="70" fill="${floor}"/>
    <g stroke-linecap="round" stroke-linejoin="round">${subjects[subject]}</g>`;
  return [scene, `<g transform="translate(-120 -96) scale(1.6)">${scene}</g>`].map(buildSvg);
}
