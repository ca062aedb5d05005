import { checkAnswers, remarkOnAnswers } from './answers.js';
import { forgetTries, reportMisses } from './misses.js';
import { planQuestions } from './plan.js';

export const postHooks = { plan: planQuestions, saved: forgetTries };

export const confirmHooks = { check: checkAnswers, report: reportMisses, remark: remarkOnAnswers };
