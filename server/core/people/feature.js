import { MINUTE } from '../../../rules/days.js';
import { countOf } from '../../platform/database/rows.js';
import { namesIn } from '../../platform/lookups.js';
import { inScope } from '../permissions/index.js';
import { personVisibleTo } from './access.js';
import { namesOfPeople } from './holdings.js';
import { audienceRoutes } from './audienceRoutes.js';
import { inviteLetter } from './inviteLetter.js';
import { seeLeaversOff } from './leaving.js';
import { peopleRoutes } from './routes.js';
import { unitRoutes } from './unitRoutes.js';

export const routes = [...peopleRoutes, ...unitRoutes, ...audienceRoutes];

export const jobs = { 'people.leaving': { everyMs: MINUTE, run: seeLeaversOff } };

export const letters = { invite: inviteLetter };

export const lookups = {
    person: namesOfPeople,
    department: namesIn('departments', 'name'),
    site: namesIn('sites', 'name'),
    group: namesIn('groups', 'name'),
};

export const subjects = { person: { table: 'employees', visibleTo: personVisibleTo } };

const withStatus = (status) => ({
    access: 'directory',
    count: (ctx, viewer) =>
        countOf(
            ctx.db
                .selectFrom('employees')
                .where(personVisibleTo(ctx, viewer))
                .where(inScope(viewer, 'directory'))
                .where('status', '=', status),
        ),
});

export const figures = { activePeople: withStatus('active'), invitedPeople: withStatus('invited') };

export { holdings } from './holdings.js';
