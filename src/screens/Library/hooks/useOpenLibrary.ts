import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that closes every screen above the tabs and shows the Library. */
export function useOpenLibrary(): () => void {
  const navigation = useRootNavigation();
  return () => navigation.popTo('Main', { screen: 'Plan', params: { section: 'library' } });
}
