import { apiTokenRoutes, tokenNames } from './apiTokens.js';
import { deviceRoutes } from './deviceRoutes.js';
import { factorResetLetter } from './enrolment.js';
import { mailReset, resetLetter } from './forgotten.js';
import { accountRoutes } from './routes.js';
import { secondFactorRoutes } from './secondFactorRoutes.js';

export { holdings } from './holdings.js';

export const routes = [...accountRoutes, ...secondFactorRoutes, ...deviceRoutes, ...apiTokenRoutes];

export const jobs = { 'accounts.mailReset': mailReset };

export const letters = { reset: resetLetter, secondFactorReset: factorResetLetter };

export const lookups = { token: tokenNames };

export const subjects = {
    company: {
        table: 'companies',
        visibleTo: (ctx, viewer) => (eb) => eb('companies.id', '=', viewer.companyId),
    },
};
