import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/createApp';
import type { Services } from '../src/runtime/Services';
import { selectAdjacentOption } from './arrowKeySelection';
import { startFocusRecovery } from './focusRecovery';
import { addIconTooltip } from './iconTooltips';
import './page.css';

export function mountApp(services: Services): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with id "root"');
  startFocusRecovery();
  addEventListener('keydown', selectAdjacentOption);
  addEventListener('pointerover', addIconTooltip);
  createRoot(rootElement).render(createElement(createApp(services)));
}
