import { randomUUID } from 'node:crypto';
import { accessTokenOf, startSession, viewerOfToken } from '../../core/sessions/index.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { hashPassword } from '../../features/accounts/index.js';
import { HOLDERS, HOLDERS_INSIDE, MEMBERS, thingsOf } from './things.js';

export const CALLERS = [...MEMBERS, 'kiosk', 'deactivated', 'signedOut', 'outsider'];
export const PIN = '135790';

const TRACEABLE = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|secret[0-9a-f]{16}/g;

/**
 * Two companies, and the callers of the access matrix. Things are made in three places: `own` for the
 * owner, `apart` for a bystander in the same company, and `abroad` in the outsider's company.
 */
export async function openWorld(hub) {
    const secrets = new Map();
    const passwordHash = await hashPassword(SAMPLE_PASSWORD);
    const sessionOf = (token) => hub.ctx.keys.unseal('access', token).value;
    const signIn = async ({ id: employeeId }, { id: companyId }) =>
        (await hub.ctx.transaction((tx) => startSession(tx, { companyId, employeeId }))).accessToken;

    /** Gives a person a sign-in that `mend` can replace after a call has ended it. */
    const mendings = [];
    async function lasting(person, newToken) {
        let sessionId = sessionOf(await newToken());
        const client = hub.withToken(() => accessTokenOf(hub.ctx, sessionId));
        const renew = async () => (sessionId = sessionOf(await newToken()));
        mendings.push(() => viewerOfToken(hub.ctx, client.token()).catch(renew));
        return { ...person, ...client };
    }

    async function found() {
        const company = await hub.company();
        const [founder, hireAny] = [company.admin, company.hire];
        const admin = await lasting(founder, () => signIn(founder, company));
        const hire = async (role) => {
            const [department, site] = [
                await company.department(randomUUID()),
                await company.site(randomUUID()),
            ];
            const person = await hireAny({ role, departmentId: department.id, siteId: site.id });
            return lasting(person, () => signIn(person, company));
        };
        const pairKiosk = async (label) => {
            const kiosk = { id: randomUUID(), label, pin: PIN };
            return {
                ...(await hub.withToken(await signIn(founder, company)).post('/kiosks', kiosk)),
                ...kiosk,
            };
        };
        // Making things takes a sign-in of the admin's that no call under test can end.
        mendings.push(() =>
            hub.ctx.transaction(({ db }) =>
                db
                    .updateTable('sessions')
                    .set({ ended: false })
                    .where('id', '=', sessionOf(founder.token()))
                    .execute(),
            ),
        );
        return { hub, company, admin, hire, pairKiosk, hr: await hire('hr'), owner: await hire('employee') };
    }

    function place(people, whoSees) {
        const keep = (text, seenBy) => secrets.set(text, whoSees(seenBy)) && text;
        return { ...people, ...thingsOf(people, keep) };
    }

    const [home, away] = [await found(), await found()];
    const deactivated = await home.company.hire({ role: 'hr' });
    await home.admin.post(`/people/${deactivated.id}/deactivate`);
    for (const id of [away.company.id, away.owner.id, away.hr.id, away.owner.departmentId])
        secrets.set(id, ['outsider']);
    // What a holder over others sees too hangs on no owner.
    const needsOwner = (name, seenBy) =>
        name === 'owner' || (HOLDERS_INSIDE.includes(name) && !seenBy.includes(name.replace(/In$/, 'Out')));
    const withoutOwner = (seenBy) =>
        HOLDERS.every((name) => seenBy.includes(name))
            ? seenBy
            : seenBy.filter((name) => !needsOwner(name, seenBy));

    async function holder(name) {
        const person = await home.hire('employee');
        const permission = name.replace(/In$|Out$/, '');
        const { siteId, departmentId } = HOLDERS_INSIDE.includes(name) ? home.owner : person;
        const scopes = [{ siteIds: [siteId] }, { deptIds: [departmentId] }];
        const { grants } = await home.company.grant(
            person,
            ...scopes.map((scope) => ({ permission, ...scope })),
        );
        return [name, { ...person, grants }];
    }
    const holders = [];
    for (const name of HOLDERS) holders.push(await holder(name));

    return {
        hub,
        secrets,
        callers: {
            owner: home.owner,
            colleague: await home.hire('employee'),
            ...Object.fromEntries(holders),
            hr: home.hr,
            admin: home.admin,
            kiosk: await lasting({}, async () => (await home.pairKiosk('Lobby')).accessToken),
            deactivated,
            signedOut: hub.anonymous,
            outsider: away.admin,
        },
        own: place(home, (seenBy) => seenBy),
        apart: place({ ...home, owner: await home.hire('employee') }, withoutOwner),
        abroad: place(away, () => ['outsider']),
        /** Gives the callers back the sample password, and no second factor. */
        async mendCredentials() {
            const ids = Object.values(this.callers).flatMap(({ id }) => id ?? []);
            await hub.ctx.transaction(async ({ db }) => {
                await db.deleteFrom('secondFactors').where('employeeId', 'in', ids).execute();
                await db
                    .updateTable('employees')
                    .set({ passwordHash, secondFactorAt: null })
                    .where('id', 'in', ids)
                    .execute();
            });
        },
        mend: () => Promise.all(mendings.map((mend) => mend())),
        /** The ids and texts in `shown` that are not the caller's to see, but for those that they `sent`. */
        leaksIn: (shown, caller, sent = '') =>
            (shown.match(TRACEABLE) ?? []).filter(
                (text) => secrets.has(text) && !secrets.get(text).includes(caller) && !sent.includes(text),
            ),
    };
}
