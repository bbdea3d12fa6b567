import { Platform } from 'react-native';

import type { HealthStore } from '../HealthStore';
import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';

export function createHealthStore(): HealthStore {
  return Platform.OS === 'ios' ? healthKit : healthConnect;
}
