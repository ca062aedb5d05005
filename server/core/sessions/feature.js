import { DAY } from '../../../rules/days.js';
import { forgetIdleSessions } from './tokens.js';

export const jobs = { 'sessions.forgetIdle': { everyMs: DAY, run: forgetIdleSessions } };
