import { phrases } from '../../../rules/wording.js';

export const say = phrases('worker', { tooComplex: 'This file is too complex to process.' });
