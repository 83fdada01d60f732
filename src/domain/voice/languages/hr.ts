import { appendEndings, createUnitFractions, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

/** Cardinals that are also the stems of their ordinals and denominators: pet, peti, petina. */
function createRegularStems(): FormsByValue {
  const teenStems = {
    11: 'jeda',
    12: 'dva',
    13: 'tri',
    14: 'četr',
    15: 'pet',
    16: 'šes|šest',
    17: 'sedam',
    18: 'osam',
    19: 'devet',
  };
  return {
    5: 'pet',
    6: 'šest',
    9: 'devet',
    10: 'deset',
    ...appendEndings(teenStems, 'naest|najst|nest'),
    20: 'dvadeset|dvaest|dvajst',
    30: 'trideset',
    40: 'četrdeset',
    50: 'pedeset',
    60: 'šezdeset',
    70: 'sedamdeset',
    80: 'osamdeset',
    90: 'devedeset',
  };
}

function createNumbers(): NumberTable {
  const stems = { ...createRegularStems(), 4: 'četvrt', 7: 'sedm', 8: 'osm' };
  const denominators = mergeForms(appendEndings(stems, 'in(a|e|u|om)'), {
    2: 'polovi(n|c)(a|e|u|om)',
    3: 'trećin(a|e|u|om)',
    10: 'desetink(a|e|u|i)',
    100: 'stot(ink|nin)(a|e|u|i)',
    1000: 'tisućin(a|e|u)|tisućink(a|e|u|i)',
    1e6: 'milijuntin(a|e|u)|milijuntink(a|e|u|i)',
  });
  const unitFractions = createUnitFractions(denominators);
  const hundredStems = {
    200: 'dvje|dve|dvije',
    300: 'tri',
    400: 'četiri|četri',
    500: 'pet',
    600: 'šest|še',
    700: 'sedam',
    800: 'osam',
    900: 'devet',
  };
  const whole = 'cijel(a|o|e|ih)';
  return {
    cardinals: mergeForms(createRegularStems(), appendEndings(hundredStems, 'sto'), {
      0: 'nul(a|e|u|i|om)|ništica',
      1: 'jedan|jedn(a|o|u|e|og|oga|om|im|oj)',
      2: 'dva|dvije|dve|dvaju|dviju|dvama|dvjema',
      3: 'tri|triju|trima',
      4: 'četiri[ju|ma]|četri',
      7: 'sedam',
      8: 'osam',
      100: 'sto',
      200: 'dvjesta|dvesta',
      300: 'trista',
    }),
    scales: mergeForms(
      appendEndings(
        { 1e6: 'milijun|milion', 1e12: 'bilijun|bilion', 1e18: 'trilijun' },
        '[a|u|om|i|ima]',
      ),
      appendEndings(
        { 100: 'stotin', 1000: 'tisuć|hiljad', 1e9: 'milijard', 1e15: 'bilijard' },
        'a|e|u|i|om|ama',
      ),
      { 1e6: 'mil', 1e9: 'mlrd' },
    ),
    tensJoiners: 'i',
    scaleJoiners: 'i',
    decimalPoints: `[decimalni] zarez|[decimalna] točka|koma|${whole} [i]`,
    negativeSigns: 'minus|negativn(o|ih|i)',
    ordinals: mergeForms(
      appendEndings({ ...stems, 0: 'nult', 1: 'prv', 2: 'drug', 100: 'stot' }, 'i|a|u|e|og|oj'),
      { 3: 'treć(i|a|u|e|eg|oj)' },
    ),
    ordinalSuffixes: 'tu|ti|ću|ći|gu|gi|mu',
    denominators: mergeForms(denominators, { 4: 'četvrt[i]' }),
    fractions: mergeForms(unitFractions, { '1/2': 'pol[a]', '1/4': 'četvrt' }),
    mixedNumberJoiners: `i|${whole} [i]`,
    offsetsAfter: { '1/2': 'i po' },
  };
}

function createTerms(): PatternsByFormula {
  const raised = '[[po]dignut[o|a]|potenciran[o]] na';
  const root = 'kor(ije|je|e)n[a|u|om]';
  const from = '[iz|od]';
  const discount = '(popust[a|om|u]|sniženj(e|a|em|u)|rabat[a|om])';
  const surcharge = '(pdv [a|om]|porez[a|om]|napojnic(a|e|om)|marž(a|e|om))';
  return {
    'a^2': [`{a} ${raised} kvadrat`, '{a} (kvadrat|kvadrirano)', 'kvadrat[a] [od] {a}'],
    'a^3': [`{a} ${raised} kub`, '{a} kubirano', 'kub[a] [od] {a}'],
    'a^b': [
      `{a} ${raised} {b:ordinal} [potenciju|stupanj]`,
      `{a} ${raised} (potenciju|eksponent) [od] {b}`,
      `{a} ${raised} {b:number} potenciju`,
      '{b:ordinal} potencij(a|u) [od] {a}',
    ],
    'a^(−b)': `{a} ${raised} minus {b:ordinal} [potenciju]`,
    '√a': [`[kvadratn(i|og)|drug(i|og)] ${root} ${from} {a}`, '{a} pod korijenom'],
    '3√a': `kub(ni|nog|ični) ${root} ${from} {a}`,
    'b√a': [`{b:ordinal} ${root} ${from} {a}`],
    'a%': '{a} (posto|odsto|postot(ak|ka|aka)|procen(at|ta|ata))',
    'a×b': [
      '{a:percent} [od] {b}',
      '{a:fraction} (od|broja) {b}',
      `{a:percent} ${surcharge} (od|na) {b}`,
      '{b:number} (puta|-put) više (od|nego) {a}',
    ],
    'a+b': [
      '[za] {b:amount} više (od|nego) {a}',
      `{a} (s|sa|uz|plus) ${surcharge} [od] {b:percent}`,
      `{a} (s|sa|uz|plus) {b:percent} ${surcharge}`,
    ],
    'a−b': [
      'razlik(a|u|e) [od] {a:expression} i {b}',
      '[za] {b:amount} manje (od|nego) {a}',
      `{a} (s|sa|uz|nakon|minus) ${discount} [od] {b:percent}`,
      `{a} (s|sa|uz|nakon|minus) {b:percent} ${discount}`,
      `${discount} [od] {b:percent} (na|od) {a}`,
      `{b:percent} ${discount} (na|od) {a}`,
    ],
    '|a−b|': 'razlik(a|u|e) između {a:expression} i {b}',
    'a÷b': [
      '(količnik[a]|kvocijent[a]|omjer) [od] {a:expression} (i|s|sa|prema) {b}',
      '{b:ordinal} dio [od] {a}',
      '{b:number} (puta|-put) manje (od|nego) {a}',
    ],
    a: [
      '(zbroj[a]|zbir|sum(a|u)) [od] {a:sum}',
      '(umnožak|umnoška|produkt|proizvod) [od] {a:product}',
    ],
    '(a+b)÷2': '(prosjek|aritmetička sredina) [od] {a} i {b}',
    'a÷2': ['polovi(n|c)(a|u) {a:number}', '{a} (napola|popola)'],
    'a÷3': 'trećin(a|u) {a:number}',
    'a÷4': 'četvrtin(a|u) {a:number}',
    'a×2': '(dvostruk(o|i|a|u)|dupl(o|i)|dvokratnik) [više|vrijednost|iznos] [od|nego] {a}',
    'a×3': '(trostruk(o|i|a|u)|troduplo|trokratnik) [više|vrijednost|iznos] [od|nego] {a}',
    'a×4': '(četverostruk(o|i|a|u)|četverokratnik) [više|vrijednost|iznos] [od|nego] {a}',
    'a×12': '{a:number} tuceta',
    '12': 'tucet',
    '1÷a': 'recipročna vrijednost [od] {a}',
  };
}

/** The infinitive, imperative and present tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '([na|pri]doda[j|jte|jmo|ti|t|m|š|mo]|pribroj(i|ite|iti|im))',
    subtract: '(oduz(mi|mite|mimo|eti|et|me|mem|meš|memo)|odbi(j|jte|ti)|makni|skini)',
    multiply: '([po|iz]množi[te|mo|ti|t|m|š]|pomnože)',
    divide: '([po|raz]d(ije|je|e)li[te|mo|ti|t|m|š])',
  };
}

function createCommands(): PatternsByFormula {
  const { add, subtract, multiply, divide } = createVerbs();
  const result = '([sve] to|ga|sve|[taj] rezultat)';
  const toResult = '(tome|na to|rezultatu|na rezultat)';
  const fromResult = '(od (toga|rezultata))';
  const combine = '(zbroji[te|mo|ti|t|m|š]|zbroje|zbrajaj|saberi[te]|sabrati|sumiraj)';
  const increase = '((po|u)veća(j|jte|ti|m|no|n))';
  const decrease = '((s|u)manj(i|ite|iti|im|eno|en)|snizi[te|ti]|sniženo)';
  const raise = '([po]digni[te]|[po]dići|potenciraj[te])';
  const extract = '(izvadi[te|ti]|izvuci)';
  const parts = '([jednak(a|ih)] dijel(a|ova)|osob(e|a)|ljudi)';
  return {
    'a+b': [
      `${add} {b} (na|k|ka|broju) {a}`,
      `(na|broju) {a} ${add} [još] {b}`,
      `{b} (${add}|dodano) na {a}`,
      `${add} ${toResult} [još] {b}`,
      `${toResult} ${add} [još] {b}`,
      `${add} {b} ${toResult}`,
      `${combine} {a} (s|sa) {b}`,
      '{a} i {b} (zajedno|ukupno)',
      `${increase} {a} za {b:amount}`,
      `${increase} [${result}] za {b:amount}`,
      'koliko (je|su|iznosi) {a:number} i {b:number}',
    ],
    'a−b': [
      `${subtract} {b} (od|iz|s|sa) {a}`,
      `od {a} ${subtract} {b}`,
      `${subtract} od {a:number} {b}`,
      `{b} (${subtract}|oduzeto) od {a}`,
      `${subtract} ${fromResult} [još] {b}`,
      `${fromResult} ${subtract} [još] {b}`,
      `${subtract} {b} ${fromResult}`,
      `${decrease} {a} za {b:amount}`,
      `${decrease} [${result}] za {b:amount}`,
      'za koliko je {a} (veće|veći|više) od {b}',
      'za koliko je {b} (manje|manji) od {a}',
    ],
    'a×b': [
      `${multiply} {a} (s|sa|brojem) {b}`,
      `${multiply} ${result} (s|sa|puta) {b}`,
      `${increase} {a:number} {b:number} puta`,
      `{b:percent} ${fromResult}`,
      `{b:fraction} ${fromResult}`,
    ],
    'a÷b': [
      `${divide} {a} (s|sa|na|kroz|brojem) {b} [${parts}]`,
      `${divide} ${result} (s|sa|na) {b}`,
      `${divide} na {b} ${parts}`,
      `${decrease} {a:number} {b:number} puta`,
      'koliko puta {b} (ide|stane) u {a}',
      'koliko puta (ide|stane) {b} u {a}',
      'koliko je puta {a} (veće|veći) od {b}',
    ],
    a: [`(${combine}|${add}) {a:sum} [zajedno]`, `${multiply} {a:product}`, `${extract} {a}`],
    'a^b': [
      `${raise} {a} na {b:ordinal} [potenciju]`,
      `${raise} {a} na [potenciju] {b}`,
      // Not a term, or "dodaj 5 na 10" could contain the power 5^10.
      '{a:number} na {b:number}',
      `${raise} [${result}] na {b:ordinal} [potenciju]`,
    ],
    'a^2': ['kvadrira(j|jte|ti) {a}', `kvadrira(j|jte|ti) [${result}]`, `${raise} {a} na kvadrat`],
    'a^3': ['kubira(j|jte|ti) {a}', `kubira(j|jte|ti) [${result}]`, `${raise} {a} na kub`],
    '√a': 'korjenuj {a}',
    'a÷2': [
      '(pre|ras)polovi[te|ti] {a}',
      `(pre|ras)polovi[te|ti] [${result}]`,
      `${divide} {a} (napola|popola)`,
      `${divide} [${result}] (napola|popola)`,
    ],
    'a×2': ['(udvostruči[te|ti]|[po]duplaj) {a}', `(udvostruči[te|ti]|[po]duplaj) [${result}]`],
    'a×3': ['utrostruči[te|ti] {a}', `utrostruči[te|ti] [${result}]`],
    'a÷b×100': [
      '(koliko (posto je|je posto|posto iznosi)|koji je postotak) {a} od {b}',
      '(koliko posto|koji postotak) od {b} (je|iznosi|čini) {a}',
      '{a} je koliko posto od {b}',
      '{a} od {b} u postocima',
    ],
  };
}

export function createCroatianTable(): WordTable {
  const { add, subtract, multiply, divide } = createVerbs();
  const bracket = 'zagrad(a|u|e)';
  const open = '(otvor(i|iti|ite|ena)|otvaram|lijeva|početak)';
  const close = '(zatvor(i|iti|ite|ena)|zatvaram|desna|kraj)';
  const equals =
    '(je|su|jest[e]|iznos(i|e)|daj(e|u)|čini|bude|bit će|će biti|bi bilo|ispad(a|ne)|dođe|jednak[o|a])';
  return {
    decimalSeparator: 'comma',
    // Separates "što" (what) from "sto" (100).
    hasDistinctDiacritics: true,
    numbers: createNumbers(),
    operators: {
      add: `plus [još]|više|${add} [još]|zbrojeno (s|sa)`,
      subtract: `minus|manje|${subtract} [još]`,
      multiply: `puta [po]|-put|(${multiply}|[po]množen[o|a]) [s|sa]`,
      divide: `kroz|(${divide}|[po]d(ije|je|e)ljen[o|a]) [s|sa|na|kroz]`,
    },
    openParentheses: `[${open}] ${bracket}|${bracket} ${open}`,
    closeParentheses: `[${close}] ${bracket}|${bracket} ${close}`,
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'i|pa|a|te|onda|zatim|potom|sad[a]|još|nakon toga|na kraju|to|sve [skupa|zajedno]|[taj] rezultat|jednako',
    listJoiners: 'i|te',
    articles: 'broj[a|u|em|eva|eve]',
    currencies: { '€': 'eur[o|a]', $: 'dolar[a]', kn: 'kun(a|e|u)|kn' },
    // Without diacritics "što" is "sto" (100), so it is listed only with the word after it.
    leadIns: [
      'bok|hej|halo|zdravo|dobar dan|ok|okej|dobro|ajde|hajde|daj[te]|pa|a|i|dakle|sad[a]|slušaj|kalkulator[e]|sayquals',
      'molim [te|vas]|oprosti[te]|brzo|samo|točno|zapravo|otprilike|približno|ukupno',
      `kolik(o|i|a)|kolko|koj(i|a|e)|čemu|šta|kaj|kako|${equals}|to|osta(je|ne)`,
      'što (je|su|daje|dobijem|dobijemo|dobiješ|se dobije)|se dobije|dobije(m|š|mo)',
      'mi|nam|se|za mene|ja|ti|li|da|ako|kad[a]|bi[h|ste]|jel',
      'može[š|te]|mog(ao|la)|znaš|znate|želim|želio|željela|htio|htjela|hoću|hoćeš|treba[m]|moram|zanima me|pokušaj|probaj',
      'reci[te]|reći|kaži[te]|kažeš|pokaži[te]|pokazati|dati|[sa]znati',
      '[iz]računa(j|jte|ti|t|š)|riješi[te|ti]|[pro]nađi|[pro]naći|odredi[ti]|provjeri[ti]|napravi|uzmi',
      'pomozi [s|sa|oko]|pomoći [s|sa|oko]|rezultat [od|za]|odgovor [na|za]|vrijednost [od]|rješenje [od|za]|pitanje|izraz[a]|zadatak|račun',
    ],
    closings: [
      'molim [te|vas] [lijepo]|hvala [ti|vam|lijepa]|za mene|mi|brzo|točno|ukupno',
      `koliko|kolko|čemu|${equals}|to|osta(je|ne)|[što] (dobije(m|š|mo)|se dobije)`,
      '[i] [(koji|koliki) je] rezultat|izračunaj',
    ],
    examples: [
      { category: 'basic', transcript: '12 puta 7', expression: '12×7' },
      { category: 'basic', transcript: 'oduzmi 18 od 250', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'koliko je 3 milijuna podijeljeno s 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: 'dva zarez pet plus 4', expression: '2.5+4' },
      { category: 'percent', transcript: '15 posto od 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 plus 10 posto', expression: '200+10%' },
      { category: 'percent', transcript: '25 posto popusta na 60', expression: '60−25%' },
      { category: 'power', transcript: '9 na kvadrat', expression: '9^2' },
      { category: 'power', transcript: '2 na šesnaestu', expression: '2^16' },
      { category: 'root', transcript: 'korijen iz 169', expression: '√169' },
      { category: 'root', transcript: 'četvrti korijen iz 81', expression: '4√81' },
      { category: 'fraction', transcript: 'dvije trećine od 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'jedan i pol puta 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'otvori zagradu 4 plus 5 zatvori zagradu puta 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, zatim podijeli s 3',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'puta 4', expression: '×4' },
      { category: 'continuation', transcript: 'podijeli to s 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'puta',
      'pomnoženo s',
      'podijeljeno s',
      'kroz',
      'zbroji',
      'oduzmi',
      'pomnoži',
      'podijeli',
      'zarez',
      'cijelih',
      'posto',
      'posto od',
      'popusta',
      'na kvadrat',
      'na kub',
      'na treću',
      'korijen iz',
      'treći korijen iz',
      'otvori zagradu',
      'zatvori zagradu',
      'polovica od',
      'zbroj',
      'jednako',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'približno {value}',
      decimal: '{integer} zarez {fraction}',
      longNumber: 'dugačak broj, broj znamenki: {count}, prve znamenke: {digits}',
    },
  };
}
