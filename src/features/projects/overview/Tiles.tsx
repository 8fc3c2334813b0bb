import type { ReactNode } from 'react';
import type { Overview } from '../../../data/projects/overview';
import type { RetainerPeriod } from '../../../domain/billing/retainer';
import { chargeOf } from '../../../domain/projects/terms';
import type { Project } from '../../../domain/records/project';
import { hoursAndMinutes } from '../../../domain/time/durations';
import { t } from '../../../i18n/text';
import { useDevice } from '../../../ui/Device';
import { Tile, TileGrid } from '../../../ui/figures';
import { dotted } from '../../../ui/Row';
import { scopeText } from '../projectWords';
import { usePeriodUsage } from '../usePeriodUsage';

function CurrentPeriodTile({ project, period }: { project: Project; period: RetainerPeriod }): ReactNode {
  const usage = usePeriodUsage(project, period);
  return (
    <Tile
      label={t('projects.overview.thisPeriod')}
      value={usage?.timeText ?? ''}
      caption={usage?.allowanceText ?? ''}
    />
  );
}

export function Tiles({ overview }: { overview: Overview }): ReactNode {
  const { format, today } = useDevice();
  const { project, netPerHour, seconds, revisions, periods } = overview;
  const currentPeriod = periods.find(({ nextStartsOn }) => nextStartsOn > today);
  const { billingModel, budget, currency } = project;
  return (
    <TileGrid>
      {netPerHour !== null && (
        <Tile
          label={t('projects.overview.netPerHour')}
          value={format.money(netPerHour, currency)}
          caption={t('projects.overview.over', { time: hoursAndMinutes(seconds) })}
        />
      )}
      {revisions.count > 0 && (
        <Tile
          label={t('projects.tabs.revisions')}
          value={format.count(revisions.count)}
          caption={dotted(
            scopeText(project, revisions),
            revisions.pending > 0 &&
              t('projects.revisions.pending', { amount: format.money(revisions.pending, currency) }),
          )}
        />
      )}
      {currentPeriod && <CurrentPeriodTile project={project} period={currentPeriod} />}
      <Tile
        label={t(`projects.form.charge.${billingModel}`)}
        value={format.money(chargeOf(project) ?? 0, currency)}
        caption={budget ? t('projects.overview.budget', { amount: format.money(budget, currency) }) : ''}
      />
    </TileGrid>
  );
}
