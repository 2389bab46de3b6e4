package geocoding

import "strings"

// Each comma-separated group is a word followed by its abbreviations and other spellings.
var groupsByRole = map[wordRole]string{
	roleStreetType: `avenida av ave avd avda avenue, bulevar bv bvar bvr br bvard blvr blvd boulevard boulevar bulevard,
		rambla rbla rmbla, camino cno cmno, pasaje psje pje, senda sda, ruta route, calle street`,
	roleTitle: `general gral grl, doctor dr, doctora dra, ingeniero ing, arquitecto arq, profesor prof, escribano esc,
		maestro mtro, maestra mtra, presidente pte pres, gobernador gdor gob, intendente, coronel cnel, teniente tte,
		capitan cap, mariscal mcal, brigadier brig, almirante alte, comodoro cdro, sargento sgto, monsenor mons,
		presbitero pbro, don, nacional nal`,
	roleConnector:   `de, del, el, la, las, los, al, barrio bo`,
	roleConjunction: `y`,
	roleSignificant: `santa sta, santo sto, francisco fco, maria ma, republica rep rca, libertador lib, punta pta,
		parque pque, plaza pza, continuacion cont, fernandez fdez, rodriguez rdez, setiembre septiembre set sept sbre,
		octubre oct, 1 uno primero, 2 dos, 3 tres, 4 cuatro, 5 cinco, 6 seis, 7 siete, 8 ocho, 9 nueve, 10 diez, 11 once,
		12 doce, 13 trece, 14 catorce, 15 quince, 16 dieciseis, 17 diecisiete, 18 dieciocho, 19 diecinueve, 20 veinte,
		21 veintiuno, 22 veintidos, 23 veintitres, 24 veinticuatro, 25 veinticinco, 26 veintiseis, 27 veintisiete,
		28 veintiocho, 29 veintinueve, 30 treinta, 31 treintayuno, 33 treintaytres`,
}

var (
	expansions, wordRoles = buildLexicon()

	monthKeys = strings.Fields(buildNameKey("enero febrero marzo abril mayo junio julio agosto setiembre octubre noviembre diciembre"))

	countryKey     = buildNameKey("Uruguay")
	plainStreetKey = buildNameKey("calle")
	highwayKey     = buildNameKey("ruta")
	waterfrontKey  = buildNameKey("rambla")
	// avenueKeys are the street types that people omit or confuse with each other.
	avenueKeys = strings.Fields(buildNameKey("avenida bulevar"))
)

func buildLexicon() (expansions map[string]string, roles map[string]wordRole) {
	expansions, roles = map[string]string{}, map[string]wordRole{}
	for role, groups := range groupsByRole {
		for group := range strings.SplitSeq(groups, ",") {
			spellings := strings.Fields(group)
			roles[spellings[0]] = role
			for _, spelling := range spellings[1:] {
				expansions[spelling] = spellings[0]
			}
		}
	}
	return expansions, roles
}
