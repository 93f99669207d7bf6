/** Answers an intercepted request with one of the server's error responses. */
export function fulfillWithError(route, status, fields) {
  return route.fulfill({ status, json: { message: 'intercepted request', ...fields } });
}
