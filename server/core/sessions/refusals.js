import { forbidden, unauthenticated } from '../../platform/errors.js';
import { say } from './wording.js';

export const deactivated = () => forbidden(say.deactivated(), 'deactivated');
export const signedOut = () => unauthenticated(say.signedOut());

const REFUSALS = {
    leaver: () => forbidden(say.left(), 'left'),
    enrolling: () => forbidden(say.secondFactorRequired(), 'second_factor_required'),
    token: () => forbidden(say.notForTokens()),
};

/** The refusal of a call that is closed to this kind of viewer. */
export const wrongRole = (viewer) => REFUSALS[viewer?.role]?.() ?? forbidden(say.wrongRole());
