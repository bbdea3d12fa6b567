import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import type { DevContext } from '../DevContext';
import { PanelGroup } from './PanelGroup';
import { SettingChips } from './SettingChips';
import { purchaseOutcomeSetting, storeAvailabilitySetting } from '../settings/billing';
import { FakeStoreAccount } from '../standIns/FakeStoreAccount';

export function BillingSection({ context }: { context: DevContext }): ReactNode {
  const account = new FakeStoreAccount(context);
  const actions = {
    'Approve pending': () => account.approvePendingOrders(),
    Renew: () => account.renewSubscription(),
    Expire: () => account.expireSubscription(),
    'Refund latest': () => account.refundLatestTransaction(),
  };
  return (
    <>
      <SettingChips settings={context.settings} setting={storeAvailabilitySetting} />
      <SettingChips settings={context.settings} setting={purchaseOutcomeSetting} />
      <PanelGroup title="Store events">
        {Object.entries(actions).map(([label, sendEvent]) => (
          <Button key={label} label={label} variant="tonal" size="small" onPress={() => void sendEvent()} />
        ))}
      </PanelGroup>
    </>
  );
}
