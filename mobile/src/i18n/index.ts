import { createInstance } from 'i18next';

import { screenStrings, toolStrings } from './en';

type LeafPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string ? Key : `${Key}.${LeafPaths<Node[Key]>}`;
}[keyof Node & string];
type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type ScreenTextKey = WithoutPluralSuffix<LeafPaths<typeof screenStrings>>;
export type ToolTextKey = WithoutPluralSuffix<LeafPaths<typeof toolStrings>>;
export type TextValues = Readonly<Record<string, string | number>>;

const LANGUAGE = 'en';

const i18n = createInstance({
  lng: LANGUAGE,
  resources: { [LANGUAGE]: { screens: screenStrings, tools: toolStrings } },
  initAsync: false,
  showSupportNotice: false,
});
void i18n.init();

const PLACEHOLDER = /{{(\w+)}}/g;

type Namespace = 'screens' | 'tools';

// A result has dozens of strings per keystroke, and t() costs more than the calculation. So the
// templates are cached and filled here, and t() only selects plurals.
const templateCaches: Record<Namespace, Map<string, string | undefined>> = {
  screens: new Map(),
  tools: new Map(),
};

function findTemplate(namespace: Namespace, key: string): string | undefined {
  const cache = templateCaches[namespace];
  if (!cache.has(key)) {
    const resource: unknown = i18n.getResource(LANGUAGE, namespace, key);
    cache.set(key, typeof resource === 'string' ? resource : undefined);
  }
  return cache.get(key);
}

function translateKey(namespace: Namespace, key: string, values: TextValues | undefined): string {
  const template =
    findTemplate(namespace, key) ??
    i18n.t(key, { ns: namespace, count: Number(values?.count), skipInterpolation: true });
  return values
    ? template.replace(PLACEHOLDER, (placeholder, name: string) =>
        String(values[name] ?? placeholder),
      )
    : template;
}

/** Returns a screen string, such as `home.title`. A numeric `values.count` selects the plural. */
export function translate(key: ScreenTextKey, values?: TextValues): string {
  return translateKey('screens', key, values);
}

/** Returns a calculator string, such as `paye.title`. */
export function translateToolText(key: ToolTextKey, values?: TextValues): string {
  return translateKey('tools', key, values);
}

/** Returns the calculator string at a key that is built at run time, or undefined without one. */
export function findToolText(key: string): string | undefined {
  return findTemplate('tools', key);
}
