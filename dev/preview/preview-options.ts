import type { RootStackParamList, TabParamList } from '../../mobile/src/navigation/routes';

type RouteParams = Omit<RootStackParamList, 'Tabs'> & TabParamList;

/** A tab or a stack screen, with its parameters. */
export type PreviewRoute = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

/** The simulated device. The preview reads these options from its query string. */
export interface PreviewOptions {
  route?: PreviewRoute;
  apiUrl?: string;
  /** The device time at launch, in ISO 8601. The clock advances from there. */
  now?: string;
  isOffline?: boolean;
  fontScale?: number;
  /** Draws a keypad at the bottom of the window while a text input has focus. */
  hasKeyboard?: boolean;
}

export function formatPreviewOptions(options: PreviewOptions): string {
  const entries = Object.entries({
    screen: options.route?.name,
    params: JSON.stringify(options.route?.params),
    apiUrl: options.apiUrl,
    now: options.now,
    offline: options.isOffline ? '' : undefined,
    fontScale: options.fontScale?.toString(),
    keyboard: options.hasKeyboard ? '' : undefined,
  }).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return new URLSearchParams(entries).toString();
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const query = new URLSearchParams(queryString);
  const name = query.get('screen');
  const params: unknown = JSON.parse(query.get('params') ?? 'null') ?? undefined;
  return {
    route: name === null ? undefined : ({ name, params } as PreviewRoute),
    apiUrl: query.get('apiUrl') ?? undefined,
    now: query.get('now') ?? undefined,
    isOffline: query.has('offline'),
    fontScale: query.has('fontScale') ? Number(query.get('fontScale')) : undefined,
    hasKeyboard: query.has('keyboard'),
  };
}
