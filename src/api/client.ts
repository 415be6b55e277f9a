import createClient, { type Client } from 'openapi-fetch';

import type { ApiTransport } from '@/services/api-transport';

import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
}

/** A refusal in the server's error shape. `message` is written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Reads the body too, so that the timeout also covers a response that stalls midway. */
async function fetchWithTimeout(transport: ApiTransport, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await transport.fetch(request, { signal: controller.signal });
    return new Response((await response.text()) || null, { status: response.status });
  } finally {
    clearTimeout(timeout);
  }
}

export function createApiClient(transport: ApiTransport, token: string | null): ApiClient {
  return createClient<paths>({
    baseUrl: transport.baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: (request) => fetchWithTimeout(transport, request),
  });
}

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

/** Throws the response's error, if it is one. */
export async function checkResponse(request: Promise<ApiResult<unknown>>): Promise<void> {
  const { error, response } = await request;
  if (error?.code) throw new ApiError(response.status, error);
  // A proxy in front of the server answers in its own format.
  if (!response.ok) throw new Error(`Request failed with status=${response.status}.`);
}

/** Returns the response's body, or throws its error. */
export async function readResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  await checkResponse(request);
  const { data, response } = await request;
  if (data === undefined) throw new Error(`Response with status=${response.status} has no body.`);
  return data;
}
