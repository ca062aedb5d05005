import { phrases } from '../../../rules/wording.js';

export const say = phrases('system', {
    disk: "{state, select, full {The server's disk is full} other {The server's disk is nearly full}}",
    makeRoom: 'Ask whoever runs the server to make room. Uploads are refused while it is full.',
});
