import { DAY } from '../../../rules/days.js';
import { countUnreached } from './failures.js';
import { forgetOldLetters, retryLetters } from './letters.js';
import { resumeMail, sendMail } from './mail.js';
import { sendPush } from './push.js';

export { routes } from './routes.js';

export const jobs = {
    'delivery.mail': sendMail,
    'delivery.push': sendPush,
    'delivery.forget': { everyMs: DAY, run: forgetOldLetters },
};

export const figures = { mailFailures: { access: 'people', count: countUnreached } };

// A setting is corrected by starting again, and whatever it held up goes then.
export const attach = (app, ctx) =>
    app.addHook('onReady', () =>
        ctx.transaction(async (tx) => {
            await resumeMail(tx);
            await retryLetters(tx, (eb) => eb('failure', '!=', 'address'));
        }),
    );
