// The browser's counterpart of index.js: the same App, with stand-in services.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { browserServices } from './services';
import { installConnectionAdapter } from './services/connection';
import './app.css';

installConnectionAdapter();
document.body.classList.toggle('framed', window.parent !== window);
createRoot(document.getElementById('root')).render(
  <App services={browserServices} />,
);
