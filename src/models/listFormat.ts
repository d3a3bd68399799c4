/** "Sudan", "Red Sea and Sudan", "Ukraine, Red Sea and Sudan". Hermes has no Intl.ListFormat. */
export function formatList(names: string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
