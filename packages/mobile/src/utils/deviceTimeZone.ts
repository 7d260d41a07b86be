/** The device's IANA zone at launch, read before `polyfills.ts` replaces `Intl.DateTimeFormat`. */
export const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
