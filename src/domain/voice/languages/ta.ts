import { appendEndings, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// A word can end with a copy of the next word's first consonant: பத்தைக் கூட்டு.
const DOUBLING = '[க்|ச்|த்|ப்]';

// A case ending is a separate word after digits (10 இல்). After a number word it starts with a
// vowel sign that replaces the final ு (பத்தில்), or with the glide ய (கோடியில்).
const ACCUSATIVE = `-(ஐ|ை|யை)${DOUBLING}`;
const GENITIVE = '-(இன்|ின்|யின்|ன்|உடைய|ுடைய|ஓட|ோட|யோட)';
const LOCATIVE = '-(இல்|ில்|யில்|ல்|ல|ுல|ில)';
const ABLATIVE = `${LOCATIVE}(இருந்து|ருந்து)|-(இ|ி|யி)லிருந்து|-லிருந்து|-(ுல|ில|ல)ே(ருந்து|ர்ந்து)|இருந்து`;
const INSTRUMENTAL = '-(ஆல்|ால்|யால்|ஆல|ால|ினால்)';
const SOCIATIVE = '-(உடன்|ுடன்|யுடன்|டன்|ஓடு|ோடு|யோடு|ஓட|ோட|கூட)';
const DATIVE = `-(க்கு|ுக்கு|ிற்கு|இற்கு|ற்கு|கு)${DOUBLING}`;
const ALSO = '-(உம்|ும்|யும்|ம்|ஐயும்|ையும்|யையும்)';
const TAX = '(வரி|ஜிஎஸ்டி|gst|டாக்ஸ்|டேக்ஸ்|வட்டி|டிப்ஸ்|டிப்|கமிஷன்|லாபம்|போனஸ்|சர்வீஸ் சார்ஜ்)';
const DISCOUNT = '(தள்ளுபடி|டிஸ்க(வு|ௌ)(ண்ட்|ன்ட்)|கழிவு|குறைவு|ஆஃபர்|ஆபர்|ஆஃப்|சலுகை|நஷ்டம்)';
const GOODS =
  '(பொருள்|சட்டை|புடவை|சேலை|டிரஸ்|செருப்பு|போன்|மொபைல்|புத்தகம்|பேனா|டிக்கெட்|பில்|சம்பளம்|வாடகை|செலவு|கடன்|விலை)';

/**
 * Number words are listed as stems without the final ு, so that endings and further number words
 * can attach: இருபத்த + ைந்த + ாயிரம். A stem that starts with a vowel also lists its vowel sign.
 */
function createNumbers(): NumberTable {
  const unitStems = {
    1: '(ஒ|ொ|யொ)(ன்ற|ண்ண|ன்ன|ர)|(ஓ|ோ|யோ)ர',
    2: '(இ|ி|யி)ரண்ட|ரெண்ட|ரண்ட',
    3: 'மூன்ற|மூண|மூன|மூவ',
    4: 'நான்க|நால',
    5: '(ஐ|ை|யை)ந்த|அஞ்ச|ஞ்ச',
    6: '(ஆ|ா|யா)ற',
    7: '(ஏ|ே|யே)ழ',
    8: '(எ|ெ|யெ)ட்ட',
    9: '(ஒ|ொ|யொ)(ன்ப|ம்ப)த',
  };
  const teenStems = {
    10: 'பத்த',
    11: 'பதின(ொன்ற|ொண்ண|ொன்ன|ோர|ொர)',
    12: 'பன்னிரண்ட|பன்னிரெண்ட|பன்னெண்ட|பனிரெண்ட|பனிரண்ட|பன்னீர',
    13: 'பதி[ன்](மூன்ற|மூண|மூன|மூவ)',
    14: 'பதி(னான்க|நான்க|னால|நால)',
    15: 'பதின(ைந்த|ஞ்ச|ைஞ்ச)',
    16: 'பதினாற',
    17: 'பதினேழ',
    18: 'பதினெட்ட',
    19: 'பத்தொ(ன்ப|ம்ப)த',
  };
  const tensStems = {
    20: 'இருப|இருவ',
    30: 'முப்ப',
    40: 'நாற்ப|நாப்ப',
    50: '(ஐ|ை|யை)ம்ப|அம்ப',
    60: 'அறுப|அறுவ',
    70: '(எ|ெ|யெ)ழுப|எழுவ',
    80: '(எ|ெ|யெ)(ண்ப|ம்ப)',
  };
  // These end like நூறு.
  const hundredsStems = {
    90: 'தொண்ணூ|தொன்னூ',
    200: '(இ|ி|யி)ருநூ|இரநூ|எரநூ',
    300: 'முன்னூ|முந்நூ',
    400: 'நானூ|நாநூ',
    500: '(ஐ|ை|யை)(ந்நூ|நூ|ன்னூ|னூ)',
    600: 'அறுநூ|அறநூ',
    700: '(எ|ெ|யெ)ழுநூ|எழநூ',
    800: '(எ|ெ|யெ)(ண்ணூ|ண்நூ)',
  };
  const englishCardinals = {
    1: 'ஒன்',
    2: 'டூ',
    3: 'த்ரீ',
    4: 'ஃபோர்',
    5: 'ஃபைவ்',
    6: 'சிக்ஸ்',
    7: 'செவன்',
    8: 'எயிட்',
    9: 'நைன்',
    10: 'டென்',
    11: 'லெவன்|இலெவன்',
    12: 'ட்வெல்வ்|டுவெல்வ்',
    15: '(ஃபிஃப்|பிப்|ஃபிப்)டீன்',
    20: '(ட்|டு)வெ(ன்|ண்)[ட்]டி',
    30: '(தர்|தேர்)[ட்]டி',
    40: '[ஃ](பார்|போர்)[ட்]டி',
    50: '(ஃபிஃப்|பிப்|ஃபிப்)டி',
    60: 'சிக்ஸ்[ட்]டி',
    70: 'செவ(ன்|ண்)[ட்]டி',
    80: '(எயிட்|எய்ட்)டி',
    90: 'நைன்[ட்]டி',
  };
  const linking = `[(ு|ி)${DOUBLING}]`;
  const hundredEndings = `ற[ு]|(ற்ற|த்த)${linking}`;
  const thousandEndings = `[ம்|ம|த்த${linking}]`;
  return {
    cardinals: mergeForms(
      englishCardinals,
      appendEndings({ ...unitStems, ...teenStems }, `[ு${DOUBLING}]`),
      appendEndings(tensStems, `த[ு]|த்த${linking}`),
      appendEndings(hundredsStems, hundredEndings),
      {
        0: `(பூஜ்ஜிய|பூஜ்ய|பூஜிய|பூச்சிய|சுழிய)${thousandEndings}|சைபர்|ஜீரோ`,
        1: 'ஓர்',
        5: '(ஐ|ை|யை)யா',
        8: '(எ|ெ|யெ)ண்ணா',
        15: 'பதினையா',
        900: `(தொள்ளாயிர|தொளாயிர)${thousandEndings}`,
      },
    ),
    scales: {
      100: `நூ(${hundredEndings})|ஹண்ட்ரட்`,
      1000: `[ஆ|ா]யிர${thousandEndings}|தவுசண்ட்`,
      1e5: `[இ]ல(ட்ச|க்ஷ|ச்ச)${thousandEndings}`,
      1e6: 'மில்லியன[்|ே]',
      1e7: 'கோடி[யே]',
      1e9: 'பில்லியன[்|ே]|அரபு',
      1e11: 'கராபு',
      1e12: '(டிரி|ட்ரி)ல்லியன[்|ே]',
      1e13: 'நீல்',
    },
    decimalPoints: 'புள்ளி|பாயிண்ட்|பாயின்ட்|தசம்',
    negativeSigns: 'மைனஸ்|கழித்தல்|எதிர்மறை|எதிர்ம|நெகட்டிவ்|சய',
    ordinalSuffixes: '(ஆ|ா)(வது|ம்)|வது',
    fractions: {
      '1/2': `அரை${DOUBLING}|பாதி`,
      '1/4': 'கால[்]',
      '3/4': 'முக்கால[்]',
      '1/8': 'அரைக்கால்',
    },
    numeratorLinks: 'பை',
    currencySubunits: 'பைசா|காசு',
    // Attached to the stem: இரண்டரை, ஒன்றேகால்.
    offsetsAfter: { '1/2': `ரை${DOUBLING}`, '1/4': 'ேகால்', '3/4': 'ேமுக்கால்' },
  };
}

function createTerms(): PatternsByFormula {
  const of = `(${GENITIVE}|${LOCATIVE})`;
  // The nominative, or the stem that takes a case ending.
  const noun = '(ம்|த்த)';
  const power = '(அடுக்க[ு]|பவர்|படி|வலு)';
  const square = `(வர்க்க${noun}|வர்க${noun}|ஸ்கொயர்|ஸ்கொயர|ஸ்குவேர்|ஸ்கொயரு|ஸ்கொயர்ட்|ஸ்க்வேர்)`;
  const squareRoot = `((வர்க்க|வர்க) மூல${noun}|[ஸ்கொயர்|ஸ்குவேர்] ரூட்)`;
  const cubeRoot = `(கன மூல${noun}|(க்யூப்|கியூப்) ரூட்)`;
  const part = '(பங்க[ு]|பாகம்|பகுதி)';
  const createPairPatterns = (ending: string): string[] => [
    `{a} மற்றும் {b} ${ending}`,
    `{a} ${DATIVE} ${ALSO} {b} ${ending}`,
  ];
  const listGenitive = `[ஆகியவற்றின்|${GENITIVE}]`;
  const afterDiscount =
    '(போக|போனா[ல்]|போயி|போட்டா[ல்]|செய்தால்|பண்ணா|பண்ணினா[ல்]|(கொடு|குடு)த்தா[ல்]|கழிச்சா|கழிச்சு|கழித்து|கழித்தால்|கிடைச்சா|கிடைத்தால்|தந்தா[ல்]|இருந்தா[ல்]|க்கு[ப்] (பிறகு|பின்|அப்புறம்)|யில்|ல)';
  return {
    'a^2': [`{a} [${GENITIVE}|என்பதன்] ${square}`],
    'a^3': `{a} [${GENITIVE}] (கன${noun}|க்யூப்|கியூப்)`,
    'a^b': [
      `{a} [${GENITIVE}|டு தி|டு த] ${power} {b}`,
      `{a} ${GENITIVE} {b:ordinal} ${power}`,
      `{a} ${GENITIVE} {b:number} ${power}`,
    ],
    '√a': [`{a} [${GENITIVE}|${DATIVE}|என்பதன்] ${squareRoot}`, `${squareRoot} [ஆஃப்] {a}`],
    '3√a': [`{a} [${GENITIVE}|${DATIVE}|என்பதன்] ${cubeRoot}`, `${cubeRoot} [ஆஃப்] {a}`],
    'b√a': `{a} ${GENITIVE} {b:ordinal} [படி] மூல${noun}`,
    'a%': `{a} ((சதவீத|சதவிகித|வீத|சத)${noun}|விழுக்கா(டு|ட்ட)|(பர்ச|பெர்ச|பர்செ)(ன்ட்|ண்ட்|ன்டேஜ்|ண்டேஜ்))`,
    'a×b': [
      `{a} ${of} {b:percent}`,
      `{a} ${of} {b:fraction} [${part}]`,
      `{a} (${of}|${ACCUSATIVE} போல) {b:number} மடங்க[ு]`,
      `{a} ${DATIVE} {b:percent} [${TAX}]`,
      `{a} [${LOCATIVE}|${DATIVE}] {b:percent} ${DISCOUNT} (${afterDiscount}|-ன்னா|-னா|என்றால்) (எவ்வளவு ${DISCOUNT}|${DISCOUNT} எவ்வளவு)`,
    ],
    'a×c÷b': `{a} ${of} {b:number} ${LOCATIVE} {c:number} ${part}`,
    'a+b': [
      `{a} ${ACCUSATIVE} விட {b} (அதிகம்|கூடுதல்)`,
      `{a} [${LOCATIVE}|${DATIVE}] {b:percent} (உயர்வு|அதிகரிப்பு|அதிகம்|ஹைக்|இன்கிரிமென்ட்)`,
      `{a} [${LOCATIVE}|${DATIVE}] {b:percent} ${TAX} (உடன்|யுடன்|யோட|ஓட|உட்பட|போட்டு|வச்சு|வைத்து|வச்சா|வைத்தால்|(போட்டா|போட்டால்) மொத்தம்)`,
    ],
    'a−b': [
      `{a} ${ACCUSATIVE} விட {b} (குறைவு|கம்மி)`,
      `{a} [${LOCATIVE}|${DATIVE}|${ABLATIVE}|அதுல|அதில்] {b:percent} ${DISCOUNT} [${afterDiscount}]`,
      `{b:percent} ${DISCOUNT} ${afterDiscount} {a:number}`,
    ],
    '|a−b|': [
      ...createPairPatterns(
        `[${DATIVE} [${ALSO}]|${listGenitive}] [இடையே|இடையில்|இடையிலான|இடையேயான] [உள்ள|என்ன|எவ்வளவு] (வித்தியாச${noun}|வேறுபாடு)`,
      ),
    ],
    'a÷b': `{b:number} ${LOCATIVE} {a:number} [${part}]`,
    a: [
      `{a:sum} ${listGenitive} (கூட்டுத்தொகை|கூடுதல்|மொத்தம்)`,
      `{a:sum} ${GENITIVE} கூட்டல்`,
      `{a:product} ${listGenitive} (பெருக்கல் பலன்|பெருக்கற்பலன்|பெருக்குத்தொகை|பெருக்கம்)`,
      `{a:product} ${GENITIVE} பெருக்கல்`,
      `{a:percent} ${TAX}`,
      `{a:number} ${GOODS}`,
      `${TAX} {a:percent}`,
    ],
    '(a+b)÷2': `{a} மற்றும் {b} ${listGenitive} சராசரி`,
    'a×2': `{a} ${of} (இரு மடங்க[ு]|இரட்டிப்பு|டபுள்)`,
    'a×3': `{a} ${of} மும்மடங்க[ு]`,
    'a×12': '{a:number} டஜன்',
  };
}

/** Returns the imperative, conditional, infinitive and conjunctive forms of verbs like கூட்டு. */
function conjugateWeakVerb(stems: string): string {
  return `(${stems})[ு|ுக|ுங்கள்|ுங்க|ுங்கோ|வும்|ினால்|ினா|ுனா|ி|ும்போது|ுவது|ினால|ிவிடு|ிவிட்டால்|ுனால்|னா|ா|ிட்டா|ிடு|ணும்|ேன்|ுப்பா|ுடா|ுமா]`;
}

/** Returns the same forms of verbs like கழி, which insert க்க or த்த. */
function conjugateStrongVerb(stems: string): string {
  return `(${stems})[க்க|க்கவும்|யுங்கள்|ங்கள்|ங்க|த்தால்|த்தா|ச்சா|த்து|ச்சு|க்கும்போது|ப்பது|த்துவிடு|த்துவிட்டால்|ச்சிட்டா|ச்சுட்டா|ச்சால்|த்திடு|ச்சிடு|ச்சுடு|க்கணும்|யேன்|ச்சேன்|த்தேன்|த்தது|ச்சது]`;
}

function createCommands(): PatternsByFormula {
  const perform = `(செய்[க|யவும்|யுங்கள்|தால்|து|ய|தேன்]|செஞ்ச(ா|ு|ேன்)|பண்ணி(னேன்|ட்டேன்)|${conjugateWeakVerb('பண்ண')})`;
  const add = `(${conjugateWeakVerb('கூட்ட')}|${conjugateStrongVerb('சேர்')}|சேரு[ங்கள்]|(பிளஸ்|ப்ளஸ்|ஆட்) ${perform})`;
  const increase = `(${conjugateStrongVerb('அதிகரி')}|${conjugateWeakVerb('உயர்த்த|ஏத்த|ஏற்ற|ஏற|கூட')}|உயர்ந்தா[ல்])`;
  const subtract = `(${conjugateStrongVerb('கழி|குறை|எடு')}|${conjugateWeakVerb('நீக்க')}|போனால்|போனா|போக|போச்சு[ன்னா]|போயிட்டா|குறைஞ்சா|குறைந்தால்|செலவ(ானா[ல்]|ாச்சு|ாயிடுச்சு|ழிச்சா|ழித்தால்)|(மைனஸ்|லெஸ்|கம்மி|செலவு) ${perform})`;
  const multiply = `(${conjugateWeakVerb('பெருக்க')}|மல்டிப்ளை ${perform})`;
  const divide = `(${conjugateStrongVerb('வகு|பிரி')}|(டிவைட்|ஷேர்) ${perform}|பங்கிட்டா[ல்]|பங்கு (போட்டா[ல்]|போடு)|பகிர்ந்தா[ல்]|பிரி(ச்சு|த்து)[க்] (கொடு|குடு)[த்தா[ல்]]|பிரிச்சுக்கிட்டா)`;
  const object = `[${ACCUSATIVE}]`;
  const into = `(${SOCIATIVE}|${LOCATIVE}|${DATIVE}|[${DATIVE}] (மேல[்|ே]|மீது))`;
  const from = `(${ABLATIVE}|${LOCATIVE})`;
  const by = `(${INSTRUMENTAL}|${ACCUSATIVE} கொண்டு)`;
  const listEnd = `[${ACCUSATIVE}|${ALSO}|ஆகியவற்றை${DOUBLING}|(இந்த|ஆகிய) [இரண்டு] (எண்|எண்கள|நம்பர|நம்பர்கள)(ை|ையும்)${DOUBLING}]`;
  const double = `(${conjugateWeakVerb('இரட்டிப்பாக்க')}|டபுள் ${perform})`;
  const people = `((பேர|நண்பர்கள|பசங்கள|குழந்தைகள|ஆள)(்|ு|ுக்கு|ா|ாக|ும்)${DOUBLING}|[சம] (பங்கா[க]|பாகமா[க])|மாச(த்துக்கு|மா)|தவணையா)`;
  const each = '(ஆளுக்கு|தலைக்கு|தலா|ஒருத்தருக்கு|ஒருவருக்கு|ஒவ்வொருத்தருக்கும்|ஒவ்வொருவருக்கும்)';
  const counter = '(கிலோ|லிட்டர்|பீஸ்|பாக்கெட்|டிக்கெட்|பேனா|புத்தகம்)';
  return {
    'a+b': [
      `{a} ${into} {b} ${object} (${add}|${increase})`,
      `{a} ${ACCUSATIVE} {b} ${into} ${add}`,
      `{a} ${ALSO} {b} ${ALSO} [ஒண்ணா|ஒன்றாக] ${add}`,
      `{a} ${ACCUSATIVE} {b:amount} [${INSTRUMENTAL}] ${increase}`,
      `{a} ${ACCUSATIVE} {b} ${INSTRUMENTAL} ${add}`,
      `[அதனுடன்|இதனுடன்|அத்துடன்|அதோடு|இதோடு] {b} ${object} ${add}`,
      `{a:number} ${ALSO} {b:number} ${ALSO} [சேர்ந்தால்]`,
      `{a:number} {b:percent} (${add}|${increase})`,
      `{a} ${into} (இன்னும்|மேலும்|இன்னொரு|கூட) {b} ${object} ${add}`,
      `{a} (இருக்கு|இருந்தது|இருந்துச்சு) [இன்னும்] {b:number} (வந்தா[ல்]|கிடைச்சா|${add})`,
    ],
    'a−b': [
      `{a} ${from} {b} ${object} ${subtract}`,
      `{b} ${ACCUSATIVE} {a} ${from} ${subtract}`,
      `{a} ${ACCUSATIVE} {b:percent} ${subtract}`,
      `{a} ${ACCUSATIVE} {b} ${INSTRUMENTAL} ${subtract}`,
      `[(அ|இ)தி(லிருந்து|ல்)] {b} ${object} ${subtract}`,
      `{a:number} {b:percent} ${subtract}`,
      `{a} (இருக்கு|இருந்தது|இருந்துச்சு|இருந்தா|வச்சிருந்தேன்) [அதுல|அதில்] {b} ${object} ${subtract}`,
      `{a} (${from}|இருக்கு|இருந்தது|இருந்துச்சு) {b:number} (கொடு|குடு)(த்தா[ல்]|த்தேன்|த்துட்டா|த்துட்டேன்)`,
      `{a:number} (கொடு|குடு)(த்தா[ல்]|த்தேன்) [பில்|விலை] {b:number} [ஆச்சு|போக] [எவ்வளவு|எவ்ளோ] (மீதி|மிச்சம்|பாக்கி|பேலன்ஸ்|சில்லறை)`,
    ],
    'a×b': [
      `{a} ${ACCUSATIVE} {b} (${by}|${SOCIATIVE}) ${multiply}`,
      `{a} ${SOCIATIVE} {b} ${object} ${multiply}`,
      `{b} ${INSTRUMENTAL} {a} ${ACCUSATIVE} ${multiply}`,
      `{b} ${by} ${multiply}`,
      `{a} ${ALSO} {b} ${ALSO} ${multiply}`,
      `{a} ${ACCUSATIVE} {b:number} (மடங்கு|தடவை|முறை) (${perform}|${multiply}|ஆக்க(ு|ினா[ல்]))`,
      `[ஒரு] (${counter}|ஒண்ணு|ஒன்று) {a:number} [-ன்னா|-னா|என்றால்|வீதம்] {b:number} (${counter}|${DATIVE})`,
      `{a:number} வீதம் {b:number} [${counter}|${people}]`,
    ],
    'a÷b': [
      `{a} ${ACCUSATIVE} {b} (${by}|-(ஆக|ாக)${DOUBLING}|பேருக்கு${DOUBLING}|[சம] (பங்காக|பாகங்களாக)${DOUBLING}) ${divide}`,
      `{b} ${INSTRUMENTAL} {a} ${ACCUSATIVE} ${divide}`,
      `{b} ${by} ${divide}`,
      `{a} [${ACCUSATIVE}|-அ|ஆச்சு] {b:number} ${people} [சமமா[க]${DOUBLING}|சேர்ந்து] ${divide}`,
      `{a} [${ACCUSATIVE}|ஆச்சு] {b:number} ${people} [-ன்னா|-னா|என்றால்] ${each}`,
      `{b:number} ${people} {a} ${object} [சமமா[க]${DOUBLING}] ${divide}`,
      `{a} ${ACCUSATIVE} {b:number} (-ஆ|-ா) ${divide}`,
    ],
    a: [
      `{a:sum} ${listEnd} ${add}`,
      `{a:product} ${listEnd} ${multiply}`,
      `{a:sum} ${listEnd} (மொத்தம்|மொத்தமா|சேர்ந்தா[ல்]|சேர்ந்து|சேத்தா|டோட்டல் [${perform}])`,
    ],
    'a×2': [`{a} ${object} ${double}`, double],
    'a÷2': [
      `{a} ${ACCUSATIVE} ${conjugateWeakVerb('பாதியாக்க')}`,
      `{a} ${object} பாதியா[க]${DOUBLING} (${divide}|${perform}|${subtract})`,
    ],
    'a^2': `{a} ${ACCUSATIVE} (ஸ்கொயர்|வர்க்கம்) ${perform}`,
    'a×(1+b)': `{a} ${ACCUSATIVE} {b:fraction} ${increase}`,
  };
}

/** Returns the words that can stand before or after a calculation without changing it. */
function createDiscourseWords(): string[] {
  return [
    'ஆமா[ம்]|ஆங்|ஓ|அட|அடடா|ஐயோ|டேய்|ஏம்பா|ஏம்மா|ஏங்க|என்னங்க|சரி[ங்க]|சரியா[க]|கரெக்டா|அப்போ|அப்ப|அப்படின்னா|அப்புறம்|இப்ப[ோ]|அதாவது|வந்து|அது|இது|அந்த|சும்மா|தான்|மறுபடி[யும்]|திரும்ப|மீண்டும்|இன்னொரு (தடவை|முறை)|இன்னைக்கு|முதல்ல',
    'அண்ணா|அண்ணே|அக்கா|தம்பி|தங்கச்சி|அம்மா|அப்பா|ஐயா|அய்யா|மாமா|மச்சான்|மச்சி|மாப்ள|மாப்பிள்ளை|நண்பா|தோழா|தல|தலைவா|பாஸ்|ப்ரோ|சார்|மேடம்|கண்ணு|கண்ணா|செல்லம்|ராசா|தங்கம்|பாப்பா|கூகுள்|சிரி',
    'சாரி|தேங்க்ஸ்|டக்குனு|சட்டுனு|உடனே|வேகமா|சீக்கிரமா|மொத்தமா[க]|டோட்டல்|டோட்டலா|ஃபைனலா|கடைசியா',
    'பாரு[ங்க|ங்கள்]|பார்|பா[ர்]ப்போம்|பா[ர்]க்கலாம்|பா[ர்]த்து|கேளு[ங்க]|இரு[ங்க]|போட்டு|போடு[ங்க]|செக்|பண்ணி|பண்ணு[ங்க]|செஞ்சு|குடு[ங்க]|கொடுங்க|தாங்க|சொல்(றீங்களா|லுவியா|ல முடியுமா)|தெரிஞ்சுக்கணும்|தெரியல|தேவை|ஒரு (சந்தேகம்|டவுட்)',
  ];
}

export function createTamilTable(): WordTable {
  const bracket = `(அடைப்புக்குறி|அடைப்பு|பிராக்கெட்|ப்ராக்கெட்)[யை|ஐ]${DOUBLING}`;
  const ask = [
    conjugateWeakVerb('சொல்ல|கூற|காட்ட|கணக்கிட|கணக்கு போட|கால்குலேட் பண்ண'),
    conjugateStrongVerb('கண்டுபிடி|கணி|தீர்'),
    'கண்டறி[க|யவும்|ய|யுங்கள்|ந்து]|காட்டு|காண்பி[க்கவும்]',
    'சொல்|சொல்லேன்|சொல்(வாயா|வீர்களா|றியா|றீங்களா)|கணக்கிட்டு[ச்]|கணக்கு போட்டு|கணக்கு|காண்[க]|தா|தரவும்|கொடு|உதவு[ங்கள்]|உதவ',
    'முடியுமா|தெரியுமா|தெரிய|தெரிந்து கொள்ள|தெரியணும்|வேண்டும்|வேணும்|அறிய|விரும்புகிறேன்',
  ];
  const please = 'தயவு(செய்து|செஞ்சு)|ப்ளீஸ்|பிளீஸ்|கொஞ்சம்|சீக்கிரம்|எனக்கு[ச்|க்|த்]|எனக்காக';
  const answer = `(விடை[யை]|பதில்|பதிலை|மதிப்பு|மதிப்பை|முடிவு|முடிவை|ஆன்சர்|மொத்தம்)${DOUBLING}`;
  const howMuch = '(எவ்வளவு|எவ்ளோ|எவ்வளோ|எவ்ளவு|எத்தனை|என்ன|யாது)[ன்னு|னு|ங்க]|என்னவென்று|எவ்வளவென்று';
  return {
    decimalSeparator: 'dot',
    numbers: createNumbers(),
    operators: {
      add: 'கூட்டல்|பிளஸ்|ப்ளஸ்|கூட்டு|சக|plus',
      subtract: 'கழித்தல்|மைனஸ்|கழி|சய|minus',
      multiply: 'பெருக்கல்|பெருக்கு|(இன்|இண்)(டு|டூ|ட்டு)|டைம்ஸ்|முறை|தடவை|மடங்கு|தர|மல்டிப்ளை [பை]|into',
      divide: 'வகுத்தல்|வகு|பை|(டிவைடட்|டிவைடெட்|டிவைட்) [பை]|அரண',
    },
    openParentheses: `${bracket} [${conjugateStrongVerb('திற')}|திறந்து|திறப்பு|தொடக்கம்|ஆரம்பம்|ஓபன்|ஓப்பன்]|(திறந்த|ஓபன்|ஓப்பன்) ${bracket}`,
    closeParentheses: `${bracket} (${conjugateWeakVerb('மூட')}|மூடல்|முடிவு|க்ளோஸ்|குளோஸ்)|(மூடிய|மூடு|க்ளோஸ்|குளோஸ்) ${bracket}`,
    terms: createTerms(),
    commands: createCommands(),
    connectors: `பிறகு|பின்[னர்|பு]|அப்புறம்|அடுத்து|மேலும்|இப்போது|(அதை|இதை|அதனை|இதனை|விடையை|முடிவை|மொத்தத்தை)${DOUBLING}|வரும்`,
    listJoiners: `மற்றும்|${ALSO}`,
    articles: 'எண்',
    currencies: { '₹': 'ரூபாய[்]|ரூபா|ரூவா[ய்]|ரூ|ருபாய்|rs|(எவ்வளவு|எத்தனை) ரூபா[ய்]', $: 'டாலர[்]' },
    remainderWords: 'மீதி|மீதம்|மிச்சம்|மிஞ்சும்|பாக்கி|பேலன்ஸ்',
    fillers: 'ம்ம்|ம்ம்ம்|ஹ்ம்ம்|உம்ம்|அதாவது|கொஞ்சம்|ப்ளீஸ்',
    leadIns: [
      `வணக்கம்|ஹலோ|ஹாய்|ஹே|ஏய்|சரி|ஓகே|இப்போது|இப்போ|கால்குலேட்டர்|நான்|நீ|நீங்கள்|உன்னால்|உங்களால்|உனக்கு|உங்களுக்கு|இந்த${DOUBLING}|(கணக்க|சமன்பாட்ட)(ை|ின்|ுக்கு|ுக்கான|ிற்கான)${DOUBLING}|(பிரச்சனை|கேள்வி)(க்கு|க்கான|யின்)|ஒரு (கணக்கு|கேள்வி)`,
      please,
      answer,
      howMuch,
      ...ask,
      ...createDiscourseWords(),
      'என்|என்னோட|எங்க|நம்ம|என்கிட்ட|என்னிடம்|கையில|கையில்|மொத்த|அசல்|ஒரு (நிமிஷம்|நிமிடம்)',
      `[ஒரு] ${GOODS}`,
      'ஆச்சு|ஆகும்|ஆகுது|வரும்|வருது|கிடைக்கும்|இருக்கும்|ஒருக்கா|ஒரு (தடவை|வாட்டி)',
    ],
    closings: [
      'என்பது|என்பதன்|என்பதை[க்|ச்]|என்றால்|என்று[ச்|க்]|என[ச்|க்]|-ன்னா|-னா|-ன்னு|-னு|சமம்|ஈக்வல்[ஸ்] [டு]|எதற்கு[ச்]|இதன்|இதற்கு|அது',
      'வரும்|வருது|வருகிறது|ஆகும்|ஆகுது|ஆச்சு|கிடைக்கும்|கிடைப்பது|இருக்கும்|விலை|செய்தால்|பண்ணா|பண்ணினால்|போட்டால்|நன்றி',
      ACCUSATIVE,
      GENITIVE,
      `${DATIVE}|-(க்கான|ுக்கான)`,
      please,
      answer,
      howMuch,
      ...ask,
      ...createDiscourseWords(),
      '-டா|-டி|-ப்பா|-பா|-ம்மா|-மா|-ங்க|-ய்யா|-யா|எம்புட்டு|எம்மாம்|எவ்வளவாகும்|என்னாகும்|என்னாச்சு|எத்தன|என்னது|(எவ்வளவு|எத்தனை) ரூபா[ய்]',
      'வருதா|வந்தது|வந்துச்சு|வரணும்|வருமா|ஆகுமா|ஆவும்|ஆகிறது|ஆயிடும்|இருக்கு|கிடைக்குது|(கட்ட|தர|கொடுக்க|குடுக்க)(ணும்| வேண்டும்)|தொகை|புது|புதிய|சம்பளம்|பில்|பங்கு',
      'ஆளுக்கு|தலைக்கு|தலா|ஒருத்தருக்கு|ஒருவருக்கு|ஒரு ஆளுக்கு|ஒவ்வொருத்தருக்கும்|ஒவ்வொருவருக்கும்',
    ],
    examples: [
      { category: 'basic', transcript: '12 பெருக்கல் 7', expression: '12×7' },
      { category: 'basic', transcript: '250 இலிருந்து 18 ஐக் கழி', expression: '250−18' },
      { category: 'basic', transcript: 'மூன்று லட்சத்தை 12 ஆல் வகு', expression: '300000÷12' },
      { category: 'decimal', transcript: '19 புள்ளி 9 பெருக்கல் 3', expression: '19.9×3' },
      { category: 'percent', transcript: '80 இல் 15 சதவீதம்', expression: '80×15%' },
      { category: 'percent', transcript: '200 கூட்டல் 10 சதவீதம்', expression: '200+10%' },
      { category: 'percent', transcript: '600 இல் 25 சதவீதம் தள்ளுபடி', expression: '600−25%' },
      { category: 'power', transcript: '9 இன் வர்க்கம்', expression: '9^2' },
      { category: 'power', transcript: '2 இன் அடுக்கு 16', expression: '2^16' },
      { category: 'root', transcript: '169 இன் வர்க்கமூலம்', expression: '√169' },
      { category: 'fraction', transcript: '90 இல் மூன்றில் இரண்டு பங்கு', expression: '90×2÷3' },
      { category: 'fraction', transcript: 'இரண்டரை பெருக்கல் 8', expression: '2.5×8' },
      {
        category: 'parentheses',
        transcript: 'அடைப்புக்குறி திற 4 கூட்டல் 5 அடைப்புக்குறி மூடு பெருக்கல் 3',
        expression: '(4+5)×3',
      },
      { category: 'continuation', transcript: 'பெருக்கல் 4', expression: '×4' },
      { category: 'continuation', transcript: 'அதை 2 ஆல் வகு', expression: '÷2' },
    ],
    contextualStrings: [
      'கூட்டல்',
      'கழித்தல்',
      'பெருக்கல்',
      'வகுத்தல்',
      'பிளஸ்',
      'மைனஸ்',
      'கூட்டு',
      'கழி',
      'பெருக்கு',
      'வகு',
      'புள்ளி',
      'சதவீதம்',
      'தள்ளுபடி',
      'வர்க்கம்',
      'கனம்',
      'அடுக்கு',
      'வர்க்கமூலம்',
      'கனமூலம்',
      'பாதி',
      'மடங்கு',
      'அடைப்புக்குறி திற',
      'அடைப்புக்குறி மூடு',
      'சமம்',
    ],
    speech: {
      negative: 'மைனஸ் {value}',
      approximate: 'சுமார் {value}',
      decimal: '{integer} புள்ளி {fraction}',
      longNumber: '{digits} எனத் தொடங்கும் {count} இலக்க எண்',
    },
  };
}
