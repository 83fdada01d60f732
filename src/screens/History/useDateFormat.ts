import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useInterfaceLocale } from '../../contexts/LocaleContext';

interface DateFormat {
  readonly formatDay: (date: Date) => string;
  readonly formatTime: (date: Date) => string;
}

function getHourCycle(uses24hourClock: boolean | null): 'h23' | 'h12' | undefined {
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

/** Formats dates in the interface locale, and times by the device's 12/24-hour setting. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const { tag } = useInterfaceLocale();
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(() => {
    const timeFormat = new Intl.DateTimeFormat(tag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: getHourCycle(uses24hourClock),
    });
    const currentYearFormat = new Intl.DateTimeFormat(tag, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    });
    const otherYearFormat = new Intl.DateTimeFormat(tag, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
    return {
      formatTime: (date) => timeFormat.format(date),
      formatDay(date) {
        if (isToday(date)) return t('history.today');
        if (isYesterday(date)) return t('history.yesterday');
        return (isThisYear(date) ? currentYearFormat : otherYearFormat).format(date);
      },
    };
  }, [t, tag, uses24hourClock]);
}
