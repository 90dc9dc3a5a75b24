/**
 * The app publishes no links, and any website can open its URL scheme. Ignoring them stops a link
 * from prefilling a payment or a sign-in challenge, or from replacing a form in progress.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!initial) return null;
  const isRoutePath = /^\/(?!\/)/.test(path);
  return isRoutePath ? path : '/';
}
