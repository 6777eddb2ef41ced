import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { Typography } from '../../components/Typography';
import { useLanguage } from '../../hooks/useLanguage';
import { useColors } from '../../theme/colors';
import { formatCalendarDate } from '../../utils/format';
import { createChartScale, METRIC_MEASURES, type Trend } from './trends';

const MAX_POINT_COUNT = 5;
const PADDING = 7;

/** Draws the latest visits at even intervals. Screen readers get the values from `TrendSheet`. */
export function TrendChart({
  trend,
  height,
}: {
  trend: Trend;
  height: number;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const points = trend.points.slice(0, MAX_POINT_COUNT).reverse();

  if (points.length < 2) {
    return (
      <Typography variant="caption" color="foreground-muted">
        {t('health.trendHint')}
      </Typography>
    );
  }

  const scale = createChartScale(
    points.flatMap(point => point.values.flatMap(value => value ?? [])),
  );
  const lines = METRIC_MEASURES[trend.metric].map((measure, lineIndex) => ({
    measure,
    color: lineIndex === 0 ? colors.primary : colors.info,
    dots: points.flatMap((point, index) => {
      const value = point.values[lineIndex];
      return value
        ? {
            x: ((index + 0.5) * width) / points.length,
            y: height - PADDING - scale(value) * (height - 2 * PADDING),
          }
        : [];
    }),
  }));
  const years = points.map(point => point.date.slice(0, 4));
  const hasRepeatedYear = new Set(years).size < years.length;

  return (
    <View
      aria-hidden
      className="gap-1"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {width > 0 &&
          lines.map(({ measure, color, dots }) => (
            <G key={measure}>
              <Polyline
                points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {dots.map(({ x, y }, index) => (
                <Circle
                  key={x}
                  cx={x}
                  cy={y}
                  r={index === dots.length - 1 ? 5 : 3}
                  fill={color}
                />
              ))}
            </G>
          ))}
      </Svg>
      <View className="flex-row">
        {points.map(({ date }, index) => (
          <Typography
            key={date}
            variant="caption"
            color="foreground-muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {hasRepeatedYear &&
              `${formatCalendarDate(date, 'month', language)}\n`}
            {years[index]}
          </Typography>
        ))}
      </View>
    </View>
  );
}
