import type { ReactNode } from 'react';

export function CsvRows(): ReactNode {
  return null;
}
