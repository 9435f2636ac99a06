import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/createApp';
import type { Services } from '../src/runtime/Services';
import './page.css';

export function mountApp(services: Services): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with id "root"');
  createRoot(rootElement).render(createElement(createApp(services)));
}
