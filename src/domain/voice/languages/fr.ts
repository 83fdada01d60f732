import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const OF = "(de|d'|du|des)";

/** Returns 70 to 79 and 90 to 99 from `teens`, the forms of 10 to 19. */
function createVigesimalForms(teens: FormsByValue): FormsByValue {
  return Object.fromEntries(
    Object.entries(teens).flatMap(([value, forms]) => [
      [60 + Number(value), `soixante ${value === '11' ? '[et] ' : ''}${groupForms(forms)}`],
      [80 + Number(value), `quatre-vingt[s] ${groupForms(forms)}`],
    ]),
  );
}

function createNumbers(): NumberTable {
  const units = {
    2: 'deux',
    3: 'trois',
    4: 'quatre',
    5: 'cinq',
    6: 'six',
    7: 'sept',
    8: 'huit',
    9: 'neuf',
  };
  const teens = {
    10: 'dix',
    11: 'onze',
    12: 'douze',
    13: 'treize',
    14: 'quatorze',
    15: 'quinze',
    16: 'seize',
    17: 'dix-sept',
    18: 'dix-huit',
    19: 'dix-neuf',
  };
  // "Cent" is not a scale, because "50 cents" is an amount of money.
  const hundreds = Object.fromEntries(
    Object.entries({ ...units, ...teens })
      .filter(([value]) => value !== '10')
      .map(([value, forms]) => [Number(value) * 100, `${forms} cent[s]`]),
  );
  // The stems to which -ième attaches.
  const teenStems = {
    10: 'dix',
    11: 'onz',
    12: 'douz',
    13: 'treiz',
    14: 'quatorz',
    15: 'quinz',
    16: 'seiz',
    17: 'dix-sept',
    18: 'dix-huit',
    19: 'dix-neuv',
  };
  const stemsFromThree = mergeForms(teenStems, createVigesimalForms(teenStems), {
    3: 'trois',
    4: 'quatr',
    5: 'cinqu',
    6: 'six',
    7: 'sept',
    8: 'huit',
    9: 'neuv',
    20: 'vingt',
    30: 'trent',
    40: 'quarant',
    50: 'cinquant',
    60: 'soixant',
    70: 'septant',
    80: 'quatre-vingt|huitant|octant',
    90: 'nonant',
    100: 'cent',
    1000: 'mill',
  });
  const denominatorStems = {
    25: 'vingt-cinqu',
    32: 'trente-deux',
    64: 'soixante-quatr',
    1e6: 'millionn',
  };
  return {
    cardinals: mergeForms(units, teens, createVigesimalForms(teens), hundreds, {
      0: 'zéro',
      1: 'un[e]',
      100: 'cent[s]',
      20: 'vingt[s]',
      30: 'trente',
      40: 'quarante',
      50: 'cinquante',
      60: 'soixante',
      70: 'septante',
      80: 'quatre-vingt[s]|huitante|octante',
      90: 'nonante',
    }),
    scales: {
      1000: 'mille[s]|mil|millier[s]',
      1e6: '[de] million[s]',
      1e9: '[de] milliard[s]',
      1e12: 'billion[s]',
      1e15: 'billiard[s]',
      1e18: 'trillion[s]',
    },
    tensJoiners: 'et',
    scaleJoiners: 'et',
    decimalPoints: 'virgule|point',
    negativeSigns: 'moins',
    ordinals: mergeForms(
      appendEndings(mergeForms(stemsFromThree, { 1: 'un', 2: 'deux' }), 'ième'),
      {
        1: 'premier|première',
        2: 'second[e]',
      },
    ),
    ordinalSuffixes: 'e|[i]ème|er|[è]re|nd[e]',
    denominators: mergeForms(
      appendEndings(mergeForms(stemsFromThree, denominatorStems), 'ième[s]'),
      {
        2: 'demi[e][s]|moitié[s]',
        3: 'tiers',
        4: 'quart[s]',
      },
    ),
    fractions: { '1/2': 'demi[e]' },
    mixedNumberJoiners: 'et|(unité[s]|entier[s]) [et]',
    offsetsAfter: { '1/4': 'et quart', '3/4': 'trois quarts' },
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[[deux|trois] (nombres|chiffres)]';
  const raised = '[élevé[e][s]|porté[e][s]|mis[e]]';
  const surcharge =
    '(tva|taxe[s]|pourboire|majoration|augmentation|hausse|intérêt[s]|commission|marge)';
  const discount = '(réduction|réduc|remise|rabais|ristourne|baisse|promo[tion]|escompte|solde[s])';
  return {
    'a^2': [`{a} ${raised} au carré`, '{a} carré', `carré ${OF} {a}`],
    'a^3': [`{a} ${raised} au cube`, '{a} cube', `cube ${OF} {a}`],
    'a^b': [
      `{a} ${raised} [à la|en|à] puissance [de] {b}`,
      `{a} ${raised} [à la] puissance {b:ordinal}`,
      `{a} ${raised} à la {b:ordinal} [puissance]`,
      `{a} [à l'|avec [un|l']] exposant [de] {b}`,
      '{a} élevé[e][s] à [la] {b:number}',
      `{b:ordinal} puissance ${OF} {a}`,
      `puissance {b:ordinal} ${OF} {a}`,
      `puissance {b:number} ${OF} {a}`,
    ],
    '√a': `racine[s] [carré[e][s]] [${OF}] {a}`,
    '3√a': `racine (cubique|cube) [${OF}] {a}`,
    'b√a': [
      `racine {b:ordinal} [${OF}] {a}`,
      `{b:ordinal} racine ${OF} {a}`,
      `racine (d'ordre|d'indice|de degré) {b:number} ${OF} {a}`,
    ],
    'a%': '{a} (pour cent[s])',
    'a÷c×b': `{a:number} pour {c:number} ${OF} {b}`,
    'a%×b': '{a:number} (pour cent[s]|%) sur {b}',
    'a×b': [
      `{a:percent} ${OF} {b}`,
      `{a:percent} (de|d') ${surcharge} (sur|de|pour) {b}`,
      `${surcharge} (de|à) {a:percent} (sur|de|pour) {b}`,
      `{a:fraction} ${OF} {b}`,
      "{a:number} fois (plus|autant) (que|qu') {b}",
      `(produit|multiplication) (${OF}|entre) ${numbers} {a:expression} (et [de]|par|avec) {b}`,
    ],
    'a+b': [
      `(somme|total|addition) (${OF}|entre) ${numbers} {a:expression} (et [de]|avec) {b}`,
      "{b} de plus (que|qu') {a}",
      "{b:percent} (en plus|d'augmentation|de hausse|de majoration) (de|sur) {a}",
      '[une] (augmentation|hausse|majoration) de {b:percent} (de|sur) {a}',
      `{a} (avec|plus|après) {b:percent} ((de|d') ${surcharge}|en plus|de plus)`,
      `{a} (avec|plus|après) [un[e]|la] ${surcharge} (de|à) {b:percent}`,
    ],
    '|a−b|': `(différence|écart) entre ${numbers} {a:expression} et {b}`,
    'a−b': [
      `différence ${OF} ${numbers} {a:expression} (et [de]|moins) {b}`,
      `soustraction (entre|${OF}) {a:expression} (et|moins|par) {b}`,
      "{b} de moins (que|qu') {a}",
      `{b:percent} (de ${discount}|en moins|de moins) (sur|de|pour) {a}`,
      `[un[e]] ${discount} de {b:percent} (sur|de|pour) {a}`,
      `{a} (avec|moins|après|à) {b:percent} (de ${discount}|en moins|de moins)`,
      `{a} (avec|moins|après) [un[e]|la] ${discount} de {b:percent}`,
      '{a} [soldé[e][s]] à (moins|-) {b:percent}',
    ],
    'a−b%': '(moins|-) {b:number} (pour cent[s]|%) sur {a}',
    'a÷b': [
      `(quotient|rapport|division|ratio) (${OF}|entre) ${numbers} {a:expression} (et [de]|par|sur|à) {b}`,
      `(le|du|au) {b:ordinal} ${OF} {a}`,
      `{b:ordinal} partie ${OF} {a}`,
      "{b:number} fois moins (que|qu') {a}",
    ],
    a: [
      `(somme [totale]|total|addition) [${OF}] ${numbers} {a:sum}`,
      `(produit|multiplication) [${OF}] ${numbers} {a:product}`,
      '(les|aux) {a:fraction}',
      '(les|aux) {a:percent}',
    ],
    '(a+b)÷2': `moyenne (${OF}|entre) {a} et [de] {b}`,
    'a÷2': `moitié ${OF} {a}`,
    'a÷3': `tiers ${OF} {a}`,
    'a÷4': `quart ${OF} {a}`,
    'a×2': [`double ${OF} {a}`, '{a} doublé'],
    'a×3': [`triple ${OF} {a}`, '{a} triplé'],
    'a×4': [`quadruple ${OF} {a}`, '{a} quadruplé'],
    'a×5': `quintuple ${OF} {a}`,
    'a×10': '{a:number} dizaine[s]',
    'a×100': '{a:number} centaine[s]',
    'a×12': ['{a:number} douzaine[s]', '{a:fraction} douzaine'],
    '1÷a': `inverse ${OF} {a}`,
  };
}

function createCommands(): PatternsByFormula {
  const pronoun = '[moi|nous]';
  const conjugate = (stems: string): string => `${groupForms(stems)}(e|es|ez|er|ons|ant|ais|ait)`;
  const conjugateIre = (stems: string): string => `${groupForms(stems)}(s|t|re|sez|sons|sant)`;
  const it = '(le|la|ça|cela|le tout|tout [ça]|(le|ce) (résultat|total))';
  const toIt = '(à (ça|cela|ce résultat)|au (résultat|total)|en plus|de plus)';
  const add = `(${conjugate('additionn|[r]ajout|totalis|somm|cumul')}) ${pronoun}`;
  const subtract = `(soustrai(s|t|re|e)|soustray(ez|ons|ant)|${conjugate('retir|enlev|ôt|retranch')}|${conjugateIre('dédui')}) ${pronoun}`;
  const multiply = `${conjugate('multipli')} ${pronoun}`;
  const divide = `(${conjugate('divis|partag[e]|coup')}|réparti(s|t|r|ssez)) ${pronoun}`;
  const increase = conjugate('augment|major');
  const decrease = `(${conjugate('diminu|baiss|minor')}|${conjugateIre('rédui')})`;
  const raise = `(${conjugate('élev|port')}|met[s|tre|tez])`;
  const subject = "[je|j'|tu|on|l'on|nous|vous|[que|qu'] (je|j'|tu|on)] [lui|en|y]";
  const participle = '[e][s]';
  return {
    'a+b': [
      `${add} {a} (et|avec) {b} [ensemble]`,
      `${add} {b} (à|au|sur) {a}`,
      `${add} {b:percent} de (tva|taxe[s]|pourboire) (à|sur) {a}`,
      `${add} (à|au) {a} {b}`,
      `(à|au) {a} ${subject} ${add} {b}`,
      `${subject} ${add} [y|lui] [encore] {b} [${toIt}]`,
      `${increase} {a} (de|d'|par) {b:amount}`,
      `${increase} [${it}] (de|d') {b:amount}`,
      `{a} (augmenté|majoré)${participle} (de|d') {b:amount}`,
      `{a} (auquel|à quoi) ${subject} ${add} {b}`,
      "(combien (font|fait|ça fait)|que font|ça fait combien|c'est combien) {a:number} et {b:number}",
      '{a:number} et {b:number} (font|ça fait|égale[nt]|additionnés|ensemble)',
    ],
    'a−b': [
      `${subtract} {b} (${OF}|à|au|sur) {a}`,
      `${subtract} {a} (moins|par|-) {b}`,
      `(${OF}|à|au|sur) {a} ${subject} ${subtract} {b}`,
      `${subject} ${subtract} [en|lui] [encore] {b} [${toIt}|du (résultat|total)|de (ça|cela)]`,
      `${decrease} {a} (de|d'|par) {b:amount}`,
      `${decrease} [${it}] (de|d') {b:amount}`,
      `{a} (diminué|réduit|minoré|baissé|soldé|remisé)${participle} (de|d') {b:amount}`,
      `{b} (ôté|soustrait|retiré|retranché|enlevé|déduit)${participle} (${OF}|à) {a}`,
      `{a} (auquel|duquel|dont) ${subject} ${subtract} {b}`,
    ],
    'a×b': [
      `${multiply} {a} (par|avec) {b}`,
      `${subject} [le] ${multiply} [${it}] par {b}`,
      '{a} et {b} multipliés [ensemble|entre eux]',
      `{b:percent} (de (ça|cela)|du (résultat|total))`,
      `{b:fraction} (de (ça|cela)|du (résultat|total))`,
    ],
    'a÷b': [
      `${divide} {a} (par|en|entre|sur|avec) {b} [personnes|(parts|parties) [égales]]`,
      `${subject} [le] ${divide} [${it}] (par|en|entre) {b} [personnes|(parts|parties) [égales]]`,
      '{a} (divisé|partagé|réparti)[e][s] (en|entre|par) {b} (personnes|(parts|parties) [égales])',
      'combien de fois [y a-t-il|il y a|a-t-on] {b} [va[-t-il]|[r]entre[-t-il]|est[-il] contenu] dans {a}',
      '(dans|en) {a} combien de fois {b}',
    ],
    a: [
      `${add} [ensemble] [les (nombres|chiffres)] {a:sum} [ensemble]`,
      `${multiply} [les (nombres|chiffres)] {a:product} [ensemble|entre eux]`,
    ],
    'a^b': [
      `${raise} {a} à la puissance [de] {b}`,
      `${raise} {a} à la {b:ordinal} puissance`,
      `${raise} [${it}] à la puissance [de] {b}`,
    ],
    'a^2': [`${raise} {a} au carré`, `${raise} au carré {a}`, `${raise} [${it}] au carré`],
    'a^3': [`${raise} {a} au cube`, `${raise} au cube {a}`, `${raise} [${it}] au cube`],
    '√a': '[prends|prendre] [la] racine carrée [de (ça|cela)|du (résultat|total|tout)]',
    'a÷2': [
      `${decrease} {a} de moitié`,
      `${decrease} [${it}] de moitié`,
      '{a} (réduit|diminué) de moitié',
      '[prends] [la] moitié (de (ça|cela)|du (résultat|total))',
      `${subtract} la moitié (${OF}|à) {a}`,
      '{a:number} moins la moitié',
    ],
    'a−a÷3': `${subtract} le tiers (${OF}|à) {a}`,
    'a−a÷4': `${subtract} le quart (${OF}|à) {a}`,
    'a×2': [`${conjugate('doubl')} {a}`, `${conjugate('doubl')} [${it}]`],
    'a×3': [`${conjugate('tripl')} {a}`, `${conjugate('tripl')} [${it}]`],
    'a×4': `${conjugate('quadrupl')} {a}`,
    'a×(1+b)': [
      `${increase} {a} (de|d'|par) {b:fraction}`,
      `${increase} [${it}] (de|d') {b:fraction}`,
      `{a} (augmenté|majoré)${participle} (de|d') {b:fraction}`,
    ],
    'a×(1−b)': [
      `${decrease} {a} (de|d'|par) {b:fraction}`,
      `${decrease} [${it}] (de|d') {b:fraction}`,
      `{a} (diminué|réduit|minoré|baissé|soldé|remisé)${participle} (de|d') {b:fraction}`,
    ],
    // The fraction may be an amount or a share of {a}. Both readings tie, so it is refused.
    'a−a×b': `${subtract} {b:fraction} (${OF}|à|au|sur) {a}`,
    'a÷b×100': [
      'quel pourcentage de {b} (représente[nt]|fait|font|est) {a}',
      'quel pourcentage (représente[nt]|fait|font|est) {a} (de|sur|par rapport à) {b}',
      "{a} (représente|fait|est|c'est) (quel pourcentage|combien de pour cent) de {b}",
    ],
  };
}

export function createFrenchTable(): WordTable {
  const bracket = '[la|une|les|de] parenthèse[s]';
  const answer = "[le|la|l'|un|une] [bon[ne]] (résultat|réponse|solution|valeur|total|montant)";
  const equals =
    '(fait|font|fai(s|re)|fer(a|ont|ait|aient)|donne[nt|r|ra|rait]|vaut|valent|égal[e][nt]|est|sont|ser(a|ait)|représente[nt])';
  return {
    decimalSeparator: 'comma',
    groupsWithSpaces: true,
    numbers: createNumbers(),
    operators: {
      add: 'plus|(ajouté|additionné)[e][s] (à|de|avec)',
      subtract: 'moins',
      multiply: 'fois|multipli(é[e][s]|er|ez) [par]',
      divide: 'divis(é[e][s]|er|ez) [par|en|entre]|sur|(partagé|réparti)[e][s] (en|par|entre)',
    },
    openParentheses: [
      `([j']ouvre|ouvr(ez|ir|ons)|on ouvre|début|ouverture) ${bracket}`,
      'parenthèse [ouvrante|ouverte|gauche]',
    ],
    closeParentheses: [
      `([je|on] [re]ferme|[re]ferm(ez|er|ons)|fin|fermeture) ${bracket}`,
      'parenthèse (fermante|fermée|droite)',
    ],
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'et|puis|ensuite|après|maintenant|enfin|ça|cela|le tout|tout [ça]|(le|ce) (résultat|total)',
    listJoiners: 'et [de]',
    articles: "le|la|l'|[le] (nombre|chiffre)",
    currencies: { '€': "[d'] euro[s]", $: '[de] dollar[s]', CHF: '[de] franc[s]|chf' },
    leadIns: [
      'hé|eh|hey|salut|bonjour|bonsoir|coucou|ok[ay]|bon|ben|bah|bien|alors|donc|euh|et|mais|maintenant|au fait|allez|voyons',
      "s'il (te|vous) plaît|stp|svp|merci de|pardon|excuse[z]-moi|calculatrice|sayquals|[une] [petite] question [rapide]",
      'vite [fait]|rapidement|juste|exactement|environ|déjà|encore|un peu|au juste|pour moi',
      `[à] combien [de]|que|qu'|quoi|à quoi|comment|quel[le][s] [nombre|chiffre]|ce (que|qu')|est-ce [que|qu']|c'|ça|cela|ce`,
      `${equals} [il|elle|ils]|(est|sont) éga(l|le|ux) [à]|correspond|équivaut|s'élève|revient`,
      "je|j'|tu|on|l'on|nous|vous|il|me|m'|moi|te|t'",
      'peu(x|t)|pouvez|pourr(ais|ait|iez|as)|veu(x|t)|voulez|veuillez|voudr(ais|ait|iez)|aimerais|souhaite[rais]|dois|faut|faudrait',
      "sais|savez|saurais|sauriez|connais[sez]|savoir|connaître|demand(e|ais)|cherche [à]|essaie de|(ai|aurais) besoin [de|d'|que]|(est-il|serait-il|est-ce) possible de",
      "di(s|tes|re|ses)|donne[z|s]|montre[z|r]|indique[z|r]|rappelle[z|r]|faites|faisons|aide[z|r] [moi|nous] [à|avec|pour]|[d'] aide (pour|avec)",
      'calcul(e|es|ez|er|ons)|résou(s|dre)|résolvez|trouve[z|r]|détermine[z|r]|évalue[z|r]|effectue[z|r]|vérifie[z|r]|compte[z|r]|prend(s|re)|prenez|extrai(s|re)',
      `${answer} [exact[e]] [${OF}|à|au|pour]|répond(s|re|ez) à`,
      `[le|la|l'|ce|cet[te]|un[e]] [petit[e]] (calcul|opération|équation|problème|expression) [mathématique|de maths] [suivant[e]] [${OF}]|ceci`,
      "obtien(s|t)|obtenez|obtient-on|a-t-on|reste[-t-il]|si|s'|quand|lorsque|lorsqu'|en|ai",
    ],
    closings: [
      "s'il (te|vous) plaît|stp|svp|merci [beaucoup|bien|d'avance]|pour (moi|nous)|exactement|environ|déjà|alors|donc|au juste|au total|en tout|rapidement|vite",
      `${equals}|éga(le|ux) [à]|[ça|cela|c'|ça me|ça nous] ${equals} [à]|[à] (combien|quoi)|est-ce [que|qu']|qu'est-ce (que|qu')|que`,
      "(j'|on|tu) (obtiens|obtient|ai|a|as|trouve[s])|obtient-on|[il] [me|m'en|en] reste[-t-il]|tu (sais|peux)",
      `[quel[le] est|donne-moi] ${answer}`,
    ],
    examples: [
      { category: 'basic', transcript: '12 fois 7', expression: '12×7' },
      { category: 'basic', transcript: 'soustrais 18 de 250', expression: '250−18' },
      {
        category: 'basic',
        transcript: 'combien font 3 millions divisé par 12',
        expression: '3000000÷12',
      },
      { category: 'decimal', transcript: '19 virgule 9 fois 3 plus 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 pour cent de 60', expression: '15%×60' },
      { category: 'percent', transcript: '200 plus 20 pour cent', expression: '200+20%' },
      { category: 'percent', transcript: '25 pour cent de réduction sur 60', expression: '60−25%' },
      { category: 'power', transcript: '9 au carré', expression: '9^2' },
      { category: 'power', transcript: '2 puissance 16', expression: '2^16' },
      { category: 'root', transcript: 'racine carrée de 169', expression: '√169' },
      { category: 'root', transcript: 'racine cubique de 64', expression: '3√64' },
      { category: 'fraction', transcript: 'deux tiers de 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'un et demi fois 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'ouvre la parenthèse 4 plus 5 ferme la parenthèse fois 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: '4 plus 5, le tout divisé par 3',
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'fois 4', expression: '×4' },
      { category: 'continuation', transcript: 'divise le résultat par 2', expression: '÷2' },
    ],
    contextualStrings: [
      'plus',
      'moins',
      'fois',
      'multiplié par',
      'divisé par',
      'sur',
      'virgule',
      'pour cent',
      'de réduction',
      'au carré',
      'au cube',
      'puissance',
      'exposant',
      'racine carrée de',
      'racine cubique de',
      'ouvre la parenthèse',
      'ferme la parenthèse',
      'additionne',
      'ajoute',
      'soustrais',
      'multiplie',
      'divise',
      'la moitié de',
      'le double de',
      'tiers',
      'quart',
    ],
    speech: {
      negative: 'moins {value}',
      approximate: 'environ {value}',
      decimal: '{integer} virgule {fraction}',
      longNumber: 'un nombre de {count} chiffres, qui commence par {digits}',
    },
  };
}
