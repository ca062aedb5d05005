import { phrases } from '../../../rules/wording.js';

export const say = phrases('letter', {
    greeting: 'Hello {name},',
    openLink: 'Open it in HR Hub: {link}',
    openApp: 'Open the HR Hub app to read it.',
    notJoined: 'You have not signed in yet. Use your invite code, or ask HR for a new one.',
});
