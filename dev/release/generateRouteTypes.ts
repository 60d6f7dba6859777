import { runExpo } from '../stack/expoCli';

// Writes `.expo/types/router.d.ts`, without which `tsc` accepts any string as a route.
await runExpo(['customize', 'tsconfig.json']);
