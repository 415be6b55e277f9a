export interface Ad {
  title: string;
  body: string;
}

export interface AdSlot {
  /** Rejects if no ad is available. */
  load(): Promise<Ad>;
}

/** The release implementation while no ad network is connected. */
export function createPlaceholderAdSlot(): AdSlot {
  return {
    load: async () => ({ title: 'Train without ads', body: 'Premium also backs up your log' }),
  };
}
