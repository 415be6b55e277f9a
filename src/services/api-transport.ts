export interface ApiTransport {
  baseUrl: string;
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  openSocket(path: string): WebSocket;
}

export function createNetworkTransport(apiUrl: string): ApiTransport {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    baseUrl,
    fetch: (request, options) => fetch(request, options),
    openSocket: (path) => new WebSocket(baseUrl.replace(/^http/, 'ws') + path),
  };
}
