import { readServerConfig } from './config';

const VALID = {
  DATABASE_URL: 'postgres://app:password@db.test/ridgelight',
  SMTP_URL: 'smtps://app:password@mail.test:465',
  MAIL_FROM: 'Ridgelight <sign-in@ridgelight.test>',
  AUTH_SECRET: 'x'.repeat(32),
};

it('names every missing setting in one error', () => {
  expect(() => readServerConfig({})).toThrow(/DATABASE_URL.*\n.*SMTP_URL.*\n.*MAIL_FROM.*\n.*AUTH_SECRET/);
});

it.each([
  ['DATABASE_URL', 'mysql://app:password@db.test'],
  ['SMTP_URL', 'https://app:password@mail.test'],
  ['AUTH_SECRET', 'password'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['GEONAMES_FILE', 'missing.txt'],
])('refuses an invalid %s without printing its value', (name, value) => {
  const readConfig = () => readServerConfig({ ...VALID, [name]: value });
  expect(readConfig).toThrow(name);
  expect(readConfig).not.toThrow(value);
});

it('treats an empty variable as unset', () => {
  expect(readServerConfig({ ...VALID, PORT: '' }).PORT).toBe(3000);
});

it('splits a list of proxies', () => {
  expect(readServerConfig({ ...VALID, TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).TRUSTED_PROXIES).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});
