import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { Panel } from './panel/Panel';
import { browserServices } from './standIns/browserServices';

function mount(id: string, content: ReactNode): void {
  const container = document.getElementById(id);
  if (container) createRoot(container).render(content);
}

mount('app', <App services={browserServices} />);
mount('panel', <Panel />);
