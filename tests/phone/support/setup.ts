import { UploadRequest } from './UploadRequest';

Object.assign(globalThis, globalThis.nodeNetwork, { XMLHttpRequest: UploadRequest });

// A killed app leaves its timeouts behind, which must not keep the run alive.
const { setTimeout: start } = globalThis;
globalThis.setTimeout = (...args) => start(...args).unref();
