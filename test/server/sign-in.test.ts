import crypto from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { startMailInbox } from '../../scripts/server/mail-inbox';
import { queryDatabase } from '../../scripts/server/temporary-database';
import { generateCode } from '../../server/auth/secrets';
import { createSmtpMailer } from '../../server/mail/smtp-mailer';
import { createEmail, createTestServer } from '../support/test-server';
import { openPostgresRepositories } from './support/postgres';

let postgres, inbox, instances, email;

// Requests alternate between two instances, so every limit is shown to live in the database.
let requestCount = 0;
const send = (...request) => instances[requestCount++ % 2].send(...request);
const requestCode = (address = email) => send('POST', '/auth/code', { body: { email: address } });
const verify = (code, address = email) => send('POST', '/auth/verify', { body: { email: address, code } });
const advanceClock = (durationMs) => instances.forEach(({ clock }) => (clock.nowMs += durationMs));
const repeat = (count, request) => Promise.all(Array.from({ length: count }, () => request()));
const countStatus = (responses, status) => responses.filter((response) => response.status === status).length;
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const pull = (token) => send('GET', '/locations', { token });

const receiveCode = async () => {
  await requestCode();
  return inbox.readCode(email);
};
const signIn = async () => (await verify(await receiveCode())).body;
const failTwentyTimes = async () => {
  for (let index = 0; index < 4; index++) {
    const code = await receiveCode();
    await repeat(5, () => verify(getWrongCode(code)));
  }
};

beforeAll(async () => {
  [postgres, inbox] = [await openPostgresRepositories(), await startMailInbox()];
  const dependencies = {
    repositories: postgres.repositories,
    mailer: createSmtpMailer(inbox.url, 'sign-in@ridgelight.test'),
  };
  instances = [await createTestServer({ dependencies }), await createTestServer({ dependencies })];
});
beforeEach(() => (email = createEmail()));
afterEach(() => jest.restoreAllMocks());
afterAll(() =>
  Promise.all([...instances.map(({ server }) => server.close()), inbox.close(), postgres.close()]),
);

it('mails a code that is the only six-digit number in the text', async () => {
  expect(await requestCode()).toEqual({ status: 204, body: null });
  expect(inbox.messages.at(-1).body.match(/\d{6,}/g)).toEqual([expect.stringMatching(/^\d{6}$/)]);
});

it('pads a small random number with zeros', () => {
  jest.spyOn(crypto, 'randomInt').mockReturnValue(42);
  expect(generateCode()).toBe('000042');
});

it('exchanges the code for a token of 32 bytes that authorizes sync', async () => {
  const { token } = await signIn();
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect((await pull(token)).status).toBe(200);
});

it('accepts a code once, also from parallel requests', async () => {
  const code = await receiveCode();
  expect(countStatus(await repeat(8, () => verify(code)), 200)).toBe(1);
});

it('accepts only the latest code', async () => {
  jest.spyOn(crypto, 'randomInt').mockReturnValueOnce(1).mockReturnValueOnce(2);
  const [first, second] = [await receiveCode(), await receiveCode()];
  expect([(await verify(first)).status, (await verify(second)).status]).toEqual([401, 200]);
});

it.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('answers a code that is %i ms old with %i', async (ageMs, status) => {
  const code = await receiveCode();
  advanceClock(ageMs);
  expect((await verify(code)).status).toBe(status);
});

it.each([
  [4, 200],
  [5, 401],
])('answers the right code after %i parallel wrong ones with %i', async (wrongCount, status) => {
  const code = await receiveCode();
  await repeat(wrongCount, () => verify(getWrongCode(code)));
  expect((await verify(code)).status).toBe(status);
});

it('sends five codes an hour to one address', async () => {
  const responses = await repeat(8, requestCode);
  expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 3]);
  advanceClock(HOUR_MS);
  expect((await requestCode()).status).toBe(204);
});

it('locks an address for a day after 20 failures across codes', async () => {
  await failTwentyTimes();
  advanceClock(DAY_MS - 1);
  expect(await requestCode()).toMatchObject({ status: 429, body: { code: 'signInLocked' } });
  advanceClock(1);
  expect(await signIn()).toHaveProperty('token');
});

it('leaves existing tokens valid during a lockout', async () => {
  const { token } = await signIn();
  await failTwentyTimes();
  expect((await pull(token)).status).toBe(200);
});

it('trims and lowercases an address, and mails it with its dots and tag', async () => {
  await requestCode('  First.Last+Tag@Example.COM ');
  expect(inbox.messages.at(-1).recipients).toEqual(['first.last+tag@example.com']);
  expect(
    (await verify(inbox.readCode('first.last+tag@example.com'), 'FIRST.last+tag@example.com')).status,
  ).toBe(200);
});

it.each([
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'é@example.com',
  '\u212a@example.com',
  'A <a@example.com>',
  '',
  7,
])('refuses the address %j and mails nothing', async (address) => {
  const messageCount = inbox.messages.length;
  expect(await requestCode(address)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('email') },
  });
  expect(inbox.messages).toHaveLength(messageCount);
});

it('responds identically for known and unknown addresses', async () => {
  await signIn();
  const unknownEmail = createEmail();
  expect(await verify('123456', unknownEmail)).toEqual(await verify('123456'));
  expect(await requestCode(unknownEmail)).toEqual(await requestCode());
});

it('creates no account before verification', async () => {
  await requestCode();
  expect(await queryDatabase(postgres.url, 'SELECT email FROM accounts')).not.toContainEqual({ email });
});

it('stores neither a code nor a token', async () => {
  const { token } = await signIn();
  const code = await receiveCode();
  const rows = await queryDatabase(
    postgres.url,
    'SELECT s::text FROM sign_ins s UNION SELECT s::text FROM sessions s',
  );
  expect(JSON.stringify(rows)).not.toContain(token);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('expires a token after 180 days', async () => {
  const { token } = await signIn();
  advanceClock(180 * DAY_MS);
  expect((await pull(token)).status).toBe(401);
});

it('revokes only the token that signs out', async () => {
  const [phone, laptop] = [await signIn(), await signIn()];
  expect((await send('POST', '/auth/sign-out', { token: phone.token })).status).toBe(204);
  expect([(await pull(phone.token)).status, (await pull(laptop.token)).status]).toEqual([401, 200]);
});

it('revokes every token when the account is deleted', async () => {
  const [phone, laptop] = [await signIn(), await signIn()];
  expect((await send('DELETE', '/account', { token: phone.token })).status).toBe(204);
  expect((await pull(laptop.token)).status).toBe(401);
});
