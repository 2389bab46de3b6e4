package textsearch

import "strings"

// Stop words are neither indexed nor searched. A word that has a meaning of its own in either
// language ("son", "sea", "will") is a filler word instead.
var (
	englishStopWords = buildWordSet(`
		about also am an and any anybody anyone anything are aren as at be because been being both but by can
		cannot cant could couldn did didn do does doesn doing don dont each else for from had has hasn have haven
		having he her here hers him his how however if im in into is isn it its ive just ll me my myself no nor not
		of on onto or our ours please re really she should shouldn so some somebody someone something such than
		that the their theirs them then there these they this those to too ve very was wasn we were weren what
		whats when where whether which while who whom whose why with would wouldn you your yours`)
	spanishStopWords = buildWordSet(`
		aca ahi al algo alguien algun alguna algunas alguno algunos alla alli ante aquel aquella aqui asi aunque
		cada como con cual cuales cuando de del desde donde el ella ellas ellos en entonces eres es esa esas ese eso
		esos esta estaba estamos estan estar estas este esto estos estoy fue fueron ha haber habia hacia han has
		hasta hay haya he hemos la las le les lo los me mi mis muy ni no nos nosotros nuestra nuestras nuestro
		nuestros para pero por porque pues que quien quienes se segun ser sera seria si sido sino somos sos soy su
		sus tambien tampoco te ti tu tus un una unas uno unos usted ustedes vos ya yo`)
)

// fillerWords are indexed, but say little about the subject of a query.
var fillerWords = buildWordSet(`
	able advice after again all allowed already another anywhere around away back before best better between down
	during even ever find get gets getting go goes going good got hello help hi idea kind know like long look
	looking make many may might mine more most much must need needed needs now off ok okay one only other out
	over people possible question recommend recommendation recommendations right somewhere still sure take tell
	thanks thing things think through tips try trying under until up us use want wanted way well will without
	wondering yet
	ahora antes ayuda bien buen buena buenas bueno buenos busca buscamos buscando buscar busco conoce conocen
	conseguir consigo consigue conviene cosa cosas cuanta cuantas cuanto cuantos da dan dar debe debo despues
	duda durante encontrar encuentro entre era falta favor forma gracias hace hacen hacer haga hago hola ir
	manera mas mejor mejores menos mientras mucha mucho nada necesario necesita necesitamos necesito otra otro
	podemos poder podria posible pregunta puede pueden puedo queremos quiere quiero quisiera recomiendan sabe
	saben sea sin sirve sobre solo son tan tenemos tener tengo tiene tienen toda todas todavia todo todos va
	vamos van ver vez voy`)

func isStopWord(word string) bool {
	isSingleLetter := len(word) == 1 && isAlphabetic(word)
	return isSingleLetter || englishStopWords[word] || spanishStopWords[word]
}

func buildWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
