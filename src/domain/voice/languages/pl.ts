import { appendEndings, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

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
      5: 'pięć|pięci(u|oma)',
      6: 'sześć|sześci(u|oma)',
      7: 'siedem|siedmi(u|oma)',
      8: 'osiem|ośmi(u|oma)',
      9: 'dziewięć|dziewięci(u|oma)',
      10: 'dziesięć|dziesięci(u|oma)',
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
      1000: 'tysiąc[a|e|u|owi|em|om|ami|ach]|tysięcy|tys|tysiak[a|i|ów]',
      1e6: 'mln',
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
  };
}

function createTerms(): PatternsByFormula {
  const raised = '[podniesion(e|y|a)|podnieś[ć]] do';
  const root = 'pierwiast(ek|ka|kiem)';
  const from = '[z|ze|od]';
  const sum = '(sum(a|ę|y|ie)|dodawani(e|a))';
  const product = '(iloczyn[u|em]|mnożeni(e|a))';
  const discount =
    '(rabat[u|em|cie]|rabacie|(zniż|obniż)(ka|ki|kę|ce)|upust[u|em]|przecen(a|y|ie))';
  const surcharge = '(podat(ek|ku|kiem)|vat[u|em]|napiw(ek|ku|kiem)|marż(a|y)|podwyżk(a|i))';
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
    'a%': '{a} (procent[a|u|y|ów|em]|proc)',
    'a×b': [
      `{a:percent} ${from} {b}`,
      `{a:fraction} [część|części] ${from} {b}`,
      `{a:percent} ${surcharge} (od|z|ze) {b}`,
      `${product} {a} przez {b}`,
      '{b:number} razy (więcej (niż|od)|tyle co) {a}',
      `{b:number} -krotność {a}`,
    ],
    'a+b': [
      'o {b:amount} więcej (niż|od) {a}',
      '{b:amount} więcej (niż|od) {a}',
      `{a} (z|plus) ${surcharge} {b:percent}`,
      `{a} (z|plus) {b:percent} ${surcharge}`,
    ],
    'a−b': [
      'różnic(a|ę|y) {a:expression} (i|oraz) {b}',
      'o {b:amount} mniej (niż|od) {a}',
      '{b:amount} mniej (niż|od) {a}',
      `{a} (z|ze|po|minus) ${discount} [o] {b:percent}`,
      `{a} (z|ze|po|minus) {b:percent} ${discount}`,
      `${discount} [o] {b:percent} (od|z|ze|na) {a}`,
      `{b:percent} (${discount}|taniej) (od|z|ze|na|niż) {a}`,
    ],
    '|a−b|': 'różnic(a|ę|y) (między|pomiędzy) {a:expression} (i|a|oraz) {b}',
    'a÷b': [
      '(iloraz[u]|dzieleni(e|a)|stosunek) {a:expression} (i|oraz|przez|do) {b}',
      `{b:ordinal} część ${from} {a}`,
      '{b:number} razy mniej (niż|od) {a}',
    ],
    a: [`${sum} [z] {a:sum}`, `${product} {a:product}`],
    '(a+b)÷2': 'średnia [arytmetyczna] [z|ze] {a} (i|oraz) {b}',
    'a÷2': '{a} na pół',
    'a×2': `(dwukrotność|podwojon(e|a|y)|podwójn(e|a|y)|dwukrotnie więcej niż) ${from} {a}`,
    'a×3': `(potrojon(e|a|y)|potrójn(e|a|y)|trzykrotnie więcej niż) {a}`,
    'a×4': 'czterokrotność {a}',
    'a×5': 'pięciokrotność {a}',
    'a×10': 'dziesięciokrotność {a}',
    'a×12': '{a:number} tuzin(y|ów|a)',
    '12': 'tuzin',
    '1÷a': 'odwrotność {a}',
  };
}

/** The infinitive, imperative and future tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '(doda(ć|j|jmy|jcie|m|sz|my|jemy)|dolicz[yć|ę|ysz|ymy]|dołóż|dołożyć)',
    subtract: '(odjąć|odejm(ij|ijmy|ijcie|ę|iesz|iemy|ujemy)|odlicz[yć|ę|ysz|ymy]|zabierz|zabrać)',
    multiply: '([po|prze|wy]mnóż[my|cie]|[po|prze|wy]mnoż(yć|ę|ysz|ymy))',
    divide: '([po|roz]dziel[ić|my|cie|ę|isz|imy])',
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
  const parts = '([równ(e|ych)] części|osoby|osób)';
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
      'ile (to [jest]|jest|będzie) {a:number} i {b:number}',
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
      'o ile {a} jest (większe|więcej) (od|niż) {b}',
      'o ile {b} jest (mniejsze|mniej) (od|niż) {a}',
    ],
    'a×b': [
      `${multiply} {a} (przez|razy) {b}`,
      `${multiply} ${result} (przez|razy) {b}`,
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
      'ile razy {b} (mieści się|się mieści|zmieści się) (w|we) {a}',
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
    'a×1.5': [`${increase} {a} o połowę`, `${increase} [${result}] o połowę`],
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

export function createPolishTable(): WordTable {
  const { add, subtract, multiply, divide } = createVerbs();
  const bracket = 'nawias[u|ie|y]';
  const open = '(otwórz|otworzyć|otwieram[y]|otwarty|otwarcie|otwierający|lewy|początek)';
  const close = '(zamknij|zamknąć|zamykam[y]|zamknięty|zamknięcie|zamykający|prawy|koniec)';
  const obtain = '(otrzyma(m|my|sz)|dostan(ę|iemy|iesz))';
  const equals =
    '(to|jest|są|będzie|wynosi|wyniesie|równa [się]|równe|równy|się równa|daje|da|wychodzi|wyjdzie|stanowi)';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: true,
    numbers: createNumbers(),
    operators: {
      add: `plus [jeszcze]|${add} [jeszcze]`,
      subtract: `minus|mniej|${subtract} [jeszcze]`,
      multiply: `razy [po]|${multiply} [przez|razy]|[po|prze]mnożon(e|y|a) [przez|razy]`,
      divide: `przez|${divide} [przez|na]|[po]dzielon(e|y|a) [przez|na]|łamane (przez|na)`,
    },
    openParentheses: `[${open}] ${bracket}|${bracket} ${open}`,
    closeParentheses: `[${close}] ${bracket}|${bracket} ${close}`,
    terms: createTerms(),
    commands: createCommands(),
    connectors: [
      'i|a|oraz|potem|następnie|później|teraz|jeszcze|na koniec|po czym|to|wszystko|całość',
      '[ten] wynik|sumę|równa się',
    ],
    listJoiners: 'i|oraz',
    articles: 'liczb[a|ę|y|ie|ami]|cyfr(a|ę|y)',
    currencies: {
      zł: 'złot(y|e|ych)|zł|pln',
      $: 'dolar[a|y|ów]',
      '€': 'euro',
    },
    leadIns: [
      'hej|cześć|witaj|dzień dobry|halo|ok|okej|dobra|dobrze|no|więc|a|i|teraz|słuchaj|kalkulator[ze]|sayquals',
      'proszę [cię|o]|poproszę [o]|przepraszam|szybko|tylko|dokładnie|właściwie|w przybliżeniu|mniej więcej|około',
      `ile|co|czemu|jak[i|a|ie]|czym|${equals}|się|zostanie|zostaje|razem|w sumie`,
      `czy|mi|nam|dla mnie|ty|pan[i]|jeśli|jeżeli|gdy|kiedy|${obtain}`,
      'możesz|może|mógłbyś|mogłabyś|potrafisz|umiesz|wiesz|znasz|chcę|chciał(bym|abym)|muszę|potrzebuję|trzeba|spróbuj',
      'powie(dz|sz|dzieć)|podpowiedz|poda(j|sz|ć)|poka(ż|zać)|daj|dać|przypomnij|wiedzieć|dowiedzieć|[po]znać',
      '(ob|po|wy|prze)licz[yć|ysz|my]|rozwią(ż|zać)|znajdź|znaleźć|wyznacz[yć]|sprawd(ź|zić)|zrób|wykonaj|weź',
      'pomó(ż|c) [z|w]|pomożesz|ciekawe|zastanawiam|wynik[iem] [z|ze|dla]|odpowiedź [na|do|dla]|wartość|rozwiązanie|pytanie',
      '[tego|takie|następujące] (działani(e|a)|równani(e|a)|wyrażeni(e|a)|zadani(e|a)|obliczeni(e|a)) [matematyczne[go]]',
    ],
    closings: [
      'proszę|poproszę|dziękuję [bardzo]|dzięki|dla mnie|mi|szybko|dokładnie|razem|w sumie|łącznie',
      `ile|co|czemu|${equals}|się|zostanie|zostaje|${obtain}`,
      '[i] [jaki [jest|będzie]|podaj] wynik|(ob|po)licz|powiedz',
    ],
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
