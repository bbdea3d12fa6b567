import { type AxiosAdapter, AxiosError } from 'axios';

import type { SyncRecord } from '@/store/recordsSlice';

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: unknown;
  /** The bearer token. Test sessions use the member's id as their token. */
  token: string;
}

/** Return or pass this to answer with an error status. */
export class FakeError {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {}
}

type Responder = (request: FakeRequest) => unknown;
type VersionedRecord = { record: SyncRecord; version: number };

const rankRecord = (record: SyncRecord) =>
  `${record.updatedAt} ${record.isDeleted ? 1 : 0} ${JSON.stringify(record)}`;

/** An in-memory API: the sync routes, and whatever a test sets with `respond`. Other routes answer 404. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  epoch = 'first';
  private readonly responders = new Map<string, Responder>();
  private readonly tables = new Map<string, Map<string, VersionedRecord>>();
  private version = 0;

  /** `route` is a method and a path, such as `GET /plan`. `response` is a body or a function of the request. */
  respond(route: string, response: Responder | object | null) {
    this.responders.set(route, typeof response === 'function' ? (response as Responder) : () => response);
  }

  listRecords(token: string, typeName: string): SyncRecord[] {
    return [...this.getTable(token, typeName).values()].map(({ record }) => record);
  }

  restoreEmptyBackup() {
    this.tables.clear();
    this.version = 0;
    this.epoch = 'restored';
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request: FakeRequest = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
    };
    this.requests.push(request);
    const responder = this.responders.get(`${request.method} ${request.path}`);
    const data = await (responder ? responder(request) : this.handleSync(request));
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof FakeError)) return response;
    const errorResponse = {
      ...response,
      status: data.status,
      data: { code: data.code, message: data.code, ...data.details },
    };
    throw new AxiosError(data.code, AxiosError.ERR_BAD_RESPONSE, config, undefined, errorResponse);
  };

  handleSync({ method, path, params, body, token }: FakeRequest): unknown {
    const [, resource, typeName] = path.split('/');
    if (resource !== 'sync') return new FakeError(404, 'not_found');
    if (!typeName) return { epoch: this.epoch, cursors: this.getCursors(token) };
    const table = this.getTable(token, typeName);
    if (method === 'PUT') return { records: this.upsert(table, (body as { records: SyncRecord[] }).records) };

    const changes = [...table.values()]
      .filter(({ version }) => version > Number(params.cursor ?? 0))
      .sort((a, b) => a.version - b.version);
    const page = changes.slice(0, 100);
    return {
      items: page.map(({ record }) => record),
      nextCursor: String(page.at(-1)?.version ?? params.cursor ?? 0),
      hasMore: changes.length > page.length,
    };
  }

  private upsert(table: Map<string, VersionedRecord>, records: SyncRecord[]): SyncRecord[] {
    return records.flatMap((record) => {
      const stored = table.get(record.id)?.record;
      if (stored && rankRecord(stored) >= rankRecord(record)) return [stored];
      table.set(record.id, { record, version: ++this.version });
      return [];
    });
  }

  private getCursors(token: string) {
    const tables = [...this.tables].filter(([key, table]) => key.startsWith(`${token}/`) && table.size > 0);
    return Object.fromEntries(
      tables.map(([key, table]) => [
        key.split('/')[1],
        String(Math.max(...[...table.values()].map(({ version }) => version))),
      ]),
    );
  }

  private getTable(token: string, typeName: string) {
    const key = `${token}/${typeName}`;
    if (!this.tables.has(key)) this.tables.set(key, new Map());
    return this.tables.get(key)!;
  }
}
