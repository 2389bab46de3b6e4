import { buildSvg } from './svg';

export const newsIllustrations = {
  lifeguardTower: buildSvg(`
    <rect width="400" height="260" fill="#CFE6F2"/><circle cx="72" cy="66" r="28" fill="#F5B82E"/>
    <rect y="132" width="400" height="60" fill="#2F86B5"/><path d="M0 184q100-18 200 0t200-4v80H0z" fill="#F3DFB6"/>
    <path d="M24 150h50M96 164h36M306 154h60" stroke="#CFE6F2" stroke-width="3" stroke-linecap="round"/>
    <path d="M166 146l-14 78M234 146l14 78M162 168l82 38M238 168l-82 38" stroke="#6B4F36" stroke-width="7" stroke-linecap="round"/>
    <rect x="158" y="88" width="84" height="58" fill="#F5B82E"/><rect x="172" y="100" width="56" height="24" rx="3" fill="#0A3A57"/>
    <path d="M144 90l56-34 56 34z" fill="#B8441A"/><rect x="146" y="142" width="108" height="8" rx="4" fill="#FFF8EC"/>
    <path d="M286 222V62" stroke="#FFF8EC" stroke-width="5"/><path d="M288 62h46l-10 16 10 16h-46z" fill="#3F8566"/>`),
  bus: buildSvg(`
    <rect width="400" height="260" fill="#FBE3B8"/>
    <path d="M0 190V84h48v-26h54v54h40V40h62v60h48V66h58v40h40V78h50v112z" fill="#EBC995"/>
    <rect y="190" width="400" height="70" fill="#55636E"/><path d="M10 236h400" stroke="#FFF8EC" stroke-width="4" stroke-dasharray="34 26"/>
    <rect x="70" y="98" width="260" height="102" rx="16" fill="#FFF8EC"/><path d="M70 160h260v24a16 16 0 0 1-16 16H86a16 16 0 0 1-16-16z" fill="#0B5C8A"/>
    <path d="M84 132h186" stroke="#8CC3E0" stroke-width="38" stroke-dasharray="40 8"/><rect x="280" y="113" width="34" height="76" rx="4" fill="#8CC3E0"/>
    <path d="M70 160h204" stroke="#B8441A" stroke-width="6"/>
    <g fill="#DCE5EB" stroke="#14212B" stroke-width="11"><circle cx="124" cy="202" r="13"/><circle cx="246" cy="202" r="13"/></g>`),
  houseWarning: buildSvg(`
    <rect width="400" height="260" fill="#D8F1EA"/><rect y="204" width="400" height="56" fill="#A9D6C4"/>
    <rect x="104" y="112" width="140" height="98" fill="#FFF8EC"/><path d="M86 116l88-68 88 68z" fill="#C96B3F"/>
    <rect x="122" y="142" width="38" height="68" rx="4" fill="#0A6659"/><rect x="180" y="138" width="44" height="36" rx="3" fill="#8CC3E0"/>
    <path d="M270 122l52 90H218z" fill="#F5B82E" stroke="#F5B82E" stroke-width="14" stroke-linejoin="round"/>
    <path d="M270 152v28M270 198v1" stroke="#14212B" stroke-width="10" stroke-linecap="round"/>`),
  drums: buildSvg(`
    <rect width="400" height="260" fill="#3B2A73"/><rect y="208" width="400" height="52" fill="#2B2056"/>
    <path d="M0 30q100 44 200 8t200 8" fill="none" stroke="#F5B82E" stroke-width="9" stroke-dasharray="0 26" stroke-linecap="round"/>
    <path d="M88 116q-22 50 12 104h36q34-54 12-104z" fill="#2F86B5"/><path d="M252 116q-22 50 12 104h36q34-54 12-104z" fill="#3F8566"/>
    <path d="M162 90q-28 66 16 138h44q44-72 16-138z" fill="#D9552A"/>
    <path d="M82 150h72M154 132h92M246 150h72M164 198h72" stroke="#F5B82E" stroke-width="7"/>
    <g fill="#FFF8EC"><ellipse cx="118" cy="116" rx="30" ry="8"/><ellipse cx="200" cy="90" rx="38" ry="10"/><ellipse cx="282" cy="116" rx="30" ry="8"/></g>`),
  schoolSmock: buildSvg(`
    <rect width="400" height="260" fill="#F6DFC0"/><rect x="44" y="32" width="312" height="150" rx="8" fill="#2F7557" stroke="#B98B5A" stroke-width="8"/>
    <path d="M68 68h44M68 90h28M292 66v28M278 80h28" stroke="#D8F1EA" stroke-width="4" stroke-linecap="round"/>
    <path d="M176 70l-44 20-22 84 28 8 14-46-8 104h112l-8-104 14 46 28-8-22-84-44-20q-24 16-48 0z" fill="#FFFFFF"/>
    <path d="M200 150v80" stroke="#A3B2BD" stroke-width="7" stroke-dasharray="0 24" stroke-linecap="round"/>
    <path d="M200 96l-38-20v40zM200 96l38-20v40zM200 96l-24 44h14l10-24 10 24h14z" fill="#0A3A57"/><circle cx="200" cy="96" r="9" fill="#0B5C8A"/>`),
  lighthouse: buildSvg(`
    <rect width="400" height="260" fill="#FBD9C0"/><circle cx="306" cy="170" r="44" fill="#F5B82E"/><rect y="170" width="400" height="90" fill="#2F86B5"/>
    <path d="M60 260q30-62 130-62t140 62z" fill="#6B4F36"/><path d="M178 88h36l12 122h-60z" fill="#FFF8EC"/>
    <path d="M175 118h42l2 24h-46zM170 168h52l2 22h-56z" fill="#B8441A"/><rect x="182" y="62" width="28" height="24" fill="#F5B82E"/>
    <path d="M174 64l22-22 22 22zM170 84h52v7h-52z" fill="#0A3A57"/>`),
};
