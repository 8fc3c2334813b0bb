import { useDevice } from '../../ui/Device';

/** Returns a builder of translation parameters: `count` selects the plural, and `n` is the localized number. */
export function useCountParams(): (count: number) => { count: number; n: string } {
  const { format } = useDevice();
  return (count) => ({ count, n: format.count(count) });
}
