import fc from 'fast-check';

import type { WaterRecord } from '@/api/generated';
import { MEMBER_ID } from '@test/factories/account';
import { buildWater } from '@test/factories/water';
import { FakeError } from '@test/FakeServer';
import { createServer, TestPhone } from '@test/TestPhone';

import { waterRecords } from './areas/trackers';

const DATES = ['2027-01-09', '2027-01-10', '2027-01-11'];

const step = fc.record({
  action: fc.constantFrom('create', 'edit', 'delete', 'sync', 'syncWithLostResponse', 'restart'),
  phoneIndex: fc.constantFrom(0, 1),
  recordIndex: fc.nat(9),
  date: fc.constantFrom(...DATES),
  clockChangeMs: fc.constantFrom(0, 1, 60_000, -600_000, 600_000),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const sortById = <Item extends { id: string }>(items: Item[]) =>
  [...items].sort((a, b) => a.id.localeCompare(b.id));

/** Runs `steps` on two phones, syncs both, and returns every revision that either phone made. */
async function runSteps(phones: TestPhone[], steps: Step[]) {
  const { server } = phones[0]!;
  const revisions: WaterRecord[] = [];
  let isResponseLost = false;
  server.respond('PUT /sync/water', (request) => {
    const response = server.handleSync(request);
    return isResponseLost ? new FakeError(502, 'unknown') : response;
  });

  for (const [index, { action, phoneIndex, recordIndex, date, clockChangeMs }] of steps.entries()) {
    const phone = phones[phoneIndex]!;
    const { records, outbox } = phone.member;
    phone.now = new Date(phone.now.getTime() + clockChangeMs);
    isResponseLost = action === 'syncWithLostResponse';
    if (action === 'restart') await phone.restart();
    else if (action === 'sync' || action === 'syncWithLostResponse') await outbox.flush();
    else {
      const existing = await records.list(waterRecords, { from: DATES[0]!, to: DATES[2]! });
      const id = action === 'create' ? `record-${index}` : existing[recordIndex % existing.length]?.id;
      if (!id) continue;
      if (action === 'delete') await records.remove(waterRecords, id);
      else await records.save(waterRecords, buildWater({ id, date, ml: index + 1 }));
      revisions.push((await records.readForPush(waterRecords, id)) as WaterRecord);
    }
  }
  isResponseLost = false;
  for (const phone of [...phones, ...phones]) await phone.member.outbox.flush();
  return revisions;
}

it('converges two phones on the newest revision of every record', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
      const server = createServer();
      const phones = [new TestPhone(server), new TestPhone(server)];
      for (const phone of phones) await phone.signIn();

      const revisions = await runSteps(phones, steps);

      const serverRecords = server.listRecords(MEMBER_ID, 'water');
      for (const revision of revisions) {
        expect(serverRecords.find(({ id }) => id === revision.id)!.updatedAt >= revision.updatedAt).toBe(
          true,
        );
      }
      const expectedRecords = sortById(serverRecords.filter(({ isDeleted }) => !isDeleted));
      for (const phone of phones) {
        await phone.restart();
        expect(sortById(await phone.member.records.list(waterRecords))).toEqual(expectedRecords);
        await phone.terminate();
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
