import * as fc from 'fast-check';

import { isCompleteExpression } from '../arithmetic';
import { normalizePastedText } from './normalizePastedText';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

function testConversions(rows) {
  test.each(rows)('%j gives %s', (text, expected) => {
    expect(normalizePastedText(text, 'dot')).toBe(expected);
    expect(normalizePastedText(text, 'comma')).toBe(expected);
  });
}

describe('separators', () => {
  testConversions([
    ['1,250.50', '1250.50'],
    ['9.876.543,21', '9876543.21'],
    ['7\u202f400\u00a0000', '7400000'],
    ['3’100.75', '3100.75'],
    ['5,43,210', '543210'],
    ['8,75', '8.75'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
    ['٣٬٥٠٠٫٢٥', '3500.25'],
    ['١٫٢٥٠', '1.250'],
    ['৪৫০', '450'],
    ['９，８００．５', '9800.5'],
  ]);

  test('the setting decides the ambiguous form', () => {
    expect(normalizePastedText('4.800', 'dot')).toBe('4.800');
    expect(normalizePastedText('4.800', 'comma')).toBe('4800');
  });

  test('an amount formatted for any locale is read back', () => {
    const locales = [
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'sv-SE',
      'pt-BR',
      'ar-EG',
      'bn-BD',
      'pl-PL',
      'nl-NL',
    ];
    fc.assert(
      fc.property(
        fc.integer({ min: -1e13, max: 1e13 }),
        fc.constantFrom(...locales),
        fc.constantFrom('USD', 'EUR', 'CHF', 'INR', 'BRL', 'SEK', 'PLN'),
        (cents, locale, currency) => {
          const text = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(
            cents / 100,
          );
          expect(normalizePastedText(text, 'dot')).toBe((cents / 100).toFixed(2).replace('-', '−'));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('amounts', () => {
  testConversions([
    ['US$ 18.20', '18.20'],
    ['Rs.500', '500'],
    ['$.50', '0.50'],
    ['₹1,00,000/-', '100000'],
    ['Fr. 40.–', '40'],
    ['75,- Kč', '75'],
    ['199:-', '199'],
    ['6400円', '6400'],
    ['350 руб.', '350'],
    ['EUR\t19,90\r\n', '19.90'],
    ['"2,400.10"', '2400.10'],
    ['\ufeff≈ 0.25', '0.25'],
    ['+14', '14'],
    ['€ -3,20', '−3.20'],
    ['($45)', '−45'],
    ['(2,400.10)', '−2400.10'],
    ['2.400,10-', '−2400.10'],
    ['(7)', '(7)'],
  ]);
});

describe('expressions', () => {
  testConversions([
    ['=8*(2+1)', '8×(2+1)'],
    ['4 X 9 =', '4×9'],
    ['3·5 – 2', '3×5−2'],
    ['3**4', '3^4'],
    ['$20 + $5', '20+5'],
    ['40 +\n2', '40+2'],
    ['12/4/3', '12÷4÷3'],
    ['10¹²', '10^12'],
    ['2⁻³', '2^(−3)'],
    ['³√27', '3√27'],
    ['2∛8', '2×3√8'],
    ['¾', '0.75'],
    ['2⅓×3', '(2+1÷3)×3'],
    ['6÷⅔', '6÷(2÷3)'],
    ['2 1/4', '2.25'],
    ['1,234E+05', '123400'],
    ['25e-4', '0.0025'],
    ['0.5e1', '5'],
    ['1.25e1', '12.5'],
    ['1÷3e-400', '1÷(3×10^−400)'],
  ]);
});

describe('refusals', () => {
  test.each([
    ' ',
    '$',
    'Total 40',
    '5 kg',
    '5K',
    '3 m²',
    '12 34',
    '1/2 3/4',
    '5 € 100',
    '12€50',
    '1,23,4',
    '1.234,567.8',
    '1,234 567',
    '40\n-2',
    '40\t-2',
    '(1+2)\n3',
    '3/14/2026',
    '14-03-26',
    '2026/3/14',
    '03/2026',
    '9:45',
    '(555) 123-4567',
    '0x10',
    '192.168.0.1',
    '5²3',
    '5₂',
    '①2',
    '1e999999',
    '2+2=4',
    '7 -',
    '(7',
  ])('%j is refused', (text) => {
    expect(normalizePastedText(text, 'dot')).toBeNull();
  });

  test('text of 50,000 characters is read and longer text is refused', () => {
    expect(normalizePastedText('7'.repeat(50_000), 'dot')).toHaveLength(50_000);
    expect(normalizePastedText('7'.repeat(50_001), 'dot')).toBeNull();
  });

  test('any text gives a complete expression or null', () => {
    const unit = fc.constantFrom(..."0123456789.,' +-*/^%()eE$½²√\n");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
        expect(isCompleteExpression(normalizePastedText(text, 'dot') ?? '0')).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 5000 },
    );
  });
});
