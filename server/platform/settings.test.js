import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SETTINGS_HELP } from '../cli/settingsHelp.js';
import { readSettings, settingsWarnings } from './settings.js';

const S3 = {
    HR_HUB_S3_ENDPOINT: 'https://files.example.com',
    HR_HUB_S3_BUCKET: 'hr',
    HR_HUB_S3_ACCESS_KEY_ID: 'id',
    HR_HUB_S3_SECRET_ACCESS_KEY: 'secret',
};

test('a wrong setting is named, with what was expected', () => {
    const faults = {
        HR_HUB_DATABASE_URL: ['mysql://db', /postgres:\/\//],
        HR_HUB_PUBLIC_URL: ['https://example.com/hr', /remove the path/],
        HR_HUB_SMTP_URL: ['mail.example.com', /smtps:\/\//],
        HR_HUB_MAIL_FROM: ['HR', /hr@example\.com/],
        HR_HUB_TRUST_PROXY: ['true', /addresses of your proxies/],
        HR_HUB_S3_ENDPOINT: ['files', /https:\/\//],
        HR_HUB_LOG_LEVEL: ['loud', /"warn"/],
    };
    for (const [name, [value, fix]] of Object.entries(faults))
        assert.throws(
            () => readSettings({}, { [name]: value }),
            ({ message }) => message.startsWith(name) && fix.test(message),
        );
    assert.throws(
        () => readSettings({}, { HR_HUB_PUBLIC_URL: 'hr.example.com' }),
        /https:\/\/hr\.example\.com/,
    );
    assert.throws(() => readSettings({}, { ...S3, HR_HUB_S3_BUCKET: '' }), /also needs HR_HUB_S3_BUCKET\.$/);
});

test('a server in memory ignores the real database, store and mail server', () => {
    const real = { ...S3, HR_HUB_DATABASE_URL: 'postgres://db/hr', HR_HUB_SMTP_URL: 'smtp://mail' };
    const { data, databaseUrl, s3, smtpUrl } = readSettings({ memory: true }, real);
    assert.deepEqual([data, databaseUrl, s3, smtpUrl].filter(Boolean), []);
    assert.equal(readSettings({}, real).s3.bucket, 'hr');
});

test('the help lists only real settings, and an https address with no trusted proxy is warned of', () => {
    const listed = Object.fromEntries(SETTINGS_HELP.match(/HR_HUB_\w+/g).map((name) => [name, 'set']));
    assert.deepEqual(settingsWarnings({}, listed), []);
    assert.match(settingsWarnings({ publicUrl: 'https://hr.example.com' }, {})[0], /HR_HUB_TRUST_PROXY/);
});
