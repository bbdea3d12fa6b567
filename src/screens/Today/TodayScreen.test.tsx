import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type ComponentType, Profiler } from 'react';

import * as CalorieCard from '@/screens/Food/components/CalorieCard';
import * as FastingCard from '@/screens/Trackers/components/FastingCard';
import * as ProgressCard from '@/screens/Trackers/components/ProgressCard';
import * as StepsCard from '@/screens/Trackers/components/StepsCard';
import * as WaterCard from '@/screens/Trackers/components/WaterCard';
import { waterRecords } from '@/sync/areas/trackers';
import { MEMBER_ID } from '@test/factories/account';
import { buildPointsSummary } from '@test/factories/billing';
import { servePlan } from '@test/factories/plan';
import { buildWater } from '@test/factories/water';
import { renderScreen } from '@test/renderScreen';
import { createTrackerPhone } from '@test/trackerPhone';

import * as PlanCard from './components/PlanCard';
import * as TodayHeader from './components/TodayHeader';
import { TodayScreen } from './TodayScreen';

const SECTION_MODULES = {
  TodayHeader,
  PlanCard,
  CalorieCard,
  WaterCard,
  StepsCard,
  FastingCard,
  ProgressCard,
};

/** Wraps each section of Today in a profiler. Returns the names of those that have rendered. */
function profileSections(): Set<string> {
  const renderedNames = new Set<string>();
  for (const [name, module] of Object.entries<Record<string, ComponentType>>(SECTION_MODULES)) {
    const Section = module[name] as ComponentType;
    jest.spyOn(module as Record<string, (props: object) => unknown>, name).mockImplementation((props) => (
      <Profiler id={name} onRender={(id) => renderedNames.add(id)}>
        <Section {...props} />
      </Profiler>
    ));
  }
  return renderedNames;
}

async function createPhoneWithPlan() {
  const phone = await createTrackerPhone({ healthSync: true });
  servePlan(phone.server);
  phone.server.respond('GET /points', buildPointsSummary());
  return phone;
}

afterEach(() => jest.restoreAllMocks());

it('renders only the water card on a water tap and its sync', async () => {
  const renderedNames = profileSections();
  const { phone, member } = await renderScreen(TodayScreen, { phone: await createPhoneWithPlan() });
  await screen.findByText('Core Basics');
  await screen.findByText('200');
  await act(() => member.outbox.flush());
  expect([...renderedNames].sort()).toEqual(Object.keys(SECTION_MODULES).sort());
  renderedNames.clear();

  fireEvent.press(screen.getByLabelText('Add 250 ml'));
  await screen.findByText('Water · 0.25 of 2 L');
  await waitFor(() => expect(phone.server.listRecords(MEMBER_ID, 'water')).toHaveLength(1));
  await act(() => member.outbox.flush());

  expect([...renderedNames]).toEqual(['WaterCard']);
});

it("starts offline from today's records, without reading earlier ones", async () => {
  const phone = await createPhoneWithPlan();
  await phone.member.records.save(waterRecords, buildWater(), buildWater({ date: '2026-01-11' }));
  await phone.member.outbox.flush();
  await phone.setOnline(false);
  await phone.restart();

  const { member } = await renderScreen(TodayScreen, { phone });

  expect(await screen.findByText('Water · 0.25 of 2 L')).toBeOnTheScreen();
  expect(Object.keys(member.store.getState().records.partitions.water!)).not.toContain('2026-01-11');
});
