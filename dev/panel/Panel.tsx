import type { ReactNode } from 'react';

export function Panel(): ReactNode {
  return (
    <>
      <h2>Freelancer Tracker</h2>
      <p>The phone app’s own screens, on a real SQLite file. Sharing or saving a file downloads it.</p>
    </>
  );
}
