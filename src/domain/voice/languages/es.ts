import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const OF = '(de|del)';

function createNumbers(): NumberTable {
  const teensAndTens = {
    11: 'once',
    12: 'doce',
    13: 'trece',
    14: 'catorce',
    15: 'quince',
    16: '(dieci|diez y) séis',
    17: '(dieci|diez y) siete',
    18: '(dieci|diez y) ocho',
    19: '(dieci|diez y) nueve',
    20: 'veinte',
    30: 'treinta',
    40: 'cuarenta',
    50: 'cincuenta',
    60: 'sesenta',
    70: 'setenta',
    80: 'ochenta',
    90: 'noventa',
  };
  const hundredStems = {
    200: 'do[s]cient',
    300: 'tre[s]cient',
    400: 'cuatrocient',
    500: 'quinient',
    600: 'seiscient',
    700: 's(e|ie)tecient',
    800: 'ochocient',
    900: 'n(o|ue)vecient',
  };
  // The stems to which -o and -a attach.
  const ordinalStems = {
    4: 'cuart',
    5: 'quint',
    6: 'sext',
    7: 'sé[p]tim',
    8: 'octav',
    9: 'noven',
    10: 'décim',
    20: 'vigésim',
    30: 'trigésim',
    40: 'cuadragésim',
    50: 'quincuagésim',
    60: 'sexagésim',
    70: 'septuagésim',
    80: 'octogésim',
    90: 'nonagésim',
    100: 'centésim',
    1000: 'milésim',
  };
  const partitiveStems = mergeForms(appendEndings(teensAndTens, '[a]v'), {
    25: 'veinticincoav',
    32: 'treintaidosav',
    64: 'sesentaicuatroav',
  });
  const denominatorStems = mergeForms(ordinalStems, partitiveStems, {
    1e4: 'diezmilésim',
    1e6: 'millonésim',
  });
  return {
    cardinals: mergeForms(teensAndTens, appendEndings(hundredStems, 'os|as'), {
      0: 'cero',
      1: 'un[o|a]',
      2: 'dos',
      3: 'tres',
      4: 'cuatro',
      5: 'cinco',
      6: 'seis',
      7: 'siete',
      8: 'ocho',
      9: 'nueve',
      10: 'diez',
      20: 'veinti',
      100: 'cien[to]',
    }),
    scales: {
      1000: 'mil',
      1e6: '[de] millón[es]',
      1e9: 'millardo[s]|mil millones',
      1e12: 'billón[es]',
      1e18: 'trillón[es]',
    },
    tensJoiners: 'y|i',
    scaleJoiners: 'y',
    decimalPoints: 'coma|punto [decimal]',
    ambiguousDecimalPoints: 'con',
    negativeSigns: 'menos|negativo',
    ordinals: mergeForms(
      appendEndings(
        mergeForms(ordinalStems, partitiveStems, { 1: 'primer', 2: 'segund', 3: 'tercer' }),
        'o|a',
      ),
      { 11: 'undécima', 12: 'duodécim(o|a)' },
    ),
    ordinalSuffixes: 'º|ª|°|ra|da|ta|ma|va|na',
    denominators: mergeForms(appendEndings(denominatorStems, 'o[s]|a[s] [parte[s]]'), {
      2: 'medio[s]|mitad[es]',
      3: 'tercio[s]|tercera[s] parte[s]',
    }),
    fractions: { '1/2': 'medio' },
    offsetsAfter: { '1/2': 'y media', '1/4': 'y cuarto' },
    mixedNumberJoiners: 'y|con|(entero[s]|unidad[es]) [y|con]',
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[los [dos|tres] números]';
  const raised = '[elevad(o|a)[s]]';
  const surcharge =
    '(iva|impuesto[s]|propina|recargo|aumento|incremento|subida|interés[es]|comisión)';
  const discount = '(descuento|rebaja|reducción)';
  return {
    'a^2': [`{a} ${raised} al cuadrado`, '{a} cuadrado', `cuadrado ${OF} {a}`],
    'a^3': [`{a} ${raised} al cubo`, `cubo ${OF} {a}`],
    'a^b': [
      `{a} ${raised} [a la|a] potencia [de] {b}`,
      `{a} ${raised} [al|con] exponente [de] {b}`,
      `{a} ${raised} a la {b:ordinal} [potencia]`,
      `{a} ${raised} a la potencia {b:ordinal}`,
      '{a} a la {b:number} [potencia]',
      '{a} elevad(o|a)[s] [a|al] {b} [potencia]',
      `{b:ordinal} potencia ${OF} {a}`,
      `potencia {b:ordinal} ${OF} {a}`,
    ],
    '√a': `raíz [cuadrada] [${OF}] {a}`,
    '3√a': `raíz (cúbica|al cubo) [${OF}] {a}`,
    'b√a': [
      `raíz {b:ordinal} [${OF}] {a}`,
      `{b:ordinal} raíz ${OF} {a}`,
      `raíz [de|con] (índice|orden|grado) {b:number} ${OF} {a}`,
    ],
    // Without an article or "de", "5 por cien" is a product.
    'a%': ['{a} (por ciento[s])', '(el|un) {a:number} por cien'],
    'a÷1000×b': `{a:number} por mil ${OF} {b}`,
    'a%×b': [`{a:number} por cien ${OF} {b}`, '{a:number} (por ciento|%) sobre {b}'],
    'a×b': [
      `{a:percent} ${OF} {b}`,
      `{a:percent} de ${surcharge} (${OF}|sobre|en|para) {b}`,
      `${surcharge} ${OF} {a:percent} (${OF}|sobre|en|para) {b}`,
      `{a:fraction} ${OF} {b}`,
      `(producto|multiplicación) (${OF}|entre) ${numbers} {a:expression} (y|con) {b}`,
    ],
    'a+b': [
      `(suma|total|adición) (${OF}|entre) ${numbers} {a:expression} (y|con) {b}`,
      '{b} más que {a}',
      '{b:percent} (más|de aumento|de incremento|de recargo) (de|sobre) {a}',
      `[un] (aumento|incremento|recargo) ${OF} {b:percent} (de|sobre|en|a) {a}`,
      `{a} (con|más) {b:percent} ([de] ${surcharge}|más|extra)`,
      `{a} (con|más) [el|la|un[a]] ${surcharge} (${OF}|al) {b:percent}`,
    ],
    '|a−b|': `diferencia [[que] hay] entre ${numbers} {a:expression} y {b}`,
    'a−b': [
      `(diferencia ${OF}|resta (entre|${OF})) ${numbers} {a:expression} (y|menos) {b}`,
      '{b} menos que {a}',
      `{b:percent} (de ${discount}|menos) (${OF}|sobre|en|a|para) {a}`,
      `[un[a]] ${discount} ${OF} {b:percent} (${OF}|sobre|en|a|para) {a}`,
      `{a} (con|menos|al) {b:percent} ([de] ${discount}|menos|off)`,
      `{a} (con|menos|tras) [el|la|un[a]] ${discount} ${OF} {b:percent}`,
    ],
    'a÷b': [
      `(cociente|división|razón) (${OF}|entre) ${numbers} {a:expression} (y|entre|por|sobre) {b}`,
      `{b:ordinal} parte ${OF} {a}`,
      `el {b:ordinal} ${OF} {a}`,
    ],
    a: [
      `(suma [total]|total|adición|sumatoria) ${OF} ${numbers} {a:sum}`,
      `(producto|multiplicación) [${OF}] ${numbers} {a:product}`,
      '(los|las) {a:fraction}',
      'un {a:percent}',
    ],
    '(−a)': '{a:number} negativo',
    '(a+b)÷2': `(promedio|media) (${OF}|entre) {a} y {b}`,
    'a÷2': `mitad ${OF} {a}`,
    'a÷3': `tercio ${OF} {a}`,
    'a×2': [`(doble|duplo) ${OF} {a}`, '{a} duplicado'],
    'a×3': [`triple ${OF} {a}`, '{a} triplicado'],
    'a×4': `cuádrupl(e|o) ${OF} {a}`,
    'a×5': `quíntupl(e|o) ${OF} {a}`,
    'a×10': '{a:number} decena[s]',
    'a×100': '{a:number} centena[s]',
    'a×12': '{a:number} docena[s]',
    'a×12+6': '{a:number} docena[s] y media',
    '6': 'media docena',
    '12': 'docena',
    '18': 'docena y media',
    '1÷a': `(inverso|recíproco) ${OF} {a}`,
  };
}

function createCommands(): PatternsByFormula {
  // Object pronouns attach to the verb: súmale, divídemelo.
  const pronouns = '[me][le|lo|la]';
  const conjugateAr = (stems: string): string =>
    `${groupForms(stems)}(a|as|o|e|es|ar|ad|amos|emos|ando)${pronouns}`;
  const conjugateIr = (stems: string): string =>
    `${groupForms(stems)}(e|es|o|a|as|í|ir|id|imos|amos|iendo)${pronouns}`;
  const subject = '[se] [le|lo|les]';
  const it = '(eso|esto|todo [eso]|(el|ese) (resultado|total))';
  const toIt = '(a (eso|esto)|al (resultado|total)|de (eso|esto)|del (resultado|total))';
  const add = `(${conjugateAr('sum|agreg[u]|adicion')}|${conjugateIr('añad')})`;
  const subtract = `(${conjugateAr('rest|quit|desc(ue|o)nt')}|sustra(e|er|iga|igo)|deduc(e|ir))`;
  const multiply = conjugateAr('multipli(c|qu)');
  const divide = conjugateIr('divid|[re]part');
  const increase = `(${conjugateAr('aument|increment')}|${conjugateIr('sub')})`;
  const decrease = `(${conjugateAr('[re]baj')}|${conjugateIr('redu(c|zc)|disminu[y]')})`;
  const raise = conjugateAr('elev');
  const participle = '(o|a)[s]';
  const shares = '[personas|partes [iguales]]';
  return {
    'a+b': [
      `${add} {a} (y|con) {b}`,
      `(${add}|${increase}) {b} (a|al) {a}`,
      `${add} {b:percent} de (iva|impuesto[s]|propina) (a|al) {a}`,
      `${add} (a|al) {a} {b}`,
      `(a|al) {a} ${subject} (${add}|${increase}) {b} [más]`,
      `${subject} ${add} [otros] {b} [más] [${toIt}]`,
      `${increase} {a} (en|con) {b:amount}`,
      `${increase} {a} un {b:percent}`,
      `${increase} [${it}] (en|un) {b:amount}`,
      `{a} (aumentad|incrementad)${participle} (en|un) {b:amount}`,
      '(cuánto[s]) (es|son|suman|hacen|da|dan) {a:number} y {b:number}',
      '{a:number} y {b:number} (son|suman|hacen|sumados|cuánto (es|son|suman))',
    ],
    'a−b': [
      `${subtract} {b} (${OF}|a|al) {a}`,
      `(${decrease}|saca[r]le) {b} (a|al) {a}`,
      `${conjugateAr('rest')} {a} (menos|y|con|-) {b}`,
      `${subtract} (a|al|${OF}) {a} {b}`,
      `(${OF}|a|al) {a} ${subject} (${subtract}|${decrease}|sac(o|a|as|amos|ale)) {b}`,
      `${subject} ${conjugateAr('rest|quit|desc(ue|o)nt')} [otros] {b} [${toIt}]`,
      `${decrease} {a} en {b:amount}`,
      `${decrease} {a} un {b:percent}`,
      `${decrease} [${it}] (en|un) {b:amount}`,
      `{a} (disminuid|reducid|rebajad)${participle} (en|un) {b:amount}`,
      `{b} (restad|quitad|descontad)${participle} (${OF}|a|al) {a}`,
    ],
    'a×b': [
      `${multiply} {a} con {b}`,
      `${subject} ${multiply} [${it}] por {b}`,
      '{a} y {b} multiplicados',
      '{b:percent} (de (eso|esto)|del (resultado|total))',
      '{b:fraction} (de (eso|esto)|del (resultado|total))',
    ],
    'a÷b': [
      `${divide} {a} (entre|por|en|para|sobre|con) {b} ${shares}`,
      `${subject} ${divide} [${it}] (entre|por|en|para) {b} ${shares}`,
      `{a} [dividid${participle}|repartid${participle}] (entre|en) {b} (personas|partes [iguales])`,
      'cuántas veces (cabe|entra|está|va) {b} en {a}',
      'cuántas veces {b} (cabe|entra|está) en {a}',
    ],
    a: [`${add} [los números] {a:sum}`, `${multiply} [los números] {a:product}`],
    'a^b': [
      `${raise} {a} (a [la] [potencia [de]]|al exponente) {b}`,
      `${raise} {a} a la {b:ordinal} [potencia]`,
      `${raise} [${it}] a [la] [potencia [de]] {b}`,
      `${raise} [${it}] a la {b:ordinal} [potencia]`,
    ],
    'a^2': [`${raise} {a} al cuadrado`, `${raise} al cuadrado {a}`, `${raise} [${it}] al cuadrado`],
    'a^3': [`${raise} {a} al cubo`, `${raise} al cubo {a}`, `${raise} [${it}] al cubo`],
    '√a': '[saca[le]] [la] raíz cuadrada [de (eso|esto)|del (resultado|total)]',
    'a÷2': [
      `${divide} {a} (a|por) la mitad`,
      `${divide} [${it}] (a|por) la mitad`,
      `${decrease} {a} a la mitad`,
      '{a} [dividido|partido] (a|por) la mitad',
      '[la] mitad (de (eso|esto)|del (resultado|total))',
      `${subtract} la mitad (${OF}|a) {a}`,
      '{a:number} menos la mitad',
    ],
    'a×2': [`${conjugateAr('dupli(c|qu)|dobl')} {a}`, `${conjugateAr('dupli(c|qu)')} [${it}]`],
    'a×3': [`${conjugateAr('tripli(c|qu)')} {a}`, `${conjugateAr('tripli(c|qu)')} [${it}]`],
    'a×4': `${conjugateAr('cuadrupli(c|qu)')} {a}`,
    'a×(1+b)': [
      `${increase} {a} (en|con) {b:fraction}`,
      `${increase} [${it}] en {b:fraction}`,
      `{a} (aumentad|incrementad)${participle} en {b:fraction}`,
    ],
    'a×(1−b)': [
      `${decrease} {a} en {b:fraction}`,
      `${decrease} [${it}] en {b:fraction}`,
      `{a} (disminuid|reducid|rebajad)${participle} en {b:fraction}`,
    ],
    // The fraction may be an amount or a share of {a}. Both readings tie, so it is refused.
    'a−a×b': `${subtract} {b:fraction} (${OF}|a|al) {a}`,
    'a÷b×100': [
      'qué (porcentaje|tanto por ciento) de {b} (es|son|representa) {a}',
      'qué (porcentaje|tanto por ciento) (es|son|representa) {a} (de|sobre) {b}',
      '{a} (qué porcentaje es|es qué porcentaje) de {b}',
    ],
  };
}

export function createSpanishTable(region: string): WordTable {
  const hasDecimalDot = ['DO', 'GT', 'HN', 'MX', 'NI', 'PA', 'PE', 'PR', 'SV', 'US'].includes(
    region,
  );
  const decimalPoint = hasDecimalDot ? 'punto' : 'coma';
  const bracket = '[el|un|de|del] paréntesis';
  const answer = '[el|la|un|una] (resultado|respuesta|solución|valor|total)';
  const equals =
    '(es|son|era[n]|será[n]|sería[n]|da[n]|daría|hace[n]|sale[n]|vale[n]|resulta|queda[n]|quedaría|equivale[n]|suman|representa)';
  return {
    decimalSeparator: hasDecimalDot ? 'dot' : 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'más|(sumad|añadid|agregad)(o|a)[s] (a|al|con)',
      subtract: 'menos',
      multiply: 'por|veces|multiplicad(o|a)[s] [por|con]',
      divide:
        'entre|sobre|(dividid|partid)(o|a)[s] [por|entre|en|para|de]|repartid(o|a)[s] (entre|en)',
    },
    openParentheses: [
      `([se] abre|abr(o|a|ir|imos|í)|inicio) ${bracket}`,
      'paréntesis [abierto|izquierdo|de apertura]',
    ],
    closeParentheses: [
      `([se] cierra|cierr(o|e)|cerr(ar|amos|á)|fin) ${bracket}`,
      'paréntesis (cerrado|derecho|de cierre)',
    ],
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'y|luego|después|ahora|entonces|eso|esto|todo [eso|ello]|(el|ese) (resultado|total)|a (eso|esto)|al (resultado|total)|al final',
    listJoiners: 'y',
    articles: 'el|la|[el] número',
    currencies: { '€': '[de] euro[s]', $: '[de] (dólar[es]|peso[s])' },
    leadIns: [
      'oye|oiga|hola|hey|ey|eh|che|ok[ay]|vale|bueno|bien|pues|a ver|mira|venga|y|ahora|entonces|buenas|buenos días',
      'por favor|porfa[vor]|perdona|perdón|disculp(a|e)|calculadora|sayquals|[una] pregunta [rápida]|rápido|rápidamente|exactamente|aproximadamente|solo',
      `[a] cuánt(o|a)[s]|cuál[es]|[a] qué [número]|cómo|lo que|${equals} [igual [a]]`,
      'yo|tú|usted|vos|me|te|nos|se|le|para mí',
      'pued(e|es|o)|podés|podría[s]|quier(o|es)|quisiera|querría|quería|gustaría|necesit(o|aba|aría)|ocupo|tengo (que|curiosidad por)|deseo|pregunt(o|aba)|vamos a|hay que',
      'sabe[s|r]|sabría[s]|conoce[s|r]|(es|sería) posible|(haz|hazme|haces|haga|hágame) el favor de|ayud(a|as|e|ar)[me|nos] [a|con]',
      '(di|dí|diga|digas|dices|dice|decí|decir|da|das|dé|dar|muestra|mostrar|indica|indicar|recuerda|cuenta)[me|nos]',
      '(calcul(a|as|e|es|o|ar|emos)|resuelv(e|es|a|o)|resolv(é|er)|haz|haga|hacé|hacer|halla[r]|encuentra|encontrar|averigua[r]|determina[r]|obtén|obtener|busca[r]|comprueba|evalúa|realiza[r]|saca[r]|extrae[r])[me|nos]',
      `${answer} [exact(o|a)] [${OF}|a|al|para]|(responde[r]|contesta[r])[me] [a]`,
      `[el|la|est(e|a)|un[a]] [siguiente] (cálculo|cuenta|operación|ecuación|problema|expresión) [matemátic(o|a)|de matemáticas] [${OF}]|esto|lo siguiente|(esta|la siguiente) (suma|resta|multiplicación|división)`,
      'obtengo|obtiene[s]|obtenemos|tengo|pasa|si|cuando|al|después de|tras|luego de|tom(a|as|o|ar)|cog(e|es|er)|agarra[r]|empieza con',
    ],
    closings: [
      'por favor|porfa[vor]|[muchas] gracias|(para|por) mí|exactamente|aproximadamente|entonces|en total|rápido|ahora',
      `[me|nos|te|eso] ${equals}|igual [a]|[a] (cuánto[s]|qué)|cuál|obtengo|tengo|se obtiene|[lo] sabes|dime|dame`,
      answer,
    ],
    examples: [
      { category: 'basic', transcript: '12 por 7', expression: '12×7' },
      { category: 'basic', transcript: 'réstale 18 a 250', expression: '250−18' },
      { category: 'basic', transcript: 'cuánto es 3 millones entre 12', expression: '3000000÷12' },
      {
        category: 'decimal',
        transcript: `19 ${decimalPoint} 9 por 3 más 5`,
        expression: '19.9×3+5',
      },
      { category: 'percent', transcript: 'el 15 por ciento de 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 más el 21 por ciento', expression: '200+21%' },
      {
        category: 'percent',
        transcript: '60 con un 25 por ciento de descuento',
        expression: '60−25%',
      },
      { category: 'power', transcript: '9 al cuadrado', expression: '9^2' },
      { category: 'power', transcript: '2 elevado a 16', expression: '2^16' },
      { category: 'root', transcript: 'raíz cuadrada de 169', expression: '√169' },
      { category: 'root', transcript: 'raíz cúbica de 64', expression: '3√64' },
      { category: 'fraction', transcript: 'dos tercios de 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'uno y medio por 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'abre paréntesis 4 más 5 cierra paréntesis por 3',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 más 5, todo entre 3', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'por 4', expression: '×4' },
      { category: 'continuation', transcript: 'divídelo entre 2', expression: '÷2' },
    ],
    contextualStrings: [
      'más',
      'menos',
      'por',
      'entre',
      'multiplicado por',
      'dividido entre',
      'dividido por',
      'coma',
      'punto',
      'por ciento',
      'de descuento',
      'al cuadrado',
      'al cubo',
      'elevado a',
      'raíz cuadrada de',
      'raíz cúbica de',
      'abre paréntesis',
      'cierra paréntesis',
      'suma',
      'resta',
      'multiplica',
      'divide',
      'la mitad de',
      'el doble de',
      'tercio',
      'cuarto',
    ],
    speech: {
      negative: 'menos {value}',
      approximate: 'aproximadamente {value}',
      decimal: `{integer} ${decimalPoint} {fraction}`,
      longNumber: 'un número de {count} cifras, que empieza por {digits}',
    },
  };
}
