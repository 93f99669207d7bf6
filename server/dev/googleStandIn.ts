import { Router } from 'express';
import { generateKeyPair, SignJWT } from 'jose';
import { z } from 'zod';
import { GOOGLE_ISSUER, type GoogleSignIn } from '../src/auth/google.js';
import { parseJsonBody } from '../src/middleware/parseBody.js';
import { parseInput } from '../src/validation.js';

const CLIENT_ID = 'jarabook-development';

const idTokenRequestSchema = z.object({
  login: z.string().min(1).max(255),
  nonce: z.string().optional(),
});

/** Issues ID tokens with a key of its own; the production code verifies them. */
export async function createGoogleStandIn() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const signIn: GoogleSignIn = { clientIds: [CLIENT_ID], getKey: () => publicKey };

  const router = Router().post(
    '/dev/google/id-token',
    parseJsonBody(),
    async (request, response) => {
      const { login, nonce } = parseInput(idTokenRequestSchema, request.body);
      const idToken = await new SignJWT({ nonce })
        .setProtectedHeader({ alg: 'RS256' })
        .setIssuer(GOOGLE_ISSUER)
        .setAudience(CLIENT_ID)
        .setSubject(login)
        .setExpirationTime('1h')
        .sign(privateKey);
      response.json({ idToken });
    },
  );

  return { signIn, router };
}
