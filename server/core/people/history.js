import { isDeepStrictEqual } from 'node:util';
import { lookUp } from '../../../rules/wording.js';
import { auditEach } from '../audit/index.js';
import { say } from './wording.js';

const lineAbout = ({ id }, action, phrase, params) => ({
    action: `person.${action}`,
    subjectId: id,
    summary: phrase({ name: lookUp('person', id), ...params }),
});

/** Records one thing that was done to a person. `phrase` gets their `name` beside `params`. */
export const auditPerson = (tx, actor, person, action, phrase, params) =>
    auditEach(tx, actor, [lineAbout(person, action, phrase, params)]);

export const auditInvites = (tx, actor, people) =>
    auditEach(
        tx,
        actor,
        people.map(({ id, role }) => lineAbout({ id }, 'invited', say.invited, { role })),
    );

const unitOf = (kind) => (id) => (id ? lookUp(kind, id) : say.noUnit());

const dayOf = (day) => (day ? say.day({ day }) : say.noUnit());

function grantOf({ permission, siteIds, deptIds }) {
    const scope = [siteIds && 'sites', deptIds && 'departments'].filter(Boolean).join('_') || 'company';
    const [sites, departments] = [siteIds?.map(unitOf('site')), deptIds?.map(unitOf('department'))];
    return say.grant({ right: say.right({ permission }), scope, sites, departments });
}

/** The columns whose changes are recorded: the action, its phrase, and how a value is told. */
const RECORDED = {
    fullName: ['name', say.renamed],
    employeeNumber: ['number', say.numberChanged],
    email: ['email', say.emailChanged, (email) => email ?? say.noUnit()],
    leavingDay: ['leavingDay', say.leavingDayChanged, dayOf],
    filesUntilDay: ['filesUntilDay', say.filesDayChanged, dayOf],
    role: ['role', say.roleChanged, (role) => say.role({ role })],
    departmentId: ['department', say.departmentChanged, unitOf('department')],
    siteId: ['site', say.siteChanged, unitOf('site')],
    grants: ['grants', say.grantsChanged, (grants) => grants?.map(grantOf) ?? say.noUnit()],
};

/** Records what differs in each `[before, after]` pair of a person's rows. */
export function auditChanges(tx, actor, pairs) {
    const linesOf = ([before, after]) =>
        Object.entries(RECORDED)
            .filter(([column]) => !isDeepStrictEqual(before[column] ?? null, after[column] ?? null))
            .map(([column, [action, phrase, told = String]]) =>
                lineAbout(before, action, phrase, { from: told(before[column]), to: told(after[column]) }),
            );
    return auditEach(tx, actor, pairs.flatMap(linesOf));
}
