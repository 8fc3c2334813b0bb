import { useSyncExternalStore, type ReactNode } from 'react';
import { HomeScreenPreview } from './HomeScreenPreview';
import { SampleBooks } from './SampleBooks';

/** The width from which page.css shows the panel. */
const wideWindow = matchMedia('(min-width: 780px)');

function onResize(listener: () => void): () => void {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

export function Panel(): ReactNode {
  const onView = useSyncExternalStore(onResize, () => wideWindow.matches);
  return (
    <>
      <h2>Freelancer Tracker</h2>
      <p>The phone app’s own screens, on a real SQLite file. Sharing or saving a file downloads it.</p>
      <SampleBooks />
      {onView && <HomeScreenPreview />}
    </>
  );
}
