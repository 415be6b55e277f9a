export const PREVIEW_PORT = 8090;

/** `npm run build:preview` compiles this port into the app. */
export const API_PORT = 8010;

/** The dev server prints its mail, so this file is also the inbox. */
export const SERVER_LOG_PATH = 'output/e2e-server.log';
