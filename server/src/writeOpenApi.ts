import { writeFile } from 'node:fs/promises';

import { buildOpenApi, OPEN_API_URL } from './openApi/buildOpenApi';

await writeFile(OPEN_API_URL, buildOpenApi());
