import { TestPhone } from '@test/TestPhone';

import type { StoredValue } from './StoredValues';

const drafts: StoredValue<string[]> = { name: 'drafts', defaultValue: [] };
const isMuted: StoredValue<boolean> = { name: 'isMuted', defaultValue: false };

it('returns the default after a restart when the only write of a value failed', async () => {
  const phone = new TestPhone();
  const { values } = await phone.signIn();
  jest.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('disk full'));
  await values.set(drafts, ['text']).catch(() => undefined);
  await values.set(isMuted, true);

  await phone.restart();

  expect(phone.member.values.get(drafts)).toEqual([]);
});
