import type { WeightUnit } from '../body';
import { convertFromKg } from '../weights/units';

function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 set" or "3 sets". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns "Mon", "Mon and Thu" or "Mon, Wed and Fri". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Joins the clauses that are present with commas. */
export function joinClauses(...clauses: (string | false | null | undefined)[]): string {
  return clauses.filter(Boolean).join(', ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${convertFromKg(weightKg, unit)} ${unit}`;
}

export function formatVolume(volumeKg: number, unit: WeightUnit): string {
  return formatInteger(convertFromKg(volumeKg, unit));
}

/** Returns "54 min" or "4 h 28 min". */
export function formatHoursAndMinutes(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Returns "1:05". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns "↑ 1,180" or "↓ 0.2". */
export function formatDifference(difference: number): string {
  const size = Math.abs(difference);
  return `${difference > 0 ? '↑' : '↓'} ${Number.isInteger(size) ? formatInteger(size) : size}`;
}
