import { sumOf } from '../../domain/collections';
import type { Group, Grouping } from '../../domain/insights/groups';
import { t } from '../../i18n/text';
import type { Theme } from '../../ui/theme';

/** A group as the charts and their rows show it. */
export interface Series extends Omit<Group, 'color'> {
  label: string;
  color: string;
  onPress: () => void;
}

/** More bars or slices than this cannot be told apart on a phone. */
export const MOST_CHARTED = 5;

/** Beyond the limit, the last place goes to the others together. */
function charted<Item>(ranked: readonly Item[]): readonly Item[] {
  return ranked.length > MOST_CHARTED ? ranked.slice(0, MOST_CHARTED - 1) : ranked;
}

type Charted = Pick<Series, 'label' | 'color' | 'net' | 'seconds'> & Partial<Pick<Series, 'onPress'>>;

export interface Ranking {
  rows: Series[];
  chart: Charted[];
}

/** The groups by net and by hours. A group has one colour in both, and those in neither chart are grey. */
export function rankingsOf(
  groups: readonly Group[],
  grouping: Grouping,
  theme: Theme,
  open: (groupKey: string, title: string) => void,
): Record<'byNet' | 'byHours', Ranking> {
  const paid = groups.filter(({ payments }) => payments > 0);
  const worked = groups.filter(({ seconds }) => seconds > 0).sort((a, b) => b.seconds - a.seconds);
  // By size, so that a large refund gets a bar of its own.
  const bars = charted([...paid].sort((a, b) => Math.abs(b.net) - Math.abs(a.net)));
  const slices = charted(worked);
  const coloured = [...new Set([...bars, ...slices])];
  const grey = theme.colors.outline;

  function seriesOf(group: Group): Series {
    const place = coloured.indexOf(group);
    const label = group.name || t(grouping === 'platform' ? 'insights.noPlatform' : 'insights.noWorkSource');
    const color = group.color ?? place;
    return {
      ...group,
      label,
      color: color < 0 ? grey : theme.paletteColor(color),
      onPress: () => open(group.key, label),
    };
  }

  /** The rows begin with the charted groups, in the chart's order. */
  function ranking(all: readonly Group[], own: readonly Group[]): Ranking {
    const first = all.filter((group) => own.includes(group)).map(seriesOf);
    const rest = all.filter((group) => !own.includes(group)).map(seriesOf);
    const others = {
      label: t('insights.others'),
      color: grey,
      net: sumOf(rest, ({ net }) => net),
      seconds: sumOf(rest, ({ seconds }) => seconds),
    };
    return { rows: [...first, ...rest], chart: rest.length > 0 ? [...first, others] : first };
  }

  const byNet = ranking(paid, bars);
  byNet.rows.push(
    ...groups.filter(({ payments, rateMissing }) => payments === 0 && rateMissing).map(seriesOf),
  );
  return { byNet, byHours: ranking(worked, slices) };
}
