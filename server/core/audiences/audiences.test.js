import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { belongsTo, holdsOver, holdsOverAll, openOrganisation } from '../../testing/organisation.js';
import { suiteHub } from '../../testing/suite.js';
import { can, holdersOf, ownerInScope, placeOf } from '../permissions/index.js';
import { viewerOfToken } from '../sessions/index.js';
import {
    addressTest,
    addresseesOf,
    audienceAndHolders,
    audienceInScope,
    audienceIncludes,
    loadAudience,
    memberTest,
    peopleIn,
    saveAudience,
} from './index.js';

const hub = await suiteHub();
const { ctx } = hub;
const { company, people, places, grants, audiences } = await openOrganisation(hub, 4);
const { admin } = company;

/** What a `where` argument says of a row whose `id` column holds this. */
async function holdsFor(id, where) {
    const row = ctx.db.selectNoFrom((eb) => eb.cast(eb.val(id), 'text').as('id')).as('tested');
    return (await ctx.db.selectFrom(row).select('id').where(where).execute()).length > 0;
}

async function arrange(lives) {
    for (const [at, [place, granted]] of lives.entries()) {
        await admin.patch(`/people/${people[at].id}`, place);
        await company.grant(people[at], ...granted);
    }
    return Promise.all(people.map((person) => viewerOfToken(ctx, person.token())));
}

async function checkAudience(audience, viewers, cast) {
    const id = await ctx.transaction((tx) => saveAudience(tx, audience));
    assert.deepEqual(await loadAudience(ctx, id), audience);
    const members = await peopleIn(ctx, company.id, audience).select('id').execute();
    const address = await audienceAndHolders(ctx, id, 'announce');
    const addressees = await addresseesOf(ctx, company.id, address);
    for (const [at, viewer] of viewers.entries()) {
        const isMember = belongsTo(audience, cast[at]);
        const manages = holdsOverAll(cast[at], 'announce', audience, cast);
        assert.equal(memberTest(audience)(viewer), isMember);
        assert.equal(
            members.some((member) => member.id === viewer.id),
            isMember,
        );
        assert.equal(await holdsFor(id, audienceIncludes('tested.id', viewer)), isMember);
        assert.equal(can(viewer, 'announce', address.over), manages);
        assert.equal(await holdsFor(id, audienceInScope(viewer, 'announce', 'tested.id')), manages);
        assert.equal(addressTest(address)(viewer), isMember || manages);
        assert.equal(addressees.includes(viewer.id), isMember || manages);
    }
}

async function checkRightsOver(person, viewers, cast) {
    const holders = await holdersOf(ctx, company.id, 'announce', placeOf(person));
    for (const [at, viewer] of viewers.entries()) {
        const holds = holdsOver(cast[at], 'announce', person);
        assert.equal(
            holders.some(({ id }) => id === viewer.id),
            holds,
        );
        assert.equal(await holdsFor(person.id, ownerInScope(viewer, 'announce', 'tested.id')), holds);
    }
}

test('JavaScript, SQL and the plain rule agree on who is in an audience and who holds a right over it', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(places, grants('announce', 'payslips')), { minLength: 4, maxLength: 4 }),
            fc.array(audiences, { minLength: 6, maxLength: 6 }),
            async (lives, tried) => {
                const viewers = await arrange(lives);
                const cast = lives.map(([place, granted], at) => ({
                    id: people[at].id,
                    ...place,
                    grants: granted,
                }));
                for (const audience of tried) await checkAudience(audience, viewers, cast);
                for (const person of cast) await checkRightsOver(person, viewers, cast);
            },
        ),
        { seed: 14, numRuns: 40 },
    ));

test('a right that is misspelt or an audience that is not stored is an error, never everyone', async () => {
    assert.throws(() => can({ role: 'admin' }, 'anounce', []), /not a permission/);
    await assert.rejects(loadAudience(ctx, 'absent'), /not stored/);
});
