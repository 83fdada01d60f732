import { appendEndings, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const OF = '(του|των|της|από)';
const TO = '(στο|στα|στον|στην|στη|στις|στους|σε)';
const TAX = '(φπα|φόρο[ς]|φιλοδώρημα|τόκο[ς]|προμήθεια)';

function createNumbers(): NumberTable {
  const three = '(τρία|τρεις|τριών)';
  const four = '(τέσσερα|τέσσερ[ε]ις|τεσσάρων)';
  const seven = '(επτά|εφτά)';
  const eight = '(οκτώ|οχτώ)';
  const nine = '(εννέα|εννιά)';
  const hundredsStems = {
    200: 'διακόσ',
    300: 'τρ[ι]ακόσ',
    400: 'τετρακόσ',
    500: 'πεντακόσ',
    600: 'εξακόσ',
    700: `${seven}κόσ`,
    800: '(οκτα|οχτα)κόσ',
    900: `${nine}κόσ`,
  };
  const ordinalStems = {
    2: 'δεύτερ',
    3: 'τρίτ',
    4: 'τέταρτ',
    5: 'πέμπτ',
    6: 'έκτ',
    7: 'έβδομ',
    8: 'όγδο',
    9: 'έν[ν]ατ',
    10: 'δέκατ',
    11: 'ενδέκατ|εντέκατ',
    12: 'δωδέκατ',
    13: 'δέκατη τρίτ',
    14: 'δέκατη τέταρτ',
    15: 'δέκατη πέμπτ',
    16: 'δέκατη έκτ',
    17: 'δέκατη έβδομ',
    18: 'δέκατη όγδο',
    19: 'δέκατη ένατ',
    20: 'εικοστ',
    30: 'τριακοστ',
    40: 'τεσσαρακοστ',
    50: 'πεντηκοστ',
    60: 'εξηκοστ',
    70: 'εβδομηκοστ',
    80: 'ογδοηκοστ',
    90: 'ενενηκοστ',
  };
  return {
    cardinals: mergeForms(appendEndings(hundredsStems, 'ια|ιες|ιοι|ιους|ίων|α'), {
      0: 'μηδέν|μηδενός',
      1: 'ένα[ς|ν]|μία[ς]|ενός',
      2: 'δύο',
      3: three,
      4: four,
      5: 'πέντε',
      6: 'έξι|έξη',
      7: seven,
      8: eight,
      9: nine,
      10: 'δέκα',
      11: 'έντεκα|ένδεκα',
      12: 'δώδεκα',
      13: `δεκα${three}`,
      14: `δεκα${four}`,
      15: 'δεκαπέντε',
      16: 'δεκαέξι|δεκάξι',
      17: `δεκα${seven}`,
      18: `δεκα${eight}`,
      19: `δεκα${nine}`,
      20: 'είκοσι',
      30: 'τριάντα',
      40: 'σαράντα',
      50: 'πενήντα',
      60: 'εξήντα',
      70: 'εβδομήντα',
      80: 'ογδόντα',
      90: 'εν[ν]ενήντα',
      100: 'εκατό[ν]',
    }),
    scales: {
      1000: 'χίλι(α|ες|οι|ους|ων)|χιλιάδ(α|ες|ων)|χιλιάρικ(ο|α)',
      1e6: 'εκατομμύρι(ο|α|ου|ων)',
      1e9: 'δισεκατομμύρι(ο|α|ου|ων)',
      1e12: 'τρισεκατομμύρι(ο|α|ου|ων)',
      1e15: 'τετράκις εκατομμύρι(ο|α|ου|ων)',
    },
    decimalPoints: 'κόμμα|τελεία|υποδιαστολή',
    negativeSigns: 'μείον|πλην|αρνητικό',
    ordinals: appendEndings(
      { ...ordinalStems, 0: 'μηδενικ', 1: 'πρώτ', 100: 'εκατοστ' },
      'η[ς|ν]|ο[ς|υ]|α[ν|ς]',
    ),
    ordinalSuffixes: 'η|ης',
    denominators: mergeForms(appendEndings(ordinalStems, 'ο|α|ου|ων'), {
      16: 'δέκατ(ο|α) έκτ(ο|α)',
      100: 'εκατοστό',
      1000: 'χιλιοστό',
    }),
    fractions: { '1/2': 'μισ(ό|ή|ά|ός|ού)|ήμισυ' },
    mixedNumberJoiners: 'και|κι',
    // Attached to the number: δυόμισι, τρεισήμισι.
    offsetsAfter: { '1/2': '[ή]μισ(ι|υ|η|ης)' },
    minimumFractionalScale: 1000,
  };
}

function createTerms(): PatternsByFormula {
  const raised = `[υψωμένο] (${TO}|εις τη[ν]|εις το[ν])`;
  const numbers = `[${OF}] [αριθμών]`;
  const multiple = 'πλάσι(ο|α|ου)';
  return {
    'a^2': [`{a} [${raised}] τετράγωνο`, `τετράγωνο ${OF} {a}`],
    'a^3': [`{a} [${raised}] κύβο`, `κύβο[ς] ${OF} {a}`],
    'a^b': [
      `{a} ${raised} {b:ordinal} [δύναμη]`,
      `{a} [${raised}] δύναμη [του] {b}`,
      '{a} [υψωμένο] (στη[ν]|εις τη[ν]) {b} [δύναμη]',
      '{a} υψωμένο στο {b}',
      '{a} με εκθέτη {b}',
      `{b:ordinal} δύναμη ${OF} {a}`,
    ],
    'a^(−b)': `{a} ${raised} (μείον|πλην) {b:ordinal} [δύναμη]`,
    '√a': `[τετραγωνική[ς]] ρίζα[ς] [${OF}] {a}`,
    '3√a': `κυβική[ς] ρίζα[ς] [${OF}] {a}`,
    'b√a': [`{b:ordinal} ρίζα[ς] [${OF}] {a}`, `ρίζα {b:ordinal} τάξης ${OF} {a}`],
    'a%': '{a} ((τοις|τις|της|τα) (εκατό[ν]|100)|επί τοις εκατό)',
    'a÷1000': '{a:number} τοις χιλίοις',
    // Alone, εκατοστά and χιλιοστά are also centimetres and millimetres.
    'a+b÷100': '{a:number} και {b:number} εκατοστά',
    'a+b÷1000': '{a:number} και {b:number} χιλιοστά',
    'a×b': [
      `{a:percent} (${OF}|${TO}) {b}`,
      `{a:fraction} ${OF} {b}`,
      `{a:percent} ${TAX} (${OF}|${TO}) {b}`,
      `(γινόμενο|πολλαπλασιασμό[ς]) ${numbers} {a} με {b}`,
    ],
    'a+b': [
      `{a} (με|αυξημένο κατά|προσαυξημένο κατά) {b:percent} (αύξηση|προσαύξηση|${TAX})`,
      `{a} με (αύξηση|προσαύξηση|${TAX}) {b:percent}`,
      `{b} (περισσότερ(ο|α)|παραπάνω|πάνω) από {a}`,
      `αύξηση {b:percent} (${TO}|${OF}) {a}`,
      `{b:percent} αύξηση (${TO}|${OF}) {a}`,
      `(άθροισμα|πρόσθεση) ${numbers} {a} με {b}`,
    ],
    'a−b': [
      `διαφορά [μεταξύ|ανάμεσα] [${TO}] ${numbers} {a} (και [${TO}]|με|από|μείον) {b}`,
      '{a} (με|μείον) {b:percent} (έκπτωση|μείωση)',
      '{a} (με|μείον) (έκπτωση|μείωση) {b:percent}',
      `{b:percent} (έκπτωση|μείωση) (${TO}|${OF}) {a}`,
      `(έκπτωση|μείωση) {b:percent} (${TO}|${OF}) {a}`,
      '{b} (λιγότερ(ο|α)|κάτω) από {a}',
      `αφαίρεση [${OF}] {b} από {a}`,
    ],
    'a÷b': [
      `(πηλίκο|λόγο[ς]|διαίρεση[ς]) ${numbers} {a} (και|με|δια|προς) {b}`,
      `{b:ordinal} ${OF} {a}`,
    ],
    a: [
      `(άθροισμα|σύνολο|πρόσθεση[ς]) ${numbers} {a:sum}`,
      `(γινόμενο|πολλαπλασιασμ(ό|ός|ού)) ${numbers} {a:product}`,
      `{a:percent} ${TAX}`,
      `${TAX} {a:percent}`,
    ],
    '(a+b)÷2': `μέσο[ς] όρο[ς] ${numbers} {a} και {b}`,
    'a×2': `(δι${multiple}|διπλό|διπλά) [${OF}] {a}`,
    'a×3': `τρι${multiple} [${OF}] {a}`,
    'a×4': `τετρα${multiple} [${OF}] {a}`,
    'a×5': `πεντα${multiple} [${OF}] {a}`,
    'a×10': `δεκα${multiple} [${OF}] {a}`,
    // As scales, δις and τρις would also match the start of δισεκατομμύριο and τρισεκατομμύριο.
    'a×1000000000': '{a:number} δις',
    'a×1000000000000': '{a:number} τρις',
    'a×12': '{a:number} ντουζίν(α|ες)',
    '1÷a': `αντίστροφο[ς] ${OF} {a}`,
  };
}

/** Returns the imperative and subjunctive forms of the verbs with the aorist `stems`. */
function conjugateVerb(stems: string): string {
  return `(${stems})(ε|τε|ω|εις|ει|ουμε|ετε)`;
}

function createCommands(): PatternsByFormula {
  const me = '[μου]';
  const it = '[το|τα|αυτό|το (αποτέλεσμα|σύνολο)]';
  const add = `(${conjugateVerb('πρόσθεσ|άθροισ|βάλ')}|προσθέτω) ${me}`;
  const subtract = `(${conjugateVerb('αφαίρεσ|βγάλ')}|αφαιρώ) ${me}`;
  const multiply = `(${conjugateVerb('πολλαπλασίασ')}|πολλαπλασιάζω) ${me}`;
  const divide = `(${conjugateVerb('διαίρεσ|μοίρασ|χώρισ')}|διαιρώ) ${me}`;
  const increase = conjugateVerb('αύξησ|ανέβασ');
  const decrease = conjugateVerb('μείωσ|ελάττωσ|κατέβασ');
  const raise = conjugateVerb('ύψωσ');
  const double = conjugateVerb('διπλασίασ');
  const triple = conjugateVerb('τριπλασίασ');
  // After a division these words ask for the remainder, so they are not among the closings.
  const remains = '([πόσ(ο|α)] [μου|μας] [θα] [απο]μ(έν|είν)(ει|ουν[ε]))';
  const when = '(αν|εάν|όταν|και)';
  return {
    'a+b': [
      '{a:number} (και|κι) [άλλα] {b}',
      `${add} {b} ${TO} {a}`,
      `${add} {a} με {b}`,
      `${add} [άλλα|ακόμα] {b} [ακόμα|σε αυτό]`,
      `${TO} {a} ${add} {b}`,
      `${increase} {a} [κατά] {b:percent}`,
      `${increase} {a} κατά {b}`,
      `${increase} ${it} κατά {b}`,
      '{a} [προσ]αυξημέν(ο|α) κατά {b}',
    ],
    'a+b+c': '{a:number} (και|κι) {b} (και|κι) {c}',
    'a−b': [
      `${subtract} {b} από {a}`,
      `${subtract} {b} από {a:operand} ${remains}`,
      `${remains} (${when} ${subtract}|μετά [από] την αφαίρεση) {b} από {a}`,
      `${remains} [${when}] από {a} [${when}] ${subtract} {b}`,
      `από {a} [${when}] ${subtract} {b} ${remains}`,
      `{a} (μείον|πλην) {b:operand} ${remains}`,
      // Βγάλε το 20% του 80 can also mean "work out".
      `${conjugateVerb('αφαίρεσ')} {b} [από αυτό]`,
      `${subtract} {b:number} [από αυτό]`,
      `${subtract} {b:percent} [από αυτό]`,
      `από {a} [${when}] ${subtract} {b}`,
      `${subtract} από {a} το {b}`,
      `${decrease} {a} [κατά] {b:percent}`,
      `${decrease} {a} κατά {b}`,
      `${decrease} ${it} κατά {b}`,
      '{a} (μειωμέν|ελαττωμέν)(ο|α) κατά {b}',
    ],
    'a×b': [`${multiply} {a} με {b}`, `${multiply} ${it} (με|επί) {b}`],
    'a÷b': [
      `${divide} {a} (με|δια|${TO}) {b} [[ίσα] μέρη|άτομα]`,
      `${divide} ${it} (με|δια|${TO}) {b}`,
      `πόσες φορές (χωράει|χωρά|μπαίνει) {b} ${TO} {a}`,
    ],
    a: [`${add} {a:sum} [μαζί]`, `${multiply} {a:product}`],
    'a^b': [
      `${raise} {a} ${TO} {b:ordinal} [δύναμη]`,
      `${raise} {a} ${TO} [δύναμη [του]] {b}`,
      `${raise} ${it} ${TO} {b:ordinal} [δύναμη]`,
    ],
    'a^2': [`${raise} {a} στο τετράγωνο`, `${raise} ${it} στο τετράγωνο`],
    'a^3': [`${raise} {a} στον κύβο`, `${raise} ${it} στον κύβο`],
    'a×2': [`${double} {a}`, `${double} ${it}`],
    'a×3': [`${triple} {a}`, `${triple} ${it}`],
    'a÷2': [`${divide} {a} στη μέση`, `${divide} ${it} στη μέση`],
    'a÷b×100': [
      `τι ποσοστό ${OF} {b} είναι {a}`,
      `(τι ποσοστό|πόσο τοις εκατό) είναι {a} ${OF} {b}`,
    ],
  };
}

export function createGreekTable(): WordTable {
  const parenthesis = '[η|τη[ν]] παρένθεση[ς]';
  const answer = '[το|η|τη[ν]] (αποτέλεσμα|απάντηση|λύση|τιμή|σύνολο)';
  const gives =
    '(κάν|δίν|βγάζ|βγαίν|γίν)(ει|ουν[ε])|είναι|γίνεται|ισούται [με]|ίσον|ίσο με|(έχ|παίρν|πάρ|βρ|βρίσκ)(ω|ουμε|εις)|προκύπτει';
  const ask = `(πες|πείτε|πεις|βρες|βρείτε|βρεις|δώσε|δώσεις|ξέρεις|ξέρετε|γνωρίζεις|${conjugateVerb('υπολόγισ|λύσ|απάντησ|λογάριασ|δείξ')})`;
  const please =
    '[σε|σας] παρακαλώ [πολύ]|λίγο|γρήγορα|τώρα|μου|μας|ακριβώς|περίπου|άραγε|τελικά|συνολικά|λοιπόν';
  const howMuch = 'πόσ(ο|α|η|ος)|τι|ποι(ο|α|ος)|με (τι|πόσο)|θα';
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'συν',
      subtract: 'μείον|πλην|βγάζω',
      multiply: 'επί|φορές|φορά|πολλαπλασιασμέν(ο|α) (με|επί)',
      divide: 'διά|προς|(διαιρεμέν|διαιρούμεν)(ο|α) (με|διά)',
    },
    openParentheses: `(άνοιξε|ανοίγει|ανοίγω|άνοιγμα|ανοιχτή|ανοικτή|αριστερή) ${parenthesis}|παρένθεση [ανοίγει]`,
    closeParentheses: `(κλείσε|κλείνει|κλείνω|κλείσιμο|κλειστή|δεξιά|τέλος) ${parenthesis}|παρένθεση κλείνει`,
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'και|κι|μετά|έπειτα|ύστερα|στη συνέχεια|τώρα|όλο [αυτό|μαζί]|όλα [μαζί]|αυτό|το (αποτέλεσμα|σύνολο|όλο)',
    listJoiners: 'και|κι',
    articles: 'ο|η|το[ν]|τη[ν]|τα|τις|του|της|των|αριθμ(ό|ός|ού|ούς)|τους|νούμερο',
    currencies: { '€': 'ευρώ', $: 'δολάρι(ο|α|ων)' },
    leadIns: [
      'γεια [σου|σας]|καλημέρα|καλησπέρα|έλα|ε|εντάξει|οκ|ωραία|συγγνώμη|για|μήπως|αριθμομηχανή|κομπιουτεράκι|[μια] ερώτηση',
      'μπορ(είς|είτε|ούσες|ούσατε)|να|θέλω|ήθελα|χρειάζομαι|μάθω|ξέρω|ρωτήσω|δούμε|αναρωτιέμαι|βοήθησέ με [με]|με βοηθήσεις [με]|αν|εάν|όταν|κάν(ε|τε|εις)',
      `${answer} [από|για|${TO}]`,
      'πώς|μπορώ|μετά [από]|αυτ(ό|ή|ήν|ού|ής)|εξής|παρακάτω|ακόλουθ(ο|η)',
      '[η|το|τη[ν]|της|τον|του] (πράξη[ς]|εξίσωση[ς]|πρόβλημα|προβλήματος|παράσταση[ς]|υπολογισμ(ό|ός|ού))',
      please,
      howMuch,
      gives,
      ask,
    ],
    closings: [
      'ευχαριστώ [πολύ]|για μένα|αν μπορείς|μπορείς|να|είπαμε|μαζί',
      answer,
      please,
      howMuch,
      gives,
      ask,
    ],
    examples: [
      { category: 'basic', transcript: '12 επί 7', expression: '12×7' },
      { category: 'basic', transcript: 'αφαίρεσε 18 από το 250', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'πόσο κάνει 3 εκατομμύρια διά 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: '19 κόμμα 9 επί 3', expression: '19.9×3' },
      { category: 'percent', transcript: 'το 15 τοις εκατό του 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 συν 24 τοις εκατό', expression: '200+24%' },
      { category: 'percent', transcript: '60 με έκπτωση 25 τοις εκατό', expression: '60−25%' },
      { category: 'power', transcript: '9 στο τετράγωνο', expression: '9^2' },
      { category: 'power', transcript: '2 στη δέκατη', expression: '2^10' },
      { category: 'root', transcript: 'τετραγωνική ρίζα του 169', expression: '√169' },
      { category: 'fraction', transcript: 'τα δύο τρίτα του 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'δυόμισι επί 8', expression: '2.5×8' },
      {
        category: 'parentheses',
        transcript: 'άνοιξε παρένθεση 4 συν 5 κλείσε παρένθεση επί 3',
        expression: '(4+5)×3',
      },
      { category: 'continuation', transcript: 'επί 4', expression: '×4' },
      { category: 'continuation', transcript: 'διαίρεσέ το με το 2', expression: '÷2' },
    ],
    contextualStrings: [
      'συν',
      'πλην',
      'μείον',
      'επί',
      'φορές',
      'διά',
      'κόμμα',
      'τοις εκατό',
      'έκπτωση',
      'στο τετράγωνο',
      'στον κύβο',
      'στη δύναμη',
      'τετραγωνική ρίζα',
      'κυβική ρίζα',
      'άνοιξε παρένθεση',
      'κλείσε παρένθεση',
      'πρόσθεσε',
      'αφαίρεσε',
      'πολλαπλασίασε',
      'διαίρεσε',
      'μισό',
      'διπλάσιο',
      'ίσον',
    ],
    speech: {
      negative: 'μείον {value}',
      approximate: 'περίπου {value}',
      decimal: '{integer} κόμμα {fraction}',
      longNumber: 'ένας αριθμός με {count} ψηφία, που αρχίζει με {digits}',
    },
  };
}
