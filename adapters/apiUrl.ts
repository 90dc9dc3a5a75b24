/** Returns the API's base URL with no trailing slash. Only a development build may use `http`. */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string {
  const pattern = isDevelopment ? /^https?:\/\/[^/\s]\S*$/ : /^https:\/\/[^/\s]\S*$/;
  if (!value || !pattern.test(value)) {
    const schemes = isDevelopment ? 'http or https' : 'https';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${schemes} URL, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
