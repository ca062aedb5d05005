import { prepared } from '../../platform/database/prepared.js';
import { forbidden, unauthenticated } from '../../platform/errors.js';
import { groupIdsOf, joinedGroupIds } from '../audiences/index.js';
import { say } from './wording.js';

export const deactivated = () => forbidden(say.deactivated(), 'deactivated');
export const signedOut = () => unauthenticated(say.signedOut());

const sessionRows = prepared(({ db }, $) =>
    db
        .selectFrom('sessions')
        .leftJoin('employees', 'employees.id', 'sessions.employeeId')
        .innerJoin('companies', 'companies.id', 'sessions.companyId')
        .select(['sessions.companyId', 'employeeId', 'kioskId', 'ended', 'status'])
        .select(['role', 'grants', 'departmentId', 'siteId'])
        .select(['employees.language', 'deviceLanguage', 'companies.language as companyLanguage'])
        .select(joinedGroupIds)
        .where('sessions.id', '=', $.sessionId),
);

/**
 * A viewer is who a session is right now: `{ id, companyId, sessionId, role, grants, departmentId, siteId, groupIds }`.
 * It reads `language`, which the codes `chosenLanguage` and `deviceLanguage` decide.
 * A kiosk has its own id and the role `kiosk`, and someone who has left has the role `leaver`.
 * Nothing is cached, so a move, a lost right or a deactivation holds
 * from the next call on.
 */
export async function viewerOfSession(ctx, sessionId) {
    const [session] = await sessionRows(ctx, { sessionId });
    if (session?.status === 'deactivated') throw deactivated();
    if (!session || session.ended) throw signedOut();
    const { companyId, employeeId, kioskId, role, grants, departmentId, siteId } = session;
    return {
        id: employeeId ?? kioskId,
        companyId,
        sessionId,
        role: session.status === 'left' ? 'leaver' : (role ?? 'kiosk'),
        grants,
        departmentId,
        siteId,
        groupIds: groupIdsOf(session),
        language: ctx.languages.of(session, { language: session.companyLanguage }),
        chosenLanguage: session.language,
        deviceLanguage: session.deviceLanguage,
    };
}

export async function viewerOfToken(ctx, accessToken) {
    const token = ctx.keys.unseal('access', accessToken);
    if (!token) throw signedOut();
    if (token.expiresMs <= ctx.nowMs()) throw unauthenticated(say.expired(), 'token_expired');
    return viewerOfSession(ctx, token.value);
}
