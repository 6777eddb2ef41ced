import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { Figure } from './Figure';
import { TrendChart } from './TrendChart';
import { METRIC_MEASURES, type Trend } from './trends';
import { useLabFormat } from './useLabFormat';

export function TrendSheet({
  trend,
  ...props
}: SheetControlProps & { trend: Trend }) {
  const { t } = useTranslation();
  const { formatPoint, formatVisitDate, getUnit } = useLabFormat();
  const unit = getUnit(METRIC_MEASURES[trend.metric][0]);

  return (
    <Sheet title={t(`health.metric.${trend.metric}`)} {...props}>
      <Typography variant="caption" color="foreground-muted" className="-mt-3">
        {t('health.disclaimer')}
      </Typography>
      <Card className="p-4">
        <TrendChart trend={trend} height={110} />
      </Card>
      <RowGroup>
        {trend.points.map(point => (
          <ListRow
            key={point.date}
            title={formatVisitDate(point.date)}
            detail={
              <Figure value={formatPoint(trend.metric, point)} unit={unit} />
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
