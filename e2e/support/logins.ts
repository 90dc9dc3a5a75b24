import logins from '@/dev/logins.json';

export type Login = (typeof logins)[number];

export const LOGINS: Login[] = logins;

export function findLogin(predicate: (login: Login) => boolean): Login {
  const login = LOGINS.find(predicate);
  if (!login) throw new Error(`no entry of dev/logins.json satisfies ${predicate}`);
  return login;
}

export const AGENT = findLogin(({ role, pin }) => role === 'agent' && pin !== null);
/** Has no PIN and no history. */
export const NEW_AGENT = findLogin(({ role, pin }) => role === 'agent' && pin === null);
export const SUPERVISOR = findLogin(({ role }) => role === 'supervisor');
export const ADMINISTRATOR = findLogin(({ role }) => role === 'administrator');
