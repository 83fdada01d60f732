import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const SURCHARGE = '(btw|belasting|fooi|toeslag|rente|opslag|marge|winst|verhoging|commissie)';
const SHARES = '(personen|mensen|man|vrienden|kinderen|[gelijke] (delen|stukken))';

function createNumbers(): NumberTable {
  // Their ordinals end in -de, and those of the tens in -ste.
  const belowTwenty = {
    4: 'vier',
    5: 'vijf',
    6: 'zes',
    7: 'zeven',
    9: 'negen',
    10: 'tien',
    11: 'elf',
    12: 'twaalf',
    13: 'dertien',
    14: 'veertien',
    15: 'vijftien',
    16: 'zestien',
    17: 'zeventien',
    18: 'achttien',
    19: 'negentien',
  };
  const eightAndTens = {
    8: 'acht',
    20: 'twintig',
    30: 'dertig',
    40: 'veertig',
    50: 'vijftig',
    60: 'zestig',
    70: 'zeventig',
    80: 'tachtig',
    90: 'negentig',
  };
  const ordinalsFromThree = mergeForms(
    { 3: 'derde', 100: 'honderdste', 1000: 'duizendste' },
    appendEndings(belowTwenty, 'de'),
    appendEndings(eightAndTens, 'ste'),
  );
  const denominators = mergeForms(ordinalsFromThree, {
    2: 'tweede',
    25: 'vijfentwintigste',
    32: 'tweeëndertigste',
    64: 'vierenzestigste',
    1e6: 'miljoenste',
  });
  return {
    cardinals: mergeForms(belowTwenty, eightAndTens, {
      0: 'nul',
      1: 'één',
      1.5: 'anderhal(f|ve)',
      2: 'twee',
      3: 'drie',
    }),
    scales: {
      100: 'honderd',
      1000: 'duizend',
      1e6: 'miljoen|mln',
      1e9: 'miljard|mld',
      1e12: 'biljoen',
      1e15: 'biljard',
      1e18: 'triljoen',
    },
    tensOrder: 'unitsFirst',
    tensJoiners: 'en',
    scaleJoiners: 'en',
    decimalPoints: 'komma|punt',
    negativeSigns: 'min[us]|negatief',
    ordinals: mergeForms(ordinalsFromThree, { 0: 'nulde', 1: 'eerste', 2: 'tweede' }),
    ordinalSuffixes: 'e|de|ste',
    denominators: mergeForms(appendEndings(denominators, '[n|deel|delen]'), {
      2: 'hal(f|ve)|helft',
      4: 'kwart[en]',
    }),
    fractions: { '1/2': 'hal(f|ve)', '1/4': 'kwart' },
    currencySubunits: '[euro]cent[en]',
    mixedNumberJoiners: 'en|(hele|gehelen) [en]',
    offsetsAfter: { '3/4': 'driekwart' },
  };
}

function createTerms(): PatternsByFormula {
  const of = '(van|uit)';
  const numbers = '[de [twee|drie] getallen]';
  return {
    'a^2': ['{a} [in het|tot het] kwadraat', '{a} gekwadrateerd', 'kwadraat [van] {a}'],
    'a^3': ['{a} (in het kubiek|kubiek)', 'kubus van {a}'],
    'a^b': [
      '{a} [verheven] [tot de|tot] macht [van] {b}',
      '{a} [verheven] (tot|in) de {b:ordinal} [-macht] [verheven]',
      '{a} [verheven] tot de {b:number} [-macht]',
      '{a} [met] exponent {b}',
      '{b:ordinal} -macht van {a}',
    ],
    'a^(−b)': '{a} tot de min {b:ordinal} [-macht]',
    '√a': `[vierkants|vierkante|kwadraat[s]]wortel [${of}] {a}`,
    '3√a': `(kubiek[s|e]|kubus)wortel [${of}] {a}`,
    'b√a': `{b:ordinal} (-[macht[s]]wortel) [${of}] {a}`,
    'a%': '{a} (procent[en]|percent|pct)',
    'a÷1000×b': '{a} promille van {b}',
    'a×b': [
      '{a:percent} (van|op|over) {b}',
      '{a:percent} (btw|belasting|fooi|rente|commissie) (van|op|over) {b}',
      '{a:fraction} van {b}',
      '{a:number} (-keer|-maal) (zoveel|zo groot) als {b}',
      '{a:number} -voud[ige] van {b}',
      `(product|vermenigvuldiging) van ${numbers} {a:expression} (en|met) {b}`,
    ],
    'a+b': [
      `(som|optelsom|totaal|optelling) van ${numbers} {a:expression} en {b}`,
      '{b} meer dan {a}',
      '{b:percent} (bovenop|(toeslag|opslag|verhoging) op) {a}',
      `{a} (met|plus) {b:percent} (${SURCHARGE} [erbij|erop]|erbij|erop|extra)`,
    ],
    '|a−b|': `verschil tussen ${numbers} {a:expression} en {b}`,
    'a−b': [
      `verschil van ${numbers} {a:expression} (en|min) {b}`,
      '{b} minder dan {a}',
      '{b:percent} korting (op|van|over) {a}',
      '[een] korting van {b:percent} (op|over) {a}',
      '{a} [met|min|minus|na] {b:percent} (korting|eraf)',
      '{a} (met|na) [een] korting van {b:percent}',
    ],
    'a÷b': [
      '(quotiënt|deling|verhouding) (van|tussen) {a:expression} (en|door|gedeeld door) {b}',
      'het {b:ordinal} deel van {a}',
    ],
    a: [
      `(som|optelsom|totaal|optelling) van ${numbers} {a:sum}`,
      `product van ${numbers} {a:product}`,
    ],
    '(a+b)÷2': 'gemiddelde van {a} en {b}',
    'a÷2': ['helft van {a}', '{a} gehalveerd'],
    'a×2': ['dubbel[e] [van] {a}', '{a} verdubbeld'],
    'a×3': ['driedubbele van {a}', '{a} verdrievoudigd'],
    'a×4': 'vierdubbele van {a}',
    'a×12': ['{a:number} dozijn', '{a:fraction} dozijn'],
    'a×144': '{a:number} gros',
    '1÷a': 'omgekeerde van {a}',
  };
}

function createCommands(): PatternsByFormula {
  const conjugate = (stems: string): string =>
    `${groupForms(stems)}[t] [ik|je|jij|u|we] [dan|nou|nu]`;
  const polite = '[wil[t|len]|kan|kun(t|nen)|moet[en]|zou willen]';
  const it = '(dat|dit|het|alles|het (geheel|resultaat|totaal|antwoord)|de uitkomst)';
  const together = '[(bij|met) elkaar|samen]';
  const count = conjugate('tel|voeg|doe');
  const pull = conjugate('trek|haal|neem');
  const multiply = conjugate('vermenigvuldig');
  const divide = conjugate('[ver]deel|splits');
  const increase = conjugate('verhoog|vermeerder');
  const decrease = conjugate('verlaag|verminder');
  const raise = conjugate('verhef');
  // Verbs at the end of a clause.
  const added =
    '(op[te]tel[t|len]|opgeteld|toe[te]voeg[t|en]|toegevoegd|bij[te]tel[t|len]|tel[t|len]|doe[t|n]|sommeren)';
  const subtracted =
    '(af[te]trek[t|ken]|afgetrokken|af[te](haal[t]|halen)|weg(haal[t]|halen|neem[t]|nemen)|af[gaat|gaan])';
  const multiplied = '([te] vermenigvuldig[t|en|d])';
  const divided = '([te] [ver](deel[t]|delen))';
  const shares = `[${SHARES}]`;
  return {
    'a+b': [
      `${count} {b} [op|toe] (bij|aan) {a} [op|toe]`,
      `${count} {a} (en|met) {b} ${together} [op]`,
      `${count} (bij|aan) {a} [nog] {b} (op|toe|bij|erbij)`,
      `${count} [er|daar] [nog] {b} (bij [op]|erbij [op]|[aan] toe|op)`,
      `${count} (daarbij|erbij|daaraan) [nog] {b} [op|toe]`,
      `${increase} {a} met {b:amount}`,
      `${increase} [${it}] met {b:amount}`,
      `{b} (bij|aan) {a} ${polite} ${added}`,
      `{b} ${added} (bij|aan) {a}`,
      `(bij|aan) {a} [nog] {b} ${added}`,
      `{a} (en|met) {b} ${together} ${polite} ${added}`,
      '{a} en {b} (bij elkaar|samen)',
      `[er|daar] [nog] {b} (erbij|bij [${added}])`,
      '{a} (verhoogd|vermeerderd|verhogen|vermeerderen) met {b:amount}',
      '{a} met {b} (verhoog[t|d]|verhogen|vermeerder[t|d|en])',
      '{a} met {b} erbij',
      '{a:number} en {b:number}',
      '(wat|welk getal) is {b:operand} (meer|groter|hoger) dan {a}',
      `${count} {b:percent} ${SURCHARGE} [op|toe] (bij|aan|op|bovenop) {a} [op|toe]`,
      `${count} [er|daar] [nog] {b:percent} ${SURCHARGE} (bij [op]|erbij|op|bovenop)`,
      `[er|daar] [nog] {b:percent} [${SURCHARGE}] (bij|erbij|op|erop|bovenop) (komt|doe[t]|[op]tel[t])`,
      '(er|daar) [nog] {b} (bij|erbij) komt',
      `komt [er] [nog] {b} (bij|erbij|bovenop)`,
      `komt [er] [nog] {b:percent} ${SURCHARGE} (bij|erbij|bovenop|overheen)`,
    ],
    'a−b': [
      `${pull} {b} (af|weg) van {a}`,
      `${pull} {b} van {a} (af|weg)`,
      'trek {b:number} van {a}',
      `${pull} van {a} {b} (af|weg)`,
      `${pull} [er|daar|daarvan] [nog] {b} ([van] af|er[van]af|weg)`,
      `${decrease} {a} met {b:amount}`,
      `${decrease} [${it}] met {b:amount}`,
      `{b} van {a} ${polite} ${subtracted}`,
      `{b} ${subtracted} van {a}`,
      `van {a} [nog] {b} ${subtracted}`,
      `[er|daar] [nog] {b} (er[van]af|[van] ${subtracted})`,
      '{a} (verlaagd|verminderd|verlagen|verminderen|afgeprijsd) met {b:amount}',
      '{a} met {b} (verlaag[t|d]|verlagen|verminder[t|d|en])',
      '{a} met {b} eraf',
      '(wat|welk getal) is {b:operand} (minder|kleiner|lager) dan {a}',
      `${pull} {b:percent} korting [af] van {a} [af]`,
      `[er|daar] [nog] {b:percent} korting (er[van]af|[van] ${subtracted}|op (zit|krijg[t]))`,
      'gaat [er] [nog] {b} ([van] af|er[van]af)',
      'gaat [er] [nog] {b:percent} korting ([van] af|er[van]af)',
    ],
    'a×b': [
      `${multiply} {a} met {b}`,
      `${multiply} [${it}] met {b}`,
      `{a} met {b} ${polite} ${multiplied}`,
      `{a} ${multiplied} met {b}`,
      `[${it}] ${multiplied} met {b}`,
      `[${it}] met {b} ${multiplied}`,
      `${conjugate('doe')} ${it} (keer|maal) {b}`,
      '{b:percent} (daarvan|ervan)|daarvan {b:percent}|{b:fraction} (daarvan|ervan)',
    ],
    'a÷b': [
      `${divide} {a} (door|in|over|onder|met) {b} ${shares}`,
      `${divide} [${it}] (door|in|over) {b} ${shares}`,
      `{a} (door|in|over|onder) {b} ${shares} ${polite} ${divided}`,
      `{a} (${divided}|verdeeld|gedeeld) (door|in|over|onder) {b} ${shares}`,
      `[${it}] ${divided} door {b}`,
      `[${it}] door {b} ${divided}`,
      '(hoe vaak|hoeveel keer) (past|gaat|zit|kan) {b} in {a}',
      '(hoe vaak|hoeveel keer) {b} in {a} (past|gaat|zit)',
    ],
    a: [
      `${count} [de getallen] {a:sum} ${together} [op]`,
      `${conjugate('sommeer')} {a:sum}`,
      `{a:sum} ${together} ${polite} ${added}`,
      '{a:sum} (bij elkaar|samen)',
      '{a} (neem[t]|nemen|pak[t|ken])',
      `${multiply} {a:product} ${together}`,
      `{a:product} ${together} ${polite} ${multiplied}`,
    ],
    'a^b': [
      `${raise} {a} tot de macht [van] {b}`,
      `${raise} {a} tot de {b:ordinal} [-macht]`,
      `${raise} [${it}] tot de macht [van] {b}`,
      `${raise} [${it}] tot de {b:ordinal} [-macht]`,
    ],
    'a^2': [
      `${conjugate('kwadrateer')} {a}`,
      `${conjugate('kwadrateer')} [${it}]`,
      `${raise} {a} (in|tot) het kwadraat`,
      '{a} (kwadrateren|kwadrateert)',
    ],
    '√a': '[trek|neem] [daar|daarvan] [de] [vierkants]wortel [daarvan|ervan|daaruit|van|uit]',
    'a÷2': [
      `${conjugate('halveer')} {a}`,
      `${conjugate('halveer')} [${it}]`,
      `${divide} {a} (door de helft|doormidden|(in|door) tweeën)`,
      '[de] helft (daarvan|ervan)',
      '{a:number} min de helft',
      `${pull} de helft van {a} (af|weg)`,
      '{a} (halveren|halveer[t]|[gedeeld] (door de helft|door tweeën))',
    ],
    'a×2': [
      `${conjugate('verdubbel')} {a}`,
      `${conjugate('verdubbel')} [${it}]`,
      '{a} verdubbel[en|t]',
    ],
    'a×3': [
      `${conjugate('verdrievoudig|verdriedubbel')} {a}`,
      `${conjugate('verdrievoudig')} [${it}]`,
      '{a} verdrievoudig[en|t]',
    ],
    'a×4': `${conjugate('verviervoudig')} {a}`,
    'a×(1+b)': [
      `${increase} {a} met {b:fraction}`,
      `${increase} [${it}] met {b:fraction}`,
      '{a} (verhoogd|vermeerderd|verhogen|vermeerderen) met {b:fraction}',
    ],
    'a×(1−b)': [
      `${decrease} {a} met {b:fraction}`,
      `${decrease} [${it}] met {b:fraction}`,
      '{a} (verlaagd|verminderd|verlagen|verminderen|afgeprijsd) met {b:fraction}',
    ],
    // The fraction may be an amount or a share of {a}. Both readings tie, so it is refused.
    'a−a×b': [`${pull} {b:fraction} van {a} (af|weg)`, `${pull} {b:fraction} (af|weg) van {a}`],
    '?': ['is {a:operand} (meer|minder) dan {b}', 'is {a:number} even'],
    'a÷b×100': [
      '(hoeveel procent|welk percentage) is {a} van {b}',
      '(hoeveel procent|welk percentage) van {b} is {a}',
      '{a} is hoeveel procent van {b}',
    ],
  };
}

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const have = '(heb|had|hebt|hebben|hadden)';
  const subject = '[en|maar] [ik|je|we]';
  const spend =
    '((geef[t]|gaf|geven|betaal[t|de]|verlies|verkoop|besteed) [ik|je|we] [er|daarvan|ervan])';
  const spent = '(uit(geef[t]|geven|gegeven)|betaal[t|d]|verlies|weggeef)';
  const change = '(((hoeveel|wat) krijg (ik|je) [dan] terug)|[hoeveel] wisselgeld)';
  const note = '[een briefje van]';
  const total = '([(wat|hoeveel) (is|wordt) (dat|het)] in totaal|(wat|hoeveel) betaal ik)';
  return {
    'a−b': [
      `${have} {a} ${subject} ${spend} {b} [uit|weg]`,
      `{a} ${have} ${subject} [er] {b} [van] ${spent}`,
      `${have} {a} en [heb] [er] {b} [van] ${spent}`,
      `van {a} [als (ik|je)] [er] {b} [van] ${spent}`,
      `van {a} ${spend} {b} [uit|weg]`,
      `{b} van [mijn|de] {a} ${spent}`,
      'van {a} (gaat|gaan) [er] {b} af',
      '((blijft|is) [er] over|overblijft) van {a} (na|met) {b:percent} korting',
      'van {a} over (na|met) {b:percent} korting',
      `${change} van ${note} {a} (als (het|ik)|bij) {b} [kost|betaal|moet betalen]`,
      `betaal {b:number} met ${note} {a:number} [${change}]`,
      `kost {b:number} [en] ik (betaal met|geef) ${note} {a:number} [${change}]`,
      `betaal met ${note} {a:number} [en] het (kost|is) {b:number} [${change}]`,
      '{a} [en] (ik krijg|er zit|je krijgt) {b:percent} korting [op]',
      '{a} als (ik|je) {b:percent} korting krijg[t]',
      '{a} [is] {b:percent} (afgeprijsd|goedkoper)',
      '(geef|doe|krijg) {b:percent} korting op {a}',
      '{b:percent} korting van {a} (aftrek[t|ken]|afhaal[t]|afhalen|eraf)',
    ],
    '?': [
      // The second number may be cents or a second amount.
      '{a:number} (euro|€) en {b:number}',
      // The operator may apply to the second amount or to the sum.
      '{a:number} (euro|€) en {b:number} (euro|€) (keer|maal|x|*|gedeeld door|/) {c}',
    ],
    'a+b': [
      '{a:number} (euro|€) en {b:number} (euro|€)',
      `${have} {a} ${subject} (krijg[t]|kreeg|verdien|win) [er] [nog] {b} [bij|erbij]`,
      `{a} ${have} en [er] [nog] {b} [bij|erbij] (krijg[t]|verdien)`,
      '{a} (exclusief|ex|excl|zonder) btw (plus|met) {b:percent} [btw]',
      '{a} [wordt] {b:percent} duurder [wordt]',
      `{b:percent} ${SURCHARGE} (op|over) {a} ${total}`,
      `(doe|zet|gooi) [er] {b:percent} [${SURCHARGE}] (op|bovenop) {a}`,
      '(samen|bij elkaar [opgeteld]) {a:number} en {b:number}',
      `{b:percent} ${SURCHARGE} (bij|op|aan) {a} ([op]tel[t|len]|toevoeg[t|en]|doe[t|n]|erbij)`,
    ],
    'a+b+c': '{a:number} (en|,) {b:number} en {c:number}',
    'a×b':
      '{a:number} (stuks|kaartjes|pakken|flessen|dozen|biertjes|personen) (à|van) {b:number} [per stuk|het stuk]',
    'a÷b': [
      `{a} (met|over|onder|voor|door) {b:number} ${SHARES} [[te] (delen|verdelen|splitten)]`,
      `{a} [en] we zijn met [z'n] {b:number} [-en|${SHARES}]`,
      "{a} [delen|gedeeld|verdeeld] met z'n {b:number} [-en] [delen|verdelen]",
      `zijn met [z'n] {b:number} [-en|${SHARES}] [en] (de rekening is|het kost|moeten) {a}`,
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    'hé|hey|yo|joh|jo|oh|ah|ach|och|goh|tja|pff|oei|oeps|hè|hoor|ja|jawel|ok[é|ay]|prima|top|goed|mooi|allee|allez|awel|amai|zeg|kom [op]|hup|wacht|kijk|luister|momentje|sorry|pardon',
    'hoi|hai|hallo|dag|goe(de|ie)(morgen|middag|[n]avond|dag|ndag)|rekenmachine|sayquals|siri|google|gast|man|gozer|maat[je]|makker|vriend|bro|ouwe|jongen|meid|kind|joch|schat[je]|lieverd|lieve|mam[a]|pap[a]|oma|opa|meneer|mevrouw|chef|baas',
    // Discourse words and politeness.
    'nou|dus|nu|dan|toch|wel|ook|nog|weer|alweer|gewoon|trouwens|eigenlijk|echt|eerst|anders|soms|misschien|toevallig|bijvoorbeeld|uiteindelijk|alleen|hier|daar|zo|opnieuw|nog een keer[tje]|volgens (jou|u)|voor de zekerheid',
    "snel|vlug|gauw|meteen|uit (je|het) hoofd|precies|exact|ongeveer|zo'n beetje|graag|please|bedankt|alvast|dank (je|u) [wel]|dankjewel|dankuwel|thanks|merci|als (het|je|u) (kan|kunt|wil[t]|blieft)|wees zo (lief|goed|vriendelijk)",
    'in totaal|alles bij elkaar|al met al|onder de streep|per (persoon|man|neus)|de man|ieder[een]|elk',
    // Questions, pronouns and verbs.
    "wat|hoeveel|hoe (groot|duur|hoog)|hoe|welk[e] [getal]|waar[aan|op]|op (hoeveel|wat)|ik|je|jij|u|we|wij|men|me|mij|ons|jullie|ge|gij|het|'t|dat|dit|die|er|uit|eruit|erop",
    'is|zijn|was|word[t|en]|maak[t]|maken|geef[t]|geven|bedraagt|kom[t|en]|uitkom[t|en]|blijft|blijven|krijg[t|en]|heb[t|ben]|hou[d|dt|den]|kost[en]|beta(al|alt|len)|lever[t]|oplevert|kwijt|gelijk aan|gelijk',
    'kan|kun[t|nen]|zou[den]|wil[t|len|de]|wou|moet[en]|mag|weet|weten|denk[t]|vraag|vragen|vroeg|benieuwd|laten|laat|zien|kijken|nodig|zeg(t|gen)|vertel[len]|noem|toon|help[t|en]|doen',
    '[te] bereken[en|t]|uit[te]reken[en|t]|[na]reken[en|t]|op[te]lossen|bepaal|bepalen|uit[te]zoeken|zoek|vind[en]|controle(er|ren)|check[en]',
    '[de|het|een] [nieuwe] (uitkomst|antwoord|resultaat|oplossing|waarde|totaal[bedrag]|[eind]bedrag|prijs)',
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    'jongens|en|als|wanneer|stel [dat]|doe|neem|trek|los [op]|beantwoord|(vraag|vroeg) me af|benieuwd naar|(enig|geen) idee|weet [het] (niet [meer])|vergeten|help[t|en] [me|mij] (met|om)|hulp nodig (bij|met)|zo (vriendelijk|lief|goed) [willen] zijn om|lukt het [je] om',
    '[een] [snelle|korte|klein[e]|andere] vraag[je]|voor (mijn|het) huiswerk',
    '[de|het|een] (uitkomst|antwoord|resultaat|oplossing|waarde|totaal) [is] (van|op|voor)',
    '[de|deze|dit|het|een] [volgende] (som[metje]|rekensom[metje]|berekening|vergelijking|opgave|[reken]probleem|vraag[stuk]) [van]|het volgende',
    '[de|het|een|mijn|die|dit|deze] (prijs|rekening|factuur|huur|salaris|loon|budget|artikel|etentje|jas|trui|broek|jurk|schoenen|tas|fiets|telefoon) [van]|iets (van|dat)',
  ];
}

function createClosings(): Forms {
  return [...createNeutralWords(), 'trekken|te betalen', 'doe[t]|op uit[kom[t|en]]'];
}

export function createDutchTable(): WordTable {
  const bracket = '(haak[je][s]|haken)';
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'plus|erbij|opgeteld (bij|met)',
      subtract: 'min[us]|eraf',
      multiply: '-keer|-maal|vermenigvuldigd [met]',
      divide: 'gedeeld [door]|door|verdeeld (over|door|in|onder)',
    },
    openParentheses: `${bracket} [open[en]]|(open|begin) [de|het|een] ${bracket}|tussen haakjes`,
    closeParentheses: `${bracket} (sluit[en]|dicht|toe|gesloten)|(sluit|einde) [de|het] ${bracket}`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'en|dan|daarna|vervolgens|als [je|ik|we]|nu|nog|dat|dit|alles|het (geheel|resultaat|totaal|antwoord)|de uitkomst|tot slot',
    listJoiners: 'en',
    articles: 'de|het|[het] getal',
    currencies: {
      '€': "euro['s]|eurootjes|eur|piek|ballen",
      $: 'dollar[s]',
      '£': '(Britse|Engelse) pond',
    },
    fillers:
      'eh[m]|uh[m]|euh[m]|hm[m]|zeg maar|even|effe|eventjes|eens|maar|alsjeblieft|alstublieft|aub|voor (me|mij|ons)|ook [al]weer',
    // Alone, "over" is also the preposition of "verdelen over".
    remainderWords: [
      'over(blijft|hou[d|dt|den])|resteert',
      '((blijft|blijven|is|hou[d|dt|den]|heb[ben]) [er|ik|je|we] [dan|nog|dan nog] over)',
    ],
    leadIns: createLeadIns(),
    closings: createClosings(),
    examples: [
      { category: 'basic', transcript: '12 keer 7', expression: '12×7' },
      { category: 'basic', transcript: 'trek 18 van 250 af', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'hoeveel is 3 miljoen gedeeld door 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: '19 komma 9 keer 3 plus 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 procent van 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 plus 21 procent', expression: '200+21%' },
      { category: 'percent', transcript: '25 procent korting op 60', expression: '60−25%' },
      { category: 'power', transcript: '9 in het kwadraat', expression: '9^2' },
      { category: 'power', transcript: '2 tot de macht 16', expression: '2^16' },
      { category: 'root', transcript: 'de wortel van 169', expression: '√169' },
      { category: 'root', transcript: 'de derdemachtswortel van 64', expression: '3√64' },
      { category: 'fraction', transcript: 'twee derde van 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'anderhalf keer 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'haakje openen 4 plus 5 haakje sluiten keer 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, en dat gedeeld door 3',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'keer 4', expression: '×4' },
      { category: 'continuation', transcript: 'deel dat door 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'min',
      'keer',
      'maal',
      'gedeeld door',
      'vermenigvuldigd met',
      'komma',
      'procent',
      'procent van',
      'korting',
      'in het kwadraat',
      'tot de macht',
      'wortel van',
      'vierkantswortel',
      'derdemachtswortel',
      'haakje openen',
      'haakje sluiten',
      'optellen',
      'aftrekken',
      'vermenigvuldig',
      'deel',
      'de helft van',
      'het dubbele van',
      'een derde',
      'een kwart',
    ],
    speech: {
      negative: 'min {value}',
      approximate: 'ongeveer {value}',
      decimal: '{integer} komma {fraction}',
      longNumber: 'een getal van {count} cijfers, dat begint met {digits}',
    },
  };
}
