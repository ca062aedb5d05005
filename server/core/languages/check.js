import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

/** Refuses a code that this server has no catalogue for. No code is no choice, and passes. */
export function checkLanguage({ languages }, code) {
    if (code && !languages.named(code))
        throw invalid(say.unknown({ codes: languages.all.map((one) => one.code) }));
}
