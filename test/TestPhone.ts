import axios from 'axios';

import { baseApi } from '@/api/baseApi';
import type { Services } from '@/services/Services';
import type { Member } from '@/session/Member';
import { getSessionManager } from '@/session/SessionManager';

import { FakeServer } from './FakeServer';
import type { RecordedCall } from '../dev/DevContext';
import { DevSettings } from '../dev/DevSettings';
import { buildProfile, buildUser, MEMBER_ID } from './factories/account';
import { createMemoryFiles, createMemoryStorage } from './memoryStorage';
import { networkSetting } from '../dev/settings/general';
import { addAirplaneMode } from '../dev/standIns/airplaneMode';
import { createStandIns } from '../dev/standIns/createStandIns';

const openPhones = new Set<TestPhone>();
const openedMembers: Member[] = [];

afterEach(async () => {
  for (const phone of openPhones) await phone.terminate();
});

// RTK Query keeps a 500 ms timer after a subscription changes, which is as long as Jest waits for a worker to exit.
afterAll(() => {
  for (const { store } of openedMembers) store.dispatch(baseApi.util.resetApiState());
});

export function createServer(): FakeServer {
  const server = new FakeServer();
  server.respond('GET /me', ({ token }) => buildUser({ id: token }));
  server.respond('GET /me/profile', buildProfile());
  server.respond('POST /auth/sign-out', null);
  return server;
}

/** A phone with in-memory storage, the dev stand-ins and a clock that only the test moves. */
export class TestPhone {
  readonly storage = createMemoryStorage();
  readonly files = createMemoryFiles();
  readonly settings = new DevSettings(this.storage);
  readonly calls: RecordedCall[] = [];
  now = new Date(2027, 0, 11, 9);
  services: Services;

  constructor(
    readonly server = createServer(),
    private readonly overrides: Partial<Services> = {},
  ) {
    this.services = this.createServices();
  }

  get sessions() {
    return getSessionManager(this.services);
  }

  get member(): Member {
    return this.sessions.member!;
  }

  async signIn(userId = MEMBER_ID): Promise<Member> {
    await this.sessions.signIn({ token: userId, user: { id: userId } });
    return this.member;
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.settings.set(networkSetting.key, isOnline);
  }

  /** Returns the arguments of the stand-in calls named `name`, such as `speech.speak`. */
  listCalls(name: string): unknown[] {
    return this.calls.filter((call) => call.name === name).map(({ argument }) => argument);
  }

  async terminate(): Promise<void> {
    openPhones.delete(this);
    await this.sessions.member?.close();
  }

  /** Drops everything in memory and starts again from storage. */
  async restart(): Promise<void> {
    await this.terminate();
    this.services = this.createServices();
    await this.sessions.restore();
  }

  private createServices(): Services {
    openPhones.add(this);
    const { calls, files, server, settings, storage } = this;
    const clock = {
      now: () => this.now,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    const services: Services = {
      ...createStandIns({ calls, clock, settings, storage, http: axios.create({ adapter: server.adapter }) }),
      apiUrl: 'http://api.test',
      files,
      httpAdapter: addAirplaneMode(server.adapter, settings),
      ...this.overrides,
    };
    getSessionManager(services).state$.subscribe((state) => {
      if (state.status === 'signedIn') openedMembers.push(state.member);
    });
    return services;
  }
}
