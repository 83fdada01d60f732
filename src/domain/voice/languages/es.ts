import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const SURCHARGE =
  '(iva|igv|impuesto[s]|propina|servicio|recargo|aumento|incremento|subida|interés[es]|comisión|margen|ganancia)';
const DISCOUNT = '(descuento|rebaja|reducción|dto)';
const SHARES = '(personas|amig(o|a)s|niños|hijos|hermanos|compañeros|socios|partes [iguales])';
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
    currencySubunits: 'céntimo[s]|centavo[s]|cts',
    mixedNumberJoiners: 'y|con|(entero[s]|unidad[es]) [y|con]',
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[los [dos|tres] números]';
  const raised = '[elevad(o|a)[s]]';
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
      `{a:percent} de ${SURCHARGE} (${OF}|sobre|en|para) {b}`,
      `${SURCHARGE} ${OF} {a:percent} (${OF}|sobre|en|para) {b}`,
      `{a:fraction} ${OF} {b}`,
      `(producto|multiplicación) (${OF}|entre) ${numbers} {a:expression} (y|con) {b}`,
    ],
    'a+b': [
      `(suma|total|adición) (${OF}|entre) ${numbers} {a:expression} (y|con) {b}`,
      '{b} más que {a}',
      '{b:percent} (más|de aumento|de incremento|de recargo) (de|sobre) {a}',
      `[un] (aumento|incremento|recargo) ${OF} {b:percent} (de|sobre|en|a) {a}`,
      `{a} (con|más) {b:percent} ([de] ${SURCHARGE}|más|extra)`,
      `{a} (con|más) [el|la|un[a]] ${SURCHARGE} (${OF}|al) {b:percent}`,
    ],
    '|a−b|': `diferencia [[que] hay] entre ${numbers} {a:expression} y {b}`,
    'a−b': [
      `(diferencia ${OF}|resta (entre|${OF})) ${numbers} {a:expression} (y|menos) {b}`,
      '{b} menos que {a}',
      `{b:percent} (de ${DISCOUNT}|menos) (${OF}|sobre|en|a|para) {a}`,
      `[un[a]] ${DISCOUNT} ${OF} {b:percent} (${OF}|sobre|en|a|para) {a}`,
      `{a} (con|menos|al) {b:percent} ([de] ${DISCOUNT}|menos|off)`,
      `{a} (con|menos|tras) [el|la|un[a]] ${DISCOUNT} ${OF} {b:percent}`,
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
  const pronouns = '[me|le|les|lo|la|melo]';
  const conjugateAr = (stems: string): string =>
    `${groupForms(stems)}(a|as|o|e|es|ar|ad|amos|emos|ando|aría[s]|an)${pronouns}`;
  const conjugateIr = (stems: string): string =>
    `${groupForms(stems)}(e|es|o|a|as|í|ir|id|imos|amos|iendo)${pronouns}`;
  const subject = '[si|yo|si yo] [se|me] [le|lo|les]';
  const it = '(eso|esto|todo [eso]|(el|ese) (resultado|total))';
  const toIt = '(a (eso|esto)|al (resultado|total)|de (eso|esto)|del (resultado|total))';
  const add = `(${conjugateAr('sum|agreg[u]|adicion|junt')}|${conjugateIr('añad')})`;
  const subtract = `(${conjugateAr('rest|quit|desc(ue|o)nt')}|sustra(e|er|iga|igo)|deduc(e|ir))`;
  const multiply = conjugateAr('multipli(c|qu)');
  const divide = conjugateIr('divid|[re]part');
  const increase = `(${conjugateAr('aument|increment')}|${conjugateIr('sub')})`;
  const decrease = `(${conjugateAr('[re]baj')}|${conjugateIr('redu(c|zc)|disminu[y]')})`;
  const raise = conjugateAr('elev');
  const participle = '(o|a)[s]';
  const shares = `[${SHARES}]`;
  return {
    'a+b': [
      `${add} {a} (y|con) {b}`,
      '(cuánto[s]|qué [número]) (es|son) {b:operand} más que {a}',
      `(${add}|${increase}) {b} (a|al) {a}`,
      `(${add}|${increase}) {b:percent} de ${SURCHARGE} (a|al|sobre) {a}`,
      `${add} [el|la|un[a]] ${SURCHARGE} ${OF} {b:percent} (a|al|sobre) {a}`,
      `(a|al) {a} [si] [le] ${add} {b:percent} de ${SURCHARGE}`,
      `${subject} ${add} {b:percent} de ${SURCHARGE}`,
      `${subject} ${add} [el|la] ${SURCHARGE} ${OF} {b:percent}`,
      `${subject} ${increase} {b:percent}`,
      `${add} (a|al) {a} {b}`,
      `(a|al) {a} ${subject} (${add}|${increase}) {b} [más]`,
      `${subject} ${add} [otros] {b} [más] [${toIt}]`,
      `${increase} {a} (en|con) {b:amount}`,
      `${increase} {a} un {b:percent}`,
      `${increase} [${it}] (en|un) {b:amount}`,
      `{a} (aumentad|incrementad)${participle} (en|un) {b:amount}`,
      '{a:number} y {b:number} [sumados|juntos]',
    ],
    'a−b': [
      `${subtract} {b} (${OF}|a|al) {a}`,
      `(${subtract}|${decrease}) {b:percent} de ${DISCOUNT} (${OF}|a|al|sobre) {a}`,
      `${subtract} [el|un] ${DISCOUNT} ${OF} {b:percent} (${OF}|a|al|sobre) {a}`,
      `(a|al) {a} [si] [le] ${subtract} {b:percent} de ${DISCOUNT}`,
      `${subject} ${subtract} {b:percent} de ${DISCOUNT}`,
      `${subject} ${decrease} {b:percent}`,
      `(${decrease}|saca[r]le) {b} (a|al) {a}`,
      `${conjugateAr('rest')} {a} (menos|y|con|-) {b}`,
      '(cuánto[s]|qué [número]) (es|son) {b:operand} menos que {a}',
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
      `{a} [dividid${participle}|repartid${participle}] (entre|en|para) {b} ${SHARES}`,
      '{a} a (dividir|repartir) (entre|por|en) {b}',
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
    '?': [
      '(es|son) {a:operand} (más|menos) que {b}',
      '(esta|la siguiente) (resta|multiplicación|división) {a:number} y {b:number}',
    ],
    'a÷b×100': [
      'qué (porcentaje|tanto por ciento) de {b} (es|son|representa) {a}',
      'qué (porcentaje|tanto por ciento) (es|son|representa) {a} (de|sobre) {b}',
      '{a} (qué porcentaje es|es qué porcentaje) de {b}',
    ],
  };
}

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const subject = '[y|pero|y si|si] [yo] [me|le|les]';
  const have = '(tengo|tenía|tienes|tenés|tenemos|teníamos|llevo|llevaba|traigo|traía|había)';
  const spend =
    '([he|hemos] (gast|pag[u]|prest|regal|us)(o|e|as|amos|ado)|doy|di|pierdo|perdí|vendo|vendí)';
  const receive =
    '(gan(o|é|as|amos)|cobr(o|é|amos)|recib(o|í|es|imos)|dan|dieron|pagan|regalan|meto|ingreso)';
  const remains = '[cuánto|qué] [me|nos|te] (queda|sobra)[n]';
  const change =
    '(cuánto [me] (devuelven|dan de (cambio|vuelt(o|a))|tienen que devolver)|[cuánto es|cuál es] [el|la|mi] (cambio|vuelt(o|a))|cuánto de (cambio|vuelt(o|a)))';
  const note = '[un billete de]';
  const total = '([cuánto (es|sale|pago|queda)] en total|cuánto pago)';
  const apply =
    '((pon|ponga|poner|aplica[r]|aplique|mete[r]|carga[r])[me][le]|[se] [le] (pongo|pones|ponemos|aplico|aplicas|meto|cargo))';
  return {
    'a−b': [
      `${have} {a} ${subject} ${spend} {b}`,
      `de [mis] {a} [me|le] ${spend} {b}`,
      `${spend} {b:number} de [mis|los] {a:number} ${remains}`,
      `${remains} de {a} (si [me] ${spend}|después de (gastar|pagar)) {b:number}`,
      `${remains} de {a} (con|tras|después de) {b:percent} de ${DISCOUNT}`,
      `${change} de ${note} {a} (si (pago|gasto|cuesta|son)|por|para) {b}`,
      `(pago|pagué) con ${note} {a:number} (y (son|cuesta|costó|es)|algo de|una compra de) {b:number} [${change}]`,
      `(pago|pagué|son|cuesta) {b:number} [y (pago|pagué)] con ${note} {a:number} ${change}`,
      '[le|me] falta[n] (a|de) {b} para [llegar a] {a}',
      '[me] falta[n] para [llegar a] {a} si tengo {b}',
      '{b:number} para [llegar a] {a:number} cuánto [me|le] falta',
      `{a} [y|si] (tiene[n]|me hacen|le hacen|me dan|hay|está con) {b:percent} de ${DISCOUNT}`,
      `{a} [y|si] (tiene[n]|me hacen|le hacen|me dan|hay) un[a] ${DISCOUNT} ${OF} {b:percent}`,
      '{a} [y] [está] rebajad(o|a)[s] [al] {b:percent}',
      `(${apply}|haz[me][le]) {b:percent} de ${DISCOUNT} (a|al|sobre|en) {a}`,
      `(${apply}|haz[me][le]) un[a] ${DISCOUNT} ${OF} {b:percent} (a|al|sobre|en) {a}`,
    ],
    '?': [
      // A second number outside 10 to 99 may be subunits or a second amount.
      '{a:number} (euro[s]|€|dólar[es]|peso[s]) y {b:number}',
      // A clock time.
      'son {a:number} y {b:number}',
      // The operator may apply to the second amount or to the sum.
      '{a:number} (euro[s]|€|dólar[es]|peso[s]) y {b:number} (euro[s]|€|dólar[es]|peso[s]) (por|x|*|entre|/) {c}',
      '{a:number} (euro[s]|dólar[es]|peso[s]) con {b:number} (euro[s]|dólar[es]|peso[s]) (por|x|*|entre|/) {c}',
    ],
    'a+b': [
      'cuánto[s] son {a:number} y {b:number}',
      '{a:number} (euro[s]|€|dólar[es]|peso[s]) y {b:number} (euro[s]|€|dólar[es]|peso[s])',
      `${have} {a} ${subject} ${receive} [otros] {b} [más]`,
      `{a} [y|si] (dejo|dejamos|dejando) {b:percent} de propina ${total}`,
      `{b:percent} de ${SURCHARGE} (de|sobre) {a} ${total}`,
      `${apply} {b:percent} (de ${SURCHARGE}|más|encima) (a|al|sobre) {a}`,
      `${apply} [un[a]|el] ${SURCHARGE} ${OF} {b:percent} (a|al|sobre) {a}`,
      '{a:number} con {b:number} (sumados|juntos)',
      `(a|al) {a} [si] ${apply} {b:percent} [más|de ${SURCHARGE}]`,
      '{a:number} (euro[s]|dólar[es]|peso[s]) con {b:number} (euro[s]|dólar[es]|peso[s])',
    ],
    'a+b+c': '{a:number} (y|,) {b:number} y {c:number} [sumados|juntos]',
    'a×b':
      '{a:number} (artículos|entradas|boletos|billetes|paquetes|botellas|cajas|menús|cafés|unidades|piezas|personas) (a|de) {b:number} [la (unidad|pieza)]',
    'a÷b': [
      `(somos|éramos) {b:number} [${SHARES}] [y] (la cuenta (es|fue) [de]|son|para (pagar|repartir)|(hay|tenemos) que pagar) {a}`,
      `{a} [y] (somos|éramos) {b:number} [${SHARES}]`,
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    'ah|ay|oh|uy|uf|ey|hey|ea|epa|ojo|che|órale|ándale|híjole|caray|joder|jo|ostras|hostia|vaya|anda|ande|venga|va|vamos|dale|ya|sí|claro|ok[ay|ey]|vale|listo|perfecto|genial|este|po|pe|nomás|no más',
    'hola|buenas [tardes|noches]|buen[os] día[s]|qué (tal|onda)|oye|oiga|oí|mira|mire|escucha[me]|escuche|espera[te|me]|espere|fíjate|perdona|perdone|perdón|disculp(a|e)[me]',
    'calculadora|sayquals|siri|google|asistente|tí(o|a)|hij(o|a)|hijit(o|a)|mij(o|a)|mijit(o|a)|niñ(o|a)|nen(e|a)|chic(o|a)|chaval|muchach(o|a)|joven|amig(o|a)|herman(o|a)|mano|bro|colega|macho|hombre|mujer|jefe|señor[a|ita]|mamá|papá|abuel(o|a)|profe|maestro',
    'güey|wey|we|compa|compadre|carnal|cuate|parce[ro]|pana|chamo|bolud(o|a)|loco|flaco|viejo|pibe|weón|huevón|causa|mae|guap(o|a)|maj(o|a)|cariño|cielo|corazón|querid(o|a)|[mi] (amor|vida|rey|reina|niño|niña|hijo|hija)|mí(o|a)',
    // Discourse words and politeness.
    'bueno|bien|pues nada|o sea|en plan|es que|entonces|ahora|ahorita|mismo|pero|así|aquí|acá|ahí|también|además|en fin|total|por cierto|de hecho|la verdad|en realidad|realmente|acaso|por (casualidad|curiosidad|ejemplo|ahí)|otra vez|de nuevo',
    'rápido|rapidito|rápidamente|deprisa|de una vez|exactamente|aproximadamente|más o menos|solo|solamente|simplemente|un (momento|momentito|poco|poquito|segundito)|tantito|de cabeza',
    '[muchas|muchísimas] gracias|(para|por) mí|please|plis|si (eres|es|fueras|fuera) tan amable|sé buen(o|a)|(haz|hazme|haces|hacés|haceme|haga|hágame|hace|harías|haría) (el|un) favor|te lo (pido|ruego|agradezco)|si (puedes|puede|podés|se puede|no (te|le) importa|no es molestia)',
    'en total|al final|por todo|en conjunto|cada (uno|una|quien)|(a|para) cada (uno|una|quien)|por (persona|cabeza|barba)',
    // Questions, pronouns and verbs.
    '[a|en|de|como] cuánt(o|a)[s]|cuál[es]|[a|en] qué [número]|cómo|lo que|eso|esto|yo|tú|usted|vos|me|te|nos|se|le|lo',
    'es|son|era[n]|ser|será[n]|sería[n]|sea|está|da[n]|dar[á|ía]|dio|hace[n]|haría[n]|sale[n]|salir|saldr(á|ía)[n]|salió|vale[n]|resulta[n]|qued(a|an|ar|ará|arán|aría|arían|ó|o)|equivale[n] [a]|asciende [a]|suman|representa[n]|igual [a]|viene (siendo|a ser)|(va|van|voy|vamos) a (ser|dar|salir|quedar|costar|pagar)',
    'cuesta[n]|costar[á|ía]|pag(o|a|ar|amos|aría|aré)|toca[n|ría]|tocamos|debo|obtengo|obtiene[s]|obtenemos|tengo|tenemos|tendr(é|ía)|hay|llevo|pasa',
    'pued(e|es|o|en)|podés|podr(ía|ías|ás|á)|pudiera[s]|quier(o|es|e)|querés|quisiera|querría|quería|gustaría|necesit(o|aba|aría|amos)|ocupo|deseo|pregunt(o|aba|ar|arte)|sabe[s|r]|sabría[s]|conoce[s|r]|crees|acuerdas|acordás|recuerdas|ver|veamos',
    '(di|diga|digas|dices|dice|decí|decís|decir|dirías|diría|da|das|des|dar|muestra|mostrar|indica|indique|indicar|recuerda|cuenta|ayud(a|as|e|es|ar|arías)|explica|confirma)[me|nos][lo]',
    '(calcul(a|as|e|es|o|ar|amos|emos|arías)|resuelv(e|es|a|as|o)|resolv(é|és|er)|haz|haga[s]|hacé[s]|hacer|hago|halla[r]|encuentra|encontrar|averigua[r]|determina[r]|obtén|obtener|busca[r]|comprueba|comprobar|checa[r]|chequea[r]|revisa[r]|verifica[r]|evalúa|realiza[r])[me|nos][lo]',
    '[el|la|un|una|mi] [nuevo] (resultado|respuesta|solución|valor|total|precio|importe|monto) [exact(o|a)|final|total|a pagar]',
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    'chic(o|a)s|y|si|cuando|al|después de|tras|luego [de]|supón|supongamos|pongamos|ponle que|imagina[te]|tom(a|as|o|ar)|cog(e|es|er)|agarra[r]|empieza con|(saca[s|r]|saque[s]|extrae[r])[me|nos]',
    '[una|otra] (pregunta|preguntita|duda|consulta|cosa|cosita) [rápida]|no (sé|me acuerdo|recuerdo|me sale)|(tengo|tenemos|hay) que|curiosidad [por]|vamos a|voy a|posible|favor de|(el|un) favor de|(haz|hazme|haces|haga|hágame|hace|harías|haría) el favor de|tan amable de|estoy (intentando|tratando de)',
    'ayud(a|as|e|es|ar|arías)[me|nos] (a|con)|(echa|echas|echar|das|da)[me] una mano [con]|(responde[r]|contesta[r])[me] [a]|idea de|para (la tarea|los deberes)',
    `[el|la|un|una] (resultado|respuesta|solución|valor|total) [exact(o|a)] (${OF}|a|al|para)`,
    `[el|la|est(e|a)|un[a]] [siguiente] (cálculo|cuenta|cuentita|operación|ecuación|problema|expresión) [matemátic(o|a)|de matemáticas] [${OF}]|lo siguiente|(esta|la siguiente) (suma|resta|multiplicación|división)`,
    '[el|la|un[a]|unos|unas|mi|est(e|a)] (precio|cuenta|factura|alquiler|renta|sueldo|salario|presupuesto|artículo|cena|comida|camisa|camiseta|chaqueta|abrigo|vestido|pantalón|zapatos|zapatillas|bolso|tele|móvil|celular) [es|era|fue] [de|a]|algo (de|que)',
    'dé[me|nos]',
  ];
}

function createClosings(): Forms {
  return [...createNeutralWords(), 'a pagar|en (el bolsillo|la cartera)|(ponemos|pone) cada uno'];
}

export function createSpanishTable(region: string): WordTable {
  const hasDecimalDot = ['DO', 'GT', 'HN', 'MX', 'NI', 'PA', 'PE', 'PR', 'SV', 'US'].includes(
    region,
  );
  const decimalPoint = hasDecimalDot ? 'punto' : 'coma';
  const bracket = '[el|un|de|del] paréntesis';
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
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'y|luego|después|ahora|entonces|eso|esto|todo [eso|ello]|(el|ese) (resultado|total)|a (eso|esto)|al (resultado|total)|al final',
    listJoiners: 'y|con',
    articles: 'el|la|[el] número',
    currencies: {
      // With the joiner in the name, "3 euros con 20" is one amount.
      '€': '[de] euro[s]|euro[s] con|eurito[s]|pavo[s]', // The sign also stands for pesos.
      $: '[de] (dólar[es]|peso[s])|(dólar[es]|peso[s]) con|pesito[s]|mango[s]|varo[s]|baro[s]',
      '£': 'libra[s] esterlina[s]',
      PEN: '[de] sol[es]',
      GTQ: 'quetzal[es]',
      VES: 'bolívar[es]',
      BOB: 'boliviano[s]',
      CRC: 'colones',
      HNL: 'lempira[s]',
      NIO: 'córdoba[s]',
      PYG: 'guaraní[es]',
    },
    fillers: 'eh|ehh|em|emm|mm|mmm|hmm|pues|a ver|digamos|por favor|porfa[vor]|porfi[s]',
    remainderWords: 'sobra[n|ría|rá]|sobró',
    leadIns: createLeadIns(),
    closings: createClosings(),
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
