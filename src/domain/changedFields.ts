/**
 * Returns the fields of `edited` that differ from `original`. An update carries only these, so that it
 * does not overwrite another device's edit of a different field.
 */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
