const STORAGE_KEY = 'preview.apiUrl';
const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';

/** Moves `?api=` from the address to the tab's storage, so that it survives navigation and reloads. */
export function resolveApiUrl(): string {
  const pageUrl = new URL(window.location.href);
  const requestedUrl = pageUrl.searchParams.get('api');
  if (requestedUrl) {
    sessionStorage.setItem(STORAGE_KEY, requestedUrl);
    pageUrl.searchParams.delete('api');
    window.history.replaceState(null, '', pageUrl);
  }
  return sessionStorage.getItem(STORAGE_KEY) ?? DEFAULT_API_URL;
}
