import type { Checkup, CheckupValues } from '../../services/api/generated';
import { mapMeasures } from './checkupFields';
import { buildTrends, createChartScale } from './trends';

function createCheckup(date: string, values: Partial<CheckupValues>): Checkup {
  return {
    id: date,
    date,
    values: { ...mapMeasures(() => null), ...values },
    source: 'manual',
    sourceFileRef: null,
    createdAt: `${date}T00:00:00.000Z`,
  };
}

test('a trend leaves out the visits that did not measure it', () => {
  const trends = buildTrends([
    createCheckup('2026-01-01', { ldl: 128 }),
    createCheckup('2025-01-01', { hdl: 58 }),
    createCheckup('2024-01-01', { ldl: 121 }),
  ]);

  expect(
    trends.map(({ metric, points }) => [
      metric,
      points.map(({ date }) => date),
    ]),
  ).toEqual([
    ['ldl', ['2026-01-01', '2024-01-01']],
    ['hdl', ['2025-01-01']],
  ]);
});

test('records of one date form one point, and the newest value wins', () => {
  const [trend] = buildTrends([
    createCheckup('2026-01-01', { systolic: 138 }),
    createCheckup('2026-01-01', { systolic: 150, diastolic: 88 }),
  ]);

  expect(trend?.points).toEqual([{ date: '2026-01-01', values: [138, 88] }]);
});

test('a wide range fills the chart', () => {
  expect([80, 140].map(createChartScale([80, 140]))).toEqual([0, 1]);
});

test('a tiny change stays near the middle of the chart', () => {
  expect(createChartScale([5.3, 5.4])(5.4)).toBeLessThan(0.55);
});
