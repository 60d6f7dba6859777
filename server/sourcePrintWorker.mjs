// The print thread's entry point when the server runs from source. A thread inherits no loader.
import { register } from 'tsx/esm/api';

register();

export default (await import('./src/printWorker.ts')).default;
