import { appendEndings, createUnitFractions, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const DISCOUNT = '(popust[a|om|u]|sniženj(e|a|em|u)|rabat[a|om]|akcij(a|e|i))';
const SURCHARGE =
  '(pdv [a|om]|porez[a|om]|napojnic(a|e|u|om)|bakšiš[a|em]|manč(a|e|u)|marž(a|e|u|om)|kamat(a|e|u|om)|povišic(a|e|u|om)|(poskupljenj|povećanj)(e|a|em)|provizij(a|e|u|om))';
const EURO = '(eur[o|a|e|u|om|ima]|evr(o|a)|eurića)';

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
  // Omits 30, 70 and 80: "tridesetine" (thirtieths) matches "tri desetine" (3/10).
  const denominatorStems = Object.fromEntries(
    Object.entries(stems).filter(([value]) => !['30', '70', '80'].includes(value)),
  );
  const denominators = mergeForms(appendEndings(denominatorStems, 'in(a|e|u|om)'), {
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
      { 1000: 'soma|iljad(a|e|u)', 1e6: 'mil|miljun[a]', 1e9: 'mlrd' },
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
    currencySubunits: 'cent[a|i|e]|lip(a|e|u)|fening[a]',
    offsetsAfter: { '1/2': 'i po' },
  };
}

function createTerms(): PatternsByFormula {
  const raised = '[[po]dignut[o|a]|potenciran[o]] na';
  const root = 'kor(ije|je|e)n[a|u|om]';
  const from = '[iz|od]';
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
      `{a:percent} ${SURCHARGE} (od|na) {b}`,
      '{b:number} (puta|-put) više (od|nego) {a}',
      '(pdv|porez|napojnica|kamata|provizija) [od] {a:percent} (od|na) {b}',
      '{a:number} (komad[a]|kar(te|ata)|paketa|boc(e|a)|piv(e|a)|kav(e|a)|porcij(e|a)|osob(e|a)|ljudi) po {b:number}',
    ],
    'a+b': [
      '[za] {b:amount} više (od|nego) {a}',
      `{a} (s|sa|uz|plus|nakon) ${SURCHARGE} [od|za] {b:percent}`,
      `{a} (s|sa|uz|plus) {b:percent} ${SURCHARGE}`,
    ],
    'a−b': [
      'razlik(a|u|e) [od] {a:expression} i {b}',
      '[za] {b:amount} manje (od|nego) {a}',
      `{a} (s|sa|uz|nakon|poslije|na|minus) ${DISCOUNT} [od|za] {b:percent}`,
      `{a} (s|sa|uz|nakon|minus) {b:percent} ${DISCOUNT}`,
      `${DISCOUNT} [od] {b:percent} (na|od) {a}`,
      `{b:percent} ${DISCOUNT} (na|od) {a}`,
    ],
    '|a−b|': 'razlik(a|u|e) između {a:expression} i {b}',
    'a÷b': [
      '(količnik[a]|kvocijent[a]|omjer) [od] {a:expression} (i|s|sa|prema) {b}',
      '{b:ordinal} dio [od] {a}',
      '{b:number} (puta|-put) manje (od|nego) {a}',
    ],
    a: [
      'u zagradi {a:sum}',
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
    '6': 'pol[a] tuceta',
    // A comparison of two values, rather than an addition.
    '?': '{a:fraction} (više|manje) (od|nego) {b}',
    '1÷a': 'recipročna vrijednost [od] {a}',
  };
}

/** The infinitive, imperative and present tense of each operation's verbs. */
function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '([na|pri]doda[j|jte|jmo|ti|t|m|š|mo|o|la]|pribroj(i|ite|iti|im|imo)|nabi(j|jem|ti))',
    subtract:
      '(oduz(mi|mite|mimo|eti|et|me|mem|meš|memo|eo|ela)|odbi(j|jte|ti|jem|jemo|ju)|(mak|ski)n(i|ite|em|emo|u|uti))',
    multiply: '([po|iz]množi[te|mo|ti|t|m|š|o|la]|pomnože)',
    divide: '([po|raz]d(ije|je|e|i)li[te|mo|ti|t|m|š|o|la])',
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
  const parts = '([jednak(a|e|ih)] (dijel(a|ova)|rat(e|a))|osob(e|a)|ljudi)';
  const fits = '(ide|stane|ulazi|uđe|može stati)';
  return {
    'a+b': [
      `${add} {b} (na|k|ka|broju) {a}`,
      `(na|broju) {a} ${add} [još] {b}`,
      `{b} (${add}|dodano) na {a}`,
      `${add} ${toResult} [još] {b}`,
      `${toResult} ${add} [još] {b}`,
      `${add} {b} ${toResult}`,
      `${combine} {a} (s|sa) {b}`,
      '{a} i {b} (zajedno|ukupno|skupa)',
      `${increase} {a} za {b:amount}`,
      `${increase} [${result}] za {b:amount}`,
      '{a:number} i {b:number}',
      `{a:number} ${EURO} i {b:number} ${EURO}`,
      '{a} i još {b:number}',
      `${increase} za {b:percent} {a}`,
      'koliko je {b:number} više (od|nego) {a}',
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
      'koliko je {a} (veće|veći) od {b}',
      'koliko je {b:number} manje (od|nego) {a}',
      '(fali|nedostaje) [od] {b} do {a}',
      `${add} na {b} da (dobijem|bude) {a}`,
      `${decrease} za {b:percent} {a}`,
      '{a:number} bez {b}',
      'za koliko je {b} (manje|manji) od {a}',
    ],
    'a×b': [
      `${multiply} {a} (s|sa|brojem) {b}`,
      `${multiply} ${result} (s|sa|puta) {b}`,
      `${multiply} {a} puta {b}`,
      'od {a} {b:percent}',
      `${increase} {a:number} {b:number} puta`,
      `{b:percent} ${fromResult}`,
      `{b:fraction} ${fromResult}`,
    ],
    'a÷b': [
      `${divide} {a} (s|sa|na|kroz|brojem) {b} [${parts}]`,
      `${divide} ${result} (s|sa|na) {b}`,
      `${divide} na {b} ${parts}`,
      `${decrease} {a:number} {b:number} puta`,
      `koliko puta {b} ${fits} u {a}`,
      `koliko puta ${fits} {b} u {a}`,
      `koliko puta u {a} ${fits} {b}`,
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
      `${decrease} {a} (dvostruko|duplo|upola|napola)`,
      `(pre|ras)polovi[te|ti] [${result}]`,
      `${divide} {a} (napola|popola)`,
      `${divide} [${result}] (napola|popola)`,
    ],
    'a×(1+b)': `${increase} {a} za {b:fraction}`,
    'a×(1−b)': `${decrease} {a} za {b:fraction}`,
    'a÷3': `${decrease} {a} trostruko`,
    'a×2': [
      `${increase} {a} (dvostruko|duplo)`,
      '(udvostruči[te|ti]|[po]duplaj) {a}',
      `(udvostruči[te|ti]|[po]duplaj) [${result}]`,
    ],
    'a×3': [`${increase} {a} trostruko`, 'utrostruči[te|ti] {a}', `utrostruči[te|ti] [${result}]`],
    'a÷b×100': [
      '(koliko (posto je|je posto|posto iznosi)|koji je postotak) {a} od {b}',
      '(koliko posto|koji postotak) od {b} (je|iznosi|čini) {a}',
      '{a} je koliko posto od {b}',
      '{a} od {b} u postocima',
    ],
  };
}

/** Prices, shared bills and short narratives: "imam 500 i potrošim 120". */
function createMoneyCommands(): PatternsByFormula {
  const { add, subtract, divide } = createVerbs();
  const then = '[i|a|pa|ali|[a] (ako|kad[a])|[i|pa] onda]';
  const question = '[koliko [je|to|je to] [dođe|ispad(a|ne)|košta|bude]]';
  const ofThem = '[od (toga|njih)|još]';
  const spend =
    '((potroši|plati|posudi|izgubi)(m|mo|o|la|li)|[pro]da(m|o|la)|kupi(m|o|la) [nešto] za)';
  const receive = '(dobi(jem|o|la)|zaradi(m|o|la)|uplati(m|o|la))';
  const rise = '(poskup(i|e|io|jelo|ilo|ila)|(po|na)ras(te|tao|la|lo))';
  const fall = '(pojeftin(i|io|ilo|ila)|padne|pa(o|la|lo)|snižen[o|a|e])';
  const apply = '[daj[u]|dobijem|napravi|uračunaj|obračunaj|stavi|je|imam]';
  const people = '(osob(e|a)|ljudi|prijatelja|djece|rat(e|a))';
  const perPerson =
    '(koliko [je|to|je to] [dođe|ispad(a|ne)|plaća] (svak(i|o|om|ome)|svatko|po (osobi|glavi)))';
  const purchase = '(pla(tim|ćam)|(račun|kupnja) [je|iznosi]|je račun|košta|potrošim|za)';
  const groupSizes = {
    2: 'dvoj(e|icu)',
    3: 'troj(e|icu)',
    4: 'četv(ero|oro|oricu)',
    5: 'pet(ero|oro|oricu)',
    6: 'šest(ero|oro|oricu)',
  };
  return {
    ...Object.fromEntries(
      Object.entries(groupSizes).map(([size, word]) => [
        `a÷${size}`,
        [`{a} [${divide}] na [nas] ${word}`, `${divide} {a} na [nas] ${word}`],
      ]),
    ),
    // A bill and a payment leave either change or a debt.
    '|a−b|': `(račun|cijena|košta[ju|o|la|lo]|stoji) [je|iznosi] {a} ${then} ${spend} {b}`,
    // Two payments may be a total, or a price and the money handed over.
    '?': `${spend} {a} ${then} [još] ${spend} {b}`,
    'a−b': [
      `{a} ${then} ${ofThem} ${spend} ${ofThem} {b}`,
      `(od|s|sa) {a} ${then} (${spend}|${subtract}) {b}`,
      `${spend} {b} od {a}`,
      `{a} ${then} ${fall} [za] {b:percent}`,
      `{a} ${then} ${fall} za {b:amount}`,
      `${fall} [s|sa] {a} za {b:amount}`,
      `[na] {a} ${question} ${then} ${apply} [s|sa|uz|nakon] ${DISCOUNT} [je|od] {b:percent}`,
      `[na] {a} ${question} ${then} ${apply} [s|sa|uz|nakon] {b:percent} ${DISCOUNT}`,
      `od {a} (nakon|uz|${subtract}) ${DISCOUNT} [od] {b:percent}`,
      `od {a} (nakon|uz|${subtract}) {b:percent} ${DISCOUNT}`,
      `(${subtract}|${apply}) ${DISCOUNT} [od] {b:percent} (od|s|sa|na) {a}`,
      `(${subtract}|${apply}) {b:percent} ${DISCOUNT} (od|s|sa|na) {a}`,
      `${subtract} {b:percent} (poreza|provizije) (od|s|sa|na) {a}`,
      `{a} (minus|${subtract}) {b:percent} (porez[a]|provizij(a|e))`,
      `(kusur[a]|[dobijem] (natrag|nazad)) od {a} ${then} ${purchase} {b}`,
    ],
    'a+b': [
      `{a} ${then} [još] ${receive} [još] {b}`,
      `{a} ${then} ${rise} [za] {b:percent}`,
      `{a} ${then} ${rise} za {b:amount}`,
      `${rise} [s|sa] {a} za {b:amount}`,
      `{a} [bez pdv a] ${question} (i [još]|s|sa|uz|plus|${add}) ${SURCHARGE} [od] {b:percent}`,
      `{a} [bez pdv a] ${question} (i [još]|s|sa|uz|plus|${add}) {b:percent} ${SURCHARGE}`,
      `(${add}|stavi|zaračunaj) ${SURCHARGE} [od] {b:percent} na {a}`,
      `(${add}|stavi|zaračunaj) {b:percent} ${SURCHARGE} na {a}`,
      `{a} ${SURCHARGE} {b:percent} koliko [je] [to] (ukupno|skupa|sve skupa)`,
      '{a} (marža|povišica|poskupljenje) {b:percent}',
      `na {a} ${add} ${SURCHARGE} [od] {b:percent}`,
      `na {a} ${add} {b:percent} ${SURCHARGE}`,
    ],
    // The discount itself, rather than the price after it.
    'b×a': `(koliko iznosi|koliki je|iznos|vrijednost) ${DISCOUNT} [od] {b:percent} (na|od) {a}`,
    'a÷b': [
      `{a} [${divide}|podijeljeno] [ravnomjerno] (na|među|između) {b:number} ${people}`,
      `{a} [${divide}|podijeljeno] na nas {b:number}`,
      `{a} ${then} (nas je|ima nas|nas) {b:number} ${perPerson}`,
    ],
  };
}

/** Comparisons, and "3 eura i 50", which may be one amount. */
function createRefusals(): string[] {
  return [
    '[da] (je [li]|jel[i]|li je|dal je|jel je|zar je) {a} (više|manje) (od|nego) {b}',
    '{a} to (više|manje) (od|nego) {b}',
    `{a:number} ${EURO} i {b:number}`,
  ];
}

/** Words that can stand on either side of the calculation. */
function createConversationWords(): string[] {
  return [
    // Greetings, interjections and discourse particles.
    'bo(k|g)|hej|ej|e|alo|halo|zdravo|ćao|pozdrav|dobar dan|dobro jutro|dobra večer|o|joj|ajme|uf|ah|aha|ma|ha|da|evo|eto|nu|no',
    'ok|okej|dobro|u redu|[h]ajde[mo|te]|[h]ajmo|aj|de[der]|daj[te]|pa|a|i|ali|dakle|znači|sad[a]|onda|inače|usput|uglavnom|baš|već|još|tu|ovdje',
    'bože|isuse|kvragu|[pri|sa]čekaj[te]|ček|stani|samo (malo|tren|čas)|(čekaj|stani) malo|trenutak|moment|[po]slušaj[te]|čuj[te]|[po]gledaj|gle|vidi[mo]|iz znatiželje|za svaki slučaj',
    // Terms of address and politeness.
    'kalkulator[e|u]|sayquals|siri|google|star(i|a)|buraz|brate|frende|prijatelju|kompa|rođo|šefe|majstore|čovječe|kolega|ljudi',
    'dušo|srce|zlato|ljubavi|drag(i|a)|sine|sinko|kćeri|dijete|dite|dečko|momče|curo|curice|sinek|sunce|mil(i|a|o)|dušice|srećo|kume|susjed(e|a)|legendo|kralju|care|bako|dida|mama|tata|mal(i|a)|moj[a|e]|gospodine|gospođo',
    'molim [lijepo]|lijepo [te|vas] molim|prosim|oprosti[te]|pardon|sori|budi[te] (dob(ar|ra|ri)|ljubaz(an|na|ni))|ako (može[š|te]|nije problem)|[unaprijed|puno] (hvala|fala) [ti|vam|lijepa|lijepo|puno]',
    // Manner.
    'brzo|brže|na brzinu|odmah|hitno|samo|točno|tačno|otprilike|približno|cca|napamet|opet|ponov(o|no)|još jednom',
    'ukupno|sveukupno|skupa|zajedno|sve|u (zbroju|konačnici)|na kraju',
    // Questions.
    'kolik(o|i|a|u)|kol(ko|ki|ka)|koj(i|a|e)|čemu|šta|kaj|ča|kako|to|ovo|je|su|jest[e]|iznos(i|e)|daj(e|u)|čini|bude|bit[i]|će[mo]|ću|bil(o|a)|bio|b(j|ij)eše|biše|beše',
    'ispad(a|ne)|ispalo|dođe|dolazi|iza(đe|ći)|izlazi|jednak[o|a]|[što] (dobi(jem|jemo|ješ|vam|vamo)|se dobije)|dobit[i]',
    'košta[ju|ti|t|o|la|lo]|stoji|plat(im|imo|i|iti|it)|plaća[m|mo]|po (osobi|glavi|komadu)|svak(i|o|om|ome)|svatko|novca|para|love|eura',
    'za mene|me[ne]|meni|te|vas|ti|vi|ima(m|mo)|po tebi|misliš',
    // Requests.
    '[ne] (može[š|te]|mogu|zna(š|te|m))|mog(ao|la|li)|zaboravi(o|la)|želim|želio|željela|htio|htjela|hoću|hoće(š|te)|treba[m|o|la|lo]|moram|zanima[lo]|interesira|pokušaj|probaj',
    'reci[te]|reć[i]|kaži[te]|kaže(š|te)|rek(ao|la)|pokaži[te]|pokazati|dati|[sa]znat[i]|[u]pitat[i]|pitam|podsjeti|napiši',
    '[iz|s|pre]računa(j|jte|jmo|ti|t|š|te|m|mo|o|la)|riješi[te|ti]|[pro]nađi|[pro]naći|odredi[ti]|provjeri[ti|te|m|mo]|napravi|uzmi|baci',
    'pomo(zi|zite|gni|ći|ć)|rezultat|odgovor|vrijednost|rješenje|[brzo|kratko] pitanje|[nova|konačna] cijena',
  ];
}

export function createCroatianTable(): WordTable {
  const { add, subtract, multiply, divide } = createVerbs();
  const bracket = 'zagrad(a|u|e)';
  const open = '(otvor(i|iti|ite|ena)|otvaram|lijeva|početak)';
  const close = '(zatvor(i|iti|ite|ena)|zatvaram|desna|kraj)';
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
    commands: mergeForms(createCommands(), createMoneyCommands(), { '?': createRefusals() }),
    connectors:
      'i|pa|a|te|ako|kad[a]|onda|zatim|potom|sad[a]|još|nakon toga|na kraju|to|sve [skupa|zajedno]|[taj] rezultat|jednako',
    listJoiners: 'i|te',
    articles: 'broj[a|u|em|eva|eve]|(iznos[a|u]|cijen(a|e|u|i)|račun[a]) [od]|tih|ovih',
    currencies: {
      '€': EURO,
      $: 'dolar[a|e]',
      kn: 'kun(a|e|u)|kn',
      BAM: '[konvertibiln(ih|e)] (mark(a|e|u)|maraka)',
      RSD: 'dinar[a]',
      CHF: 'fran(ak|ka|aka)',
    },
    fillers:
      'ovaj|ono|onaj|ee[e]|e[h]m|hm[m]|mmm|zapravo|ustvari|uopće|ba|bre|molim (te|vas)|mi|nam|se|ja|sam|smo|bi[h|ste|smo]',
    // Without diacritics "što" is "sto" (100), so it is listed only with the word after it.
    leadIns: [
      ...createConversationWords(),
      'što (je|su|daje)|sekund(u|a|icu)|li|jel[i]|dal|ako|kad[a]|recimo|na primjer|ima(o|la|li)',
      'pomo(zi|zite|ći) (s|sa|oko)|rezultat (od|za)|odgovor (na|za)|vrijednost od|rješenje (od|za)|izraz[a]|zadat(ak|ka|kom)|zadać(a|e|u|om)|matematik(a|e|om)|ovim',
      'račun|roba|jakna|cipele|tenisice|majica|karta|ručak|večera|mirovina|najam|stanarina|na računu|u novčaniku',
    ],
    closings: createConversationWords(),
    remainderWords: '[pre]osta(je|ne|lo|ti)',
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
