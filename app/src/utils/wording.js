import { numberLabel } from '../../../rules/text';
import { ENGLISH } from '../../../rules/wording';

/** A phrase that rules/ declares, in words. All others reach the app already worded by the server. */
export const word = ({ code, params }) =>
    ENGLISH[code].replace(/\{(\w+)(, number)?\}/g, (_, name, isNumber) =>
        isNumber ? numberLabel(params[name]) : params[name],
    );
