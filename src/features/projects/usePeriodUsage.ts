import { readPeriodSeconds } from '../../data/billing/periods';
import { useLive } from '../../data/useLive';
import type { RetainerPeriod } from '../../domain/billing/retainer';
import type { Project } from '../../domain/records/project';
import { hoursAndMinutes } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';

interface PeriodUsage {
  timeText: string;
  /** Empty when the retainer includes no hours. */
  allowanceText: string;
  exceedsAllowance: boolean;
}

/** The time worked in a retainer period, compared with the included hours. Undefined while loading. */
export function usePeriodUsage(
  { id, includedSeconds }: Project,
  period: RetainerPeriod,
): PeriodUsage | undefined {
  const seconds = useLive(readPeriodSeconds, id, period, useDevice().locale.zone);
  if (seconds === undefined) return undefined;
  const timeText = hoursAndMinutes(seconds);
  if (!includedSeconds) return { timeText, allowanceText: '', exceedsAllowance: false };

  const includedTime = hoursAndMinutes(includedSeconds);
  const exceedsAllowance = seconds > includedSeconds;
  const allowanceText = exceedsAllowance
    ? t('projects.overview.overIncluded', {
        over: hoursAndMinutes(seconds - includedSeconds),
        time: includedTime,
      })
    : t('projects.overview.ofIncluded', { time: includedTime });
  return { timeText, allowanceText, exceedsAllowance };
}
