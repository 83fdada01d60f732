import { appendEndings, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// Hamza and vowel signs do not matter, and ة matches ه, so مئة also matches مية and ميه.
const HUNDRED = '(مائة|مئة|ماية)';
const AND = 'و-';
const OF = '(ل-|لل-|من|بتاع|حق|تبع)';
const BY = '(في|ب-)';
const TAX = '[ال](ضريبة|بقشيش|إكرامية|فائدة|عمولة|ربح)';
const COMMA_REGIONS = ['DZ', 'MA', 'TN'];

/** Standard forms in each gender and case, with Egyptian, Levantine, Gulf and Maghrebi ones. */
function createNumbers(): NumberTable {
  const unitStems = {
    3: 'ثلاث|تلات',
    4: 'أربع',
    5: 'خمس',
    6: 'ست',
    7: 'سبع',
    8: 'ثمان[ي]|تمان[ي]',
    9: 'تسع',
  };
  const shortUnitStems = mergeForms(unitStems, { 3: 'ثلث|تلت', 8: 'ثمن|تمن' });
  const teenStems = {
    13: 'ثلاث|تلات|ثلث|تلت|ثلا|تلا|ثل|تل',
    14: 'أربع|أربعا',
    15: 'خمس',
    16: 'ست|س',
    17: 'سبع|سبعا',
    18: 'ثمان[ي]|تمان[ي]|ثمن|تمن',
    19: 'تسع|تسعا',
  };
  const tensStems = {
    20: 'عشر',
    30: 'ثلاث|تلات',
    40: 'أربع',
    50: 'خمس',
    60: 'ست',
    70: 'سبع',
    80: 'ثمان|تمان',
    90: 'تسع',
  };
  const hundredsStems = Object.fromEntries(
    Object.entries(shortUnitStems).map(([value, stems]) => [Number(value) * 100, stems]),
  );
  const dual = '(ان|ين)';
  return {
    cardinals: mergeForms(
      appendEndings(unitStems, '[ة|ا]'),
      appendEndings(teenStems, '[ة] عشر[ة]|(ط|ت)(عش|اش)[ر]'),
      appendEndings(tensStems, 'ون|ين'),
      appendEndings(hundredsStems, `${HUNDRED}|ميت`),
      {
        0: 'صفر[ا]|زيرو',
        1: 'واحد[ة|ا]|وحدة|إحدى|أحد',
        2: `اثن[ت]${dual}|اتنين|[ا]ثنتين|[ا]تنتين|ثنين|تنين|جوج`,
        10: 'عشر[ة|ا]',
        11: '(أحد|إحدى) عشر[ة]|[إ]حد(عش|اش)[ر]|إيدعش',
        12: 'اثن[ت](ا|ي) عشر[ة]|[ا](ثن|تن|طن)(عش|اش)[ر]',
        200: `(مائت|مئت)(${dual}|ا|ي)|متين`,
        400: 'ربع(مية|ميت)',
        2000: `ألف${dual}|ألفي`,
        3000: 'تلت (تلاف|آلاف)',
        2e6: `مليون${dual}`,
        2e9: `(مليار|بليون)${dual}`,
        2e12: `تر[ي]ليون${dual}`,
      },
    ),
    scales: {
      100: `${HUNDRED}|ميت`,
      1000: 'ألف[ا]|آلاف|تلاف|تالاف|ألوف',
      1e6: 'مليون[ا]|ملايين',
      1e9: '(مليار|بليون)[ا|ات]|بلايين|ملايير',
      1e12: 'تر[ي]ليون[ا|ات]',
      1e15: 'كوادريليون[ا|ات]',
    },
    tensOrder: 'unitsFirst',
    tensJoiners: AND,
    scaleJoiners: AND,
    decimalPoints: 'فاصل[ة]|نقطة|بوينت|علامة [عشرية]|فاصلة عشرية|فارزة',
    negativeSigns: 'سالب|ناقص|ماينس',
    ordinals: appendEndings(
      {
        2: 'الثاني',
        3: 'الثالث|التالت',
        4: 'الرابع',
        5: 'الخامس',
        6: 'السادس',
        7: 'السابع',
        8: 'الثامن',
        9: 'التاسع',
        10: 'العاشر',
      },
      '[ة]',
    ),
    denominators: {
      2: 'أنصاف',
      3: 'أثلاث',
      4: 'أرباع|ترباع',
      5: 'أخماس',
      6: 'أسداس',
      7: 'أسباع',
      8: 'أثمان|أتمان',
      9: 'أتساع',
      10: 'أعشار',
    },
    // خمس, سبع, تسع and عشر are fractions only before a definite number; see the terms.
    fractions: {
      '1/2': 'نصف|نص',
      '1/3': 'ثلث|تلت',
      '2/3': `(ثلث|تلت)(${dual}|ا|ي)`,
      '1/4': 'ربع',
      '3/4': 'تلت (أرباع|ترباع)',
      '1/6': 'سدس',
      '1/8': 'ثمن',
      '2/5': 'خمسان',
    },
    mixedNumberJoiners: AND,
    minimumFractionalScale: 1000,
  };
}

function createTerms(): PatternsByFormula {
  const power = '[ال|لل|ب](أس|قوة)';
  const raised = '[مرفوع[ة|ا]] [إلى]';
  const discount = '[ال](خصم|تخفيض|حسم)';
  const numbers = '[العددين|الرقمين|الأعداد|الأرقام]';
  return {
    'a^2': [`{a} [ال|لل|بال](تربيع|مربع)`, `(مربع|تربيع) {a}`],
    'a^3': [`{a} [ال|لل|بال](تكعيب|مكعب)`, `(مكعب|تكعيب) {a}`],
    'a^b': [
      `{a} ${raised} ${power} {b}`,
      `{a} ${raised} ${power} {b:ordinal}`,
      '{a} مرفوع[ة|ا] (إلى|ل-) {b}',
      `القوة {b:ordinal} ${OF} {a}`,
    ],
    '√a': `[ال](جذر|جزر) [[ال]تربيعي] [${OF}] {a}`,
    '3√a': `[ال](جذر|جزر) [ال]تكعيبي [${OF}] {a}`,
    'b√a': `[ال](جذر|جزر) [من الدرجة] {b:ordinal} [${OF}] {a}`,
    'a%': `{a} (في ال|فال|بال|ب ال)(${HUNDRED}|100)`,
    'a+b÷10': `{a:number} ${AND} {b:number} من عشرة`,
    'a+b÷100': `{a:number} ${AND} {b:number} من ${HUNDRED}`,
    'a+b÷1000': `{a:number} ${AND} {b:number} من ألف`,
    'a×b': [
      `{a:percent} ${OF} [أصل|مبلغ|قيمة] {b}`,
      `{a:fraction} [من] {b}`,
      '{a:number} (أضعاف|أمثال) {b}',
      `${TAX} {a:percent} (على|من) {b}`,
      `{a:percent} ${TAX} (على|من) {b}`,
      `(جداء|ضرب) ${numbers} {a} ${BY} {b}`,
    ],
    'a+b': [
      `{a} (مع|بعد|ب-) [إضافة] (زيادة|${TAX}) [بنسبة] {b:percent}`,
      `{a} مع {b:percent} (زيادة|${TAX})`,
      '{a} بعد إضافة {b}',
      'زيادة {b} على {a}',
      '{b:percent} زيادة (على|عن) {a}',
      `(مجموع|جمع) ${numbers} {a} مع {b}`,
    ],
    'a−b': [
      `[ال]فرق [ما] بين ${numbers} {a} ${AND} [بين] {b}`,
      `{a} [مع|بعد|ب-|عليه[ا]|ناقص] ${discount} [بنسبة] {b:percent}`,
      `${discount} [بنسبة] {b:percent} (من|على) {a}`,
      `{b:percent} ${discount} (من|على) {a}`,
      `{a} (مع|بعد|ناقص) {b:percent} ${discount}`,
      'طرح {b} من {a}',
    ],
    'a÷b': `[خارج] (قسمة|تقسيم) {a} على {b}`,
    a: [
      `(مجموع|جمع|إجمالي) ${numbers} {a:sum}`,
      `(جداء|ضرب) ${numbers} {a:product}`,
      `{a:percent} ${TAX}`,
      `${TAX} {a:percent}`,
    ],
    '(a+b)÷2': `(متوسط|معدل) ${numbers} {a} ${AND} {b}`,
    'a×2': ['(ضعف|ضعفي|ضعفين|مثلي|دبل) {a}', '{a} [في] مرتين'],
    'a÷5': 'خمس ال- {a}',
    'a÷7': 'سبع ال- {a}',
    'a÷9': 'تسع ال- {a}',
    'a÷10': 'عشر ال- {a}',
    '1÷a': 'مقلوب {a}',
  };
}

/** Returns the imperative, present and past forms of the verbs with the `roots`, such as قسم. */
function conjugateVerb(roots: string): string {
  return `((ا|ت|ن)(${roots})[ي|وا]|(${roots})(نا|ت))[لي]`;
}

function createCommands(): PatternsByFormula {
  const it = '[-ه|-ها|-هم|الناتج|النتيجة|المجموع|الكل|ذلك|هذا]';
  const sum = `(${conjugateVerb('جمع')}|بجمع)`;
  const add = `(أضف[نا|ت]|[أ|ت|ن]ضيف[ي]|ضف[نا|ت]|زد[نا|ت]|(زود|زيد)[ي|نا|ت]|[ب]إضافة)`;
  const subtract = `(${conjugateVerb('طرح|نقص|خصم|حذف')}|نقص|شيل|شلنا|بطرح)`;
  const multiply = `(${conjugateVerb('ضرب')}|بضرب)`;
  const divide = `(${conjugateVerb('قسم')}|قسم|وزع|بقسمة)`;
  const raise = conjugateVerb('رفع');
  const to = '(إلى|على|مع|ل-|لل-)';
  // After a division these words ask for the remainder, so they are not among the closings.
  const remains = '([كم|كام] (يتبقى|[ال]باقي|المتبقي))';
  const byAmount = '(بمقدار|ب-)';
  return {
    'a+b': [
      `(${add}|${sum}) {b} ${to} {a}`,
      `${add} [عليه[ا|م]|إليه[ا]|له[ا]] {b} [${to} (الناتج|النتيجة)]`,
      `${sum} (عليه[ا|م]|معه[ا]|إليه[ا]) {b}`,
      `(${add}|${raise}) {a} ${byAmount} {b}`,
      `(${add}|${raise}) {a} بنسبة {b:percent}`,
      `{a} مضاف[ا|ة] (إليه[ا]|له[ا]) {b}`,
      `{a} (بزيادة|زيادة) {b}`,
      `(كم|كام|ما|ماذا) [يساوي|هو] {a:number} ${AND} {b:number}`,
      `{a:number} ${AND} {b:number} (كم|كام|[ي|ت]ساوي)`,
    ],
    'a−b': [
      `${subtract} {b} من {a}`,
      `${remains} [إذا|لو|عند|بعد|من] (${subtract}|طرح) {b} من {a}`,
      `${subtract} {b} من {a:operand} ${remains}`,
      `{a} ناقص {b:operand} ${remains}`,
      `${remains} [من] {a} ناقص {b}`,
      `${subtract} [منه[ا|م]] {b} [من (الناتج|النتيجة)]`,
      `${subtract} من {a:number} {b}`,
      `(${subtract}|قلل|خفض) {a} ${byAmount} {b}`,
      `(${subtract}|قلل|خفض) {a} بنسبة {b:percent}`,
      '{a} (مطروح|مخصوم|منقوص)[ا|ة] منه[ا] {b}',
      '{b} مطروح[ا|ة] من {a}',
    ],
    'a×b': [`${multiply} {a} (${BY}|مع) {b}`, `${multiply} ${it} ${BY} {b}`],
    'a÷b': [
      `${divide} {a} (على|ع) {b} [أشخاص|أجزاء]`,
      `${divide} {a} إلى {b} (أجزاء|أقسام)`,
      `${divide} ${it} على {b}`,
    ],
    a: [`(${sum}|${add}) [العددين|الأعداد] {a:sum}`, `${multiply} {a:product}`],
    'a^b': [
      `${raise} {a} [إلى] [ال|لل](أس|قوة) {b}`,
      `${raise} {a} [إلى] [ال|لل](أس|قوة) {b:ordinal}`,
      `${raise} ${it} [إلى] [ال|لل](أس|قوة) {b}`,
    ],
    'a×2': ['ضاعف {a}', `ضاعف ${it}`],
    'a÷b×100': `(كم|ما [هي]) [ال]نسبة المئوية ${OF} {a} من {b}`,
  };
}

export function createArabicTable(region: string): WordTable {
  const bracket = '[ال]قوس[ا]';
  const howMuch =
    '[ب](كم|كام)|[أ|ق]ديش|قديه|قد (إيه|إيش)|[ب]شحال|[ب]قداش|شكد|شقد|چم|ما[ذا]|إيه|إيش|إش|شو|وش|شنو|شنهو|واش';
  const equals = '[ب|ح|ه|س][ي|ت](ساوي|طلع|كون|صير|بقى|عمل|عطي|عادل)|ساوي|يصبح|هو|هي';
  const answer = '[ال](ناتج|نتيجة|حاصل|جواب|إجابة|حل|قيمة)|المجموع|الإجمالي';
  const please =
    '(من فضلك|لو سمحت[ي]|إذا سمحت|رجاء|أرجوك|بليز|عفاك|بالله [عليك]|بسرعة|بالضبط|الآن|لي|لنا|يا ترى)';
  const ask =
    '((ا|ت|ن)حسب[ي]|[ت]حل|[ت](قل|قول)[ي])[لي|ها|ه]|قلي|[ت](أخبر|خبر|أعط|عط)[ي]ني|أوجد|جد|هات|اديني';
  return {
    decimalSeparator: COMMA_REGIONS.includes(region) ? 'comma' : 'dot',
    numbers: createNumbers(),
    operators: {
      add: 'زائد[ا]|زيد|بلس|بلاس|جمع|مع',
      subtract: 'ناقص[ا]|نائص|ماينس|ماينص|طرح',
      multiply: `في|ضرب [في]|مضروب[ا|ة] ${BY}|مرات|مرة`,
      divide: 'على|(قسمة|تقسيم|قسم|مقسوم[ا|ة]) [على]',
    },
    openParentheses: `[افتح|فتح|نفتح|بداية] ${bracket}|${bracket} مفتوح|بين قوسين`,
    closeParentheses: `(أغلق|إغلاق|غلق|نغلق|[ا|ن]قفل|سكر|نهاية) ${bracket}|${bracket} مغلق`,
    terms: createTerms(),
    commands: createCommands(),
    connectors: `${AND}|ثم|بعدين|بعدها|بعد (ذلك|كده)|الكل|كله|الناتج|النتيجة|المجموع`,
    listJoiners: AND,
    articles: 'ال-|[ال](عدد|رقم)',
    currencies: {
      $: 'دولار[ا|ات]',
      '€': 'يورو',
      SAR: 'ريال[ا|ات]',
      '£': 'جنيه[ا|ات]',
      AED: 'درهم[ا]|دراهم',
      KWD: 'دينار[ا]|دنانير',
      LBP: 'ليرة|ليرات',
    },
    leadIns: [
      'مرحبا|أهلا|السلام عليكم|طيب|طب|حسنا|أوكي|يلا|عفوا|[يا] [آلة] حاسبة|[عندي] سؤال|إذا|لو|لما|عند[ما]|أن|ماهو|ماهي',
      'هل|ممكن|يمكن[ك|ني]|تستطيع|بإمكانك|[ب]تقدر|فيك|[ب]تعرف|تعلم|أريد[ك]|أود|أحتاج [إلى]|(ما|ماذا) الذي|[ي|ت]ساوي(ه|ها)|أرغب في|(عايز|عاوز)[ة|ك]|بدي|أبغى|أبي|ودي|بغيت|أعرف|نعرف|معرفة|أسأل[ك]',
      '[ال](إجابة|جواب) (على|عن|ل-)|[ال]حل ل-|كيف|لهذه|هذا|[ال](سؤال|مشكلة)',
      '[ت]ساعدني [في]|قم|قمت|قمنا|[ب]حساب|[ال](عملية|مسألة|معادلة) [الحسابية] [التالية]|هذه',
      howMuch,
      equals,
      answer,
      please,
      ask,
    ],
    closings: ['شكرا [لك]|وشكرا|فكم|فما|يعني|تقريبا', howMuch, equals, answer, please, ask],
    examples: [
      { category: 'basic', transcript: '12 ضرب 7', expression: '12×7' },
      { category: 'basic', transcript: 'اطرح 18 من 250', expression: '250−18' },
      { category: 'basic', transcript: 'كم يساوي 3 ملايين على 12', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 فاصلة 9 ضرب 3', expression: '19.9×3' },
      { category: 'percent', transcript: '15 بالمئة من 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 زائد 10 بالمئة', expression: '200+10%' },
      { category: 'percent', transcript: 'خصم 25 بالمئة من 60', expression: '60−25%' },
      { category: 'power', transcript: '9 تربيع', expression: '9^2' },
      { category: 'power', transcript: '2 أس 16', expression: '2^16' },
      { category: 'root', transcript: 'الجذر التربيعي للعدد 169', expression: '√169' },
      { category: 'fraction', transcript: 'ثلاثة أرباع 80', expression: '3÷4×80' },
      { category: 'fraction', transcript: 'اثنان ونصف ضرب 8', expression: '2.5×8' },
      {
        category: 'parentheses',
        transcript: 'افتح قوس 4 زائد 5 أغلق القوس ضرب 3',
        expression: '(4+5)×3',
      },
      { category: 'continuation', transcript: 'ضرب 4', expression: '×4' },
      { category: 'continuation', transcript: 'اقسم الناتج على 2', expression: '÷2' },
    ],
    contextualStrings: [
      'زائد',
      'ناقص',
      'ضرب',
      'تقسيم',
      'مقسوم على',
      'فاصلة',
      'سالب',
      'بالمئة',
      'خصم',
      'تربيع',
      'تكعيب',
      'أس',
      'الجذر التربيعي',
      'الجذر التكعيبي',
      'افتح قوس',
      'أغلق القوس',
      'اجمع',
      'اطرح',
      'اضرب',
      'اقسم',
      'نصف',
      'ضعف',
      'يساوي',
    ],
    speech: {
      negative: 'سالب {value}',
      approximate: '{value} تقريبًا',
      decimal: '{integer} فاصلة {fraction}',
      longNumber: 'عدد خاناته {count}، ويبدأ بالأرقام {digits}',
    },
  };
}
