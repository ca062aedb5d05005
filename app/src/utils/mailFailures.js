import { t, worded } from '../i18n';

const TEXTS = worded(() => ({
    address: t('The mail server does not know this address. Correct it, and the e-mail goes again.'),
    refused: t('The mail server refused the e-mail. It will be tried again.'),
    deferred: t('The mail server put the e-mail off, as when a mailbox is full. It will be tried again.'),
    unreachable: t('The mail server cannot be reached. E-mails wait until it is back.'),
    insecure: t('The mail server offers no trusted encryption. E-mails wait until it does.'),
    sign_in: t('The mail server refused HR Hub’s sign-in. E-mails wait until that is corrected.'),
    sender: t('The mail server refused HR Hub’s sender address. E-mails wait until that is corrected.'),
    throttled: t('The mail server asked for a slower pace. E-mails are going out a few at a time.'),
}));

/** Why an e-mail has not gone, from the server's `mailFailure`. */
export const mailFailureText = (failure) => TEXTS[failure];
