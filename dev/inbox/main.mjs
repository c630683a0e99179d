import { DEV_PORTS } from '../environment.js';
import { startInbox } from './startInbox.mjs';

await startInbox(DEV_PORTS);
console.log(`Receiving mail on smtp://127.0.0.1:${DEV_PORTS.smtp}`);
