import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { buildPushRequest } from '../test/support/sync-builders';
import { createEmail, createTestServer } from '../test/support/test-server';

const rateLimits = { signInsPerHour: 2, searchesPerMinute: 2 };

let api;
afterEach(() => api.server.close());

const collectStatuses = async (count, sendRequest) => {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await sendRequest(index)).status);
  return statuses;
};

describe('rate limits', () => {
  const searchThroughProxy = (index) =>
    api.send('GET', '/geocode?q=a', { headers: { 'x-forwarded-for': `192.0.2.${index}` } });

  it.each([
    ['/auth/code', 204],
    ['/auth/verify', 401],
  ])('limits %s per IP address', async (url, status) => {
    api = await createTestServer({ options: { rateLimits } });
    const sendRequest = () => api.send('POST', url, { body: { email: createEmail(), code: '123456' } });
    expect(await collectStatuses(3, sendRequest)).toEqual([status, status, 429]);
  });

  it('limits signed-out searches, ignoring X-Forwarded-For by default', async () => {
    api = await createTestServer({ options: { rateLimits } });
    expect(await collectStatuses(3, searchThroughProxy)).toEqual([200, 200, 429]);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    api = await createTestServer({ options: { rateLimits, trustedProxies: ['127.0.0.1'] } });
    expect(await collectStatuses(3, searchThroughProxy)).toEqual([200, 200, 200]);
  });

  it('does not limit uploads', async () => {
    api = await createTestServer({ options: { rateLimits } });
    const { token } = await api.signIn();
    const upload = () => api.send('PUT', `/locations/${randomUUID()}`, { token, body: buildPushRequest() });
    expect(new Set(await collectStatuses(1100, upload))).toEqual(new Set([200]));
  });
});

describe('mail and logs', () => {
  const email = 'photographer@example.com';
  const requestCode = () => api.send('POST', '/auth/code', { body: { email } });
  const failingMailer = {
    sendSignInCode: async (address) => {
      throw Object.assign(new Error(`550 <${address}>\nrejected`), { code: 'EENVELOPE' });
    },
  };

  it('does not count undelivered codes against the hourly limit', async () => {
    api = await createTestServer({ dependencies: { mailer: failingMailer } });
    expect(new Set(await collectStatuses(7, requestCode))).toEqual(new Set([503]));
  });

  it('logs a mail failure by its code, without the address', async () => {
    api = await createTestServer({ dependencies: { mailer: failingMailer } });
    await requestCode();
    expect(api.logLines.join()).toContain('EENVELOPE');
    expect(api.logLines.join()).not.toContain(email);
  });

  it('logs routes without codes, tokens, addresses or search text', async () => {
    let code;
    api = await createTestServer({
      dependencies: { mailer: { sendSignInCode: async (_, value) => (code = value) } },
    });
    await requestCode();
    const { token } = (await api.send('POST', '/auth/verify', { body: { email, code } })).body;
    await api.send('GET', '/geocode?q=Matterhorn', { token });
    await api.send('GET', '/plan?name=Matterhorn');
    await api.send('POST', '/auth/code', {
      body: `{${email}`,
      headers: { 'content-type': 'application/json' },
    });
    expect(api.logLines.join()).toContain('/geocode');
    expect(api.logLines.join()).not.toMatch(new RegExp(`[^.\\d]${code}\\b|${token}|${email}|Matterhorn`));
  });
});

describe('web companion', () => {
  const PAGE = '<title>Ridgelight</title>';
  const SCRIPT = 'console.log(1);'.repeat(500);
  const SCRIPT_NAME = `index-${'a'.repeat(32)}.js`;
  const webDirectory = mkdtempSync(path.join(tmpdir(), 'ridgelight-web-'));
  const get = (url, headers) => api.server.inject({ url, headers });

  beforeAll(() => {
    writeFileSync(path.join(webDirectory, 'index.html'), PAGE);
    writeFileSync(path.join(webDirectory, SCRIPT_NAME), SCRIPT);
  });
  beforeEach(async () => (api = await createTestServer({ options: { webDirectory } })));
  afterAll(() => rmSync(webDirectory, { recursive: true }));

  it.each(['/', '/plan?lat=1&lon=2', '/locations', '/account'])(
    'serves the page for a navigation to %s',
    async (url) => {
      expect(await get(url, { accept: 'text/html' })).toMatchObject({
        statusCode: 200,
        body: PAGE,
        headers: { 'cache-control': 'no-cache' },
      });
    },
  );

  it('answers 404 for a missing script', async () => {
    expect((await get('/missing.js', { accept: '*/*' })).statusCode).toBe(404);
  });

  it('compresses a hashed script and lets browsers keep it', async () => {
    const response = await get(`/${SCRIPT_NAME}`, { 'accept-encoding': 'gzip' });
    expect(gunzipSync(response.rawPayload).toString()).toBe(SCRIPT);
    expect(response.headers['cache-control']).toContain('immutable');
  });

  it("serves Apple's association file as JSON", async () => {
    mkdirSync(path.join(webDirectory, '.well-known'));
    writeFileSync(path.join(webDirectory, '.well-known/apple-app-site-association'), '{}');

    const { headers } = await get('/.well-known/apple-app-site-association');

    expect(headers['content-type']).toContain('application/json');
  });

  it('forbids inline scripts, framing and content sniffing', async () => {
    const { headers } = await get('/');
    expect(headers['content-security-policy']).toMatch(
      /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
    );
    expect(headers['x-content-type-options']).toBe('nosniff');
  });

  it('grants no other origin access by default', async () => {
    expect((await get('/health', { origin: 'https://other.test' })).headers).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });
});
