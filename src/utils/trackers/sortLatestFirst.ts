export function sortLatestFirst<Entry extends { id: string; at: string }>(entries: Entry[]): Entry[] {
  return [...entries].sort((a, b) => Date.parse(b.at) - Date.parse(a.at) || b.id.localeCompare(a.id));
}
