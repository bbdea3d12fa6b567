import { type AxiosAdapter, AxiosError } from 'axios';

import type { DevSettings } from '../DevSettings';
import { networkSetting } from '../settings/general';

/** Returns an adapter that fails as a phone without a connection does, while airplane mode is set. */
export function addAirplaneMode(adapter: AxiosAdapter, settings: DevSettings): AxiosAdapter {
  return (config) =>
    settings.get(networkSetting)
      ? adapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}
