import type { ReactNode } from 'react';
import type { Overview } from '../../../data/projects/overview';
import { chargeOf } from '../../../domain/projects/terms';
import { hoursAndMinutes } from '../../../domain/time/durations';
import { t } from '../../../i18n/text';
import { useDevice } from '../../../ui/Device';
import { Tile, TileGrid } from '../../../ui/figures';
import { dotted } from '../../../ui/Row';
import { scopeText } from '../projectWords';

function includedText(used: number, included: number): string {
  const time = hoursAndMinutes(included);
  return used > included
    ? t('projects.overview.overIncluded', { over: hoursAndMinutes(used - included), time })
    : t('projects.overview.ofIncluded', { time });
}

export function Tiles({ overview }: { overview: Overview }): ReactNode {
  const { format } = useDevice();
  const { project, netPerHour, seconds, revisions, secondsThisPeriod } = overview;
  const { billingModel, budget, currency, includedSeconds } = project;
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
      {secondsThisPeriod !== null && (
        <Tile
          label={t('projects.overview.thisPeriod')}
          value={hoursAndMinutes(secondsThisPeriod)}
          caption={includedSeconds ? includedText(secondsThisPeriod, includedSeconds) : ''}
        />
      )}
      <Tile
        label={t(`projects.form.charge.${billingModel}`)}
        value={format.money(chargeOf(project) ?? 0, currency)}
        caption={budget ? t('projects.overview.budget', { amount: format.money(budget, currency) }) : ''}
      />
    </TileGrid>
  );
}
