const isBlank = (value: unknown): boolean => !value || (Array.isArray(value) && value.length === 0);

/** Sets optional fields, but leaves a blank one as it is unless that clears something. */
export function withOptional<T extends object>(record: T, fields: Partial<T>): T {
  const changed = Object.entries(fields).filter(
    ([key, value]) => !isBlank(value) || !isBlank(record[key as keyof T]),
  );
  return { ...record, ...Object.fromEntries(changed) };
}
