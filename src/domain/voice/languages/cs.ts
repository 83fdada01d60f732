import { appendEndings, createUnitFractions, groupForms, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const DISCOUNT = '(slev(a|u|y|ě|ou|ička|ičku)|zlevnění|rabat[em|u]|akc(e|i))';
const SURCHARGE =
  '(dph|da(ň|ně|ní)|přirážk(a|u|y|ou)|marž(e|í)|spropitn(é|ého|ým)|dýšk(o|a|em)|úrok[u|em]|zdražení|navýšení|zvýšení|proviz(e|í)|příplat(ek|kem|ku))';

/** Cardinals that decline like deset, deseti. They are also ordinal and denominator stems. */
function createTeensAndTens(): FormsByValue {
  return {
    11: 'jedenáct',
    12: 'dvanáct',
    13: 'třináct',
    14: 'čtrnáct',
    15: 'patnáct',
    16: 'šestnáct',
    17: 'sedmnáct|sedumnáct',
    18: 'osmnáct|osumnáct',
    19: 'devatenáct',
    20: 'dvacet',
    30: 'třicet',
    40: 'čtyřicet|čtyrycet',
    50: 'padesát',
    60: 'šedesát',
    70: 'sedmdesát|sedumdesát',
    80: 'osmdesát|osumdesát',
    90: 'devadesát',
  };
}

function createInstrumentalUnits(): FormsByValue {
  return {
    1: 'jedním|jednou',
    2: 'dvěm(a|i)',
    3: 'třem(i|a)',
    4: 'čtyřm(i|a)',
    5: 'pěti',
    6: 'šesti',
    7: 'sedmi',
    8: 'osmi',
    9: 'devíti',
  };
}

function createCardinals(): FormsByValue {
  const fromFive = { 500: 'pět', 600: 'šest', 700: 'sedm', 800: 'osm', 900: 'devět' };
  const obliqueFromFive = { 500: 'pěti', 600: 'šesti', 700: 'sedmi', 800: 'osmi', 900: 'devíti' };
  return mergeForms(
    createInstrumentalUnits(),
    appendEndings(createTeensAndTens(), '[i]'),
    appendEndings(fromFive, 'set'),
    appendEndings(obliqueFromFive, 'set|stům|sty|stech'),
    {
      0: 'nul(a|y|u|e|ou)',
      1: 'jeden|jedn(a|o|u|é|oho|omu|om)|jedničk(a|y|u|ou)',
      1.5: 'půldruh(a|é|ého)',
      2: 'dv(a|ě|ou)|dvojk(a|y|u|ou)',
      3: 'tři|třech|třem|trojk(a|y|u|ou)',
      4: 'čtyři|čtyry|čtyř[ech|em]|čtyřk(a|y|u|ou)',
      5: 'pět|pětk(a|y|u|ou)',
      6: 'šest',
      7: 'sedm|sedum',
      8: 'osm|osum',
      9: 'devět',
      10: 'deset[i]|desíti',
      20: 'dvacíti|dvack(a|u|y)',
      500: 'pětistovk(a|u|y)|pětikil(o|a)',
      100: '[jedno] sto|st(a|u|em)|stovk(a|u|ou)',
      200: 'dvě st(ě|a)|dvou (set|stech)|dvěma (sty|stům)',
      300: 'tři sta|tří set|třem stům|třemi sty|třech (set|stech)',
      400: 'čtyři sta|čtyry sta|čtyř set|čtyřem stům|čtyřmi sty|čtyřech (set|stech)',
    },
  );
}

function createNumbers(): NumberTable {
  const ordinalStems = {
    ...createTeensAndTens(),
    0: 'nult',
    2: 'druh',
    4: 'čtvrt',
    5: 'pát',
    6: 'šest',
    7: 'sedm',
    8: 'osm',
    9: 'devát',
    10: 'desát',
    20: 'dvacát',
    30: 'třicát',
    40: 'čtyřicát',
  };
  const denominatorStems = {
    ...createTeensAndTens(),
    2: 'polov',
    3: 'třet',
    4: 'čtvrt',
    5: 'pět',
    6: 'šest',
    7: 'sedm',
    8: 'osm',
    9: 'devít',
    10: 'deset',
    25: 'pětadvacet',
    32: 'dvaatřicet',
    100: 'set',
    1000: 'tisíc',
    1e4: 'desetitisíc',
    1e5: 'stotisíc',
    1e6: 'miliont',
  };
  const unitFractions = createUnitFractions(appendEndings(denominatorStems, 'in(a|u|y|ou)'));
  const whole = 'cel(á|é|ých|ou|ými|ý)';
  return {
    cardinals: createCardinals(),
    scales: mergeForms(
      appendEndings({ 1e6: 'milion', 1e12: 'bilion', 1e18: 'trilion' }, '[y|u|ů|em|ům|ech]'),
      appendEndings({ 1e9: 'miliard', 1e15: 'biliard' }, '[a|y|u|ě|ou|ám|ami|ách]'),
      {
        100: 'set|stovky|stovek',
        1000: 'tisíc[e|i|em|ů|ům|ích]|tisícovk(a|y|u)|tisícovek|tis|tác[e|y|ů]',
        1e6: 'mil|mega',
        1e9: 'mld',
      },
    ),
    tensOrder: 'either',
    tensJoiners: 'a',
    decimalPoints: `${whole}|[desetinná] (čárka|tečka)`,
    negativeSigns: 'minus|záporn(é|á|ých)',
    ordinals: mergeForms(appendEndings(ordinalStems, 'ý|á|ou|é|ého'), {
      1: 'první[ho]',
      3: 'třetí[ho]',
      100: 'st(ý|ou|é)',
    }),
    ordinalSuffixes: 'tou|hou|mou|tá|tý',
    denominators: mergeForms(appendEndings(denominatorStems, 'in[a|y|u|ou|ami|ám]'), {
      4: 'čtvrt(ě|i)',
    }),
    fractions: mergeForms(unitFractions, { '1/2': 'půl|půlk(a|u|y)', '1/4': 'čtvrt' }),
    mixedNumberJoiners: `a|${whole} [a]`,
    currencySubunits: 'halé(ř|ře|řů)|halířů|cent[y|ů]',
  };
}

function createTerms(): PatternsByFormula {
  const raised = '[umocněn(o|é|á|ý)|umocni[t|te]] na';
  const root = 'odmocnin(a|u|y|ou)';
  const from = '[z|ze]';
  return {
    'a^2': ['{a} na kvadrát', `(čtverec|kvadrát) ${from} {a}`],
    'a^b': [
      `{a} ${raised} {b:ordinal} [mocninu]`,
      `{a} ${raised} (mocninu|exponent) {b}`,
      // A fraction is excluded as the base: "čtvrt na osm" is a clock time.
      `{a:number} ${raised} {b:number} [mocninu]`,
      `{b:ordinal} mocnin(a|u|y) ${from} {a}`,
      `{b:number} mocnin(a|u|y) ${from} {a}`,
    ],
    'a^(−b)': `{a} ${raised} minus {b:ordinal}`,
    '√a': [`[druh(á|ou|é)] ${root} ${from} {a}`, '{a} pod odmocninou'],
    '3√a': `kubick(á|ou) ${root} ${from} {a}`,
    'b√a': [`{b:ordinal} ${root} ${from} {a}`],
    'a%': '{a} procent[o|a|u|em|y|ech|ní]',
    'a×b': [
      `{a:percent} ${from} {b}`,
      '{a:fraction} (z|ze|čísla) {b}',
      `{a:percent} ${SURCHARGE} (z|ze) {b}`,
      '{b:number} -krát (víc[e] než|tolik co) {a}',
      `{b:number} -násob(ek|ku) ${from} {a}`,
      '(dph|daň|spropitné|dýško|úrok|provize) {a:percent} (z|ze) {b}',
      '{a:number} (kus(y|ů)|lístk(y|ů)|balení|lahv(e|í)|piv[a]|porc(e|í)|rohlík(y|ů)|lid(i|í)) po {b:number}',
    ],
    'a+b': [
      'o {b:amount} víc[e] než {a}',
      `{a} (s|se|plus|po) ${SURCHARGE} [o] {b:percent}`,
      `{a} (s|se|plus|po) {b:percent} (${SURCHARGE}|navíc)`,
    ],
    'a−b': [
      'rozdíl[u] {a:expression} a {b}',
      'o {b:amount} (méně|míň) než {a}',
      `{a} (se|po|minus|ve|při) ${DISCOUNT} [o] {b:percent}`,
      `{a} (s|se|po|minus) {b:percent} ${DISCOUNT}`,
      `${DISCOUNT} {b:percent} (z|ze|na) {a}`,
      `{b:percent} ${DISCOUNT} (z|ze|na) {a}`,
    ],
    '|a−b|': 'rozdíl[u] mezi {a:expression} a {b}',
    'a÷b': [
      '(podíl[u]|poměr) {a:expression} (a|k|ku) {b}',
      `{b:ordinal} (část|díl) ${from} {a}`,
      '{b:number} -krát (méně|míň) než {a}',
    ],
    a: ['v závorce {a:sum}', '(součet|součtu|suma|sumu) [z] {a:sum}', 'součin[u] {a:product}'],
    '(a+b)÷2': `[aritmetický] průměr ${from} {a} a {b}`,
    'a÷2': ['(polovin|půlk)(a|u|y) {a:number}', '{a} napůl'],
    'a÷3': 'třetin(a|u|y) {a:number}',
    'a÷4': 'čtvrtin(a|u|y) {a:number}',
    'a÷5': 'pětin(a|u|y) {a:number}',
    'a÷10': 'desetin(a|u|y) {a:number}',
    'a×2': `dvojnásob(ek|ku) ${from} {a}`,
    'a×3': `trojnásob(ek|ku) ${from} {a}`,
    'a×12': '{a:number} (tucty|tuctů|tuctu)',
    '12': 'tucet',
    '6': 'půl tuctu',
    '60': 'kopa',
    '1÷a': `převrácená hodnota ${from} {a}`,
  };
}

/** The infinitive, imperative and future tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '(přič(íst|ti|těte|tu|te|teš|teme|ítej)|připoč(ítej|ítat|ítám|ti|tu|íst)|přid(at|ej|ejte|ám|áš|áme|al[a|i])|při(hoď|hodit|hodím|raz|razit|razím))',
    subtract:
      '(odeč(íst|ti|těte|tu|te|teš|teme)|odečítej|odpočít(ej|at|ám)|od(eber|eberu|ebrat)|uber[te|u|eme]|ubrat|strh(ni|nout|nu)|sund(ej|at|ám))',
    multiply: '([vy|z|roz|pro]násob[it|te|í|ím|íš|íme|il|ila])',
    divide: '([vy|po|roz]děl[it|te|í|ím|íš|íme|il|ila]|rozpočít(ej|at|áme))',
  };
}

const RESULT = '(to [celé|všechno]|ho|celé|[ten] výsledek)';

/**
 * A factor or divisor in the instrumental case follows the first operand without a preposition.
 * Matching it as a word, not as a slot, decides the split: "vyděl dva tisíce pěti" is 2000÷5.
 */
function createInstrumentalCommands(): PatternsByFormula {
  const { multiply, divide } = createVerbs();
  const units = createInstrumentalUnits();
  const teensAndTens = appendEndings(createTeensAndTens(), 'i');
  const compounds = Object.entries(teensAndTens)
    .filter(([value]) => Number(value) >= 20)
    .flatMap(([tensValue, tens]) =>
      Object.entries(units).map(([unitValue, unit]) => ({
        [Number(tensValue) + Number(unitValue)]: groupForms(tens) + groupForms(unit),
      })),
    );
  const instrumentals = mergeForms(units, teensAndTens, ...compounds, {
    10: 'deseti|desíti',
    100: 'stem',
    1000: 'tisícem',
  });
  const commands: Record<string, string[]> = {};
  for (const [value, forms] of Object.entries(instrumentals)) {
    const word = groupForms(forms);
    commands[`a×${value}`] = [`${multiply} {a} ${word}`, `${multiply} ${word}`];
    commands[`a÷${value}`] = [`${divide} {a} ${word}`, `${divide} ${word}`];
  }
  return commands;
}

function createCommands(): PatternsByFormula {
  const { add, subtract, multiply, divide } = createVerbs();
  const toResult = '(k (tomu|výsledku))';
  const fromResult = '((od|z) (toho|výsledku))';
  const combine = '(seč(íst|ti|těte|tu|te|tou|teš|teme)|sčít(ej|at)|posčítej)';
  const increase = '((zvyš|navyš)[te]|(zvýš|navýš|zvětš)(it|i|ete|eno|ené|ený|ím))';
  const decrease = '(sniž[te]|(sníž|zmenš|poníž)(it|i|ete|eno|ené|ený|ím)|zlevni[t])';
  const raise = 'umocn(i|it|ěte|ím)';
  const parts = '([stejn(é|ých)] (díly|dílů|části|splátky|splátek)|lidi|osob[y])';
  return {
    'a+b': [
      `${add} {b} (k|ke|ku) {a}`,
      `(k|ke|ku) {a} ${add} [ještě] {b}`,
      `${add} (k|ke|ku) {a:number} {b}`,
      `{b} (${add}|přičteno) (k|ke|ku) {a}`,
      `${add} ${toResult} [ještě] {b}`,
      `${toResult} ${add} [ještě] {b}`,
      `${add} {b} ${toResult}`,
      `${combine} {a} (s|se) {b}`,
      '{a} a {b} (dohromady|celkem)',
      '{a:number} a {b:number}',
      '{a} a (ještě|k tomu [ještě]) {b:number}',
      `${increase} o {b:percent} {a}`,
      `${increase} {a} o {b:amount}`,
      `${increase} [${RESULT}] o {b:amount}`,
    ],
    'a−b': [
      `${subtract} {b} (od|z|ze) {a}`,
      `(od|z|ze) {a} ${subtract} {b}`,
      `${subtract} od {a:number} {b}`,
      `{b} (${subtract}|odečteno) od {a}`,
      `${subtract} ${fromResult} [ještě] {b}`,
      `${fromResult} ${subtract} [ještě] {b}`,
      `${subtract} {b} ${fromResult}`,
      `${decrease} {a} o {b:amount}`,
      `${decrease} [${RESULT}] o {b:amount}`,
      'o kolik je {a} (víc[e]|větší) než {b}',
      'o kolik je (víc[e]|větší) {a} než {b}',
      '(chybí|schází) [od|z|ze] {b} do {a}',
      `${add} (k|ke) {b} (abych (dostal[a]|měl[a])|aby (to bylo|vyšlo)) {a}`,
      `${decrease} o {b:percent} {a}`,
      'o kolik je {b} (méně|míň|menší) než {a}',
    ],
    'a×b': [
      `${multiply} {a} (s|se|číslem|krát) {b}`,
      `${multiply} {a:number} {b:number}`,
      `{a:number} ${multiply} {b:number}`,
      `${multiply} ${RESULT} [krát] {b}`,
      `${multiply} (číslem|krát) {b}`,
      '(z|ze) {a} {b:percent}',
      `${increase} {a:number} {b:number} -krát`,
      `{b:percent} ${fromResult}`,
      `{b:fraction} ${fromResult}`,
    ],
    'a÷b': [
      `${divide} {a} (číslem|děleno) {b}`,
      `${divide} {a} (na|mezi) {b} [${parts}]`,
      `${divide} {a:number} {b:number}`,
      `{a:number} ${divide} {b:number}`,
      `${divide} ${RESULT} {b}`,
      `${divide} číslem {b}`,
      `${divide} [${RESULT}] (na|mezi) {b} [${parts}]`,
      `${decrease} {a:number} {b:number} -krát`,
      'kolikrát se {b} (vejde|vleze) do {a}',
      'kolikrát se (vejde|vleze) {b} do {a}',
      'kolikrát se do {a} (vejde|vleze) {b}',
      'kolikrát se (vejde|vleze) do {a} {b}',
      'kolikrát je {b} [obsažen(o|a)] (v|ve) {a}',
      'kolikrát je {a} (víc[e]|větší) než {b}',
    ],
    a: [
      `(${combine}|${add}) [dohromady] {a:sum} [dohromady]`,
      `${multiply} [mezi sebou] {a:product} [mezi sebou]`,
    ],
    'a^b': [
      `${raise} {a} na {b:ordinal} [mocninu]`,
      `${raise} {a} na {b:number} [mocninu]`,
      `${raise} ${RESULT} na {b:ordinal} [mocninu]`,
    ],
    '√a': 'odmocn(i|it|ěte) {a}',
    'a÷2': [
      `${divide} {a} (napůl|na polovinu)`,
      `${divide} [${RESULT}] (napůl|na polovinu)`,
      `${decrease} {a} (o|na) polovinu`,
      `${decrease} [${RESULT}] (o|na) polovinu`,
      'rozpul {a}',
    ],
    'a×(1+b)': `${increase} {a} o {b:fraction}`,
    'a×(1−b)': `${decrease} {a} o {b:fraction}`,
    'a×1.5': [`${increase} {a} o polovinu`, `${increase} [${RESULT}] o polovinu`],
    'a×2': ['zdvojnásob[it|te] {a}', `zdvojnásob[it|te] [${RESULT}]`],
    'a×3': ['ztrojnásob[it|te] {a}', `ztrojnásob[it|te] [${RESULT}]`],
    'a÷b×100': [
      'kolik procent (je|tvoří|dělá) {a} (z|ze) {b}',
      'kolik procent (z|ze) {b} (je|tvoří|dělá) {a}',
      '{a} je kolik procent (z|ze) {b}',
      '{a} (z|ze) {b} (je kolik procent|v procentech)',
    ],
  };
}

/** Prices, shared bills and short narratives: "mám 500 a utratím 120". */
function createMoneyCommands(): PatternsByFormula {
  const { add, subtract, divide } = createVerbs();
  const then = '[a|ale|[a] (když|pokud)|[a] pak]';
  const question = '[[tak] kolik [to] [je|bude|dělá|vyjde|stojí]]';
  const ofThem = '[z (toho|nich)|ještě]';
  const spend =
    '((utrat|[za]plat|půjč|ztrat)(ím|íme|il[a|i])|(vy|pro)d(ám|áme|al[a|i])|koup(ím|il[a]) [něco] za)';
  const receive = '(dost(anu|al[a])|vyděl(ám|al[a])|přišlo|přibude|přibylo)';
  const rise =
    '([z|po]draž(í|il[a|o|i])|(vzrost|stoup)(e|ne|l[a|o])|(půjde|šlo) nahoru|zvedn(e|ou)|zvedli)';
  const fall = '(zlevn(í|il[a|o|i]|ěn(o|é|á|ý))|kles(ne|l[a|o]))';
  const apply = '[dej|dají|dám|dostanu|udělej|uplatni|je|mám]';
  const people = '(lid(i|í|mi)|osob[y]|kamarád(y|ů)|dět(i|í)|splát(ky|ek))';
  const perPerson =
    '[tak] kolik [to] [je|dělá|vyjde|vychází|platí|zaplatí] (každý|na (osobu|hlavu|každého|jednoho))';
  const purchase =
    '([za]platím|(účet|nákup) [je|dělá|za|stojí]|[to] stojí|utratím|za|při nákupu za)';
  return {
    // A bill and a payment leave either change or a debt.
    '|a−b|': `(účet|útrata|nákup|cena|stojí|stál[o|a]) [je|dělá|za] {a} ${then} (${spend}|d(ám|al[a])) {b}`,
    // Two payments may be a total, or a price and the money handed over.
    '?': `${spend} {a} ${then} [ještě] ${spend} {b}`,
    'a−b': [
      `{a} ${then} ${ofThem} ${spend} ${ofThem} {b}`,
      `(z|ze|od) {a} ${then} (${spend}|${subtract}) {b}`,
      `${spend} {b} (z|ze) {a}`,
      `[z|ze] {a} ${question} po odečtení {b}`,
      `{a} ${then} [to] ${fall} o {b:amount}`,
      `${fall} [z|ze] {a} o {b:amount}`,
      `{a} ${question} ${then} ${apply} [se|po] ${DISCOUNT} [o] {b:percent}`,
      `{a} ${question} ${then} ${apply} [s|se|po] {b:percent} (${DISCOUNT}|dolů)`,
      `(z|ze) {a} (po|se|${subtract}) ${DISCOUNT} {b:percent}`,
      `(z|ze|od) {a} (po|${subtract}) {b:percent} ${DISCOUNT}`,
      `(${subtract}|${apply}) ${DISCOUNT} {b:percent} (od|z|ze|na) {a}`,
      `(${subtract}|${apply}) {b:percent} ${DISCOUNT} (od|z|ze|na) {a}`,
      `${subtract} {b:percent} (da(ň|ně)|provizi) (od|z|ze) {a}`,
      `{a} (minus|${subtract}) {b:percent} (da(ň|ně)|proviz(e|i))`,
      `(vrátí|[dostanu] (zpátky|nazpět|nazpátek)) (z|ze|na) {a} ${then} ${purchase} {b}`,
    ],
    'a+b': [
      `{a} ${then} [ještě] ${receive} [ještě] {b}`,
      `{a} ${then} [to] ${rise} o {b:amount}`,
      `${rise} [z|ze] {a} o {b:amount}`,
      `{a} po přičtení {b} [${SURCHARGE}]`,
      `{a} [bez (dph|daně)] ${question} (a|s|se|po|plus|a k tomu|${add}) ${SURCHARGE} [o] {b:percent}`,
      `{a} [bez (dph|daně)] ${question} (a|s|se|po|plus|a k tomu|${add}) {b:percent} ${SURCHARGE}`,
      `{a} ${SURCHARGE} {b:percent} kolik [to] [je|dělá|bude] (celkem|dohromady|zaplatím)`,
      '{a} (marže|přirážka|zdražení) {b:percent}',
      `${add} ${SURCHARGE} {b:percent} (k|ke|na) {a}`,
      `${add} {b:percent} [${SURCHARGE}] (k|ke|na) {a}`,
      `(k|ke|na) {a} ${add} ${SURCHARGE} {b:percent}`,
      `(k|ke|na) {a} ${add} {b:percent} [${SURCHARGE}]`,
    ],
    // The discount itself, rather than the price after it.
    'b×a': `(kolik (činí|dělá)|jaká je|výše|hodnota) ${DISCOUNT} {b:percent} (z|ze) {a}`,
    'a÷b': [
      `{a} [${divide}|[roz]dělen(o|é)] [rovným dílem] (na|mezi|pro) {b:number} ${people}`,
      `{a} děleno {b:number} ${people}`,
      `{a} ${then} (jsme|[je|bylo] nás) {b:number} ${perPerson}`,
    ],
  };
}

/** Words that can stand on either side of the calculation. */
function createConversationWords(): string[] {
  return [
    // Greetings, interjections and discourse particles.
    'ahoj[ky]|čau[ky|es]|čus|[na]zdar|dobrý (den|večer)|dobré ráno|hej|hele[ď|ďte|ďse|mese]|haló|jo|jé|jéje|ach|aha|ano|ty (jo|brďo|vole)|tyjo|vole',
    'ok|okej|dobře|dobr(ý|á)|fajn|jasně|tak[že|hle]|a|ale|teď[ka|ko]|nyní|tedy|pak|mimochodem|právě|přece|zkrátka|ještě|tady|tu',
    'sakra|kruci|ježiš[marja]|proboha|bože|počk(ej|ejte|at)|moment[ík]|chvil(ku|ičku)|vydrž|stop',
    'poslouchej[te]|poslyš[te]|koukej|koukni|mrkni|podívej[te]|víš co|schválně|ze zvědavosti|pro (jistotu|kontrolu|zajímavost)',
    // Terms of address and politeness.
    'kalkulačko|sayquals|siri|google|kámo|kamaráde|brácho|chlape|člověče|šéfe|kolego|lidi|zlato|zlatíčko|miláčku|broučku|mami|tati|babi|dědo|synku|chlapče|chlapečku|hochu|synáčku|holk(a|o)|holčičko|děvče|děvenko|dceruško|dítě|mlad(ej|ý|á)|mladíku|slečno|beruško|sluníčko|drah(ý|á|oušku)|mil(ý|á)|moje|můj|příteli|kámoši|mistře|borče|pane|paní',
    'prosil[a]|poprosím|promiň[te]|pardon|(buď|buďte|byl[a] (bys|byste)) tak (hodn|laskav)[ý|á]|laskavě|(jestli|pokud) (můžeš|můžete|to jde)',
    '[předem] (děkuj(u|i)|díky|dík) [moc|ti|vám]',
    // Manner.
    '[na]rychl(e|o)|v rychlosti|honem|hned|jen[om]|přesně|přibližně|asi|zhruba|cca|z hlavy|znov(u|a)|zas[e]|ještě jednou',
    'celkem|celkově|dohromady|dokupy|v součtu|ve (výsledku|finále)|nakonec|všechno|všeho všudy',
    // Questions.
    'kolik[a|pak]|(na|za|po) kolik|co[pak]|kolk(o|a)|čemu|jak[ý|á|é|ej|ou]|je|jsou|bude|budou|byl[o|a]|to|tohle|děl(á|ají|alo)|dá|dají|dává|činí|hodí',
    'vyjde|vychází|vyšlo|rovná|rovno|se|dostan(u|eš|eme)|stojí|stát|stál[o|a]|[za]plat(ím|íme|í|it)',
    'k (zaplacení|úhradě)|na (osobu|hlavu|každého)|každ(ý|ej|ému)|peněz|korun|pro m(ě|ne)|mě|ty|vy|m(ám|áme)|podle tebe|myslíš',
    // Requests.
    '[ne](můžeš|můžete|můžu|mohl[a]|víš|víte|vím|umím|pamatuju)|umíš|dokážeš|zvládneš|šlo|zapomněl[a]|chci|chceme|chtěl[a]|rád[a]',
    'potřebuj(u|i|eme)|potřeboval[a]|musím|zkus[te|íme]|zajím(á|alo)|[ze]ptat|[ze]ptám|pojď[me]',
    'řekn(i|ěte|eš|ete)|řekl[a]|říct|říci|po(věz|vězte|víš|vídej)|ukaž[te]|ukázat|dej[te]|dát|pora(ď|ďte|díš|dit)|vědět|věděl[a]|znát|připomeň|napiš',
    '[s|vy|pře]počít(ej|ejte|ejme|at|áš|áte|áme|al|ala)|(s|vy)poč(ti|íst|těte|teš)|[vy]řeš[it|te]|najdi|najít|zjisti[t]|urči[t]|udělej|proveď|vezmi|hoď',
    '[z|pře]kontrol(uj|ujte|ovat)|ověř[it|te]|pomo(z|zte|ct|ci)|pomůže(š|te)|výsledek|odpověď|hodnot(a|u)|řešení|[rychl(á|ý)] (otázk(a|u)|dotaz)|[nová|konečná|výsledná] cena',
  ];
}

export function createCzechTable(): WordTable {
  const { add, subtract } = createVerbs();
  const bracket = 'závork(a|u|y)';
  const open = '(otevř(i|ít|ete|ená|ení)|otevírací|levá|začátek)';
  const close = '([u]zavř(i|ít|ete|ená|ení)|[u]zavírací|pravá|konec|ukonči[t])';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: true,
    numbers: createNumbers(),
    operators: {
      add: `plus [ještě]|${add} [ještě]`,
      subtract: `minus|bez|méně|míň|${subtract} [ještě]`,
      multiply: '-krát|[vy|z]násoben(o|é|á|ý) [krát]',
      divide: '[vy|po]dělen(o|é|á|ý)|lomeno|rozdělen(o|é) (na|mezi)',
    },
    openParentheses: `[${open}] ${bracket}|${bracket} ${open}`,
    closeParentheses: `[${close}] ${bracket}|${bracket} ${close}`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createInstrumentalCommands(), createMoneyCommands()),
    connectors:
      'a|když|pak|potom|poté|následně|teď|nyní|ještě|nakonec|to|celé|všechno|[ten] výsledek|rovná se',
    listJoiners: 'a',
    articles: 'čísl(o|a|u|em|y)|čísel|částk(a|u|y)|částce|cen(a|u|y|ě)|účtu|těch',
    currencies: {
      Kč: 'korun[a|y|u|ách|ami|ám] [českých]|kč|kačk(a|y|u)|kaček|káčé',
      $: 'dolar[y|ů|u|ech]|babek',
      '€': 'eur[o|a|ech]|éček|éčka',
      '£': 'libr(a|y|u)|liber',
      zł: 'zlot(ý|é|ých)',
    },
    fillers:
      'e[h]m|ee[e]|eh|hm[m]|mmm|no[o]|teda|jako[by]|prostě|vlastně|vůbec|už|že|prosím [tě|vás|pěkně]|prosimtě|mi|mně|nám|si|já|jsem|by[ch|s|ste|chom]',
    leadIns: [
      ...createConversationWords(),
      'vteřin(u|ku)|sekund(u|ičku)|minutku|když|kdyby[ch]|pokud|jestli[že]|řekněme|dejme tomu|třeba|například|měl[a|i]|jsme',
      '(pomo(z|zte|ct|ci)|pomůžeš) s|výsled(ek|kem) [z|ze|pro]|odpověď na',
      '[tento|tenhle|tímhle|tímto|takový|následující] (příklad[u|em]|výraz[u|em]|výpoč(et|tu|tem)|rovnic(e|i)|úkol[em]|úloh(a|u|ou)|matik(a|ou))',
      '(účet|útrata|nákup|zboží|bunda|boty|tričko|lístek|oběd|večeře) [za]|plat|výplat(a|u)|důchod|nájem|rozpočet|na účt(u|ě)|v peněžence',
    ],
    closings: createConversationWords(),
    remainderWords: 'zby(de|lo)|zbude|zbývá|zůst(ane|ává|alo)',
    examples: [
      { category: 'basic', transcript: '12 krát 7', expression: '12×7' },
      { category: 'basic', transcript: 'odečti 18 od 250', expression: '250−18' },
      { category: 'basic', transcript: 'kolik je 3 miliony děleno 12', expression: '3000000÷12' },
      { category: 'decimal', transcript: 'dvě celé pět plus 4', expression: '2.5+4' },
      { category: 'percent', transcript: '15 procent z 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 plus 10 procent', expression: '200+10%' },
      { category: 'percent', transcript: '60 se slevou 25 procent', expression: '60−25%' },
      { category: 'power', transcript: '9 na druhou', expression: '9^2' },
      { category: 'power', transcript: '2 na šestnáctou', expression: '2^16' },
      { category: 'root', transcript: 'odmocnina ze 169', expression: '√169' },
      { category: 'root', transcript: 'čtvrtá odmocnina z 81', expression: '4√81' },
      { category: 'fraction', transcript: 'dvě třetiny z 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'jedna a půl krát 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'závorka 4 plus 5 konec závorky krát 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, to celé děleno třemi',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'krát 4', expression: '×4' },
      { category: 'continuation', transcript: 'vyděl to dvěma', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'krát',
      'děleno',
      'lomeno',
      'přičti',
      'odečti',
      'vynásob',
      'vyděl',
      'celá',
      'celé',
      'celých',
      'procent',
      'procent z',
      'se slevou',
      'na druhou',
      'na třetí',
      'odmocnina z',
      'třetí odmocnina z',
      'závorka',
      'konec závorky',
      'polovina z',
      'součet',
      'rovná se',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'přibližně {value}',
      decimal: '{integer} čárka {fraction}',
      longNumber: 'dlouhé číslo, počet číslic: {count}, první číslice: {digits}',
    },
  };
}
