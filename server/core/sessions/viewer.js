import { prepared } from '../../platform/database/prepared.js';
import { unauthenticated } from '../../platform/errors.js';
import { groupIdsOf, joinedGroupIds } from '../audiences/index.js';
import { hasRights } from '../permissions/index.js';
import { viewerOfApiTokenId } from './apiTokens.js';
import { deactivated, signedOut } from './refusals.js';
import { say } from './wording.js';

const sessionRows = prepared(({ db }, $) =>
    db
        .selectFrom('sessions')
        .leftJoin('employees', 'employees.id', 'sessions.employeeId')
        .innerJoin('companies', 'companies.id', 'sessions.companyId')
        .select(['sessions.companyId', 'employeeId', 'kioskId', 'ended', 'status'])
        .select(['role', 'grants', 'departmentId', 'siteId', 'secondFactorAt', 'secondFactorRequiredAt'])
        .select(['employees.language', 'deviceLanguage', 'companies.language as companyLanguage'])
        .select(joinedGroupIds)
        .where('sessions.id', '=', $.sessionId),
);

function rightsOf(session) {
    const { status, role, grants, secondFactorAt, secondFactorRequiredAt } = session;
    if (!role) return { role: 'kiosk', grants: null };
    if (status === 'left') return { role: 'leaver', grants: null };
    if (secondFactorRequiredAt && !secondFactorAt && hasRights(session))
        return { role: 'enrolling', grants: null };
    return { role, grants };
}

/**
 * A viewer is who a session is right now: `{ id, companyId, sessionId, role, grants, departmentId, siteId, groupIds }`.
 * It reads `language`, which the codes `chosenLanguage` and `deviceLanguage` decide.
 * Beside a company's roles there are `kiosk`, which has its own id; `leaver`; `enrolling`, who must first set up a
 * second factor; and `token` (see apiTokens.js).
 * Nothing is cached, so a move, a lost right or a deactivation holds from the next call on.
 */
export async function viewerOfSession(ctx, sessionId) {
    const [session] = await sessionRows(ctx, { sessionId });
    if (!session) return viewerOfApiTokenId(ctx, sessionId);
    if (session.status === 'deactivated') throw deactivated();
    if (session.ended) throw signedOut();
    const { companyId, employeeId, kioskId, departmentId, siteId } = session;
    return {
        id: employeeId ?? kioskId,
        companyId,
        sessionId,
        ...rightsOf(session),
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
