import { appendEndings, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// Hamza and vowel signs do not matter, and ة matches ه, so مئة also matches مية and ميه.
const HUNDRED = '(مائة|مئة|ماية)';
const AND = 'و-';
const OF = '(ل-|لل-|من|بتاع|حق|تبع)';
const BY = '(في|ب-)';
const TAX =
  '([ال]ضريبة [[ال]قيمة [ال]مضافة]|[ال](بقشيش|بخشيش|إكرامية|فائدة|فايدة|عمولة|ربح|مكسب|خدمة|علاوة))';
const DISCOUNT = '[ال|ب](خصم|تخفيض|حسم|تنزيل)';
const HOW_MUCH =
  '([ب](كم|كام)|[أ|ق]ديش|قديه|قد (إيه|إيش)|[ب]شحال|[ب]قداش|[إ|ا]شكد|شقد|شگد|چم|جم|ما[ذا]|إيه|إيش|إش|شو|وش|شنو|شنهو|واش)';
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
    // Not فلس, which is a thousandth of a dinar.
    currencySubunits: 'هلل(ة|ات)|قرش[ا]|قروش|سنت[ا|ات]|سنتيم[ا|ات]',
    minimumFractionalScale: 1000,
  };
}

function createTerms(): PatternsByFormula {
  const power = '[ال|لل|ب](أس|قوة)';
  const raised = '[مرفوع[ة|ا]] [إلى]';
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
      `{a:percent} ${OF} [أصل] {b}`,
      `{a:fraction} [من] {b}`,
      '{a:number} (أضعاف|أمثال) {b}',
      '{a:number} (قطع[ة]|حب(ة|ات)|علب[ة]|تذاكر|كراتين) ([ال]واحد[ة]|كل (واحدة|وحدة|قطعة|حبة)|[ال](قطعة|حبة)|سعر الواحدة) [ب-] {b:number}',
      `${TAX} {a:percent} (على|من) {b}`,
      `(قيمة|مبلغ|مقدار) ${DISCOUNT} {a:percent} (على|من) {b}`,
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
      `{a} [مع|بعد|ب-|عليه[ا]|ناقص] ${DISCOUNT} [بنسبة] {b:percent}`,
      `${DISCOUNT} [بنسبة] {b:percent} (من|على) {a}`,
      `{b:percent} ${DISCOUNT} (من|على) {a}`,
      `{a} (مع|بعد|ناقص) {b:percent} ${DISCOUNT}`,
      'طرح {b} من {a}',
    ],
    '|a−b|': `[ال]فرق [ما] بين ${numbers} {a} ${AND} [بين] {b}`,
    'a÷b': `[خارج] (قسمة|تقسيم) {a} على {b}`,
    a: [
      'بين قوسين {a:sum} [(أغلق|[ا]قفل|سكر) [ال]قوس]',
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
    'a×12': '{a:number} (درزن|درازن|دزينة|دزينات|دستة|دست|دستات)',
    '12': 'درزن|دزينة|دستة',
    '6': '(نص|نصف) (درزن|دزينة|دستة)',
    '1÷a': 'مقلوب {a}',
  };
}

/** Returns the imperative, present and past forms of the verbs with the `roots`, such as قسم. */
function conjugateVerb(roots: string): string {
  return `((ا|ت|ن)(${roots})[ي|وا]|(${roots})(نا|ت))[لي]`;
}

function createVerbs(): Record<'add' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: '((أضف[نا|ت]|[أ|ت|ن]ضيف[ي]|ضف[نا|ت]|زد[نا|ت]|[أ|ت|ن](زود|زيد)[ي|نا|ت]|حط[ي|يت|ينا])[لي]|[ب]إضافة)',
    subtract: `(${conjugateVerb('طرح|نقص|خصم|حذف|حسم|نزل')}|(نقص|نزل|[أ|ت|ن]شيل)[ي][لي]|شل(نا|ت)|بطرح)`,
    multiply: `(${conjugateVerb('ضرب')}|بضرب)`,
    divide: `(${conjugateVerb('قسم|وزع')}|(قسم|وزع)[ي][لي]|بقسمة)`,
  };
}

function createCommands(): PatternsByFormula {
  const { add, subtract, multiply, divide } = createVerbs();
  const it = '[-ه|-ها|-هم|الناتج|النتيجة|المجموع|الكل|ذلك|هذا]';
  const sum = `(${conjugateVerb('جمع')}|بجمع)`;
  const raise = conjugateVerb('رفع');
  const to = '(إلى|على|ع|فوق|مع|ل-|لل-)';
  const byAmount = '(بمقدار|ب-)';
  return {
    'a+b': [
      `(${add}|${sum}) {b} ${to} {a}`,
      `${add} [عليه[ا|م]|فوقه[ا|م]|إليه[ا]|له[ا]] {b} [${to} (الناتج|النتيجة)]`,
      `${sum} (عليه[ا|م]|معه[ا]|إليه[ا]) {b}`,
      `(${add}|${raise}) {a} ${byAmount} {b:amount}`,
      `(${add}|${raise}) {a} بنسبة {b:percent}`,
      `{a} مضاف[ا|ة] (إليه[ا]|له[ا]) {b}`,
      `{a} (بزيادة|زيادة) {b}`,
      `${HOW_MUCH} [يساوي|هو|يطلع[وا]|يصير] {a:number} ${AND} {b:number}`,
      `{a:number} ${AND} {b:number} (${HOW_MUCH}|[ي|ت]ساوي|مع بعض|سوا|يطلع[وا]|يبق(ى|وا)|يعمل[وا])`,
      `{a} ${AND} (عليه[ا|م]|فوقه[ا|م]|كمان) {b}`,
      `${add} على {a:number} {b}`,
    ],
    'a−b': [
      `${subtract} {b} من {a}`,
      `(عند|بعد|من) طرح {b} من {a}`,
      'من {a} (ناقص|بعد طرح) {b}',
      `${subtract} [منه[ا|م]] {b} [من (الناتج|النتيجة)]`,
      `${subtract} من {a:number} {b}`,
      `(${subtract}|قلل|خفض) {a} ${byAmount} {b:amount}`,
      `(${subtract}|قلل|خفض) {a} بنسبة {b:percent}`,
      '{a} (مطروح|مخصوم|منقوص)[ا|ة] منه[ا] {b}',
      '{b} مطروح[ا|ة] من {a}',
    ],
    'a×b': [
      `${multiply} {a} (${BY}|مع) {b}`,
      `${multiply} ${it} ${BY} {b}`,
      '{a:number} ب- {b:number}',
    ],
    'a÷b': [
      `${divide} {a} (على|ع) {b} [أشخاص|أجزاء]`,
      `${divide} {a} إلى {b} (أجزاء|أقسام)`,
      `${divide} ${it} على {b}`,
      '(كم|كام) مرة [يوجد|يدخل|يتكرر|تدخل] {b} في {a}',
      '{a} فيه[ا] (كم|كام) {b:number}',
    ],
    a: [`(${sum}|${add}) [العددين|الأعداد] {a:sum}`, `${multiply} {a:product}`],
    'a^b': [
      `${raise} {a} [إلى] [ال|لل](أس|قوة) {b}`,
      `${raise} {a} [إلى] [ال|لل](أس|قوة) {b:ordinal}`,
      `${raise} ${it} [إلى] [ال|لل](أس|قوة) {b}`,
    ],
    'a×(1+b)': `(${add}|${raise}) {a} ${byAmount} [ال-] {b:fraction}`,
    'a×(1−b)': `(${subtract}|قلل|خفض) {a} ${byAmount} [ال-] {b:fraction}`,
    'a×2': ['ضاعف {a}', `ضاعف ${it}`],
    'a÷b×100': `(كم|ما [هي]) [ال]نسبة المئوية ${OF} {a} من {b}`,
  };
}

/** Prices, shared bills and short narratives: "معي 500 صرفت منها 120". */
function createMoneyCommands(): PatternsByFormula {
  const { add, subtract, divide } = createVerbs();
  const then = `[${AND}|[و](لو|إذا|بعدين)|ثم]`;
  const question = `[${HOW_MUCH} [[ي|ت](صير|طلع|كون|بقى|صبح)]]`;
  const ofThem = '[منه[ا|م|ن]]';
  const spend = '((صرف|دفع|أنفق|خسر|سحب|سلف)(ت|نا)|[أ]عطيت|اديت|راح[ت]|اشتريت ب-|خذيت|[أ](خذ|خد)ت)';
  const rise = '(زاد|ازداد|ارتفع|غلي)[ت]';
  const fall = '(نزل|انخفض|رخص|نقص)[ت]';
  const people = '(أشخاص|شخص[ا]|أنفار|نفر|أفراد|ناس|عيال|أولاد|أصحاب|أقساط)';
  const withIt = '(مع|بعد|ب-|[و](عليه[ا|م]|فيه[ا])|و-)';
  return {
    // A bill and a payment leave either change or a debt.
    '|a−b|': `[ال](حساب|فاتورة|سعر[ه|ها]) {a} ${then} ${spend} ${ofThem} {b}`,
    'a−b': [
      `{a} ${then} ${spend} ${ofThem} {b:operand} ${ofThem}`,
      `${spend} {b} من [أصل] {a}`,
      `من {a} [لو|إذا|بعد [ما]] (${spend}|${subtract}) ${ofThem} {b}`,
      `{a} ${question} [${withIt}] ${DISCOUNT} [بنسبة] {b:percent}`,
      `{a} ${question} [${withIt}] {b:percent} ${DISCOUNT}`,
      `{a} ${then} ${fall} [بنسبة|ب-] {b:percent}`,
      `${fall} {a} [بنسبة|ب-] {b:percent}`,
      `(${subtract}|اعمل[لي]|سوي[لي]) ${DISCOUNT} {b:percent} (من|على) {a}`,
      `(${subtract}|اعمل[لي]|سوي[لي]) {b:percent} ${DISCOUNT} (من|على) {a}`,
      `${subtract} {b:percent} ${TAX} من {a}`,
      `${subtract} ${TAX} {b:percent} من {a}`,
    ],
    'a+b': [
      `{a} ${then} (أخذت (كمان|فوقه[ا|م])|جاني|جالي|كسبت|ربحت|استلمت|قبضت) [كمان] {b}`,
      `{a} ${question} ${withIt} [إضافة] (${TAX}|[ال]زيادة) [بنسبة] {b:percent}`,
      `{a} ${question} ${withIt} [إضافة] {b:percent} (${TAX}|زيادة)`,
      `{a} ${then} ${rise} [بنسبة|ب-] {b:percent}`,
      `${rise} {a} [بنسبة|ب-] {b:percent}`,
      `${add} ${TAX} {b:percent} (على|إلى|ل-) {a}`,
      `${add} {b:percent} ${TAX} (على|إلى|ل-) {a}`,
    ],
    'a÷b': [
      `{a} [${divide}|[ن]قسم(ها|هم|ه)|مقسوم[ة]|تقسيم] (على|بين) {b:number} ${people}`,
      `${divide} {a} (على|بين) {b:number} ${people}`,
      `{a} [ن]قسم(ها|هم|ه|ناها|ناهم) على {b}`,
      `{a} [${AND}] (إحنا|نحن|حنا) {b:number} [${people}] [${HOW_MUCH}] [يدفع|على|نصيب] كل (واحد|شخص)`,
    ],
  };
}

/** Words that can stand on either side of the calculation, in standard Arabic and the dialects. */
function createConversationWords(): string[] {
  return [
    // Greetings, interjections and discourse particles.
    'مرحبا|أهلا|أهلين|هلا|هاي|ألو|سلام|السلام عليكم|(صباح|مساء) الخير|طيب|طب|حسنا|أوكي|تمام|ماشي|زين|خلاص|واخا|باهي|أيوه|نعم|آه',
    'يلا|يالله|يعني|بقى|بقا|بس|فقط|كده|كدا|هيك|عاد|إذن|والله|المهم|على فكرة|بالمناسبة|صحيح|ترى|يا ترى|معلش|لحظة|استنى|اصبر|اسمع[ي|ني]|شوف[ي]|بص[ي]',
    '[ب|أ|ن]قول(ك|لك) [إيه|شي]|الآن|دلوقتي|دلوقت|الحين|دحين|هلق|هلأ|هسه|هسا|دابا|توا|درك',
    // Terms of address and politeness.
    '[يا] ([آلة] حاسبة|سيري|جوجل|أخي|أخوي[ا]|خوي[ا]|خيي|أختي|ولدي|ابني|بني|بنتي|حبيبي|حبيبتي|صاحبي|صديقي|عزيزي|عمي|عيني|قلبي|أستاذ|سيدي)',
    'يا (عم|باشا|معلم|زلمة|رجل|راجل|رجال|شيخ|حاج|ريس|غالي|طيب|جماعة|شباب|كبير|بيه|ماما|بابا|يمه|يبه|خال[ي]|خالة|حجي|حاجة|دكتور|باشمهندس|برنس|وحش|بطل|حلو[ة]|شاطر[ة]|روحي|عمري|ولد|بنت|وليدي|أخ|صاح|طويل العمر)',
    'من فضلك|لو (سمحت[ي]|تكرمت|ممكن)|إذا (سمحت|ممكن|بتريد)|بعد إذنك|رجاء|أرجوك|بليز|عفاك|عافاك|يعيشك|تكفى|بالله [عليك]|والنبي|وحياتك|دخيلك|بلا زحمة|لا هنت|ما عليك أمر|عفوا',
    'الله (يخليك|يرضى عليك|يعافيك|يسعدك|يحفظك|يبارك فيك|يكرمك|يجزاك خير|يرحم والديك|يعطيك العافية)|ربنا (يخليك|يكرمك)|يعطيك العافية|جزاك الله خير[ا]|بارك الله فيك|[و]شكرا [لك|جزيلا]|مشكور|تسلم|يسلمو',
    // Manner.
    'بسرعة|عالسريع|على السريع|فورا|حالا|بال(ضبط|ظبط|زبط|تحديد|تمام)|تقريبا|مرة (ثانية|تانية|أخرى)|من جديد|مع بعض|كله[م|ا]|في (النهاية|الآخر)|بالمجمل|إجمالا',
    // Questions.
    `${HOW_MUCH}|فكم|فما|ما(هو|هي)|هو|هي|ده|دي|دول|هذا|هذه|هاد|راح|رح|غادي|لي|لنا|إلي|ليا|معي|معاي[ا]|معنا|عندي|عندنا`,
    '[ب|ح|ه|س|ك][ي|ت](ساوي|ساو|طلع|كون|صير|بقى|بق|عمل|عطي|عادل|جي|سوي|دير|صبح|كلف)[وا|ون|لي]|ساوي|طلع[وا|ت]|صار[وا|ت]|كان',
    '[ال](ناتج|نتيجة|حاصل|جواب|إجابة|حل|قيمة)|المجموع|الإجمالي|[ال]سعر [النهائي|الجديد]|سعره[ا]|[ب|ح|ه][أ|ن|ي]دفع|(لكل|على كل|نصيب كل|كل) (شخص|فرد|نفر)|للشخص|للفرد|للواحد|نصيب الفرد',
    // Requests.
    '((ا|ت|ن)حسب[ي]|[ت]حل|[ت](قل|قول)[ي]|طلع|شوف)[لي|لنا|ها|ه]|قلي|(گ|ك)ول(ي|لي)|[ت](أخبر|خبر|أعط|عط|علم|فهم|ذكر)[ي]ني|احكي[لي]|أوجد|جد|هات[لي]|اديني|ور(ي|ج)ني',
    'ممكن|يمكن[ك|ني]|تستطيع|بإمكانك|[ب]تقدر[ي]|فيك|[ب]تعرف[ي]|تعلم|تدري|أريد[ك]|أود|(عايز|عاوز|محتاج|حابب|حاب)[ة|ك]|بدي|بدنا|أبغ(ى|اك)|أبي[ك]|ودي|بغيت|نحب|لازم|أعرف|نعرف|معرفة|أسأل[ك]|أتأكد|تأكد|نسيت|خل(يني|ينا|نا)',
  ];
}

export function createArabicTable(region: string): WordTable {
  const bracket = '[ال]قوس[ا]';
  return {
    decimalSeparator: COMMA_REGIONS.includes(region) ? 'comma' : 'dot',
    numbers: createNumbers(),
    operators: {
      add: 'زائد[ا]|زيد|بلس|بلاس|جمع|مع',
      subtract: 'ناقص[ا]|نائص|ماينس|ماينص|طرح',
      multiply: `في|ضرب [في]|مضروب[ا|ة] ${BY}|مرات|مرة`,
      divide: 'على|(قسمة|تقسيم|قسم|مقسوم[ا|ة]) [على]',
    },
    openParentheses: `[افتح|فتح|نفتح|بداية] ${bracket}|${bracket} مفتوح`,
    closeParentheses: `(أغلق|إغلاق|غلق|نغلق|[ا|ن]قفل|سكر|نهاية) ${bracket}|${bracket} مغلق`,
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors: `${AND}|ثم|لو|إذا|بعدين|بعدها|بعد (ذلك|كده)|الكل|كله|الناتج|النتيجة|المجموع`,
    listJoiners: AND,
    articles: 'ال-|[ال](عدد|رقم|سعر|مبلغ|قيمة|فاتورة|راتب|مرتب)',
    currencies: {
      $: 'دولار[ا|ات]',
      '€': 'يورو',
      SAR: 'ريال[ا|ات] [سعودي|قطري]',
      '£': 'جنيه[ا|ات] [مصري]|جني',
      AED: 'درهم[ا] [إماراتي|مغربي]|دراهم',
      KWD: 'دينار[ا] [كويتي|أردني|عراقي]|دنانير',
      LBP: 'ليرة|ليرات',
      '₪': 'شيكل|شيقل|شواكل',
    },
    fillers: 'امم[م]|ممم|همم|اا[ا]ه|ااا|لو سمحت|من فضلك|لي|لنا',
    leadIns: [
      ...createConversationWords(),
      '[عندي] سؤال [سريع]|إذا|لو|لما|عند[ما]|أن|هل|أنا|إحنا|مثلا|لنفرض|افرض|أحتاج [إلى]|(ما|ماذا) الذي|[ي|ت]ساوي(ه|ها)|أرغب في',
      '[ال](إجابة|جواب) (على|عن|ل-)|[ال]حل ل-|كيف|لهذه|[ال](سؤال|مشكلة)',
      '[ت]ساعدني [في]|قم|قمت|قمنا|[ب|ال]حساب|[ال](عملية|مسألة|معادلة|واجب|حسبة|تمرين) [الحسابية] [التالية]',
      'لدي|راتبي|مرتبي|معاشي|[ال](إيجار|قميص|جاكيت|فستان|جوال|موبايل|تلفون|جهاز|عشا|غدا|حاجة|سلعة|منتج) [ب-|سعره[ا]]',
    ],
    closings: [...createConversationWords(), '(لكل|على كل|نصيب كل|كل) واحد'],
    remainderWords: '[ب|ح|ه](يتبقى|يفضل|يضل|يظل)[لي]|[ال]باقي[لي]|[ال]متبقي|فاضل[لي]',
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
