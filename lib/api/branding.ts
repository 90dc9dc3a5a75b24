import type { Transport } from '@/lib/api/transport';

export function getBranding(transport: Transport) {
  return transport.request((http) => http.GET('/branding'));
}
