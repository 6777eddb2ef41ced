import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchableCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import type { Checkup } from '../../services/api/generated';
import { Figure } from './Figure';
import { TrendChart } from './TrendChart';
import {
  buildTrends,
  METRIC_MEASURES,
  type Metric,
  type Trend,
} from './trends';
import { TrendSheet } from './TrendSheet';
import { useLabFormat } from './useLabFormat';

/** The latest visit: its first metric with a chart, and the others as tiles. */
export function LatestCheckup({ checkups }: { checkups: Checkup[] }) {
  const { t } = useTranslation();
  const { formatPoint, formatVisitDate, getUnit } = useLabFormat();
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = checkups[0]?.date;
  const trends = buildTrends(checkups);
  const findLatestPoint = (trend: Trend) =>
    trend.points.find(point => point.date === date);
  const mainTrend = trends.find(findLatestPoint);

  if (!date || !mainTrend) {
    return null;
  }

  function renderCard(trend: Trend) {
    const isMain = trend === mainTrend;
    const point = findLatestPoint(trend);
    const name = t(`health.metric.${trend.metric}`);
    const value = formatPoint(trend.metric, point);
    const unit = getUnit(METRIC_MEASURES[trend.metric][0]);
    return (
      <TouchableCard
        key={trend.metric}
        aria-label={`${name}: ${point ? `${value} ${unit}` : t('health.notMeasured')}`}
        accessibilityHint={t('health.showTrend')}
        onPress={() => {
          setSelectedMetric(trend.metric);
          setIsSheetOpen(true);
        }}
        className={
          isMain ? 'w-full gap-1 p-4' : 'min-w-24 grow gap-0.5 px-4 py-3'
        }
      >
        <Typography variant="caption" color="foreground-muted">
          {name}
        </Typography>
        <Figure
          value={value}
          unit={unit}
          variant={isMain ? 'display' : 'title'}
        />
        {isMain && <TrendChart trend={trend} height={68} />}
      </TouchableCard>
    );
  }

  return (
    <Section
      title={t('health.latest')}
      action={
        <Typography variant="captionStrong" color="foreground-muted">
          {formatVisitDate(date)}
        </Typography>
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {renderCard(mainTrend)}
        {trends.filter(trend => trend !== mainTrend).map(renderCard)}
      </View>
      <TrendSheet
        trend={
          trends.find(trend => trend.metric === selectedMetric) ?? mainTrend
        }
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
