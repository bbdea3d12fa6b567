/** Returns the local URI of a complete download that she may still play. */
export function useDownloadedVideo(_videoId: string): { uri: string | null; isLoading: boolean } {
  return { uri: null, isLoading: false };
}
