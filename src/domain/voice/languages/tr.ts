import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// Case endings with their buffer consonants. Since ı matches i and ü matches u, each is listed once.
const ACCUSATIVE = '-[y|n](i|u)';
const DATIVE = '-[y|n](e|a)';
const ABLATIVE = '-(d|t|nd)(e|a)n';
const GENITIVE = '-[n](i|u)n';
const POSSESSIVE = '-[s](i|u)';
const WITH = '(ile|-[y]l(e|a))';
const AND = `(ve|${WITH})`;

function createNumbers(): NumberTable {
  return {
    cardinals: {
      0: 'sıfır',
      1: 'bir',
      2: 'iki',
      3: 'üç',
      4: 'dört|dörd',
      5: 'beş',
      6: 'altı',
      7: 'yedi',
      8: 'sekiz',
      9: 'dokuz',
      10: 'on',
      20: 'yirmi',
      30: 'otuz',
      40: 'kırk',
      50: 'elli',
      60: 'altmış|atmış',
      70: 'yetmiş',
      80: 'seksen',
      90: 'doksan',
    },
    scales: {
      100: 'yüz',
      1000: 'bin',
      1e6: 'milyon',
      1e9: 'milyar',
      1e12: 'trilyon',
      1e15: 'katrilyon',
      1e18: 'kentilyon',
    },
    decimalPoints: 'virgül|nokta',
    negativeSigns: 'eksi|negatif',
    ordinalSuffixes: '-[i|u]nc(i|u)',
    denominators: { 4: 'çeyre(k|ğ)' },
    fractions: { '1/2': 'yarım', '1/4': 'çeyre(k|ğ)' },
    denominatorLinks: '-(d|t)(e|a)',
    mixedNumberJoiners: 'tam',
    offsetsAfter: { '1/2': 'buçu(k|ğ)' },
  };
}

function createTerms(): PatternsByFormula {
  const of = `[sayısı|sayıları] ${GENITIVE}`;
  return {
    'a^2': [`{a} [${GENITIVE}] karesi`, `{a} kare`, `{a} sayısının karesi`],
    'a^3': [`{a} [${GENITIVE}] kü(p|b)ü`, `{a} küp`, `{a} sayısının küpü`],
    'a^b': [
      '{a} (üssü|üzeri|üstü|üs) {b}',
      `{a} ${of} {b:ordinal} (kuvveti|üssü|derecesi|dereceden kuvveti)`,
      `{a} ${of} {b:number} (kuvveti|üssü)`,
    ],
    '√a': ['[kare]kök [içinde] {a}', `{a} [sayısı] [${GENITIVE}] [kare]kökü`],
    '3√a': ['küpkök [içinde] {a}', `{a} [sayısı] [${GENITIVE}] (küp|kübik)kökü`],
    'b√a': [
      `{a} ${of} {b:ordinal} [derece[den]] kökü`,
      '{b:ordinal} [derece[den]] kök [içinde] {a}',
    ],
    'a%': 'yüzde {a:number}',
    'a×b': [
      `{a} ${of} {b:percent} [${POSSESSIVE}]`,
      `{a} ${of} {b:fraction} [${POSSESSIVE}]`,
      `{a} ${of} {b:number} (katı|misli)`,
      `{a} ${of} {b:percent} [-l(i|u)k] (kdv'si|vergisi|bahşişi|faizi)`,
    ],
    'a×b÷c': `{a} ${of} {b:number} bölü {c:number} ${POSSESSIVE}`,
    'a+b÷c': '{a:number} tam {b:number} bölü {c:number}',
    'a+b': [`{a} ${of} {b} (fazlası|zamlısı|artışı)`, `{a} ${ABLATIVE} {b} (fazla[sı]|büyük)`],
    'a−b': [
      `{a} ${of} {b} (eksiği|azı|indirimlisi|indirimi)`,
      `{a} ${ABLATIVE} {b} (eksik|eksiği|az[ı]|küçük)`,
    ],
    '|a−b|': [
      `{a} ${AND} {b} [sayıları] [${GENITIVE}] farkı`,
      `{a} ${AND} {b} arasında[ki] fark[ı]`,
    ],
    'a÷b': [`{a} ${of} {b} ${DATIVE} (bölümü|oranı|bölünmesi)`, `{a} ${WITH} {b} ${of} bölümü`],
    a: [
      `{a:sum} [sayıları] [${GENITIVE}] (toplamı|toplanması)`,
      `{a:product} [sayıları] [${GENITIVE}] (çarpımı|çarpılması)`,
      '{a:percent} [-l(i|u)k] (kdv|vergi|bahşiş|faiz)',
    ],
    '(a+b)÷2': `{a} ${AND} {b} ${of} ortalaması`,
    'a÷2': `{a} ${of} yarısı`,
    '1÷a': `{a} ${of} çarpmaya göre tersi`,
  };
}

/**
 * Returns the forms of a verb. `stem` is its imperative and `aorist` its aorist. Vowel harmony is
 * not enforced, because no other word results from the wrong vowel.
 */
function conjugateVerb(stem: string, aorist: string): string {
  const person = '[m|n|k|n(i|u)z]';
  return [
    `(${stem}[[y](i|u)n[(i|u)z]|[y](e|a)l(i|u)m|[y](i|u)p|[y](i|u)nc(e|a)|[y](e|a)r(e|a)k|[y](e|a)bilir|m(e|a)k|s(e|a)n(e|a)]`,
    `${stem}(s(e|a)${person}|(d|t)(i|u)ğ(i|u)(m|n|m(i|u)z|n(i|u)z|n)d(e|a)|(d|t)(i|u)kt(e|a)n)`,
    `${aorist}[s(e|a)${person}|(i|u)(m|z)])`,
  ].join('|');
}

function createCommands(): PatternsByFormula {
  const object = `[${ACCUSATIVE}]`;
  const add = `(${conjugateVerb('ekle', 'ekler')}|${conjugateVerb('ilave e(t|d)', 'ilave eder')}|eklen(irse|ince|diğinde))`;
  const sum = `(${conjugateVerb('topla', 'toplar')}|toplan(ırsa|ınca|dığında))`;
  const subtract = `(${conjugateVerb('çıkar[t]', 'çıkar[t]ır')}|${conjugateVerb('düş', 'düşer')}|çık(arsa|ınca|tı|tığında|arılırsa|arılınca|arıldığında))`;
  const multiply = `(${conjugateVerb('çarp', 'çarpar')}|çarpıl(ırsa|ınca|dığında))`;
  const divide = `(${conjugateVerb('böl', 'böler')}|${conjugateVerb('paylaştır', 'paylaştırır')}|bölün(ürse|ünce|düğünde))`;
  const increase = conjugateVerb('art[t]ır', 'art[t]ırır');
  const decrease = `(${conjugateVerb('azalt', 'azaltır')}|${conjugateVerb('eksilt', 'eksiltir')}|${conjugateVerb('düşür', 'düşürür')})`;
  const apply = `[${conjugateVerb('yap', 'yapar')}|${conjugateVerb('uygula', 'uygular')}|yapılırsa|uygulanırsa|gelirse|olursa]`;
  const take = conjugateVerb('al', 'alır');
  // After a division this asks for the remainder, so it is not a closing.
  const remains = '[geriye] (kaç|ne|ne kadar) (kalır|kalıyor|kaldı)';
  const discount = '(indirim[li|le]|iskonto[lu])';
  return {
    'a+b': [
      `{a} (${DATIVE}|üzerine|üstüne) {b} ${object} [daha] [nasıl] ${add}`,
      `{a} ${GENITIVE} (üzerine|üstüne) {b} ${object} ${add}`,
      `{b} ${ACCUSATIVE} {a} ${DATIVE} ${add}`,
      `{a} ${ACCUSATIVE} {b} ${WITH} [nasıl] ${sum}`,
      `{a} ${GENITIVE} {b} ${WITH} toplamı`,
      `{a} ${ACCUSATIVE} {b} ${increase}`,
      `{a} [${DATIVE}] {b:percent} (zam[lı]|artış) ${apply}`,
      '{a} {b:number} daha',
      `{b:operand} ${object} [daha] (${add}|${increase})`,
      `{b:operand} ${WITH} ${sum}`,
    ],
    'a−b': [
      `{a} ${ABLATIVE} {b} ${object} [nasıl] (${subtract}|${decrease}) [${remains}]`,
      `{a} (eksi|-) {b:operand} (${remains})`,
      `{b} ${ACCUSATIVE} {a} ${ABLATIVE} ${subtract}`,
      `{a} ${ACCUSATIVE} {b} ${decrease}`,
      `{a} [${DATIVE}|${ABLATIVE}|${GENITIVE}|üzerinden|-(d|t)(e|a)] {b:percent} [-l(i|u)k] ${discount} ${apply}`,
      `{b:percent} ${discount} {a}`,
      `{b:operand} ${object} (${subtract}|${decrease}) [${remains}]`,
      `{b:percent} indirim ${apply}`,
    ],
    'a×b': [
      `{a} ${ACCUSATIVE} {b} (${WITH}|${DATIVE}) [nasıl] ${multiply}`,
      `{a} ${GENITIVE} {b} ${WITH} (çarpımı|çarpılması)`,
      `{a} ${ACCUSATIVE} {b:number} katına ${conjugateVerb('çıkar', 'çıkarır')}`,
      `{a} ${ACCUSATIVE} {b:number} ${DATIVE} ${conjugateVerb('katla', 'katlar')}`,
      '{a:number} tane {b:number}',
      `{b:operand} ${WITH} ${multiply}`,
      `{b:number} ${DATIVE} ${conjugateVerb('katla', 'katlar')}`,
      `{b:number} katını ${take}`,
      `{b:percent} ${POSSESSIVE} ${ACCUSATIVE} ${take}`,
    ],
    'a÷b': [
      `{a} ${object} {b} (${DATIVE}|${WITH}|kişiye|[eşit] parçaya) [nasıl] ${divide}`,
      `{b:operand} (${DATIVE}|${WITH}) ${divide}`,
      `{a} (-(d|t)(e|a)|içinde) kaç [tane] {b} var[dır]`,
      `{a} {b} ${GENITIVE} kaç katı[dır]`,
    ],
    a: [
      `{a:sum} [sayıları] ${object} [nasıl] ${sum}`,
      `{a:product} [sayıları] ${object} [nasıl] ${multiply}`,
      `{a} ${ACCUSATIVE} ${take}`,
      'topla {a:sum}',
      'çarp {a:product}',
    ],
    'a^b': `{a} ${ACCUSATIVE} {b:ordinal} kuvvet(e|ine) ${conjugateVerb('yükselt', 'yükseltir')}`,
    'a^2': `karesini ${take}`,
    'a^3': `küpünü ${take}`,
    'a÷2': [`{a} ${ACCUSATIVE} yarıya (${divide}|indir)`, `yarısını ${take}`],
    'a÷b×100': `{a} [sayısı] {b} ${GENITIVE} yüzde kaçı[dır]`,
  };
}

export function createTurkishTable(): WordTable {
  const question = 'm(i|u)[s(i|u)n[(i|u)z]|y(i|u)m]';
  const request = [
    conjugateVerb('hesapla', 'hesaplar'),
    conjugateVerb('söyle', 'söyler'),
    conjugateVerb('(cevap|yanıt)la', '(cevap|yanıt)lar'),
    conjugateVerb('bul', 'bulur'),
    conjugateVerb('çöz', 'çözer'),
    conjugateVerb('göster', 'gösterir'),
    conjugateVerb('ver', 'verir'),
    conjugateVerb('yap', 'yapar'),
    'yardım (et|eder|edebilir)|yardımcı (ol|olur|olabilir)|biliyor|bilir|(öğren|bil|hesapla)m(e|a)k|öğrenebilir',
    `istiyorum|isterim|merak ediyorum|-${question}|lütfen|acaba|bana|benim için|hemen|bakalım|bakayım`,
  ];
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'artı',
      subtract: 'eksi',
      multiply: 'çarpı|kere|defa|kez',
      divide: 'bölü|taksim',
    },
    openParentheses: 'parantez[i] aç|aç parantez[i]|sol parantez|parantez [içinde]',
    closeParentheses: 'parantez[i] kapa[t]|kapa[t] parantez[i]|sağ parantez',
    terms: createTerms(),
    commands: createCommands(),
    connectors: [
      've|[daha|ondan] sonra|ardından|şimdi|bir de|son olarak|hepsini|tamamını',
      '[çıkan] (sonuç|sonucu|sonuca|sonuçtan)|b(unu|una|undan)|toplamı|üstüne|üzerine',
    ],
    listJoiners: AND,
    particles: 'sayısı',
    currencies: { '₺': 'lira|tl|türk lirası', $: 'dolar', '€': 'euro|avro' },
    leadIns: [
      ...request,
      'hey|selam|merhaba|tamam|peki|şey|ya|hadi|haydi|şimdi|pardon|affedersin[iz]|eğer|sence|rica etsem',
      'hesap makinesi|[bir] [matematik] soru[m|su] [var]|(şu|bu) (işlemi|soruyu|hesabı|denklemi|problemi)|şunu',
      'kaç (eder|yapar)|kaçtır|nedir|ne kadar [eder]',
    ],
    closings: [
      ...request,
      'kaç[tır|tı|a|mış]|ne[dir|ye|ydi|ymiş]|ne kadar[dır|dı]|nasıl|eşit[tir]|toplam[da]|yaklaşık|tam olarak|kaç (lira|para|tl)',
      'eder|(ediyor|yapıyor|oluyor)[du]|ederdi|olur|oldu|olacak|etti|gelir|elde (ederim|ederiz|edilir)|hesaplanır|bulunur',
      '(kaç|ne) (çıkar|çıkıyor)|(ettiği|olduğu|yaptığı|olacağı|edeceği)n(i|u)',
      'sonuç|(sonucu|cevabı|yanıtı|değeri|hali|fiyatı|işlemi|hesabı|denklemi|sorusu|problemi|ifadesi)|cevap|yanıt',
      `${ACCUSATIVE}|${GENITIVE}|${conjugateVerb('al', 'alır')}|teşekkürler|teşekkür ederim|sağ ol|ki`,
    ],
    examples: [
      { category: 'basic', transcript: '12 çarpı 7', expression: '12×7' },
      { category: 'basic', transcript: "250'den 18 çıkar", expression: '250−18' },
      { category: 'basic', transcript: '3 milyon bölü 12 kaç eder', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 virgül 9 çarpı 3 artı 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: "80'in yüzde 15'i", expression: '80×15%' },
      { category: 'percent', transcript: '200 artı yüzde 10', expression: '200+10%' },
      { category: 'percent', transcript: "60'ın yüzde 25 eksiği", expression: '60−25%' },
      { category: 'power', transcript: "9'un karesi", expression: '9^2' },
      { category: 'power', transcript: '2 üssü 16', expression: '2^16' },
      { category: 'root', transcript: "169'un karekökü", expression: '√169' },
      { category: 'root', transcript: "81'in dördüncü dereceden kökü", expression: '4√81' },
      { category: 'fraction', transcript: "90'ın üçte ikisi", expression: '90×2÷3' },
      { category: 'fraction', transcript: 'bir buçuk çarpı 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'parantez aç 4 artı 5 parantez kapat çarpı 3',
        expression: '(4+5)×3',
      },
      {
        category: 'parentheses',
        transcript: "4 ile 5'i topla, sonra 3'e böl",
        expression: '(4+5)÷3',
      },
      { category: 'continuation', transcript: 'çarpı 4', expression: '×4' },
      { category: 'continuation', transcript: "sonucu 2'ye böl", expression: '÷2' },
    ],
    contextualStrings: [
      'artı',
      'eksi',
      'çarpı',
      'kere',
      'bölü',
      'virgül',
      'buçuk',
      'yüzde',
      'karesi',
      'küpü',
      'üssü',
      'üzeri',
      'karekök',
      'karekökü',
      'küpkökü',
      'parantez aç',
      'parantez kapat',
      'topla',
      'çıkar',
      'çarp',
      'böl',
      'yarısı',
      'katı',
      'kaç eder',
    ],
    speech: {
      negative: 'eksi {value}',
      approximate: 'yaklaşık {value}',
      decimal: '{integer} virgül {fraction}',
      longNumber: '{digits} ile başlayan {count} basamaklı bir sayı',
    },
  };
}
