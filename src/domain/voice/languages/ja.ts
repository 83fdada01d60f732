import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// Katakana and hiragana match each other, so each reading is listed once.
function createNumbers(): NumberTable {
  return {
    cardinals: {
      0: '零|〇|ゼロ|れい',
      1: '一|壱|いち|いっ|ひとつ',
      2: '二|弐|に[ー|い]|ふたつ',
      3: '三|参|さん|みっつ',
      4: '四|よん|よっつ',
      5: '五|ご[ー|う]|いつつ',
      6: '六|ろく|ろっ|むっつ',
      7: '七|なな|しち',
      8: '八|はち|はっ|やっつ',
      9: '九|きゅう|ここのつ',
    },
    scales: {
      10: '十|拾|じゅう|じゅっ|じっ',
      100: '百|ひゃく|びゃく|ぴゃく',
      1000: '千|せん|ぜん',
      1e4: '万|萬|まん',
      1e8: '億|おく',
      1e12: '兆|ちょう',
      1e16: '京',
    },
    scaleJoiners: 'とんで|飛んで',
    decimalPoints: '点|てん|コンマ|ドット|ポイント',
    decimalDigits: { 0: 'まる' },
    negativeSigns: 'マイナス[の]|負の',
    fractions: { '1/2': '半分|はんぶん' },
    denominatorLinks: '分の|ぶんの',
    mixedNumberJoiners: 'と|か',
    offsetsAfter: { '1/2': '半' },
  };
}

function createTerms(): PatternsByFormula {
  const power = '(乗|じょう)';
  const tenth = '(割|わり)';
  const off = '(引き|引|びき|オフ|off|割引[き]|値引き|減|ダウン)';
  const more = '(増し|増|まし|アップ|up|割増[し]|上乗せ)';
  const of = '[の|から|を|が|で]';
  return {
    'a^b': `{a} の {b} ${power}|{a:number} {b:number} ${power}`,
    'a^2': '{a} [の] (自乗|じじょう|平方)',
    'a^3': '{a} の 立方',
    '√a': '(ルート|root|平方根) [の] {a}|{a} の (平方根|へいほうこん|ルート|自乗根)',
    '3√a': '{a} の (立方根|りっぽうこん)|立方根 [の] {a}',
    'b√a': `{a} の {b} ${power}(根|こん)|{b:number} ${power}根 [の] {a}`,
    'a%': '{a} (パーセント|パー|ぱーせんと)',
    '(a×10)%': `{a:number} ${tenth}`,
    '(a×10+b)%': `{a:number} ${tenth} {b:number} (分|ぶ)`,
    'a×b': [
      '{a} の [うち[の]] {b:percent}',
      '{a} の [うち[の]] {b:fraction}',
      '{a} の {b} (倍|ばい)',
      '{a:number} (が|を|の(物|もの|商品)(が|を)) {b:number} (個|つ|枚|本|人分|冊) [分|買う|買ったら|買って]',
      '{a} と {b} [と] の 積',
    ],
    'a−b': [
      `{a} ${of} {b:percent} ${off}`,
      '{a} (の|から) {b:number} (引き|引|オフ|値引き)',
      '{a} (の|から) {b:number} 円割引[き]',
      '{a} より {b} (少ない|小さい) [数]',
    ],
    'a+b': [
      `{a} [の|に|から] {b:percent} ${more}`,
      '{a} より {b} (多い|大きい) [数]',
      '{a} [の|に|で] [消費]税 [が|は] {b:percent} (込み|込|込みで)',
      '{a} (に|で) [消費]税 [が|は] {b:percent} [だと|なら|で] 税込[み]',
    ],
    '|a−b|': '{a} と {b} [と] の (差|差額|違い)',
    'a÷b': '{a} と {b} [と] の 商',
    a: [
      '{a:sum} [と] の (合計|和|総和|足し算|トータル)',
      '{a:product} [と] の (積|掛け算|かけ算)',
      '[消費]税 {a:percent}',
      '{a:percent} の [消費]税',
    ],
    'a×(b×10)%': '{a} の {b:number} (掛け|がけ)',
    'a×12': '{a:number} ダース',
    '(a+b)÷2': '{a} と {b} の 平均[値]',
    'a×2': '{a} の (倍|ばい)',
    'a÷2': '{a} の 半額',
    '1÷a': '{a} の 逆数',
  };
}

function createCommands(): PatternsByFormula {
  // Each verb in its dictionary, -te, -ta, conditional and polite forms.
  const ichidan = (stems: string): string =>
    `(${stems})(る|て|た|たら|れば|ます|ました|よ|ろ|たい|なさい)`;
  const su = (stems: string): string =>
    `(${stems})(す|して|した|したら|せば|します|せ|したい|しなさい)`;
  const ku = (stems: string): string =>
    `(${stems})(く|いて|いた|いたら|けば|きます|け|きたい|きなさい)`;
  const ru = (stems: string): string =>
    `(${stems})(る|って|った|ったら|れば|ります|れ|りたい|りなさい)`;
  const suru = (nouns: string): string =>
    `(${nouns})[を](する|して|した|したら|すれば|します|しろ|したい|しなさい)`;
  const add = `(${su('足|た|増や')}|${ichidan('加え|くわえ|合わせ|あわせ|足し合わせ|乗せ|のせ')}|${ichidan('付け|つけ|入れ|含め')}|${suru('プラス|加算|足し算|合計|追加|上乗せ')})`;
  const subtract = `(${ku('引|ひ|差し引|割り引')}|${su('減ら')}|(使|払|支払)(う|って|った|ったら|えば)|${ru('取')}|${suru('マイナス|減算|引き算|値引き|割引|割り引き')})`;
  const multiply = `(${ichidan('掛け|かけ|掛け合わせ|かけ合わせ|かけあわせ|乗じ')}|${suru('乗算|掛け算|かけ算')})`;
  const divide = `(${ru('割|わ')}|${ichidan('分け')}|${suru('除算|割り算|割り勘[に]|山分け|等分')}|割り勘)`;
  const make = `[に]${suru('')}`;
  // Without を, a step needs a finished verb form: 12かける is an unfinished product.
  return {
    'a+b': [
      `{a} (に|と|へ) {b} [を] ${add}`,
      '{a:number} と {b:number} [を|で] (合わせて|全部で|合計)',
      '{a:number} と {b:number} で (いくつ|いくら|何円)',
      `{a} を {b} (に|と) ${add}`,
      `{a} を {b:amount} ${su('増や')}`,
      `[に] {b} を ${add}`,
      '{b} (足|た)(して|したら)|{b} プラスして',
      `{a} を {b:percent} ${suru('アップ|値上げ|増しに')}`,
    ],
    'a−b': [
      `{a} (から|より) {b} [を] ${subtract}`,
      `{b} を {a} から ${subtract}`,
      `{a} (持って[い]て|あって|のうち|で) {b} [を|の買い物を] (使|払)(う|って|った|ったら|えば)`,
      `{a} を {b:amount} ${su('減ら')}`,
      `[から] {b} を ${subtract}`,
      '{b} (引|ひ)(いて|いたら)|{b} マイナスして',
      `{a} を {b:percent} ${suru('割引|値引き|値下げ|オフ[に]|引き[に]|引[に]')}`,
    ],
    'a×b': [
      `{a} (に|と) {b} [を] ${multiply}`,
      `{a} を {b} (に|で|と) ${multiply}`,
      `[に] {b} を ${multiply}`,
      '{b} (掛け|かけ)(て|たら)',
      `{a} を {b} 倍 [${make}]`,
      `{b} 倍 [${make}]`,
      `{a} を {b:fraction} ${make}`,
      `{b:fraction} ${make}`,
    ],
    'a÷b': [
      `{a} [を] {b} [人] で ${divide}`,
      `{b} で {a} を ${divide}`,
      `{b} [人] で ${divide}`,
      `{a} を {b} 等分 [${make}]`,
      `{a} を {b} (つ|人|個) に ${divide}`,
    ],
    a: [`{a:sum} [を] [全部] ${add}`, `{a:product} [を] [全部] ${multiply}`],
    'a^b': [`{a} を {b} 乗 [${make}]`, `{b} 乗 [${make}]`],
    'a×2': [`{a} を 倍 ${make}`, `倍 ${make}`],
  };
}

/** Words that are ignored both before and after the calculation. */
function createConversationWords(): string[] {
  return [
    // Interjections, politeness and terms of address
    'ねえ|ねぇ|ねー|なあ|なぁ|おい|あ[っ|れ|ー]|ほら|はい|うん|まあ|さあ|さて|よし|オッケー|ok|もう一(回|度)|ちょっと|ちょい|すぐ|早く|至急|今|正確に|ざっと|だいたい|大体|約|一体|いったい|結局',
    'すみません|すいません|すまん|ごめん[なさい]|悪い|わるい|申し訳(ない|ありません)|恐れ入ります|ありがとう[ございます]|よろしく|(お願い|おねがい)[します|いたします|できます]|頼む[わ]|頼みます',
    '電卓[さん|くん]|siri|シリ|グーグル|アレクサ|こんにちは|おはよう[ございます]|こんばんは|もしもし',
    // Questions and results
    '何|なに|なん|なんぼ|いくつ|幾つ|いくら|幾ら|おいくら|どれ(くらい|ぐらい|だけ)|どの(くらい|ぐらい)|どんだけ|どう|何円',
    'です|でしょう|でしょ|だ|だっけ|だった|でした|っけ|だろう|だろ|や|やろ|やねん|やっけ|やった|やん|やろう|じゃ[ろ|ろう|った]|だべ|べ|のー|のう|っす|か|かな[あ|ぁ]|かしら|かい|ね|よ|ん|さ|な|わ|けど|けれど|が|は|って|を|で',
    '[に](なる|なります|なった|なん[の]|なりそう)|答[え]|こたえ|解答|正解|結果|計算|合計|金額|値段|価格|代金|お会計|会計|全部で|合わせて|トータル|総額',
    '(教え|おしえ|求め|答え|調べ)(て|なさい|よ|る|たい|ろ)|(計算|出|確認)(して|しなさい|したい|する|できる|できます|しといて)|解いて|知りたい|知って(る|ます)|(分|わ)か(る|ります|らない|んない)|言って|やって|聞きたい',
    'ください|下さい|くれ[る|ない|ます|ません|へん|ん]|くださ(る|います|いません)|もらえ(る|ない|ます|ません)|もらって[も]いい|いただけ(る|ます|ません)|いただきたい|ほしい|欲しい|ちょうだい|みて|いい',
  ];
}

function createLeadIns(): string[] {
  return [
    'あの[う|ー|さ|ね]|その[う|ー]|じゃあ|では|それでは|それじゃ[あ]|それで|そしたら|ほな|ほんなら|ちなみに|ところで|そういえば|例えば|たとえば|もし|あと|次[は]|つぎ|まず|待って',
    '質問|問題|宿題|[次|この]の (計算|式|問題)|この (計算|式|問題)|定価|仕入れ[値]|原価|単価|家賃|料金|税抜[き]|税別|本体[価格]|元値|予算|所持金|給料',
  ];
}

function createClosings(): string[] {
  return [
    'と|に|の|なら|だと|とは|では|には|ら|イコール|値|数|数字|もの|とき|時|場合|どう(したら|すれば)いい|払(う|えば)|支払[い]|お支払い',
    // After a split or a tax
    '(1|一)人[あたり|当たり|分|ずつ]|ひとり[あたり|ずつ]|税込[み]|割引後',
  ];
}

export function createJapaneseTable(): WordTable {
  const bracket = '(括弧|かっこ)';
  return {
    decimalSeparator: 'dot',
    isUnspaced: true,
    numbers: createNumbers(),
    operators: {
      add: '(足す|たす|足して)[ことの]|プラス',
      subtract: '(引く|ひく)[ことの]|マイナス',
      multiply: '(掛ける|かける)[ことの]|掛け|かけ|掛',
      divide: '(割る|わる)[ことの]|割',
    },
    openParentheses: `${bracket}[開く|開き|ひらく|ひらき|開いて|はじめ|始め]|(開き|左|始め)${bracket}`,
    closeParentheses: `${bracket}[を](閉じ[る|て]|とじ[る|て]|終わり)|(閉じ|とじ|右|終わり)${bracket}`,
    terms: createTerms(),
    commands: createCommands(),
    connectors: [
      'そして|それから|さらに|更に|次に|その後|そのあと|から|あと|最後に',
      '[その] (答え|結果|数|値|合計)|もの|やつ|の|それ|これ|そこ|全体|全部',
      'それを|これを|[その](答え|結果)を|ものを|数を|のを',
    ],
    listJoiners: 'と',
    particles: 'つ',
    currencies: { '¥': '[何]円', $: 'ドル', '€': 'ユーロ' },
    fillers: 'え[ー|っ|ーっ|え]と|えー|あー|うーん|んー[と]',
    remainderWords: '残(る|り|ります|った|高|額)|のこり|お釣り|おつり|余(る|ります)',
    leadIns: [...createConversationWords(), ...createLeadIns()],
    closings: [...createConversationWords(), ...createClosings()],
    examples: [
      { category: 'basic', transcript: '12かける7', expression: '12×7' },
      { category: 'basic', transcript: '250から18を引く', expression: '250−18' },
      { category: 'basic', transcript: '300万を12で割るといくつ', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19.9かける3たす5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '80の15パーセント', expression: '80×15%' },
      { category: 'percent', transcript: '200たす10パーセント', expression: '200+10%' },
      { category: 'percent', transcript: '6000円の25%引き', expression: '6000−25%' },
      { category: 'power', transcript: '9の2乗', expression: '9^2' },
      { category: 'power', transcript: '2の16乗', expression: '2^16' },
      { category: 'root', transcript: 'ルート169', expression: '√169' },
      { category: 'root', transcript: '64の立方根', expression: '3√64' },
      { category: 'fraction', transcript: '90の3分の2', expression: '90×2÷3' },
      { category: 'fraction', transcript: '150の半分', expression: '150×1÷2' },
      {
        category: 'parentheses',
        transcript: 'かっこ4たす5かっこ閉じかける3',
        expression: '(4+5)×3',
      },
      { category: 'continuation', transcript: 'かける4', expression: '×4' },
      { category: 'continuation', transcript: 'それを2で割って', expression: '÷2' },
    ],
    contextualStrings: [
      'たす',
      '足す',
      'ひく',
      '引く',
      'かける',
      '掛ける',
      'わる',
      '割る',
      'プラス',
      'マイナス',
      '点',
      'パーセント',
      '割引',
      '割増',
      '乗',
      '2乗',
      '3乗',
      'ルート',
      '平方根',
      '立方根',
      '乗根',
      '分の',
      '半分',
      '倍',
      'かっこ',
      'かっこ閉じ',
      '合計',
      'イコール',
    ],
    speech: {
      negative: 'マイナス{value}',
      approximate: '約{value}',
      decimal: '{integer}点{fraction}',
      longNumber: '{digits} で始まる{count}桁の数',
    },
  };
}
