/** Returns selection with option added, or removed if it was present. */
export function toggleOption<Option>(selection: Option[], option: Option): Option[] {
  return selection.includes(option)
    ? selection.filter((other) => other !== option)
    : [...selection, option];
}
