import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const ON = '(su|sul|sui|sulla)';
const SURCHARGE =
  '(iva|tass(a|e)|mancia|servizio|aumento|maggiorazione|ricarico|rincaro|margine|interess(e|i)|commissione)';
const DISCOUNT = '(sconto|riduzione|ribasso)';
const SHARES = '(persone|amic(i|he)|bambini|figli|colleghi|soci|quote|parti [uguali])';
const OF = "(di|d'|del|dello|della|dell'|dei)";
const TO = "(a|ad|al|allo|alla|all')";
const FROM = "(da|dal|dallo|dalla|dall')";

function createNumbers(): NumberTable {
  // The final vowel drops before uno, otto and -esimo: ventuno, ventesimo.
  const tensStems = {
    20: 'vent',
    30: 'trent',
    40: 'quarant',
    50: 'cinquant',
    60: 'sessant',
    70: 'settant',
    80: 'ottant',
    90: 'novant',
  };
  const stemsBeforeUno = {
    101: 'cent',
    201: 'duecent',
    301: 'trecent',
    401: 'quattrocent',
    501: 'cinquecent',
    601: 'seicent',
    701: 'settecent',
    801: 'ottocent',
    901: 'novecent',
  };
  const stemsBeforeEsimo = mergeForms(tensStems, {
    11: 'undic',
    12: 'dodic',
    13: 'tredic',
    14: 'quattordic',
    15: 'quindic',
    16: 'sedic',
    17: 'diciassett',
    18: 'diciott',
    19: 'diciannov',
    100: 'cent',
    1000: 'mill',
  });
  // After tens: ventunesimo, ventitreesimo.
  const unitStems = {
    1: 'un',
    2: 'du',
    3: 'tre',
    4: 'quattr',
    5: 'cinqu',
    6: 'sei',
    7: 'sett',
    8: 'ott',
    9: 'nov',
  };
  const stemsFromThree = mergeForms(appendEndings(stemsBeforeEsimo, 'esim'), {
    3: 'terz',
    4: 'quart',
    5: 'quint',
    6: 'sest',
    7: 'settim',
    8: 'ottav',
    9: 'non',
    10: 'decim',
  });
  const denominatorStems = mergeForms(stemsFromThree, {
    2: 'mezz',
    25: 'venticinquesim',
    32: 'trentaduesim',
    64: 'sessantaquattresim',
    1e6: 'milionesim',
  });
  return {
    cardinals: mergeForms(tensStems, appendEndings(stemsBeforeUno, 'un[o|a]'), {
      // Otto and ottanta share their o with cento: centottanta.
      0: 'zero',
      1: 'un[o|a]',
      2: 'due',
      3: 'tre',
      4: 'quattro',
      5: 'cinque',
      6: 'sei',
      7: 'sette',
      8: '[o]tto',
      9: 'nove',
      10: 'dieci',
      11: 'undici',
      12: 'dodici',
      13: 'tredici',
      14: 'quattordici',
      15: 'quindici',
      16: 'sedici',
      17: 'diciassette',
      18: 'diciotto',
      19: 'diciannove',
      20: 'venti',
      30: 'trenta',
      40: 'quaranta',
      50: 'cinquanta',
      60: 'sessanta',
      70: 'settanta',
      80: '[o]ttant[a]',
      90: 'novanta',
    }),
    scales: {
      100: 'cento',
      1000: 'mille|mila',
      1e6: '[di] milion(e|i)|mln',
      1e9: '[di] miliard(o|i)|mld',
      1e12: 'bilion(e|i)',
      1e15: 'biliard(o|i)',
      1e18: 'trilion(e|i)',
    },
    scaleJoiners: 'e',
    decimalPoints: 'virgola|punto',
    negativeSigns: 'meno',
    ordinals: appendEndings(
      mergeForms(stemsFromThree, appendEndings(unitStems, 'esim'), { 1: 'prim', 2: 'second' }),
      'o|a',
    ),
    ordinalSuffixes: 'º|ª|°|esim(o|a)',
    denominators: appendEndings(denominatorStems, 'o|i'),
    fractions: { '1/2': 'mezz(o|a)' },
    currencySubunits: 'centesim(o|i)',
    mixedNumberJoiners: 'e|(inter(o|i)|unità) [e]',
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[[i] [due|tre] numeri]';
  const between = `(${OF}|tra|fra)`;
  const raised = '[elevat(o|a|i)]';
  return {
    'a^2': [`{a} ${raised} al quadrato`, '{a} quadr[at]o', `quadrato ${OF} {a}`],
    'a^3': [`{a} ${raised} al cubo`, `cubo ${OF} {a}`],
    'a^b': [
      `{a} ${raised} [alla|a] potenza [di] {b}`,
      `{a} ${raised} [all'|con] esponente {b}`,
      `{a} ${raised} alla {b:ordinal} [potenza]`,
      '{a} alla {b:number}',
      `{a} elevat(o|a|i) [${TO}] {b}`,
      `{b:ordinal} potenza ${OF} {a}`,
    ],
    'a^(−b)': `{a} ${raised} alla meno {b:ordinal} [potenza]`,
    '√a': `radice [quadrata|quadra] [${OF}] {a}`,
    '3√a': `radice (cubica|al cubo) [${OF}] {a}`,
    'b√a': [
      `radice {b:ordinal} [${OF}] {a}`,
      `{b:ordinal} radice ${OF} {a}`,
      `radice [di|con] (indice|ordine|grado) {b:number} ${OF} {a}`,
    ],
    'a%': '{a} (per cento)',
    'a÷1000×b': `{a:number} per mille ${OF} {b}`,
    'a%×b': `{a:number} (per cento|%) ${ON} {b}`,
    'a×b': [
      `{a:percent} ${OF} {b}`,
      `{a:percent} (di|d') ${SURCHARGE} (${OF}|${ON}) {b}`,
      `${SURCHARGE} (${OF}|${TO}) {a:percent} (${OF}|${ON}) {b}`,
      `{a:fraction} ${OF} {b}`,
      `(prodotto|moltiplicazione) ${between} ${numbers} {a:expression} (e|ed|con) {b}`,
    ],
    'a+b': [
      `(somma|totale|addizione) ${between} ${numbers} {a:expression} (e|ed|con) {b}`,
      `{b} in più (${OF}|rispetto a|${ON}) {a}`,
      `[un] (aumento|ricarico) ${OF} {b:percent} (${ON}|di) {a}`,
      `{a} (con|col|più) {b:percent} ([di|d'] ${SURCHARGE}|in più)`,
      `{a} (con|più) [l'|la|un[a]] ${SURCHARGE} (${OF}|${TO}) {b:percent}`,
    ],
    '|a−b|': `differenza [c'è] (tra|fra) ${numbers} {a:expression} (e|ed) {b}`,
    'a−b': [
      `(differenza ${OF}|sottrazione ${between}) ${numbers} {a:expression} (e|ed|meno) {b}`,
      `{b} in meno (${OF}|rispetto a|${ON}) {a}`,
      `{b:percent} di ${DISCOUNT} (${ON}|di|da) {a}`,
      `[un[o|a]] ${DISCOUNT} ${OF} {b:percent} (${ON}|di|da|a) {a}`,
      `{a} (con|col|meno|al) {b:percent} ([di] ${DISCOUNT}|in meno)`,
      `{a} (con|meno|dopo) [lo|la|un[o|a]] ${DISCOUNT} ${OF} {b:percent}`,
    ],
    'a÷b': [
      `(quoziente|divisione|rapporto) ${between} ${numbers} {a:expression} (e|ed|per|diviso [per]) {b}`,
      `{b:ordinal} parte ${OF} {a}`,
      `(il|l') {b:ordinal} ${OF} {a}`,
    ],
    a: [
      `(somma [totale]|totale|addizione) ${between} ${numbers} {a:sum}`,
      `(prodotto|moltiplicazione) [${between}] ${numbers} {a:product}`,
      '(i|gli) {a:fraction}',
      '(tra|fra) parentesi {a:sum}',
      'un {a:percent}',
    ],
    '(a+b)÷2': `media ${between} {a} (e|ed) {b}`,
    'a×2': [`doppio ${OF} {a}`, '{a} raddoppiato'],
    'a×3': [`triplo ${OF} {a}`, '{a} triplicato'],
    'a×4': `quadruplo ${OF} {a}`,
    'a×5': `quintuplo ${OF} {a}`,
    'a÷2': [`[una] metà ${OF} {a}`, '{a} dimezzato'],
    'a×10': '{a:number} decin(a|e)',
    'a×100': '{a:number} centinai(o|a)',
    'a×12': ['{a:number} dozzin(a|e)', '{a:fraction} dozzina'],
    '1÷a': `(inverso|reciproco) ${OF} {a}`,
  };
}

function createCommands(): PatternsByFormula {
  // Object pronouns attach to the verb: aggiungici, dividilo.
  const pronouns = '[mi|ci|lo|la|li|ne|gli|melo]';
  const conjugateAre = (stems: string): string =>
    `${groupForms(stems)}(a|o|[h]i|ar[e]|ate|[h]iamo|ando)${pronouns}`;
  const conjugateEre = (stems: string): string =>
    `${groupForms(stems)}(i|o|a|e|er[e]|ete|iamo|endo)${pronouns}`;
  const subject = '[se] [io] [ci|ne|gli|lo|li|si|mi]';
  const it = '([il] tutto|questo|il (risultato|totale))';
  const add = `(${conjugateAre('somm|addizion')}|${conjugateEre('aggiung')})`;
  const subtract = `(sottra(i|e|rre|ggo|gga|iamo|ete|endo)${pronouns}|togl(i|ie|iere|iete|iamo|iendo)${pronouns}|tolg(o|a)|${conjugateAre('lev|scal')}|detra(i|rre))`;
  const multiply = conjugateAre('moltiplic');
  const divide = `(${conjugateEre('[sud]divid')}|[ri]partisci|spartisci)`;
  const increase = conjugateAre('aument|increment|maggior|alz|rincar');
  const decrease = `(diminui(sci|sco|re|te|amo)|ridu(ci|co|rre|cete|ciamo)|${conjugateAre('abbass|scont|ribass')})${pronouns}`;
  const raise = conjugateAre('elev');
  const shares = `[${SHARES}]`;
  return {
    'a+b': [
      `${add} {a} (e|ed|con) {b} [insieme]`,
      `${add} {b} ${TO} {a}`,
      `${add} {b:percent} (di|d') ${SURCHARGE} (${TO}|${ON}) {a}`,
      `${add} [l'|la|un[a]] ${SURCHARGE} (${OF}|${TO}) {b:percent} (${TO}|${ON}) {a}`,
      `${TO} {a} ${subject} ${add} {b:percent} (di|d') ${SURCHARGE}`,
      `${subject} ${add} {b:percent} (di|d') ${SURCHARGE}`,
      `${subject} ${add} [l'|la] ${SURCHARGE} (${OF}|${TO}) {b:percent}`,
      `${add} ${TO} {a} {b}`,
      `${TO} {a} ${subject} ${add} {b}`,
      `${subject} ${add} [altri|ancora] {b} [al (risultato|totale)]`,
      `${increase} {a} ${OF} {b:amount}`,
      `${increase} [${it}] ${OF} {b:amount}`,
      `{a} (aumentat|incrementat|maggiorat)(o|a|i) ${OF} {b:amount}`,
      '(quanto (fa|fanno)|insieme|in (tutto|totale)) {a:number} (e|ed) {b:number}',
      '{a:number} (e|ed) {b:number} ([quanto] (fa|fanno)|sommati|[messi] (insieme|assieme)|[quanto (è|viene)] in (tutto|totale))',
    ],
    'a−b': [
      `${subtract} {b} (${FROM}|${TO}) {a}`,
      `${subtract} {a} (meno|-) {b}`,
      `${subtract} {b:percent} di ${DISCOUNT} (${FROM}|${TO}|${ON}) {a}`,
      `${subtract} [lo|uno] ${DISCOUNT} ${OF} {b:percent} (${FROM}|${TO}|${ON}) {a}`,
      `(${FROM}|${TO}) {a} ${subject} ${subtract} {b:percent} di ${DISCOUNT}`,
      `${subject} ${subtract} {b:percent} di ${DISCOUNT}`,
      `${subtract} (${FROM}|${TO}) {a} {b}`,
      `(${FROM}|${TO}) {a} ${subject} ${subtract} {b}`,
      `${subject} ${subtract} [altri|ancora] {b} [(dal|al) (risultato|totale)]`,
      `${decrease} {a} ${OF} {b:amount}`,
      `${decrease} [${it}] ${OF} {b:amount}`,
      `{a} (diminuit|ridott|scontat|ribassat)(o|a|i) (${OF}|al) {b:amount}`,
      `{b} (sottratt|tolt)(o|a|i) (${FROM}|${TO}) {a}`,
    ],
    'a×b': [
      `${multiply} {a} (per|con) {b}`,
      `${subject} ${multiply} [${it}] per {b}`,
      '{a} e {b} moltiplicati',
      '{b:percent} (di questo|del (risultato|totale))',
      '{b:fraction} (di questo|del (risultato|totale))',
    ],
    'a÷b': [
      `${divide} {a} (per|in|tra|fra|con|diviso) {b} ${shares}`,
      `${subject} ${divide} [${it}] (per|in|tra|fra) {b} ${shares}`,
      `{a} (divis(o|a|i) [per|in|tra|fra]|in|tra|fra) {b} ${SHARES}`,
      `{a} da (dividere|spartire) (per|in|tra|fra) {b} ${shares}`,
      'quante volte [ci] (sta|entra|è contenuto) {b} (in|nel) {a}',
      'quante volte {b} [ci] (sta|entra|è contenuto) (in|nel) {a}',
    ],
    a: [
      `${add} [insieme] [i numeri] {a:sum} [insieme]`,
      `${multiply} [i numeri] {a:product} [tra loro|insieme]`,
    ],
    'a^b': [
      `${raise} {a} (a|alla) [potenza [di]] {b}`,
      `${raise} {a} alla {b:ordinal} [potenza]`,
      `${raise} [${it}] (a|alla) [potenza [di]] {b}`,
      `${raise} [${it}] alla {b:ordinal} [potenza]`,
    ],
    'a^2': [`${raise} {a} al quadrato`, `${raise} al quadrato {a}`, `${raise} [${it}] al quadrato`],
    'a^3': [`${raise} {a} al cubo`, `${raise} al cubo {a}`, `${raise} [${it}] al cubo`],
    '√a': '[fai|estrai] [la] radice quadrata [di questo|del (risultato|totale)]',
    'a÷2': [
      `${conjugateAre('dimezz')} {a}`,
      `${conjugateAre('dimezz')} [${it}]`,
      `${divide} {a} a metà`,
      '{a} diviso a metà',
      '[la] metà (di questo|del (risultato|totale))',
      `${subtract} [la] metà (${OF}|${FROM}|${TO}) {a}`,
      '{a:number} meno la metà',
    ],
    'a×2': [`${conjugateAre('raddoppi|duplic')} {a}`, `${conjugateAre('raddoppi|duplic')} [${it}]`],
    'a×3': [`${conjugateAre('triplic')} {a}`, `${conjugateAre('triplic')} [${it}]`],
    'a×4': `${conjugateAre('quadruplic')} {a}`,
    'a×(1+b)': [
      `${increase} {a} ${OF} {b:fraction}`,
      `${increase} [${it}] ${OF} {b:fraction}`,
      `{a} (aumentat|incrementat|maggiorat)(o|a|i) ${OF} {b:fraction}`,
    ],
    'a×(1−b)': [
      `${decrease} {a} ${OF} {b:fraction}`,
      `${decrease} [${it}] ${OF} {b:fraction}`,
      `{a} (diminuit|ridott|scontat|ribassat)(o|a|i) (${OF}|al) {b:fraction}`,
    ],
    // The fraction may be an amount or a share of {a}. Both readings tie, so it is refused.
    'a−a×b': `${subtract} {b:fraction} (${FROM}|${TO}) {a}`,
    'a÷b×100': [
      '(che|quale) percentuale di {b} (è|rappresenta) {a}',
      '(che|quale) percentuale (è|rappresenta) {a} (di|su|rispetto a) {b}',
      '{a} (che|quale) percentuale è di {b}',
    ],
  };
}

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const subject = '[e|ma|e se|se] [io] [ne|mi|me ne|gli|gliene]';
  const remains = '[quant(o|i)|cosa] [mi|ne|me ne|ci] (resta[no]|rimane|rimangono|avanza[no])';
  const have = '(ho|avevo|hai|abbiamo|avevamo|parto da)';
  const spend =
    '(spend(o|i|iamo)|pag(o|hi|hiamo)|perdo|presto|regalo|do|uso|vendo|(ho|hai|abbiamo) (spes|pagat|pers|dat|usat)(o|i))';
  const receive =
    '(guadagno|ricevo|incasso|vinco|danno|regalano|arrivano|ho (guadagnat|ricevut|vint)(o|i))';
  const change =
    '(quanto (mi (danno|devono [dare]) di|ho di|è il|di) resto|quanto resto [mi (danno|spetta)]|[il] resto)';
  const note = '[una banconota da]';
  const total = '([quanto (fa|viene|pago)] in (tutto|totale)|quanto pago)';
  const apply = '((metti|mettere|applica[re])[mi|ci])';
  return {
    'a−b': [
      `${have} {a} ${subject} ${spend} {b}`,
      `(da|di|su) {a} [ne] ${spend} {b}`,
      `${spend} {b:number} (di|su|dei) {a:number} ${remains}`,
      `${remains} (di|da) {a} se [ne] ${spend} {b:number}`,
      `${remains} (di|da) {a} (con|dopo) {b:percent} di ${DISCOUNT}`,
      `${change} (di|da|su) {a:number} (se (spendo|pago|costa)|per una spesa di) {b:number}`,
      `pago con ${note} {a:number} (e (costa|spendo)|una spesa di|un conto di) {b:number} [${change}]`,
      `(pago|costa|spendo) {b:number} [e pago] con ${note} {a:number} [${change}]`,
      '[mi] manca[no] (a|da) {b} per (arrivare a|fare) {a}',
      'manca[no] da {b} a {a}',
      `{a} [e|se] (c'è|mi fanno|ho|ha) {b:percent} di ${DISCOUNT}`,
      `{a} [e|se] (c'è|mi fanno|ho|ha) (lo|uno) ${DISCOUNT} ${OF} {b:percent}`,
      `{a} [è] in (saldo|offerta|sconto) (${TO}|${OF}|con) {b:percent}`,
      `(applica[re|mi|ci]|fa(i|mmi)) {b:percent} di ${DISCOUNT} (${TO}|${ON}) {a}`,
      `(applica[re|mi|ci]|fa(i|mmi)) (lo|uno) ${DISCOUNT} ${OF} {b:percent} (${TO}|${ON}) {a}`,
    ],
    '?': [
      // The operator may apply to the second amount or to the sum.
      '{a:number} euro e {b:number} euro (per|x|*|diviso|/) {c}',
    ],
    'a+b': [
      `${have} {a} ${subject} ${receive} [altri] {b} [in più]`,
      `{a} [e|se] (lascio|lasciamo) {b:percent} di mancia ${total}`,
      `{b:percent} (di|d') ${SURCHARGE} ${ON} {a} ${total}`,
      `${apply} {b:percent} (di ${SURCHARGE}|in più) (${TO}|${ON}) {a}`,
      `${apply} [un[a]|l'] ${SURCHARGE} (${OF}|${TO}) {b:percent} (${TO}|${ON}) {a}`,
      `ricaric(a|are|o) [${OF}] {b:percent} (${ON}|${TO}) {a}`,
      `ricaric(a|are) {a} ${OF} {b:percent}`,
      `{a} (ivat(o|a|i) ${TO}|(ricaricat|rincarat)(o|a|i) ${OF}) {b:percent}`,
      '(metti|metto|mettiamo|mettendo) (insieme|assieme) {a} (e|con) {b}',
      '{a:number} euro e {b:number} euro',
    ],
    'a×b':
      "{a:number} (articoli|biglietti|pezzi|pacchi|bottiglie|scatole|pizze|caffè|persone) (a|da) {b:number} [l'uno|l'una]",
    'a÷b': [
      `(siamo|eravamo) [in] {b:number} [${SHARES}] [e] (il conto (è|era) [di]|sono|dobbiamo (pagare|dividere)|abbiamo speso) {a}`,
      `{a} [e] (siamo|eravamo) [in] {b:number} [${SHARES}]`,
      '{a} (in|tra|fra) {b:number} (quanto [fa|viene|è|paghiamo] a testa)',
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    "oh|ah|ehi|hey|ehilà|uè|aò|ahò|beh|be'|boh|mah|uffa|ops|mamma mia|cavolo|caspita|accidenti|ecco|dai|su dai|forza|avanti|vabbè|va (bene|be')|sì|ok[ay]|perfetto|ottimo|mo'",
    'ciao|salve|buongiorno|buonasera|sent(i|a)|ascolt(a|i)[mi]|guard(a|i)|aspett(a|i)|aspè|scus(a|i|ami|ate)|perdonami',
    "calcolatrice|sayquals|siri|google|raga|ragazz(o|a)|fra'|frate|fratello|bro|zio|bell(o|a)|car(o|a)|tesoro|amore|gioia|capo|amic(o|a)|mi(o|a)|mamma|papà|nonn(o|a)|prof|signor(e|a)|figliolo",
    // Discourse words and politeness.
    'allora|dunque|quindi|cioè|insomma|comunque|niente|bene|ma|però|ora|adesso|già|pure|anche|invece|intanto|poi|qui|qua|così|proprio|magari|forse|in pratica|a proposito|per (caso|curiosità|esempio|sicurezza)|secondo (te|lei)|di nuovo|ancora|un momento',
    "al volo|subito|veloce[mente]|rapidamente|in fretta|a mente|esattamente|precisamente|di preciso|circa|all'incirca|più o meno|solo|soltanto|semplicemente",
    'gentilmente|cortesemente|(ti|la) (prego|ringrazio)|grazie [mille|tante]|per me|please|se (puoi|può|riesci|possibile|non (ti|le) dispiace)|sii gentile',
    'in (totale|tutto)|alla fine|complessivamente|a (testa|persona)|ciascun(o|a)|ognun(o|a)|cadaun(o|a)|per (ciascuno|persona)|pro capite',
    // Questions, pronouns and verbs.
    "[a] quant(o|i|e|a)|quant'|qual[e|i] [numero]|[a] [che] (cosa|cos')|che [numero]|come|io|tu|lei|te|mi|ti|ci|si|me (lo|la|ne)|ne|questo",
    'fa|fanno|far(à|ebbe|anno|ebbero)|faccia|faceva|è|sono|era|sia|essere|sar(à|ebbe|anno|ebbero)|dà|danno|vien(e|i) [fuori]|vengono|venire|verr(à|ebbe)|esce [fuori]|vale|risulta|equivale [a]|corrisponde [a]|ammonta [a]|uguale [a]|diventa[no]',
    'cost(a|ano|erà|erebbe|ava)|viene a costare|(lo|la|li|le) pago|pag(o|a|are|hiamo|herò|herei)|spend(o|iamo)|tocca|ottengo|ottien(i|e)|otteniamo|ho|abbiamo|avrò|succede',
    'puoi|può|potr(esti|ebbe|ei)|posso|riesci|vuoi|voglio|vorrei|volevo|dev(o|e)|dobbiamo|dovrei|piacerebbe|serve|servirebbe|chied(o|evo|ere|erti)|sai|sa|sapr(esti|ebbe)|(lo|la) sai|sapere|conosc(i|ere)|ricordi|capire|vediamo|vedi|vedere',
    'dimmi|dicci|dica|dici|dire|dirmi|diresti|dimmelo|dammi|dia|dare|darmi|mostra[mi]|mostrarmi|ricordami|fammi|fai|fare|farmi|faresti|facciamo|faccio|aiut(a|i|are|ar|eresti)[mi|ci]',
    '([ri]calcol(a|i|o|are|ar|iamo|eresti)|risolv(i|a|o|ere|er)|trov(a|i|are|ar)|determina[re]|esegui[re]|svolgi|controll(a|i|are|ar)|verific(a|hi|are)|conta)[mi|ci|lo|melo]',
    "[il|la|l'|un|una] [nuovo] (risultato|risposta|soluzione|valore|totale|prezzo|importo) [esatt(o|a)|finale|totale|da pagare]",
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    'ragazz(i|e)|se|quando|dopo|mettiamo|metti che|poniamo|supponiamo|immagina|(estrai|prendi|prendo|tira fuori)[mi]|riesci a|riusciresti a|prova a|sto (cercando di|provando a)|bisogno (di|che|del|della)|possibile|(così|tanto) gentile da|sei (capace|in grado) di',
    "[una|un'altra] (domanda|domandina|cosa|curiosità) [veloce]|un (dubbio|favore|piacere)|(il|la) (favore|piacere|cortesia) di|togli[mi] (una curiosità|un dubbio)|non (so|[mi] ricordo [più|mai])|idea di|per i compiti",
    'aiut(a|i|are|ar|eresti)[mi|ci] (a|con)|[un] aiuto con|una mano [a|con]|rispondi [a]',
    `[il|la|un|una] (risultato|risposta|soluzione|valore|totale) [esatt(o|a)] (${OF}|${TO}|per)`,
    `[il|la|l'|quest(o|a|')|un[a]|sto] [seguente] (calcolo|conto|conticino|operazione|equazione|problema|espressione) [matematic(o|a)|di matematica] [${OF}]|questa (somma|addizione|sottrazione|moltiplicazione|divisione)`,
    "[il|lo|la|l'|le|un[a]|il mio|quest(o|a)] (prezzo|conto|bolletta|fattura|affitto|stipendio|budget|articolo|cena|maglia|maglione|giacca|cappotto|vestito|pantaloni|scarpe|borsa|telefono) [è|era] [di|da]",
    "di' un po'",
  ];
}

function createClosings(): Forms {
  return [...createNeutralWords(), 'da pagare|in tasca|alla romana'];
}

export function createItalianTable(): WordTable {
  const bracket = '[la|una] (parentesi [tonda]|tonda)';
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'più|(sommat|aggiunt|addizionat)(o|a|i) (a|ad|al|con)',
      subtract: 'meno',
      multiply: 'per|volte|moltiplicat(o|a|i) [per|con]',
      divide: 'divis(o|a|i) [per|in|tra|fra]|fratto|su',
    },
    openParentheses: [
      `(apr(i|o|ire|iamo|a)|aperta|inizio) ${bracket}`,
      'parentesi [tonda] [aperta]',
    ],
    closeParentheses: [
      `(chiud(i|o|ere|iamo|a)|chiusa|fine) ${bracket}`,
      'parentesi [tonda] chiusa',
    ],
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'e|poi|dopo|quindi|ora|adesso|infine|questo|[il] tutto|(il|al|dal) (risultato|totale)',
    listJoiners: 'e|ed',
    articles: "il|lo|la|l'|[il] numero",
    currencies: {
      // With the joiner in the name, "2 euro e 60" is one amount.
      '€': '[di] euro|euro e|euri|eur',
      $: '[di] dollar(o|i)',
      '£': '[di] sterlin(a|e)',
      CHF: 'franc(o|hi)|chf',
    },
    fillers:
      "ehm|uhm|mm|mmm|eh|ehh|tipo|diciamo|praticamente|per (favore|piacere|cortesia)|un (po'|attimo|attimino)",
    remainderWords: 'resta[no]|rimane|rimangono|avanza[no]',
    leadIns: createLeadIns(),
    closings: createClosings(),
    examples: [
      { category: 'basic', transcript: '12 per 7', expression: '12×7' },
      { category: 'basic', transcript: 'sottrai 18 da 250', expression: '250−18' },
      { category: 'basic', transcript: 'quanto fa 3 milioni diviso 12', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 virgola 9 per 3 più 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: 'il 15 per cento di 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 più il 22 per cento', expression: '200+22%' },
      { category: 'percent', transcript: '60 scontato del 25 per cento', expression: '60−25%' },
      { category: 'power', transcript: '9 al quadrato', expression: '9^2' },
      { category: 'power', transcript: '2 alla decima', expression: '2^10' },
      { category: 'root', transcript: 'radice quadrata di 169', expression: '√169' },
      { category: 'root', transcript: 'radice cubica di 64', expression: '3√64' },
      { category: 'fraction', transcript: 'due terzi di 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'uno e mezzo per 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'aperta parentesi 4 più 5 chiusa parentesi per 3',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 più 5, il tutto diviso 3', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'per 4', expression: '×4' },
      { category: 'continuation', transcript: 'dividi il risultato per 2', expression: '÷2' },
    ],
    contextualStrings: [
      'più',
      'meno',
      'per',
      'diviso',
      'moltiplicato per',
      'fratto',
      'virgola',
      'per cento',
      'di sconto',
      'al quadrato',
      'al cubo',
      'elevato a',
      'alla seconda',
      'radice quadrata di',
      'radice cubica di',
      'aperta parentesi',
      'chiusa parentesi',
      'somma',
      'aggiungi',
      'sottrai',
      'moltiplica',
      'dividi',
      'la metà di',
      'il doppio di',
      'un terzo',
      'un quarto',
    ],
    speech: {
      negative: 'meno {value}',
      approximate: 'circa {value}',
      decimal: '{integer} virgola {fraction}',
      longNumber: 'un numero di {count} cifre, che inizia con {digits}',
    },
  };
}
