import { describe, expect, it } from 'vitest';

import { readSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://cobbletale@db.example.com/cobbletale',
  PORT: '4000',
  PUBLIC_URL: 'https://walks.example.com',
  MEDIA_DIR: '/srv/media',
  SMTP_URL: 'smtps://mailer:secret@mail.example.com',
  MAIL_FROM: 'Cobbletale <hello@example.com>',
};

describe('readSettings', () => {
  it('names every missing variable at once', () => {
    const causes = Object.keys(ENVIRONMENT).map((name) => `  ${name}: is not set`);
    expect(() => readSettings({})).toThrow(causes.join('\n'));
  });

  it('normalises the case, spaces and trailing slash of PUBLIC_URL', () => {
    const { publicUrl } = readSettings({
      ...ENVIRONMENT,
      PUBLIC_URL: ' https://Walks.Example.com/ ',
    });
    expect(publicUrl).toBe('https://walks.example.com');
  });

  it('treats an empty optional variable as unset', () => {
    expect(readSettings({ ...ENVIRONMENT, HOST: '', IOS_APP_ID: ' ' })).toEqual(
      readSettings(ENVIRONMENT),
    );
  });

  it.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'walks.example.com'],
    ['PUBLIC_URL', 'https://example.com/api'],
    ['DATABASE_URL', 'mysql://example.com/cobbletale'],
    ['SMTP_URL', 'mail.example.com:25'],
    ['TRUST_PROXY', 'true'],
    ['ANDROID_CERT_SHA256', 'AB:CD'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: must`);
  });
});
