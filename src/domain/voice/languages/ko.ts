import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

function createNumbers(): NumberTable {
  return {
    cardinals: {
      0: '영|공|제로',
      1: '일|하나|한',
      2: '이|둘|두',
      3: '삼|셋|세',
      4: '사|넷|네',
      5: '오|다섯',
      6: '육|륙|여섯',
      7: '칠|일곱',
      8: '팔|여덟',
      9: '구|아홉',
      10: '열',
      20: '스물|스무',
      30: '서른',
      40: '마흔',
      50: '쉰',
      60: '예순',
      70: '일흔',
      80: '여든',
      90: '아흔',
    },
    scales: { 10: '십', 100: '백', 1000: '천', 1e4: '만', 1e8: '억', 1e12: '조', 1e16: '경' },
    decimalPoints: '[소수]점|쩜',
    negativeSigns: '마이너스|음수|음의',
    fractions: { '1/2': '[절]반' },
    denominatorLinks: '분(의|에|지)',
    mixedNumberJoiners: '와|과',
    offsetsAfter: { '1/2': '반' },
  };
}

// 이 is also the number 2. A particle that starts with it is listed both with and without it, so
// that 십이랑 ("10 and" or "12 and") has two readings and is refused.
const AND = '(와|과|[이]랑|하고|그리고|및)';
const OBJECT = '(을|를)';
const TAX = '(부가세|부가가치세|세금|팁|이자|수수료|봉사료|마진|vat)';
const GOODS =
  '(물건|상품|제품|옷|신발|가방|책|티켓|밥값|술값|식비|회비|월급|연봉|월세|정가|원가|가격|금액|공급가[액]|총액|예산|원금)';

function createTerms(): PatternsByFormula {
  // Recognizers often write the particle 의 as it is pronounced, 에.
  const of = '(의|에)';
  const share = '(의|에|에서|중[에|에서|의])';
  const power = '(승|[거듭]제곱)';
  return {
    'a^2': `{a} [${of}] (제곱|자승)`,
    'a^3': `{a} [${of}] (세제곱|큐브)`,
    'a^b': [`{a} ${of} {b} ${power}`, `{a} ${of} (지수|거듭제곱) {b}`],
    '√a': ['([스퀘어]루트|제곱근) {a}', `{a} [${of}] ([양의]제곱근|[스퀘어]루트|평방근)`],
    '3√a': `{a} [${of}] (세제곱근|입방근)`,
    'b√a': [`{a} ${of} {b:number} (제곱|승|차)근`, '{b:number} 제곱(근|루트) {a}'],
    'a%': '{a} (퍼센트|퍼센티지|프로|퍼)',
    'a×b': [
      `{a} [${share}] {b:percent}`,
      `{a} ${share} {b:fraction}`,
      `{a} ${of} {b} 배`,
      `{a:percent} 의 {b}`,
    ],
    'a×(b×10)%': `{a} ${of} {b:number} 할`,
    'a+b': '{a} 보다 {b} [만큼] [더] (큰|많은) (수|숫자|값|것|건|거)',
    'a−b': '{a} 보다 {b} [만큼] [더] (작은|적은) (수|숫자|값|것|건|거)',
    '|a−b|': `{a} ${AND} {b} [사이] [의] 차[이|액]`,
    'a÷b': `{a} ${AND} {b} 의 몫`,
    a: [
      '{a:sum} [의](합|합계|총합|덧셈)',
      '{a:product} 의(곱|곱셈)',
      `${TAX} {a:percent}`,
      `{a:percent} [의] ${TAX}`,
      `{a:number} 짜리 [${GOODS}]`,
    ],
    '(a+b)÷2': `{a} ${AND} {b} [의] 평균`,
    'a×2': [`{a} ${of} (배|갑절|곱절|더블)`, '{a:number} 두배[로]'],
    'a÷2': `{a} (절반|[의]반값)`,
    '1÷a': '{a} 의 역수',
    'a×3': '{a:number} 세배[로]',
  };
}

/** Returns the forms of the 하다 verbs that are made from `nouns`. */
function conjugateHada(nouns: string): string {
  return `(${nouns})(하(면|고|여|자|라|세요|시오|니까|는|다|려면)|해[서|라|요]|한[다|다면]|했(을|더니|다면|는데|어)|하(믄|모|면은)|할|합니다)`;
}

function createCommands(): PatternsByFormula {
  const to = '(에[다|다가]|에서)';
  const from = '(에서[부터]|[으]로부터|중에[서])';
  const by = '[으]로';
  const amount = `[${OBJECT}|만큼]`;
  const does = `[${OBJECT}] ${conjugateHada('')}`;
  const add = `(${conjugateHada('더|합|추가|합산|플러스|덧셈|더하기')}|합(치(면|고|자|세요)|쳐[서]|친|쳤을)|보(태[면|고|서|믄]|탠)|얹(으면|어|은))`;
  const subtract = `(빼[면|믄|모|면은|고|서|자|라|세요|시오|니까|는|다]|뺀[다|다면]|뺐(을|더니|다면)|뺄|떼(면|고)|뗀|까면|쓰(면|고)|썼(어[요]|는데|으면|다면|더니)|${conjugateHada('차감|제외|제|마이너스|뺄셈|빼기')})`;
  const multiply = conjugateHada('곱|곱셈|곱하기');
  const divide = `(나(누(면|믄|면은|고|어[서|라]|자|세요|시오|니까|는|다|었을)|눠[서|라|요]|눈[다|다면]|눴(을|더니|다면)|눌)|${conjugateHada('나눗셈|나누기')})`;
  const increase = `((증가|인상|할증)[하면|하고|해|한|되면|된|시키면|시켜|시킨]|(올|늘)(리면|리고|려|린)|오르면|오른|붙(이면|여[서]|인|으면|은)|(올랐|늘었)(어|는데|으면|다면)|늘(면|어나면)|남기(면|려면)|포함[하면|해[서]|한|시키면|된|되면])`;
  const decrease = `((할인|세일|감소|인하|디씨|디스카운트)[하면|하고|해|한|되면|된|받으면|받은|시키면|시켜|시킨|가|받아서|해서|해주면|해준대|한대|중인데|이면|이래|인데|들어가면|적용[하면|한]]|떨어지면|깎(으면|고|아[주면]|은)|내리면|줄(이면|이고|여|인)|내(려|린))`;
  const base = `(${to}|${OBJECT}|의|이|가|인데|에서는)`;
  const people = '(명[이|이서|에게|한테|으로]|사람[이|이서|에게|한테]|이서|개월[로|할부[로]])';
  const split = `(${divide}|나눠[서](내|가지|주|먹|갖)(면|려면|으면|기)|(더치페이|더치|엔빵|n빵|n분의1|분할|할부)[하면|로|해|하려면])`;
  const counter = '(개|명|장|권|병|잔|인분|박스|봉지|마리|개월|달|시간|킬로|번)';
  return {
    'a+b': [
      `{a} ${to} {b} ${amount} (${add}|더하기)`,
      `{a} ${OBJECT} {b} (${to}|${AND}) (${add}|더하기)`,
      `{b:operand} ${amount} [더] ${add}`,
      `{a} ${base} {b:amount} ${amount} ${increase}`,
      `{a} {b:percent} ${increase}`,
      `{b:percent} ${amount} ${increase}`,
      `{a} ${to} {b} ${amount} (더|또) ${add}`,
      `{a} [이|가] (있는데|있고|있었는데) {b:number} [${OBJECT}] [더] (받으면|받았어|생기면|벌면|${add})`,
      `{a:number} ${AND} {b:number} [은|는|이면|면] (얼마|몇)`,
    ],
    'a−b': [
      `{a} (${from}|${to}) {b} ${amount} (${subtract}|빼기)`,
      `{b} ${OBJECT} {a} ${from} (${subtract}|빼기)`,
      `{b:operand} ${amount} ${subtract}`,
      `{a} ${base} {b:amount} ${amount} ${decrease}`,
      `{a} {b:percent} ${decrease}`,
      `{b:percent} ${amount} ${decrease}`,
      `{a} [이|가] (있는데|있고|있었는데|중[에]|가지고|갖고) {b} [${OBJECT}] (${subtract}|주면|내면)`,
      `{a} ${from} {b:number} [${OBJECT}] (주면|내면|사면|사고|먹으면)`,
      `{a:number} [${OBJECT}] (내고|냈는데|내면|냈어|주고) {b:number} [${OBJECT}] [사면|샀으면|이면] (거스름돈|잔돈)`,
      `{b:number} [인데|사고|샀는데] {a:number} [${OBJECT}] (내면|냈으면|냈어|주면) (거스름돈|잔돈)`,
    ],
    'a×b': [
      `{a} ${to} {b} ${amount} (${multiply}|곱하기)`,
      `{a} ${OBJECT} {b} (${to}|${AND}|${by}) (${multiply}|곱하기)`,
      `{b:operand} [${OBJECT}|${by}] ${multiply}`,
      `{a} ${OBJECT} {b} 배 [${by}] [${conjugateHada('')}]`,
      `{b:operand} 배 [${by}] [${conjugateHada('')}]`,
      `{a:number} (짜리|씩) [${GOODS}] [${OBJECT}] {b:number} ${counter} [사면|샀어|샀는데|이면|면]`,
      `((한|1) ${counter} (에|당)|하나에|개당|인당) {a:number} [인데|이면|씩|짜리] {b:number} ${counter} [사면|이면|면]`,
    ],
    'a÷b': [
      `{a} [${OBJECT}|${to}] {b} [명|개] ${by} (${divide}|나누기)`,
      `{a} ${to} {b} [${OBJECT}] (${divide}|나누기)`,
      `{a} ${OBJECT} {b} 명(이[서]|에게) ${divide}`,
      `{b} ${by} {a} ${OBJECT} ${divide}`,
      `{b:operand} [명] ${by} ${divide}`,
      `{a} ${OBJECT} {b} 등분 [${conjugateHada('')}]`,
      '{a} (은|는) {b} 의 몇배',
      `{a} [${OBJECT}|인데|나왔는데] {b:number} ${people} [똑같이|같이|균등하게] ${split}`,
      `{a} [${OBJECT}|인데|나왔는데] {b:number} (명|사람)[이|이면|이서] [내면] ((한|1) (명|사람)|[일|1]인) [당|에]`,
      `{b:number} ${people} {a} [${OBJECT}] [똑같이] ${split}`,
      '{a} (나누기|/|÷) {b:number} 명',
    ],
    a: [
      `{a:sum} [${OBJECT}] [다|모두|전부|서로] ${add}`,
      `{a:product} [${OBJECT}] [다|모두|전부|서로] ${multiply}`,
      `{a:sum} ${OBJECT} 더하기`,
      `{a:product} ${OBJECT} 곱하기`,
      '{a:sum} [은|는] (합쳐서|합해서|합이|총|모두|다해서|전부)',
    ],
    'a^2': [`{a} ${OBJECT} 제곱 ${does}`, `제곱 ${does}`],
    'a^3': `{a} ${OBJECT} 세제곱 ${does}`,
    'a^b': [`{a} ${OBJECT} {b} (승|[거듭]제곱) ${does}`, `{a} ${OBJECT} {b:number} 번 ${multiply}`],
    '√a': '{a} (에|에다) 루트 [를] 씌(우면|워|운)',
    'a÷2': [
      `{a} ${OBJECT} [절]반으로 ${divide}`,
      `[절]반으로 ${divide}`,
      `{a} [${OBJECT}] (반띵|반반|반씩)[하면|해|내면|나누면]`,
    ],
    'a÷b×100': '{a} (은|는|이|가) {b} (의|에서) 몇(퍼센트|프로|%) [야|니|냐|죠|예요]',
    'a×(1+b)': `{a} ${base} {b:fraction} ${amount} ${increase}`,
    'a×(1−b)': `{a} ${base} {b:fraction} ${amount} ${decrease}`,
  };
}

/** Returns the words that can stand before or after a calculation without changing it. */
function createDiscourseWords(): string[] {
  return [
    '아이고|아이구|어머|에이|에고|아휴|아니|아참|참|응|흠|엥|와|뭐냐|그니까|그러니까|그래서|그래|그럼|그러면|그거|그게|이거|이게|이건|저거|대체|도대체|그냥|일단|우선|먼저|이제|인자|오늘|방금|아까|다시|한번|얼른|언능|퍼뜩|당장|바로|딱|정확히|정확하게|대충|진짜|쫌|좀|최종|결국|총|전부|모두',
    '얘[야]|아가[야]|친구[야]|형[님]|누나|언니|오빠|엄마|아빠|선생님|쌤|자기야|여보|시리[야]|빅스비|구글|너|니가|네가|내가|제가|우리|나|저',
    '미안[해]|죄송해요|실례(지만|합니다)|부탁(인데|할게|드려요|해요)|고맙(다|습니다)|땡큐|플리즈|안녕하세요|여보세요',
    '잠깐[만]|잠시만|어디보자|보자|봐봐|가만[있어봐|있자]|있지|있잖아요|말(이야|인데)|(확인|체크|암산|계산|검산)[해|해서|좀]|헷갈(리네|려서|리는데)|모르겠(어|네|는데)|궁금해서|물어볼게|뭐(지|더라)',
  ];
}

export function createKoreanTable(): WordTable {
  const bracket = '[소]괄호';
  const request =
    '(줘[요|봐]|주(세요|라|십시오|실래요|시겠어요|겠니|겠어|면|시면)|줄(래[요]|수)|주실수|봐[요|라]|보(세요|자|면)|볼래|다오)';
  return {
    decimalSeparator: 'dot',
    isUnspaced: true,
    numbers: createNumbers(),
    operators: {
      add: '더하기|플러스',
      subtract: '빼기|마이너스',
      multiply: '곱하기|곱',
      divide: '나누기',
    },
    openParentheses: `${bracket}[를](열고|열기|열어|시작)|(여는|왼쪽|열린)${bracket}|${bracket}`,
    closeParentheses: `${bracket}[를](닫고|닫기|닫아|끝)|(닫는|오른쪽|닫힌)${bracket}|닫고|${bracket}`,
    terms: createTerms(),
    commands: createCommands(),
    connectors: [
      '그리고|그다음[에]|다음[에]|뒤[에]|후[에]|나서|다시|또|마지막으로|하고|한|해서',
      '(거기|여기)[에|서|에서|에다|에다가|다|다가]|그걸|이걸|걸',
      '[그](값|결과|답|것|거|수)[을|를|에|에서|에다]|전체[를|에]',
    ],
    listJoiners: AND,
    articles: '숫자',
    currencies: { '₩': '원[어치]', $: '달러|불', '€': '유로', '¥': '엔' },
    remainderWords:
      '남(아|니|나|냐|노|지|죠|는지|는가|는데|았(어|지|나)|습니까|을까|는|은)|잔(돈|액)|거스름돈',
    fillers: '음|으음|어어|흠',
    leadIns: [
      '저기[요]|있잖아|야|음|어|자|아|안녕|헤이|오케이|그럼|그러면|그런데|근데|혹시|지금|빨리|좀|제발|미안(한데|하지만)|죄송(한데|하지만)',
      '계산기[야]|[수학|산수](문제|질문)[인데|이야]|궁금한(데|게있는데)|(나|저)(한테|에게)|내게|만약[에]',
      `(계산해|알려|말해|구해|풀어|도와|가르쳐)[${request}]|계산|얼마(야|지|예요)|뭐야`,
      ...createDiscourseWords(),
      `그|요|예|해|${request}|하나만|예를들(어|면)|가령|통장에|지갑에|원래|수중에|돈[이]`,
      `${GOODS}[이|가|은|는]`,
      '얼마(니|냐|죠|인가요|나와|돼)|몇이(야|지)|합(계|쳐서|해서)',
    ],
    closings: [
      '은|는|가|을|를|의|[이]면|[이]란|[이]라면|요|좀|총|모두|다|전부|합해서|대략|정확히|도대체|과연|혹시|때|경우|빨리',
      '[이](얼마[나|가]|몇[이]|뭐|무엇|뭔|뭘|어떻게|궁금(해|합니다|한데))',
      '[이](얼마|몇|뭐|무엇)[이](야|니|냐|지|죠|게|예요|에요|고)|입니까|인가|인지|인데|일까|였(지|더라)|더라|가요|지|까',
      '(값|답|정답|결과|결괏값|결과값|해답|계산|것|금액|가격|나눗셈|몫)[이]|수|거|건|게|걸',
      '[이](돼|되(니|나|지|죠|는지|는가|냐|겠니)|됩니까|될까)|나(와|오(니|나|지|죠|는지)|옵니까|올까)',
      '(알려|말해|가르쳐|보여|풀어|찾아|도와)|[계산|구|답|대답|말](해|하(면|세요|시오|라|여라|자|기)|할수)|한',
      `${request}|있(어|니|나|을까|습니까)|알(아|고있어|아요|려나)|아(니|세요|시나요|나)|알고싶(어|습니다|은데)`,
      '부탁(해|합니다|드립니다|드려)|고마워|감사합니다|이퀄|같(아|습니까)',
      ...createDiscourseWords(),
      '[이](얼마|얼매|몇|뭐|을마)[이](여|유|고|꼬|노|라|래|람|가|당가|다냐|라요|랑가|임|인교|인겨|드라|더라|ㄴ데)|되(노|냐|남|는데|는겨|더라|겠(어|지|나|습니까))|됨|나(오(노|냐|는데|더라)|옴|왔(어|지))',
      '(내|줘|받아|팔아)야|내(면|니|나|지)|해|하(니|나|냐|지|죠|노)|합니까|할까|거(야|지|예요|죠)|되는|씩|이야|야|예요|에요|이에요|죠|니|냐|네|여|유|잉|용|염|겠(어|니|지)|주(이소|소|실래|겠(어요|나))',
      '(한|1)(명|사람)[당|에|이|씩]|[일|1]인당|각자|각각|두당|한달에|합계|총액|판매가|할인가|돈',
    ],
    examples: [
      { category: 'basic', transcript: '12 곱하기 7', expression: '12×7' },
      { category: 'basic', transcript: '250에서 18을 빼 줘', expression: '250−18' },
      { category: 'basic', transcript: '300만을 12로 나누면 얼마야', expression: '3000000÷12' },
      { category: 'decimal', transcript: '십구 점 구 곱하기 3 더하기 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '80의 15퍼센트', expression: '80×15%' },
      { category: 'percent', transcript: '200 더하기 10퍼센트', expression: '200+10%' },
      { category: 'percent', transcript: '6만 원에서 25% 할인', expression: '60000−25%' },
      { category: 'power', transcript: '9의 제곱', expression: '9^2' },
      { category: 'power', transcript: '2의 16승', expression: '2^16' },
      { category: 'root', transcript: '루트 169', expression: '√169' },
      { category: 'root', transcript: '64의 세제곱근', expression: '3√64' },
      { category: 'fraction', transcript: '90의 3분의 2', expression: '90×2÷3' },
      {
        category: 'parentheses',
        transcript: '괄호 열고 4 더하기 5 괄호 닫고 곱하기 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4에 5를 더하고 3으로 나눠 줘',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: '곱하기 4', expression: '×4' },
      { category: 'continuation', transcript: '그걸 2로 나눠 줘', expression: '÷2' },
    ],
    contextualStrings: [
      '더하기',
      '빼기',
      '곱하기',
      '나누기',
      '플러스',
      '마이너스',
      '점',
      '퍼센트',
      '할인',
      '제곱',
      '세제곱',
      '승',
      '루트',
      '제곱근',
      '세제곱근',
      '분의',
      '절반',
      '두 배',
      '괄호 열고',
      '괄호 닫고',
    ],
    speech: {
      negative: '마이너스 {value}',
      approximate: '약 {value}',
      decimal: '{integer} 점 {fraction}',
      longNumber: '{count}자리 수, 첫 숫자는 {digits}',
    },
  };
}
