import type { TransportRequest, TransportResponse } from './transport';

export async function sendWithFetch({
  url,
  ...init
}: TransportRequest): Promise<TransportResponse> {
  const response = await fetch(url, init);
  return { status: response.status, body: await response.text() };
}
