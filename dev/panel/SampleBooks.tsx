import { useState, type ReactNode } from 'react';
import { booksFor } from '../../src/app/booksFor';
import { sampleBooks } from '../sample/sampleBooks';
import { browserServices } from '../standIns/browserServices';

const messages = {
  idle: 'Two years of a made-up freelancer’s work, in five currencies.',
  asking: 'This replaces everything in the app with the sample books.',
  loading: 'Loading…',
  loaded: 'The sample books are loaded.',
  failed: 'The sample books could not be loaded, and nothing was changed.',
};

export function SampleBooks(): ReactNode {
  const [state, setState] = useState<keyof typeof messages>('idle');

  async function load(): Promise<void> {
    setState('loading');
    try {
      const { clock, locale } = browserServices;
      await sampleBooks(clock.now(), locale.current()).saveTo(await booksFor(browserServices));
      setState('loaded');
    } catch {
      setState('failed');
    }
  }

  return (
    <section>
      <h2>Sample books</h2>
      <p role="status">{messages[state]}</p>
      {state === 'asking' ? (
        <div>
          <button className="action" onClick={() => setState('idle')}>
            Keep my data
          </button>
          <button className="action" onClick={load}>
            Replace all data
          </button>
        </div>
      ) : (
        <button className="action" disabled={state === 'loading'} onClick={() => setState('asking')}>
          Load sample books
        </button>
      )}
    </section>
  );
}
