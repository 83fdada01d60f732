import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const OF = '(de|do|da|dos)';
const ON = `(${OF}|sobre|em|em cima ${OF}|no[s]|para|a)`;
const SURCHARGE =
  '(iva|imposto[s]|taxa [de serviço]|serviço|gorjeta|acréscimo|aumento|reajuste|juro[s]|comissão|multa|margem|lucro)';
const DISCOUNT = '(desconto|abatimento|redução)';
const SHARES = '(pessoas|amig(o|a)s|crianças|filhos|irmãos|colegas|sócios|partes [iguais])';

function createNumbers(): NumberTable {
  const fromEleven = {
    11: 'onze',
    12: 'doze',
    13: 'treze',
    14: 'catorze|quatorze',
    15: 'quinze',
    16: 'dez(e|a)sseis',
    17: 'dez(e|a)ssete',
    18: 'dezoito',
    19: 'dez(e|a)nove',
    20: 'vinte',
    30: 'trinta',
    40: 'quarenta',
    50: 'cinquenta|cincoenta',
    60: 'sessenta',
    70: 'setenta',
    80: 'oitenta',
    90: 'noventa',
  };
  const hundredStems = {
    200: 'duzent',
    300: 'trezent',
    400: 'quatrocent',
    500: 'quinhent',
    600: 'seiscent',
    700: 'setecent',
    800: 'oitocent',
    900: 'novecent',
  };
  // The stems to which -o and -a attach.
  const ordinalStems = {
    4: 'quart',
    5: 'quint',
    6: 'sext',
    7: 'sétim',
    8: 'oitav',
    9: 'non',
    10: 'décim',
    20: 'vigésim',
    30: 'trigésim',
    40: 'quadragésim',
    50: 'quinquagésim',
    60: 'sexagésim',
    70: 'se[p]tuagésim',
    80: 'octogésim',
    90: 'nonagésim',
    100: 'centésim',
    1000: 'milésim',
  };
  const denominatorStems = mergeForms(ordinalStems, { 3: 'terç', 1e6: 'milionésim' });
  return {
    cardinals: mergeForms(fromEleven, appendEndings(hundredStems, 'os|as'), {
      0: 'zero',
      1: 'um[a]',
      2: 'dois|duas',
      3: 'três',
      4: 'quatro',
      5: 'cinco',
      6: 'seis',
      7: 'sete',
      8: 'oito',
      9: 'nove',
      10: 'dez',
      100: 'cem|cento',
    }),
    // The spelling decides the scale: Brazil's bilhão is 10^9, and Portugal's bilião is 10^12.
    scales: {
      1000: 'mil|milhar[es]',
      1e6: '[de] milh(ão|ões)',
      1e9: 'bilh(ão|ões)|bi|mil milhões',
      1e12: 'trilh(ão|ões)|bili(ão|ões)',
      1e15: 'qua(t|d)rilh(ão|ões)',
      1e18: 'quintilh(ão|ões)|trili(ão|ões)',
    },
    tensJoiners: 'e',
    scaleJoiners: 'e',
    decimalPoints: 'vírgula|ponto',
    negativeSigns: 'menos|negativo',
    ordinals: appendEndings(
      mergeForms(ordinalStems, { 1: 'primeir', 2: 'segund', 3: 'terceir' }),
      'o|a',
    ),
    ordinalSuffixes: 'º|ª|°',
    denominators: mergeForms(
      appendEndings(denominatorStems, 'o[s]|a[s] [parte[s]]'),
      appendEndings(
        mergeForms(fromEleven, {
          25: 'vinte e cinco',
          32: 'trinta e dois',
          64: 'sessenta e quatro',
        }),
        'avo[s]',
      ),
      { 2: 'meio[s]|metade[s]' },
    ),
    fractions: { '1/2': 'mei(o|a)' },
    currencySubunits: 'centavo[s]|cêntimo[s]',
    mixedNumberJoiners: 'e|(inteiro[s]|unidade[s]) [e]',
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[[dois|três] números]';
  const between = `(${OF}|entre [os])`;
  const raised = '[elevad(o|a)[s]]';
  return {
    'a^2': [`{a} ${raised} ao quadrado`, '{a} quadrado', `quadrado ${OF} {a}`],
    'a^3': [`{a} ${raised} ao cubo`, `cubo ${OF} {a}`],
    'a^b': [
      `{a} ${raised} [à|na] potência [de] {b}`,
      `{a} ${raised} [ao|com] expoente {b}`,
      `{a} ${raised} (à|na) {b:ordinal} [potência]`,
      '{a} elevad(o|a)[s] [a|ao|por] {b} [potência]',
      '{a} levantado a {b}',
      '{a} na {b:number}',
      `{b:ordinal} potência ${OF} {a}`,
    ],
    '√a': `raiz [quadrada] [${OF}] {a}`,
    '3√a': `raiz (cúbica|ao cubo) [${OF}] {a}`,
    'b√a': [
      `raiz {b:ordinal} [${OF}] {a}`,
      `{b:ordinal} raiz ${OF} {a}`,
      `raiz [de|com] (índice|ordem|grau) {b:number} ${OF} {a}`,
    ],
    'a%': '{a} (por cento[s]|percento)',
    'a%×b': '{a:number} (por cento|%) sobre {b}',
    'a×b': [
      `{a:percent} (${OF}|em cima de) {b}`,
      `{a:percent} de (iva|imposto|gorjeta|juros|comissão) ${ON} {b}`,
      `{a:fraction} ${OF} {b}`,
      `(produto|multiplicação) ${between} ${numbers} {a:expression} (e|com|por) {b}`,
    ],
    'a+b': [
      `(soma|total|adição) ${between} ${numbers} {a:expression} (e|com) {b}`,
      '{b} a mais (que|do que|de|sobre) {a}',
      `{b:percent} de (aumento|acréscimo) ${ON} {a}`,
      `[um] (aumento|acréscimo) de {b:percent} ${ON} {a}`,
      `{a} (com|mais) {b:percent} (de ${SURCHARGE}|a mais)`,
      `{a} (com|mais) [o|a|um[a]] ${SURCHARGE} (de|a) {b:percent}`,
    ],
    '|a−b|': [
      `diferença entre [os] ${numbers} {a:expression} e {b}`,
      'diferença de {a} (para|pra) {b}',
    ],
    'a−b': [
      `(diferença ${OF}|subtração ${between}) ${numbers} {a:expression} (e|menos|por) {b}`,
      '{b} a menos (que|do que|de|sobre) {a}',
      `{b:percent} (de ${DISCOUNT}|off) ${ON} {a}`,
      `[um[a]] ${DISCOUNT} de {b:percent} ${ON} {a}`,
      `{a} (com|menos) {b:percent} (de ${DISCOUNT}|a menos|off)`,
      `{a} (com|menos|após) [o|a|um[a]] ${DISCOUNT} de {b:percent}`,
    ],
    'a÷b': [
      `(quociente|divisão|razão) ${between} ${numbers} {a:expression} (e|por|para) {b}`,
      `{b:ordinal} parte ${OF} {a}`,
      `o {b:ordinal} ${OF} {a}`,
    ],
    a: [
      `(soma [total]|total|adição|somatório) ${between} ${numbers} {a:sum}`,
      `(produto|multiplicação) [${between}] ${numbers} {a:product}`,
      'os {a:fraction}',
      'os {a:percent}',
    ],
    '(−a)': '{a:number} negativo[s]',
    '(a+b)÷2': `média ${between} {a} e {b}`,
    'a÷2': `metade ${OF} {a}`,
    'a÷3': `(terço|terça parte) ${OF} {a}`,
    'a×2': [`dobro ${OF} {a}`, '{a} (dobrado|duplicado|a dobrar)'],
    'a×3': [`triplo ${OF} {a}`, '{a} triplicado'],
    'a×4': `quádruplo ${OF} {a}`,
    'a×5': `quíntuplo ${OF} {a}`,
    'a×10': '{a:number} dezena[s]',
    'a×100': '{a:number} centena[s]',
    'a×12': ['{a:number} dúzia[s]', '{a:fraction} dúzia'],
    'a×12+6': '{a:number} dúzia[s] e meia',
    '18': 'dúzia e meia',
    '1÷a': `inverso ${OF} {a}`,
  };
}

function createCommands(): PatternsByFormula {
  const pronoun = '[me|lhe|lá|cá|aqui]';
  const conjugateAr = (stems: string): string =>
    `${groupForms(stems)}(a|as|o|e|ar|ares|armos|amos|ando|ei|asse|aria)`;
  const conjugateIr = (stems: string): string =>
    `${groupForms(stems)}(e|es|o|a|ir|ires|irmos|imos|indo)`;
  const subject = '[se] [eu|você|tu|a gente|nós]';
  const it = '(isso|isto|tudo|tudo isso|(o|esse) (resultado|total))';
  const toIt = '(a (isso|isto)|(ao|do) (resultado|total)|disso|disto|nisso)';
  const add = `${conjugateAr('som|adicion|acrescent|junt')} ${pronoun}`;
  const subtract = `(subtra(i|ia|io|ir|ires|irmos|ímos|indo)|${conjugateAr('[re]tir|descont')}|${conjugateIr('diminu|deduz')}|diminui|deduz|abat(e|a|er)) ${pronoun}`;
  const multiply = `${conjugateAr('multipli(c|qu)')} ${pronoun}`;
  const divide = `(${conjugateIr('divid|repart')}|${conjugateAr('rach')}) ${pronoun}`;
  const increase = conjugateAr('aument');
  const decrease = `(${conjugateIr('diminu|reduz')}|diminui|reduz|${conjugateAr('[a]baix')})`;
  const raise = conjugateAr('elev');
  const participle = '(o|a)[s]';
  const shares = `[${SHARES}]`;
  return {
    'a+b': [
      `${add} {a} (e|com) {b}`,
      `${add} {b} (a|ao|aos|em|no|sobre) {a}`,
      `${increase} {b} (a|ao|sobre) {a}`,
      `${increase} {b:percent} de {a}`,
      `(${add}|${increase}) {b:percent} [de ${SURCHARGE}] (a|ao|em|no[s]|sobre|em cima ${OF}) {a}`,
      `${add} [o|a|um[a]] ${SURCHARGE} (de|a) {b:percent} (a|ao|em|sobre) {a}`,
      `${subject} ${add} {b:percent} de ${SURCHARGE}`,
      `${subject} ${add} [o|a] ${SURCHARGE} (de|a) {b:percent}`,
      `${add} (a|ao) {a} {b}`,
      `(a|ao) {a} ${subject} ${add} {b}`,
      `${subject} ${add} [com|mais] {b} [${toIt}]`,
      `${increase} {a} em {b:amount}`,
      `${increase} [${it}] [em] {b:amount}`,
      `{a} (aumentad|acrescid)${participle} (em|de) {b:amount}`,
      'quanto[s] [é que|que] (é|são|dá|dão|fica) [ao todo|no total|tudo junto] {a:number} (e|com) {b:number}',
      '{a:number} (e|com) {b:number} (são|dá|dão|somados|juntos|quanto [é que|que] (é|são|dá|dão|fica)|ao todo|no total)',
    ],
    'a−b': [
      `${subtract} {b} (${OF}|a|ao) {a}`,
      `${subtract} {a} (menos|por|-) {b}`,
      `${subtract} {b:percent} de ${DISCOUNT} ${ON} {a}`,
      `${subtract} {b:percent} (em|no[s]|sobre|em cima ${OF}) {a}`,
      `${subtract} [o|um] ${DISCOUNT} de {b:percent} ${ON} {a}`,
      `${subject} ${subtract} {b:percent} de ${DISCOUNT}`,
      `${subtract} (${OF}|a|ao) {a} {b}`,
      `(${OF}|a|ao) {a} ${subject} ${subtract} {b}`,
      `${subject} ${subtract} {b} [${toIt}]`,
      `${decrease} {a} em {b:amount}`,
      `${decrease} [${it}] em {b:amount}`,
      `{a} (diminuíd|reduzid|descontad)${participle} (em|de) {b:amount}`,
      `{b} (subtraíd|tirad|retirad)${participle} (${OF}|a) {a}`,
    ],
    'a×b': [
      `${multiply} {a} (por|com|pelo) {b}`,
      `${subject} ${multiply} [${it}] por {b}`,
      '{a} e {b} multiplicados',
      '{b:percent} (disso|disto|do (resultado|total))',
      '{b:fraction} (disso|disto|do (resultado|total))',
    ],
    'a÷b': [
      `${divide} {a} (por|em|entre|para|pra|pelo|com) {b} ${shares}`,
      `${subject} ${divide} [${it}] (por|em|entre|para|pra) {b} ${shares}`,
      `{a} [(dividid|repartid|rachad)${participle}|(a|pra|para) (dividir|rachar)] (por|em|entre|para|pra) {b} ${SHARES}`,
      '{a} (rachado|(pra|para) (dividir|rachar)) (por|em|entre) {b}',
      'quantas vezes [é que] {b} cabe (em|no|dentro de) {a}',
      'quantas vezes [é que] cabe {b} (em|no|dentro de) {a}',
    ],
    a: [`${add} [os números] {a:sum}`, `${multiply} [os números] {a:product}`],
    'a^b': [
      `${raise} {a} (a [potência [de]]|ao expoente) {b}`,
      `${raise} {a} (à|na) {b:ordinal} [potência]`,
      `${raise} [${it}] a [potência [de]] {b}`,
      `${raise} [${it}] (à|na) {b:ordinal} [potência]`,
    ],
    'a^2': [`${raise} {a} ao quadrado`, `${raise} ao quadrado {a}`, `${raise} [${it}] ao quadrado`],
    'a^3': [`${raise} {a} ao cubo`, `${raise} ao cubo {a}`, `${raise} [${it}] ao cubo`],
    // With a root or a mean, "tirar" means to calculate, not to subtract.
    '√a': [
      `tir(a|e|ar) a raiz [quadrada] ${OF} {a}`,
      '[tir(a|e)] [a] raiz quadrada [disso|disto|do (resultado|total)]',
    ],
    '3√a': `tir(a|e|ar) a raiz cúbica ${OF} {a}`,
    'b√a': `tir(a|e|ar) a raiz {b:ordinal} ${OF} {a}`,
    '(a+b)÷2': 'tir(a|e|ar) a média (de|entre) {a} e {b}',
    'a÷2': [
      `${divide} {a} (ao meio|pela metade|a meias)`,
      `${divide} [${it}] (ao meio|pela metade)`,
      '{a} (dividido ao meio|[dividido] pela metade)',
      '[a] metade (disso|disto|do (resultado|total))',
      `${subtract} [a] metade (${OF}|a) {a}`,
      '{a:number} menos [a] metade',
    ],
    'a×2': [`${conjugateAr('dupli(c|qu)|dobr')} {a}`, `${conjugateAr('dupli(c|qu)|dobr')} [${it}]`],
    'a×3': [`${conjugateAr('tripli(c|qu)')} {a}`, `${conjugateAr('tripli(c|qu)')} [${it}]`],
    'a×4': `${conjugateAr('quadrupli(c|qu)')} {a}`,
    'a×(1+b)': [
      `${increase} {a} em {b:fraction}`,
      `${increase} [${it}] [em] {b:fraction}`,
      `{a} (aumentad|acrescid)${participle} (em|de) {b:fraction}`,
    ],
    'a×(1−b)': [
      `${decrease} {a} em {b:fraction}`,
      `${decrease} [${it}] em {b:fraction}`,
      `{a} (diminuíd|reduzid|descontad)${participle} (em|de) {b:fraction}`,
    ],
    // The fraction may be an amount or a share of {a}. Both readings tie, so it is refused.
    'a−a×b': `${subtract} {b:fraction} (${OF}|a|ao) {a}`,
    'a÷b×100': [
      '(que (porcentagem|percentagem)|quantos por cento) de {b} (é|são|representa) {a}',
      '(que (porcentagem|percentagem)|quantos por cento) (é|são|representa) {a} de {b}',
      '{a} (é|são|representa) (que (porcentagem|percentagem)|quantos por cento) de {b}',
    ],
  };
}

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const subject = '[mas|e|e se|se] [eu|a gente]';
  const remains = '[quanto[s] [é que|que]] [me] (sobr(a|am|ou)|resta[m]) [quanto]';
  const have = '(tenho|tinha|tiver|tem|tens|temos|tínhamos|(estou|tô|tava|estava) com)';
  const spend =
    '((gast|pag[u]|emprest|us)(o|ei|a|as|ar|amos|ou)|dou|dei|der|perco|perdi|perder|vendo|vendi)';
  const receive = '(ganh(o|ei|a|ar|amos)|receb(o|i|e|er|emos)|deposit(o|ei|ar)|me (dão|deram))';
  const change = '([quanto (é|dá|fica|recebo|tenho|volta)|qual [é]|quanto] [o|de|meu|o meu] troco)';
  const note = '[uma nota de]';
  const total = '([quanto (é|dá|fica|pago)] (no total|ao todo)|quanto [eu] pago)';
  const apply =
    '(bot(a|e|ar|o)|põe|ponha|pôr|colo(ca|que|car|co)|jog(a|ue|ar)|apli(ca|que|car|co)|mete[r])';
  return {
    'a−b': [
      `${have} {a} ${subject} ${spend} {b}`,
      `(de|dos) {a} [eu] ${spend} {b}`,
      `${spend} {b:number} (de|dos [meus]) {a:number} ${remains}`,
      `${remains} de {a} ${subject} ${spend} {b:number}`,
      `${remains} de {a} (com|após|depois de) {b:percent} de ${DISCOUNT}`,
      `${change} (de|para|pra) {a:number} (se [eu] (gastei|gastar|deu)|(numa|para uma|pra uma) (compra|conta) de|pagando) {b:number}`,
      `((pago|paguei) com|dei) ${note} {a:number} (e (deu|custa|custou)|(uma|numa) (compra|conta) de) {b:number} ${change}`,
      `(pago|paguei|deu|custa|custou) {b:number} [e] [eu] ([pago|paguei] com|dei) ${note} {a:number} ${change}`,
      'falta[m] (a|de) {b} (para|pra) [chegar (a|em|aos)|completar|dar] {a}',
      'de {b:number} (para|pra) {a:number} (falta[m] quanto|quanto falta)',
      `{a} [e|se] (tem|tiver|me (dão|deram)|ganhei|(tá|está) com) {b:percent} de ${DISCOUNT}`,
      `{a} [e|se] (tem|tiver|me (dão|deram)|ganhei|(tá|está) com) [um] ${DISCOUNT} de {b:percent}`,
      `(${apply}|dá|dar|faz) {b:percent} de ${DISCOUNT} ${ON} {a}`,
      `(${apply}|dá|dar|faz) [um|o] ${DISCOUNT} de {b:percent} ${ON} {a}`,
    ],
    '?': [
      // The operator may apply to the second amount or to the sum.
      '{a:number} (euro[s]|real|reais) e {b:number} (euro[s]|real|reais) (vezes|x|*|dividido por|/) {c}',
    ],
    'a+b': [
      `${have} {a} ${subject} ${receive} [mais] {b}`,
      `{a} [e|se] (deixo|deixar|deixando) {b:percent} de gorjeta ${total}`,
      `{b:percent} de ${SURCHARGE} ${ON} {a} ${total}`,
      `(bot(a|e|ar|o)|põe|ponha|pôr|colo(ca|que|car|co)|jog(a|ue|ar)|mete[r]) [mais] {b:amount} (em cima ${OF}|em|sobre) {a}`,
      `${apply} {b:percent} (de ${SURCHARGE}|a mais) ${ON} {a}`,
      `${apply} [um[a]|o|a] ${SURCHARGE} de {b:percent} ${ON} {a}`,
      '{a} (com|mais) {b:percent} (em cima|por cima|do garçom)',
      '{a} [e|se] (subiu|sobe|subir|aumentou) {b:percent}',
      '{a:number} (euro[s]|real|reais) e {b:number} (euro[s]|real|reais)',
    ],
    'a×b':
      '{a:number} (artigos|itens|ingressos|bilhetes|pacotes|garrafas|caixas|unidades|peças|parcelas|prestações|pessoas) (a|de) {b:number} [cada]',
    'a÷b': [
      `(somos|éramos|estamos em) {b:number} [${SHARES}] [e] (a conta (é|foi|deu) [de]|deu|são|(para|pra) (pagar|dividir)) {a}`,
      `{a} [e] (somos|éramos|estamos em) {b:number} [${SHARES}]`,
      '[parcel(a|ar|o)] {a} [parcelado] em {b:number} (parcelas|prestações|vezes)',
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    'ah|oh|eh|ei|ih|ui|opa|epa|epá|pá|eita|oxe|oxente|uai|ué|bah|tchê|vixe|nossa|puxa|poxa|pô|putz|caramba|caraca|bolas|fogo|ora|pois|pronto|sim|ok[ay]|tá [bom|bem]|está bem|beleza|blz|vai|vá|anda|bora|vamos|vem cá|né|hein|viu',
    'oi|olá|alô|salve|bom dia|boa (tarde|noite)|boas|tudo (bem|bom)|olh(a|e)|escut(a|e)|ouve|ouça|peraí|pera|esper(a|e)|calma|desculp(a|e)|com licença',
    'calculadora|sayquals|siri|google|mano|mana|cara|véi|velho|bicho|brother|bro|irmão|parceiro|parça|chefe|amig(o|a)|moç(o|a)|rapaz|rapariga|menin(o|a)|guri[a]|filh(o|a)|querid(o|a)|amor|gente|galera|pessoal|malta|mãe|pai|vó|senhor[a]|meu|minha',
    // Discourse words and politeness.
    'bom|bem|então|aí|daí|agora|lá|cá|aqui|já [agora]|mas|assim|afinal|enfim|portanto|aliás|também|ainda|só|apenas|mesmo|por (acaso|curiosidade|exemplo)|na (verdade|real|moral)|de novo|outra vez|novamente|um (momento|instante|minutinho|bocadinho|pouquinho)',
    'rápido|rapidinho|rapidamente|depressa|de cabeça|exatamente|exactamente|certinho|ao certo|aproximadamente|mais ou menos',
    '[muito] obrigad(o|a|inho|inha)|brigad(o|a)|valeu|porfa|por favorzinho|fazendo favor|(faz|faça|fazes) (o|um) favor|se (puder[es]|possível|não (te importas|se importa))|(pra|para) (nós|a gente|eu)',
    'no (total|final|fim)|ao todo|(pra|para|a) cada [um|uma|pessoa]|cada (um|uma|pessoa)|por (pessoa|cabeça)',
    // Questions, pronouns and verbs.
    '[a|em|com|por|pra|para] quant(o|a)[s]|qual|quais|[o|a] que [número]|como|eu|tu|você|vc|cê|a gente|nós|me|te|nos|isso|isto',
    'é|são|era[m]|foi|ser|será|seria[m]|está|dá|dão|deu|dava|dar[á|ia]|faz[em]|fic(a|am|ar|ou|o|ará|aria|ava)|vale|sai[r|u]|resulta [em]|equivale [a]|corresponde [a]|igual [a]|representa|vão|vou',
    'cust(a|am|ar|ava|aria)|pag(o|a|ar|amos|aria)|calha|obtenho|obtém|obtemos|tenho|temos|acontece',
    'pode[s|m]|poderia[s]|podia[s]|posso|consegue[s]|conseguiria|quer[o|ia|es]|precis(o|ava|amos)|devo|sabe[s|r]|saberia|lembra[s|r]|acha[s]|perguntar|deixa|deixe',
    'diz[es|er]|diga[s]|diria|fal(a|e|ar)|dás|mostr(a|e|ar)|inform(a|e|ar)|indi(ca|que)|faça|fazer|fazes|faço|manda|ajud(a|e|as|ar)',
    '[re]calcul(a|e|as|es|o|ar|amos)|resolv(e|a|es|er)|ach(e|ar)|encontr(a|e|ar)|descobr(e|ir)|descubra|determin(a|e|ar)|verifi(ca|que|car)|confer(e|ir)|confira|confirma[r]|efetu(a|e|ar)|vê|veja|ver|vejamos',
    '[o|a|um|uma] [novo] (resultado|resposta|solução|valor|total|preço) [exat(o|a)|final|total|a pagar]',
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    'ó|se|quando|ao|depois [de]|imagin(a|e)|supondo|suponha|suponhamos|extra(i|ia|ir)|peg(a|ue|ar|o|ando)|gost(aria|ava) de|precis(o|ava|amos) (de|da|do)|(tenho|temos) (que|de)|tem como|(dá|daria) (pra|para)|possível|(faz|faça|fazes) [me] o favor de|importas-te de|importa-se de|(és|é|seria) capaz de',
    '[uma|outra] (pergunta|perguntinha|dúvida|coisa|coisinha) [rápida]|tira [me] uma dúvida|quebra (essa|um galho)|não (sei|[me] lembro)|esqueci|ideia de|(estou|tô) (curios(o|a)|tentando|a tentar|querendo|precisando) [para|de]',
    'ajud(a|e|as|ar) [me] (a|com)|[de|uma] (ajuda|ajudinha|força) [com|para|pra]|respond(e|a|er) [a]',
    `[o|a|um|uma] (resultado|resposta|solução|valor|total) [exat(o|a)] (${OF}|a|para)`,
    `[o|a|ess(e|a)|est(e|a)|um[a]|dess(e|a)|dest(e|a)|ness(e|a)|nest(e|a)] [seguinte] (cálculo|conta|continha|operação|equação|problema|expressão) [matemátic(o|a)|de matemática] [${OF}]|[o] seguinte`,
    '[o|a|um[a]|ess(e|a)|est(e|a)] (preço|conta|fatura|boleto|aluguel|renda|salário|ordenado|orçamento|artigo|jantar|almoço|camisa|camisola|blusa|casaco|vestido|calça[s]|tênis|sapato[s]|celular|telemóvel) [é|era|foi] [de]',
    'me dê|dê-me',
  ];
}

function createClosings(): Forms {
  return [...createNeutralWords(), 'a pagar|no bolso|na carteira'];
}

export function createPortugueseTable(region: string): WordTable {
  const dividedBy = region === 'PT' ? 'a dividir por' : 'dividido por';
  const bracket = '(parêntes(e|es|is))';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: region === 'PT',
    numbers: createNumbers(),
    operators: {
      add: 'mais|(somad|adicionad)(o|a)[s] (a|ao|com)|a somar (a|com)',
      subtract: 'menos|tirando|subtraído por',
      multiply: 'vez[es]|multiplicad(o|a)[s] [por|pelo|com]|a multiplicar por',
      divide: '(dividid|repartid)(o|a)[s] [por|pelo|em|entre|para|pra]|a dividir [por]|sobre',
    },
    openParentheses: [
      `(abr(e|a|o|ir|indo)|início de) [o|os|um] ${bracket}`,
      `[entre] ${bracket} [aberto]`,
    ],
    closeParentheses: [`(fech(a|e|o|ar|ando)|fim de) [o|os] ${bracket}`, `${bracket} fechado`],
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'e|depois|agora|então|aí|em seguida|a seguir|no final|isso|isto|tudo|(o|esse) (resultado|total)',
    listJoiners: 'e|com',
    articles: 'o|a|[o] número',
    currencies: {
      // With the joiner in the name, "7 euros e 50" is one amount.
      '€': '[de] euro[s]|euro[s] e',
      $: '[de] dólar[es]',
      '£': 'libra[s] esterlina[s]',
      // In Portugal a conto is a thousand escudos.
      R$: [
        'r$|[de] (real|reais)|(real|reais) e',
        region === 'PT' ? [] : 'conto[s]|pila[s]|mango[s]',
      ].flat(),
      paus: 'pau[s]',
      AOA: 'kwanza[s]',
      MZN: 'metica(l|is)',
    },
    fillers:
      'hum|hmm|ahn|hã|éé|tipo [assim]|digamos|por (favor|gentileza)|[se] faz favor|(pra|para) mim',
    remainderWords: 'sobr(a|am|ar|ou|aram)|resta[m]',
    leadIns: createLeadIns(),
    closings: createClosings(),
    examples: [
      { category: 'basic', transcript: '12 vezes 7', expression: '12×7' },
      {
        category: 'basic',
        transcript: region === 'PT' ? 'subtrai 18 a 250' : 'subtraia 18 de 250',
        expression: '250−18',
      },
      {
        category: 'basic',
        transcript: `quanto é 3 milhões ${dividedBy} 12`,
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: '19 vírgula 9 vezes 3 mais 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 por cento de 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 mais 10 por cento', expression: '200+10%' },
      { category: 'percent', transcript: '60 com 25 por cento de desconto', expression: '60−25%' },
      { category: 'power', transcript: '9 ao quadrado', expression: '9^2' },
      { category: 'power', transcript: '2 elevado a 16', expression: '2^16' },
      { category: 'root', transcript: 'raiz quadrada de 169', expression: '√169' },
      { category: 'root', transcript: 'raiz cúbica de 64', expression: '3√64' },
      { category: 'fraction', transcript: 'dois terços de 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'um e meio vezes 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'abre parênteses 4 mais 5 fecha parênteses vezes 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: `4 mais 5, tudo ${dividedBy} 3`,
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'vezes 4', expression: '×4' },
      { category: 'continuation', transcript: `${dividedBy} 2`, expression: '÷2' },
    ],
    contextualStrings: [
      'mais',
      'menos',
      'vezes',
      'multiplicado por',
      'dividido por',
      'a dividir por',
      'vírgula',
      'por cento',
      'de desconto',
      'ao quadrado',
      'ao cubo',
      'elevado a',
      'raiz quadrada de',
      'raiz cúbica de',
      'abre parênteses',
      'fecha parênteses',
      'somar',
      'subtrair',
      'multiplicar',
      'dividir',
      'metade de',
      'o dobro de',
      'um terço',
      'um quarto',
    ],
    speech: {
      negative: 'menos {value}',
      approximate: 'aproximadamente {value}',
      decimal: '{integer} vírgula {fraction}',
      longNumber: 'um número de {count} algarismos, que começa por {digits}',
    },
  };
}
