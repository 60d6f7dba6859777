import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { buildOpenApi, OPEN_API_URL } from './buildOpenApi';

describe('the OpenAPI document', () => {
  const document = JSON.parse(buildOpenApi());

  it('matches docs/openapi.json, which `npm run openapi -w server` rewrites', async () => {
    expect(JSON.parse(await readFile(OPEN_API_URL, 'utf8'))).toEqual(document);
  });

  it("describes a route's access, parameters and body", () => {
    const operation = document.paths['/experiences/{id}/reviews'].post;
    expect(operation).toMatchObject({
      security: [{ session: [] }],
      parameters: [{ name: 'id', in: 'path', required: true, schema: { format: 'uuid' } }],
    });
    expect(operation.requestBody.content['application/json'].schema).toMatchObject({
      properties: { stars: { type: 'integer', minimum: 1, maximum: 5 } },
      required: ['stars'],
    });
  });
});
