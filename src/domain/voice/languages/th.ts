import { groupForms } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const DIGITS_FROM_TWO = {
  2: 'สอง',
  3: 'สาม',
  4: 'สี่',
  5: 'ห้า',
  6: 'หก',
  7: 'เจ็ด',
  8: 'แปด',
  9: 'เก้า',
};
const TAX = '(ภาษี[มูลค่าเพิ่ม]|แวต|แวท|vat|ทิป|ค่าบริการ|เซอร์วิส[ชาร์จ]|ดอกเบี้ย|กำไร|ค่าคอม[มิชชั่น]|ค่าธรรมเนียม)';
const GOODS =
  '(ของ|สินค้า|เสื้อ|กางเกง|รองเท้า|กระเป๋า|หนังสือ|ตั๋ว|มือถือ|โทรศัพท์|บิล|เงินเดือน|ต้นทุน|ทุน|งบ|ยอด[รวม|ขาย]|ค่า(ข้าว|อาหาร|เช่า|ห้อง|รถ|ไฟ|น้ำ|เหล้า|ของ|แท็กซี่))';
const LARGE_SCALES = { 1000: 'พัน', 1e4: 'หมื่น', 1e5: 'แสน', 1e6: 'ล้าน' };

function createNumbers(): NumberTable {
  return {
    // ร้อยนึง and พันนึง are 100 and 1000, so นึง is not a cardinal that could add 1 to them.
    cardinals: {
      0: 'ศูนย์',
      1: 'หนึ่ง|เอ็ด',
      ...DIGITS_FROM_TWO,
      20: 'ยี่สิบ|ยี่บ|ซาว',
      100: 'ร้อยนึง',
      1000: 'พันนึง',
      1e4: 'หมื่นนึง',
      1e5: 'แสนนึง',
      1e6: 'ล้านนึง',
    },
    scales: { 10: 'สิบ', 100: 'ร้อย', ...LARGE_SCALES, 1e12: 'ล้านล้าน' },
    decimalPoints: 'จุด[ทศนิยม]',
    negativeSigns: '[ติด]ลบ',
    homophones: { 1: 'นึง' },
    fractions: { '1/2': 'ครึ่ง[หนึ่ง|นึง]' },
    numeratorLinks: 'ส่วน|ใน',
    mixedNumberJoiners: '[และ|กับ]เศษ',
    currencySubunits: 'สตางค์|ตังค์',
    offsetsAfter: { '1/2': 'ครึ่ง' },
    minimumFractionalScale: 100,
  };
}

/**
 * In speech a digit after a large scale counts in the next lower position: พันห้า is 1500 and
 * สองหมื่นห้า is 25000. A number that starts with หนึ่ง keeps its formal value, and so does
 * สองพันห้า, which is also the everyday way to say 2005.
 */
function createShortNumbers(): PatternsByFormula {
  const digits = Object.entries(DIGITS_FROM_TWO);
  const shortNumbers: Record<string, Forms> = {};
  for (const [scale, scaleWord] of Object.entries(LARGE_SCALES)) {
    for (const [first, firstWord] of [['1', ''], ...digits]) {
      for (const [second, secondWord] of digits) {
        if (scale === '1000' && firstWord !== '') continue;
        const value = (Number(`${first}${second}`) * Number(scale)) / 10;
        shortNumbers[value] = `${firstWord}${scaleWord}${secondWord}`;
      }
    }
  }
  return shortNumbers;
}

function createTerms(): PatternsByFormula {
  const of = '(ของ|จาก)';
  const between = '[ของ|ระหว่าง]';
  const and = '(กับ|และ)';
  const root = '(รูท|รูต|รู้ท|รู๊ท|root)';
  const squareRoot = `(สแควร์${root}|สแคว${root}|square root|${root}|[ค่า]ราก|กรณฑ์)`;
  const digit = groupForms(Object.values(DIGITS_FROM_TWO));
  const shortThousands = `${digit}พัน${digit}`;
  const operator = '((บวก|ลบ|คูณ|หาร)[ด้วย|กับ]|ลด|เพิ่ม|+|-|*|/)';
  return {
    'a^b': '{a} [ยก]กำลัง [ที่|ด้วย] {b}',
    'a^2': ['กำลังสองของ {a}', '{a} สแควร์'],
    'a^3': 'กำลังสามของ {a}',
    '√a': `[ถอด] ${squareRoot} [ที่สอง] [ของ] {a}`,
    'b√a': [
      `[ถอด] ([ค่า]ราก|กรณฑ์|${root}) [อันดับ]ที่ {b:number} [ของ] {a}`,
      `[ถอด] (ราก|${root}) {b:number} ของ {a}`,
      `[ถอด] สแควร์${root} ที่ {b:number} ของ {a}`,
    ],
    '3√a': `(คิวบ์${root}|รากลูกบาศก์|รากที่สาม) [ของ] {a}`,
    'a%': ['{a} (เปอร์เซ็นต์|เปอร์เซนต์|เปอร์เซ็น|เปอร์เซน|เปอเซ็น)', 'ร้อยละ {a:number}'],
    'a×b': [
      `{a:percent} ${of} {b}`,
      `{a:fraction} ${of} {b}`,
      '{a:number} เท่า(ของ|ตัวของ) {b}',
      `ผลคูณ ${between} {a} ${and} {b}`,
    ],
    'a+b': `ผล(บวก|รวม) ${between} {a} ${and} {b}`,
    '|a−b|': `(ผลต่าง|ส่วนต่าง|ความ[แตก]ต่าง) ${between} {a} ${and} {b}`,
    'a−b': [`ผลลบ ${between} {a} ${and} {b}`, `(ส่วนลด|ลด[ราคา]) {b:percent} ${of} {a}`],
    'a÷b': `ผลหาร ${between} {a} (${and}|ด้วย) {b}`,
    a: [
      `ผล(บวก|รวม) ${between} {a:sum}`,
      `ผลคูณ ${between} {a:product}`,
      'เศษ {a:fraction}',
      `${TAX} [อีก] {a:percent}`,
    ],
    '(a+b)÷2': `ค่าเฉลี่ย ${between} {a} ${and} {b}`,
    'a×12': '{a:number} โหล',
    '1÷a': 'ส่วนกลับของ {a}',
    ...createShortNumbers(),
    'a×2': '{a:number} สองเท่า',
    'a×3': '{a:number} สามเท่า',
    '?': [
      // Within a calculation, สองพันห้า can be 2005 or 2500.
      `${shortThousands} ${operator} {a}`,
      `{a} ${operator} ${shortThousands}`,
    ],
  };
}

function createCommands(): PatternsByFormula {
  const increase = '(เพิ่ม[ขึ้น][อีก]|ขึ้น[ราคา]|บวกเพิ่ม[อีก]|ขึ้นอีก|ปรับขึ้น|ได้(เพิ่ม|มา)[อีก]|แพงขึ้น|ใส่เพิ่ม)';
  const decrease =
    '(ลด[ลง|ราคา|ไป][อีก]|หัก[ออก|ไป][ด้วย]|เอาออก[ไป]|[หัก|ได้|มี|ลบ]ส่วนลด|เซล[ล์]|ถูกลง|[แล้ว](ใช้|จ่าย|ซื้อ[ของ]|ให้[เพื่อน]|เสีย|กิน|หาย)ไป[แล้ว])';
  const subtract = '(ลบ|หัก)';
  const people = '(คน|ส่วน|กลุ่ม|งวด|เดือน)';
  const split = '(หาร|แบ่ง|แชร์)[กัน|จ่าย|กันจ่าย|เท่า[ๆ]กัน]';
  const counter = '(อัน|ชิ้น|ตัว|ใบ|เล่ม|ขวด|แก้ว|จาน|กล่อง|ถุง|ลูก|คน|[กิ]โล|ลิตร|วัน|เดือน|ชั่วโมง)';
  return {
    'a+b': [
      '(บวก|เพิ่ม|รวม) {b} [เข้า][ไป](กับ|ใน|ให้[กับ]) {a}',
      '(บวก|รวม) {a} (ด้วย|และ) {b}',
      `{a} ${increase} {b:amount}`,
      `${increase} {b:amount}`,
      'เพิ่ม {a} (ขึ้น|อีก|ขึ้นอีก) {b}',
      `{a} (รวม|บวก|ใส่|เอา) ${TAX} [อีก] {b:percent}`,
      '{a} รวม [อีก] {b:amount}',
      '{a:number} (กับ|และ) {b:number} (เป็น|ได้|เท่ากับ)',
    ],
    'a−b': [
      `(${subtract}|ลด) {b} [ออก]จาก {a:operand}`,
      `{b} [ไป|มา] ${subtract}[ออก]จาก {a}`,
      'เอา {b} ออกจาก {a}',
      'ลบ {a} ด้วย {b}',
      `{a} ${decrease} {b:amount}`,
      `${decrease} {b:amount}`,
      'ลด {a} ลง {b}',
      '{a} มากกว่า {b} [อยู่] เท่า(ไร|ไหร่|ใด)',
      `(ลบ|หัก)ส่วนลด {b:percent} [ออก]จาก {a:operand}`,
      `{a} (ใช้|ซื้อ[ของ]|จ่าย) {b:number} [แล้ว] [จะ] เหลือ`,
      '[จ่าย|ให้][ไป|เงิน|แบงค์|แบงก์] {a:number} (ซื้อ[ของ]|ค่าของ|ราคา|ของราคา) {b:number} [ต้อง|จะ] [ได้][เงิน]ทอน',
      '{b:number} (จ่าย|ให้)[ไป|เงิน|ด้วย][แบงค์|แบงก์] {a:number} [ต้อง|จะ] [ได้][เงิน]ทอน',
    ],
    'a×b': [
      'คูณ {a} (ด้วย|กับ) {b}',
      '{a} (เพิ่มเป็น|คูณ) {b} เท่า',
      `${counter}ละ {a:number} [ซื้อ|เอา|ทั้งหมด] {b:number} ${counter}`,
      `[ซื้อ] {b:number} ${counter} ${counter}ละ {a:number}`,
    ],
    'a÷b': [
      'หาร {a} ด้วย {b}',
      'แบ่ง {a} [ออก](เป็น|ให้|ด้วย) {b} [ส่วน|คน|กลุ่ม] [เท่าๆกัน]',
      '{a} (แบ่ง[ออก][เป็น|ให้|กัน]|หาร[กัน]) {b} (ส่วน|คน|กลุ่ม) [เท่าๆกัน]',
      '{b} ไปหาร {a}',
      '{a} เป็นกี่เท่าของ {b}',
      `{a} [มา|ไป|เอามา] (${split}|ผ่อน|/|÷) {b:number} ${people}`,
      `{a} [ไป|มา|กิน|มี][กัน] {b:number} คน (${split}|[ตก|จ่าย]คนละ)`,
      `[ไป|มา|กิน][กัน] {b:number} คน [หมด|จ่าย|${GOODS}] {a:number} (${split}|[ตก|จ่าย]คนละ)`,
    ],
    a: [
      '(รวม|บวก[เลข]) {a:sum} เข้าด้วยกัน',
      'รวม {a:sum}',
      '{a:sum} [มา](รวม|บวก)(กัน|เข้าด้วยกัน)',
      '{a:product} [มา]คูณกัน',
      '{a:sum} รวม[แล้ว|เป็น|ได้|ทั้งหมด]',
    ],
    'a÷2': ['{a} (แบ่ง|หาร|ลด)ครึ่ง[หนึ่ง|นึง|ราคา] [เหลือ]', '(แบ่ง|หาร|ลด)ครึ่ง', 'แบ่งครึ่ง {a}'],
    'a÷b×100': '{a} [คิด]เป็น(กี่เปอร์เซ็นต์|ร้อยละเท่า(ไร|ไหร่|ใด))ของ {b}',
    'a×(1+b)': `{a} ${increase} {b:fraction}`,
    'a×(1−b)': `{a} ${decrease} {b:fraction}`,
    'a×2': '{a} (เบิ้ล|เพิ่ม[ขึ้น][เป็น]เท่าตัว)',
  };
}

/** Returns the words that can stand before or after a calculation without changing it. */
function createDiscourseWords(): string[] {
  return [
    'เฮ้ย|เห้ย|เฮ้อ|โอ๊ย|อ้าว|อ๋อ|อ้อ|เออ|เอ้อ|เอ้า|เอ๊ะ|อ่า|เอ|อือ|แหม|นี่|นี้|นั่น|นั้น|เนี่ย|เนี้ย|น่ะ|งั้น|ถ้างั้น|คือ[ว่า]|แบบ[ว่า]|ตกลง|สรุป[แล้ว|ว่า]|ว่าแต่|จริง[ๆ]|เดี๋ยว[นะ|ก่อน]|ก่อน|วันนี้|เมื่อกี้|อีก(ที|ครั้ง|รอบ)|ใหม่|ก็|มัน|เลย|แค่|พอดี|เป๊ะ[ๆ]|ทั้งหมด|ทั้งสิ้น|สุทธิ',
    'พี่|น้อง|เพื่อน|แก|ลูก|หลาน|แม่|พ่อ|ยาย|ตา|ปู่|ย่า|ป้า|ลุง|น้า|เฮีย|เจ๊|ครู|อาจารย์|ที่รัก|นาย|มึง|กู|ข้อย|เจ้า|เค้า|สิริ|กูเกิล',
    'วะ|ว่ะ|เว้ย|โว้ย|จ๋า|ขา|ค่า|คร้าบ|ฮับ|เนอะ|เนาะ|หนา|น้า|นะจ๊ะ|ดิ|ดิ๊|ดิ้|เด้อ|เด้|แน|แหน่|เน้อ|ก๊า|หละ|ละ|แหละ|เหอะ|เถอะ|ป่ะ|ปะ|หรือ|รึ|ขอบใจ|แต๊งกิ้ว|โทษที',
    'เร็ว[ๆ]|ไว[ๆ]|ด่วน|แป๊บ[นึง]|ดู|เช็ค|เช็ก|ตรวจ|ลอง|ไหน|สงสัย|อยากรู้|ทราบ|ว่า|กด|ทำ|หา',
  ];
}

export function createThaiTable(): WordTable {
  const answer = '(คำตอบ|ผลลัพธ์|ผลลัพท์|ผล|ค่า)';
  const howMuch = '(เท่า(ไร|ไหร่|ไหร|ใด)|อะไร)';
  const politeness =
    'ครับ[ผม]|คับ|ค่ะ|คะ|จ๊ะ|จ้ะ|จ้า|ฮะ|นะ|หน่อย|ที|สิ|ซิ|ให้|ฉัน|ผม|หนู|เรา|ดิฉัน|ได้(ไหม|มั้ย|หรือไม่|หรือเปล่า)|ไหม|มั้ย';
  return {
    decimalSeparator: 'dot',
    isUnspaced: true,
    numbers: createNumbers(),
    operators: {
      add: '[มา|ไป]บวก[กับ|ด้วย|อีก|เข้ากับ|[เข้า]ไป[อีก]]|[มา|ไป]รวม[เข้า]กับ',
      subtract: '[มา]ลบ[ออก|ไป][ด้วย|กับ|อีก]|ไปลบ[ออก]ด้วย',
      multiply: '[มา|ไป]คูณ[ด้วย|กับ]',
      divide: '[มา]หาร[ด้วย|กับ]|ไปหารด้วย|แบ่งด้วย',
    },
    openParentheses: 'เปิดวงเล็บ|[ใน]วงเล็บ[เปิด]',
    closeParentheses: 'ปิดวงเล็บ|วงเล็บปิด',
    terms: createTerms(),
    commands: createCommands(),
    connectors: 'แล้ว[ก็]|[หลัง]จากนั้น|ต่อด้วย|ทั้งหมด|สุดท้าย|[เอา|นำ](ผลลัพธ์|คำตอบ)[ที่ได้]|แล้ว(เอา|นำ)',
    listJoiners: 'กับ|และ',
    articles: '[ตัว]เลข|จำนวน',
    particles: '[มา|เป็นตัว]ตั้ง',
    currencies: { '฿': '[กี่]บาท', $: 'ดอลลาร์', '€': 'ยูโร' },
    remainderWords: '[คง]เหลือ',
    fillers: 'เอ่อ|อืม|อืมม|เอิ่ม',
    leadIns: [
      politeness,
      'สวัสดี|หวัดดี|เฮ้|โอเค|เอ่อ|อืม|นี่|ขอโทษ|เครื่องคิดเลข|ตอนนี้|แล้ว|คุณ|เธอ',
      'ช่วย|กรุณา|โปรด|รบกวน|ขอ|ลอง|จง|สามารถ|อยาก[จะ]|ต้องการ|ถาม|รู้|ทราบ|จะ|ว่า|ดู|ด้วย',
      'คำนวณ|คำนวน|คิด[เลข]|หา|บอก|ตอบ|แก้[โจทย์|สมการ]|แสดง|โจทย์',
      `${answer}[ของ|จาก|สำหรับ]|การ|${howMuch}[คือ]`,
      'ถ้า[หาก]|หาก|เมื่อ|สมมติ|เอา|นำ|มี|ราคา',
      ...createDiscourseWords(),
      'สมมุติ|เงิน|อยู่|ซื้อ|มา|กิน[ข้าว]|หมด[ไป]|ป้าย|เต็ม|ปกติ|เดิม|จาก|ตัวนี้|อันนี้|ได้',
      GOODS,
      'เป็น|รวม(แล้ว|เป็น|ทั้งหมด)|เท่ากับ',
    ],
    closings: [
      politeness,
      `${howMuch}|กี่[บาท]|${answer}|เท่ากับ|เท่ากัน|ได้|เป็น|คือ|มี|จะ|ออกมา|คิดเป็น|มัน|ก็|แล้ว|ทั้งหมด|รวม[เป็น]|ประมาณ|คนละ`,
      'เหรอ|หรอ|ล่ะ|อ่ะ|อะ|เอ่ย|กันแน่|ด้วย|ขอบคุณ|ช่วย|บอก|คิด|คำนวณ|ตอบ|รู้|ยังไง|อย่างไร',
      ...createDiscourseWords(),
      'ไร|เท่าหร่าย|(ท่อ|เท่า|ทอ)(ได๋|ใด๋|ใด)|จักบาท|เต้าใด|ไหร่|ไง|บ้าง|กัน|อยู่|ตก|ต้อง|จ่าย|ขาย|ราคา|เงิน|ยอด|ออก|เฉลี่ยคนละ|(งวด|เดือน|ส่วน|กลุ่ม)ละ|ต่อคน|แต่ละคน',
    ],
    examples: [
      { category: 'basic', transcript: '12 คูณ 7', expression: '12×7' },
      { category: 'basic', transcript: 'ลบ 18 ออกจาก 250', expression: '250−18' },
      { category: 'basic', transcript: '3 ล้านหาร 12 ได้เท่าไหร่', expression: '3000000÷12' },
      { category: 'decimal', transcript: 'สิบเก้าจุดเก้าคูณ 3 บวก 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 เปอร์เซ็นต์ของ 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 บวก 10 เปอร์เซ็นต์', expression: '200+10%' },
      { category: 'percent', transcript: '600 บาทลด 25 เปอร์เซ็นต์', expression: '600−25%' },
      { category: 'power', transcript: '9 ยกกำลังสอง', expression: '9^2' },
      { category: 'power', transcript: '2 ยกกำลัง 16', expression: '2^16' },
      { category: 'root', transcript: 'สแควร์รูท 169', expression: '√169' },
      { category: 'root', transcript: 'รากที่สามของ 64', expression: '3√64' },
      { category: 'fraction', transcript: 'สองในสามของ 90', expression: '2÷3×90' },
      {
        category: 'parentheses',
        transcript: 'วงเล็บเปิด 4 บวก 5 วงเล็บปิดคูณ 3',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 บวก 5 แล้วหารด้วย 3', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'คูณ 4', expression: '×4' },
      { category: 'continuation', transcript: 'แล้วหารด้วย 2', expression: '÷2' },
    ],
    contextualStrings: [
      'บวก',
      'ลบ',
      'คูณ',
      'หาร',
      'หารด้วย',
      'จุด',
      'ติดลบ',
      'เปอร์เซ็นต์',
      'ร้อยละ',
      'ยกกำลัง',
      'สแควร์รูท',
      'รากที่สอง',
      'รากที่สาม',
      'เศษ',
      'ส่วน',
      'ครึ่งหนึ่ง',
      'วงเล็บเปิด',
      'วงเล็บปิด',
      'เท่ากับ',
    ],
    speech: {
      negative: 'ลบ {value}',
      approximate: 'ประมาณ {value}',
      decimal: '{integer} จุด {fraction}',
      longNumber: 'จำนวน {count} หลัก ขึ้นต้นด้วย {digits}',
    },
  };
}
