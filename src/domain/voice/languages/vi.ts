import { mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const DIGITS_FROM_TWO = {
  2: 'hai',
  3: 'ba',
  4: 'bốn',
  5: 'năm',
  6: 'sáu',
  7: '(bảy|bẩy)',
  8: 'tám',
  9: 'chín',
};
const SPEAKER =
  '(tôi|mình|em|anh|chị|tớ|tao|tui|con|cháu|mẹ|má|bố|ông|cô|chú|bác|dì|ngoại|nội|thầy)';
const TAX =
  '([tiền] (thuế [vat|giá trị gia tăng]|vat|tip|boa|lãi [suất]|lời|hoa hồng)|phí [dịch vụ|phục vụ])';
const GOODS =
  '(áo|quần|váy|giày|dép|túi|sách|vé|điện thoại|hàng|đồ|(hóa|hoá) đơn|bill|lương|vốn|bữa ăn|tiền [ăn|nhà|điện|hàng|phòng|xe])';

/** In speech mươi is often dropped: hai mốt is 21, and ba bảy is 37. */
function createShortTens(): FormsByValue {
  const units = { ...DIGITS_FROM_TWO, 1: 'mốt', 4: '(tư|bốn)', 5: '(lăm|nhăm|chục rưỡi)' };
  return Object.fromEntries(
    Object.entries(DIGITS_FROM_TWO).flatMap(([tens, tensWord]) =>
      Object.entries(units).map(([unit, unitWord]) => [tens + unit, `${tensWord} ${unitWord}`]),
    ),
  );
}

function createNumbers(): NumberTable {
  return {
    cardinals: mergeForms(DIGITS_FROM_TWO, createShortTens(), {
      0: 'không',
      1: 'một|mốt',
      4: 'tư',
      5: 'lăm|nhăm',
      10: 'mười',
      15: 'mười (lăm|nhăm|năm)|[một] chục rưỡi',
      20: 'hăm',
      30: 'băm',
    }),
    scales: {
      10: 'mươi|chục',
      100: 'trăm',
      1000: 'nghìn|ngàn|k',
      1e4: 'vạn',
      1e6: 'triệu|củ',
      1e9: 'tỷ|tỉ',
      1e12: '(nghìn|ngàn) (tỷ|tỉ)',
    },
    scaleJoiners: '[không (nghìn|ngàn)] [không trăm] (linh|lẻ)|[không (nghìn|ngàn)] không trăm',
    hasElidedScale: true,
    decimalPoints: 'phẩy|phảy|chấm',
    negativeSigns: 'âm|trừ',
    fractions: { '1/2': '[một|phân] nửa' },
    numeratorLinks: 'phần',
    mixedNumberJoiners: 'và',
    offsetsAfter: { '1/2': 'rưỡi|rưởi' },
    minimumFractionalScale: 100,
  };
}

function createTerms(): PatternsByFormula {
  const of = '[của|giữa] [(hai|ba|các) số]';
  const and = '(và|với)';
  const power = '(mũ|(lũy|luỹ) thừa)';
  return {
    'a^2': ['{a} bình [phương]', 'bình phương [của] {a}'],
    'a^3': ['{a} lập phương', 'lập phương [của] {a}'],
    'a^b': [`{a} ${power} [bậc] {b}`, `${power} [bậc] {b:number} của {a}`],
    '√a': '[khai] căn [thức|bậc hai] [của] {a}',
    '3√a': '[khai] căn bậc ba [của] {a}',
    'b√a': ['[khai] căn bậc {b:number} [số học] [của] {a}', 'căn {b:number} của {a}'],
    'a%': '{a} phần trăm',
    'a×b': [
      '{a:percent} [của|trong|trên [tổng]] {b}',
      '{a:fraction} (của|trong) {b}',
      'gấp {a:number} lần [của] {b}',
      'gấp {a:number} của {b}',
      '{a:number} lần của {b}',
      '{a} gấp [lên] {b:number} [lần]',
    ],
    'a−b': `hiệu [số] ${of} {a} (${and}|trừ) {b}`,
    '|a−b|': `[sự|độ] chênh lệch ${of} {a} ${and} {b}`,
    'a÷b': `(thương [số]|(tỉ|tỷ) số) ${of} {a} (${and}|chia [cho]) {b}`,
    a: [
      `tổng [số|cộng] ${of} {a:sum}`,
      `tích [số] ${of} {a:product}`,
      `${TAX} {a:percent}`,
      `{a:percent} ${TAX}`,
    ],
    '(a+b)÷2': `trung bình [cộng] ${of} {a} ${and} {b}`,
    'a÷2': '[một|phân] nửa {a:number}',
    'a×2': ['(gấp|nhân) đôi [của] {a}', '{a} (gấp|nhân) đôi [lên]'],
    'a×3': 'gấp ba {a:number}',
    'a×1.5': ['gấp rưỡi [của] {a}', '{a} gấp rưỡi'],
    'a×12': '{a:number} tá',
    '1÷a': 'nghịch đảo [của] {a}',
  };
}

function createCommands(): PatternsByFormula {
  const increase =
    '([được|mà|bị] tăng [thêm|lên|giá|lương] [thêm]|lên giá|(được|có|nhận|cho|mua) thêm)';
  const decrease =
    '([được|mà|đang|có] (giảm [giá|đi|bớt|xuống bớt]|chiết khấu|khuyến (mãi|mại)|sale [off]|hạ [giá]))';
  const people = '(người|đứa|bạn|phần|tháng|nhà|suất)';
  const split = '(chia [đều|ra|nhau|đều ra] [cho|làm|thành])';
  const counter =
    '(cái|chiếc|quyển|cuốn|ly|cốc|chai|hộp|gói|vé|phần|suất|tô|ký|kg|cân|lít|người|ngày|tháng)';
  const change = '([phải|được] (thối|trả) lại|thối|[còn] (thừa|dư)|tiền (thừa|thối))';
  return {
    'a+b': [
      'cộng {a} (với|và|cho) {b} [lại]',
      '(cộng [thêm]|thêm) {b} (vào|cho) {a}',
      `{a} ${increase} {b:amount}`,
      'tăng {a} (thêm|lên [thêm]) {b:percent}',
      'tăng {a} thêm {b:amount}',
      'tăng {b:percent} (của|từ|trên|cho) {a}',
      'tăng [thêm] {b:amount}',
      '{a} (tính [cả|thêm]|gồm [cả]|bao gồm|kèm|cả|chịu|lấy) {b:percent}',
      '{a:number} (với|và) {b:number} (là|bằng|thành|được) (bao nhiêu|mấy|nhiêu)',
    ],
    'a−b': [
      '(trừ|bớt|bỏ|lấy) [đi] {b} [ra] (từ|khỏi) {a}',
      '(trừ|bớt) [đi] {b} (trong|ở|vào) {a}',
      'trừ {a} cho {b}',
      '(trừ|bớt|giảm) {a} (đi|bớt) {b}',
      `{a} ${decrease} {b:amount}`,
      `${decrease} {b:percent} (của|từ|trên|cho) {a}`,
      `${decrease} {b:amount}`,
      '{a} (lớn|nhiều) hơn {b} [là] bao nhiêu',
      '{a} [mà|rồi] (tiêu|xài|mua|chi|trả|ăn|mất|cho đi|lấy đi|bỏ [ra|đi]) [hết|mất|đi] {b:number}',
      `[đưa|trả] {a:number} (mua [hết]|hết) {b:number} [thì] ${change}`,
      `{b:number} (đưa|trả) {a:number} [thì] ${change}`,
      `trừ ${decrease} {b:percent} (của|từ|trên|cho) {a}`,
    ],
    'a×b': [
      'nhân {a} (với|cho|và) {b}',
      'nhân {a} lên {b} lần',
      '{a} (nhân|tăng gấp) [lên] {b} lần',
      `(mỗi|một|1) ${counter} [giá] {a:number} [thì|vậy] [mua] {b:number} ${counter}`,
      `{a:number} (mỗi|một|1) ${counter} [thì|vậy] [mua] {b:number} ${counter}`,
      `{b:number} ${counter} [${GOODS}] (mỗi|một) ${counter} [giá] {a:number}`,
    ],
    'a÷b': [
      'chia [đều] {a} (cho|với) {b} [người]',
      'chia [đều] {a} (thành|làm|ra [làm|thành]) {b} [phần] [bằng nhau]',
      '{a} chia [đều] (cho|thành|làm|ra) {b} (phần|người) [bằng nhau]',
      '{a} gấp (mấy|bao nhiêu) lần {b}',
      `{a} [mà|đem] ${split} {b:number} ${people} [bằng nhau]`,
      `{b:number} ${people} [ăn|đi ăn|uống] [hết] {a:number} [thì] (chia [đều|ra]|mỗi ${people})`,
      `{a} (cho|trả góp) {b:number} ${people} [thì] mỗi ${people}`,
    ],
    a: [
      // A final không is ignored only in a question that opens with có, because it is also 0.
      `có (thể|biết) [(giúp|cho) ${SPEAKER} [biết]] [tính|làm|giải|tìm] [(giúp|giùm|hộ|cho) ${SPEAKER}] {a} không`,
      'cộng [các số] {a:sum} lại [với nhau]',
      '{a:sum} cộng (lại [với nhau]|với nhau)',
      '{a:product} nhân [lại] với nhau',
      '{a:sum} (gộp [lại]|tổng [cộng]|tất cả [là]|cộng vào|cộng vô)',
    ],
    'a^b': 'nâng {a} lên (lũy|luỹ) thừa [bậc] {b}',
    'a÷2': ['chia đôi {a}', '{a} (chia (đôi|nửa) [ra]|cưa đôi)', 'chia đôi'],
    'a÷b×100': '{a} (là|bằng|chiếm) (bao nhiêu|mấy) (phần trăm|%) [của] {b}',
    'a×(1+b)': `{a} ${increase} {b:fraction}`,
    'a×(1−b)': `{a} ${decrease} {b:fraction}`,
  };
}

/** Returns the words that can stand before or after a calculation without changing it. */
function createDiscourseWords(): string[] {
  return [
    'ờ|ừ|ừa|ơ|ủa|ồ|ôi|à|á|ấy|dạ|vâng|alo|này|nè|nì|hey|oke|okay|trời [ơi]|chà|thôi|thế|vậy|rồi|mà|thì|kiểu [như]|tức là|nghĩa là|rốt cuộc|tóm lại|thật ra|đúng|chính xác|hôm nay|lúc nãy|lại|luôn|liền|ngay|lẹ|mau|nhanh [lên|nhanh]|chút [xíu]|xíu|tổng [cộng]|tất cả',
    // A bare bà is left out, because without diacritics it is the number ba.
    `${SPEAKER}|bà (ơi|hỏi|nhờ)|(giúp|giùm|dùm|hộ|tính cho) bà|bạn|cậu|mày|mi|bé|cưng|sếp|bro|ông bạn|google|siri`,
    'hen|hén|nghen|nghe|nhen|hè|hỉ|hông|hả|ha|ri|rứa|ni|nờ|vậy ta|dợ|dzậy|chứ|cơ|đi|cảm ơn|cám ơn|phiền|nhờ|khoan [đã]|đợi (chút|đã)|để|kiểm tra|check|nghĩ|quên|nói|bảo|chỉ|biết|hỏi',
  ];
}

export function createVietnameseTable(): WordTable {
  const bracket = '[dấu] ngoặc [đơn|tròn]';
  const answer = '(kết quả|đáp án|đáp số|giá trị|câu trả lời)';
  const politeness = `(giúp|giùm|dùm|hộ|cho) [${SPEAKER}]|làm ơn|vui lòng|nhé|nha|nhá|ạ|với|đi|xem|nào|coi|thử|được không|cái`;
  return {
    decimalSeparator: 'comma',
    hasDistinctDiacritics: true,
    numbers: createNumbers(),
    operators: {
      add: '[đem] cộng [thêm] [với|cho|vào]|thêm',
      subtract: '[đem] trừ [đi|bớt] [cho|với]|bớt [đi]',
      multiply: '[đem] nhân [với|cho|lên]|lần',
      divide: '[đem] chia [đều] [cho|với]|trên',
    },
    openParentheses: `mở ${bracket}|${bracket} [mở]|trong ngoặc`,
    closeParentheses: `đóng ${bracket}|${bracket} đóng`,
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'rồi|và|sau đó|tiếp [theo|tục]|xong|cuối cùng|tất cả|lại|[lấy] kết quả [đó]|được bao nhiêu',
    listJoiners: 'và|với',
    articles: 'số|dương|[mức] giá|số tiền',
    currencies: { '₫': 'đồng|đ|vnd|vnđ|việt nam đồng', $: 'đô [la]', '€': 'euro' },
    fillers: 'ờ|ừm|ờm|ừ',
    leadIns: [
      politeness,
      `${SPEAKER}|bạn|cậu|mày|ta|chúng ta|ơi|này|ê|ừm|à|ok|xin|chào|xin lỗi|máy tính|bây giờ|giờ|vậy|thế|thì|nhanh`,
      'hãy|có thể|có|muốn|cần|nhờ|đố|hỏi|biết [không]|nói|bảo|trả lời|tính [toán|nhẩm|ra]|tìm [ra]|giải|làm|thực hiện',
      `${answer} [của|cho]|phép (tính|toán|cộng|trừ|nhân|chia)|bài toán|câu hỏi|biểu thức|là|bao nhiêu [là]|đâu là|rằng`,
      'nếu [như]|[sau] khi|còn [lại]|được|sẽ|lấy|đem',
      ...createDiscourseWords(),
      `giả sử|ví dụ|đang|trong (túi|ví)|hết|ăn|mua|bán|giá [gốc|niêm yết|bán]|chiếc|món|đôi (giày|dép)|một (cái|chiếc) ${GOODS}`,
      GOODS,
      'bằng|ra|thành|nhiêu|(là|bằng) mấy',
    ],
    closings: [
      politeness,
      `là|bằng|ra|được|thành|thì|sẽ|có|còn [lại]|hết|tất cả|tổng cộng|khoảng|chính xác|${answer}`,
      'bao nhiêu [tiền]|bao lăm|nhiêu|gì|[như] thế nào|ra sao',
      // A bare mấy is left out, because mười mấy means "ten-odd".
      '(là|bằng|ra|được|thành|còn [lại]) mấy',
      'vậy|thế|ấy|đấy|đó|nhỉ|nhở|hử|hả|à|đây|ta|hở|bạn|ơi|cảm ơn|cám ơn|tính|[có] biết không',
      '(là|bằng) (bao nhiêu|mấy|gì) không',
      ...createDiscourseWords(),
      'nữa|cho bà|phải|trả|tốn|mất|bán|góp|đóng|chịu|nhận|giá|tiền|mới|lên|vào|vô|sau (thuế|giảm|khi giảm)|(mỗi|một) (người|đứa|bạn|phần|tháng|nhà)|bao nhiu|nhiu|bi nhiêu|bây nhiêu|chi|mấy (tiền|đồng)',
    ],
    examples: [
      { category: 'basic', transcript: '12 nhân 7', expression: '12×7' },
      { category: 'basic', transcript: 'lấy 250 trừ đi 18', expression: '250−18' },
      { category: 'basic', transcript: '3 triệu chia 12 bằng bao nhiêu', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 phẩy 9 nhân 3 cộng 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 phần trăm của 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 cộng 10 phần trăm', expression: '200+10%' },
      { category: 'percent', transcript: '600 nghìn giảm 25 phần trăm', expression: '600000−25%' },
      { category: 'power', transcript: '9 bình phương', expression: '9^2' },
      { category: 'power', transcript: '2 mũ 16', expression: '2^16' },
      { category: 'root', transcript: 'căn 169', expression: '√169' },
      { category: 'root', transcript: 'căn bậc ba của 64', expression: '3√64' },
      { category: 'fraction', transcript: 'hai phần ba của 90', expression: '2÷3×90' },
      {
        category: 'parentheses',
        transcript: 'mở ngoặc 4 cộng 5 đóng ngoặc nhân 3',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 cộng 5 rồi chia cho 3', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'nhân 4', expression: '×4' },
      { category: 'continuation', transcript: 'rồi chia cho 2', expression: '÷2' },
    ],
    contextualStrings: [
      'cộng',
      'trừ',
      'nhân',
      'chia',
      'chia cho',
      'phẩy',
      'âm',
      'phần trăm',
      'bình phương',
      'lập phương',
      'mũ',
      'lũy thừa',
      'căn bậc hai',
      'căn bậc ba',
      'mở ngoặc',
      'đóng ngoặc',
      'một nửa',
      'gấp đôi',
      'rưỡi',
      'bằng bao nhiêu',
    ],
    speech: {
      negative: 'âm {value}',
      approximate: 'xấp xỉ {value}',
      decimal: '{integer} phẩy {fraction}',
      longNumber: 'một số có {count} chữ số, bắt đầu bằng {digits}',
    },
  };
}
