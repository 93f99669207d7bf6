import { createHttpApi } from './httpApi';
import { parseProductionUrl } from './serverUrl';

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'sends nothing from a release whose address is %j',
  async (address) => {
    const fetch = jest.fn();
    const api = createHttpApi(parseProductionUrl(address), fetch);

    await expect(api.getAccount('token')).rejects.toMatchObject({ code: 'server_not_configured' });

    expect(fetch).not.toHaveBeenCalled();
  },
);

it('keeps the path of an HTTPS address', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await createHttpApi(parseProductionUrl('https://server.test/v1/'), fetch).getAccount('token');

  expect(fetch.mock.calls[0][0].url).toBe('https://server.test/v1/account');
});
