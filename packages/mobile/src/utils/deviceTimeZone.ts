/** Returns null for a zone that has no IANA name, such as `GMT+01:00` on a device whose offset was set manually. */
export function parseTimeZoneName(timeZone: string): string | null {
  return timeZone === 'UTC' || (timeZone.includes('/') && timeZone !== 'Etc/Unknown') ? timeZone : null;
}

/** The device's zone at launch, read before `polyfills.ts` replaces `Intl.DateTimeFormat`. */
export const deviceTimeZone = parseTimeZoneName(new Intl.DateTimeFormat().resolvedOptions().timeZone);
