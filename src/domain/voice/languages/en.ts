import { appendEndings, createUnitFractions, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

function createNumbers(): NumberTable {
  const ordinalsFromFour = {
    4: 'fourth',
    5: 'fifth',
    6: 'sixth',
    7: 'seventh',
    8: 'eighth',
    9: 'ninth',
    10: 'tenth',
    11: 'eleventh',
    12: 'twelfth',
    13: 'thirteenth',
    14: 'fourteenth',
    15: 'fifteenth',
    16: 'sixteenth',
    17: 'seventeenth',
    18: 'eighteenth',
    19: 'nineteenth',
    20: 'twentieth',
    30: 'thirtieth',
    40: 'fortieth',
    50: 'fiftieth',
    60: 'sixtieth',
    70: 'seventieth',
    80: 'eightieth',
    90: 'ninetieth',
  };
  const denominators = mergeForms(ordinalsFromFour, {
    3: 'third',
    4: 'quarter',
    32: 'thirty-second',
    64: 'sixty-fourth',
    100: 'hundredth',
    1000: 'thousandth',
    1e6: 'millionth',
  });
  return {
    cardinals: {
      0: 'zero|nought|naught|nil',
      1: 'one',
      2: 'two',
      3: 'three',
      4: 'four',
      5: 'five',
      6: 'six',
      7: 'seven',
      8: 'eight',
      9: 'nine',
      10: 'ten',
      11: 'eleven',
      12: 'twelve',
      13: 'thirteen',
      14: 'fourteen',
      15: 'fifteen',
      16: 'sixteen',
      17: 'seventeen',
      18: 'eighteen',
      19: 'nineteen',
      20: 'twenty',
      30: 'thirty',
      40: 'forty|fourty',
      50: 'fifty',
      60: 'sixty',
      70: 'seventy',
      80: 'eighty',
      90: 'ninety',
    },
    scales: {
      100: 'hundred[s]',
      1000: 'thousand[s]|k|grand',
      1e5: 'lakh[s]|lac[s]',
      1e6: 'million[s]',
      1e7: 'crore[s]',
      1e9: 'billion[s]|arab',
      1e11: 'kharab',
      1e12: 'trillion[s]',
      1e15: 'quadrillion[s]',
      1e18: 'quintillion[s]',
    },
    scaleJoiners: 'and [a]',
    decimalPoints: 'point|dot|decimal [point]|(o|oh) point',
    decimalDigits: { 0: 'o|oh' },
    negativeSigns: 'negative|minus',
    homophones: { 1: 'won', 2: 'to|too', 4: 'for|fore', 8: 'ate' },
    ordinals: mergeForms(ordinalsFromFour, {
      0: 'zeroth',
      1: 'first',
      2: 'second',
      3: 'third',
      4: 'forth',
    }),
    ordinalSuffixes: 'st|nd|rd|th',
    denominators: mergeForms(appendEndings(denominators, '[s]'), { 2: 'half|halves' }),
    fractions: {
      '1/2': '[a] half|half a',
      ...createUnitFractions(denominators, 'a|an'),
    },
    mixedNumberJoiners: 'and [a]',
    currencySubunits: 'cent[s]|pence|penn(y|ies)|p|pais(a|e)',
  };
}

function createTerms(): PatternsByFormula {
  const raised = '[raised|taken] to [the]';
  const numbers = '[[the] [two|three] numbers]';
  return {
    'a^2': ['{a} square[d]', 'square of {a}'],
    'a^3': ['{a} cube[d]', 'cube of {a}'],
    'a^b': [
      `{a} ${raised} (power|exponent) [of] {b}`,
      `{a} ${raised} {b:ordinal} [power|exponent|degree]`,
      `{a} ${raised} {b} (power|exponent)`,
      '{a} (raised to [the]|to the|power [of]|exponent|caret) {b}',
      '{b:ordinal} power of {a}',
    ],
    'a^(−b)': `{a} ${raised} (negative|minus) {b:ordinal} [power]`,
    '√a': [
      '[square[d]] root [of|for] {a}',
      '(sqrt|radical|under root|square route) [of] {a}',
      '{a} square root[ed]',
    ],
    '3√a': ['(cube[d]|cubic) (root|route) [of] {a}', '{a} cube root[ed]'],
    'b√a': '{b:ordinal} root [of] {a}',
    'a%': '{a} (percent[s]|percentage[s]|pct)',
    'a×b': [
      '{a:percent} [of|out of] {b}',
      '{a:fraction} of {b}',
      '{a:number} [items|tickets|of them] (at|for|costing) {b:number} (each|apiece|a pop)',
      '{a:number} {b:number} -[e]s',
      '{a:percent} (tip|tax|vat|gst|interest|commission) (on|of|for) {b}',
      `(product|multiplication) of ${numbers} {a} (and|with|by) {b}`,
    ],
    'a+b': [
      `(sum|total|addition) of ${numbers} {a:expression} (and|with) {b}`,
      '{b:percent} (more than|above|on top of|increase (on|of|from)|markup on) {a}',
      '{b:number} (more|greater) than {a}',
      '{a} (plus|after) [a|an] {b:percent} ([sales] tax|tip|vat|gst|interest|raise|increase|markup|service [charge])',
      '{a} with [a|an] {b:percent} (tip|tax|vat|gst|increase|markup|added [on]|on top|extra|more)',
    ],
    'a−b': [
      `difference of ${numbers} {a:expression} (and|minus) {b}`,
      '{b:percent} (off [of]|less than|below|discount (on|off|from|of)|decrease (on|of|from)) {a}',
      '{b:number} (less than|fewer than|off [of]) {a}',
      '{a} [with|at|after|minus|less] [a|an] {b:percent} (off|discount|reduction|decrease)',
      '{a} (with|after) [a] discount of {b:percent}',
    ],
    '|a−b|': `(difference|gap) between ${numbers} {a:expression} and {b}`,
    'a−a×b': '{b:fraction} off [of] {a}',
    'a÷b': '(quotient|ratio|division) of {a:expression} (and|to|by|over|divided by) {b}',
    a: [
      `(sum|total|sum total|addition) [of] ${numbers} {a:sum}`,
      `(product|multiplication) of ${numbers} {a:product}`,
    ],
    '(a+b)÷2': '(average|mean) of {a} and {b}',
    'a÷2': ['half {a:number}', '{a} (halved|(divided|split|cut) in half)'],
    'a÷3': 'third of {a}',
    'a÷4': 'quarter of {a}',
    'a×2': ['(double|twice) [of] {a}', '{a} doubled', 'twice as (much|many) as {a}'],
    'a×3': ['(triple|treble|thrice) [of] {a}', '{a} tripled'],
    'a×4': ['quadruple [of] {a}', '{a} quadrupled'],
    'a×12': '{a:number} dozen|{a:fraction} [a] dozen',
    '12': 'dozen',
    '1÷a': '(reciprocal|inverse) of {a}',
  };
}

function createCommands(): PatternsByFormula {
  const it =
    '((it|that|this|them) [all]|all of (it|that)|everything|the (lot|whole thing)|[the|that] (result|answer|total|sum))';
  const add = '(add[ing]|sum[ming]|total|combin(e|ing))';
  const subtract =
    '(subtract[ing]|deduct[ing]|remov(e|ing)|tak(e|ing) [away|off|out]|knock [off]|minus)';
  const multiply = '(multiply[ing]|times)';
  const divide = '(divid(e|ing)|split[ting]|shar(e|ing))';
  const increase = '(increas(e|ing)|rais(e|ing)|mark up|bump up)';
  const decrease = '(decreas(e|ing)|reduc(e|ing)|lower[ing]|discount|cut|mark down)';
  const raise = '(rais(e|ing)|take)';
  const subject = '(i|we|you)';
  const gain = '(get|got|gain[ed]|earn[ed]|receive[d]|find|found|make|made|add[ed])';
  const spend =
    '(spen(d|t)|pa(y|id)|los(e|t)|use[d] [up]|g(i|a)ve away|withdr(a|e)w|t(ake|ook) (out|away)|subtract[ed])';
  const people = '[people|persons|friends|guys|kids|of us]';
  return {
    'a+b': [
      `${add} [up|together] {a} (and|with) {b} [up|together]`,
      'add[ing] [on] [a] {b} [tip|tax|vat|gst] (to|on|onto|on top of) {a}',
      `add[ing] [on|in] [another] {b} [more|tip|tax|vat|gst] [(to|on) ${it}|on [top]]`,
      'to {a} add {b}',
      '{a:number} (dollar[s]|buck[s]|euro[s]) and {b:number} (dollar[s]|buck[s]|euro[s])',
      'tack [on] {b} [on] (to|onto) {a}',
      `${increase} {a} by {b:amount}`,
      'mark {a} up [by] {b:amount}',
      `${increase} [${it}] by {b:amount}`,
      '{a} (increased|marked up) by {b:amount}',
      '{b} (is|gets) added to {a}',
      '{a} and {b} [are] (added [up|together]|summed|put together)',
      `{a} [with] [a] (tip|tax|vat|gst|markup|raise|increase) (of|at) {b:percent}`,
      `put {b:amount} on [top of] {a}`,
      `[${subject}] ${gain} another {b}`,
      `[${subject}] ${gain} {b} more`,
      `[${it}] (go(es|ing)|went|is) up [by] {b:amount}`,
      `[${subject}] (tip|leave [a]) {b:percent} [tip]`,
    ],
    'a−b': [
      `${subtract} {b} [away|out] (from|out of) {a}`,
      `${subtract} {b:amount} off [of] {a}`,
      `(subtract[ing]|deduct[ing]|remov(e|ing)|tak(e|ing) (away|off)|knock off) [another] {b:amount} [(from|off) ${it}]`,
      `(tak(e|ing)|knock) {b:amount} (off|away) [[from|of] ${it}]`,
      `[${subject}] ${spend} {b:number} [of (it|that)]`,
      `[${it}] ((go(es|ing)|went|is) down|drop(s|ped)) [by] {b:amount}`,
      `[${it}|there] [is|'s|it's|there's] [on sale (for|at)] {b:percent} off`,
      'change (from|for|out of) {a} [if|when|after] [i|we|you] (spend[ing]|spent|pay[ing]|paid|for) {b}',
      'subtract[ing] {a} (minus|-|by) {b}',
      `from {a} ${subtract} {b} [away]`,
      `${decrease} {a} by {b:amount}`,
      'mark {a} down [by] {b:amount}',
      'how much (more|bigger|larger|greater) is {a} than {b}',
      'how much (less|smaller) is {b} than {a}',
      'how (much|many|far) [more] [is it] from {b} to {a}',
      '(do|must|should) (i|you|we) [need to|have to] add to {b} to (get|make|reach) [to] {a}',
      `${decrease} [${it}] by {b:amount}`,
      '{a} (decreased|reduced|discounted|lowered|marked down) by {b:amount}',
      '{b} [is] (subtracted|deducted|taken [away]) from {a}',
    ],
    'a×(1+b)': [
      `${increase} {a} by {b:fraction}`,
      `${increase} [${it}] by {b:fraction}`,
      '{a} increased by {b:fraction}',
    ],
    'a×(1−b)': [
      `${decrease} {a} by {b:fraction}`,
      `${decrease} [${it}] by {b:fraction}`,
      '{a} (decreased|reduced) by {b:fraction}',
      '(take|knock) {b:fraction} off',
    ],
    'a×b': [
      `${multiply} {a} (by|with) {b}`,
      `${multiply} [${it}] (by|with) {b}`,
      `${multiply} ${it} times {b}`,
      '{a} and {b} [are] multiplied [together]',
      '{a} (is|gets) multiplied (by|with) {b}',
      `[take|find] {b:percent} of ${it}`,
      `[take|find] {b:fraction} of ${it}`,
    ],
    'a÷b': [
      `${divide} {a} [up|evenly|equally] (by|between|among[st]|over|with) {b} ${people}`,
      `${divide} {a} [up] (in|into) {b} (parts|equal parts|groups|pieces)`,
      'split {a} (in|into) {b}',
      `${divide} [${it}] (by|between|among[st]) {b} ${people}`,
      `split {a:number} {b:number} ways`,
      `split [${it}] {b} ways`,
      '{a} split {b} ways',
      '{a} (is|gets) (divided|split) by {b}',
      '{a} (divided|split) (in|into) {b} [equal] (parts|groups|pieces)',
      '{a} divided {b} ways',
      `[${subject}] ${divide} [${it}|the bill] (between|among[st]) [the] {b} ${people}`,
      `[${subject}] split [${it}|the bill] {b} ways`,
      `{a} (divided|split|shared) [evenly|equally] (between|among[st]|by) {b} ${people}`,
      'how many times (does|can|will|would) {b} (go|fit) (in|into) {a}',
      'how many times {b} (goes|fits) (in|into) {a}',
      'how many {b} [s] [are [there]|go|fit] (in|into) {a}',
      '{b} goes into {a} how many times',
    ],
    a: [
      `${add} [up|together] {a:sum} [up|together]`,
      "(what (is|are)|what's|how much (is|are)|tot up|tally [up]) {a:sum}",
      '{a:sum} (together|altogether|combined|in total|make[s]|come[s] to|add[s] up to|equal[s]|is|are)',
      'multiply[ing] [together] {a:product} [together]',
    ],
    'a^b': [
      `${raise} {a} to [the] [power [of]] {b}`,
      `${raise} {a} to the {b:ordinal} [power]`,
      `${raise} [${it}] to [the] power [of] {b}`,
      `${raise} [${it}] to the {b:ordinal} [power]`,
    ],
    'a^2': ['squar(e|ing) {a}', `square ${it}`],
    'a^3': ['cub(e|ing) {a}', `cube ${it}`],
    '√a': `[take|find|get] [the] square root [of] [${it}]`,
    '3√a': `[take|find|get] [the] cube root [of] [${it}]`,
    'a÷2': [
      'halve {a}',
      `(halve|half) ${it}`,
      '(divide|split|cut) {a} in half',
      `(divide|split|cut) [${it}] in half`,
    ],
    'a×2': `(double|twice) [${it}]`,
    'a×3': `(triple|treble) [${it}]`,
    '?': [
      // The operator may apply to the second amount or to the sum.
      '{a:number} (dollar[s]|buck[s]|euro[s]) and {b:number} (dollar[s]|buck[s]|euro[s]) (times|x|*|divided by|over|/) {c}',
      // A second number outside 10 to 99 may be subunits or a second amount.
      '{a:number} (dollar[s]|buck[s]|euro[s]) and {b:number}',
      '(is|are) {a} (more|greater|less|fewer) than {b}',
    ],
    'a÷b×100': [
      '{a} is what percent[age] of {b}',
      '{a} as a percent[age] of {b}',
      'what percent[age] of {b} is {a}',
      'what percent[age] is {a} [out] of {b}',
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createConversationWords(): string[] {
  return [
    // Interjections and discourse words
    'hey|hi|hiya|hello|yo|oi|oh|ooh|ok[ay]|alright|[all] right|righto|so|well|yeah|yes|yep|sure|eh|huh|innit|gosh|damn|ugh',
    'now|then|just|again|actually|anyway[s]|also|basically|really|even|honestly|seriously|maybe|perhaps|possibly|though',
    'wait|hang on|hold on|listen|look|come on|go on|by the way|btw|good (morning|afternoon|evening)|(just a|one) (sec|moment)',
    'quick[ly]|real (quick|fast)|fast|right (now|away)|asap|today|here|there|exactly|precisely|roughly|about|approximately|off hand',
    // Politeness and terms of address
    "kindly|thanks [a lot|so much]|thank you [very much|so much]|cheers|ta|sorry|excuse me|pardon [me]|if you (please|don't mind)|be a dear",
    "mate|buddy|bud|pal|dude|bro|bruh|man|guys|love|dear|darling|honey|hun|sweetie|sweetheart|babe|[my] friend|sir|ma'am|boss|chief|son|yaar|bhai|ji|na|lah",
    'calculator|sayquals|siri|google|alexa|computer|assistant|phone',
    // Pronouns and auxiliaries
    "i|we|you|u|ya|me|us|it|that|this|they|those|these|(i|we|you|it|that|they)'(d|ll|s|ve|re)|i'm|for (me|us)|to (me|us)|my|our|your",
    'is|are|was|were|be|being|been|am|do[es]|did|will|would|can|could|should|shall|might|must|gonna|going to|supposed to|have|has|had|got',
    // Questions and results
    "what|what's|what're|what'd|what'll|whatever|how (much|many)|how much's|(what|which) (number|figure|amount)",
    'equal[s] [to]|make[s]|made|give[s]|get[s]|(come[s]|came|work[s]|worked|turn[s]|end[s]) [out|up] [to|at|as|with]|amount[s] to|cost[s]|pay[ing]|owe',
    '[the|a|an|my|our] [final|new|exact|correct|right|grand] (answer|result|solution|value|outcome|total|price|cost|amount|bill|figure|number)',
    'in total|altogether|all together|all in [all]|all told|overall|in the end|in all',
    'tell[ing]|show|remind|say|know|think|reckon|wonder[ing]|need[ed]|want[ed]|help|check|double check|confirm|see|find [out]|let me know',
    'calculat(e|ing)|comput(e|ing)|solv(e|ing)|(work|working|figure|figuring) [this|it|that] out|do the math[s]|any idea|no idea',
  ];
}

function createLeadIns(): string[] {
  return [
    "and|but|about|how|how about|how to|if|when|suppose|supposing|assuming|imagine|let's|let (us|me)|lemme|gimme|wanna|gotta",
    '(able|possible|trying|try|need|want|wanted|like|love|have|got|happen|how|going|struggling|you|me) to|mind|curious|go ahead and|try|trying',
    "forgot|forget|(can't|cannot|don't) (remember|recall|know|figure out|work out)|remember|recall|ask[ing]|stuck on|(help|hand|helping) [me|us] [with|out]|some help [with]|a hand with",
    'solve for|resolve|evaluate|determine|simplify|figure|crunch|take|start(ing|ed) with|start [off] with|run|type in|punch in|enter|look up|happens',
    '[the|an] (answer|result|solution|value|outcome|total) (to|of|for)|(get|have|end up with) (for|from|after|by)|after',
    '[the|this|that|a|another|my] [following|next] [simple|quick|little|easy] [math[s]|homework] (equation|problem|question|calculation|expression|math[s]|homework) [of|for|on|says]',
    '(this|another|next|quick|easy) one|one more [thing|time]|this sum|the following|do me a favo[u]r [and]',
    '[the|my|our|a] (meal|dinner|lunch|check|tab|item|rent|salary|budget|balance|shirt|jacket|ticket) (is|was|costs|comes to|came to)',
  ];
}

function createClosings(): string[] {
  return [
    'and|or what|out|at|if you (can|could|would)|leave[s]|add[s] up to|one more time|once more',
    // After a split
    'each|apiece|(per|a|each) (person|head)|for each [of us]|each of us|everyone|everybody',
  ];
}

export function createEnglishTable(region: string): WordTable {
  const bracket = '(bracket[s]|paren[s]|parenthes(is|es))';
  return {
    decimalSeparator: region === 'ZA' ? 'comma' : 'dot',
    numbers: createNumbers(),
    operators: {
      add: 'plus|add|added (to|with)',
      subtract: 'minus|less|subtract[ed by]|take away',
      multiply: [
        'time[s|sed] [by]|multipl(y|ied) [by|with]|(lots|groups|sets) of',
        // In Indian English "3 into 4" is a product; elsewhere it is 4÷3, so it is refused.
        ...(region === 'IN' ? ['into'] : []),
      ],
      divide: [
        'divide[d] [by]|over|upon|out of|(divided|split|shared) (between|among[st]|by)',
        // In Indian English "8 by 2" is a quotient; elsewhere it is usually a product.
        ...(region === 'IN' ? ['by'] : []),
      ],
    },
    openParentheses: `(open[ing]|start|begin) [a|the] ${bracket}|(left ${bracket})|${bracket} [open]|[the] quantity [of]`,
    closeParentheses: `(clos(e|ed|ing)|right|end) [the] ${bracket}|${bracket} [close[d]]`,
    terms: createTerms(),
    commands: createCommands(),
    connectors: [
      'and|then|now|next|after that|afterwards|finally|all [of (that|it)]|that|it|everything',
      'the (whole thing|result|answer|total)|equals|[in] total',
    ],
    listJoiners: 'and',
    articles: 'the|a|an|[the] number|positive',
    currencies: {
      $: 'dollar[s]|buck[s]|usd',
      '€': 'euro[s]',
      '£': region === 'US' ? 'quid' : 'quid|pound[s]',
      R: 'rand',
      '₹': 'rupee[s]|rs',
      '¥': 'yen',
    },
    fillers:
      'um[m]|uh[m]|er[m]|ah|hm[m]|like|you know|let me (see|think)|lets see|please|say|just|exactly',
    remainderWords: 'left [over|with]|remain[s|ing]|[my|the] change',
    leadIns: [...createConversationWords(), ...createLeadIns()],
    closings: [...createConversationWords(), ...createClosings()],
    examples: [
      { category: 'basic', transcript: '12 times 7', expression: '12×7' },
      { category: 'basic', transcript: 'subtract 18 from 250', expression: '250−18' },
      { category: 'basic', transcript: "what's 3 million divided by 12", expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 point 9 times 3 plus 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 percent of 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 plus 10 percent', expression: '200+10%' },
      { category: 'percent', transcript: '25 percent off 60', expression: '60−25%' },
      { category: 'power', transcript: '9 squared', expression: '9^2' },
      { category: 'power', transcript: '2 to the power of 16', expression: '2^16' },
      { category: 'root', transcript: 'square root of 169', expression: '√169' },
      { category: 'root', transcript: 'the fourth root of 81', expression: '4√81' },
      { category: 'fraction', transcript: 'two thirds of 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'one and a half times 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'open bracket 4 plus 5 close bracket times 3',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 plus 5, then divide by 3', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'times 4', expression: '×4' },
      { category: 'continuation', transcript: 'divide that by 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'minus',
      'times',
      'multiplied by',
      'divided by',
      'over',
      'point',
      'negative',
      'percent',
      'percent of',
      'percent off',
      'squared',
      'cubed',
      'to the power of',
      'square root of',
      'cube root of',
      'root of',
      'open bracket',
      'close bracket',
      'open parenthesis',
      'close parenthesis',
      'add',
      'subtract',
      'multiply',
      'divide',
      'sum of',
      'half of',
      'double',
      'equals',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'approximately {value}',
      decimal: '{integer} point {fraction}',
      longNumber: 'a number with {count} digits, starting with {digits}',
    },
  };
}
