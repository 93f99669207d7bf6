import { createHttpApi } from './httpApi';

const getAccount = (fetch) => createHttpApi('https://server.test', fetch).getAccount('token');

afterEach(() => jest.useRealTimers());

it.each([
  ['a refused connection', 'network_failed', () => Promise.reject(new TypeError('fetch failed'))],
  ['a captive portal’s page', 'network_failed', async () => new Response('<html>Buy data</html>')],
  ['a proxy’s error page', 'service_unavailable', async () => new Response('Bad', { status: 502 })],
])('reports %s as %s', async (_, code, fetch) => {
  await expect(getAccount(fetch)).rejects.toMatchObject({ code });
});

it('times out after 15 s when the body stalls', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  getAccount(async ({ signal }) => ({
    ok: true,
    headers: new Headers(),
    text: () => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  })).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

describe('a body that Android’s fetch truncates without an error', () => {
  const downloadMedia = (fetch) =>
    createHttpApi('https://server.test', fetch).downloadMedia('token', 'key');

  it('fails when JSON is empty', async () => {
    const request = getAccount(async () => new Response(''));

    await expect(request).rejects.toMatchObject({ code: 'network_failed' });
  });

  it('fails when audio is shorter than its Content-Length', async () => {
    const request = downloadMedia(async () => ({
      ok: true,
      headers: new Headers({ 'Content-Length': '8' }),
      arrayBuffer: async () => new ArrayBuffer(3),
    }));

    await expect(request).rejects.toMatchObject({ code: 'network_failed' });
  });

  it('fails when the timeout ends audio of unknown length', async () => {
    jest.useFakeTimers();
    const request = downloadMedia(async () => ({
      ok: true,
      headers: new Headers(),
      arrayBuffer: () => jest.runAllTimersAsync().then(() => new ArrayBuffer(3)),
    }));

    await expect(request).rejects.toMatchObject({ code: 'timeout' });
  });
});
