import { countOf } from '../../platform/database/rows.js';
import { personVisibleTo } from './access.js';
import { departmentRoutes } from './departmentRoutes.js';
import { mailInvites } from './inviteMail.js';
import { peopleRoutes } from './routes.js';

export const routes = [...peopleRoutes, ...departmentRoutes];

export const jobs = { 'people.mailInvites': mailInvites };

export const subjects = { person: { table: 'employees', visibleTo: personVisibleTo } };

const withStatus = (status) => (ctx, viewer) =>
    countOf(ctx.db.selectFrom('employees').where(personVisibleTo(ctx, viewer)).where('status', '=', status));

export const figures = { activePeople: withStatus('active'), invitedPeople: withStatus('invited') };
