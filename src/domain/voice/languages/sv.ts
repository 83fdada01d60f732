import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const SURCHARGE = '(moms|skatt|dricks|påslag|ränta|ökning|höjning|marginal|avgift|provision)';
const DISCOUNT = '(rabatt|avdrag|rea)';
const SHARES = '(personer|pers|stycken|kompisar|vänner|barn|[lika [stora]] delar)';

function createNumbers(): NumberTable {
  const teens = {
    13: 'tretton',
    14: 'fjorton',
    15: 'femton',
    16: 'sexton',
    17: 'sjutton',
    18: 'arton|aderton',
    19: 'nitton',
  };
  const tens = {
    20: 'tjug(o|i|e|u)',
    30: 'tretti[o]',
    40: 'fyrti[o]|förti[o]',
    50: 'femti[o]',
    60: 'sexti[o]',
    70: 'sjutti[o]',
    80: 'åtti[o]',
    90: 'nitti[o]',
  };
  const ordinalsFromThree = mergeForms(appendEndings(teens, 'de'), appendEndings(tens, 'nde'), {
    3: 'tredje',
    4: 'fjärde',
    5: 'femte',
    6: 'sjätte',
    7: 'sjunde',
    8: 'åttonde',
    9: 'nionde',
    10: 'tionde',
    11: 'elfte',
    12: 'tolfte',
    100: 'hundrade',
    1000: 'tusende',
  });
  // The stems to which -del attaches: femtedel, åttondel.
  const denominatorStems = mergeForms(ordinalsFromThree, teens, appendEndings(tens, 'n'), {
    2: 'andra',
    8: 'åtton',
    9: 'nion',
    10: 'tion',
    25: 'tjugofemte',
    32: 'trettio(två|andra)',
    64: 'sextiofjärde',
    100: 'hundra',
    1000: 'tusen',
    1e6: 'miljon[te]',
  });
  return {
    cardinals: mergeForms(teens, tens, {
      // "Ett" and "tusen" join as "ettusen".
      0: 'noll',
      1: 'en|et[t]',
      1.5: 'halvanna(n|t)',
      2: 'två',
      3: 'tre',
      4: 'fyra',
      5: 'fem',
      6: 'sex',
      7: 'sju',
      8: 'åtta',
      9: 'ni(o|e)',
      10: 'ti(o|e)',
      11: 'elva',
      12: 'tolv',
    }),
    scales: {
      100: 'hundra',
      1000: 'tusen',
      1e6: 'mil(j|li)on[er]|milj',
      1e9: 'miljard[er]',
      1e12: 'biljon[er]',
      1e15: 'biljard[er]',
      1e18: 'triljon[er]',
    },
    scaleJoiners: 'och',
    decimalPoints: 'komma|punkt',
    negativeSigns: 'minus|negativ[t|a]',
    ordinals: mergeForms(ordinalsFromThree, { 1: 'först(a|e)', 2: 'andr(a|e)' }),
    ordinalSuffixes: ':(a|e)',
    denominators: mergeForms(appendEndings(denominatorStems, 'del[s|ar]'), {
      2: 'halv[t|a|or]',
      4: 'kvart[s]',
    }),
    fractions: { '1/2': 'halv[t]' },
    currencySubunits: 'öre[n]|cent',
    mixedNumberJoiners: 'och|hel[a] [och]',
  };
}

function createTerms(): PatternsByFormula {
  const of = '(ur|av|på|från)';
  const numbers = '[talen]';
  const raised = '(upphöj(t|d|da)) (till|i|med)';
  return {
    'a^2': ['{a} [upphöjt] [i|till] kvadrat', '{a} kvadrera(t|d)', 'kvadraten (på|av) {a}'],
    'a^3': ['{a} [upphöjt] [i|till] kubik', 'kub[ik]en (på|av) {a}'],
    'a^b': [
      `{a} ${raised} [potensen] {b}`,
      `{a} ${raised} [den] {b:ordinal} [-potens[en]]`,
      '{a} (i|till) [den] {b:ordinal} -potens[en]',
      '{a} (upphöjt|(i|till) potens[en] [av]|[med] exponent[en]) {b}',
      '{b:ordinal} -potensen av {a}',
    ],
    '√a': `[kvadrat]rot[en] [${of}] {a}`,
    '3√a': `kubikrot[en] [${of}] {a}`,
    'b√a': `[den] {b:ordinal} -rot[en] [${of}] {a}`,
    'a%': '{a} procent[s]',
    'a÷1000×b': '{a} promille av {b}',
    'a×b': [
      '{a:percent} (av|på|utav) {b}',
      '{a:percent} [i] (moms|skatt|dricks|ränta|provision) (av|på) {b}',
      '{a:fraction} (av|utav) {b}',
      '{a:number} gånger så (mycket|många|stor[t]) som {b}',
      `produkt[en] (av|mellan) ${numbers} {a:expression} och {b}`,
    ],
    'a+b': [
      `(summa[n]|totalen|totalsumman) av ${numbers} {a:expression} och {b}`,
      '{b} (mer|fler) än {a}',
      '{b:percent} (ovanpå|(påslag|ökning|höjning) på) {a}',
      `{a} (med|plus) {b:percent} ([i] ${SURCHARGE}|extra)`,
    ],
    '|a−b|': `(skillnad|differens)[en] mellan ${numbers} {a:expression} och {b}`,
    'a−b': [
      `(skillnad|differens)[en] av ${numbers} {a:expression} (och|minus) {b}`,
      '{b} (mindre|färre) än {a}',
      `{b:percent} [i] ${DISCOUNT} (på|av|från) {a}`,
      `{a} [med|minus|efter] {b:percent} [i] ${DISCOUNT}`,
      `{a} (med|efter) [en|ett] ${DISCOUNT} på {b:percent}`,
    ],
    'a÷b': [
      '(kvot[en]|förhållandet) (av|mellan) {a:expression} (och|genom|delat (med|på)) {b}',
      '{b:ordinal} -delen av {a}',
    ],
    'a÷10': 'tiondelen av {a}',
    a: [
      `(summa[n]|totalen|totalsumman) av ${numbers} {a:sum}`,
      `produkt[en] av ${numbers} {a:product}`,
    ],
    '(a+b)÷2': '(medelvärdet|genomsnittet|snittet) av {a} och {b}',
    'a÷2': ['{a} halvera(t|d)', '(halva|hälften (av|utav)|hälften så (mycket|många) som) {a}'],
    'a×2': [
      '[det] dubb(la|elt) [av] {a}',
      'dubbelt så (mycket|många) som {a}',
      '{a} [för]dubbla(t|d)',
    ],
    'a×3': ['[det] (tredubb(la|elt)|tripp(la|elt)) [av] {a}', '{a} tredubbla(t|d)'],
    'a×4': '[det] fyrdubb(la|elt) [av] {a}',
    'a×12': ['{a:number} dussin', '{a:fraction} dussin'],
    'a×20': '{a:number} tjog',
    '1÷a': 'inversen (av|till) {a}',
  };
}

function createCommands(): PatternsByFormula {
  const conjugate = (stems: string): string =>
    `${groupForms(stems)}[r] [jag|du|man|vi] [sedan|sen]`;
  const it = '(det|detta|allt[ihop]|resultatet|svaret|summan)';
  const together = '(ihop|samman)';
  const put = conjugate('lägg[a|e]');
  const add = conjugate('addera|plussa|summera');
  const subtract = conjugate('subtrahera|minusa');
  const pull = conjugate('dra[g]|ta[g]');
  const multiply = conjugate('multiplicera|gångra');
  const divide = conjugate('dela|dividera|fördela|splitta');
  const increase = conjugate('öka|höj[a|e]');
  const decrease = conjugate('minska|sänk[a|e]|reducera');
  const raise = conjugate('upphöj[a|e]|höj[a|e] upp');
  const shares = `[${SHARES}]`;
  return {
    'a+b': [
      `${add} [${together}] {a} (och|med) {b}`,
      `${conjugate('lägg[a|e]|räkna|slå')} ${together} {a} (och|med) {b}`,
      `${add} [på] {b} (till|på) {a}`,
      `${put} [till|på] {b} (till|på) {a}`,
      `${put} [till|på] {b:percent} [i] ${SURCHARGE} (till|på) {a}`,
      `${put} (till|på) [ytterligare] {b} [(till|på) ${it}]`,
      `${add} [på|med] {b} [(till|på) ${it}]`,
      `${increase} {a} med {b:amount}`,
      `${increase} [${it}] med {b:amount}`,
      '{a} (öka(t|d)|höj(t|d)) med {b:amount}',
      '{a} och {b} (tillsammans|ihop|sammanlagt|totalt|[vad|hur mycket] (blir|är|gör))',
      '((vad|hur mycket) (är|blir|gör) [det]|tillsammans|sammanlagt|totalt) {a:number} och {b:number}',
      '(vad|vilket tal) (är|blir) {b:operand} (mer|större|högre) än {a}',
      `${put} (till|på) {b:percent} [i] ${SURCHARGE}`,
      `${put} (till|på) ${SURCHARGE} [på|med] {b:percent} (till|på) {a}`,
    ],
    'a−b': [
      `${subtract} {b} (från|ifrån|av|ur) {a}`,
      `${subtract} {a} (med|minus|-) {b}`,
      `${pull} [bort|av|ifrån] {b} (från|ifrån) {a}`,
      `${conjugate('räkna')} (bort|av) {b} från {a}`,
      `${pull} (bort|av) {b} (på|av|ur) {a}`,
      `${pull} (bort|av|ifrån) {b} [från ${it}]`,
      `${subtract} [med] {b} [från ${it}]`,
      `från {a} ${pull} [bort|av] {b}`,
      '(vad|vilket tal) (är|blir) {b:operand} (mindre|lägre) än {a}',
      `${pull} [bort|av] {b:percent} [i] ${DISCOUNT} (från|på|av) {a}`,
      `${pull} (bort|av) {b:percent} [i] ${DISCOUNT}`,
      `${decrease} {a} med {b:amount}`,
      `${decrease} [${it}] med {b:amount}`,
      '{a} (minska(t|d)|sänk(t|d)|reducera(t|d)|subtrahera(t|d)) med {b:amount}',
      '{b} (subtrahera(t|d)|[av]draget) från {a}',
    ],
    'a×b': [
      `${multiply} {a} med {b}`,
      `${multiply} [${it}] med {b}`,
      `${conjugate('ta')} ${it} gånger {b}`,
      `{b:percent} av ${it}`,
      `{b:fraction} av ${it}`,
    ],
    'a÷b': [
      `${divide} [upp] {a} [lika] (med|på|i|genom|mellan) {b} ${shares}`,
      `${divide} [${it}] (med|på|i|genom|mellan) {b} ${shares}`,
      `{a} [[upp|för]dela(t|d) [lika]|(ska delas|att dela) [lika]] (på|i|mellan|med) {b} ${SHARES}`,
      '{a} (ska delas|delas|att dela) [lika] (på|i|mellan|med) {b}',
      'hur många gånger (går|ryms|får) {b} [plats] i {a}',
      'hur många gånger {b} (går|ryms) i {a}',
    ],
    a: [
      `${add} [${together}] [talen] {a:sum}`,
      `${conjugate('lägg[a|e]|räkna|slå')} ${together} [talen] {a:sum}`,
      `${multiply} [ihop] [talen] {a:product} [med varandra]`,
    ],
    'a^b': [
      `${raise} {a} (till|i|med) {b}`,
      `${raise} {a} (till|i) {b:ordinal} [-potens[en]]`,
      `${raise} [${it}] (till|i|med) {b}`,
    ],
    'a^2': [
      `${conjugate('kvadrera')} {a}`,
      `${conjugate('kvadrera')} [${it}]`,
      `${raise} {a} i kvadrat`,
    ],
    '√a': `[dra|ta] [kvadrat]roten (ur|av) ${it}`,
    'a÷2': [
      `${conjugate('halvera')} {a}`,
      `${conjugate('halvera')} [${it}]`,
      `${divide} {a} (på (hälften|mitten)|itu)`,
      `hälften av ${it}`,
      '{a:number} minus hälften',
      `${pull} (bort|av) hälften (av|från) {a}`,
    ],
    'a×2': [
      `${conjugate('[för]dubbla|dubblera')} {a}`,
      `${conjugate('[för]dubbla|dubblera')} [${it}]`,
    ],
    'a×3': [`${conjugate('tredubbla|trippla')} {a}`, `${conjugate('tredubbla|trippla')} [${it}]`],
    'a×4': `${conjugate('fyrdubbla')} {a}`,
    'a×(1+b)': [
      `${increase} {a} med {b:fraction}`,
      `${increase} [${it}] med {b:fraction}`,
      '{a} (öka(t|d)|höj(t|d)) med {b:fraction}',
    ],
    'a×(1−b)': [
      `${decrease} {a} med {b:fraction}`,
      `${decrease} [${it}] med {b:fraction}`,
      '{a} (minska(t|d)|sänk(t|d)|reducera(t|d)) med {b:fraction}',
    ],
    // The fraction may be an amount or a share of {a}. Both readings tie, so it is refused.
    'a−a×b': [
      `${pull} [bort|av] {b:fraction} från {a}`,
      `${pull} (bort|av) {b:fraction} (av|på) {a}`,
    ],
    '?': '(är|e|blir) {a:operand} (mer|fler|mindre|färre) än {b}',
    'a÷b×100': [
      'hur (många|mycket) procent (är|utgör) {a} av {b}',
      'hur (många|mycket) procent av {b} (är|utgör) {a}',
      '{a} är hur många procent av {b}',
    ],
  };
}

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const subject = '[och|men] [jag|du|vi]';
  const have = '((har|hade) [jag|du|vi|man])';
  const spend =
    '(spendera(r|de)|betala(r|de)|(handla(r|de)|köp(er|te)) för|gör av med|gjorde av med|(ger|gav) bort|lånar ut|förlora(r|de)|använder|säljer)';
  const change =
    '((hur mycket|vad) (får|ska) (jag|man) [få|ha] (tillbaka|i växel)|[vad blir|hur mycket] växel[n])';
  const total =
    '([(vad|hur mycket) blir det] (totalt|sammanlagt)|(vad|hur mycket) (ska jag betala|betalar jag))';
  return {
    'a−b': [
      `${have} {a} ${subject} ${spend} {b}`,
      `av {a} [om] [jag|man] ${spend} [jag] {b}`,
      `${spend} {b:number} av mina {a:number}`,
      `(kvar|återstår) av {a} (efter|med) {b:percent} [i] ${DISCOUNT}`,
      '(kvar|återstår) av {a} (om|när) (jag|man|du) (tar|drar) (bort|av) {b}',
      `${change} på {a} om (det kostar|jag handlar för) {b}`,
      `betalar {b:number} med {a:number} [${change}]`,
      `kostar {b:number} [och] jag (betalar med|ger|lämnar) {a:number} [${change}]`,
      `betalar med {a:number} [och] det kostar {b:number} [${change}]`,
      '(fattas|saknas) [det] (från|på) {b} [upp] till {a}',
      `{a} [och|om] (jag får|man får|det är|får) {b:percent} [i] ${DISCOUNT}`,
      '{a} [är] (nedsatt|rabattera(t|d)) [med] {b:percent}',
      '{a} [blir|är] {b:percent} billigare',
    ],
    'a+b': [
      `${have} {a} ${subject} (får|fick|tjänar|vinner|sätter in) {b} [till|mer]`,
      `{a} (exklusive|ex|exkl|utan) moms (plus|med) {b:percent} [moms]`,
      `{a} (med|plus) [en|ett] ${SURCHARGE} [på] {b:percent}`,
      '{a} [som] (höjs|ökar|stiger|går upp) [med] {b:percent}',
      '{a} [blir] {b:percent} dyrare',
      `{b:percent} [i] ${SURCHARGE} på {a} ${total}`,
    ],
    'a×b': '{a:number} (stycken|st|biljetter|paket|flaskor|personer) à {b:number} [styck[et]]',
    'a÷b': [
      `{a} [och] vi är {b:number} [${SHARES}] [som delar]`,
      `är {b:number} [${SHARES}] (som (ska dela|delar) på|och notan (är|blev) [på]|och ska dela på) {a}`,
      `{b:number} ${SHARES} (delar|ska dela) på {a}`,
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    'åh|ah|oj|aha|jaha|jaså|ja|jo|japp|tja|nja|nå[väl]|ok[ej|ay]|bra|fint|jaja|fan|usch|vänta|lyssna|hörru [du]|hördu|hörni|kom igen|ursäkta|förlåt|få se|nu ska vi se|ett ögonblick',
    'hej[san]|hallå|tjena[re]|tjabba|god (morgon|dag|kväll)|miniräknare[n]|kalkylator[n]|sayquals|siri|google|kompis|polarn|mannen|bror|brorsan|grabben|gubben|gumman|vännen|min vän|älskling|hjärtat|lilla|kära|mamma|pappa|mormor|farmor|chefen',
    // Discourse words and politeness.
    'så|men|nu|då|ju|väl|nog|också|ändå|förresten|egentligen|faktiskt|kanske|möjligen|händelsevis|bara|lite|först|här|där|igen|till exempel|en gång till|i så fall|för säkerhets skull',
    'snabbt|fort|snabbis|genast|i huvudet|exakt|precis|ungefär|cirka|på ett ungefär|tack [så (mycket|hemskt mycket)|på förhand|ska du ha]|tackar|vänligen|gärna|please|snäll|gullig|till mig',
    'totalt|sammanlagt|allt som allt|i slutändan|per (person|skalle|man|näsa)|var och en|vardera',
    // Questions, pronouns and verbs.
    'vad|va|hur (mycket|många|stor[t]|dyr[t])|hur|vilke(t|n) [tal]|det [här|där]|detta|den|de|dom|jag|du|man|vi|mig|mej|oss|dig',
    'är|e|var|blir|bli|blev|vara|vore|gör|göra|ger|får|få|fås|har|ha|lika med|lika|kosta[r]|betala[r]|landar [det|jag|vi|man] på|hamnar [det|jag|vi|man] på|går [det] på|kommer [att]',
    'kan|kunna|kunde|skulle|vill|vilja|ville|behöver|måste|ska|vet|veta|undra(r|de)|tror|minns|ihåg|fråga|se|säg[a|er]|berätta|tala om|ge|visa|ange|hjälp[a|er]',
    'räkna[r] [ut|fram]|beräkna[r]|kalkylera|lös[a|er]|hitta|bestäm[ma]|[dubbel]kolla|kontrollera|lista ut',
    '[det nya|nya] (svar[et]|resultat[et]|lösning[en]|värde[t]|[slut|total]summan|[slut|total]pris[et]|belopp[et])',
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    'och|om|när|ifall|att|säg att|anta[g] [att]|låt (oss|säga|mig)|försöker|går det att|snäll (och|att)|hjälp[a] [mig] (med|att)|hjälp med|räkna[r] på|ta[r] [fram|reda på]|dra|svara på|(någon|ingen) aning om|(vet|minns|kommer) inte [ihåg]|glömt',
    '[en] [snabb|liten|annan] (fråga|grej|sak) [till]|(till|med) läxan',
    '(svar[et]|resultat[et]|lösning[en]|värde[t]|summan) (på|av|till|för)',
    '[den här|denna|det här|följande] (uträkning[en]|beräkning[en]|ekvation[en]|uppgift[en]|mattetal[et]|talet|problem[et])|följande',
    '[en|ett|min] (pris[et]|nota[n]|räkning[en]|faktura[n]|hyra[n]|lön[en]|budget[en]|jacka[n]|tröja[n]|klänning[en]|byxor[na]|skor[na]|väska[n]|cykel[n]|middag[en]) [är|ligger|blev] [på|för|som]|något som',
  ];
}

function createClosings(): Forms {
  return [...createNeutralWords(), 'att betala'];
}

export function createSwedishTable(): WordTable {
  const bracket = 'parentes[en]';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: true,
    numbers: createNumbers(),
    operators: {
      add: 'plus[s]|(addera|plussa)(t|d) (med|till)',
      subtract: 'minus',
      multiply: 'gång[er]|ggr|(multiplicera|gångra)(t|d) [med]|gånger med',
      divide: '(dela|dividera)(t|d) [med|på|i|genom|av]|genom|(fördela|uppdela)(t|d) (på|i)',
    },
    openParentheses: `([vänster|start|öppna|öppen|börja|inom] ${bracket})|${bracket} (start|börjar|öppnas)`,
    closeParentheses: `((höger|slut [på]|stäng|stängd|avsluta) ${bracket})|${bracket} (slut|stängs|stängd)`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'och|om (jag|du|man|vi)|(och|sedan|sen) (jag|du|man|vi)|sedan|sen|därefter|nu|så|det|detta|allt[ihop]|det hela|resultatet|svaret|till (sist|slut)',
    listJoiners: 'och',
    articles: 'talet|siffran',
    currencies: {
      kr: 'kron(a|or)|kr|spänn|sek|pix|bagis|riksdaler',
      '€': 'euro',
      $: 'dollar',
      '£': 'pund',
    },
    fillers: 'öh[m]|eh[m]|äh|hm[m]|mm|typ|liksom|alltså|asså|snälla|(åt|för) mig|är du snäll',
    remainderWords: 'kvar|återstår|(blir [det] över)',
    leadIns: createLeadIns(),
    closings: createClosings(),
    examples: [
      { category: 'basic', transcript: '12 gånger 7', expression: '12×7' },
      { category: 'basic', transcript: 'dra 18 från 250', expression: '250−18' },
      { category: 'basic', transcript: 'vad är 3 miljoner delat med 12', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 komma 9 gånger 3 plus 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 procent av 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 plus 25 procent', expression: '200+25%' },
      { category: 'percent', transcript: '30 procent rabatt på 60', expression: '60−30%' },
      { category: 'power', transcript: '9 i kvadrat', expression: '9^2' },
      { category: 'power', transcript: '2 upphöjt till 16', expression: '2^16' },
      { category: 'root', transcript: 'roten ur 169', expression: '√169' },
      { category: 'root', transcript: 'kubikroten ur 64', expression: '3√64' },
      { category: 'fraction', transcript: 'två tredjedelar av 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'en och en halv gånger 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'vänsterparentes 4 plus 5 högerparentes gånger 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, och sedan delat med 3',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'gånger 4', expression: '×4' },
      { category: 'continuation', transcript: 'dela det med 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'gånger',
      'multiplicerat med',
      'delat med',
      'delat på',
      'dividerat med',
      'komma',
      'procent',
      'procent av',
      'rabatt',
      'i kvadrat',
      'i kubik',
      'upphöjt till',
      'roten ur',
      'kvadratroten ur',
      'kubikroten ur',
      'vänsterparentes',
      'högerparentes',
      'addera',
      'subtrahera',
      'multiplicera',
      'dividera',
      'hälften av',
      'dubbla',
      'tredjedel',
      'fjärdedel',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'ungefär {value}',
      decimal: '{integer} komma {fraction}',
      longNumber: 'ett tal med {count} siffror, som börjar med {digits}',
    },
  };
}
