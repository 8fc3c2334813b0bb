import type { ReactNode } from 'react';

export function BusinessRows(): ReactNode {
  return null;
}
