/**
 * Node's `fetch`, with a new connection for each request. Loading a test file can block the event
 * loop for longer than the emulators' keep-alive timeout, and the next request would then be sent on
 * a socket that the server has closed.
 */
module.exports = function fetchWithoutKeepAlive(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
};
