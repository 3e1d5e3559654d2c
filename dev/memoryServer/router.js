import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROUTES_DIRECTORY = join(__dirname, 'routes');

// Each file of the directory exports `routes`: handlers by "METHOD /path/{parameter}".
const handlers = Object.assign(
  {},
  ...readdirSync(ROUTES_DIRECTORY).map((name) => require(join(ROUTES_DIRECTORY, name)).routes),
);

function matchRoute(route, requestLine) {
  return new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
}

/** Returns `{route, params, handler}` for a line such as "GET /users/me", or undefined. */
export function findRoute(requestLine, overrides) {
  const allHandlers = { ...handlers, ...overrides };
  const route = Object.hasOwn(allHandlers, requestLine)
    ? requestLine
    : Object.keys(allHandlers).find((candidate) => matchRoute(candidate, requestLine));
  const params = route && { ...matchRoute(route, requestLine).groups };
  return route && { route, params, handler: allHandlers[route] };
}
