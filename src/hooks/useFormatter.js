import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { addCalendarDays, isCurrentYear } from '../domain/dates/calendarDate';
import { createFormatter } from '../locales/createFormatter';
import { selectToday } from '../store/device/deviceSlice';
import { selectLocale } from '../store/settings/settingsSlice';

/** Returns the functions of createFormatter for the user's locale, plus formatDay. */
export function useFormatter() {
  const { t } = useTranslation();
  const locale = useSelector(selectLocale);
  const today = useSelector(selectToday);

  return useMemo(() => {
    const formatter = createFormatter(locale);

    /** Returns "Today", "Yesterday" or the date, with its year when that is not the current one. */
    function formatDay(date) {
      if (date === today) {
        return t('common.today');
      }
      if (date === addCalendarDays(today, -1)) {
        return t('common.yesterday');
      }

      return formatter.formatDate(
        date,
        isCurrentYear(date, today) ? 'medium' : 'full',
      );
    }

    return { ...formatter, formatDay };
  }, [locale, today, t]);
}
