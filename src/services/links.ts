/** Opened by the widget and by notifications. A launch needs no link, because the app starts on Today. */
export const TODAY_LINK = 'freelancertracker://today';

export interface Links {
  /** Hands a `mailto:` or `tel:` address to the phone's own app. Rejects if there is none. */
  open(url: string): Promise<void>;
  /** Hears links that arrive while the app runs. Returns a function that stops listening. */
  subscribe(listener: (url: string) => void): () => void;
}
