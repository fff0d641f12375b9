import type { Role } from '@/connections/role';

/** An allow-list: a route that is not named here is closed to members. */
const MEMBER_PATHS: ReadonlySet<string> = new Set([
  '/',
  '/row/[rowId]',
  '/discover',
  '/discover/[feed]',
  '/library',
  '/requests',
  '/title',
  '/title/request',
  '/player',
  '/family-mode',
  '/family-mode/leave',
  '/family-mode/sign-in',
]);

/** `path` has no groups and no query, and keeps its dynamic segments in brackets. */
export function canOpenPath(role: Role, path: string): boolean {
  return role === 'owner' || MEMBER_PATHS.has(path);
}

/** Returns the path of the route `routeName` in the navigator at `parentPath`. */
export function joinRoutePath(parentPath: string, routeName: string): string {
  const segments = `${parentPath}/${routeName}`.split('/');
  return `/${segments.filter((segment) => segment !== '' && segment !== 'index' && !segment.startsWith('(')).join('/')}`;
}
