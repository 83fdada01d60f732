import { groupForms, mergeForms } from '../lexicon/forms';
import type { NumberTable, PatternsByFormula, WordTable } from '../wordTable';

const TAX =
  '(pajak|ppn|tip[s]|bunga|komisi|untung|margin|laba|[biaya] (servis|service|layanan|admin))[nya]';
const DISCOUNT = '([di]diskon|disc|discount|potongan [harga]|korting|promo)[nya]';
const GOODS =
  '(barang|baju|celana|sepatu|tas|buku|tiket|hp|makan[an]|belanja[an]|tagihan|bon|gaji|modal|sewa|biaya|ongkos|uang|duit|saldo|tabungan|harga)[nya|ku]';

function createNumbers(): NumberTable {
  const digitsFromTwo = {
    2: 'dua',
    3: 'tiga',
    4: 'empat',
    5: 'lima',
    6: 'enam',
    7: 'tujuh',
    8: '[de]lapan',
    9: 'sembilan',
  };
  const teens = Object.fromEntries(
    Object.entries(digitsFromTwo).map(([digit, word]) => [`1${digit}`, `${word} belas`]),
  );
  const cardinals = mergeForms(digitsFromTwo, teens, {
    0: 'nol|kosong',
    1: 'satu',
    10: 'sepuluh',
    11: 'sebelas',
    100: 'seratus',
    1000: 'seribu|serebu',
    1e6: 'sejuta',
    1e9: 'semil(i|y)ar',
    1e12: 'setril(i|y)un',
  });
  const slang = {
    25: 'jigo',
    50: 'gocap',
    100: 'cepek',
    500: 'gopek',
    1000: 'seceng',
    2000: 'noceng',
    5000: 'goceng',
    1e4: 'ceban',
    2e4: 'noban',
    5e4: 'goban',
  };
  return {
    cardinals: mergeForms(cardinals, slang),
    scales: {
      10: 'puluh',
      100: 'ratus',
      1000: 'ribu|rebu|rb',
      1e6: 'juta|jt',
      1e9: 'mil(i|y)ar[d]',
      1e12: 'tril(i|y|iy)un',
      1e15: 'kuadriliun',
      1e18: 'kuintiliun',
    },
    decimalPoints: 'koma|titik',
    negativeSigns: 'minus|min|negatif',
    fractions: {
      ...Object.fromEntries(
        Object.entries(cardinals)
          .filter(([value]) => Number(value) > 1)
          .map(([value, forms]) => [`1/${value}`, `seper${groupForms(forms)}`]),
      ),
      '1/2': 'setengah|separu[h]|separo[h]|seperdua',
    },
    numeratorLinks: 'per',
    mixedNumberJoiners: 'dan',
    currencySubunits: 'sen',
    offsetsAfter: {
      '1/2': 'setengah',
      '1/3': 'sepertiga',
      '1/4': 'seperempat',
      '3/4': 'tiga perempat',
    },
  };
}

function createTerms(): PatternsByFormula {
  const of = '(dari[pada]|-nya [dari])';
  const between = '[dari|antara]';
  const and = '(dan|dengan|sama)';
  const power = '(pangkat|dipangkat(kan|in) [dengan]|berpangkat)';
  return {
    'a^2': ['{a} (kuadrat|dikuadratkan)', `(kuadrat|pangkat dua) [${of}] {a:number}`],
    'a^3': ['{a} kubik', `kubik [${of}] {a}`],
    'a^b': [`{a} ${power} [ke] {b}`, `pangkat {b:number} dari {a}`],
    '√a': [`akar [kuadrat] [${of}] {a}`, '{a} diakar[kan]'],
    '3√a': `akar kubik [${of}] {a}`,
    'b√a': [`akar pangkat {b:number} [${of}] {a}`, `akar [ke-] {b:number} dari {a}`],
    'a%': '{a} (persen|prosen|perseratus)',
    'a×b': [
      `{a:percent} [${of}] {b}`,
      // Without dari, "setengah tiga" is the clock time 2:30.
      `{a:fraction} ${of} {b}`,
      `{a:number} kali lipat [${of}] {b}`,
      `{a:number} kali ${of} {b}`,
      '{a} [di]kali {b:number} kali lipat',
    ],
    'a+b': '{b} lebihnya dari[pada] {a}',
    '|a−b|': `(selisih|beda|perbedaan) ${between} {a} ${and} {b}`,
    'a−b': [
      `pengurangan ${between} {a} (${and}|oleh) {b}`,
      '(diskon|potongan [harga]|korting) {b:percent} (dari|untuk|atas) [harga] {a}',
      '{b} kurangnya dari[pada] {a}',
    ],
    'a÷b': `(hasil bagi|pembagian) ${between} {a} (${and}|oleh) {b}`,
    a: [
      `(jumlah|penjumlahan|pertambahan|penambahan|total|hasil tambah) ${between} {a:sum}`,
      `(hasil kali|perkalian) ${between} {a:product}`,
      `${TAX} {a:percent}`,
      `{a:percent} ${TAX}`,
    ],
    '(a+b)÷2': `rata-rata ${between} {a} ${and} {b}`,
    'a×2': `(dobel|double) [${of}] {a}`,
    'a×12': '{a:number} lusin',
    '12': 'selusin',
    '1÷a': 'kebalikan [dari] {a}',
  };
}

function createCommands(): PatternsByFormula {
  const it = '[-nya|itu|hasilnya]';
  const withWord = '(dengan|sama)';
  const add = '((tambah|menambah)[kan|in|i]|(jumlah|menjumlah|total)(kan|in)|menjumlah|gabungkan)';
  const subtract = '((kurang|mengurang)(i|kan|in)|kurang|potong|ambil)';
  const multiply = '(kali[kan|in]|mengali(kan|in))';
  const divide = '([mem]bagi[kan|in]|bagilah)';
  const increase = '[mau|terus|kalau] (naik|dinaik(kan|in)|bertambah|nambah|meningkat|[di]markup)';
  const decrease = '[mau|terus|kalau] (turun|diturun(kan|in)|berkurang|dipotong|potong|diambil)';
  const spend =
    '([di|ke|ter]pak(ai|e)|[di]belanja[kan|in]|[di]beli[kan|in]|[di]bayar[kan|in]|jajan|keluar|habis|hilang)';
  const people = '(orang|anak|teman|bagian|bulan|porsi)';
  const split = '([di]bagi [rata]|dibagikan|patungan|urunan|dicicil|split)';
  const counter = '(buah|biji|pcs|bungkus|porsi|botol|gelas|lembar|kilo|kg|liter|orang|hari|bulan)';
  return {
    'a+b': [
      `${add} {a} (${withWord}|dan) {b}`,
      `${add} {b} (ke [dalam]|[ke]pada) {a}`,
      '{b} ditambahkan (ke|[ke]pada) {a}',
      `{a} ${increase} [sebesar|sebanyak] {b:amount}`,
      'naikkan {a} (sebesar|sebanyak) {b:amount}',
      'naikkan {a} {b:percent}',
      `(tambah(kan|in)|jumlahkan) ${it} [${withWord}] {b}`,
      `{a} (kena|sama|dengan|termasuk|pakai|pake|ambil|belum termasuk) ${TAX} {b:percent}`,
      '{a} [terus|lalu] (dapat|dapet|dikasih) [lagi] {b:number}',
      '{a:number} (sama|dan) {b:number} [itu] (jadi[nya]|berapa)',
      // Without berapa these are yes/no comparisons.
      'berapa[kah] {b} lebih (banyak|besar) dari[pada] {a}',
      '{b} lebih (banyak|besar) dari[pada] {a} [itu|adalah] berapa',
    ],
    'a−b': [
      `${subtract} {b} dari {a}`,
      `${subtract} {a} (${withWord}|sebanyak|sebesar) {b}`,
      '{b} (dikurangkan|diambil) dari {a}',
      `{a} ${decrease} [sebesar|sebanyak] {b:amount}`,
      `{a} [dengan|setelah|dapat|dapet|kena|dikurangi|dipotong|ada|lagi|kalau|mau|dikasih|terus] ${DISCOUNT} [sebesar] {b:amount}`,
      'turunkan {a} (sebesar|sebanyak) {b:amount}',
      `(kurang(kan|in)|potong|diskon) ${it} [${withWord}] {b}`,
      'berapa[kah] {b} lebih (sedikit|kecil) dari[pada] {a}',
      '{b} lebih (sedikit|kecil) dari[pada] {a} [itu|adalah] berapa',
      `{a} [terus|lalu|sudah|udah] [saya|aku|gue] ${spend} {b:number} [berapa] (sisa[nya]|tersisa|tinggal|kembali[an][nya])`,
      '{a} [terus|lalu] (dipak(ai|e)|kepak(ai|e)|terpakai|dibelanjakan) {b:number}',
      '[bayar] {a:number} (belanja[nya]|harganya|totalnya|habis) {b:number} [berapa] kembali[an][nya]',
      '{b:number} [saya|aku] (bayar[nya]|uangnya) [pakai|pake] {a:number} [berapa] kembali[an][nya]',
      `${subtract} ${DISCOUNT} {b:percent} dari {a}`,
    ],
    'a×b': [
      `${multiply} {a} (${withWord}|dan) {b}`,
      `${multiply} ${it} ${withWord} {b}`,
      `{b:number} ${counter} ([harga] satu[an]nya|masing-masing|per ${counter}|[di]kali|x) {a:number}`,
      `{a:number} (per ${counter}|se${counter}|satunya) [beli|kali] {b:number} [${counter}]`,
      `(satu ${counter}|se${counter}|satunya) {a:number} [kalau] (beli|kali) {b:number} [${counter}]`,
    ],
    'a÷b': [
      `${divide} [rata] {a} (${withWord}|oleh|[men]jadi|ke|untuk) {b} [bagian|orang]`,
      '{a} dibagi [rata] [menjadi|jadi|ke|untuk] {b} (bagian|orang)',
      `${divide} ${it} (${withWord}|[men]jadi) {b}`,
      `{a} (${split}|/) [ke|buat|untuk|sama|jadi] [ber-] {b:number} ${people}`,
      `{a} ${split} ber- {b:number}`,
      `{a} (buat|untuk) {b:number} ${people} (seorang[nya]|per orang[nya]|masing-masing)`,
    ],
    a: [
      `${add} {a:sum}`,
      '{a:sum} (dijumlah[kan]|ditambahkan|ditotal|digabung[kan])',
      '(kalikan|mengalikan) {a:product}',
      '{a:product} dikalikan',
      '{a:sum} (total[nya]|jumlahnya|semuanya|digabungin|dijumlahin|ditotalin)',
    ],
    'a^2': ['kuadratkan {a}', `kuadratkan ${it}`],
    'a^b': [`pangkatkan {a} ${withWord} {b}`, `pangkatkan ${it} [${withWord}] {b}`],
    '√a': 'akarkan {a}',
    'a×2': ['[lipat] gandakan {a}', '{a} (digandakan|dilipatgandakan)', `gandakan ${it}`],
    'a÷b×100': ['{a} [itu|adalah] berapa persen[nya] dari {b}', 'berapa persen[kah] {a} dari {b}'],
    'a×(1+b)': `{a} ${increase} [sebesar|sebanyak] {b:fraction}`,
    'a×(1−b)': `{a} (${decrease}|${DISCOUNT}) [sebesar|sebanyak] {b:fraction}`,
  };
}

/** Returns the words that can stand before or after a calculation without changing it. */
function createDiscourseWords(): string[] {
  return [
    'oh|ah|eh|ih|aduh|duh|waduh|wah|lho|loh|hah|woi|woy|oi|hey|iya|yuk|sip|baik[lah]|anu|gini|begini|gitu|kan|kok|toh|to|mah|teh|atuh|euy|rek|sih|aja|saja|doang|dulu|lagi|tadi|barusan|sekarang|ini|itu|emang[nya]|memang[nya]|sebenarnya|berarti|pokoknya|btw|ngomong-ngomong',
    'kak[ak]|bang|abang|mas|mba[k]|pak|bapak|bu|ibu|bunda|dek|dik|adik|nak|om|tante|nek|nenek|kakek|mama|papa|bro|sis|gan|bos|cuy|coy|guys|sob|kawan|teman|sayang|kang|neng|cak|google|siri',
    'gua|gw|lu|lo|elo|kami|ane|assalamualaikum|selamat (pagi|siang|sore|malam)|punten|maaf|sori|plis|pls|thanks|trims|nuhun|matur nuwun|tolongin',
    'cepet[an]|cepat|buruan|segera|[se]bentar|tunggu|pas[nya]|tepat[nya]|persis[nya]|semua|keseluruhan|akhir[nya]|cek[in]|periksa|lihat|liat|nanya|numpang|penasaran|bingung|lupa|ngitung[in]|hitungin|itung(kan|in)|dihitung|cariin|kasih (tau|tahu)|pengin|pingin|kepingin|buat|untuk',
    'piro|pira|sabaraha|berape|berapaan|brapa',
  ];
}

export function createIndonesianTable(): WordTable {
  const bracket = '[tanda] kurung';
  const withWord = '[dengan|sama]';
  const answer = '(hasil|jawaban|nilai|solusi)[nya]';
  const politeness =
    'tolong|dong|donk|deh|ya|sih|nih|tuh|yah|lah|kah|coba|berapa[kah|an]|brp|apa[kah]|kira-kira|(untuk|buat) (saya|aku)|untukku';
  return {
    decimalSeparator: 'comma',
    numbers: createNumbers(),
    operators: {
      add: `[di]tambah ${withWord}|ditambah(kan|in|i) ${withWord}|dijumlah[kan] (dengan|sama)|plus`,
      subtract: `[di]kurang[i] ${withWord}|dikurang(kan|in) ${withWord}|dikurangi oleh|minus|min`,
      multiply: `[di]kali[kan|in] ${withWord}`,
      divide: '[di]bagi [dengan|sama|oleh]|dibagi ([men]jadi|rata)|dibagikan (dengan|ke)|per',
    },
    openParentheses: `buka ${bracket}|${bracket} [buka]|dalam kurung`,
    closeParentheses: `tutup ${bracket}|${bracket} tutup`,
    terms: createTerms(),
    commands: createCommands(),
    connectors:
      'lalu|kemudian|terus|trus|dan|(setelah|habis|sesudah) itu|selanjutnya|baru|hasilnya|semua[nya]|lagi',
    listJoiners: 'dan|dengan|sama',
    articles: 'angka|bilangan|positif|harga',
    currencies: { Rp: 'rupiah|rp|perak', $: 'dol[l]ar', '€': 'euro' },
    remainderWords: 'sisa[nya]|tersisa',
    fillers: 'hm[m][m]|em[m]|eh|ee[e]|anu|um[m]',
    leadIns: [
      politeness,
      'hai|hei|halo|ok[e]|eh|nah|jadi|permisi|maaf|kalkulator|sekarang|cepat|mohon|silakan|ayo|minta',
      'bisa[kah]|dapat[kah]|boleh[kah]|mau[kah]|ingin|pengen|perlu|butuh|kamu|anda|kau|saya|aku|gue|kita|-ku',
      '[meng]hitung[kan|lah|in]|itung[in]|[men]cari[kan|lah]|tentukan|temukan|selesaikan|kerjakan|pecahkan|jawab[lah]|[mem]bantu[in]',
      '([mem]beri|kasih) (tahu|tau)[kan]|[mem]beritahuku|beri[kan]|kasih|katakan|sebutkan|tunjukkan|bilang|ta[h]u[kah] [tidak|[e]nggak|ga[k]]|bisa (tidak|[e]nggak|ga[k])|mengetahui|[ber]tanya|[ke]pada (saya|aku)',
      `${answer} [dari[pada]|untuk|atas]|jumlah[nya] [dari]|total[nya] [dari]|soal|pertanyaan|perhitungan|matematika|ini|itu|berikut`,
      'jika|kalau|kalo|[apa]bila|misal[nya|kan]|bagaimana|gimana|cara|adalah|harga|yang [saya|kita] (dapat|peroleh)[kan]',
      ...createDiscourseWords(),
      'terus|trus|kl|klo|seandainya|andai|umpama[nya]|semisal|punya|ada|bawa|beli|habis|awal[nya]|asli[nya]|normal[nya]|seharga|dari',
      GOODS,
      'semuanya|jadinya|dapet',
    ],
    closings: [
      politeness,
      `${answer}|sama dengan|adalah|ialah|itu|[men]jadi[nya]|ada|akan|maka|dapat[nya]|menghasilkan|tinggal|total[nya]|jumlahnya|semuanya|harganya|-nya`,
      'terima kasih|makasih|please|hitung[kan|in]|bisa|kamu|ta[h]u [tidak|[e]nggak|ga[k]]',
      ...createDiscourseWords(),
      'dadi[ne]|jadine|dapet[nya]|kena[nya]|ketemu[nya]|keluar[nya]|harus|mesti|[di]bayar[nya]|[di]jual[nya]|harga|bersih[nya]|yang|duit|saya|aku|gue|[se|per |satu |tiap |setiap ]orang[nya]|masing-masing|(per|se|tiap) bulan[nya]',
    ],
    examples: [
      { category: 'basic', transcript: '12 kali 7', expression: '12×7' },
      { category: 'basic', transcript: 'kurangkan 18 dari 250', expression: '250−18' },
      { category: 'basic', transcript: 'berapa 3 juta dibagi 12', expression: '3000000÷12' },
      { category: 'decimal', transcript: '19 koma 9 kali 3 tambah 5', expression: '19.9×3+5' },
      { category: 'percent', transcript: '15 persen dari 80', expression: '15%×80' },
      { category: 'percent', transcript: '200 tambah 10 persen', expression: '200+10%' },
      { category: 'percent', transcript: '60 ribu diskon 25 persen', expression: '60000−25%' },
      { category: 'power', transcript: '9 kuadrat', expression: '9^2' },
      { category: 'power', transcript: '2 pangkat 16', expression: '2^16' },
      { category: 'root', transcript: 'akar dari 169', expression: '√169' },
      { category: 'root', transcript: 'akar pangkat tiga dari 64', expression: '3√64' },
      { category: 'fraction', transcript: 'dua pertiga dari 90', expression: '2÷3×90' },
      { category: 'fraction', transcript: 'satu setengah kali 8', expression: '1.5×8' },
      {
        category: 'parentheses',
        transcript: 'buka kurung 4 tambah 5 tutup kurung kali 3',
        expression: '(4+5)×3',
      },
      { category: 'parentheses', transcript: '4 tambah 5 lalu dibagi 3', expression: '(4+5)÷3' },
      { category: 'continuation', transcript: 'kali 4', expression: '×4' },
      { category: 'continuation', transcript: 'hasilnya dibagi 2', expression: '÷2' },
    ],
    contextualStrings: [
      'tambah',
      'ditambah',
      'kurang',
      'dikurangi',
      'kali',
      'dikali',
      'bagi',
      'dibagi',
      'koma',
      'minus',
      'persen',
      'diskon',
      'kuadrat',
      'pangkat',
      'akar',
      'akar kuadrat',
      'buka kurung',
      'tutup kurung',
      'setengah',
      'sama dengan',
    ],
    speech: {
      negative: 'minus {value}',
      approximate: 'kira-kira {value}',
      decimal: '{integer} koma {fraction}',
      longNumber: 'bilangan {count} digit yang diawali {digits}',
    },
  };
}
