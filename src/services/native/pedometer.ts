import type { Pedometer } from '../Pedometer';

export function createPedometer(): Pedometer {
  return {};
}
