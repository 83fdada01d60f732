import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const DISCOUNT = '([o|un] (reducere[a]|discount[ul]|rabat))';
const SURCHARGE =
  '([un|o] (tva[ul]|tax(ă|e)|bacșiș|adaos [comercial]|dobândă|comision|majorare|mărire|creștere))';
const SHARES = '([de] (părți [egale]|persoane|oameni|inși|prieteni|copii|colegi))';

function createCardinals(): FormsByValue {
  const teenStems = {
    11: 'un',
    12: 'doi|două',
    13: 'trei',
    14: 'pai|patru',
    15: 'cinci|cin',
    16: 'șai|șase',
    17: 'șapte|șapti',
    18: 'opt|opti',
    19: 'nouă',
  };
  const tensStems = {
    20: 'două',
    30: 'trei',
    40: 'patru',
    50: 'cinci|cin',
    60: 'șai|șase',
    70: 'șapte',
    80: 'opt|ob',
    90: 'nouă',
  };
  return mergeForms(
    appendEndings(teenStems, 'sprezece|șpe|șpce'),
    // Fast speech contracts "douăzeci și cinci" to "douășcinci".
    appendEndings(tensStems, 'zeci|ș'),
    {
      0: 'zero',
      1: 'unu[l]|una|un|o',
      2: 'doi|două',
      3: 'trei',
      4: 'patru',
      5: 'cinci',
      6: 'șase',
      7: 'șapte',
      8: 'opt',
      9: 'nouă',
      10: 'zece',
    },
  );
}

function createNumbers(): NumberTable {
  const denominatorStems = {
    2: 'do',
    3: 'tre',
    4: 'pătr',
    5: 'cinc',
    6: 'șes',
    7: 'șept',
    8: 'opt',
    9: 'no',
    10: 'zec',
    11: 'unsprezec',
    12: 'doisprezec|douăsprezec',
    16: 'șaisprezec',
    20: 'douăzec',
    100: 'sut',
    1000: 'mi',
    1e6: 'milion',
  };
  const denominators = mergeForms(appendEndings(denominatorStems, 'im(e|i)'), {
    2: 'jumăt(ate|ăți)',
    4: 'sfert[uri]',
  });
  const scales = {
    100: 'sut(ă|e)',
    1000: 'mie|mii',
    1e6: 'milio(n|ane)|mil',
    1e9: 'miliard[e]|mld',
    1e12: '(tri|bi)lio(n|ane)',
    1e15: '(cvadri|catra)lio(n|ane)',
  };
  return {
    cardinals: createCardinals(),
    scales: allowPreposition(scales),
    tensJoiners: 'și',
    scaleJoiners: 'și',
    decimalPoints: 'virgulă|punct',
    negativeSigns: 'minus',
    ordinals: {
      1: 'întâi[a]',
      2: 'doua',
      4: 'patra',
      5: 'cincea',
      6: 'șasea',
      7: 'șaptea',
      9: 'noua',
      10: 'zecea',
      20: 'douăzecea',
      30: 'treizecea',
      40: 'patruzecea',
      50: 'cincizecea',
      100: 'suta',
    },
    ordinalSuffixes: 'a|[u]lea',
    denominators: allowPreposition(denominators),
    fractions: {
      '1/2': 'jumătate[a] [de]|jumate [de]|juma [de]|o jumătate de',
      '1/3': 'treimea',
      '1/4': 'sfert[ul] [de]|un sfert de',
      '3/4': 'trei sferturi de',
    },
    currencySubunits: '[de] (ban[i]|cen(t|ți)|eurocenți)',
    mixedNumberJoiners: 'și|(întreg|întregi) [și]',
    offsetsAfter: { '1/2': 'jumate|jumătate' },
  };
}

/** From 20 on, "de" stands between a number and its noun: douăzeci de mii. */
function allowPreposition(nouns: FormsByValue): FormsByValue {
  return Object.fromEntries(
    Object.entries(nouns).map(([value, forms]) => [value, `[de] ${groupForms(forms)}`]),
  );
}

function createTerms(): PatternsByFormula {
  const raised = '[ridicat[ă|e]] la';
  const root = '(radical[ul]|rădăcin(a|ii))';
  const of = '[din|de|a|al|pentru]';
  const between = '[dintre|între|lui|numerelor|(celor|acestor) (două|trei) numere|a|de]';
  const than = '(decât|ca|de)';
  return {
    'a^2': [`{a} ${raised} pătrat`, '{a} pătrat', `pătratul ${of} {a}`],
    'a^3': [`{a} ${raised} cub`, `cubul ${of} {a}`],
    'a^b': [
      `{a} ${raised} putere[a] [a|de] {b}`,
      `{a} ${raised} [puterea] [a] {b:ordinal}`,
      `{a} ${raised} a {b:ordinal} putere`,
      `{a} ${raised} a {b:number}`,
      '{a} (ridicat[ă] la|exponent|puterea) {b}',
      `puterea a {b:ordinal} ${of} {a}`,
    ],
    '√a': [`${root} [pătrat[ă|e]|pătratică] ${of} {a}`, '{a} sub radical'],
    '3√a': `${root} cubic[ă|e] ${of} {a}`,
    'b√a': [
      `${root} [de] (ordin[ul]|grad[ul]|indice) {b:number} (din|(a|al) lui) {a}`,
      `${root} de (ordin[ul]|grad[ul]) (al|a) {b:ordinal} ${of} {a}`,
      `${root} a {b:ordinal} ${of} {a}`,
    ],
    'a%': '{a} (la sută|[de] procent[e])',
    'a×b': [
      '{a:percent} [din|de|de la] {b}',
      '{a:fraction} (din|lui|a lui|numărului) {b}',
      `{a:percent} ${SURCHARGE} (din|la|pentru) {b}`,
      `(produsul|înmulțir(ea|ii)) ${between} {a} cu {b}`,
      `de {b:number} [de] ori (mai (mult|mare) ${than}|cât) {a}`,
      'de {a:number} [de] ori [câte] {b}',
    ],
    'a+b': [
      `cu {b:amount} mai (mult|mare) ${than} {a}`,
      `(suma|adun(area|ării)) ${between} {a} cu {b}`,
      `{a} (cu|plus) ${SURCHARGE} [de] {b:percent}`,
      `{a} (cu|plus) {b:percent} (${SURCHARGE}|în plus)`,
    ],
    'a−b': [
      `diferenț(a|ei) [lui|numerelor] {a:expression} și {b}`,
      'scăder(ea|ii) [lui] {b} din {a}',
      `cu {b:amount} mai (puțin|mic) ${than} {a}`,
      `{a} (cu|după|minus) ${DISCOUNT} [de] {b:percent}`,
      `{a} (cu|după|minus) {b:percent} ${DISCOUNT}`,
      `${DISCOUNT} [de] {b:percent} (din|la|pe|de la|pentru) {a}`,
      `{b:percent} ${DISCOUNT} (din|la|pe|de la|pentru) {a}`,
    ],
    '|a−b|': 'diferenț(a|ei) (dintre|între) {a:expression} și {b}',
    'a÷b': [
      `(câtul [împărțirii]|raportul|împărțir(ea|ii)) ${between} {a:expression} (și|la|cu) {b}`,
      `a {b:ordinal} parte ${of} {a}`,
      `de {b:number} [de] ori mai (puțin|mic) ${than} {a}`,
    ],
    a: [
      '(în|între) parantez(ă|e) {a:sum}',
      `(sum(a|ei)|totalul|adun(area|ării)) ${between} {a:sum}`,
      `(produsul[ui]|înmulțir(ea|ii)) ${between} {a:product}`,
    ],
    '(a+b)÷2': `media [aritmetică] [a] ${between} {a} și {b}`,
    'a÷2': '(jumătate|jumate) de {a:number}',
    'a×2': [`dublu[l] ${of} {a}`, '{a} dublat'],
    'a×3': [`triplu[l] ${of} {a}`, '{a} triplat'],
    'a×4': `cvadruplul ${of} {a}`,
    'a×12': ['{a:number} duzin(ă|i)', '{a:fraction} duzină'],
    '1÷a': `inversul ${of} {a}`,
  };
}

/** The imperative, subjunctive and present tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '((adun[ă|i|ăm|ați]|adaug[ă|i]|adăug(a|ăm|ați)) [mi])',
    subtract: '((scad[e|ă]|scazi|scăd(ea|em|eți)) [mi])',
    multiply: '((înmulț(ește|ești|esc|i|im|iți)|multiplic[ă|i|ați]) [mi])',
    divide: '((împart[e]|împarți|împărț(im|iți|ește)|divide|divizează) [mi])',
  };
}

function createCommands(): PatternsByFormula {
  const { add, subtract, multiply, divide } = createVerbs();
  const result = '(asta|totul|tot|rezultatul|-l)';
  const objectMarker = '[[-l] pe]';
  const toResult = '(la (asta|rezultat|total))';
  const fromResult = '(din (asta|rezultat|total))';
  const combine = `(${add}|însumează)`;
  const increase = '(măr(ește|iți|it|i)|crește[ți]|crescut|major(ează|at|ați))';
  const decrease = '(micșor(ează|at|ați)|redu[ce|s|ceți]|diminu(ează|at))';
  const raise = 'ridic[ă|i|ăm|ați]';
  return {
    'a+b': [
      `${add} {b} (la|peste) {a}`,
      `la {a} [dacă] [mai] ${add} {b}`,
      '{b} (adăugat|adunat) la {a}',
      `${add} ${toResult} {b}`,
      `${add} {b} ${toResult}`,
      `${combine} ${objectMarker} {a} cu {b}`,
      `${combine} [${result}] cu {b}`,
      '{a} și [cu] {b} (împreună|în total|la un loc|adunate|[cât] fac|cât face)',
      '{a} și cu {b}',
      `${increase} {a} cu {b:amount}`,
      `${increase} [${result}] cu {b:amount}`,
      '(cât (face|fac|e|este|dă|dau|iese)|în total|împreună|la un loc) {a:number} și [cu] {b:number}',
      `${add} {b:percent} ${SURCHARGE} (la|peste) {a}`,
      `${add} ${SURCHARGE} [de] {b:percent} (la|peste) {a}`,
      `${add} {b:percent} ${SURCHARGE}`,
      `${add} ${SURCHARGE} [de] {b:percent}`,
      `la {a} [dacă] [mai] ${add} {b:percent} [${SURCHARGE}]`,
    ],
    'a−b': [
      `${subtract} ${objectMarker} {b} (din|de la) {a}`,
      `din {a} [dacă] (${subtract}|iau|iei|luăm|sco(t|ți|atem|ate)) {b}`,
      `${subtract} {b:percent} ${DISCOUNT} (din|de la|la) {a}`,
      `${subtract} ${DISCOUNT} [de] {b:percent} (din|de la) {a}`,
      `${subtract} {b:percent} ${DISCOUNT}`,
      // "Fără" before a percentage or a fraction may mean a net price or a time of day.
      '{a} fără {b:number}',
      `${subtract} din {a:number} {b}`,
      '{b} scăzut[e] din {a}',
      '(ia|iau|iei|luăm|sco(t|ți|atem|ate)) {b:number} din {a}',
      `${subtract} ${fromResult} {b}`,
      `${subtract} {b} ${fromResult}`,
      `(${decrease}|${subtract}) {a} cu {b:amount}`,
      `(${decrease}|scăzut) [${result}] cu {b:amount}`,
      'cu cât (e|este) {a} mai mare (decât|ca) {b}',
      'cu cât (e|este) {b} mai mic (decât|ca) {a}',
    ],
    'a×b': [
      `${multiply} ${objectMarker} {a} cu {b}`,
      `${multiply} ${result} cu {b}`,
      `(${increase}|${multiply}) {a} de {b} [de] ori`,
      `(${increase}|${multiply}) [${result}] de {b} [de] ori`,
      `{b:percent} ${fromResult}`,
      `{b:fraction} ${fromResult}`,
    ],
    'a÷b': [
      `${divide} ${objectMarker} {a} (la|cu|în|prin|între) {b} [${SHARES}]`,
      `${divide} ${result} (la|cu|în|prin) {b}`,
      `${decrease} {a} de {b} [de] ori`,
      `${decrease} [${result}] de {b} [de] ori`,
      'de câte ori (intră|încape|se cuprinde) {b} în {a}',
    ],
    a: [`${combine} {a:sum}`, `${multiply} {a:product}`, 'extrage[ți] {a}'],
    'a^b': [
      `${raise} {a} la puterea [a] {b}`,
      `${raise} {a} la [puterea] a {b:ordinal}`,
      `${raise} [${result}] la puterea [a] {b}`,
      `${raise} [${result}] la [puterea] a {b:ordinal}`,
    ],
    'a^2': [`${raise} {a} la pătrat`, `${raise} la pătrat {a}`, `${raise} [${result}] la pătrat`],
    'a^3': [`${raise} {a} la cub`, `${raise} la cub {a}`, `${raise} [${result}] la cub`],
    'a÷2': [
      'înjumătăț(ește|iți) {a}',
      `înjumătăț(ește|iți) [${result}]`,
      `(${divide}|${decrease}) {a} (la|în|pe din) jumătate`,
      `(${divide}|${decrease}) [${result}] (la|în) jumătate`,
    ],
    'a×2': ['dubl(ează|ați) {a}', `dubl(ează|ați) [${result}]`],
    'a×3': ['tripl(ează|ați) {a}', `tripl(ează|ați) [${result}]`],
    'a×(1+b)': [`${increase} {a} cu {b:fraction}`, `${increase} [${result}] cu {b:fraction}`],
    'a×(1−b)': [
      `(${decrease}|${subtract}) {a} cu {b:fraction}`,
      `${decrease} [${result}] cu {b:fraction}`,
    ],
    'a÷b×100': [
      '(cât la sută|ce procent) (e|este|reprezintă|înseamnă) {a} din {b}',
      '(cât la sută|ce procent) din {b} (e|este|reprezintă|înseamnă) {a}',
      '{a} din {b} (cât la sută|în procente)',
    ],
  };
}

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const subject = '[și|dar|și dacă|dacă] [eu] [mai]';
  const have = '(am|aveam|ai|avem|am avut)';
  const spend =
    '(cheltui[esc|m|e]|dau|dai|plăt(esc|ești|im)|pierd|vând|împrumut|am (cheltuit|dat|plătit|pierdut))';
  const change = '([cât|ce] [e|este] rest[ul] [primesc|iau|îmi dă|am]|cât primesc (rest|înapoi))';
  const total = '([cât (face|fac|vine|iese|plătesc)] (în total|cu totul)|cât plătesc)';
  const apply = '(pun[e|em|eți|i]|pui|bag[ă]|aplic[ă|ăm])';
  return {
    'a−b': [
      'cât (e|este) {a:number} fără {b:number}',
      `${have} {a} ${subject} ${spend} {b}`,
      `din {a} [dacă] ${spend} {b}`,
      `${spend} {b:number} din {a:number}`,
      `rămân[e] din {a} (după|cu) ${DISCOUNT} [de] {b:percent}`,
      `rămân[e] din {a} (după|cu) {b:percent} ${DISCOUNT}`,
      `${change} (de la|din|la) {a:number} (dacă (plătesc|costă|am de plată)|pentru) {b:number}`,
      `(costă|plătesc|am de plată) {b:number} [și] ([plătesc] cu|dau) {a:number} ${change}`,
      `(plătesc cu|dau) {a:number} [și] (costă|face|pentru) {b:number} ${change}`,
      '(lipse(ște|sc)|mai (trebuie|e|este)) de la {b} până la {a}',
      `{a} [și|dacă] (am|are|primesc|îmi (face|dă)) {b:percent} ${DISCOUNT}`,
      `{a} [și|dacă] (am|are|primesc|îmi (face|dă)|la) ${DISCOUNT} [de] {b:percent}`,
      `${apply} {b:percent} ${DISCOUNT} (la|pe) {a}`,
      `${apply} ${DISCOUNT} [de] {b:percent} (la|pe) {a}`,
      '{a} [se] (ieftinește|ieftinit|reduce) cu {b:amount}',
    ],
    '?': [
      // A clock time.
      '(e|este) {a:number} (fără|și) {b:number}',
      // The operator may apply to the second amount or to the sum.
      '{a:number} ([de] (lei|leu)) și {b:number} ([de] (lei|leu)) (ori|x|*|împărțit la|/) {c}',
    ],
    'a+b': [
      `${have} {a} ${subject} (primesc|câștig|iau|am (primit|câștigat)) [încă] {b}`,
      `${apply} {b:percent} [${SURCHARGE}|în plus] (la|peste|pe) {a}`,
      `${apply} ${SURCHARGE} [de] {b:percent} (la|peste|pe) {a}`,
      'pun[e|em] {b:number} (la|peste) {a}',
      `la {a} [mai] ${apply} {b}`,
      `{b:percent} ${SURCHARGE} (la|din) {a} ${total}`,
      '{a} [se] (scumpește|scumpit|mărește) cu {b:amount}',
      '{a:number} ([de] (lei|leu)) și {b:number} ([de] (lei|leu))',
    ],
    'a×b':
      '{a:number} [de] (bucăți|bilete|pachete|sticle|cutii|persoane|rate) (a|la|de|cu) [câte] {b:number} [bucata]',
    'a÷b': [
      `{a} [împărți(t|ți|te)|de împărțit] (la|în|între|pentru) {b:number} ${SHARES}`,
      '{a} de împărțit (la|în|între) {b}',
      `{a} [și] suntem {b:number} [${SHARES}]`,
      `suntem {b:number} [${SHARES}] [și] (nota (e|este) [de]|avem de (plată|împărțit)) {a}`,
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    'ah|oh|of|aha|ei|hei|bă[i]|mă[i]|bre|vai|aoleu|mamă|na|no|ia|iaca|uite|hai[de|deți]|da|ok[ay]|bine|bun|gata|așa|stai|stați|auzi[ți]|ascultă|scuz(e|ă|ați)|pardon',
    "salut[are]|bună [ziua|seara|dimineața]|alo|servus|noroc|calculator[ule]|sayquals|siri|google|frate|frățioare|bro|coaie|boss|șefu[le]|vere|omule|prietene|măi omule|băiete|dragă|draga mea|dragul meu|puiule|maică|mami|tati|tată|nene|domnule|dom'le|doamnă",
    // Discourse words and politeness.
    'deci|păi|apăi|adică|dar|acum[a]|acu|atunci|apropo|totuși|oare|cumva|practic|de fapt|până la urmă|de exemplu|din nou|mai|aici|doar|numai|un (pic|moment)|oleacă|puțin|o clipă',
    'repede|rapid|repejor|iute|imediat|exact|mai exact|fix|aproximativ|cam|mulțumesc [frumos|mult|anticipat]|mersi [mult|frumos]|merci|please|dacă (poți|puteți|se poate)|(fii|fiți) (bun[ă]|amabil[ă]|drăguț[ă]|atent[ă])',
    'în (total|final)|la final|cu totul|de (persoană|căciulă|om)|[de|pentru] fiecare|fiecăruia',
    // Questions, pronouns and verbs.
    '[cu|la] cât[e|ă]|câți|care|ce|cum|asta|aia|îmi|mi|îți|ți|îl|se|ne|eu|tu|noi|să|ar|aș|ai|ați|va|vor',
    'face|fac|făcea|e|este|sunt|era|fi|fie|îi|i|dă|dau|ies[e]|iasă|ieși|vin[e]|veni|revine|rezultă|înseamnă|reprezintă|egal[ă] [cu]|ajung[e]|costă|plăt(esc|ește|im)|obțin[em|i]|am|avem|devine',
    'pot|poți|puteți|putea|ști(u|i|ți)|vreau|vrei|vrea|voiam|dori|doresc|trebui(e|a)|încearcă|întreb|crezi|văd|vezi|vedem|vedea',
    'spu(ne|neți|i)|zi|zici|zice[ți]|arată|arăți|dai|dați|afl[u|ă|i|ăm]|ajut(ă|a|i|ați)',
    'calcul(ează|ezi|ez|a|ați|ăm)|socot(ește|ești|i|iți)|rezolv[ă|i|ați]|găse(ște|ști)|determină|verific(ă|i|ați)|fă|faci|faceți|facem|efectuează',
    'rezultat[ul] [final]|răspuns[ul]|valoarea|soluți(a|e)|total[ul]|preț[ul] [final|nou]',
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    // Alone, "mie" (to me) and "nouă" (to us) are the numbers 1000 and 9.
    '(mi|îmi) și mie|(spu(i|ne)|zi[ci|ce]|calcul(ezi|a)|faci|face|dai|arăți) și mie|ne și nouă|(ajut(ă|a|i) [mă]) și pe mine [cu|la]',
    'și|iar|dacă|când|să (zicem|presupunem) [că]|că|nevoie [de]|ajut(ă|a|i|ați) [mă] (cu|la)|nu (mai știu|știu|țin minte)|am uitat|idee|o (întrebare|curiozitate|chestie) [rapidă|scurtă]|curio(s|asă)|pentru temă',
    'rezultat[ul] (pentru|la|lui|de la)|răspuns[ul] (pentru|la)|valoarea pentru|soluți(a|e) (pentru|la)',
    '[această|următo(area|rul)|un|o] (calcul[ul|ului]|operați(a|e|ei)|ecuați(a|e|ei)|problem(a|ei)|expresi(a|ei)|socoteala|întrebare)',
    '[un|o] (preț[ul]|nota [de plată]|factura|chiria|salariu[l]|pensia|buget[ul]|geacă|bluză|rochie|pantofi[i]|telefon[ul]) [e|este] [de]',
  ];
}

function createClosings(): Forms {
  return [...createNeutralWords(), 'de plată|de plătit|și care (e|este) rezultatul'];
}

export function createRomanianTable(): WordTable {
  const { add, subtract, multiply, divide } = createVerbs();
  const bracket = 'parantez(ă|e|ei)';
  const open = '(deschi(de|d|dem|deți|zi|să|s)|stângă)';
  const close = '(închi(de|d|dem|deți|zi|să|s)|dreaptă)';
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: `plus [încă]|[mai] ${add} [încă]|adunat[e] cu|și încă`,
      subtract: `minus|[mai] ${subtract} [încă]`,
      multiply: `[de] ori|(${multiply}|înmulțit[ă|e]|multiplicat) [cu]`,
      divide: `(${divide}|împărțit[ă|e]|divizat) [la|cu|în|prin]|supra|pe`,
    },
    openParentheses: `[se] [${open}] [o] ${bracket}|${bracket} ${open}`,
    closeParentheses: `[se] [${close}] ${bracket}|${bracket} ${close}`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'și|iar|dacă|apoi|după (aceea|aia|care)|acum|la final|totul|tot|asta|rezultatul|egal',
    listJoiners: 'și [cu]',
    articles: 'numărul[ui]|numerele|cifra|lui',
    currencies: {
      // With the joiner in the name, "6 lei și 50" is one amount.
      lei: '[de] (lei|leu|ron[i])|[de] (lei|leu) și',
      '€': '[de] euro[i]',
      $: '[de] dolar[i]',
      '£': '[de] lir(ă|e) [sterline]',
    },
    fillers: 'ăă[ă]|îî[î]|ăm|hm[m]|mm|gen|(te|vă) rog [frumos|mult]|pentru mine',
    remainderWords: 'rămân[e]|rămas|rămâi',
    leadIns: createLeadIns(),
    closings: createClosings(),
    examples: [
      { category: 'basic', transcript: '12 ori 7', expression: '12×7' },
      { category: 'basic', transcript: 'scade 18 din 250', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'cât fac 3 milioane împărțit la 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: 'doi virgulă cinci plus 4', expression: '2.5+4' },
      { category: 'percent', transcript: '15 la sută din 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 plus 10 la sută', expression: '200+10%' },
      { category: 'percent', transcript: '60 cu reducere de 25 la sută', expression: '60−25%' },
      { category: 'power', transcript: '9 la pătrat', expression: '9^2' },
      { category: 'power', transcript: '2 la puterea 16', expression: '2^16' },
      { category: 'root', transcript: 'radical din 169', expression: '√169' },
      { category: 'root', transcript: 'radical de ordinul 4 din 81', expression: '4√81' },
      { category: 'fraction', transcript: 'două treimi din 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'unu și jumătate ori 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'deschide paranteza 4 plus 5 închide paranteza ori 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, totul împărțit la 3',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'ori 4', expression: '×4' },
      { category: 'continuation', transcript: 'împarte rezultatul la 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'ori',
      'înmulțit cu',
      'împărțit la',
      'supra',
      'adună',
      'scade',
      'înmulțește',
      'împarte',
      'virgulă',
      'la sută',
      'la sută din',
      'reducere',
      'la pătrat',
      'la cub',
      'la puterea',
      'radical din',
      'rădăcina pătrată din',
      'deschide paranteza',
      'închide paranteza',
      'jumătate din',
      'suma',
      'egal',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'aproximativ {value}',
      decimal: '{integer} virgulă {fraction}',
      longNumber: 'un număr lung, numărul de cifre: {count}, primele cifre: {digits}',
    },
  };
}
