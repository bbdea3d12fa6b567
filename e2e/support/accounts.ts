import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

export interface Account {
  id: string;
  email: string;
  token: string;
  /** Calls the real server as this account. */
  api: AxiosInstance;
}

export function createApi(token?: string): AxiosInstance {
  return axios.create({
    baseURL: process.env.E2E_API_URL,
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export function createEmail(): string {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a new account, so that tests share no data. */
export async function createAccount(
  kind: 'free' | 'premium' | 'coach' = 'free',
  { onboard = true } = {},
): Promise<Account> {
  const email = createEmail();
  const { data } = await createApi().post('/dev/login', { kind, email, onboard });
  return { id: data.user.id, email, token: data.token, api: createApi(data.token) };
}
