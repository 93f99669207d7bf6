import express from 'express';
import { describe, expect, it } from 'vitest';
import { createCloudApiClient } from '../src/whatsapp/cloudApi.js';
import { startHttpServer } from './helpers/resources.js';

const ACCESS_TOKEN = 'system-user-token';
const PHONE = '2348090001111';

/** A local server with the documented path, authentication and response bodies of the Cloud API. */
async function startCloudApi(accessToken = ACCESS_TOKEN, phoneNumberId = '106540352242922') {
  const receivedBodies: unknown[] = [];
  const api = express().post(
    '/v23.0/106540352242922/messages',
    express.json(),
    (request, response) => {
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) {
        response.status(401).json({
          error: { message: 'Invalid OAuth access token', type: 'OAuthException', code: 190 },
        });
        return;
      }
      receivedBodies.push(request.body);
      response.json({ messaging_product: 'whatsapp', messages: [{ id: 'wamid.1' }] });
    },
  );
  const apiUrl = `${await startHttpServer(api)}/v23.0/`;
  return { client: createCloudApiClient({ apiUrl, phoneNumberId, accessToken }), receivedBodies };
}

describe('the Cloud API client', () => {
  it.each([
    [{ phone: PHONE }, { to: PHONE }],
    [{ userId: 'NG.13491208655302741918' }, { recipient: 'NG.13491208655302741918' }],
  ])('addresses %j as %j', async (address, expectedDestination) => {
    const { client, receivedBodies } = await startCloudApi();

    await client.sendText(address, 'Ada jẹ gbèsè ₦3,000');

    expect(receivedBodies).toEqual([
      {
        messaging_product: 'whatsapp',
        ...expectedDestination,
        type: 'text',
        text: { body: 'Ada jẹ gbèsè ₦3,000' },
      },
    ]);
  });

  it("rejects with the status and Meta's error code", async () => {
    const { client } = await startCloudApi('expired-token');

    await expect(client.sendText({ phone: PHONE }, 'text')).rejects.toThrow(
      /status 401, error code 190$/,
    );
  });

  it('rejects with the status when the error is not JSON', async () => {
    const { client } = await startCloudApi(ACCESS_TOKEN, '1');

    await expect(client.sendText({ phone: PHONE }, 'text')).rejects.toThrow('status 404');
  });
});
