import { useDevice } from '../../ui/Device';

/** A count for a text: `count` picks the plural, and `n` is the number as the device writes it. */
export function useCounted(): (count: number) => { count: number; n: string } {
  const { format } = useDevice();
  return (count) => ({ count, n: format.count(count) });
}
