import { appendEndings, groupForms, mergeForms } from '../lexicon/forms';
import type { Forms, FormsByValue, NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const SURCHARGE =
  '(tva|tps|taxe[s]|pourboire|tip|service|frais|majoration|augmentation|hausse|intérêt[s]|commission|marge)';
const DISCOUNT = '(réduction|réduc|remise|rabais|ristourne|baisse|promo[tion]|escompte|solde[s])';
const SHARES =
  '(personnes|amis|potes|copains|copines|enfants|collègues|colocs|convives|(parts|parties) [égales])';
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
    currencySubunits: 'centime[s]|cts|cenne[s]|sou[s]',
    mixedNumberJoiners: 'et|(unité[s]|entier[s]) [et]',
    offsetsAfter: { '1/4': 'et quart', '3/4': 'trois quarts' },
  };
}

function createTerms(): PatternsByFormula {
  const numbers = '[[deux|trois] (nombres|chiffres)]';
  const raised = '[élevé[e][s]|porté[e][s]|mis[e]]';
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
      `{a:percent} (de|d') ${SURCHARGE} (sur|de|pour) {b}`,
      `${SURCHARGE} (de|à) {a:percent} (sur|de|pour) {b}`,
      `{a:fraction} ${OF} {b}`,
      "{a:number} fois (plus|autant) (que|qu') {b}",
      `(produit|multiplication) (${OF}|entre) ${numbers} {a:expression} (et [de]|par|avec) {b}`,
    ],
    'a+b': [
      `(somme|total|addition) (${OF}|entre) ${numbers} {a:expression} (et [de]|avec) {b}`,
      "{b} de plus (que|qu') {a}",
      "{b:percent} (en plus|d'augmentation|de hausse|de majoration) (de|sur) {a}",
      '[une] (augmentation|hausse|majoration) de {b:percent} (de|sur) {a}',
      `{a} (avec|plus|après) {b:percent} ((de|d') ${SURCHARGE}|en plus|de plus)`,
      `{a} (avec|plus|après) [un[e]|la] ${SURCHARGE} (de|à) {b:percent}`,
    ],
    '|a−b|': `(différence|écart) entre ${numbers} {a:expression} et {b}`,
    'a−b': [
      `différence ${OF} ${numbers} {a:expression} (et [de]|moins) {b}`,
      `soustraction (entre|${OF}) {a:expression} (et|moins|par) {b}`,
      "{b} de moins (que|qu') {a}",
      `{b:percent} (de ${DISCOUNT}|en moins|de moins) (sur|de|pour) {a}`,
      `[un[e]] ${DISCOUNT} de {b:percent} (sur|de|pour) {a}`,
      `{a} (avec|moins|après|à) {b:percent} (de ${DISCOUNT}|en moins|de moins)`,
      `{a} (avec|moins|après) [un[e]|la] ${DISCOUNT} de {b:percent}`,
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
      'entre parenthèses {a:sum}',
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
  const pronoun = '[moi|nous|donc|voir|moi (donc|voir|un peu)]';
  const conjugate = (stems: string): string =>
    `${groupForms(stems)}(e|es|ez|er|ons|ant|ais|ait|iez)`;
  const conjugateIre = (stems: string): string => `${groupForms(stems)}(s|t|re|sez|sons|sant)`;
  const it = '(le|la|ça|cela|le tout|tout [ça]|(le|ce) (résultat|total))';
  const toIt = '(à (ça|cela|ce résultat)|au (résultat|total)|en plus|de plus)';
  const add = `(${conjugate('additionn|[r]ajout|totalis|somm|cumul')}) ${pronoun}`;
  const subtract = `(soustrai(s|t|re|e)|soustray(ez|ons|ant)|${conjugate('retir|enlev|ôt|retranch|décompt|défalqu|vir')}|${conjugateIre('dédui')}) ${pronoun}`;
  const multiply = `${conjugate('multipli')} ${pronoun}`;
  const divide = `(${conjugate('divis|partag[e]|coup|sépar|splitt')}|réparti(s|t|r|ssez)) ${pronoun}`;
  const increase = conjugate('augment|major|mont|gonfl|revaloris');
  const decrease = `(${conjugate('diminu|baiss|minor')}|${conjugateIre('rédui')})`;
  const raise = `(${conjugate('élev|port')}|met[s|tre|tez])`;
  const subject = "[je|j'|tu|on|l'on|nous|vous|[que|qu'] (je|j'|tu|on)] [lui|en|y]";
  const participle = '[e][s]';
  return {
    'a+b': [
      `${add} {a} (et|avec) {b} [ensemble]`,
      `${add} {b} (à|au|sur) {a}`,
      `${add} {b:percent} (de|d') ${SURCHARGE} (à|au|sur|pour) {a}`,
      `${add} [la|le|un[e]] ${SURCHARGE} (de|à) {b:percent} (à|au|sur) {a}`,
      `${subject} ${add} {b:percent} (de|d') ${SURCHARGE}`,
      `${subject} ${add} [la|le|un[e]] ${SURCHARGE} (de|à) {b:percent}`,
      `${add} (à|au) {a} {b}`,
      `(à|au) {a} ${subject} ${add} {b}`,
      `${subject} ${add} [y|lui] [encore] {b} [${toIt}]`,
      `${increase} {a} (de|d'|par) {b:amount}`,
      `${increase} [${it}] (de|d') {b:amount}`,
      `{a} (augmenté|majoré)${participle} (de|d') {b:amount}`,
      `{a} (auquel|à quoi) ${subject} ${add} {b}`,
      '{a:number} et {b:number} [additionnés|ensemble|réunis]',
    ],
    'a−b': [
      `${subtract} {b} (${OF}|à|au|sur) {a}`,
      `${subtract} {a} (moins|par|-) {b}`,
      `${subtract} {b:percent} de ${DISCOUNT} (${OF}|à|au|sur) {a}`,
      `${subtract} [un[e]|la] ${DISCOUNT} de {b:percent} (${OF}|à|au|sur) {a}`,
      `${subject} ${subtract} {b:percent} de ${DISCOUNT}`,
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
      `${divide} {a} (par|en|entre|sur|avec|à) {b} [${SHARES}]`,
      `${subject} [le] ${divide} [${it}] (par|en|entre) {b} [${SHARES}]`,
      `{a} [(divisé|partagé|réparti)[e][s]|à (diviser|partager|répartir)] (en|entre|par|pour|à) {b} ${SHARES}`,
      '{a} à (diviser|partager|répartir) (en|entre|par|à) {b}',
      'combien de fois [y a-t-il|il y a|a-t-on] {b} [va[-t-il]|[r]entre[-t-il]|est[-il] contenu] dans {a}',
      '(dans|en) {a} combien de fois {b}',
    ],
    a: [
      '(combien|quoi) avec {a:sum}',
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

/** Commands for prices, bills and running totals. */
function createMoneyCommands(): PatternsByFormula {
  const subject = "[je|j'|tu|on|nous|[que|qu'] (je|j'|tu|on)] [en|lui en|m'en|me]";
  const remains = "[combien] [il|il me|il m'en|il nous] rest(e|era) [-t-il|combien|quoi]";
  const have = '(ai|avais|as|a|avait|avons|avions|pars (de|avec))';
  const spend =
    '([ai|a|as|avons] (dépens|pay|donn|prêt|rembours|utilis|mang)(e|es|ons)|paie|perds|perd|(ai|a) perdu|vends)';
  const receive =
    '([ai|a|as|avons] (gagn|touch|récupér|encaiss)(e|es|ons)|reçoi(s|t)|(ai|a) reçu|me donne)';
  const change =
    '(combien [on|il] [me|lui] (rend|rends|doit (me rendre|rendre))|combien (je (dois rendre|rends)|de monnaie)|[la|quelle] monnaie [à rendre])';
  const note = '[un billet de]';
  const total = '([ça fait] [combien] (en tout|au total|ttc)|combien je pa(ie|ye) [en tout])';
  return {
    'a−b': [
      `${have} {a} [et|puis] ${subject} ${spend} {b}`,
      `(sur|de) {a} ${subject} ${spend} {b}`,
      `${spend} {b:number} sur [mes|les] {a:number} ${remains}`,
      `${remains} (de|sur) {a} (après|si (je|on) ${spend}) {b:number}`,
      `${remains} (de|sur) {a} (après|avec) {b:percent} de ${DISCOUNT}`,
      `${change} sur ${note} {a} (pour [un achat de]|si ça (coûte|fait)) {b}`,
      `(paie|paye|donne) [avec] ${note} {a:number} pour [un achat de] {b:number} ${change}`,
      `(paie|paye) {b:number} avec ${note} {a:number} [${change}]`,
      `(coûte|fait) {b:number} [et] je (paie avec|paye avec|donne) ${note} {a:number} [${change}]`,
      '[il] [me] manque [combien|-t-il] (à|de) {b} pour (faire|aller à|arriver à|atteindre) {a}',
      'de {b:number} pour (aller|arriver) à {a:number}',
      `{a} (soldé[e][s]|en (solde[s]|promo[tion])) (à|de|avec) [moins|-] {b:percent}`,
      `{a} [et] (il y a|on me fait|j'ai|ils font) {b:percent} de ${DISCOUNT}`,
      `(fai(s|t|re|tes)|applique[z|r]) [moi] {b:percent} de ${DISCOUNT} (sur|à) {a}`,
      `applique[z|r] [un[e]] ${DISCOUNT} de {b:percent} (sur|à) {a}`,
      '{a} [qui] (baisse|diminue) de {b:amount}',
    ],
    '?': [
      // A second number outside 10 to 99 may be subunits or a second amount.
      '{a:number} (euro[s]|€|dollar[s]|franc[s]) et {b:number}',
      // A clock time.
      'il est {a:number} (et|moins) {b:number}',
      // The operator may apply to the second amount or to the sum.
      '{a:number} (euro[s]|€|dollar[s]|franc[s]) et {b:number} (euro[s]|€|dollar[s]|franc[s]) (fois|x|*|divisé par|sur|/) {c}',
    ],
    'a+b': [
      '{a:number} (euro[s]|€|dollar[s]|franc[s]) et {b:number} (euro[s]|€|dollar[s]|franc[s])',
      `${have} {a} [et|puis] ${subject} ${receive} {b} [de plus|en plus]`,
      `{a} (ht|hors taxe[s]) (avec|plus) {b:percent} [de ${SURCHARGE}]`,
      `{a} (ht|hors taxe[s]) (avec|plus) [la|une] ${SURCHARGE} (de|à) {b:percent}`,
      `{a} [et] (je laisse|on laisse|en laissant) {b:percent} de pourboire ${total}`,
      `{b:percent} de ${SURCHARGE} sur {a} ${total}`,
      `(met[s|tre|tez]|applique[z|r]) {b:percent} (de ${SURCHARGE}|en plus|de plus) (sur|à) {a}`,
      `(met[s|tre|tez]|applique[z|r]) [un[e]] ${SURCHARGE} de {b:percent} (sur|à) {a}`,
      '{a} [qui] (augmente|monte) de {b:amount}',
    ],
    'a+b+c': '{a:number} (et|,) {b:number} et {c:number} [additionnés|ensemble|réunis]',
    'a×b':
      "{a:number} (articles|billets|places|tickets|paquets|bouteilles|boîtes|menus|cafés|personnes) à {b:number} [[la] pièce|l'unité]",
    'a÷b': [
      `(est|sommes|était) {b:number} [${SHARES}] (pour [une (addition|note) de]|à (partager|payer)|et (ça fait|l'addition (fait|est de))) {a}`,
      `{a} [et] (on est|nous sommes|on était) {b:number} [${SHARES}]`,
      '{a} (à|pour|entre) {b:number} ([ça fait] combien (chacun|par (personne|tête)))',
    ],
  };
}

/** Words that are ignored both before and after the calculation. */
function createNeutralWords(): string[] {
  return [
    // Interjections, greetings and terms of address.
    "ah|oh|eh|hé|hey|ho|hop|hein|bof|pff|ouf|oups|zut|mince|punaise|purée|putain|merde|oh là là|yo|wesh|allô|coudon[c]|pis|tsé|heille|oui|ouais|ok[ay]|d'accord|super|parfait|cool|voilà|tiens|tenez",
    'salut|bonjour|bonsoir|coucou|hello|allez|vas-y|allez-y|allons[-y]|voyons|attend(s|ez)|écoute[z]|regarde[z]|pardon|désolé[e]|excuse[z]',
    "[ma|mon|chère|cher] (calculatrice|calculette|assistant[e]|téléphone)|sayquals|siri|google|monsieur|madame|chef|mec|les (gars|amis|enfants)|frère|frérot|gros|poto|cousin|maman|papa|mamie|papi|chéri[e]|l'ami",
    '(mon|ma) (grand[e]|petit[e]|vieux|vieille|pote|ami[e]|chéri[e]|cœur|chou|gars|frère|fils|fille|garçon|belle|puce|chum|cher|chère|biche|coco)',
    // Discourse words and politeness.
    "bon|bien|alors|donc|mais|enfin|bref|là|maintenant|aussi|sinon|d'abord|au fait|en fait|fait que|faque|en gros|quand même|franchement|sérieux|sérieusement|honnêtement|vraiment|finalement|normalement|simplement|seulement|par (hasard|exemple|curiosité|contre)|à (ton|votre) avis|(selon|d'après) (toi|vous)",
    'vite [fait]|rapidement|rapido|tout de suite|juste|au juste|exactement|précisément|pile|environ|à peu près|déjà|encore [une fois]|une fois (dis|hein)|un (peu|coup|instant|moment)|(deux|une) (seconde[s]|minute[s]) (là|hein)|de tête',
    "merci [beaucoup|bien|d'avance|infiniment]|je (te|vous) (prie|remercie)|please|pour (moi|nous|voir|vérifier|savoir|être sûr[e])|si possible|(gentil[le]|sympa|aimable)|sois|soyez",
    "au (total|final)|en tout|à la fin|en tout et pour tout|tout compris|à l'arrivée|chacun[e]|par (personne|tête)|(à|pour) chacun[e]",
    // Questions, pronouns and verbs.
    "[à] combien|comb|que|qu'|quoi|à quoi|comment|quel[le][s] [nombre|chiffre]|ce (que|qu')|est-ce [que|qu']|c'|ça|cela|ce|ceci|je|j'|tu|t'|on|l'on|nous|vous|il[s]|elle|me|m'|moi|te|toi|y|en|t-il",
    'fai(t|s|re|sait|tes|sons)|font|fer(a|ont|ait|aient|ais|iez)|donn(e|es|ent|er|ez|era|erait|ait)|vau(t|drait)|valent|valoir|égal[e][nt]|éga(l|le|ux) [à]|est|sont|était|être|ser(a|ait|ont|aient|ais|iez)|représente[nt]',
    "(correspond|équivaut|s'élève|se monte|revien(t|nent|dra|drait)|arriv(e|es|ons)|tombe) [à]|coût(e|ent|er|era|erait|ait)|pa(ie|ye|yer|ierai|iera)|devien(t|dra)|obtien(s|t|drai)|obtenez|obtenir|ai|as|a-t-on|on a|avons|avez|aur(ai|a|ais|ait)|va[is|s]",
    'peu(x|t)|pouvez|pourr(ais|ait|iez|as)|veu(x|t)|voulez|veuillez|voudr(ais|ait|iez)|voulais|aimer(ais|ait|ions)|souhaite[rais]|doi(s|t)|devr(ais|ait)|faut|faudrait',
    'sai(s|t)|savez|saur(ais|iez)|connais[sez]|savoir|connaître|demand(e|ais|er)|crois|pense[s]|voi(r|s)|voyez|di(s|t|tes|re|ses)|dirais|montre[z|r]|indique[z|r]|rappelle[s|z|r]|souviens|aide[s|z|r]',
    '[re]calcul(e|es|ez|er|ons)|résou(s|dre)|résolvez|trouve[s|z|r]|détermine[z|r]|évalue[z|r]|effectue[z|r]|vérifi(e|es|ez|er)|checke[r]|compte[z|r]|refai(s|re)|sor(s|t|tir)',
    "[le|la|l'|un|une|mon|ma] [bon[ne]|nouveau] (résultat|réponse|solution|valeur|total|montant|prix|tarif) [exact[e]|final[e]|total|à payer]|comme (résultat|prix)",
  ];
}

function createLeadIns(): Forms {
  return [
    ...createNeutralWords(),
    "et|si|s'|quand|lorsque|lorsqu'|puis|après|admettons|mettons|imagin(e|ez|ons)|suppos(e|ez|ons)|combien de|merci de|prend(s|re)|prenez|extrai(s|re)|tape[z]|pose[z]",
    '[une|ma] [petite|autre|dernière] (question|colle) [rapide|bête]|un (truc|doute|trou|service|coup de main)|(sais|souviens|rappelle) (plus|pas|jamais)|ne (sais|me souviens|me rappelle) (plus|pas|jamais)|oublié',
    "cherche [à]|essa(ie|ye|yez) de|besoin [de|d'|que|du]|possible de|moyen de|(gentil[le]|aimable|capable|gentillesse) de|la gentillesse de|aide[s|z|r] [moi|nous] (à|avec|pour)|d'aide [pour|avec]|répond(s|re|ez) à|[une] idée [de]",
    `[le|la|l'|un|une] [bon[ne]] (résultat|réponse|solution|valeur|total|montant) [exact[e]] (${OF}|à|au|pour)`,
    `[le|la|l'|ce|cet[te]|un[e]] [petit[e]] (calcul|opération|équation|problème|expression) [mathématique|de maths] [suivant[e]] [${OF}]|pour (mes|les|ses) devoirs`,
    "[le|la|l'|un[e]|des|mon|ma|mes|ce|cette] (prix|note|facture|loyer|salaire|budget|article|repas|resto|pull|manteau|veste|robe|jean|pantalon|chemise|chaussures|sac|billet|télé|vélo|devis) [est|était] [à|de|qui]|l'addition (est [de]|fait)",
  ];
}

function createClosings(): Forms {
  return [
    ...createNeutralWords(),
    'la part de chacun|en poche|à payer|je vous en prie|bonne (journée|soirée)',
  ];
}

export function createFrenchTable(): WordTable {
  const bracket = '[la|une|les|de] parenthèse[s]';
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
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors:
      'et|puis|ensuite|après|maintenant|enfin|ça|cela|le tout|tout [ça]|(le|ce) (résultat|total)',
    listJoiners: 'et [de]',
    articles: "le|la|l'|[le] (nombre|chiffre)",
    currencies: {
      '€': "[d'] euro[s]|eur",
      $: '[de] (dollar[s]|piastre[s]|piasse[s])',
      '£': 'livre[s] sterling',
      CHF: '[de] franc[s] [suisse[s]]|chf',
      CFA: '[franc[s]] [f]cfa',
      MAD: '[de] dirham[s]',
      DZD: '[de] dinar[s]',
      balles: '[de] balle[s]',
    },
    fillers: "euh|heu|euhm|hum|hmm|mmh|bah|ben|genre|du coup|disons|s'il (te|vous) plaît|stp|svp",
    remainderWords: 'rest(e|ent|era|erait|er)',
    leadIns: createLeadIns(),
    closings: createClosings(),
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
