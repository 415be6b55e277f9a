import type { ApiSchemas } from '@/api/client';
import type { ApiTransport } from '@/services/api-transport';

type SyncRecord = ApiSchemas['SyncRecord'];

const PAGE_SIZE = 5;

function createErrorResponse(status: number) {
  const body = { code: `status_${status}`, message: `Refused with ${status}.` };
  return new Response(JSON.stringify(body), { status });
}

export function buildAuthResult(email: string): ApiSchemas['AuthResult'] {
  const entitlement = { premium: true, plan: 'lifetime', expiresAt: null } as const;
  return { token: email, account: { uid: email, email, provider: 'password', entitlement } };
}

/** The server in memory. Every account exists and is premium, and its token is its email. */
export class FakeApi implements ApiTransport {
  readonly baseUrl = 'http://api.test';
  /** `lostResponse` handles the request before failing; a number is an HTTP status. */
  failure: 'offline' | 'lostResponse' | number | null = null;
  /** Limits `failure` to uploads. */
  failsUploadsOnly = false;
  delayMs = 0;
  rejectedIds: string[] = [];
  /** Runs after a request is handled and before its response arrives. */
  onResponse: (route: string) => void = () => {};
  /** Each account's applied writes in order. An index into this list is the sync cursor. */
  private readonly writesByEmail = new Map<string, SyncRecord[]>();

  getRecords(email: string) {
    const writes = this.getWrites(email);
    return [...new Map(writes.map((record) => [`${record.type}/${record.id}`, record])).values()];
  }

  async fetch(request: Request, { signal }: { signal: AbortSignal }) {
    if (this.delayMs > 0) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, this.delayMs);
        signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
      });
    }
    const failure = this.failsUploadsOnly && request.method !== 'PUT' ? null : this.failure;
    if (failure === 'offline') throw new TypeError('Network request failed');
    if (typeof failure === 'number') return createErrorResponse(failure);

    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body = await this.handleRequest(route, request, Number(url.searchParams.get('since')));
    this.onResponse(route);
    if (failure === 'lostResponse') throw new TypeError('Network request failed');
    return new Response(JSON.stringify(body));
  }

  openSocket() {
    return { send() {}, close() {} } as unknown as WebSocket;
  }

  private getWrites(email: string) {
    const writes = this.writesByEmail.get(email) ?? [];
    this.writesByEmail.set(email, writes);
    return writes;
  }

  private async handleRequest(route: string, request: Request, since: number) {
    const email = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    switch (route) {
      case 'POST /auth/signup':
      case 'POST /auth/login':
        return buildAuthResult((await request.json()).email);
      case 'POST /auth/google':
        return buildAuthResult((await request.json()).idToken);
      case 'POST /auth/refresh':
        return buildAuthResult(email);
      case 'POST /auth/logout':
        return {};
      case 'DELETE /account':
        return this.writesByEmail.delete(email);
      case 'GET /sync': {
        const writes = this.getWrites(email);
        const records = writes.slice(since, since + PAGE_SIZE);
        const nextSince = since + records.length;
        return { records, nextSince: String(nextSince), hasMore: nextSince < writes.length };
      }
      case 'PUT /sync':
        return {
          results: (await request.json()).records.map((record: SyncRecord) =>
            this.putRecord(email, record),
          ),
        };
      default:
        throw new Error(`FakeApi has no route=${route}.`);
    }
  }

  private putRecord(email: string, record: SyncRecord): ApiSchemas['UploadResult'] {
    if (this.rejectedIds.includes(record.id))
      return { status: 'rejected', reason: 'data: invalid' };
    const stored = this.getRecords(email).find(
      ({ type, id }) => type === record.type && id === record.id,
    );
    if (stored && stored.updatedAt >= record.updatedAt) return { status: 'stale', reason: null };
    this.getWrites(email).push(record);
    return { status: 'applied', reason: null };
  }
}
