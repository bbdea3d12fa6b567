export function sumDistanceM(walks: readonly { distanceM: number }[]): number {
  return walks.reduce((sum, walk) => sum + walk.distanceM, 0);
}
