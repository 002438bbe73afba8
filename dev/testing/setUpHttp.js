const {Agent} = require('node:http');
const XMLHttpRequest = require('xhr2');

// The Firestore client sends transactions through XMLHttpRequest, and streams through fetch. Both
// go without keep-alive: the emulator closes connections without notice, which fails the request
// that is reusing one at that moment.

XMLHttpRequest.nodejsSet({httpAgent: new Agent({keepAlive: false})});
globalThis.XMLHttpRequest = XMLHttpRequest;

const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
};
