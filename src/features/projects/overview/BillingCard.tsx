import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import type { Overview } from '../../../data/projects/overview';
import { hasTax } from '../../../domain/invoicing/totals';
import type { Minor } from '../../../domain/money/exact';
import { t } from '../../../i18n/text';
import { Card } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { Figure, Headline, Meter } from '../../../ui/figures';
import { Text } from '../../../ui/Text';
import { ProjectAlerts } from '../ProjectRow';

/** The project's money as two sums that can be checked by eye: what makes up billed, and what is left as net. */
export function BillingCard({ overview }: { overview: Overview }): ReactNode {
  const { format } = useDevice();
  const { project, figures, takings } = overview;
  const [total = figures, ...otherCurrencies] = overview.totals;
  const money = (amount: Minor): string => format.money(amount, project.currency);
  const unlessZero = (label: string, amount: Minor): ReactNode =>
    amount !== 0 && <Figure label={label} value={money(amount)} />;
  const includesTax = overview.ledger.invoices.some(hasTax);
  const work = figures.invoiced > 0 ? 'workLeft' : 'work';

  return (
    <>
      <Card>
        <Headline label={t('common.figures.outstanding')} value={money(total.outstanding)} />
        {includesTax && (
          <Text kind="caption" tone="quiet">
            {t('projects.overview.beforeTax')}
          </Text>
        )}
        <Meter part={total.paid} whole={total.billed} color={project.color} />
        {total.overpaid > 0 && (
          <Figure strong tone="primary" label={t('common.figures.overpaid')} value={money(total.overpaid)} />
        )}
        {unlessZero(t('projects.overview.invoiced'), figures.invoiced)}
        {unlessZero(t(`projects.overview.${work}.${project.billingModel}`), figures.unbilledWork)}
        {unlessZero(t('projects.tabs.revisions'), figures.unbilledRevisions)}
        {unlessZero(t('projects.overview.credited'), -figures.credited)}
        {unlessZero(t('projects.overview.subProjects'), total.billed - figures.billed)}
        {(total.billed > 0 || figures.credited > 0) && <Divider />}
        <Figure strong label={t('common.figures.billed')} value={money(total.billed)} />
        <Figure label={t('common.figures.paid')} value={money(total.paid)} />
        {unlessZero(t('projects.overview.tips'), takings.tips)}
        {unlessZero(t('projects.overview.history'), takings.history)}
        {unlessZero(t('common.figures.commission'), -takings.commission)}
        <Divider />
        <Figure strong label={t('common.figures.net')} value={money(takings.net)} />
        {takings.tax !== 0 && (
          <Figure tone="quiet" label={t('projects.overview.tax')} value={money(takings.tax)} />
        )}
        <ProjectAlerts billed={overview} />
      </Card>
      {otherCurrencies.map((other) => (
        <Card key={other.currency}>
          <Text kind="small" tone="quiet">
            {t('projects.overview.subProjectsIn', { currency: other.currency })}
          </Text>
          {(['billed', 'paid', 'outstanding', 'overpaid'] as const)
            .filter((figure) => figure !== 'overpaid' || other.overpaid > 0)
            .map((figure) => (
              <Figure
                key={figure}
                label={t(`common.figures.${figure}`)}
                value={format.money(other[figure], other.currency)}
              />
            ))}
        </Card>
      ))}
    </>
  );
}
