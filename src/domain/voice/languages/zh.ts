import { groupForms, listAlternatives } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, VoiceExample, WordTable } from '../wordTable';

// The table is written in simplified characters. Each pair adds a traditional spelling.
const CHARACTER_PAIRS = `
  两兩 让讓 贰貳 叁參 陆陸 万萬 亿億 点點 负負 个個 减減 号號 开開 关關 闭閉 结結 数數 与與 总總
  积積 额額 并併 来來 后後 着著 这這 体體 请請 问問 帮幫 给給 计計 诉訴 说說 讲講 吗嗎 么麼 几幾
  于於 为為 会會 够夠 题題 学學 运運 烦煩 谢謝 现現 样樣 应應 该該 对對 钱錢 块塊 币幣 圆圓 欧歐
  涨漲 长長 价價 优優 税稅 费費 从從 里裡 将將 术術 幂冪 还還 晓曉 变變 当當 时時 们們 间間 务務
  简簡 单單 确確 终終 儿兒 啰囉 紧緊 赶趕 设設 边邊 调調 扩擴 机機 试試 约約 显顯 系係 询詢 双雙
  进進 础礎 组組 连連 占佔 内內 喽嘍 托託 劳勞 驾駕 头頭 话話 员員 饭飯 买買 卖賣 账賬 资資 货貨
  润潤 赚賺 摊攤 刚剛 妈媽 爷爺 师師 亲親 宝寶 贝貝 见見 听聽 记記 实實 准準 哟喲 呗唄 嗳噯 诶誒
  东東 书書 张張 台臺 装裝 标標 过過 没沒 满滿 净淨 余餘 顺順 验驗 板闆 裤褲 电電 脑腦 销銷 营營
  业業 亏虧`;

const TAX = '(小费|税[费|点]|(增值|消费|营业)税|服务费|手续费|利息|佣金|提成|利润)';
const GOODS =
  '(东西|商品|衣服|外套|裤子|裙子|鞋[子]|包|书|票|手机|电脑|饭[钱]|餐费|账单|房租|工资|月薪|薪水|奖金|本金|货)';

type ScriptConverter = (text: string) => string;

/** Returns a function that replaces each simplified character that has a traditional spelling. */
function createConverter(
  replace: (simplified: string, traditional: string) => string,
): ScriptConverter {
  const pairs = CHARACTER_PAIRS.trim().split(/\s+/);
  const replacements = new Map(
    pairs.map((pair) => [pair.charAt(0), replace(pair.charAt(0), pair.charAt(1))]),
  );
  return (text) => [...text].map((character) => replacements.get(character) ?? character).join('');
}

function convertValues<Key extends string>(
  formsByKey: Readonly<Record<Key, Forms>>,
  convert: (forms: Forms) => Forms,
): Record<Key, Forms> {
  const converted: Record<Key, Forms> = { ...formsByKey };
  for (const key in formsByKey) converted[key] = convert(formsByKey[key]);
  return converted;
}

function createNumbers(addTraditional: (forms: Forms) => Forms): NumberTable {
  const convert = (forms: Readonly<Record<string, Forms>>): Record<string, Forms> =>
    convertValues(forms, addTraditional);
  return {
    cardinals: convert({
      0: '零|〇|○',
      1: '一|壹|幺',
      2: '二|两|贰|弍',
      3: '三|叁|叄',
      4: '四|肆',
      5: '五|伍',
      6: '六|陆',
      7: '七|柒',
      8: '八|捌',
      9: '九|玖',
      20: '廿',
      30: '卅',
      40: '卌',
    }),
    scales: convert({
      10: '十|拾',
      100: '百|佰',
      1000: '千|仟',
      1e4: '万',
      1e8: '[个]亿',
      1e12: '兆|万亿',
      1e16: '京',
    }),
    scaleJoiners: '零|〇',
    hasElidedScale: true,
    decimalPoints: addTraditional('[小数]点'),
    negativeSigns: addTraditional('负[的]'),
    fractions: convert({ '1/2': '一半[儿]' }),
    denominatorLinks: '分之',
    mixedNumberJoiners: '又',
    // A bare 半 is left out, because 三点半 is a clock time.
    offsetsAfter: convert({ '1/2': '个半' }),
    minimumFractionalScale: 1e4,
  };
}

/** 折 names the share that is paid: in tenths (八折), or with two digits in hundredths (八五折). */
function createDiscounts(): PatternsByFormula {
  const digits = [...'一二三四五六七八九'];
  const discounts: Record<string, Forms> = {
    'a×b÷10': '{a} (打[个|了]|的|现在打|再打|按) {b:number} 折',
    'a×0.5': '{a} (打[个|了]|的) (对|半)折',
  };
  digits.forEach((tens, tensIndex) => {
    ['', ...digits].forEach((units, unitsIndex) => {
      const percentage = 10 * (tensIndex + 1) + unitsIndex;
      const formula = `a×${percentage}%`;
      const spellings = units === '' ? `${tens}十` : `${tens}[十]${units}`;
      discounts[formula] = `{a} (打[个|了]|的|现在打|再打|按) (${percentage}|${spellings}) 折`;
    });
  });
  return discounts;
}

/** A digit after 块 counts tenths (毛), and a second one hundredths (分): 三块五毛二 is 3.52. */
function createSubunitAmounts(): PatternsByFormula {
  const digits = [...'一二三四五六七八九'].map((word, index) =>
    index === 1 ? '(2|二|两)' : `(${index + 1}|${word})`,
  );
  const amounts: Record<string, Forms> = {};
  digits.forEach((tenths, tenthsIndex) => {
    ['', ...digits].forEach((hundredths, hundredthsIndex) => {
      const value = `0.${tenthsIndex + 1}${hundredthsIndex === 0 ? '' : hundredthsIndex}`;
      const ending = hundredths === '' ? '[钱]' : `${hundredths}[分]`;
      amounts[value] = `${tenths}(毛|角)${ending}`;
      amounts[`a+${value}`] = `{a:number} (块|元) ${tenths}[毛|角]${ending}`;
    });
    amounts[`a+0.0${tenthsIndex + 1}`] = `{a:number} (块|元) 零${tenths}[分]`;
  });
  return amounts;
}

function createTerms(): PatternsByFormula {
  const of = '(的|嘅)';
  const and = '(和|与|跟|同[埋]|[以]及)';
  const share = `([之|当]中|里[面]|[之|当]中${of}|里[面]${of}|${of})`;
  const power = '(次方|次幂|次|乘方)';
  return {
    'a^2': `{a} [${of}] 平方[数|值]|{a} 自乘`,
    'a^3': `{a} [${of}] 立方[数|值]`,
    'a^b': [`{a} ${of} [第] {b} ${power}`, `{a} ${of} (指数|幂) {b}`],
    '√a': [
      `(根号[下]|开根号|开平方|平方根|开方) [${of}] {a}`,
      `{a} [${of}] ([算术|正]平方根|根号|开[个]根[号]|开[平]方[根]|方根)|{a} ${of}根`,
    ],
    '3√a': ['(立方根[号]|开立方) {a}', `{a} [${of}] (立方根|开立方[根])`],
    'b√a': [
      `{a} ${of} {b:number} 次[方]根`,
      `{a} [${of}] 开 {b:number} 次(方|根|方根|根号)`,
      '{b:number} 次(根号[下]|方根) {a}',
    ],
    'a%': ['百分之 {a:number}', '{a} (个百分点|percent|趴|巴仙|个percent)'],
    'a×b': [
      `{a} ${share} {b:percent}`,
      `{a} ${share} {b:fraction}`,
      `{a:percent} ${of} {b}`,
      `{a:fraction} ${of} {b}`,
      `{a} ${of} {b} 倍`,
      `{a:number} 倍${of} {b}`,
      `{a} ${of} {b:percent} [${of}] ${TAX}`,
    ],
    'a×(b×10)%': `{a} ${of} {b:number} 成`,
    'a×(b×10+c)%': `{a} ${of} {b:number} 成 {c:number}`,
    'a+b': `比 {a} (多|大|高) {b} [${of}数[字]]`,
    '|a−b|': `{a} ${and} {b} ([之间]${of}差[值|额|距|价]|之差|[之间][相]差[了])`,
    'a−b': [`{a} 减[去|掉] {b} (${of}差[值|额]|之差)`, `比 {a} (少|小|低) {b} [${of}数[字]]`],
    'a÷b': `{a} (${and}|除[以]) {b} (${of}(商|比值)|之商)`,
    a: [
      `{a:sum} (${of}([总]和|总数|合计)|之和)`,
      `{a:product} (${of}[乘]积|之积)`,
      `{a:percent} [${of}] ${TAX}`,
      `${TAX} {a:percent}`,
      `{a:number} ${of} ${GOODS}`,
    ],
    '(a+b)÷2': `{a} ${and} {b} ${of}平均(数|值)`,
    'a×2': [`{a} ${of}双倍`, `双倍[${of}] {a}`],
    'a÷2': `{a} ${of}半(数|价)`,
    '1÷a': `{a} ${of}倒数`,
    ...createDiscounts(),
    ...createSubunitAmounts(),
  };
}

function createCommands(): PatternsByFormula {
  const and = '(和|与|跟|同[埋])';
  const from = '([之|当]中|里[面|边])';
  const increase =
    '(增加|增长|提高|上涨|涨[价]|加价|上调|上浮|多加|添加|提价|涨薪|加薪|升|上升|加收|另加|外加)[了]';
  const decrease =
    '(减少|降低|下降|降[价]|减价|下调|下跌|跌|优惠|便宜|扣[除|掉|去]|去掉|拿走|拿掉|少|让利|立减|砍掉|抹掉|亏|花[掉|去]|用(掉|去|了)|借出|吃掉|卖(掉|出))[了]';
  const share = '([平均]分(成|为|给|做)|平分[成|给]|均分[成|为|给]|等分[成|为])';
  const equals = '(是|有|等于)';
  const people = '([个]人|个(朋友|同学|小朋友|孩子)|家|个月|期|天)';
  const split = '([来|去][平均|平|均](分|摊)[摊|担][一下]|aa[制])';
  const counter = '(个|件|本|张|瓶|杯|份|斤|公斤|盒|包|箱|支|只|台|双|人|个人|天|个月|小时)';
  return {
    'a+b': [
      `{a} ${increase} {b:amount}`,
      `${increase} {b:amount}`,
      '{b} 加(到|在|进) {a} [上[面|去]|里[面]|中]',
      '[在|给] {a} (上[面]|的基础上) [再] (加[上]|增加) {b}',
      `{a} (含|加[上|收]|算上|连) {b:percent} [的] ${TAX}`,
      '{a} [要|再] (赚|挣|加) {b:percent} [的利润] (卖|售价|定价)',
      '{a} [又|再] (赚|挣|收|存|来|进|得|给我)[了] {b:number}',
      `{a:number} ${and} {b:number} (是|等于|得) (多少|几)`,
    ],
    'a−b': [
      `{a} ${decrease} {b:amount}`,
      `${decrease} {b:amount}`,
      `{a} ${from} (减[去|掉]|${decrease}) {b:operand}`,
      `{b} 从 {a} [${from}] (减去|减掉|扣除|扣掉|去掉)`,
      `{a} ${and} {b} 相减`,
      '{a} 比 {b} (多|大) (多少|几)',
      '{b} 比 {a} (少|小) (多少|几)',
      '{a} (打|享受|有) {b:percent} [的]折扣',
      '{a} 折扣 {b:percent}',
      `{a} [我|又|再] (买[东西|菜|书]花[了]|给[了](他|她)|付[了]|还[了]) {b:number}`,
      '[给|付][了][他|她|老板] {a:number} [买|花|消费][了] {b:number} [应该|该|要] 找[我|回|零]',
      '{b:number} (给|付)[了][他|她|老板] {a:number} [应该|该|要] 找[我|回|零]',
      '{a} (打|有) {b:percent} off',
    ],
    'a×b': [
      '{a} (扩大|放大)[到|为] [原来的] {b} 倍',
      '{a} (乘[以|上]|翻) {b} 倍',
      '{a:number} 个 {b:number} [相加|加起来|的和]',
      `(一|每)${counter} [${GOODS}] {a:number} [我][买|要][了] {b:number} ${counter}`,
      `{a:number} (一|每)${counter} [我][买|要][了] {b:number} ${counter}`,
      `单价 {a:number} [买|数量] {b:number} [${counter}]`,
      `[买][了] {b:number} ${counter} [${GOODS}] (每${counter}|一${counter}|单价) {a:number}`,
      `{a} (按|收|抽) {b:percent} [算|收|交] [的] ${TAX} (是|有|要) 多少`,
      '{a} 缩小(到|为) [原来的] {b:fraction}',
    ],
    'a÷b': [
      `{a} ${share} {b} [[等]份|[个]人|组]`,
      `${share} {b} [等]份`,
      `{a} ${and} {b} 相除`,
      '{a} 被 {b} 除',
      '用 {b} [去|来] 除 {a}',
      '{b} 去除 {a}',
      `{a} [${from}] (有|包含) (多少|几)个 {b}`,
      `{a} ${equals} {b} 的(多少|几)倍`,
      `{a} [由|给|让|我们|咱们] {b:number} ${people} (${split}|分|每[个]人|一[个]人|人均)`,
      `{a} (分[给|成]|除以|除) {b:number} (${people}|份)`,
      `{b:number} ${people} [一共|总共|一起] [吃[饭][花]|花|消费|用|分|平分|平摊|aa][了] {a:number} (${split}|[平均]每[个]人|一[个]人|人均)`,
      `{b:number} ${people} (${split}|分) {a:number}`,
      '{a} 缩小[到|为] {b:number} 倍',
    ],
    'a+(b×10)%': `{a} (${increase}|加[上]) {b:number} 成`,
    'a−(b×10)%': `{a} (${decrease}|减[去|掉]) {b:number} 成`,
    'a^b': '{b:number} 个 {a:number} (相乘|连乘)',
    a: [
      '{a:sum} (相加|[加|合]起来|[加|合]在一起|加一起|加到一起|加埋|求和|加总|一共|总共|合计)',
      '(求和|加总|相加) {a:sum}',
      '{a:product} (相乘|乘起来|乘在一起)',
      '{a:sum} (加一块[儿]|加[在|到]一块[儿]|合一起|凑一起|加一下|加一加|加加|合共|夹埋)',
    ],
    'a×2': ['{a} (翻[一|个]倍|翻[一]番|加[一]倍)', '翻[一|个]倍|翻[一]番|加[一]倍'],
    'a×4': '{a} 翻两番',
    'a÷2': ['{a} (减[一]半|折半|对半分)', '减[一]半|折半'],
    'a÷b×100': '{a} (是|占) {b} 的 (百分之(多少|几)|百分比)',
    'a×(1+b)': `{a} ${increase} {b:fraction}`,
    'a×(1−b)': `{a} ${decrease} {b:fraction}`,
  };
}

function createExamples(): VoiceExample[] {
  return [
    { category: 'basic', transcript: '12乘以7', expression: '12×7' },
    { category: 'basic', transcript: '从250里减去18', expression: '250−18' },
    { category: 'basic', transcript: '300万除以12等于多少', expression: '3000000÷12' },
    { category: 'decimal', transcript: '十九点九乘3加5', expression: '19.9×3+5' },
    { category: 'percent', transcript: '80的百分之十五', expression: '80×15%' },
    { category: 'percent', transcript: '200增加10%', expression: '200+10%' },
    { category: 'percent', transcript: '600打八五折', expression: '600×85%' },
    { category: 'power', transcript: '9的平方', expression: '9^2' },
    { category: 'power', transcript: '2的16次方', expression: '2^16' },
    { category: 'root', transcript: '根号169', expression: '√169' },
    { category: 'root', transcript: '64的立方根', expression: '3√64' },
    { category: 'fraction', transcript: '90的三分之二', expression: '90×2÷3' },
    { category: 'parentheses', transcript: '左括号4加5右括号乘以3', expression: '(4+5)×3' },
    { category: 'parentheses', transcript: '4加5的和除以3', expression: '(4+5)÷3' },
    { category: 'continuation', transcript: '乘以4', expression: '×4' },
    { category: 'continuation', transcript: '再除以2', expression: '÷2' },
  ];
}

/** Returns the words that can stand before or after a calculation without changing it. */
function createDiscourseWords(): string[] {
  return [
    '哎(呀|哟)|唉|诶|欸|哦|噢|喔|额|哈|哇|咦|嗳|呀|嘿嘿|那个|这个|那啥|这|就是[说]|就|也就是|其实|反正|对|行|得嘞|好嘞|是这样|话说|顺便|刚才|刚刚|今天|现在|重新|再|又|还|到底|究竟|具体|准确|正好|实际|最后|最终|一共|总共|总计|合计',
    '老(板|师|铁|弟|哥|兄|妹)|师傅|哥们[儿]|兄弟|大(哥|姐|佬)|姐[妹|姐]|哥[哥]|朋友|同学|亲[爱的]|宝(贝|宝)|孩子|闺女|儿子|小(爱|度|艺)[同学]|siri|助手',
    '[帮|给|替|告诉](俺|咱|人家|奶奶|爷爷|妈妈)|俺[们]|咱|侬|阿拉|我哋|帮[帮]忙|帮帮我|辛苦[你]|谢[了|啦|谢]|感谢|赶快|马上|立刻|快[点儿|些]|直接',
    '看[看|一下|下]|瞧[瞧]|瞅[瞅]|听[着|好]|想想|[核|验]算|确认|核对|说[一下|下|说]|报一下|[计]数|计下|睇下|唔该晒',
  ];
}

/** Includes the Cantonese words of zh-HK. `region` selects the script of displayed text. */
export function createChineseTable(region: string): WordTable {
  const allowBothScripts = createConverter((simplified, traditional) =>
    groupForms([simplified, traditional]),
  );
  const addTraditional = (forms: Forms): Forms => listAlternatives(forms).map(allowBothScripts);
  const convertScript = createConverter((simplified, traditional) =>
    ['TW', 'HK', 'MO'].includes(region) ? traditional : simplified,
  );
  const bracket = '[小|圆]括(号|弧)';
  const answer = '(答案|结果|得数|[数]值|解)';
  return {
    decimalSeparator: 'dot',
    isUnspaced: true,
    numbers: createNumbers(addTraditional),
    operators: convertValues(
      {
        add: '加[上|号|了]',
        subtract: '减[去|掉|号|了]',
        multiply: '乘[以|上|于|号]',
        // In textbooks 2除10 is 10÷2, but in everyday speech 除 is short for 除以.
        divide: '除[以|于|号]',
      },
      addTraditional,
    ),
    terms: convertValues(createTerms(), addTraditional),
    commands: convertValues(createCommands(), addTraditional),
    ...convertValues(
      {
        openParentheses: `[左|前|开|打开|正]${bracket}|${bracket}(开[始]|里[面]|内)`,
        closeParentheses: `[右|后|关[闭]|闭[合]|反|回|收]${bracket}|${bracket}(结束|关[闭]|闭[合]|完|回)|括(回[来]|起来)`,
        connectors: [
          '再|又|还要|完了|然后|接着|接下来|之后|以后|后|最后|跟住|并且',
          '[的|所得[的]|得到的|得出的|把|将|用](结果|答案|得数)|[把|将](它|这个[数])|整体|全部',
        ],
        listJoiners: '和|与|跟|同[埋]|[以]及|还有',
        articles: '数字|正|nt|hk|us',
        remainderWords: '剩[下|余][几]|余下[几]',
        fillers: '嗯|呃|那个',
        leadIns: [
          '嘿|嗨|喂|你好|您好|哈(啰|喽)|ok|好[的]|嗯|呃|啊|哎|那[么]|所以|现在|对了|不好意思|计算(器|机)',
          '请[问|教]|麻烦|拜托|劳驾|唔该|快速|赶紧|你|您|我[们]|咱们|来|去|先|一下[子]|下|看[看]',
          '能[不能|否|够]|可[不可]以|可唔可以|可否|会[不会]|想[要]|要|需要|希望|试[试|着]|让我',
          '(帮|给|替|为|同|跟|告诉|教)[我[们]]|帮[个]忙|帮手|话我知|说[说|出]|讲|回答|显示|问[问]',
          '[计|运|心]算[出|算|一算]|计|求[出|解]|解[答|出]|找[出]|得出|查[查|询]|知[不知]道|知唔知|晓[不晓]得|知',
          '(多少|什么|几多|几)(是|系|等于)|(怎么|怎样|如何)[算]',
          `[这|一|有|下][个|道|列|面][简单的] [数学|算术|计算](题[目]|问题|算式|等式|式子|方程[式])|数学[题]|${answer}[是]`,
          '如果|假如|假设|要是|若|当|把|将|用|拿|从|对',
          ...createDiscourseWords(),
          '等(一下|等|下|会[儿])|稍等|比如[说]|比方说|忘了|有|手[里|上|头]|身上|卡里|兜里|原来|本来|原本|是|的|吃[了]|花[了]|消费[了]|买[了]',
          '[原|进|标|定|售|总|单|报]价[格|钱]|成本[价]|税前|不含税|预算|总额|金额',
          `[(一|这|那)(个|件|双|条|本|台|顿|张)] ${GOODS}`,
          '多少[钱]|几多|等于|得|加起来[是]',
        ],
        closings: [
          '等[于]|是|为|得[到|出]|系|有|就|会|应该|要|能|可以|变成|到底|究竟|大(约|概)|一共|总共|共|合计',
          '多少[钱]|几多[钱]|什么|甚么|啥|多大|哪个[数]|什么数[字]|咩|乜[嘢]',
          // A bare 几 is left out, because 十几 means "ten-odd".
          '(等[于]|是|为|得[到]|有)几',
          `[的|嘅][最终|最后|计算|正确][的]${answer}`,
          '的话|[之|以]后|[的]时[候]|[折后]价(格|钱)|的价(格|钱)|每(份|人|个人)',
          '呢|吗|嘛|啊|呀|吧|啦|哦|喔|了|呐|来着|好(吗|不好)|行(吗|不行)|谢谢[你]|多谢|唔该|请|麻烦[你]',
          '[你]知[不知]道|告诉我|[帮|给]我|[计]算[一下|下|算|出来]|(怎么|怎样|如何)',
          ...createDiscourseWords(),
          '呗|咧|哩|嘞|喽|啰|咯|捏|哒|哇|嘎|㗎|啩|呃|嗯|来|的|是不|对吧|好不|可以吗|好多|几钱|多钱|多少(块[钱]|元)|啥子|咋算|个啥|多少个|(等于|是|得)个几',
          '卖|付|给|出|掏|交|花|收|拿|分(到|得|多少[钱])|摊|算下来|下来|合|该|需要|才|到手|实付|应付|现价|售价|卖价|总价|含税[价]|税后|折后|完|平均(每|一)[个]人|人均|一[个]人|各|每(个|位|家|期|[个]月)',
        ],
      },
      addTraditional,
    ),
    currencies: convertValues(
      {
        '¥': '元|圆|块[钱]|蚊|人民币|多少(钱|块[钱]|元)|几多钱|大洋|rmb',
        NT$: '[新]台币',
        HK$: '港(币|元|纸)',
        $: '美(元|金)',
        '€': '欧元',
      },
      addTraditional,
    ),
    examples: createExamples().map((example) => ({
      ...example,
      transcript: convertScript(example.transcript),
    })),
    contextualStrings: convertScript(
      '加 加上 减 减去 乘 乘以 除以 点 负 百分之 分之 平方 立方 次方 根号 平方根 立方根 左括号 右括号 一半 倍 打折 等于多少',
    ).split(' '),
    speech: {
      negative: convertScript('负{value}'),
      approximate: convertScript('大约{value}'),
      decimal: convertScript('{integer}点{fraction}'),
      longNumber: convertScript('一个{count}位数，开头是 {digits}'),
    },
  };
}
