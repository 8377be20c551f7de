/** Returns the fields that the user changed, so that saving keeps changes synced in the meantime. */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
