import { useState, type ReactNode } from 'react';
import type { Insights } from '../../data/insights/insights';
import { trendOf, type Trend } from '../../domain/insights/trend';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Figure } from '../../ui/figures';
import { useTheme } from '../../ui/theme';
import { Bars, type Bar } from './Bars';

function labelsOf(prefix: string, { unit, steps }: Trend, format: Format): Pick<Bar, 'label' | 'shortLabel'> {
  if (unit === 'year') return { label: prefix, shortLabel: prefix };
  if (unit === 'day') {
    const shortLabel = format.date(prefix, steps.length > 7 ? 'dayAndMonth' : 'shortWeekday');
    return { label: format.date(prefix), shortLabel };
  }
  const first = `${prefix}-01`;
  return { label: format.date(first, 'monthAndYear'), shortLabel: format.date(first, 'shortMonth') };
}

export function TrendCard({ insights: { income, range, currency } }: { insights: Insights }): ReactNode {
  const { format } = useDevice();
  const { colors } = useTheme();
  const [showsFigures, setShowsFigures] = useState(false);
  const trend = trendOf(income.counted, range);
  const bars = trend.steps.map(({ prefix, net }) => ({
    ...labelsOf(prefix, trend, format),
    net,
    color: net === 0 ? colors.outlineVariant : net < 0 ? colors.error : colors.primary,
  }));
  const figures = bars.filter(({ net }) => net !== 0);
  if (figures.length === 0 || bars.length === 1) return null;

  const title = t(`insights.trend.${trend.unit}`);
  return (
    <Section title={title}>
      <Card>
        <Bars withAxis title={title} bars={bars} currency={currency} />
        {showsFigures &&
          figures.map(({ label, net }) => (
            <Figure key={label} label={label} value={format.money(net, currency)} />
          ))}
        <Button
          emphasis="low"
          label={t(showsFigures ? 'insights.trend.hideFigures' : 'insights.trend.showFigures')}
          onPress={() => setShowsFigures(!showsFigures)}
        />
      </Card>
    </Section>
  );
}
