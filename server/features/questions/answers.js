import { conflict, invalid } from '../../platform/errors.js';
import { countFirstTry } from './misses.js';
import { questionsOf } from './plan.js';
import { say } from './wording.js';

/** The confirmations' `check` hook. The record says that questions were answered, and nothing of earlier tries. */
export async function checkAnswers(tx, { viewer, subject, body: { version, choices = [] } }) {
    const questions = await questionsOf(tx, subject);
    if (!questions) return undefined;
    // An edit that asks no one again may still have changed the questions.
    if (version !== subject.version) throw conflict(say.changed(), 'version_outdated');
    if (choices.length !== questions.length) throw invalid(say.unanswered(), 'questions_unanswered');

    const misses = questions.map(({ right }, at) => choices[at] !== right);
    await countFirstTry(tx, viewer, subject, misses);
    const numbers = misses.flatMap((isMissed, at) => (isMissed ? String(at + 1) : []));
    if (numbers.length === 0) return { questions: questions.length };
    return { refusal: invalid(say.wrong({ count: numbers.length, numbers }), 'wrong_answers') };
}

export const remarkOnAnswers = ({ details: { questions } }) =>
    questions && say.answered({ count: questions });
