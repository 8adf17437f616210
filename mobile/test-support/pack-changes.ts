export type JsonPath = readonly (string | number)[];

/** A change in the format of server/tests/fixtures/pack-structure-cases.json. */
export interface JsonChange {
  path: JsonPath;
  value?: unknown;
  remove?: boolean;
}

/** Returns `root` with `change` applied. Only the containers along the path are copied. */
export function applyChange(root: unknown, { path, value, remove }: JsonChange): unknown {
  const [key, ...remainingPath] = path;
  if (key === undefined) {
    return value;
  }
  const isRemoval = remove === true && remainingPath.length === 0;
  if (Array.isArray(root)) {
    const items = [...root];
    const index = Number(key);
    const replacement = isRemoval
      ? []
      : [applyChange(items[index], { path: remainingPath, value, remove })];
    items.splice(index, 1, ...replacement);
    return items;
  }
  const { [key]: child, ...otherFields } = root as Record<string | number, unknown>;
  return isRemoval
    ? otherFields
    : { ...otherFields, [key]: applyChange(child, { path: remainingPath, value, remove }) };
}
