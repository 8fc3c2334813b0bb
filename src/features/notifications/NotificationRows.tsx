import type { ReactNode } from 'react';

export function NotificationRows(): ReactNode {
  return null;
}
