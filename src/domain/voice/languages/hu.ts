import { createUnitFractions, groupForms, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// Case endings. Diacritics are folded, so -hoz also matches -höz.
const ACCUSATIVE = '-(t|at|et)';
const DATIVE = '[-(nak|nek)]';
const ALLATIVE = '-(hoz|hez)';
const ELATIVE = '-(ból|ből)';
const INSTRUMENTAL = '-[v|m|t|c|z|sz|n|r|d|l|k|gy](al|el)';
const SUPERESSIVE = '-(n|on|en)';
const SUBLATIVE = '-(ra|re)';
const POSSESSIVE = '-(a|e|ja|je)';
const TIMES = '-(szor|szer)';
const ARTICLE = '[a|az]';
// An auxiliary verb stands between a preverb and its infinitive: össze *tudod* adni.
const AUXILIARY = '(tud(od|ja|nád|ná|sz|nál)|szeretné(m|k)|akar(om|ok)|kell[ene]|kéne)';
const DISCOUNT =
  '[-os] ([ár](kedvezmén|engedmén)(y|yt|nyel|ye)|leárazás[sal]|akció[val|ban]|árcsökkenés[sel]) [után]';
const SURCHARGE =
  '[-os] (áf(a|át|ával)|adó[t|val]|borravaló[t|val]|jatt[al|ot]|felár[ral|at]|kamat[tal|ot]|szervizdíj[jal|at]|haszon[nal]|hasznot|árrés[sel|t]|[ár|fizetés|bér]emelés[sel]|drágulás[sal]) [után|együtt]';

/** Returns `units` with the compounds for 11 to 29, which use the stems tizen- and huszon-. */
function addCompounds(units: FormsByValue): FormsByValue {
  const compounds = Object.entries(units).map(([value, forms]) => ({
    [10 + Number(value)]: `tizen${groupForms(forms)}`,
    [20 + Number(value)]: `huszon${groupForms(forms)}`,
  }));
  return mergeForms(units, ...compounds);
}

function createNumbers(): NumberTable {
  // Each value lists the stems that precede an ending: hárm-at, eggy-el, kett-edik, hús-szor.
  const units = {
    1: 'egy|eggy',
    2: 'kettő|két|kett',
    3: 'három|hárm',
    4: 'négy|néggy',
    5: 'öt',
    6: 'hat',
    7: 'hét',
    8: 'nyolc',
    9: 'kilenc',
  };
  const denominators = {
    3: 'harmad',
    4: 'negyed',
    5: 'ötöd',
    6: 'hatod',
    7: 'heted',
    8: 'nyolcad',
    9: 'kilenced',
    10: 'tized',
    12: 'tizenketted',
    15: 'tizenötöd',
    16: 'tizenhatod',
    20: 'huszad',
    30: 'harmincad',
    40: 'negyvened',
    50: 'ötvened',
    100: 'század',
    1000: 'ezred',
    1e6: 'milliomod',
  };
  const unitFractions = createUnitFractions(denominators);
  return {
    cardinals: mergeForms(addCompounds(units), {
      0: 'nulla|zéró',
      1.5: 'másfél',
      10: 'tíz',
      20: 'húsz|hús',
      30: 'harminc',
      40: 'negyven',
      50: 'ötven',
      60: 'hatvan',
      70: 'hetven',
      80: 'nyolcvan',
      90: 'kilencven',
    }),
    scales: {
      100: 'száz',
      1000: 'ezer|ezr|ezres|rugó|rongy',
      1e6: 'millió|milla|misi',
      1e9: 'milliárd',
      1e12: 'billió',
      1e15: 'billiárd',
      1e18: 'trillió',
    },
    decimalPoints: 'egész|[tizedes] (vessző|pont)',
    negativeSigns: 'mínusz|negatív',
    ordinals: { 1: 'első', 2: 'második' },
    ordinalSuffixes: '[a|e|o]dik',
    denominators: { ...denominators, 2: 'ketted', 1e4: 'tízezred', 1e5: 'százezred' },
    fractions: { ...unitFractions, '1/2': 'fél' },
    mixedNumberJoiners: 'és|egész [és]',
    currencySubunits: '(cent|fillér)[et|t|tel|rel]',
  };
}

/**
 * Returns the patterns for `{a}` followed by `possession`, which starts with a slot. Without the
 * dative ending `{a}` must be a number, or "száz kétszerese" would be the last result times 102.
 */
function createPossessives(possession: string): string[] {
  return [`{a} -(nak|nek) ${ARTICLE} ${possession}`, `{a:number} ${ARTICLE} ${possession}`];
}

function createTerms(): PatternsByFormula {
  const owner = `${DATIVE} ${ARTICLE}`;
  const numbers = '[számok]';
  const moreThan = '(több|nagyobb) mint';
  const lessThan = '(kevesebb|kisebb) mint';
  return {
    'a^2': [
      `{a} ${ARTICLE} négyzet[en]`,
      `{a} ${owner} négyzete`,
      `{a} ${ARTICLE} négyzetre emelve`,
    ],
    'a^3': [`{a} ${ARTICLE} köbön`, `{a} ${owner} köbe`, `{a} ${ARTICLE} köbre emelve`],
    'a^b': [
      `{a} (a|az) {b:ordinal} (${SUPERESSIVE}|hatványon|hatványra emelve)`,
      `{a:number} {b:ordinal} (${SUPERESSIVE}|hatványon|hatványra emelve)`,
      `{a} (a|az) {b:number} (${SUPERESSIVE}|hatványon|hatványra emelve)`,
      ...createPossessives('{b:ordinal} hatványa'),
      '{a} (hatvány|hatványozva) {b}',
    ],
    'a^(−b)': `{a} ${ARTICLE} mínusz {b:ordinal} (${SUPERESSIVE}|hatványon|hatványa)`,
    '√a': [
      '[négyzet]gyök [alatt] {a}',
      `{a} ${owner} [négyzet]gyöke`,
      '{a} [a] [négyzet]gyök alatt',
    ],
    '3√a': ['köbgyök [alatt] {a}', `{a} ${owner} köbgyöke`],
    'b√a': ['{b:ordinal} gyök [alatt] {a}', ...createPossessives('{b:ordinal} gyöke')],
    'a%': '{a} százalék',
    'b×a': [
      ...createPossessives(`{b:percent} ${POSSESSIVE}`),
      `{a} -(nak|nek) ${ARTICLE} {b:percent}`,
      ...createPossessives(`{b:fraction} (${POSSESSIVE}|része)`),
      `{b:percent} ${POSSESSIVE} {a} [-(nak|nek)]`,
      `{b:fraction} (${POSSESSIVE}|része) {a} -(nak|nek)`,
      `{b:percent} {a} ${ELATIVE}`,
      `{a} ${ELATIVE} {b:percent}`,
      ...createPossessives('{b:percent} -os (áfája|kamata|adója)'),
    ],
    'a×b': [
      ...createPossessives('{b:number} -(szorosa|szerese)'),
      `{b:number} ${TIMES} (annyi|több) mint {a}`,
      '{a:number} (darab|db|jegy|csomag|üveg|doboz|adag|sör|kávé) (darabja|darabonként|egyenként) {b:number}',
      '{a:number} (darab|db) {b:number} -(os|es|as)',
    ],
    'a+b': [
      `{b} ${INSTRUMENTAL} ${moreThan} {a}`,
      `{a} -(nál|nél) {b} ${INSTRUMENTAL} (több|nagyobb)`,
      `{a} (plusz|meg) {b:percent} ${SURCHARGE}`,
      `{a:number} {b:percent} ${SURCHARGE}`,
    ],
    'a−b': [
      `{a} (és|meg) {b} ${numbers} ${owner} különbsége`,
      `{b} ${INSTRUMENTAL} ${lessThan} {a}`,
      `{a} -(nál|nél) {b} ${INSTRUMENTAL} (kevesebb|kisebb)`,
      `{a} (mínusz|${ELATIVE}) {b:percent} ${DISCOUNT}`,
      `{a:number} {b:percent} ${DISCOUNT}`,
      `{b:percent} ${DISCOUNT} {a} (${ELATIVE}|${SUBLATIVE})`,
    ],
    '|a−b|': [
      '{a} és {b} (közötti|közti) különbség',
      '{a} és {b} között [a] különbség',
      'különbség {a} és {b} között',
    ],
    'a÷b': [
      `{a} és {b} ${numbers} ${owner} (hányadosa|aránya)`,
      ...createPossessives('{b:ordinal} része'),
    ],
    a: [
      'zárójelben {a:sum}',
      `{a:sum} ${numbers} ${owner} összege`,
      `{a:product} ${numbers} ${owner} szorzata`,
      // The accusative -öt is not a particle, since it is also the number 5.
      '{a:number} -öt',
      '{a:percent} -ot',
      '{a:fraction} -ot',
    ],
    '(a+b)÷2': `{a} és {b} ${owner} (átlaga|számtani közepe)`,
    'a÷2': [`{a} ${owner} fele`, 'fele {a} -(nak|nek)', '{a} (felezve|megfelezve)'],
    'a×2': [
      `{a} ${owner} duplája`,
      '(duplája|kétszerese) {a} -(nak|nek)',
      'dupla {a}',
      '{a} [meg]duplázva',
    ],
    'a×3': [`{a} ${owner} triplája`, '{a} [meg]triplázva'],
    'a×12': '{a:number} tucat',
    '6': 'fél tucat',
    '1÷a': `{a} ${owner} reciproka`,
  };
}

/**
 * Returns the word orders of a verb with two arguments, `first` and `second`, and those without
 * `first`, which continue the calculation.
 */
function createClauses(verb: string, first: string, second: string, result: string): string[] {
  return [
    `${verb} ${first} ${second}`,
    `${verb} ${second} ${first}`,
    `${first} ${verb} ${second}`,
    `${first} ${second} ${verb}`,
    `${second} ${verb} ${first}`,
    `${verb} [${result}] [még] ${second}`,
    `${result} ${verb} ${second}`,
  ];
}

function createCommands(): PatternsByFormula {
  const result = '(ezt|azt|az (eredményt|egészet))';
  const add = `((adj|add|adjon|adja|adjunk|adjuk|adok|adunk|adsz|adom|adnál) [hozzá]|(tegyél|tedd|teszek|rakj|rakd|dobj|számolj) (hozzá|rá)|tegyél|(hozzá|rá)(teszek|teszünk|teszem|rakok|jön|tenni|számolok)|hozzáad[ok|om|unk|juk|sz|od|ni|va|nál|nád]|hozzá ${AUXILIARY} adn(i|om|unk))`;
  const combine = `((add|adja|adjuk|adj) össze|összead[om|juk|od|ok|unk|ni|va|nád|ná]|összegezd|össze ${AUXILIARY} adn(i|om|unk))`;
  const subtract = `((vonj|vond|vonjon|vonja|vonjunk|vonjuk) [ki|le]|(vegyél|vedd|végy|vegyünk|vegyen) (el|le|ki)|(le|el)(jön|megy)|(le|ki|el)vesz(ek|em|ünk)|(ki|le)von[ok|om|unk|juk|sz|od|ni|va|nál|nád]|elve(szek|szünk|szel|nni)|(ki|le) ${AUXILIARY} vonn(i|om|unk))`;
  const multiply = `((szorozd|szorozz|szorozza|szorozzuk) [meg|össze|be]|[meg|össze|be]szor(zom|zod|ozzuk|ozni|zok|zunk|oznád|ozná|ozom|ozod|oznál)|(meg|össze)(szorozva|${AUXILIARY} szorozn(i|om|unk)))`;
  const divide = `((oszd|osszad|ossz|ossza|osszuk) [el|fel|szét]|[el|szét|fel]oszt(om|od|juk|ani|ok|unk|anád|aná)|elosztva|el ${AUXILIARY} osztan(i|om|unk))`;
  const increase = '((növeld|növelje|növeljük|emeld) [meg]|[meg]növel(ve|em|ni))';
  const decrease = '(csökkent(sd|se|sük|ve|em|eni) [le])';
  const raise = '(emeld|emelje|emeljük|emelni)';
  const extract = '(vonj|vond|vonjon|vonjunk)';
  // A longer operand could end in another operator's ending: "36 osztva 6-tal osztva 2-vel".
  const instrument = `{b:number} ${INSTRUMENTAL}`;
  const percentage = `{b:percent} ${INSTRUMENTAL}`;
  const parts = '{b} ([egyenlő] (részre|részletre)|-felé)';
  return {
    'a+b': [
      ...createClauses(add, `{a} ${ALLATIVE}`, '{b}', '(ehhez|ahhoz|az eredményhez)'),
      ...createClauses(increase, '{a}', instrument, result),
      ...createClauses(increase, '{a}', percentage, result),
      `${combine} {a} ${instrument}`,
      `{a} (és|meg) {b} (${combine}|együtt|összesen)`,
      '{a:number} és {b:number}',
      '{a} (és|meg) (még|hozzá [még]) {b:number}',
      `{a} ${SUBLATIVE} ${add} {b}`,
      `${add} {a} ${SUBLATIVE} {b}`,
      `${add} {b} {a} ${SUBLATIVE}`,
    ],
    'a−b': [
      ...createClauses(subtract, `{a} ${ELATIVE}`, '{b}', '(ebből|abból|belőle|az eredményből)'),
      ...createClauses(decrease, '{a}', instrument, result),
      ...createClauses(decrease, '{a}', percentage, result),
      `{a} ${ELATIVE} {b:number}`,
      `mennyivel (több|nagyobb) {a} mint {b}`,
      `mennyivel (kevesebb|kisebb) {b} mint {a}`,
      'mennyivel (több|nagyobb) {a} {b} -(nál|nél)',
      `(hiányzik|kell) {b} (${ELATIVE}|${ALLATIVE}|-tól) {a} (${ALLATIVE}|-ig)`,
    ],
    'a×b': [
      ...createClauses(multiply, '{a}', instrument, result),
      `{a} ${instrument} szorozva`,
      `${multiply} {a} {b} ${INSTRUMENTAL}`,
      `{a} és {b} ${multiply}`,
      `${multiply} {a:operand} meg {b}`,
      '{a:operand} meg {b:operand} (szorozd össze|összeszorozva)',
      `ennek ${ARTICLE} {b:percent} ${POSSESSIVE} [-t]`,
      `ennek ${ARTICLE} {b:fraction} ${POSSESSIVE} [-t]`,
    ],
    'a÷b': [
      ...createClauses(divide, '{a}', instrument, result),
      `${divide} {a} ${parts}`,
      `{a} ${divide} ${parts}`,
      `{a} ${instrument} osztva`,
      `${instrument} osztva {a}`,
      `${divide} {a} {b} ${INSTRUMENTAL}`,
      `{a} -(ban|ben) [hányszor van meg] (a|az) {b}`,
      `{a} -(ban|ben) {b} hányszor van meg`,
      'hányszor van meg {a} -(ban|ben) {b}',
      'hányszor (van meg|fér (bele|el)) {b} {a} -(ban|ben|ba|be)',
      '{b} hányszor (van meg|fér (bele|el)) {a} -(ban|ben|ba|be)',
      '{a} -(ban|ben) hányszor van meg {b}',
    ],
    a: [`${combine} {a:sum}`, `${multiply} {a:product}`],
    'a^b': [
      `${raise} {a} ${ARTICLE} {b:ordinal} (hatványra|${SUBLATIVE})`,
      `${raise} [${result}] ${ARTICLE} {b:ordinal} (hatványra|${SUBLATIVE})`,
    ],
    'a^2': [
      `${raise} {a} [a] négyzetre`,
      `${raise} [a] négyzetre {a}`,
      `${raise} [${result}] [a] négyzetre`,
    ],
    'a^3': [`${raise} {a} [a] köbre`, `${raise} [a] köbre {a}`, `${raise} [${result}] [a] köbre`],
    '√a': [
      `${extract} [négyzet]gyököt {a} ${ELATIVE}`,
      `{a} ${ELATIVE} ${extract} [négyzet]gyököt`,
    ],
    '3√a': `${extract} köbgyököt {a} ${ELATIVE}`,
    'a×(1+b)': `${increase} {a} {b:fraction} [${POSSESSIVE}] ${INSTRUMENTAL}`,
    'a×(1−b)': `${decrease} {a} {b:fraction} [${POSSESSIVE}] ${INSTRUMENTAL}`,
    'a÷2': ['felezd [meg|el] {a}', `felezd [meg|el] [${result}]`, 'ennek a fele'],
    'a×2': [
      '(duplázd|kétszerezd) [meg] {a}',
      `(duplázd|kétszerezd) [meg] [${result}]`,
      'ennek a (duplája|kétszerese)',
    ],
    'a×3': ['(triplázd|háromszorozd) [meg] {a}', `(triplázd|háromszorozd) [meg] [${result}]`],
    'a÷b×100': [
      'hány (százaléka|% -a) {a} {b} -(nak|nek)',
      'hány (százaléka|% -a) {b} -(nak|nek) {a}',
      '{a} hány (százaléka|% -a) {b} -(nak|nek)',
      '{b} -(nak|nek) hány (százaléka|% -a) {a}',
    ],
  };
}

/** Prices, shared bills and short narratives: "van 500 forintom és elköltök 120-at". */
function createMoneyCommands(): PatternsByFormula {
  const then = '[[és|de|ha|és ha|aztán] [ebből|abból|belőle]]';
  const question = '[mennyi [lesz|az]|mennyibe kerül]';
  const spend =
    '([el]költ(ök|ünk|öttem|öttünk)|[ki]fizet(ek|ünk|tem|tünk)|(el|oda)ad(ok|tam)|elment|(el|meg)(eszek|ettem)|vásárol(ok|tam))';
  const receive = '(kap(ok|tam|unk)|keres(ek|tem)|jön|jött)';
  const rise = '(drágul[t]|nő[tt]|emelked(ik|ett)|[meg|fel]emel(ik|ték)|drágább)';
  const fall = '(csökken[t]|olcsóbb|leáraz(va|ták|zák)|akciós)';
  const item = '[-(os|es|as)] [ár|termék|cipő|kabát|póló|számla|fizetés]';
  const people = '((ember|fő|személy|gyerek|barát) (re|ra|között|közt)|-felé)';
  const divide = '[[el|szét]oszt(va|juk|om|ani)|[el]osszuk|oszd el]';
  const perPerson =
    '(mennyi [jut|jön ki|az|lesz] (fejenként|egy (főre|emberre))|fejenként|mennyit fizet (egy ember|mindenki))';
  return {
    // A bill and a payment leave either change or a debt.
    '|a−b|': `${ARTICLE} (számla|ár[a]|végösszeg) {a} [volt] ${then} ${spend} {b}`,
    // Two payments may be a total, or a price and the money handed over.
    '?': `${spend} {a} ${then} [még] ${spend} {b}`,
    'a−b': [
      `{a} [-(om|em|m)] [van|volt] ${then} ${spend} [belőle] {b}`,
      `{a} ${ELATIVE} [ha] (${spend}|levonok|kivonok|elveszek) {b}`,
      `{a} ${ELATIVE} {b} (${spend}|levonása után)`,
      `${spend} {b} {a} ${ELATIVE}`,
      `{a} ${item} ${then} {b:percent} ${INSTRUMENTAL} ${fall}`,
      `{a} ${item} ${question} [és|van rá|és van rá] {b:percent} ${DISCOUNT}`,
      `{a} (${ELATIVE}|${SUBLATIVE}) [van|adj|kapok|vonj le|lejön] {b:percent} ${DISCOUNT}`,
      `(vonj le|adj) {b:percent} [-ot] ${DISCOUNT} {a} (${ELATIVE}|${SUBLATIVE})`,
      `(jár vissza|[a] visszajáró|kapok vissza) {a} ${ELATIVE} ha [a számla|fizetek] {b} [-(ba|be) kerül]`,
    ],
    'a+b': [
      `{a} [-(om|em|m)] [van|volt] [és|ha] ${receive} [még|hozzá|hozzá még] {b}`,
      `{a} ${item} ${then} {b:percent} ${INSTRUMENTAL} ${rise}`,
      `[nettó] {a} ${item} ${question} [plusz|meg|és] {b:percent} ${SURCHARGE}`,
      `{a} (${ALLATIVE}|${SUBLATIVE}) (adj [hozzá]|(tegyél|számolj|rakj) [rá]|jön [még]|rájön|plusz|még) {b:percent} ${SURCHARGE}`,
      `(adj [hozzá]|(tegyél|számolj|rakj) [rá]) {b:percent} ${SURCHARGE} {a} (${ALLATIVE}|${SUBLATIVE})`,
      `(adj [hozzá]|(tegyél|számolj|rakj) [rá]) {a} (${ALLATIVE}|${SUBLATIVE}) {b:percent} ${SURCHARGE}`,
    ],
    'a÷b': [
      `{a} ${divide} {b:number} ${people} ${divide}`,
      `(oszd|osszuk|ossza) (el|szét) {a} {b:number} ${people}`,
      `{a} [és] {b:number} -(an|en) (vagyunk|voltunk|fizetjük|dobjuk össze) [az|akkor] ${perPerson}`,
    ],
  };
}

/** Words that can stand on either side of the calculation. */
function createConversationWords(): string[] {
  return [
    // Greetings, interjections and discourse particles.
    'szia[sztok]|szevasz|szervusz|csá|cső|helló|hali|hé|hej|halló|üdv|jó (napot|reggelt|estét) [kívánok]|jaj|hú|hűha|aha|igen|nahát|hoppá',
    'oké|oksi|ok|jó|jól van|rendben|na|no|nos|szóval|tehát|akkor|és|de|most|amúgy|egyébként|apropó|ugye|hiszen|pedig|azért|itt|így|ugyan|tulajdonképpen',
    'basszus|a (francba|csudába)|istenem|várj[ál|unk|on]|[egy] pillanat|figyelj[en]|figyi|figyu|figyusz|nézd|nézzük|lássuk|hallod|idefigyelj|kíváncsiságból|a biztonság kedvéért',
    // Terms of address and politeness.
    'számológép|sayquals|siri|google|tesó[m]|tesa|haver[om]|öreg[em]|öcsém|főnök|barátom|ember|srácok|drágám|édesem|kedves[em|kém]|szívem|szivi|aranyo(m|skám)|angyalom|csillagom|bogaram|lelkem|gyermekem|kicsim|unokám|fiatalember|kisasszony|hölgyem|komám|cimbora|pajtás|mester|báty(ám|ó)|kincsem|[kis](fiam|lányom)|anya|apa|uram',
    '(kérlek|kérem) [szépen]|kér(ek|ném|nék)|(légy|legyen|lennél|lenne) [olyan] (szíves|kedves)|légyszi[ves]|lécci|léci|plíz|bocs[i|ánat]|elnézést|ne haragudj|ha (lehet|nem gond|megkérhetlek)',
    '[előre is] (köszönöm|köszi|kösz) [szépen]',
    // Manner.
    'gyorsan|hamar|azonnal|rögtön|sürgősen|pontosan|körülbelül|kb|nagyjából|úgy|fejben|megint|újra|ismét|még egyszer',
    'összesen|együtt|mindösszesen|összességében|végül|a végén',
    // Questions.
    'mennyi[t|vel|re|be|ért]|mennyi az annyi|hány|mi[t|vel]|mekkora|hogy[an]|az|ez|annyi [mint]|lesz|lenne|van|volt|egyenlő|jön [ki|össze]|kijön|jött ki|jut',
    'kap(ok|unk|sz|nék)|tesz [ki]|ad [ki]|kerül[t|ne]|fizet(ek|ünk|ni|nem|endő)|fejenként|egy főre|forint[ot|ba]|pénz[em]|te|maga|szerinted|azt|ezt',
    // Requests.
    `[ki|meg|el] ${AUXILIARY}|nem (tud(od|ja|nád|ná)|emlékszel|segít(esz|enél))|[nem] (tudom|emlékszem)|elfelejtettem|kíváncsi (vagyok|lennék)|érdekel[ne]|[meg]tudn(i|om)|[meg]kérdez(ni|em|hetem)|lehet[ne]`,
    '(mondd|mondja|mondjad|mutasd|áruld|írd) [meg|el|ki]|[meg|el]mond(ani|anád|aná|od|ja)|add meg',
    '(számol(d|j|jad|ja|juk|jon|junk)|számít(sd|sa|suk)) [ki]|[ki]számol(ni|nom|nád|ná|od|ja|nál|om)|[ki]számít(ani|anom|anád|aná|od)|ellenőriz(d|ze|zük|ni|néd)',
    'oldd meg|[meg]oldani|határozd meg|keresd meg|nézd meg|nézzük meg|segít(s|sen|eni|enél|ene|esz)|[egy] [gyors] kérdés[em]',
    '[a|az] ([vég]eredmény[e|t|ét]|válasz[t]|megoldás[a|t|át]|érték(e|ét)|[új|végső] ár[a]|végösszeg)',
  ];
}

export function createHungarianTable(): WordTable {
  const bracket = 'zárójel[et]';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: true,
    numbers: createNumbers(),
    operators: {
      add: 'plusz [még]|meg|hozzáadva|összeadva',
      subtract: 'mínusz|(ki|le)vonva',
      multiply: `${TIMES}|[meg|be]szorozva`,
      divide: '[el]osztva|per|törve',
    },
    openParentheses: `[nyitó|kezdő|bal|nyisd [ki|meg] a|nyiss] ${bracket}|${bracket} (nyit[va|ás]|kinyit|megnyit[ása]|kezdete)`,
    closeParentheses: `[[be]záró|csukó|jobb|zárd [be] a] ${bracket}|${bracket} ([be]zár[va|ás|ása]|[be]csuk[va]|vége)`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors: 'és|majd|aztán|azután|utána|most|végül|ez|mindez|az egész|az eredmény|egyenlő',
    listJoiners: 'és',
    articles: 'a|az',
    particles: `${ACCUSATIVE}|${INSTRUMENTAL}`,
    currencies: {
      Ft: 'forint[ot|om|unk|os]|ft|huf',
      '€': 'euró[m|s]',
      $: 'dollár[om|os]|dolcsi',
      RON: 'lej[em]',
      '£': 'angol font',
    },
    fillers:
      'öö[ö][ö]|ő[h]m|hm[m]|mmm|izé|ugye|már|csak|is|vajon|nekem|nekünk|kérlek|légyszi|gyorsan',
    // "Hát" alone and "egy" are omitted: they match the numbers 6 and 1.
    leadIns: [
      ...createConversationWords(),
      'ó|ja|én|ön|ha|hogyha|amikor|mondjuk|tegyük fel|például|-e|vedd|nálam|hát (akkor|ez|az|mennyi|figyelj|szóval|lássuk|nézzük|nem tudom)',
      '[a|az] (eredmény[e|t|ét]|válasz[t]|megoldás[a|t]|értéke|kérdés|következő[t]|feladat[ot|ra|ban]|házi[ban]|matek[ban]|művelet[et|re]|problém(a|át|ára)|egyenlet[et|re]|kérdésre|számítás[t]|péld(a|át|ában)|ebben) [annak|ennek|arra|erre]',
      '[a|az] (számla|termék|cipő|kabát|póló|jegy|ebéd|vacsora|fizetés[em]|nyugdíj[am]|lakbér|albérlet|eredeti ár)',
    ],
    closings: [
      ...createConversationWords(),
      SUBLATIVE,
      `${DATIVE} [mennyi|mi] ${ARTICLE} (eredmény[e|t|ét]|érték(e|ét)|megoldás(a|át))`,
    ],
    remainderWords: '[meg]marad[t|na]',
    examples: [
      { category: 'basic', transcript: '12-szer 7', expression: '12×7' },
      { category: 'basic', transcript: 'vonj ki 18-at 250-ből', expression: '250−18' },
      { category: 'basic', transcript: 'mennyi 3 millió osztva 12-vel', expression: '3000000÷12' },
      { category: 'decimal', transcript: 'két egész öt tized meg 4', expression: '2.5+4' },
      { category: 'percent', transcript: '80-nak a 15 százaléka', expression: '15%×80' },
      { category: 'percent', transcript: '200 plusz 10 százalék', expression: '200+10%' },
      { category: 'percent', transcript: '60-ból 25 százalék kedvezmény', expression: '60−25%' },
      { category: 'power', transcript: '9 a négyzeten', expression: '9^2' },
      { category: 'power', transcript: '2 a tizenhatodikon', expression: '2^16' },
      { category: 'root', transcript: '169 négyzetgyöke', expression: '√169' },
      { category: 'root', transcript: '81 negyedik gyöke', expression: '4√81' },
      { category: 'fraction', transcript: '90-nek a kétharmada', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'másfélszer 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'zárójel 4 meg 5 zárójel bezárva szorozva 3-mal',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 meg 5, majd oszd el 3-mal', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'szorozva 4-gyel', expression: '×4' },
      { category: 'continuation', transcript: 'oszd el kettővel', expression: '÷2' },
    ],
    contextualStrings: [
      'plusz',
      'meg',
      'mínusz',
      'szorozva',
      'osztva',
      'per',
      'add össze',
      'vonj ki',
      'szorozd meg',
      'oszd el',
      'egész',
      'tized',
      'század',
      'százalék',
      'százaléka',
      'kedvezmény',
      'a négyzeten',
      'a köbön',
      'hatványa',
      'négyzetgyöke',
      'köbgyöke',
      'zárójel',
      'zárójel bezárva',
      'fele',
      'összege',
      'egyenlő',
    ],
    speech: {
      negative: 'mínusz {value}',
      approximate: 'körülbelül {value}',
      decimal: '{integer} egész {fraction}',
      longNumber: '{count} jegyű szám, az első számjegyei: {digits}',
    },
  };
}
