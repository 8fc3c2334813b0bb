import type { ReactNode } from 'react';

export function CurrencyRows(): ReactNode {
  return null;
}
