import { afterEach, describe, expect, it, vi } from 'vitest';

import { NetworkError } from './apiError';
import { downloadPrintItem } from './printDownload';

const PDF_HEADERS = { 'Content-Type': 'application/pdf' };

function downloadFrom(response: Response) {
  vi.stubGlobal('fetch', async () => response);
  return downloadPrintItem({
    baseUrl: 'https://example.com',
    token: 'token',
    request: { id: 'id', item: 'labels', paper: 'a4' },
    signal: new AbortController().signal,
  });
}

afterEach(() => vi.unstubAllGlobals());

describe('downloadPrintItem', () => {
  it("returns the PDF's bytes", async () => {
    const bytes = Uint8Array.of(0, 200, 255);
    expect(await downloadFrom(new Response(bytes, { headers: PDF_HEADERS }))).toEqual(bytes);
  });

  it("rejects with a refusal's code", async () => {
    const refusal = Response.json(
      { error: { code: 'rate_limited', message: '' } },
      { status: 429 },
    );
    await expect(downloadFrom(refusal)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it("does not take a captive portal's page for a PDF", async () => {
    await expect(downloadFrom(new Response('<html>'))).rejects.toBeInstanceOf(NetworkError);
  });

  it('rejects a PDF that is cut off', async () => {
    const body = new ReadableStream({ pull: (controller) => controller.error(new Error('reset')) });
    await expect(downloadFrom(new Response(body, { headers: PDF_HEADERS }))).rejects.toBeInstanceOf(
      NetworkError,
    );
  });
});
