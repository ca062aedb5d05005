const TEXTS = {
    address: 'The mail server does not know this address. Correct it, and the e-mail goes again.',
    refused: 'The mail server refused the e-mail. It will be tried again.',
    deferred: 'The mail server put the e-mail off, as when a mailbox is full. It will be tried again.',
    unreachable: 'The mail server cannot be reached. E-mails wait until it is back.',
    insecure: 'The mail server offers no trusted encryption. E-mails wait until it does.',
    sign_in: 'The mail server refused HR Hub’s sign-in. E-mails wait until that is corrected.',
    sender: 'The mail server refused HR Hub’s sender address. E-mails wait until that is corrected.',
    throttled: 'The mail server asked for a slower pace. E-mails are going out a few at a time.',
};

/** Why an e-mail has not gone, from the server's `mailFailure`. */
export const mailFailureText = (failure) => TEXTS[failure];
