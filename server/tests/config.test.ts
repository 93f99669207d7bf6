import { describe, expect, it } from 'vitest';
import { MINIMAL_PRODUCTION_ENVIRONMENT } from '../dev/serverProcess.js';
import { loadProductionConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  ...MINIMAL_PRODUCTION_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/jarabook',
};

function loadConfig(variables: NodeJS.ProcessEnv) {
  return loadProductionConfig({ ...REQUIRED_VARIABLES, ...variables });
}

describe('loadProductionConfig', () => {
  it('defaults to loopback, Nigeria and disk, without Google or WhatsApp', () => {
    expect(loadConfig({})).toMatchObject({
      core: { listen: { host: '127.0.0.1', port: 3000 }, smsCountries: ['NG'] },
      media: { kind: 'disk' },
      googleClientIds: [],
      whatsApp: null,
    });
  });

  it('limits the total of SMS by default', () => {
    expect(loadConfig({}).core.smsHourlyLimit).toBe(1000);
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
    expect(() => loadConfig({ [name]: '' })).toThrow(`${name}: not set`);
  });

  it.each([
    ['TOKEN_SECRET', 'short'],
    ['DATABASE_URL', 'mysql://localhost/jarabook'],
    ['PORT', '70000'],
    ['TRUST_PROXY_HOPS', 'true'],
    ['SMS_COUNTRIES', 'Nigeria'],
    ['SMS_HOURLY_LIMIT', '0'],
    ['KANNEL_URL', 'localhost'],
    ['KANNEL_URL', 'http://user:password@localhost/cgi-bin/sendsms'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadConfig({ [name]: value })).toThrow(`${name}: `);
  });

  it.each([
    [{ S3_BUCKET: 'media' }, 'S3_ACCESS_KEY_ID'],
    [{ WHATSAPP_ACCESS_TOKEN: 'token' }, 'WHATSAPP_APP_SECRET'],
  ])('refuses %j without %s', (variables, missingName) => {
    expect(() => loadConfig(variables)).toThrow(`${missingName}: not set`);
  });

  it('reads a list in any case and spacing', () => {
    expect(loadConfig({ SMS_COUNTRIES: 'ng, GH,' }).core.smsCountries).toEqual(['NG', 'GH']);
  });
});
