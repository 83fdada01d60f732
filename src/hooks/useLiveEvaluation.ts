import { useEffect, useMemo, useState } from 'react';

import type { Evaluation } from '../domain/arithmetic';
import { getEvaluation, getImmediateEvaluation } from '../domain/editor';
import { useSetting } from './useStoredState';

export type LiveEvaluation = Evaluation | { readonly status: 'pending' };

/** A slow evaluation starts only after the expression has been unchanged for this long. */
const DEBOUNCE_MS = 350;
const PENDING: LiveEvaluation = { status: 'pending' };

export function useLiveEvaluation(expression: string): LiveEvaluation {
  const maxFraction = useSetting('maxFraction');
  const request = useMemo(
    () => ({ expression, maxFraction, immediate: getImmediateEvaluation(expression, maxFraction) }),
    [expression, maxFraction],
  );
  const [deferred, setDeferred] = useState<{ request: object; evaluation: Evaluation } | null>(
    null,
  );

  useEffect(() => {
    if (request.immediate !== null) return;
    const timer = setTimeout(() => {
      setDeferred({ request, evaluation: getEvaluation(request.expression, request.maxFraction) });
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return request.immediate ?? (deferred?.request === request ? deferred.evaluation : PENDING);
}
