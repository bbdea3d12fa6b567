/** Counts Unicode code points, as the server's length limits do. `String.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/, '');
}
