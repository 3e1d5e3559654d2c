import { createRoot } from 'react-dom/client';

import { App } from '../src/App.js';
import './global.css';

/**
 * Renders the app into the page's `#root` element.
 *
 * @param {import('../src/adapters/contract.js').Adapters} adapters
 * @param {import('react').ReactNode} [overlay] Rendered above the app.
 */
export function startWebApp(adapters, overlay) {
  createRoot(document.getElementById('root')).render(
    <>
      <App adapters={adapters} />
      {overlay}
    </>,
  );
}
