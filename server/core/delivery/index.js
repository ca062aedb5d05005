export { mailFailure, mailFailureSchema, mailIsFailing } from './failures.js';
export { queueLetters, retryLetters } from './letters.js';
export { noticeSchema, queuePush, wordNotices } from './push.js';
