import type { Links } from '../../src/services/links';

/** A link reaches the app through the page's address: `/#link=freelancertracker://today`. */
export const links: Links = {
  open: async (url) => void window.open(url, '_self'),
  subscribe(listener) {
    function deliver(): void {
      const link = new URLSearchParams(location.hash.slice(1)).get('link');
      if (!link) return;
      // Cleared, so that the same link is a change next time too.
      history.replaceState(null, '', '/');
      listener(link);
    }
    deliver();
    addEventListener('hashchange', deliver);
    return () => removeEventListener('hashchange', deliver);
  },
};
