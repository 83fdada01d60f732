import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Evaluation } from '../domain/arithmetic';
import { countDigits, formatResult, type DecimalValue } from '../domain/editor';
import { useNumberFormat } from './useStoredState';

interface ResultText {
  /** An integer in the user's number format. */
  readonly formatCount: (count: number) => string;
  /** For example "100,000 digits". */
  readonly formatDigitCount: (decimal: string) => string;
  /** The value as a screen reader should say it; a long value is summarized. */
  readonly describeValue: (value: DecimalValue) => string;
  readonly describeEvaluation: (evaluation: Evaluation) => string;
}

const MAX_SPOKEN_LENGTH = 40;

export function useResultText(): ResultText {
  const { t } = useTranslation();
  const format = useNumberFormat();

  return useMemo(() => {
    function formatCount(count: number): string {
      return formatResult({ decimal: String(count), isApproximate: false }, format);
    }

    function formatDigitCount(decimal: string): string {
      const count = countDigits(decimal);
      return t('calculator.digitCount', { count, number: formatCount(count) });
    }

    function describeValue({ decimal, isApproximate }: DecimalValue): string {
      const digits = formatResult(
        { decimal, isApproximate: false },
        { ...format, grouping: false },
        MAX_SPOKEN_LENGTH,
      );
      const value = digits.endsWith('…') ? `${digits} (${formatDigitCount(decimal)})` : digits;
      return isApproximate ? t('calculator.approximately', { value }) : value;
    }

    function describeEvaluation(evaluation: Evaluation): string {
      if (evaluation.status === 'incomplete') return t('errors.incomplete');
      if (evaluation.status === 'error') return t(`errors.${evaluation.error}`);
      return t('calculator.result', { value: describeValue(evaluation) });
    }

    return { formatCount, formatDigitCount, describeValue, describeEvaluation };
  }, [t, format]);
}
