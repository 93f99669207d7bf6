/**
 * Runs in the page, between the app and expo-sqlite's worker. The mode `paused` queues each request
 * until the next mode, and `failing` answers each with an error. The mode survives a reload.
 */
export function interceptSqliteWorker() {
  const { postMessage } = Worker.prototype;
  const queuedRequests = [];

  Worker.prototype.postMessage = function (request) {
    if (sessionStorage.sqliteMode === 'paused') {
      queuedRequests.push(() => this.postMessage(request));
    } else if (sessionStorage.sqliteMode === 'failing') {
      const data = { id: request.id, error: 'disk I/O error' };
      this.dispatchEvent(new MessageEvent('message', { data }));
    } else {
      postMessage.call(this, request);
    }
  };

  window.setSqliteMode = (mode: 'normal' | 'paused' | 'failing') => {
    sessionStorage.sqliteMode = mode;
    for (const sendRequest of queuedRequests.splice(0)) sendRequest();
  };
}
