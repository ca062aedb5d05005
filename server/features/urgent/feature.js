import { isManagedBy, postVisibleTo } from '../feed/index.js';
import { composeAllClear, mailAllClear } from './allClear.js';
import { checkAnswer, forgetAnswers, takeAnswer } from './answers.js';
import { reportAnswers } from './board.js';
import { tellOfUrgency } from './inForce.js';
import { planUrgency } from './plan.js';

export { holdings } from './holdings.js';
export { routes } from './routes.js';

// A call for help hangs on the board, which only the notice's managers see.
const boardVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([postVisibleTo(ctx, viewer)(eb), isManagedBy(viewer)(eb)]);

export const subjects = { rollCall: { table: 'posts', visibleTo: boardVisibleTo } };

export const postHooks = { plan: planUrgency, saved: tellOfUrgency, erased: forgetAnswers };

export const confirmHooks = { check: checkAnswer, saved: takeAnswer, report: reportAnswers };

export const letters = { allClear: composeAllClear };

export const jobs = { 'urgent.mailAllClear': mailAllClear };
