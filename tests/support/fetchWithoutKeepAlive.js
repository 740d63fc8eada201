/**
 * Node's `fetch` with one connection per request. Babel can block the event loop for longer than the
 * server's keep-alive timeout, and the next request on a pooled socket then fails with UND_ERR_SOCKET.
 */
module.exports = function fetchWithoutKeepAlive(url, init) {
  const headers = new Headers(init?.headers);
  headers.set("connection", "close");
  return fetch(url, { ...init, headers });
};
