import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { countItems, type MonthSummary } from './savings';
import { useMonthLabels } from './useMonthLabels';

const MAX_BAR_HEIGHT = 124;
const MIN_SEGMENT_HEIGHT = 8;

/** From the bottom of a bar upwards. Solid against outlined tells them apart without colour. */
const SERIES = [
  { name: 'used', field: 'usedCount', className: 'bg-success' },
  {
    name: 'discarded',
    field: 'discardedCount',
    className: 'border-2 border-primary bg-primary-subtle',
  },
] as const;

function Bar({ month, maxCount }: { month: MonthSummary; maxCount: number }) {
  return (
    <View className="w-8 grow flex-col-reverse gap-0.5">
      {countItems(month) === 0 && <View className="h-1 rounded bg-border" />}
      {SERIES.filter(({ field }) => month[field] > 0).map(
        ({ field, className }) => (
          <View
            key={field}
            className={clsx('rounded-md', className)}
            style={{
              height: Math.max(
                MIN_SEGMENT_HEIGHT,
                (MAX_BAR_HEIGHT * month[field]) / maxCount,
              ),
            }}
          />
        ),
      )}
    </View>
  );
}

interface SavingsChartProps {
  months: MonthSummary[];
  selectedMonth: MonthSummary;
  onSelect(month: MonthSummary): void;
}

/** One stacked bar a month. Each is a radio button whose label holds its figures. */
export function SavingsChart({
  months,
  selectedMonth,
  onSelect,
}: SavingsChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getLabels = useMonthLabels();
  const maxCount = Math.max(...months.map(countItems));

  return (
    <View className="gap-3">
      <View
        role="radiogroup"
        aria-label={t('savings.chart')}
        className="-mx-2 flex-row"
      >
        {months.map(month => {
          const { name, result, counts } = getLabels(month);
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month.startDate}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${name}: ${result}. ${counts}`}
              onPress={() => onSelect(month)}
              className={clsx(
                'flex-1 items-center gap-2 rounded-input py-2',
                isSelected && 'bg-surface-muted',
              )}
            >
              <Bar month={month} maxCount={maxCount} />
              <Typography
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'foreground' : 'foreground-muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                adjustsFontSizeToFit
              >
                {formatDate(month.startDate, 'month')}
              </Typography>
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {SERIES.map(({ name, className }) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={clsx('h-3 w-3 rounded', className)} />
            <Typography variant="caption" color="foreground-muted">
              {t(`savings.${name}`)}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}
