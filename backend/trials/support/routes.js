/** The OpenAPI document's operations, by names such as `GET /bills/:id`. */
export async function publishedRoutes(client) {
  const { paths } = await client.get('/openapi.json');
  return new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
}

/** A route's path with its parameters filled in. `query` is anything that URLSearchParams takes. */
export function routePath(route, input = {}) {
  const path = route.split(' ')[1].replace(/:(\w+)/g, (_match, name) => encodeURIComponent(input[name]));
  return input.query ? `${path}?${new URLSearchParams(input.query)}` : path;
}

export const callRoute = (person, route, input) =>
  person.request(route.split(' ')[0], routePath(route, input), input?.body);
