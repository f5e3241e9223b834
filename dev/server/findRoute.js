import { routes } from '@curbloop/server/routes/index.js';

/** The API route that handles a request, or undefined. */
export function findRoute(method, url) {
  const [pathname] = url.split('?');
  return routes.find(
    (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
}
