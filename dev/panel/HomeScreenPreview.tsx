import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { stopFromNotification } from '../../src/app/stopFromNotification';
import { stopwatch } from '../../src/domain/time/durations';
import { widgetFigures } from '../../src/domain/time/widget';
import { t } from '../../src/i18n/text';
import { TODAY_LINK } from '../../src/services/links';
import type { TimerMessage } from '../../src/services/notifications';
import { browserServices } from '../standIns/browserServices';
import { homeScreen } from '../standIns/homeScreen';
import './homeScreen.css';
import { WidgetFace } from './WidgetFace';

const toToday = `#link=${TODAY_LINK}`;

function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(ticking);
  }, []);
  return now;
}

/** Drawn only from what the app handed to its services, as on a phone. */
export function HomeScreenPreview(): ReactNode {
  const { snapshot, notifications, alerts } = useSyncExternalStore(homeScreen.subscribe, homeScreen.current);
  const now = useNow();
  if (!snapshot) return null;

  const figures = widgetFigures(snapshot, now, browserServices.locale.current().zone);
  const due = notifications.filter(({ kind, at }) => kind === 'stopwatch' || at <= now);
  return (
    <>
      <h2>Home screen widget</h2>
      <p>A preview, drawn from the snapshot that the app writes for it.</p>
      {(['small', 'medium'] as const).map((size) => (
        <section key={size} aria-label={`Widget, ${size}`}>
          <a className={`widget ${size}`} href={toToday}>
            <WidgetFace size={size} project={snapshot.activeProject} figures={figures} />
          </a>
        </section>
      ))}
      {due.length + alerts.length > 0 && (
        <section aria-label="Notifications">
          <h2>Notifications</h2>
          {alerts.map((alert) => (
            <Notification key={alert.entryId} {...alert} />
          ))}
          {due.map(({ kind, at, ...message }) => (
            <Notification key={kind + message.entryId} {...message}>
              {kind === 'stopwatch' && <small>{stopwatch(Math.max(0, now - at) / 1000)}</small>}
              <button onClick={() => stopFromNotification(browserServices, message.entryId)}>
                {t('phone.notification.stop')}
              </button>
            </Notification>
          ))}
        </section>
      )}
    </>
  );
}

function Notification({ title, body, children }: TimerMessage & { children?: ReactNode }): ReactNode {
  return (
    <div className="notification">
      <a href={toToday}>
        <b>{title}</b> <small>{body}</small>
      </a>
      {children}
    </div>
  );
}
