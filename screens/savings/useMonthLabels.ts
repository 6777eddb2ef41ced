import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/device';
import { getMonthStart, getUsedPercent, type MonthSummary } from './savings';

/** Returns a function that describes a month in words. */
export function useMonthLabels() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const currentMonthStart = getMonthStart(useAppSelector(selectToday));

  return (month: MonthSummary) => {
    const percent = getUsedPercent(month);
    return {
      name:
        month.startDate === currentMonthStart
          ? t('savings.thisMonth')
          : formatDate(month.startDate, 'month'),
      result:
        percent === null
          ? t('savings.noItems')
          : t('savings.percentUsed', { percent }),
      counts: t('savings.counts', {
        used: t('savings.usedCount', { count: month.usedCount }),
        discarded: t('savings.discardedCount', { count: month.discardedCount }),
      }),
    };
  };
}
