export interface Links {
  /** Hands a `mailto:` or `tel:` address to the phone's own app. Rejects if there is none. */
  open(url: string): Promise<void>;
  /** The link that launched the app, such as `freelancertracker://today`. */
  initial(): Promise<string | null>;
  /** Hears links that arrive while the app runs. Returns a function that stops listening. */
  subscribe(listener: (url: string) => void): () => void;
}
