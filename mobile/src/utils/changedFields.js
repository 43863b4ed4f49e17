/** The fields that differ, so that a save leaves alone what was changed elsewhere. */
export const changedFields = (values, before) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
