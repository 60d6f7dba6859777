import type { RefusalError } from '@cobbletale/domain';

import type { TransportResponse } from '@/services/transport';

export function toRefusalResponse(refusal: RefusalError): TransportResponse {
  return { status: refusal.status, body: JSON.stringify(refusal.toBody()) };
}
