import { endRun, runsOf } from './letters/runs.js';

export const holdings = {
    // Any run may have a page for the person, and is soon made again.
    welcomeLetters: {
        async erase(tx, { person }) {
            for (const run of await runsOf(tx).where('companyId', '=', person.companyId).execute())
                await endRun(tx, run);
        },
    },
};
