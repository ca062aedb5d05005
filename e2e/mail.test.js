import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openMailbox } from '../server/testing/mailbox.js';
import { browserSuite } from './support/suite.js';

const mailbox = await openMailbox();
const { hub, visit } = await browserSuite({ smtpUrl: mailbox.url, logLevel: 'silent' });
after(mailbox.close);

test('an admin learns that an invite was refused, and sends it again once the cause is mended', async () => {
    const { admin, invite } = await hub.company();
    const visitor = await visit(admin);
    await visitor.tab('HR');
    const email = 'rui@plant.example';
    mailbox.refuse(email, 554, { text: '5.7.1 Relay access denied' });
    await invite({ fullName: 'Rui Costa', email });

    await visitor.press('E-mail does not reach 1 person');
    await visitor.sees('554 5.7.1 Relay access denied');
    await visitor.press(/^Rui Costa/);
    await visitor.sees('Edit details');
    await visitor.sees(/^The mail server refused the e-mail/);
    await visitor.press('Back');

    mailbox.refuse(email);
    await visitor.press('Try again now');
    await visitor.sees('No e-mail has failed');
    assert.match((await mailbox.waitFor(email)).subject, /^Join /);
});
