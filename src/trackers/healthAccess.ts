import type { Member } from '@/session/Member';
import type { StoredValue } from '@/store/StoredValues';

/** Neither health store tells a refused read from one that was never requested. */
export const hasRequestedHealthAccess: StoredValue<boolean> = {
  name: 'hasRequestedHealthAccess',
  defaultValue: false,
};

/** Shows the health store's permission sheet. Resolves to whether anything may be written. */
export async function requestHealthAccess({ services, values }: Member): Promise<boolean> {
  const isGranted = await services.healthStore.requestAccess();
  await values.set(hasRequestedHealthAccess, true);
  return isGranted;
}
