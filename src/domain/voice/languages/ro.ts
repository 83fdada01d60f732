import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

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
  const discount = '[o|un] (reducere[a]|discount[ul]|rabat)';
  const surcharge = '(tva|tax(ă|e)|bacșiș|adaos|dobândă|comision)';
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
      `{a:percent} ${surcharge} (din|la|pentru) {b}`,
      `(produsul|înmulțir(ea|ii)) ${between} {a} cu {b}`,
      `de {b:number} [de] ori (mai (mult|mare) ${than}|cât) {a}`,
      'de {a:number} [de] ori [câte] {b}',
    ],
    'a+b': [
      `[cu] {b:amount} mai (mult|mare) ${than} {a}`,
      `(suma|adun(area|ării)) ${between} {a} cu {b}`,
      `{a} (cu|plus) ${surcharge} [de] {b:percent}`,
      `{a} (cu|plus) {b:percent} (${surcharge}|în plus)`,
    ],
    'a−b': [
      `diferenț(a|ei) [lui|numerelor] {a:expression} și {b}`,
      'scăder(ea|ii) [lui] {b} din {a}',
      `[cu] {b:amount} mai (puțin|mic) ${than} {a}`,
      `{a} (cu|după|minus) ${discount} [de] {b:percent}`,
      `{a} (cu|după|minus) {b:percent} ${discount}`,
      `${discount} [de] {b:percent} (din|la|pe|de la|pentru) {a}`,
      `{b:percent} ${discount} (din|la|pe|de la|pentru) {a}`,
    ],
    '|a−b|': 'diferenț(a|ei) (dintre|între) {a:expression} și {b}',
    'a÷b': [
      `(câtul [împărțirii]|raportul|împărțir(ea|ii)) ${between} {a:expression} (și|la|cu) {b}`,
      `a {b:ordinal} parte ${of} {a}`,
      `de {b:number} [de] ori mai (puțin|mic) ${than} {a}`,
    ],
    a: [
      `(sum(a|ei)|totalul|adun(area|ării)) ${between} {a:sum}`,
      `(produsul[ui]|înmulțir(ea|ii)) ${between} {a:product}`,
    ],
    '(a+b)÷2': `media [aritmetică] [a] ${between} {a} și {b}`,
    'a÷2': '(jumătate|jumate) de {a:number}',
    'a×2': [`dublu[l] ${of} {a}`, '{a} dublat'],
    'a×3': [`triplu[l] ${of} {a}`, '{a} triplat'],
    'a×4': `cvadruplul ${of} {a}`,
    'a×12': '{a:number} duzin(ă|i)',
    '1÷a': `inversul ${of} {a}`,
  };
}

/** The imperative, subjunctive and present tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '(adun[ă|i|ăm|ați]|adaug[ă|i]|adăug(a|ăm|ați))',
    subtract: '(scad[e|ă]|scazi|scăd(ea|em|eți))',
    multiply: '(înmulț(ește|ești|esc|i|im|iți)|multiplic[ă|i|ați])',
    divide: '(împart[e]|împarți|împărț(im|iți|ește)|divide|divizează)',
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
  const parts = '([de] (părți [egale]|persoane))';
  return {
    'a+b': [
      `${add} {b} (la|peste) {a}`,
      `la {a} [mai] ${add} {b}`,
      '{b} (adăugat|adunat) la {a}',
      `${add} ${toResult} {b}`,
      `${add} {b} ${toResult}`,
      `${combine} ${objectMarker} {a} cu {b}`,
      `${combine} [${result}] cu {b}`,
      '{a} și [cu] {b} (împreună|în total|adunate|fac)',
      '{a} și cu {b}',
      `${increase} {a} cu {b:amount}`,
      `${increase} [${result}] cu {b:amount}`,
      'cât (face|fac|e|este) {a:number} și [cu] {b:number}',
    ],
    'a−b': [
      `${subtract} ${objectMarker} {b} (din|de la) {a}`,
      `din {a} ${subtract} {b}`,
      `${subtract} din {a:number} {b}`,
      '{b} scăzut[e] din {a}',
      '(ia|scoate) {b:number} din {a}',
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
      `${divide} ${objectMarker} {a} (la|cu|în|prin|între) {b} [${parts}]`,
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
    'a÷b×100': [
      '(cât la sută|ce procent) (e|este|reprezintă|înseamnă) {a} din {b}',
      '(cât la sută|ce procent) din {b} (e|este|reprezintă|înseamnă) {a}',
      '{a} din {b} (cât la sută|în procente)',
    ],
  };
}

export function createRomanianTable(): WordTable {
  const { add, subtract, multiply, divide } = createVerbs();
  const bracket = 'parantez(ă|e|ei)';
  const open = '(deschi(de|d|dem|deți|zi|să|s)|stângă)';
  const close = '(închi(de|d|dem|deți|zi|să|s)|dreaptă)';
  const equals =
    '(face|fac|e|este|sunt|îi|dă|dau|iese|vine|rezultă|înseamnă|reprezintă|egal[ă] [cu]|(ar|va) (fi|face|da))';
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
    commands: createCommands(),
    connectors: 'și|iar|apoi|după (aceea|aia|care)|acum|la final|totul|tot|asta|rezultatul|egal',
    listJoiners: 'și [cu]',
    articles: 'numărul[ui]|numerele|cifra|lui',
    currencies: { lei: '[de] (lei|leu|ron)', '€': '[de] euro', $: '[de] dolar[i]' },
    // "Mie" (to me) and "nouă" (to us) are omitted: they match the numbers 1000 and 9.
    leadIns: [
      'salut|bună [ziua]|hei|alo|ok|bine|deci|păi|hai|și|dar|acum|auzi|calculator[ule]|sayquals',
      '(te|vă) rog [frumos]|scuze|repede|rapid|doar|exact|aproximativ|oare|cam|în total',
      `cât[e|ă]|câți|cu cât|care|ce|cum|${equals}|rămân[e]|obțin[em|i]`,
      'îmi|mi|îl|se|pentru mine|eu|tu|să|mă|dacă|când|cumva',
      'poți|puteți|(ai|ați) putea|știi|știți|vreau|aș (vrea|dori)|doresc|am nevoie [de]|trebuie|încearcă|mă întreb',
      'spune[ți]|spui|zi|zici|zice[ți]|arată|arăți|dai|dați|știu|afl[u|ă|i]',
      'calcul(ează|ezi|ez|a|ați|ăm)|socot(ește|ești)|rezolv[ă|i|ați]|găse(ște|ști)|determină|verifică|fă|faci|ia|efectuează',
      'ajut(ă|a|i) [mă] [cu|la]|rezultat[ul] [pentru|la|lui|de la]|răspuns[ul] [pentru|la]|valoarea [pentru]|soluți(a|e) [pentru|la]',
      '[această|următo(area|rul)] (calcul[ul|ului]|operați(a|e|ei)|ecuați(a|e|ei)|problem(a|ei)|expresi(a|ei)|socoteala|întrebare)',
    ],
    closings: [
      '(te|vă) rog [frumos]|mulțumesc [frumos]|mersi|pentru mine|repede|exact|în total',
      `cât|cu cât|ce|asta|${equals}|rămân[e]|obțin[em|i]|îmi`,
      '[și] [care (e|este)] rezultatul|calculează',
    ],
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
