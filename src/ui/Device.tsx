import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { dateAt, spanOfDay, type PlainDate } from '../domain/time/calendar';
import { formatFor, type Format } from '../i18n/format';
import type { DeviceLocale } from '../services/locale';
import type { Services } from '../services/services';

export interface Device {
  services: Services;
  locale: DeviceLocale;
  format: Format;
  today: PlainDate;
}

const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('There is no DeviceProvider');
  return device;
}

function lookAround({ locale, clock }: Services): Pick<Device, 'locale' | 'today'> {
  const current = locale.current();
  return { locale: current, today: dateAt(clock.now(), current.zone) };
}

/** Keeps the date and locale current: at midnight, on return to the foreground, and each minute for a reset clock. */
export function DeviceProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [seen, setSeen] = useState(() => lookAround(services));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function refresh(): void {
      const next = lookAround(services);
      setSeen((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
      const untilMidnight = spanOfDay(next.today, next.locale.zone).end - services.clock.now();
      clearTimeout(timeout);
      timeout = setTimeout(refresh, Math.min(untilMidnight, 60_000));
    }
    refresh();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [services]);

  const device = useMemo(() => ({ services, ...seen, format: formatFor(seen.locale) }), [services, seen]);
  return <DeviceContext value={device}>{children}</DeviceContext>;
}
