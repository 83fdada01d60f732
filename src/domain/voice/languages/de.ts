import { appendEndings, createUnitFractions, groupForms, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

function createNumbers(): NumberTable {
  const teens = {
    10: 'zehn',
    11: 'elf',
    12: 'zw(ö|oe)lf',
    13: 'dreizehn',
    14: 'vierzehn',
    15: 'f(ü|ue)nfzehn|fuffzehn',
    16: 'sechzehn',
    17: 'siebzehn',
    18: 'achtzehn',
    19: 'neunzehn',
  };
  const tens = {
    20: 'zwanzig',
    30: 'dreißig',
    40: 'vierzig',
    50: 'f(ü|ue)nfzig|fuffzig',
    60: 'sechzig',
    70: 'siebzig',
    80: 'achtzig',
    90: 'neunzig',
  };
  // The stems to which -e (dritte) and -el (Drittel) attach.
  const stemsFromThree = mergeForms(
    { 3: 'dritt', 4: 'viert', 5: 'f(ü|ue)nft', 6: 'sechst', 7: 'sieb[en]t', 8: 'acht', 9: 'neunt' },
    appendEndings(teens, 't'),
    appendEndings(mergeForms(tens, { 100: 'hundert', 1000: 'tausend' }), 'st'),
  );
  const denominators = appendEndings(
    mergeForms(stemsFromThree, { 1e4: 'zehntausendst', 1e6: 'millionst' }),
    'el[n|s]',
  );
  return {
    cardinals: mergeForms(teens, tens, {
      0: 'null',
      1: 'ein[s|e|er|en|em|es]',
      1.5: 'anderthalb',
      2: 'zwei|zwo',
      3: 'drei',
      4: 'vier',
      5: 'f(ü|ue)nf',
      6: 'sechs',
      7: 'sieben',
      8: 'acht',
      9: 'neun',
    }),
    scales: {
      100: 'hundert',
      1000: 'tausend|tsd',
      1e6: 'million[en]|mio',
      1e9: 'milliarde[n]|mrd',
      1e12: 'billion[en]',
      1e15: 'billiarde[n]',
      1e18: 'trillion[en]',
    },
    tensOrder: 'unitsFirst',
    tensJoiners: 'und',
    scaleJoiners: 'und',
    decimalPoints: 'komma|punkt',
    negativeSigns: 'minus|negativ[e]',
    ordinals: appendEndings(
      mergeForms(stemsFromThree, { 0: 'nullt', 1: 'erst', 2: 'zweit|zwot' }),
      'e[n|r|m|s]',
    ),
    ordinalSuffixes: '[s]te[n|r]',
    denominators: mergeForms(denominators, { 2: 'halb[e|es|en|er|em]|hälfte[n]' }),
    fractions: {
      '1/2': 'halb[e|es|en|er]|hälfte',
      '3/4': 'eine dreiviertel',
      ...createUnitFractions(denominators),
    },
    currencySubunits: 'cent[s]|rappen',
    mixedNumberJoiners: 'und|ganze [und]',
    offsetsAfter: {
      '1/2': 'einhalb',
      '1/4': 'einviertel',
      '3/4': 'dreiviertel',
      '1/3': 'eindrittel',
      '2/3': 'zweidrittel',
    },
  };
}

function createTerms(): PatternsByFormula {
  const of = '(aus|von|der|des)';
  const numbers = '[[den|der] [beiden|zwei|drei] zahlen]';
  const tax =
    '(mehrwertsteuer|mwst|umsatzsteuer|steuer[n]|trinkgeld|aufschlag|zuschlag|aufpreis|zinsen)';
  const discount = '(rabatt|nachlass|skonto|ermäßigung|abzug|abschlag|preisnachlass)';
  return {
    'a^2': ['{a} [zum|im|ins] quadrat', '{a} quadriert', `quadrat[zahl] ${of} {a}`],
    'a^3': ['{a} [zum|im] kubik', '{a} kubiert', `(kubus|kubikzahl) ${of} {a}`],
    'a^b': [
      '{a} (hoch|potenziert mit|zur potenz [von]|[mit dem] exponent[en]) {b}',
      '{a} (zur|in der|in die|hoch) {b:ordinal} [potenz] [erhoben]',
      `{b:ordinal} potenz ${of} {a}`,
    ],
    '√a': `[quadrat]wurzel [${of}] {a}`,
    '3√a': `(kubik|kubische)wurzel [${of}] {a}`,
    'b√a': [`{b:ordinal} wurzel [${of}] {a}`, `wurzel {b:ordinal} grades ${of} {a}`],
    'a%': '{a} (prozent[e|en]|vom hundert)',
    'a÷1000': '{a} promille',
    'a×b': [
      `{a:percent} [${tax}] (von|vom|aus|der|des) {b}`,
      `{a:percent} ${tax} (auf|bei) {b}`,
      '{a:fraction} (von|vom|aus|der|des) {b}',
      `{a:number} -fache[s|n] ${of} {b}`,
      '{a:number} [stück] (zu [je]|für je|à) {b:number}',
      `produkt ${of} ${numbers} {a:expression} (und|mit) {b}`,
    ],
    'a÷1000×b': '{a} promille von {b}',
    'a+b': [
      `summe ${of} ${numbers} {a:expression} und {b}`,
      '{b:amount} mehr als {a}',
      '{b:percent} (aufschlag|zuschlag) auf {a}',
      `{a} mit {b:percent} ${tax}`,
    ],
    'a−b': [
      `differenz (von|aus|der) ${numbers} {a:expression} (und|minus) {b}`,
      '{b:amount} weniger als {a}',
      `{b:percent} ${discount} (auf|von|bei) {a}`,
      `{a} [mit|bei|nach|minus|abzüglich|weniger] {b:percent} ${discount}`,
      '{a} (nach abzug|mit einem rabatt) von {b}',
    ],
    '|a−b|': `(differenz|unterschied|abstand) zwischen ${numbers} {a:expression} und {b}`,
    'a÷b': [
      `(quotient[en]|verhältnis) ${of} {a:expression} (und|zu|durch) {b}`,
      `{b:ordinal} teil ${of} {a}`,
    ],
    a: [
      `(summe|gesamtsumme) [${of}] ${numbers} {a:sum}`,
      `produkt [${of}] ${numbers} {a:product}`,
      `{a:percent} ${tax}`,
    ],
    '(a+b)÷2': `(durchschnitt|mittelwert) ${of} {a} und {b}`,
    'a÷2': '{a} halbiert',
    'a×2': [`doppelte[s|n] ${of} {a}`, 'doppelt so viel wie {a}', '{a} verdoppelt'],
    'a×3': '{a} verdreifacht',
    'a×12': '{a:number} dutzend|{a:fraction} dutzend',
    '1÷a': `kehrwert ${of} {a}`,
  };
}

function createCommands(): PatternsByFormula {
  const conjugate = (stems: string): string =>
    `${groupForms(stems)}[e|en|t|st] [sie|du|man|ich|wir] [mir|mal|bitte|doch|bitte mal|mir mal|mir bitte]`;
  const final = (stems: string): string => `[zu]${groupForms(stems)}(e|en|t|st)`;
  const it = '(es|das|dies|das ganze|alles|[das] ergebnis)';
  const add = conjugate('addier|summier');
  const subtract = conjugate('subtrahier');
  const multiply = conjugate('multiplizier|vervielfach');
  const divide = conjugate('teil|dividier');
  const pull = conjugate('zieh|nimm|nehm|rechn');
  const count = conjugate('zähl|rechn|füg|gib|schlag|leg|nimm|pack');
  const increase = 'erhöh|vermehr|steiger|vergrößer';
  const decrease = 'verringer|verminder|reduzier|senk|verkleiner|kürz';
  const onto = '(dazu|hinzu|drauf|darauf|auf|obendrauf)';
  const added = `(${final('addier|summier')}|${onto}${final('zähl|rechn|rechne|füg|addier|schlag|nehm')}|dazugib[s]t|aufschläg[s]t|draufschläg[s]t)`;
  const summed = `(${final('addier|summier')}|zusammen[${final('zähl|rechn|rechne|addier')}])`;
  const subtracted = `(${final('subtrahier')}|ab${final('zieh')}|weg${final('nehm')}|abgezogen|wegnimm[s]t)`;
  const multiplied = `(${final('multiplizier')}|mal${final('nehm')}|malnimm[s]t)`;
  const divided = `(${final('teil|dividier')}|auf${final('teil')}|geteilt)`;
  return {
    'a+b': [
      `${add} {a} (und|mit) {b} [zusammen|miteinander]`,
      `${add} {b} (zu|auf) {a} [${onto}]`,
      `${add} (zu|auf) {a} [noch] {b} [${onto}]`,
      `${add} [dazu|darauf] [noch] {b} [${onto}]`,
      `${count} {b} (zu|auf) {a} ${onto}`,
      `${count} (zu|auf) {a} [noch] {b} ${onto}`,
      `${count} [noch] {b} ${onto}`,
      `${count} {a} (und|mit) {b} zusammen`,
      `${conjugate(increase)} {a} um {b:amount}`,
      `${conjugate(increase)} [${it}] um {b:amount}`,
      `{a} (und|mit) {b} [miteinander] ${summed}`,
      `{b} (zu|auf) {a} (${added}|${onto})`,
      `(zu|auf) {a} [noch] {b} (${added}|${onto})`,
      `[dazu] [noch] {b} (${added}|${onto})`,
      `{a} um {b:amount} (${final(increase)}|steiger[n]|vergrößern)`,
      `[${it}] um {b:amount} ${final(increase)}`,
      `{a} (erhöht|vermehrt|gesteigert|vergrößert) um {b:amount}`,
      '{a:number} und {b:number}',
      '{a:number} (euro|€|franken) und {b:number} (euro|€|franken)',
      `zu {a} ${add} {b}`,
      `[ich|wir] (bekomm(e|en)|krieg[e|en]|verdien(e|en)) noch {b:number} [dazu]`,
      `[es] komm(t|en) [noch] {b:amount} ${onto}`,
      '{a} (steigt|wächst) um {b:amount}',
      '{a} [wird] [um] {b:percent} teurer',
    ],
    'a−b': [
      `${subtract} {b} von {a}`,
      `${subtract} von {a} {b}`,
      `${subtract} [davon] [noch] {b} [davon]`,
      `${pull} {b} von {a} (ab|weg|runter)`,
      `${pull} von {a} {b} (ab|weg|runter)`,
      `${pull} [davon] [noch] {b} [davon] (ab|weg|runter)`,
      `${conjugate(decrease)} {a} um {b:amount}`,
      `${conjugate(decrease)} [${it}] um {b:amount}`,
      `{b} von {a} (${subtracted}|weg)`,
      `von {a} [noch] {b} ${subtracted}`,
      `[davon] [noch] {b} [davon] ${subtracted}`,
      '{b} abgezogen von {a}',
      `von {a} ${pull} {b} (ab|weg)`,
      `von {a} ${subtract} {b}`,

      `{b:percent} (rabatt|nachlass|skonto) von {a} ${subtracted}`,
      `${pull} {b:percent} (rabatt|nachlass|skonto) von {a} (ab|weg|runter)`,
      '(fehlt|fehlen) [mir|uns] [noch] von {b} (bis [zu]|auf|zu) {a}',
      'um wieviel ist {a} (größer|mehr) als {b}',
      '[ich|wir|du|man] (geb[e|en]|gib[s]t) [davon] {b:number} [davon] (aus|ab|weg)',
      '[hab[e]] [davon] {b:number} [davon] (ausgegeben|ausgebe|ausgib[s]t|bezahlt|verloren)',
      '[ich|wir] [be]zahl(e|en) [davon] {b:number}',
      '[wenn] [es] [davon] {b:percent} (abgeh(t|en)|runtergeh(t|en)|weggeh(t|en)|reduziert|billiger|günstiger)',
      '[es] (gibt|gehen) {b:percent} (rabatt|nachlass|ab|runter|weg)',
      '{a} (sinkt|fällt) um {b:amount}',
      'von {a} (nach [abzug von]|bei|mit|minus|abzüglich) {b:percent} [rabatt|nachlass|skonto]',
      'von {a} wenn (ich|man|du|wir) {b} (abzieh(e|t|st|en)|ausgebe[n]|wegnehme[n]|ausgib[s]t|wegnimm[s]t)',
      `{a} um {b:amount} (${final(decrease)}|verringern|vermindern|gesenkt|gekürzt)`,
      `[${it}] um {b:amount} (${final(decrease)}|verringern|vermindern)`,
      '{a} (verringert|vermindert|reduziert|gesenkt) um {b:amount}',
    ],
    'a×(1+b)': [
      `${conjugate(increase)} {a} um {b:fraction}`,
      `{a} um {b:fraction} ${final(increase)}`,
    ],
    'a×(1−b)': [
      `${conjugate(decrease)} {a} um {b:fraction}`,
      `{a} um {b:fraction} ${final(decrease)}`,
    ],
    'a×b': [
      `${multiply} {a} mit {b}`,
      `${multiply} [${it}] mit {b}`,
      `${conjugate('nimm|nehm')} {a} mit {b} mal`,
      `${conjugate('nimm|nehm')} ${it} mal {b}`,
      `{a} (mit|und) {b} [miteinander] (${multiplied}|malgenommen)`,
      `[${it}] mit {b} ${multiplied}`,
      'davon {b:percent}|{b:percent} davon|davon {b:fraction}|{b:fraction} davon',
    ],
    'a÷b': [
      `${divide} {a} (durch|mit) {b}`,
      `${divide} {a} (auf|unter) {b} [personen|leute[n]] [auf]`,
      `${divide} {a} in {b} [gleiche] teile [auf]`,
      `${divide} [${it}] durch {b}`,
      `{a} (durch|mit) {b} ${divided}`,
      `{a} (auf|unter) {b} [personen|leute[n]] ${divided}`,
      `[${it}] durch {b} ${divided}`,
      '{a} [geteilt|aufgeteilt|verteilt] (durch|auf|unter|für) {b} (personen|leute[n]|mann|freunde[n]|kinder[n])',
      'wie oft (passt|geht|steckt) {b} in {a} [rein|hinein]',
      'wie oft {b} in {a} (passt|geht|reinpasst|hineinpasst)',
      'wie oft ist {b} in {a} enthalten',
    ],
    a: [
      `${add} {a:sum} [zusammen]`,
      '(zusammen|insgesamt) {a:sum}',
      `${count} {a:sum} zusammen`,
      `{a:sum} [für mich|bitte|miteinander] ${summed}`,
      `${multiply} {a:product} [miteinander]`,
      `{a:product} [für mich|bitte|miteinander] ${multiplied}`,
    ],
    'a^b': [
      `${conjugate('potenzier')} {a} mit {b}`,
      `{a} mit {b} ${final('potenzier')}`,
      `${conjugate('erheb')} {a} (zur|in die) {b:ordinal} potenz`,
    ],
    'a^2': [
      `${conjugate('quadrier')} {a}`,
      `${conjugate('quadrier')} [${it}]`,
      `{a} ${final('quadrier')}`,
    ],
    '√a': '[zieh[e]] [daraus|davon] [die] [quadrat]wurzel [daraus|davon] [ziehen]',
    'a÷2': [
      `${conjugate('halbier')} {a}`,
      `${conjugate('halbier')} [${it}]`,
      `{a} ${final('halbier')}`,
    ],
    'a×2': [
      `${conjugate('verdoppel|verdoppl')} {a}`,
      `${conjugate('verdoppel|verdoppl')} [${it}]`,
      '{a} verdoppel(n|st|e)',
      'das doppelte [davon]|verdoppeln',
    ],
    'a×3': [
      `${conjugate('verdreifach')} {a}`,
      `${conjugate('verdreifach')} [${it}]`,
      `{a} ${final('verdreifach')}`,
    ],
    'a×4': [`${conjugate('vervierfach')} {a}`, `{a} ${final('vervierfach')}`],
    '?': [
      // The operator may apply to the second amount or to the sum.
      '{a:number} (euro|€|franken) und {b:number} (euro|€|franken) (mal|x|*|[geteilt] durch|/) {c}',
      // A second number outside 10 to 99 may be subunits or a second amount.
      '{a:number} (euro|€|franken) und {b:number}',
      '(ist|sind) {a} (mehr|weniger) als {b}',
    ],
    'a÷b×100': 'wieviel prozent (sind|ist) {a} von {b}|wieviel prozent von {b} (sind|ist) {a}',
  };
}

/** Words that are ignored both before and after the calculation. */
function createConversationWords(): string[] {
  return [
    // Interjections, modal particles and greetings
    'hey|hej|he|ey|hi|hallo|moin|servus|grüezi|grüß (dich|gott)|guten (morgen|tag|abend)|ok[ay]|oh|ach [so]|ah|oje|tja|na [ja|gut]|ja|jo|gut|also|so|geh|komm|los|gell|ne|oder|eh',
    'jetzt|nun|dann|da|hier|nur|schon|wohl|bloß|grad|gerade|gleich|sofort|fix|rasch|flott|geschwind|vielleicht|zufällig|gefälligst|endlich|wirklich|letztlich|schätzungsweise|eventuell|übrigens|überhaupt|nochmal[s]|noch [einmal]|einmal|wieder',
    'mal (eben|kurz|schnell|bitte|ganz kurz)|(eben|kurz|schnell|rasch|fix|grad|gerade|doch) mal|ganz|genau|exakt|ungefähr|etwa|circa|so ungefähr|moment [mal]|warte [mal]|wart [mal]|(hör|schau|guck|sag) mal|pass auf|mensch|mist',
    // Politeness and terms of address
    'danke [schön|dir|ihnen|sehr]|vielen dank|merci|bitteschön|bittschön|entschuldig(ung|e)|sorry|verzeihung|gern[e]|sei so (lieb|gut|nett)|freundlicherweise',
    'alter|digga|digger|bruder|junge|kumpel|schatz[i]|mein (lieber|freund|junge|kind)|leute|oida|chef|rechner|taschenrechner|sayquals|siri|google|alexa|computer|handy',
    // Pronouns and auxiliaries
    "ich|du|man|wir|sie|ihr|mir|uns|mich|für (mich|uns)|es|'s|das|des|dat",
    'ist|is|isch|sind|san|war[en]|wäre[n]|sein|wird|werden|würde[n|st]|kann[st|ste]|können|könnte[n|st]|muss|müsste|müssen|soll[te]|hab[e|en]|hat|hätte|will|möchte',
    // Questions and results
    'was|wat|wieviel[e]|wie (groß|hoch|teuer)|welche[s|r|n] [zahl|betrag]',
    'ergibt[s]|ergeben|ergäbe|macht[s]|machen|gibt[s]|geben|beträgt|lautet|kostet|komm(t|en)|[he]raus[kommt]|dabei|bekomm(e|t|st)|krieg(e|t|st)|krieg|erhalte|erhält[st]|[be]zahl(e|en|t)|zahl ich',
    '[das|die|der|den] [richtige|genaue|neue] ([end]ergebnis|antwort|lösung|resultat|wert|[end|gesamt]preis|[gesamt]betrag)|insgesamt|gesamt|am ende|unterm strich|im ganzen',
    '[zu] [aus|be|er|nach|vor][zu]rechn(e|en|est|et)|[zu] (lösen|sagen|nennen|verraten|bestimmen|ermitteln|wissen|helfen|zeigen|finden|prüfen)|heraus[zu]finden|weißt [du]',
  ];
}

function createLeadIns(): string[] {
  return [
    'und|aber|wie|bei|beim|wenn|nachdem|falls|angenommen|sagen wir [mal]|[eine|ne] [kurze|kleine] frage|hilfe|helfe|lass (uns|mich)|mal (sehen|schauen|gucken|überlegen)',
    '(was|wieviel) [genau] (ist|is|sind|war|waren|wäre[n]|macht|machen|ergibt|ergeben|gibt|geben|beträgt) [noch] [mal]',
    '(kannst|könntest|würdest|können|könnten|würden|weißt|wissen|magst) (du|sie) [mir|uns] [mal]|kannste [mir] [mal]',
    '(sag[e|en]|verrat[e|en]|nenn[e|en]|zeig[e|en]|gib|geben|hilf|helfen) [sie] [mir|uns] [mal]',
    '([be|er]rechn[e|en|et|est]|lös[e|en]|bestimm[e|en]|ermittle|finde|bilde|zieh[e]|nimm|mach|prüf[e]|check) [sie] [mir] [mal] [aus]',
    '(wüsste|brauch[e]|bräuchte|benötige|wollte|muss|möchte|will) [mal]|frag[e] mich|überlege|mich (interessiert|würde interessieren)|(hab[e]) vergessen|weiß nicht [mehr]',
    '[das|die|der|den] (ergebnis|antwort|lösung|resultat|wert) (von|für|auf|zu|aus|der)|[be]antworte [auf]',
    '[die|der|diese|dieser|folgende|nächste] (gleichung|[rechen|mathe|haus]aufgabe|rechnung)|folgendes|[die|der|das] (miete|essen|jacke|hose|gehalt)',
  ];
}

function createClosings(): string[] {
  return [
    'und|aus|ziehen|bilden',
    // After a split
    '(pro|je) (person|kopf|nase)|[für] jede[r|n]|jeweils',
  ];
}

export function createGermanTable(region: string): WordTable {
  return {
    decimalSeparator: region === 'CH' ? 'dot' : 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'plus|zuzüglich|zzgl|addiert (mit|zu)|und dazu',
      subtract: 'minus|weniger|abzüglich|abzgl',
      multiply: '-mal|multipliziert [mit]|malgenommen mit',
      divide: '[geteilt|dividiert|gebrochen] durch|geteilt|dividiert|(aufgeteilt|verteilt) auf',
    },
    openParentheses: 'klammer auf|(offene|öffnende|öffne [die]|in) klammer[n]|klammer öffnen',
    closeParentheses:
      'klammer zu|(geschlossene|schließende|schließe [die]) klammer|klammer (schließen|geschlossen)',
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'und|dann|danach|anschließend|jetzt|nun|noch|das|das ganze|alles [zusammen]|das ergebnis|zum schluss',
    listJoiners: 'und',
    articles: 'der|die|das|den|dem|des|[der|die] zahl',
    currencies: {
      '€': 'euro[s|nen]|eur|öcken|tacken',
      $: 'dollar[s]',
      CHF: 'franken|fränkli|stutz|chf',
    },
    fillers: 'äh[m]|öh[m]|hm[m]|bitte|halt|eben|doch|denn|eigentlich|einfach|kurz|schnell',
    remainderWords: 'übrig|[ver]bleib(t|en)|[der] rest|(wechsel|rück)geld|zurück',
    leadIns: [...createConversationWords(), ...createLeadIns()],
    closings: [...createConversationWords(), ...createClosings()],
    examples: [
      { category: 'basic', transcript: '12 mal 7', expression: '12×7' },
      { category: 'basic', transcript: 'ziehe 18 von 250 ab', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'was ist 3 Millionen geteilt durch 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: '19 Komma 9 mal 3 plus 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 Prozent von 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 plus 19 Prozent', expression: '200+19%' },
      { category: 'percent', transcript: '25 Prozent Rabatt auf 60', expression: '60−25%' },
      { category: 'power', transcript: '9 zum Quadrat', expression: '9^2' },
      { category: 'power', transcript: '2 hoch 16', expression: '2^16' },
      { category: 'root', transcript: 'Wurzel aus 169', expression: '√169' },
      { category: 'root', transcript: 'die dritte Wurzel aus 64', expression: '3√64' },
      { category: 'fraction', transcript: 'zwei Drittel von 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'anderthalb mal 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'Klammer auf 4 plus 5 Klammer zu mal 3',
        expression: '(4+5)×3',
      },
      { category: 'continuation', transcript: 'mal 4', expression: '×4' },
      { category: 'continuation', transcript: 'teile das durch 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'mal',
      'geteilt durch',
      'durch',
      'multipliziert mit',
      'dividiert durch',
      'Komma',
      'Prozent',
      'Prozent von',
      'Rabatt',
      'zuzüglich',
      'abzüglich',
      'hoch',
      'zum Quadrat',
      'Wurzel aus',
      'Quadratwurzel',
      'Kubikwurzel',
      'Klammer auf',
      'Klammer zu',
      'addiere',
      'subtrahiere',
      'multipliziere',
      'teile',
      'die Hälfte von',
      'das Doppelte von',
      'Drittel',
      'Viertel',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'ungefähr {value}',
      decimal: '{integer} Komma {fraction}',
      longNumber: 'eine Zahl mit {count} Stellen, beginnend mit {digits}',
    },
  };
}
