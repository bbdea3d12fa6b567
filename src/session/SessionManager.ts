import { Mutex } from 'async-mutex';
import { BehaviorSubject } from 'rxjs';

import type { ApiError } from '@/api/apiError';
import type { AuthSession } from '@/api/generated';
import type { Services } from '@/services/Services';

import { Member } from './Member';

const SESSION_KEY = 'session';
const RENEWAL_INTERVAL_MS = 24 * 3_600_000;
const SIGN_OUT_TIMEOUT_MS = 5_000;

interface SavedSession {
  userId: string;
  token: string;
  issuedAtMs: number;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: 'expired' | 'deleted' }
  | { status: 'signedIn'; member: Member };

/** Owns the session token and the one open `Member`, for the screens and the background tasks alike. */
export class SessionManager {
  readonly state$ = new BehaviorSubject<SessionState>({ status: 'loading' });
  private readonly mutex = new Mutex();
  private issuedAtMs = 0;

  constructor(private readonly services: Services) {}

  get member(): Member | null {
    const state = this.state$.value;
    return state.status === 'signedIn' ? state.member : null;
  }

  /** Opens the saved session on the first call. Resolves to the signed-in member, if any. */
  restore(): Promise<Member | null> {
    return this.mutex.runExclusive(async () => {
      if (this.state$.value.status !== 'loading') return this.member;
      const savedText = await this.services.secureStorage.read(SESSION_KEY);
      if (savedText) await this.openMember(JSON.parse(savedText));
      else this.state$.next({ status: 'signedOut' });
      return this.member;
    });
  }

  signIn({ token, user }: { token: string; user: { id: string } }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.member?.close();
      await this.openMember(await this.saveSession(user.id, token));
    });
  }

  /** Revokes the session if the server can be reached. Her unsynced records stay for her next sign-in. */
  async signOut(): Promise<void> {
    const { member } = this;
    if (!member) return;
    await member.http
      .post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => undefined);
    await this.endSession(member);
  }

  /** Signs out and erases her data from this phone, after the server has deleted her account. */
  async eraseMember(): Promise<void> {
    if (this.member) await this.endSession(this.member, 'deleted');
  }

  /** Replaces a token that is more than a day old. A failure leaves the current token in use. */
  async renewToken(): Promise<void> {
    const { member } = this;
    // The age is negative when the clock has been set back.
    const ageMs = Math.abs(this.services.clock.now().getTime() - this.issuedAtMs);
    if (!member || ageMs < RENEWAL_INTERVAL_MS) return;
    const response = await member.http.post<AuthSession>('/auth/renew').catch(() => null);
    await this.mutex.runExclusive(async () => {
      if (!response || this.member !== member) return;
      member.token = response.data.token;
      this.issuedAtMs = (await this.saveSession(member.userId, member.token)).issuedAtMs;
    });
  }

  private async saveSession(userId: string, token: string): Promise<SavedSession> {
    const session = { userId, token, issuedAtMs: this.services.clock.now().getTime() };
    await this.services.secureStorage.write(SESSION_KEY, JSON.stringify(session));
    return session;
  }

  private async openMember({ userId, token, issuedAtMs }: SavedSession): Promise<void> {
    const member: Member = new Member(this.services, userId, token, ({ code }: ApiError) => {
      const reason = code === 'account_deleted' ? 'deleted' : 'expired';
      this.endSession(member, reason).catch(this.services.crashReporter.reportError);
    });
    await member.open();
    this.issuedAtMs = issuedAtMs;
    this.state$.next({ status: 'signedIn', member });
  }

  private endSession(member: Member, reason?: 'expired' | 'deleted'): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.member !== member) return;
      this.state$.next({ status: 'signedOut', reason });
      const closing = member.close();
      // The token outlives the data: if the app is terminated first, the next 401 erases it again.
      if (reason === 'deleted') await closing.then(() => member.erase());
      await Promise.all([closing, this.services.secureStorage.remove(SESSION_KEY)]);
    });
  }
}

const managerByServices = new WeakMap<Services, SessionManager>();

/** Returns the one manager of `services`, so that a background task and the screens never write in parallel. */
export function getSessionManager(services: Services): SessionManager {
  const manager = managerByServices.get(services) ?? new SessionManager(services);
  managerByServices.set(services, manager);
  return manager;
}
