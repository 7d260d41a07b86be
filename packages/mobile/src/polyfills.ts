/* eslint-disable simple-import-sort/imports -- Each import depends on the ones before it. */

// @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes lacks. Its README prescribes these polyfills.
import { deviceTimeZone } from './utils/deviceTimeZone';
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

// The polyfill cannot detect the device's zone, and would default to UTC.
if ('__setDefaultTimeZone' in Intl.DateTimeFormat && typeof Intl.DateTimeFormat.__setDefaultTimeZone === 'function') {
  Intl.DateTimeFormat.__setDefaultTimeZone(deviceTimeZone);
}
