import type { CSSProperties, ReactNode } from 'react';
import { hoursAndMinutes, stopwatch } from '../../src/domain/time/durations';
import type { WidgetFigures } from '../../src/domain/time/widget';

interface Props {
  size: 'small' | 'medium';
  project: string | null;
  figures: WidgetFigures;
}

/** The words and layout of the two native widgets. */
export function WidgetFace({ size, project, figures }: Props): ReactNode {
  const { elapsedSeconds, otherTimers, todaySeconds, goalSeconds, goalPct } = figures;
  const hasGoal = goalPct !== null;
  const hours = <b>{hoursAndMinutes(todaySeconds)} today</b>;
  return (
    <>
      <div className="timer">
        <b>{project ?? 'No timer running'}</b>
        {project === null ? <small>Tap to start one</small> : <time>{stopwatch(elapsedSeconds)}</time>}
        {otherTimers > 0 && <small>+{otherTimers} more running</small>}
      </div>
      <div className="day" style={{ '--done': `${goalPct}%` } as CSSProperties}>
        {size === 'small' ? (
          <>
            {hours}
            {hasGoal && <small>{goalPct}%</small>}
            {hasGoal && <div className="bar" />}
          </>
        ) : (
          <>
            {hasGoal && <b className="ring">{goalPct}%</b>}
            {hours}
            {hasGoal && <small>of {hoursAndMinutes(goalSeconds)}</small>}
          </>
        )}
      </div>
    </>
  );
}
