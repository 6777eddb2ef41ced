import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Picture } from '../../components/Picture';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { CalendarDate } from '../../utils/dates';
import type { MonthSummary } from './savings';
import { SavingsChart } from './SavingsChart';
import { useMonthLabels } from './useMonthLabels';

interface MonthsCardProps {
  months: MonthSummary[];
  defaultMonth: MonthSummary;
}

export function MonthsCard({ months, defaultMonth }: MonthsCardProps) {
  const getLabels = useMonthLabels();
  const isShortScreen = useIsShortScreen();
  const [selectedStart, setSelectedStart] = useState<CalendarDate>();
  const selectedMonth =
    months.find(month => month.startDate === selectedStart) ?? defaultMonth;
  const { name, result, counts } = getLabels(selectedMonth);

  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Typography variant="caption" color="foreground-muted">
              {name}
            </Typography>
            <Typography variant={isShortScreen ? 'headline' : 'display'}>
              {result}
            </Typography>
          </View>
          <Picture name="seedling" size={52} />
        </View>
        <Typography variant="caption" color="foreground-muted">
          {counts}
        </Typography>
      </View>
      <SavingsChart
        months={months}
        selectedMonth={selectedMonth}
        onSelect={month => setSelectedStart(month.startDate)}
      />
    </Card>
  );
}
