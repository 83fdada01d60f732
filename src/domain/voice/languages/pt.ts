import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const OF = '(de|do|da|dos)';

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
    mixedNumberJoiners: 'e|(inteiro[s]|unidade[s]) [e]',
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[[dois|três] números]';
  const between = `(${OF}|entre [os])`;
  const raised = '[elevad(o|a)[s]]';
  const on = `(${OF}|sobre|em [cima de]|para|a)`;
  const surcharge = '(iva|imposto[s]|taxa|gorjeta|acréscimo|aumento|juro[s]|comissão|multa)';
  const discount = '(desconto|abatimento|redução)';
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
      `{a:percent} de (iva|imposto|gorjeta|juros|comissão) ${on} {b}`,
      `{a:fraction} ${OF} {b}`,
      `(produto|multiplicação) ${between} ${numbers} {a:expression} (e|com|por) {b}`,
    ],
    'a+b': [
      `(soma|total|adição) ${between} ${numbers} {a:expression} (e|com) {b}`,
      '{b} a mais (que|do que|de|sobre) {a}',
      `{b:percent} de (aumento|acréscimo) ${on} {a}`,
      `[um] (aumento|acréscimo) de {b:percent} ${on} {a}`,
      `{a} (com|mais) {b:percent} (de ${surcharge}|a mais)`,
      `{a} (com|mais) [o|a|um[a]] ${surcharge} (de|a) {b:percent}`,
    ],
    '|a−b|': [
      `diferença entre [os] ${numbers} {a:expression} e {b}`,
      'diferença de {a} (para|pra) {b}',
    ],
    'a−b': [
      `(diferença ${OF}|subtração ${between}) ${numbers} {a:expression} (e|menos|por) {b}`,
      '{b} a menos (que|do que|de|sobre) {a}',
      `{b:percent} (de ${discount}|off) ${on} {a}`,
      `[um[a]] ${discount} de {b:percent} ${on} {a}`,
      `{a} (com|menos) {b:percent} (de ${discount}|a menos|off)`,
      `{a} (com|menos|após) [o|a|um[a]] ${discount} de {b:percent}`,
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
  const pronoun = '[me|lhe|aí|pra mim|para mim]';
  const conjugateAr = (stems: string): string =>
    `${groupForms(stems)}(a|as|o|e|ar|ares|armos|amos|ando)`;
  const conjugateIr = (stems: string): string =>
    `${groupForms(stems)}(e|es|o|a|ir|ires|irmos|imos|indo)`;
  const subject = '[eu|você|tu|a gente|nós|se]';
  const it = '(isso|isto|tudo|tudo isso|(o|esse) (resultado|total))';
  const toIt = '(a (isso|isto)|(ao|do) (resultado|total)|disso|disto|nisso)';
  const add = `${conjugateAr('som|adicion|acrescent|junt')} ${pronoun}`;
  const subtract = `(subtra(i|ia|io|ir|ires|irmos|ímos|indo)|${conjugateAr('[re]tir|descont')}|${conjugateIr('diminu|deduz')}|diminui|deduz|abat(e|a|er)) ${pronoun}`;
  const multiply = `${conjugateAr('multipli(c|qu)')} ${pronoun}`;
  const divide = `${conjugateIr('divid|repart')} ${pronoun}`;
  const increase = conjugateAr('aument');
  const decrease = `(${conjugateIr('diminu|reduz')}|diminui|reduz|${conjugateAr('[a]baix')})`;
  const raise = conjugateAr('elev');
  const participle = '(o|a)[s]';
  const shares = '[pessoas|partes [iguais]]';
  return {
    'a+b': [
      `${add} {a} (e|com) {b}`,
      `${add} {b} (a|ao|aos|em|no|sobre) {a}`,
      `${increase} {b} (a|ao|sobre) {a}`,
      `${increase} {b:percent} (em|de) {a}`,
      `${add} {b:percent} de (iva|imposto|gorjeta|juros) (a|ao|em|sobre) {a}`,
      `${add} (a|ao) {a} {b}`,
      `(a|ao) {a} ${subject} ${add} {b}`,
      `${add} [com|mais] {b} [${toIt}]`,
      `${increase} {a} em {b:amount}`,
      `${increase} [${it}] [em] {b:amount}`,
      `{a} (aumentad|acrescid)${participle} (em|de) {b:amount}`,
      'quanto[s] [é que|que] (é|são|dá|dão|fica) {a:number} (e|com) {b:number}',
      '{a:number} (e|com) {b:number} (são|dá|dão|somados|quanto (é|são|dá))',
    ],
    'a−b': [
      `${subtract} {b} (${OF}|a|ao) {a}`,
      `${subtract} {a} (menos|por|-) {b}`,
      `${subtract} (${OF}|a|ao) {a} {b}`,
      `(${OF}|a|ao) {a} ${subject} ${subtract} {b}`,
      `${subtract} {b} [${toIt}]`,
      `${decrease} {a} em {b:amount}`,
      `${decrease} [${it}] em {b:amount}`,
      `{a} (diminuíd|reduzid|descontad)${participle} (em|de) {b:amount}`,
      `{b} (subtraíd|tirad|retirad)${participle} (${OF}|a) {a}`,
    ],
    'a×b': [
      `${multiply} {a} (por|com|pelo) {b}`,
      `${multiply} [${it}] por {b}`,
      '{a} e {b} multiplicados',
      '{b:percent} (disso|disto|do (resultado|total))',
      '{b:fraction} (disso|disto|do (resultado|total))',
    ],
    'a÷b': [
      `${divide} {a} (por|em|entre|para|pra|pelo|com) {b} ${shares}`,
      `${divide} [${it}] (por|em|entre|para|pra) {b} ${shares}`,
      `{a} (dividid${participle}|a dividir) (por|em|entre|para|pra) {b} (pessoas|partes [iguais])`,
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

export function createPortugueseTable(region: string): WordTable {
  const dividedBy = region === 'PT' ? 'a dividir por' : 'dividido por';
  const bracket = '(parêntes(e|es|is))';
  const answer = '[o|a|um|uma] (resultado|resposta|solução|valor|total)';
  const equals =
    '(é|são|era|será|seria[m]|dá|dão|daria|dar|faz|fazem|fica[m]|ficaria|vale|resulta [em]|equivale|sobra[m]|resta[m]|vai (dar|ser|ficar)|representa)';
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
    commands: createCommands(),
    connectors:
      'e|depois|agora|então|aí|em seguida|a seguir|no final|isso|isto|tudo|(o|esse) (resultado|total)',
    listJoiners: 'e|com',
    articles: 'o|a|[o] número',
    currencies: { '€': '[de] euro[s]', $: '[de] dólar[es]', R$: 'r$|[de] (real|reais)' },
    leadIns: [
      'ei|oi|olá|ó|olha|escuta|ouve|ok[ay]|bom|bem|então|e|aí|agora|lá|cá|vamos [ver]|bom dia|boa (tarde|noite)|já agora',
      'por (favor|gentileza|acaso)|[se] faz favor|desculp(a|e)|calculadora|sayquals|[uma] (pergunta|dúvida) [rápida]|rápido|rapidinho|exatamente|aproximadamente|só|mesmo',
      `[a] quant(o|a)[s]|qual|quais|[o|a] que [número]|como|${equals} [igual [a]]`,
      'eu|tu|você|vc|a gente|nós|me|nos|(pra|para) mim',
      'pode[s]|poderia[s]|podia[s]|posso|consegue[s]|conseguiria|quero|queria|gost(aria|ava) de|preciso [de|da|do]|precisava [de]|tenho (que|de)|tem como|(dá|daria) (pra|para)|é possível',
      'sabe[s|r]|saberia|ajud(a|e|as|ar) [me] [a|com|aqui]|[de] ajuda (com|para)|(estou|tô) (curioso|curiosa|tentando|a tentar) [para]',
      'diz[es|er]|diga|fal(a|e|ar)|dê|dás|mostr(a|e|ar)|inform(a|e|ar)|indi(ca|que)|faça|fazer|fazes',
      'calcul(a|e|as|o|ar)|resolv(e|a|es|er)|ach(a|e|ar)|encontr(a|e|ar)|descobr(e|ir)|descubra|determin(a|e|ar)|verifi(ca|que|car)|confer(e|ir)|efetu(a|e|ar)|extra(i|ia|ir)|vê|veja|ver|peg(a|ue|ar|o)',
      `${answer} [exat(o|a)] [${OF}|a|para]|respond(e|a|er) [a]`,
      `[o|a|ess(e|a)|est(e|a)|um[a]|dess(e|a)|dest(e|a)] [seguinte] (cálculo|conta|continha|operação|equação|problema|expressão) [matemátic(o|a)|de matemática] [${OF}]|isso|isto|o seguinte`,
      'obtenho|obtém|obtemos|tenho|acontece|se|quando|ao|depois de',
    ],
    closings: [
      'por (favor|gentileza)|[se] faz favor|[muito] obrigad(o|a)|valeu|(pra|para) mim|exatamente|aproximadamente|então|no total|ao todo|rápido|agora|mesmo|aí',
      `${equals}|igual [a]|[a] quanto[s]|[o|a] quê|qual|[eu] (obtenho|tenho)|[você] sabe[s]|me (diz|diga)|diz-me`,
      answer,
    ],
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
