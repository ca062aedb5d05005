import { phrases } from '../../../rules/wording.js';

export const say = phrases('thread', { tooComplex: 'This file is too complex to process.' });
