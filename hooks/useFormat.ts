import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../services/api/errors';
import type { Unit } from '../services/api/generated';
import { selectToday } from '../store/device';
import type { CalendarDate } from '../utils/dates';
import {
  formatCalendarDate,
  formatNumber,
  formatQuantity,
  type DateStyle,
} from '../utils/format';
import { useLanguage } from './useLanguage';
import { useAppSelector } from './useStore';

/** Returns formatters for the user's language. */
export function useFormat() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);

  return {
    formatNumber: (value: number) => formatNumber(value, language),
    formatQuantity: (quantity: number, unit: Unit) =>
      formatQuantity(quantity, unit, language, t),
    /** A date outside the current year includes its year, unless `style` is `month`. */
    formatDate: (date: CalendarDate, style: DateStyle = 'short') =>
      formatCalendarDate(
        date,
        style === 'month' || date.slice(0, 4) === today.slice(0, 4)
          ? style
          : 'full',
        language,
      ),
    formatError: (error: unknown) => t(`errors.${getErrorCode(error)}`),
  };
}
