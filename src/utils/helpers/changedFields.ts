/** Returns the fields of `values` that differ from `originalValues`, compared with `===`. */
export function pickChangedFields<Values extends object>(
  values: Values,
  originalValues: NoInfer<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== originalValues[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
