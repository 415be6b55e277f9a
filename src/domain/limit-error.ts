/** Thrown when an edit would exceed a size limit. `message` is written for the user. */
export class LimitError extends Error {}

export function assertWithinLimit(count: number, maxCount: number, message: string): void {
  if (count > maxCount) throw new LimitError(message);
}
