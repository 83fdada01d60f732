const CURRENCY_SIGN = '[$¢-¥֏؋৲৳૱௹฿៛₠-⃀]';
// ISO 4217 codes in circulation, and a few informal ones.
const CURRENCY_CODES =
  'AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTC BTN ' +
  'BWP BYN BZD CAD CDF CHF CLP CNH CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB ETH EUR ' +
  'FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF IDR ILS INR IQD IRR ISK JMD JOD ' +
  'JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP ' +
  'MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NIS NOK NPR NTD NZD OMR PAB PEN PGK PHP PKR PLN PYG ' +
  'QAR RMB RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT ' +
  'TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XOF XPF YER ZAR ZMW ZWG';
// These match in any letter case, with or without a final dot.
const CURRENCY_ABBREVIATIONS =
  'usd eur gbp chf jpy cny inr cad aud pln czk huf sek nok dkk rub brl mxn vnd euro euros dollar ' +
  'dollars zł zl kč kc kr dkr nkr skr ft kn lei leu лв ден дин din руб р грн тг tl fr sfr rs rp ' +
  'rm tk ksh đ vnđ dh dhs r s/ 円 元 圓 원 บาท रु रू টাকা ரூ ر.س د.إ ج.م د.ك ر.ق د.ب ر.ع د.ا د.م ' +
  'ریال ريال درهم دينار جنيه';

const LETTERS = 'A-Za-zÀ-ɏЀ-ӿء-يیऀ-௿ก-๎぀-鿿가-힯';
// A dot directly after the name belongs to it: "Rs.500" is 500. "$.50" is 0.50.
const CURRENCY_CANDIDATE = new RegExp(
  `(?:[A-Z]{1,3}|Mex)\\$|\\$[A-Z]{2}\\b|(?:CN|JP)¥|${CURRENCY_SIGN}|S/\\.?|[${LETTERS}]+(?:\\.[${LETTERS}]+)?\\.?`,
  'g',
);
const SIGNED_CURRENCY = new RegExp(CURRENCY_SIGN);
const CODES = new Set(CURRENCY_CODES.split(' '));
const ABBREVIATIONS = new Set(CURRENCY_ABBREVIATIONS.split(' '));

function isCurrency(candidate: string): boolean {
  const name = candidate.replace(/\.$/, '');
  return SIGNED_CURRENCY.test(name) || CODES.has(name) || ABBREVIATIONS.has(name.toLowerCase());
}

/** Replaces each currency with two spaces, which unlike one space never group digits. */
export function removeCurrencies(text: string): string {
  return text.replace(CURRENCY_CANDIDATE, (candidate) =>
    isCurrency(candidate) ? '  ' : candidate,
  );
}
