import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n, resolveInterfaceLocale, type InterfaceLocale } from '../i18n';
import { createRequiredContext } from './createRequiredContext';

const [LocaleContext, useInterfaceLocale] = createRequiredContext<InterfaceLocale>('LocaleContext');
export { useInterfaceLocale };

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const deviceLocales = useLocales();
  const locale = useMemo(
    () => resolveInterfaceLocale(deviceLocales.map(({ languageTag }) => languageTag)),
    [deviceLocales],
  );
  const i18n = useMemo(() => createI18n(locale.language), [locale.language]);
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
