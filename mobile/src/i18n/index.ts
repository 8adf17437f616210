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
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
void i18n.init();

function translateKey(namespace: string, key: string, values: TextValues | undefined): string {
  // A direct resource lookup is an order of magnitude faster than t(), which matters per keystroke.
  const template: unknown = i18n.getResource(LANGUAGE, namespace, key);
  if (typeof template === 'string' && values === undefined) {
    return template;
  }
  const count = typeof values?.count === 'number' ? values.count : undefined;
  return i18n.t(key, { ns: namespace, replace: values, count });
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
  const text: unknown = i18n.getResource(LANGUAGE, 'tools', key);
  return typeof text === 'string' ? text : undefined;
}
