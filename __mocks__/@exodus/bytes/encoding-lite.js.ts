import { TextDecoder as NodeTextDecoder } from 'node:util';

// Loads the real module. Where Node's Buffer exists, it assumes that the global TextDecoder is
// Node's too, but jest-expo installs Expo's, which supports only UTF-8. A phone has no Buffer.
const installedTextDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = NodeTextDecoder;
module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.TextDecoder = installedTextDecoder;
