// Imported first, because the polyfilled `Intl.DateTimeFormat` reports UTC as the device's zone.
import './utils/deviceTimeZone';
// @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes lacks, and its README prescribes these polyfills.
// Each depends on the ones before it. They are forced, so that the tests run the same code as the phone.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
