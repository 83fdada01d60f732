import { appendEndings, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const DISCOUNT =
  '(rabat[u|em]|rabacie|(zniż|obniż)(ka|ki|kę|ce)|upust[u|em]|upuście|przecen(a|y|ie)|promocj(a|i))';
const SURCHARGE =
  '(podat(ek|ku|kiem) [vat]|vat[u|em]|napiw(ek|ku|kiem)|marż(a|y|ę)|podwyż(ka|ki|kę|ce)|narzut[u|em]|prowizj(a|i|ę)|odset(ki|ek|kami)|serwis[u|em])';
const ZLOTY = '(złot(y|e|ych|ego|ymi|ym)|złotów(ka|ki|kę|ek)|zł|pln|zeta|zyla|złoci(sze|szy)|ziko)';

function createTeenStems(): FormsByValue {
  return {
    11: 'jede',
    13: 'trzy',
    14: 'czter',
    15: 'pięt',
    16: 'szes',
    17: 'siedem',
    18: 'osiem',
    19: 'dziewięt',
  };
}

function createCardinals(): FormsByValue {
  const tensStems = { 50: 'pięć', 60: 'sześć', 70: 'siedem', 80: 'osiem', 90: 'dziewięć' };
  return mergeForms(
    appendEndings(createTeenStems(), 'naście|nastu|nastoma'),
    appendEndings(tensStems, 'dziesiąt|dziesięciu|dziesięcioma'),
    {
      0: 'zer(o|a|u|em)',
      1: 'jeden|jedn(a|o|ego|ej|emu|ym)|jedynk(a|i|ę)',
      1.5: 'półtor(a|ej)',
      2: 'dw(a|ie|aj|u|óch|om|oma|iema|oje)',
      3: 'trz(y|ej|ech|em|ema)|troje',
      4: 'czter(y|ej|ech|em|ema)|czworo',
      5: 'pięć|pięci(u|oma|oro)',
      6: 'sześć|sześci(u|oma|oro)',
      7: 'siedem|siedmi(u|oma)',
      8: 'osiem|ośmi(u|oma)',
      9: 'dziewięć|dziewięci(u|oma)',
      10: 'dziesięć|dziesięci(u|oma|oro)|dych(a|ę)',
      12: 'dwanaście|dwunast(u|oma)',
      20: 'dwadzieścia|dwudziest(u|oma)',
      30: 'trzydzie(ści|stu|stoma)',
      40: 'czterdzie(ści|stu|stoma)',
      100: 'st(o|u|oma)|stów(a|ę|ka|kę)',
      200: 'dwieście|dwust(u|oma)',
      300: 'trzyst(a|u|oma)',
      400: 'czteryst(a|u|oma)',
      500: 'pięćset|pięciuset',
      600: 'sześćset|sześciuset',
      700: 'siedemset|siedmiuset',
      800: 'osiemset|ośmiuset',
      900: 'dziewięćset|dziewięciuset',
    },
  );
}

function createNumbers(): NumberTable {
  const ordinalStems = {
    4: 'czwart',
    5: 'piąt',
    6: 'szóst',
    7: 'siódm',
    8: 'ósm',
    9: 'dziewiąt',
    10: 'dziesiąt',
    ...appendEndings({ ...createTeenStems(), 12: 'dwu' }, 'nast'),
    20: 'dwudziest',
    30: 'trzydziest',
    40: 'czterdziest',
    100: 'setn',
    1000: 'tysięczn',
  };
  // Not denominators: "pięćdziesiątych" (fiftieths) matches "pięć dziesiątych" (5/10).
  const upperTensStems = {
    50: 'pięćdziesiąt',
    60: 'sześćdziesiąt',
    70: 'siedemdziesiąt',
    80: 'osiemdziesiąt',
    90: 'dziewięćdziesiąt',
  };
  const denominatorStems = {
    ...ordinalStems,
    1e4: 'dziesięciotysięczn',
    1e5: 'stutysięczn',
    1e6: 'milionow',
  };
  const largeScaleStems = {
    1e6: 'milion',
    1e9: 'miliard',
    1e12: 'bilion',
    1e15: 'biliard',
    1e18: 'trylion',
  };
  return {
    cardinals: createCardinals(),
    scales: mergeForms(appendEndings(largeScaleStems, '[a|y|ów|owi|em|om|ami|ach]'), {
      100: 'set(ka|ki|kę|ek)|stówy|stów',
      1000: 'tysiąc[a|e|u|owi|em|om|ami|ach]|tysięcy|tys|tysiak[a|i|ów]|tysi(e|a)|kafl(e|i)|patyk(i|ów)|koła',
      1e6: 'mln|bańk(a|i|ę)|baniek',
      1e9: 'mld',
      1e12: 'bln',
    }),
    decimalPoints: 'przecinek|kropka|koma',
    negativeSigns: 'minus|ujemn(e|y|a)',
    ordinals: mergeForms(
      appendEndings({ ...ordinalStems, ...upperTensStems, 0: 'zerow', 1: 'pierwsz' }, 'y|a|ej|ego'),
      {
        2: 'drug(i|a|iej|iego)',
        3: 'trzeci[a|ej|ego]',
      },
    ),
    ordinalSuffixes: 'ej|tej|iej|giej|ciej|mej|go|ego',
    denominators: mergeForms(appendEndings(denominatorStems, 'a|e|ej|ych'), {
      2: 'drug(a|ie|iej|ich)',
      3: 'trzeci(a|e|ej|ch)',
      4: 'ćwierci|ćwiartki',
    }),
    fractions: { '1/2': 'pół|połow(a|ę|y|ie)', '1/4': 'ćwierć|ćwiartk(a|ę)' },
    numeratorLinks: 'łamane (przez|na)',
    mixedNumberJoiners: 'i|cał(a|e|ych|ość|ości) [i]',
    currencySubunits: 'grosz[e|y|a]|gr|[euro]cent[y|ów]',
  };
}

function createTerms(): PatternsByFormula {
  const raised = '[podniesion(e|y|a)|podnieś[ć]] do';
  const root = 'pierwiast(ek|ka|kiem)';
  const from = '[z|ze|od]';
  const sum = '(sum(a|ę|y|ie)|dodawani(e|a))';
  const product = '(iloczyn[u|em]|mnożeni(e|a))';
  return {
    'a^2': [`{a} ${raised} kwadratu`, '{a} [w] (kwadrat|kwadracie)', `kwadrat[u] ${from} {a}`],
    'a^3': [`{a} ${raised} sześcianu`, '{a} sześcian', `sześcian[u] ${from} {a}`],
    'a^b': [
      `{a} ${raised} potęgi {b}`,
      `{a} ${raised} potęgi {b:ordinal}`,
      `{a} ${raised} {b:ordinal} [potęgi]`,
      `{a} ${raised} {b:number} potęgi`,
      '{a} (potęga|w potędze) {b}',
      `{b:ordinal} potęg(a|ę) ${from} {a}`,
    ],
    'a^(−b)': [
      `{a} ${raised} [potęgi] minus {b:ordinal}`,
      `{a} ${raised} minus {b:ordinal} potęgi`,
    ],
    '√a': [
      `${root} [kwadratow(y|ego)] ${from} {a}`,
      `kwadratowy ${root} ${from} {a}`,
      '{a} pod pierwiastkiem',
    ],
    '3√a': [`${root} (sześcienn(y|ego)|kubiczny) ${from} {a}`, `sześcienny ${root} ${from} {a}`],
    'b√a': [
      `${root} {b:ordinal} stopnia ${from} {a}`,
      `${root} {b:number} stopnia ${from} {a}`,
      `${root} [stopnia] {b:ordinal} (z|ze) {a}`,
      `${root} stopnia {b:number} (z|ze) {a}`,
      `{b:ordinal} ${root} ${from} {a}`,
    ],
    'a%': '{a} (procent[a|u|y|ów|em]|proc|procentow(y|a|ej|ym|ego))',
    'a×b': [
      `{a:percent} ${from} {b}`,
      `{a:fraction} [część|części] ${from} {b}`,
      `{a:percent} ${SURCHARGE} (od|z|ze) {b}`,
      `${product} {a} przez {b}`,
      '{b:number} (razy|raza) (więcej (niż|od)|tyle co) {a}',
      `(vat|podatek|napiwek|prowizja) {a:percent} (od|z|ze) {b}`,
      '{a:number} (sztuk[i]|bilet(y|ów)|pacz(ki|ek)|butel(ki|ek)|opakowa(nia|ń)|porcj(e|i)|osoby|osób) po {b:number}',
      `{b:number} -krotność {a}`,
    ],
    'a+b': [
      'o {b:amount} więcej (niż|od) {a}',
      '{b:amount} więcej (niż|od) {a}',
      `{a} (z|plus|po|razem z) ${SURCHARGE} [o] {b:percent}`,
      `{a} (z|plus|po) {b:percent} ${SURCHARGE}`,
    ],
    'a−b': [
      'różnic(a|ę|y) {a:expression} (i|oraz) {b}',
      'o {b:amount} mniej (niż|od) {a}',
      '{b:amount} mniej (niż|od) {a}',
      `{a} (z|ze|po|minus) ${DISCOUNT} [o] {b:percent}`,
      `{a} (z|ze|po|minus) {b:percent} ${DISCOUNT}`,
      `${DISCOUNT} [o] {b:percent} (od|z|ze|na) {a}`,
      `{b:percent} (${DISCOUNT}|taniej) (od|z|ze|na|niż) {a}`,
    ],
    '|a−b|': 'różnic(a|ę|y) (między|pomiędzy) {a:expression} (i|a|oraz) {b}',
    'a÷b': [
      '(iloraz[u]|dzieleni(e|a)|stosunek) {a:expression} (i|oraz|przez|do) {b}',
      `{b:ordinal} część ${from} {a}`,
      '{b:number} razy mniej (niż|od) {a}',
    ],
    a: ['w nawiasie {a:sum}', `${sum} [z] {a:sum}`, `${product} {a:product}`],
    '(a+b)÷2': 'średnia [arytmetyczna] [z|ze] {a} (i|oraz) {b}',
    'a÷2': '{a} na pół',
    'a×2': `(dwukrotność|podwojon(e|a|y)|podwójn(e|a|y)|dwukrotnie więcej niż) ${from} {a}`,
    'a×3': `(potrojon(e|a|y)|potrójn(e|a|y)|trzykrotnie więcej niż) {a}`,
    'a×4': 'czterokrotność {a}',
    'a×5': 'pięciokrotność {a}',
    'a×10': ['dziesięciokrotność {a}', '{a:number} dych[y]'],
    'a×12': '{a:number} tuzin(y|ów|a)',
    '12': 'tuzin',
    '6': 'pół tuzina',
    '15': 'mendel',
    '60': 'kopa',
    // A comparison of two values, rather than an addition.
    '?': '{a:fraction} (więcej|mniej) (niż|od) {b}',
    '1÷a': 'odwrotność {a}',
  };
}

/** The infinitive, imperative and future tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '(doda(ć|j|jmy|jcie|m|sz|my|jemy|ję|ł[em|am])|dolicz[yć|ę|ysz|ymy|my]|dołóż|dołoż(yć|ę|ymy)|dorzu(ć|cić|cę|cimy)|narzu(ć|cić))',
    subtract:
      '(odjąć|odjął[em]|odjęłam|odejm(ij|ijmy|ijcie|ę|ie|iesz|iemy|uję|ujemy)|odlicz[yć|ę|ysz|ymy]|zabierz|zabrać|zabiorę|zdejmij|zdjąć|utnij|potrą(ć|cić))',
    multiply: '([po|prze|wy]mnóż[my|cie]|[po|prze|wy]mnoż(yć|ę|y|ysz|ymy))',
    divide: '([po|roz]dziel[ić|my|cie|ę|i|isz|imy]|rozbi(j|ć))',
  };
}

function createCommands(): PatternsByFormula {
  const { add, subtract, multiply, divide } = createVerbs();
  const result = '(to [wszystko]|je|go|wszystko|całość|[ten] wynik|sumę)';
  const toResult = '(do (tego|wyniku|sumy|całości))';
  const fromResult = '((od|z) (tego|wyniku|sumy|całości))';
  const combine = `(${add}|[z|pod]sum(uj|ujmy|ować)|zlicz)`;
  const increase = '((z|po)większ[yć|one|ony|ona]|podwyższ[yć|one]|podnieś[ć])';
  const decrease = '((z|po)mniejsz[yć|one|ony|ona]|obniż[yć|one|ony|ona]|zredukuj)';
  const raise = 'podnieś[ć|my]';
  const extract = '(wyciągnij|wyciągnąć)';
  const parts = '([równ(e|ych)] (części|rat[y])|osoby|osób)';
  const fits = '([się] [z]mieści [się]|wchodzi|wejdzie)';
  return {
    'a+b': [
      `${add} {b} do {a}`,
      `do {a} ${add} [jeszcze] {b}`,
      `${add} do {a:number} {b}`,
      `{b} (${add}|dodane) do {a}`,
      `${add} ${toResult} [jeszcze] {b}`,
      `${toResult} ${add} [jeszcze] {b}`,
      `${add} {b} ${toResult}`,
      `${combine} {a} (z|ze) {b}`,
      '{a} i {b} (razem|w sumie|łącznie)',
      `${increase} {a} o {b:amount}`,
      `${increase} [${result}] o {b:amount}`,
      '{a:number} i {b:number}',
      `{a:number} ${ZLOTY} i {b:number} ${ZLOTY}`,
      '{a} i [do tego] jeszcze {b:number}',
      '{a} i do tego {b:number}',
      `${increase} o {b:percent} {a}`,
    ],
    'a−b': [
      `${subtract} {b} (od|z|ze) {a}`,
      `(od|z|ze) {a} ${subtract} {b}`,
      `${subtract} od {a:number} {b}`,
      `{b} (${subtract}|odjęte) od {a}`,
      `${subtract} ${fromResult} [jeszcze] {b}`,
      `${fromResult} ${subtract} [jeszcze] {b}`,
      `${subtract} {b} ${fromResult}`,
      `${decrease} {a} o {b:amount}`,
      `${decrease} [${result}] o {b:amount}`,
      'o ile {a} [jest] (większe|więcej) (od|niż) {b}',
      'o ile (większe|więcej) (jest|to) {a} (od|niż) {b}',
      'brakuje [od|z] {b} do {a}',
      `${add} do {b} (żeby|aby) (było|wyszło|otrzymać|dostać) {a}`,
      `${decrease} o {b:percent} {a}`,
      '{a:number} bez {b}',
      'o ile {b} jest (mniejsze|mniej) (od|niż) {a}',
    ],
    'a×b': [
      `${multiply} {a} (przez|razy) {b}`,
      `${multiply} ${result} (przez|razy) {b}`,
      `{a} przez {b} ${multiply}`,
      '(z|ze|od) {a} {b:percent}',
      `${increase} {a:number} {b:number} razy`,
      `[weź] {b:percent} ${fromResult}`,
      `[weź] {b:fraction} ${fromResult}`,
    ],
    // "przez" alone divides, so a third factor needs its own pattern.
    'a×b×c': [
      `${multiply} {a} przez {b} [i] przez {c}`,
      '{a:number} pomnożone przez {b} i przez {c}',
    ],
    'a÷b': [
      `${divide} {a} [po równo|równo] (przez|na|między) {b} [${parts}]`,
      `${divide} ${result} (przez|na) {b}`,
      `${divide} na {b} ${parts}`,
      `${decrease} {a:number} {b:number} razy`,
      `ile razy {b} ${fits} (w|we) {a}`,
      `ile razy ${fits} {b} (w|we) {a}`,
      `ile razy (w|we) {a} ${fits} {b}`,
      `{a} (przez|na) {b} ${divide}`,
      'ile razy {a} jest większe (od|niż) {b}',
    ],
    a: [
      `${combine} [do siebie|razem] {a:sum} [do siebie|razem]`,
      `${multiply} [przez siebie] {a:product} [przez siebie]`,
      `${extract} {a}`,
    ],
    'a^b': [
      `${raise} {a} do potęgi {b}`,
      `${raise} {a} do potęgi {b:ordinal}`,
      `${raise} {a} do {b:ordinal} [potęgi]`,
      `${raise} {a} do {b:number} potęgi`,
      `${raise} ${result} do potęgi {b}`,
      `${raise} ${result} do potęgi {b:ordinal}`,
      `${raise} ${result} do {b:ordinal} [potęgi]`,
    ],
    'a^2': [
      `${raise} {a} do kwadratu`,
      `${raise} do kwadratu {a}`,
      `${raise} ${result} do kwadratu`,
    ],
    'a^3': [
      `${raise} {a} do sześcianu`,
      `${raise} do sześcianu {a}`,
      `${raise} ${result} do sześcianu`,
    ],
    '√a': ['spierwiastkuj {a}', `[${extract}] pierwiastek [kwadratowy] [${fromResult}]`],
    'a÷2': [
      `${divide} {a} na pół`,
      `${divide} [${result}] na pół`,
      `${decrease} {a} (o połowę|dwukrotnie)`,
      `${decrease} [${result}] (o połowę|dwukrotnie)`,
    ],
    'a×(1+b)': `${increase} {a} o {b:fraction}`,
    'a×(1−b)': `${decrease} {a} o {b:fraction}`,
    'a×1.5': [`${increase} {a} o połowę`, `${increase} [${result}] o połowę`],
    'a÷3': [`${decrease} {a} trzykrotnie`, `${decrease} [${result}] trzykrotnie`],
    'a÷4': `${decrease} {a} czterokrotnie`,
    'a×4': `${increase} {a} czterokrotnie`,
    'a÷5': `${decrease} {a} pięciokrotnie`,
    'a×5': `${increase} {a} pięciokrotnie`,
    'a÷10': `${decrease} {a} dziesięciokrotnie`,
    'a×10': `${increase} {a} dziesięciokrotnie`,
    'a×2': ['podw(ój|oić) {a}', `podw(ój|oić) [${result}]`, `${increase} {a} dwukrotnie`],
    'a×3': ['potr(ój|oić) {a}', `potr(ój|oić) [${result}]`, `${increase} {a} trzykrotnie`],
    'a÷b×100': [
      '(ile [to] procent|jaki [to] procent|jakim procentem) [z|ze] {b} (to [jest]|jest|stanowi) {a}',
      '(ile procent|jaki procent) (to|stanowi) {a} (z|ze) {b}',
      '{a} [to] (ile procent|jaki procent) [z|ze] {b}',
      '{a} (z|ze) {b} (ile to procent|w procentach)',
    ],
  };
}

/** Prices, shared bills and short narratives: "mam 500, wydam 120". */
function createMoneyCommands(): PatternsByFormula {
  const { add, subtract, divide } = createVerbs();
  const then = '[i|a|ale|[a] (jak|jeśli|jeżeli|gdy)|[i|a] potem]';
  const question = '[[to] ile [to] [będzie|wyjdzie|wychodzi|kosztuje]]';
  const gross = '[[to] ile [to] brutto]';
  const total = 'ile [to|będzie|wyjdzie] (razem|łącznie|w sumie|brutto|zapłacę)';
  const ofThem = '[z (tego|nich)|jeszcze]';
  const past = 'ł(em|am)|liśmy';
  const spend = `((wyda|odda|sprzeda)(m|my|ję|ć|${past})|[za|wy]płac(ę|imy|i(${past}))|kupi(ę|${past}) [coś] za|poszło)`;
  const receive = `(dosta(nę|${past})|zarobi(ę|${past})|wpłaci(${past})|doszło|dojdzie)`;
  const rise = '([po|z]droż(ał[a|o]|eje)|wzr(ósł|osła|osło|ośnie)|(poszło|idzie|pójdzie) w górę)';
  const fall = '((po|s)tani(ał[a|o]|eje)|spad(ł[a|o]|nie)|przecenion(e|y|a)|taniej)';
  const apply = '[zrób|daj[ą]|dostanę|zastosuj|uwzględnij|jest|mam]';
  const people = '(osoby|osób|ludzi|znajomych|głowy|głów|dzieci|rat[y])';
  const perPerson = '[to] (po ile|ile [wychodzi|wyjdzie] na (osobę|głowę|łebka|każdego))';
  const purchase =
    '(płacę|zapłacę|(rachunek|zakupy) [to|za|na|wynosi]|kosztuje|wydam|za|przy zakupach za)';
  const groupSizes = {
    2: 'dwóch|dwoje',
    3: 'trzech|troje',
    4: 'czterech|czworo',
    5: 'pięciu|pięcioro',
    6: 'sześciu|sześcioro',
  };
  return {
    ...Object.fromEntries(
      Object.entries(groupSizes).map(([size, word]) => [
        `a÷${size}`,
        [`{a} na (${word})`, `${divide} {a} na (${word})`],
      ]),
    ),
    // A bill and a payment leave either change or a debt.
    '|a−b|': `(rachunek|zakupy|cena|koszt(uje|ują|ował|owała|owało)|do zapłaty) [na|to|wynosi] {a} ${then} (${spend}|da(m|ję|łem|łam)) {b}`,
    // Two payments may be a total, or a price and the money handed over.
    '?': `${spend} {a} ${then} [jeszcze] ${spend} {b}`,
    'a−b': [
      `{a} ${then} ${ofThem} ${spend} ${ofThem} {b}`,
      `(z|ze|od) {a} ${then} (${spend}|${subtract}) {b}`,
      `${spend} {b} (z|ze) {a}`,
      `(z|ze|od) {a} po (odjęciu|odliczeniu|wydaniu) {b}`,
      `{a} ${question} po (odjęciu|odliczeniu|potrąceniu) {b}`,
      `{a} ${then} ${fall} o {b:amount}`,
      `${fall} [z|ze] {a} o {b:amount}`,
      `{a} ${question} ${then} ${apply} [z|ze|po] ${DISCOUNT} [o] {b:percent}`,
      `{a} ${question} ${then} ${apply} [z|ze|po] {b:percent} (${DISCOUNT}|taniej)`,
      `(z|ze|od) {a} po ${DISCOUNT} [o] {b:percent}`,
      `(z|ze|od) {a} (po|${subtract}) {b:percent} ${DISCOUNT}`,
      `(${subtract}|${apply}) ${DISCOUNT} {b:percent} (od|z|ze|na) {a}`,
      `(${subtract}|${apply}) {b:percent} ${DISCOUNT} (od|z|ze|na) {a}`,
      `${subtract} {b:percent} (podatku|prowizji) (od|z|ze) {a}`,
      `{a} (minus|${subtract}) {b:percent} (podatku|prowizji)`,
      `reszt(y|a) [dostanę|będzie] (z|ze) {a} ${then} ${purchase} {b}`,
    ],
    'a+b': [
      `{a} ${then} [jeszcze] ${receive} [jeszcze] {b}`,
      `{a} ${then} ${rise} o {b:amount}`,
      `${rise} [z|ze] {a} o {b:amount}`,
      `{a} po (dodaniu|doliczeniu) {b} [${SURCHARGE}]`,
      `{a} [netto] ${question} (i|z|po|plus|${add}) ${SURCHARGE} {b:percent} ${gross}`,
      `{a} [netto] ${question} (i|z|po|plus|${add}) {b:percent} ${SURCHARGE} ${gross}`,
      `{a} [netto] ${SURCHARGE} {b:percent} ${total}`,
      '{a} (marża|narzut|podwyżka) {b:percent}',
      `${add} ${SURCHARGE} {b:percent} (do|na) {a}`,
      `${add} {b:percent} [${SURCHARGE}] (do|na) {a}`,
      `do {a} ${add} ${SURCHARGE} {b:percent}`,
      `do {a} ${add} {b:percent} ${SURCHARGE}`,
    ],
    // The discount itself, rather than the price after it.
    'b×a': `(ile (wynosi|wyniesie)|jaki jest|kwota|wartość) ${DISCOUNT} {b:percent} (od|z|ze) {a}`,
    'a÷b': [
      `{a} [${divide}|do podziału|[po]dzielon(e|y)] [po równo] (na|między|przez) {b:number} ${people}`,
      `{a} ${then} (jest|było) nas {b:number} [${people}] ${perPerson}`,
    ],
  };
}

/** Comparisons, and "3 złote i 50", which may be one amount. */
function createRefusals(): string[] {
  return [
    'czy {a} (więcej|mniej) (niż|od) {b}',
    '{a} to (więcej|mniej) (niż|od) {b}',
    `{a:number} ${ZLOTY} i {b:number}`,
  ];
}

/** Words that can stand on either side of the calculation. */
function createConversationWords(): string[] {
  return [
    // Greetings, interjections and discourse particles.
    'hej[ka]|ej[że]|cześć|siema[nko|no]|elo|joł|witaj|witam|dzień dobry|dobry wieczór|halo|o|oj|och|ach|aha|ech|tak|nie no',
    'ok|okej|dobra|dobrze|spoko|więc|zatem|a|i|ale|teraz|wtedy|czyli|znaczy|właśnie|przecież|a propos|swoją drogą|przy okazji|w takim razie',
    'kurczę|kurde|cholera|rany|jezu|boże|matko|[po|za]czekaj[cie]|chwil(a|ę|ka|kę|eczkę|unia)|moment|momencik|sekundkę|zaraz|stop',
    '[po]słuchaj[cie]|[po]patrz|zobacz[my]|spójrz|wiesz co|tu|tutaj|z ciekawości|dla pewności',
    // Terms of address and politeness.
    'kalkulator[ze|ku]|sayquals|siri|google|asystencie|stary|stara|ziom[ek|uś|ku]|mordo|brachu|bracie|kolego|koleżanko|szefie|przyjacielu|człowieku|chłopie',
    'kochan(ie|y|a)|skarbie|kotku|misiu|złotko|syn(ku|u)|córeczko|wnu(siu|czku)|wnucz(ko|usiu)|syneczku|córciu|dziecko|dziecinko|kochan(iutki|iutka|eńki|eńka)|słoneczko|słonko|złociutk(i|a)|chłopcze|dziewczyno|młody|kierowniku|mistrzu|byku|wariacie|babciu|dziadku|mamo|tato|mój|moja|drog(i|a)|pan[i|ie|a]',
    'proszę [cię|ciebie|bardzo]|poproszę|przepraszam|sor(ry|ki)|bądź tak (dobr|mił)(y|a)|(jeśli|jak) (możesz|można|łaska)|z łaski swojej|uprzejmie',
    '[z góry] (dziękuję|dzięki) [bardzo|ci|wielkie]',
    // Manner.
    '[na] szybko|prędko|raz-dwa|migiem|pilnie|tylko|po prostu|dokładnie|konkretnie|w przybliżeniu|mniej więcej|około|z grubsza|na oko|w pamięci',
    'jeszcze raz|znowu|znów|ponownie|razem|łącznie|ogółem|w (sumie|końcu|efekcie|rezultacie|całości)|ostatecznie|finalnie|do kupy|wszystko',
    // Questions.
    'ile[ż]|po ile|co|czemu|jak[i|a|ie]|czym|to|jest|są|będzie|będą|było[by]|był[a]|wynosi|wyniesie|równ(a|e|y)|daje|dają|da|dało|robi',
    'wychodzi|wyjdzie|wyszło[by]|wypad(a|nie)|stanowi|się|otrzyma(m|my|sz)|dostan(ę|iemy|iesz)',
    'koszt(uje|ują|ować|ował|owała|owało)|[za]płac(ę|i|ić|imy)|do zapłaty|na (osobę|głowę|łebka|każdego)|od (osoby|łebka)|każdy|po równo|kasy|pieniędzy|złotych',
    'dla mnie|mnie|ty|mam[y]|według ciebie|myślisz',
    // Requests.
    '[nie] (możesz|może|mógł[by|byś]|mogła(by|byś)|wiesz|wie|wiem|pamiętam|pamiętasz|mogę|umiem)|można|potrafisz|umiesz|znasz|dasz radę|zapomniał(em|am)',
    'chcę|chcemy|chciał(bym|abym|em|am)|muszę|musimy|potrzebuję|potrzeb(a|ny|na|ne)|trzeba|spróbuj|niech|dawaj|weź[my|że]',
    'powie[dz|dzcie|sz|dzieć]|mów|podpowie(dz|sz)|poda[j|sz|ć]|poka(ż|zać)|daj|dać|przypomnij|wiedzieć|dowiedzieć|[po]znać|[za|s]pytać|napisz',
    '[ob|po|wy|prze|pod]licz[yć|ysz|my|y|ę|cie]|rozwią(ż|zać)|znajdź|znaleźć|wyznacz[yć]|sprawd(ź|zić|źmy|zisz|zam)|zrób|wykonaj|ogarn(ij|iesz)',
    'pomó(ż|c)|pomożesz|ciekaw(e|i|a|y|ym) [jestem]|interesuje|zastanawiam|wynik|odpowiedź|wartość|rozwiązanie|[szybkie] pytan(ie|ko)|[nowa|końcowa] cena',
  ];
}

export function createPolishTable(): WordTable {
  const { add, subtract, multiply, divide } = createVerbs();
  const bracket = 'nawias[u|ie|y]';
  const open = '(otwórz|otworzyć|otwieram[y]|otwarty|otwarcie|otwierający|lewy|początek)';
  const close = '(zamknij|zamknąć|zamykam[y]|zamknięty|zamknięcie|zamykający|prawy|koniec)';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: true,
    numbers: createNumbers(),
    operators: {
      add: `plus [jeszcze]|${add} [jeszcze]`,
      subtract: `minus|mniej|${subtract} [jeszcze]`,
      multiply: `(razy|raza) [po]|${multiply} [przez|razy]|[po|prze]mnożon(e|y|a) [przez|razy]`,
      divide: `przez|${divide} [przez|na]|[po]dzielon(e|y|a) [przez|na]|łamane (przez|na)`,
    },
    openParentheses: `[${open}] ${bracket}|${bracket} ${open}`,
    closeParentheses: `[${close}] ${bracket}|${bracket} ${close}`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands(), { '?': createRefusals() }),
    connectors: [
      'i|a|oraz|jak|jeśli|potem|następnie|później|teraz|jeszcze|na koniec|po czym|to|wszystko|całość',
      '[ten] wynik|sumę|równa się',
    ],
    listJoiners: 'i|oraz',
    articles: 'liczb[a|ę|y|ie|ami]|cyfr(a|ę|y)|kwot(a|ę|y)|cen(a|ę|y)|rachunku|pensj(a|i|ę)|tych',
    currencies: {
      zł: ZLOTY,
      $: 'dolar[a|y|ów]|dolc(e|ów)|baks(y|ów)',
      '€': 'euro|eurasów',
      '£': 'funt[a|y|ów]',
      CHF: 'frank[a|i|ów]',
      Kč: 'koron[a|y]',
    },
    fillers:
      'yy[y][y]|ee[e][e]|e[h]m|mmm|hm[m]|no[o]|tam|już|sobie|mi|nam|ja|my|jakby|właściwie|w ogóle|proszę|szybciutko|się',
    leadIns: [
      ...createConversationWords(),
      '[jedną] (sekund(a|ę)|chwil(ę|eczkę))|czy|jeśli|jeżeli|gdy[by|bym]|jakbym|kiedy|skoro|że|powiedzmy|załóżmy|na przykład|miał(em|am)|mieliśmy|(proszę|poproszę) o',
      '(pomó(ż|c)|pomożesz) (z|w|przy)|wynik[iem] [z|ze|dla]|odpowiedź (na|do|dla)|takie',
      '[tego|następujące] ((działani|równani|wyrażeni|zadani|obliczeni)(e|a|em|u)|przykład[em]|matm(a|ie)|lekcjach) [matematyczne[go]]',
      'rachunek [na]|towar|zakupy|kurtka|buty|sukienka|bilet|obiad|kolacja|emerytura|wypłata|czynsz|budżet|na koncie|w portfelu',
    ],
    closings: createConversationWords(),
    remainderWords: '[po]zosta(nie|je|ło|ną)',
    examples: [
      { category: 'basic', transcript: '12 razy 7', expression: '12×7' },
      { category: 'basic', transcript: 'odejmij 18 od 250', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'ile to jest 3 miliony podzielić przez 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: 'dwa przecinek pięć plus 4', expression: '2.5+4' },
      { category: 'percent', transcript: '15 procent z 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 plus 10 procent', expression: '200+10%' },
      { category: 'percent', transcript: '60 z rabatem 25 procent', expression: '60−25%' },
      { category: 'power', transcript: '9 do kwadratu', expression: '9^2' },
      { category: 'power', transcript: '2 do potęgi szesnastej', expression: '2^16' },
      { category: 'root', transcript: 'pierwiastek ze 169', expression: '√169' },
      { category: 'root', transcript: 'pierwiastek czwartego stopnia z 81', expression: '4√81' },
      { category: 'fraction', transcript: 'dwie trzecie z 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'półtora razy 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'otwórz nawias 4 plus 5 zamknij nawias razy 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, potem podziel przez 3',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'razy 4', expression: '×4' },
      { category: 'continuation', transcript: 'podziel to przez 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'razy',
      'dodać',
      'odjąć',
      'pomnożyć przez',
      'podzielić przez',
      'podzielone przez',
      'przecinek',
      'procent',
      'procent z',
      'z rabatem',
      'do kwadratu',
      'do sześcianu',
      'do potęgi',
      'pierwiastek z',
      'pierwiastek sześcienny z',
      'otwórz nawias',
      'zamknij nawias',
      'połowa z',
      'suma',
      'równa się',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'w przybliżeniu {value}',
      decimal: '{integer} przecinek {fraction}',
      longNumber: 'długa liczba, liczba cyfr: {count}, pierwsze cyfry: {digits}',
    },
  };
}
