import type { ApiClient } from '@/lib/api/client';
import type { Transport } from '@/lib/api/transport';

export function postLogin(transport: Transport, body: { email: string; password: string }) {
  return transport.request((http) => http.POST('/auth/login', { body }));
}

export async function resendCode(transport: Transport, challengeId: string): Promise<void> {
  await transport.request((http) => http.POST('/auth/resend', { body: { challengeId } }));
}

export function verifyCode(transport: Transport, body: { challengeId: string; code: string }) {
  return transport.request((http) => http.POST('/auth/verify', { body }));
}

export function refreshAccessToken(transport: Transport, refreshToken: string) {
  return transport.request((http) => http.POST('/auth/refresh', { body: { refreshToken } }));
}

export async function postLogout(transport: Transport, accessToken: string): Promise<void> {
  await transport.request((http) => http.POST('/auth/logout'), { accessToken });
}

export function getProfile(api: ApiClient) {
  return api.request((http) => http.GET('/auth/me'));
}

export async function changePassword(
  api: ApiClient,
  body: { currentPassword: string; newPassword: string },
): Promise<void> {
  await api.request((http) => http.POST('/auth/password', { body }));
}

export function setUpPin(api: ApiClient, pin: string) {
  return api.request((http) => http.POST('/auth/pin', { body: { pin } }));
}

export function verifyPin(api: ApiClient, body: { pin: string; enrol: boolean }) {
  return api.request((http) => http.POST('/auth/pin/verify', { body }));
}

export function changePin(api: ApiClient, body: { currentPin: string; newPin: string }) {
  return api.request((http) => http.POST('/auth/pin/change', { body }));
}

/** Takes an `ApiClient`, or a plain transport with the `accessToken` of a session that has just ended. */
export async function reportPinFailures(
  client: Transport,
  failureCount: number,
  accessToken?: string,
): Promise<void> {
  await client.request((http) => http.PUT('/auth/pin/failures', { body: { failureCount } }), { accessToken });
}
