import type { AdSlot } from './ad-slot';
import type { ApiTransport } from './api-transport';
import type { Billing } from './billing';
import type { FileSharer } from './file-sharer';
import type { GoogleSignIn } from './google-sign-in';
import type { Notifier } from './notifier';
import type { TokenStore } from './token-store';

/** Everything outside the app. An entry point hands these to `Root`. */
export interface Services {
  adSlot: AdSlot;
  apiTransport: ApiTransport;
  billing: Billing;
  fileSharer: FileSharer;
  /** Null if no OAuth client id is configured. */
  googleSignIn: GoogleSignIn | null;
  notifier: Notifier;
  tokenStore: TokenStore;
}
