import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useToastActions } from '../contexts/ToastContext';
import { formatForClipboard } from '../domain/editor';
import { useHaptics } from './useHaptics';
import { useSetting } from './useStoredState';

export function useCopyResult(): (decimal: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast, showError } = useToastActions();
  const playHaptic = useHaptics();
  const decimalSeparator = useSetting('decimalSeparator');

  return async (decimal) => {
    playHaptic('key');
    try {
      await setStringAsync(formatForClipboard(decimal, decimalSeparator));
      showToast({ message: t('calculator.copied'), icon: 'checkmark-circle', placement: 'top' });
    } catch {
      showError(t('calculator.copyFailed'));
    }
  };
}
