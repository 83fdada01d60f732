import { groupForms, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

// Case endings with their buffer consonants. Since ı matches i and ü matches u, each is listed once.
const ACCUSATIVE = '-[y|n](i|u)';
const DATIVE = '-[y|n](e|a)';
const ABLATIVE = '-(d|t|nd)(e|a)n';
const GENITIVE = '-[n](i|u)n';
const POSSESSIVE = '-[s](i|u)';
const WITH = '(ile|-[y]l(e|a))';
const AND = `(ve|${WITH})`;
const DISCOUNT = '(indirim[li|le|de|den sonra]|[i]skonto[lu|yla|su])';
const FEE = '(kdv|vergi|bahşiş|faiz|komisyon|kâr|servis ücreti)';
const SURCHARGE = `(zam[lı|la|dan sonra]|artış[la]|${FEE} ([y]l(i|u|e|a)|ile [birlikte]|dahil))`;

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
    currencySubunits: 'kuruş|sent|cent',
    offsetsAfter: { '1/2': 'buçu(k|ğ)' },
  };
}

function createTerms(): PatternsByFormula {
  const of = `[sayısı|sayıları] ${GENITIVE}`;
  return {
    'a^2': [
      `{a} [${GENITIVE}] karesi`,
      `{a} kare`,
      `{a} sayısının karesi`,
      `karesi {a} ${GENITIVE}`,
    ],
    'a^3': [`{a} [${GENITIVE}] kü(p|b)ü`, `{a} küp`, `{a} sayısının küpü`],
    'a^b': [
      '{a} (üssü|üzeri|üstü|üs) {b}',
      `{a} ${of} {b:ordinal} (kuvveti|üssü|derecesi|dereceden kuvveti)`,
      `{a} ${of} {b:number} (kuvveti|üssü)`,
    ],
    '√a': [
      '[kare]kök [içinde] {a}',
      `{a} [sayısı] [${GENITIVE}] [kare]kökü`,
      `[kare]kökü {a} ${GENITIVE}`,
    ],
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
      `{b:percent} ${POSSESSIVE} {a} ${GENITIVE}`,
      `{b:fraction} ${POSSESSIVE} {a} ${GENITIVE}`,
      `{b:number} katı {a} ${GENITIVE}`,
      `{a} ${of} {b:percent} [-l(i|u)k] (kdv'si|vergisi|bahşişi|faizi|komisyonu|indirimi)`,
    ],
    'a×b÷c': `{a} ${of} {b:number} bölü {c:number} ${POSSESSIVE}`,
    'a+b÷c': '{a:number} tam {b:number} bölü {c:number}',
    'a+b': [`{a} ${of} {b} (fazlası|zamlısı|artışı)`, `{a} ${ABLATIVE} {b} (fazla[sı]|büyük)`],
    'a−b': [
      `{a} ${of} {b} (eksiği|azı|indirimlisi)`,
      `{a} ${ABLATIVE} {b} (eksik|eksiği|az[ı]|küçük)`,
    ],
    '|a−b|': [
      `{a} ${AND} {b} [sayıları] [${GENITIVE}] farkı`,
      `{a} ${AND} {b} arasında[ki] fark[ı]`,
    ],
    'a÷b': [`{a} ${of} {b} ${DATIVE} (bölümü|oranı|bölünmesi)`, `{a} ${WITH} {b} ${of} bölümü`],
    a: [
      'parantez içinde {a:sum} [parantez[i] kapa[t]|kapa parantez[i]]',
      `{a:sum} [sayıları] [${GENITIVE}] (toplamı|toplanması)`,
      `{a:product} [sayıları] [${GENITIVE}] (çarpımı|çarpılması)`,
      `{a:percent} [-l(i|u)k] ${FEE}`,
    ],
    '(a+b)÷2': `{a} ${AND} {b} ${of} ortalaması`,
    'a÷2': [`{a} ${of} yarısı`, `yarısı {a} ${GENITIVE}`],
    'a×12': '{a:number} düzine',
    '6': 'yarım düzine',
    'a×10': '{a:number} deste',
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
    `((${stem})[[y](i|u)n[(i|u)z]|[y](e|a)l(i|u)m|[y](i|u)p|[y](i|u)nc(e|a)|[y](e|a)r(e|a)k|[y](e|a)bilir|m(e|a)k|s(e|a)n(e|a)|s(e|a)n(i|u)z(e|a)|[y](i|u)ver[sene|in|ir]|[y](e|a)y(i|u)m|(d|t)(i|u)(m|k)]`,
    `(${stem})(s(e|a)${person}|(d|t)(i|u)ğ(i|u)(m|n|m(i|u)z|n(i|u)z|n)d(e|a)|(d|t)(i|u)kt(e|a)n)`,
    `(${aorist})[s(e|a)${person}|(i|u)(m|z)])`,
  ].join('|');
}

function createVerbs(): Record<'add' | 'sum' | 'subtract' | 'multiply' | 'divide', string> {
  return {
    add: groupForms([
      conjugateVerb('ekle|koy|bindir', 'ekler|koyar|bindirir'),
      conjugateVerb('ilave e(t|d)', 'ilave eder'),
      'eklen(irse|ince|diğinde|se)',
    ]),
    sum: groupForms([conjugateVerb('topla', 'toplar'), 'toplan(ırsa|ınca|dığında|sa)']),
    subtract: groupForms([
      conjugateVerb('çıkar[t]|düş|kır', 'çıkar[t]ır|düşer|kırar'),
      'çık(arsa|ınca|tı|sa|tığında|arılırsa|arılınca|arıldığında)|düşül(ürse|ünce)|eksil(irse|ince)',
    ]),
    multiply: groupForms([conjugateVerb('çarp', 'çarpar'), 'çarpıl(ırsa|ınca|dığında|sa)']),
    divide: groupForms([
      conjugateVerb('böl|bölüş[tür]|paylaş[tır]', 'böler|bölüş[tür]ür|paylaş[tır]ır'),
      'bölün(ürse|ünce|düğünde|se)',
    ]),
  };
}

function createCommands(): PatternsByFormula {
  const { add, sum, subtract, multiply, divide } = createVerbs();
  const object = `[${ACCUSATIVE}]`;
  const increase = conjugateVerb('art[t]ır', 'art[t]ırır');
  const decrease = `(${conjugateVerb('azalt', 'azaltır')}|${conjugateVerb('eksilt', 'eksiltir')}|${conjugateVerb('düşür', 'düşürür')})`;
  const take = conjugateVerb('al', 'alır');
  return {
    'a+b': [
      `{a} (${DATIVE}|üzerine|üstüne) {b} ${object} [daha] [nasıl] ${add}`,
      `{a} ${GENITIVE} (üzerine|üstüne) {b} ${object} ${add}`,
      `{b} ${ACCUSATIVE} {a} ${DATIVE} ${add}`,
      `{a} ${ACCUSATIVE} {b} ${WITH} [nasıl] ${sum}`,
      `{a} ${GENITIVE} {b} ${WITH} toplamı`,
      `{a} ${ACCUSATIVE} {b:amount} [oranında] ${increase}`,
      `${add} {a} ${DATIVE} {b} ${object}`,
      `{a:number} ${AND} {b:number} (toplam[da]|birlikte|beraber|kaç (eder|yapar)|ne (eder|yapar))`,
      '{a} bir de {b:number} [daha]',
      '{a} {b:number} daha',
      `{b:operand} ${object} [daha] (${add}|${increase})`,
      `{b:operand} ${WITH} ${sum}`,
    ],
    'a−b': [
      `{a} ${ABLATIVE} {b} ${object} [nasıl] (${subtract}|${decrease})`,
      `{b} ${ACCUSATIVE} {a} ${ABLATIVE} ${subtract}`,
      `{a} ${ACCUSATIVE} {b:amount} [oranında] ${decrease}`,
      `${subtract} {a} ${ABLATIVE} {b} ${object}`,
      `${subtract} {b} ${ACCUSATIVE} {a} ${ABLATIVE}`,
      `{a} ${ABLATIVE} ${subtract} {b} ${object}`,
      `{a} {b} ${ABLATIVE} (kaç|ne kadar) (fazla|büyük|çok)[d(ı|u)r]`,
      `{b} {a} ${ABLATIVE} (kaç|ne kadar) (eksik|az|küçük)[(t|d)(ı|u)r]`,
      `{b:operand} ${object} (${subtract}|${decrease})`,
    ],
    'a×b': [
      `{a} ${ACCUSATIVE} {b} (${WITH}|${DATIVE}) [nasıl] ${multiply}`,
      `{a} ${GENITIVE} {b} ${WITH} (çarpımı|çarpılması)`,
      `{a} ${ACCUSATIVE} {b:number} katına ${conjugateVerb('çıkar', 'çıkarır')}`,
      `{a} ${ACCUSATIVE} {b:number} ${DATIVE} ${conjugateVerb('katla', 'katlar')}`,
      '{a:number} (tane|adet) {b:number} [-l(i|u)k]',
      `(tanesi|adedi) {b:number} [${ABLATIVE}|olan] {a:number} (tane|adet)[si|i]`,
      `{b:number} ${ABLATIVE} {a:number} (tane|adet)`,
      `{a:number} (tane|adet) (tanesi|adedi) {b:number} [${ABLATIVE}]`,
      `${multiply} {a} ${ACCUSATIVE} {b} ${WITH}`,
      `{a} ${ACCUSATIVE} ${multiply} {b} ${WITH}`,
      `{b:operand} ${WITH} ${multiply}`,
      `{b:number} ${DATIVE} ${conjugateVerb('katla', 'katlar')}`,
      `{b:number} katını ${take}`,
      `{b:percent} ${POSSESSIVE} ${ACCUSATIVE} ${take}`,
    ],
    'a÷b': [
      `{a} ${object} {b} (${DATIVE}|${WITH}|kişi[ye]|kişi arasında|[eşit] (parçaya|taksi(t|d)e)) [nasıl|eşit [olarak]] ${divide}`,
      `${divide} {a} ${ACCUSATIVE} {b} ${DATIVE}`,
      `{a} ${ACCUSATIVE} ${divide} {b} ${DATIVE}`,
      `{a} ${GENITIVE} içinde kaç [tane] {b} var[dır]`,
      `{a} (-(d|t)(e|a)|içinde) {b} kaç (kere|defa|kez) var[dır]`,
      `{b:operand} (${DATIVE}|${WITH}) ${divide}`,
      `{a} (-(d|t)(e|a)|içinde) kaç [tane|kere|defa] {b} var[dır]`,
      `{a} {b} ${GENITIVE} kaç katı[dır]`,
    ],
    a: [
      `{a:sum} [sayıları] ${object} [nasıl] ${sum}`,
      `{a:product} [sayıları] ${object} [nasıl] ${multiply}`,
      `{a} ${ACCUSATIVE} ${take}`,
      `${sum} {a:sum}`,
      `${multiply} {a:product}`,
    ],
    'a^b': `{a} ${ACCUSATIVE} {b:ordinal} kuvvet(e|ine) ${conjugateVerb('yükselt', 'yükseltir')}`,
    'a×(1+b)': `{a} ${ACCUSATIVE} {b:fraction} [oranında] ${increase}`,
    'a×(1−b)': `{a} ${ACCUSATIVE} {b:fraction} [oranında] ${decrease}`,
    // A comparison: "5'ten 3 büyük mü".
    '?': `{a} ${ABLATIVE} {b} (fazla|büyük|eksik|az|küçük) m(i|u)[d(i|u)r]`,
    'a^2': `karesini ${take}`,
    'a^3': `küpünü ${take}`,
    'a÷2': [`{a} ${ACCUSATIVE} yarıya (${divide}|indir)`, `yarısını ${take}`],
    'a÷b×100': `{a} [sayısı] {b} ${GENITIVE} yüzde kaçı[dır]`,
  };
}

/** Prices, shared bills and short narratives: "500 liram var, 120'sini harcadım". */
function createMoneyCommands(): PatternsByFormula {
  const { add, subtract } = createVerbs();
  const apply = `[${conjugateVerb('yap|uygula', 'yapar|uygular')}|yapıl(ırsa|ınca|dı)|uygulan(ırsa|ınca)|gel(irse|ince|di|miş)|ol(ursa|unca)|var[sa|mış]|al(dım|ırsam)]`;
  const spend = `(${conjugateVerb('harca|öde|ver', 'harcar|öder|verir')}|gi(tti|derse|dince))`;
  const item = '[-l(i|u)k [ürün|mal|ayakkabı|mont|gömlek|elbise|hesa(p|b)|fatura|maaş|kira]]';
  const marker = `[${DATIVE}|${ABLATIVE}|${GENITIVE}|-(d|t)(e|a)] [üzerinden|üzerine|üstüne]`;
  const rate = '{b:percent} [-l(i|u)k|-(d|t)(e|a)]';
  const owned = '[-[i|u]m[(i|u)z]] [var[dı|sa]]';
  const part = `[${ACCUSATIVE}|-[s](i|u)n(i|u)]`;
  const perPerson = '((kişi|adam) başı[na]|herkes[e]|her birimize)';
  return {
    // A bill and a payment leave either change or a debt.
    '|a−b|': `(hesap|fatura|fiyat[ı]|tutarı) {a} [tuttu|geldi] {b:number} ${part} ${spend} [para üstü]`,
    'a−b': [
      `{a} ${item} ${marker} ${rate} ${DISCOUNT} ${apply}`,
      `{a} ${item} ${marker} {b:percent} (indirim[i]|[i]skonto[yu]) ${subtract}`,
      `{a} ${item} {b:percent} (ucuzla(dı|rsa|yınca)|düş(tü|erse|ünce)|azal(dı|ırsa|ınca))`,
      `{a} ${ABLATIVE} {b:percent} (vergi|komisyon|stopaj)[yi|u] (${subtract}|kesil(irse|ince))`,
      '{a} (indirim|iskonto) {b:percent}',
      `{b:percent} ${DISCOUNT} {a}`,
      `{b:percent} indirim ${apply}`,
      `{a} ${owned} {b:number} ${part} ${spend}`,
      `{a} (${ABLATIVE}|${GENITIVE}|-mın|-mdan) {b:number} ${part} ${spend}`,
      `{a} ver(dim|irsem|sem) [hesap] {b:number} [tuttu|tutuyor] para üstü`,
      `{b:number} [-l(i|u)k alışverişe|tuttu] {a:number} ver(dim|irsem|sem) para üstü`,
    ],
    'a+b': [
      `{a} ${item} ${marker} ${rate} ${SURCHARGE} (${apply}|${add})`,
      `{a} ${item} ${marker} ${rate} ${FEE} [${ACCUSATIVE}] ${add}`,
      `{a} ${item} {b:percent} (zamlan(dı|ırsa|ınca)|art(tı|arsa|ınca))`,
      `{a} ${owned} {b:number} daha (al(dım|ırsam)|gel(di|irse)|kazan(dım|ırsam))`,
    ],
    'a÷b': [
      `{a} ${item} [${ACCUSATIVE}|geldi|tuttu] {b:number} kişi[yiz|ye|ydik] [öde(rsek|yeceğiz)] ${perPerson}`,
      `{b:number} kişi(yiz|ydik) [hesap] {a:number} [geldi|tuttu] ${perPerson}`,
    ],
  };
}

/** Words that can stand on either side of the calculation. */
function createConversationWords(): string[] {
  return [
    // Greetings, interjections and discourse particles.
    'hey|selam[lar|ün aleyküm]|merhaba[lar]|günaydın|iyi (günler|akşamlar)|kolay gelsin|alo|ay|ah|of|aman|vay|ha|he|hah|evet|ya[a|hu]|be|ulan|lan',
    'tamam[dır]|peki|pekala|oldu|okey|iyi|hadi|haydi|şimdi|yani|işte|hani|ama|ve|o zaman|öyleyse|bu arada|aslında|sahi|hele|ki|şöyle|böyle',
    'dur[un]|bekle|bi[r] (dur|bak|baksana)|bak[ın|sana|ar]|dinle|allah (aşkına|allah)|valla[hi]|merak ettim',
    // Terms of address and politeness.
    'hesap makinesi|sayquals|siri|google|asistan|kanka[m]|kanki|abi[ciğim|cim]|ağabey|abla[cığım|cım]|kardeş[im]|birader|dostum|arkadaş[ım|lar]|hoca[m]|usta[m]|reis|kral|moruk|hacı|bro',
    'evladım|evlat|oğlum|kızım|yavrum|çocuğum|kuzum|canım|hayatım|aşkım|tatlım|güzelim|koçum|aslanım|yavrucuğum|evlatçığım|gülüm|şekerim|torunum|paşam|yeğenim|delikanlı|üstat|patron|başkan|müdür|kanks|dayı|amca|teyze|anne|baba|efendim',
    'pardon|affedersin[iz]|kusura bakma[yın]|rica (etsem|ederim|ediyorum)|[sana|size|bir|bi] zahmet [olmazsa|olacak]|mümkünse|ne olur[sun]|teşekkürler|teşekkür ederim|sağ ol[un|asın]|eyvallah',
    // Manner.
    'hemen[cecik]|çabuk|çabucak|hızlıca|acil[en]|sadece|tam olarak|net olarak|yaklaşık [olarak]|aşağı yukarı|kafadan|tekrar|yine|gene|yeniden',
    'toplam[da]|hepsi|tamamı|sonuçta|sonunda|en son',
    // Questions.
    'kaç[tır|tı|a|mış]|(kaç|ne kadar) (lira[m|dır|ya]|para[m|dır|ya]|tl)|ne[dir|ye|ydi|ymiş]|ne kadar[dır|dı|a|mış]|nasıl|eşit[tir]|sence|sizce|benim|bizim|benim için|bize|elimde|cebimde|sen|siz|ben|biz',
    'eder[di|miş]|(edi|yapı|olu|tutu|geli)yo[r][du|muş]|(ede|yapa|ola|tuta)(cek|cak)|olcak|etçek|yapar[dı|mış]|ol(ur|acak|muş)|etti|edecek|yaptı|tut(ar|tu|acak)|gel(ir|di)|denk gelir|elde (ederim|ederiz|edilir)|hesaplanır|bulunur',
    '(kaç|ne|ne kadar) [lira|para] (çıkar|çıkıyo[r]|çıktı|çıkacak|düşer|düşüyo[r]|iner)|kaça (iner|düşer|çıkar)|öde(rim|riz|r|yeceğim|yeceğiz|meliyim|mem)|(kişi|adam) başı[na]|herkes[e]',
    '(ettiği|olduğu|yaptığı|olacağı|edeceği|tuttuğu)n(i|u)|sonuç|cevap|yanıt|sonucu|cevabı|yanıtı|değeri|[yeni|son] fiyat[ı]|tutarı',
    // Requests.
    conjugateVerb(
      'hesapla|söyle|(cevap|yanıt)la|bul|çöz|göster|ver|yap|kontrol e(t|d)|hesap e(t|d)',
      'hesaplar|söyler|(cevap|yanıt)lar|bulur|çözer|gösterir|verir|yapar|(kontrol|hesap) eder',
    ),
    'yardım (et|etsene|eder|edebilir)|yardımcı (ol|olur|olabilir)|biliyo[r]|bilir|(öğren|bil|sor)m(e|a)k|öğrenebilir|de bakalım|desene|deyiver',
    'istiyo(rum|m|rdum)|isterim|merak ediyorum|lazım|gerek[iyor]|unuttum|bilemedim|bulamadım|hesaplayamadım|[bir] (şey|soru) sor(acağım|acaktım|ayım|cam)',
    '-m(i|u)[s(i|u)n[(i|u)z]|y(i|u)m|yd(i|u)n[(i|u)z]]',
  ];
}

export function createTurkishTable(): WordTable {
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: 'artı',
      subtract: 'eksi',
      multiply: 'çarpı|kere|defa|kez',
      divide: 'bölü|taksim',
    },
    openParentheses: 'parantez[i] aç|aç parantez[i]|sol parantez|parantez',
    closeParentheses: 'parantez[i] kapa[t]|kapa[t] parantez[i]|sağ parantez',
    terms: createTerms(),
    commands: mergeForms(createCommands(), createMoneyCommands()),
    connectors: [
      've|[daha|ondan] sonra|ardından|şimdi|bir de|son olarak|hepsini|tamamını',
      '[çıkan] (sonuç|sonucu|sonuca|sonuçtan)|b(unu|una|undan)|toplamı|üstüne|üzerine',
    ],
    listJoiners: AND,
    particles: 'sayısı',
    currencies: {
      '₺': 'lira[cık]|tl|türk lirası|kağıt|papel|tele',
      $: 'dolar',
      '€': 'euro|avro|yuro',
      '£': 'sterlin',
      AZN: 'manat',
    },
    fillers: 'şey|ıı[ı][ı]|ee[e][e]|hı[m]m|hmm|mmm|acaba|lütfen|bana|bakalım|bakayım|bakim',
    leadIns: [
      ...createConversationWords(),
      'bi[r] (dakika|saniye|hesapla[sana]|söyle[sene])|bir daha|eğer|diyelim [ki]|mesela|örneğin|farz et|hesabımda|bende',
      '[bir] [matematik] soru[m|su] [var]|(şu|bu) (işlemi|soruyu|hesabı|denklemi|problemi)|şunu|şu',
      'hesap|fatura|ürün[ün]|ayakkabı|mont|gömlek|elbise|bilet|yemek|[emekli] maaş[ı|ım]|kira[m|sı]|aidat|etiket|bütçe[m]',
    ],
    closings: [
      ...createConversationWords(),
      'hali|işlemi|hesabı|denklemi|sorusu|problemi|ifadesi',
      `${ACCUSATIVE}|${GENITIVE}|${conjugateVerb('al', 'alır')}`,
    ],
    remainderWords: 'kal(ır|ıyo[r]|dı|acak)|artar|geriye',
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
