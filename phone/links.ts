import { Linking } from 'react-native';
import type { Links } from '../src/services/links';

const listeners = new Set<(url: string) => void>();

/** For a tap that opens the app without a link of its own, as on a notification. */
export function followLink(url: string): void {
  listeners.forEach((listener) => listener(url));
}

export const links: Links = {
  open: async (url) => Linking.openURL(url),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    listeners.add(listener);
    return () => {
      subscription.remove();
      listeners.delete(listener);
    };
  },
};
