import { useEffect } from 'react';
import { keepReferenceRatesLoaded } from '../data/rates/loadReferenceRates';
import { useBooks } from '../data/useLive';
import { localAndMajorCurrencies } from '../domain/rates/shownCurrencies';
import { useDevice } from '../ui/Device';

/** Long enough for the first screen's reads to go first. */
const START_DELAY_MS = 500;

export function useReferenceRates(): void {
  const books = useBooks();
  const { services, locale } = useDevice();

  useEffect(() => {
    let stop: (() => void) | undefined;
    const start = setTimeout(() => {
      stop = keepReferenceRatesLoaded(books, services.rates, localAndMajorCurrencies(locale.currency), () =>
        services.monitoring.breadcrumb('action_failed'),
      );
    }, START_DELAY_MS);
    return () => {
      clearTimeout(start);
      stop?.();
    };
  }, [books, services, locale.currency]);
}
