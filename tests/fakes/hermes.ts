// Takes away what Node has and a phone's engine lacks, so that using it fails here too.
const LACKING = [
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Array.prototype, 'toSorted'],
  [globalThis, 'CompressionStream DecompressionStream WebAssembly crypto'],
];

for (const [owner, names] of LACKING) for (const name of names.split(' ')) delete owner[name];

// A phone's streams are Expo's polyfill, and its Blob cannot hold bytes.
require('expo/virtual/streams.js');
globalThis.Blob = require('react-native/Libraries/Blob/Blob').default;
