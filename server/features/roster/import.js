import { inSteps, pagesOf } from '../../platform/database/steps.js';
import { invalid } from '../../platform/errors.js';
import { groupIdsOf } from '../../core/audiences/index.js';
import { audit } from '../../core/audit/index.js';
import { employeesOf, isBeyondToken, tellOfMany, tellOfRoster, unitNames } from '../../core/people/index.js';
import { WHOLE_COMPANY, can, FORMER_STATUSES } from '../../core/permissions/index.js';
import { rosterPlanner } from './plan.js';
import { readRoster, rememberChoices } from './reading/index.js';
import { reportOf } from './report.js';
import { saveChanges, saveLeavers, saveNewPeople } from './save.js';
import { newUnitsIn } from './units.js';
import { say } from './wording.js';

/** Maps a long list a piece at a time, so that other calls are answered meanwhile. */
async function inTurns(list, work, size) {
    const results = [];
    for await (const chunk of inSteps(list, size)) results.push(...(await work(chunk)));
    return results;
}

async function planOf(ctx, viewer, records, { changeRoles, confirmIds }) {
    const planner = rosterPlanner({
        viewerId: viewer.id,
        confirmIds,
        changeRoles: changeRoles && can(viewer, 'administer', WHOLE_COMPANY),
        isBeyond: (person) => isBeyondToken(viewer, person),
    });
    const groups = new Map((await unitNames(ctx, viewer, 'group')).map(({ id, name }) => [id, name]));
    const formerIds = [];
    for await (const page of pagesOf(employeesOf(ctx, viewer), { employeeNumber: 'string' }))
        for (const person of page) {
            planner.know({ ...person, groupNames: groupIdsOf(person).flatMap((id) => groups.get(id) ?? []) });
            if (FORMER_STATUSES.includes(person.status)) formerIds.push(person.id);
        }
    await inTurns(records, (some) => some.map(planner.survey));
    const steps = await inTurns(records, (some) =>
        some.map((record) => ({ record, ...planner.decide(record) })),
    );
    const { leavers, absent } = planner.leaving();
    return {
        steps,
        formerIds,
        leavers,
        // A file that could not be read says nothing of who is missing from it.
        absent: records.length > 0 ? absent : [],
        additions: steps.filter(({ entry }) => entry),
        updates: steps.filter(({ changes = {} }) => Object.keys(changes).length > 0),
    };
}

/** Only those whom the file gives a reason for. One who has gone already passes, so that a call can be repeated. */
function checkLeavers({ leavers, absent, formerIds }, ids) {
    const allowed = new Set([...leavers, ...absent].map(({ id }) => id).concat(formerIds));
    if (!ids.every((id) => allowed.has(id))) throw invalid(say.notLeaving());
}

const LEAVERS_A_TURN = 50;

/** Each turn commits by itself. An import that is cut short is finished by running it again. */
async function apply(ctx, viewer, plan, { choices, mailInvites, deactivateIds }) {
    const additions = await inTurns(plan.additions, (steps) =>
        saveNewPeople(ctx, viewer, steps, { mailInvites }),
    );
    await inTurns(plan.updates, (steps) => saveChanges(ctx, viewer, steps));
    const ended = await inTurns(deactivateIds, (ids) => saveLeavers(ctx, viewer, ids), LEAVERS_A_TURN);
    await ctx.transaction(async (tx) => {
        await rememberChoices(tx, viewer, choices);
        const added = additions.filter(({ id }) => id).length;
        const summary = say.imported({ added, updated: plan.updates.length });
        await audit(tx, viewer, { action: 'people.imported', summary });
        (plan.updates.length + ended.length > 0 ? tellOfMany : tellOfRoster)(tx, viewer);
    });
    return { additions, deactivated: ended.length };
}

export async function importRoster(ctx, viewer, input) {
    const { records, choices, ...reading } = await readRoster(ctx, viewer, input);
    if (reading.missing.length > 0 && !input.dryRun) throw invalid(say.missingColumns());
    const plan = await planOf(ctx, viewer, records, input);
    checkLeavers(plan, input.deactivateIds);
    const entries = [...plan.additions, ...plan.updates].map(({ entry, changes }) => entry ?? changes);
    const newUnits = {
        newSites: await newUnitsIn(ctx, viewer, 'site', entries),
        newDepartments: await newUnitsIn(ctx, viewer, 'department', entries),
        newGroups: await newUnitsIn(ctx, viewer, 'group', entries),
    };
    const saved = input.dryRun ? {} : await apply(ctx, viewer, plan, { ...input, choices });
    return { ...reading, ...newUnits, ...(await reportOf({ ...plan, ...saved }, viewer.language)) };
}
