/** The sheet or overlay that is open over the session. */
export type SessionSheet =
  | { name: 'queue' | 'add' | 'fit' | 'finish' | 'discard' }
  | { name: 'menu' | 'form' | 'swap'; entryId: string }
  | { name: 'set' | 'plates'; entryId: string; setId: string };

export type OpenSheet = (sheet: SessionSheet) => void;
