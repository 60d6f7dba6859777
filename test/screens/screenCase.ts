import type { Runtime } from '@/runtime/createRuntime';
import type { Services } from '@/services/services';

import type { TestLoginName } from '../../dev/demo/testLogins';

export type ScreenCase = {
  /** The route's file within `app/`, without `.tsx`. */
  route: string;
  /** Distinguishes the cases of one route. */
  state?: string;
  /** The values of the route's dynamic segments. Any others become the query. */
  params?: Record<string, string>;
  /** Defaults to a guest. */
  login?: TestLoginName;
  services?: Partial<Services>;
  /** Runs before the routes mount. */
  prepare?: (runtime: Runtime) => Promise<unknown>;
  /** The names of the buttons to press, in order. */
  buttons?: (string | RegExp)[];
  expectedTexts: (string | RegExp)[];
  /** Accessibility labels, for groups whose texts are hidden from screen readers. */
  expectedLabels?: RegExp[];
  expectedTestIds?: string[];
};

export function buildUrl({ route, params }: ScreenCase) {
  const query = new URLSearchParams(params);
  const path = route.replace(/\(\w+\)\/|\/?index$/g, '').replace(/\[(\w+)\]/g, (_segment, name) => {
    query.delete(name);
    return params![name]!;
  });
  return `/${path}?${query}`;
}
