import type { Links } from '../../src/services/links';

const linkInAddress = (): string | null => new URLSearchParams(location.hash.slice(1)).get('link');

/** A link reaches the app through the page's address: `/#link=freelancertracker://today`. */
export const links: Links = {
  open: async (url) => void window.open(url, '_self'),
  initial: async () => linkInAddress(),
  subscribe(listener) {
    function deliver(): void {
      const link = linkInAddress();
      history.replaceState(null, '', '/');
      if (link) listener(link);
    }
    addEventListener('hashchange', deliver);
    return () => removeEventListener('hashchange', deliver);
  },
};
