import { EVERYONE } from '../../../rules/audiences.js';
import { saveAudience } from '../audiences/index.js';
import { saveSubject } from './tracking.js';

export { pauseSubject as stopReach } from './withdrawal.js';

export async function trackReach(tx, given) {
    const { id, audienceDeptIds: deptIds = null, requiresAck, ackDueDay, ackVersion, version } = given;
    const audienceId = given.audienceId ?? (await saveAudience(tx, { ...EVERYONE, deptIds }));
    const fileIds = given.fileId ? [given.fileId] : (given.files ?? []).map(({ fileId }) => fileId);
    await saveSubject(
        tx,
        {
            ...given,
            audienceId: deptIds
                ? await saveAudience(tx, { ...EVERYONE, deptIds })
                : 'audienceDeptIds' in given
                  ? null
                  : audienceId,
            fileIds,
            isOut: true,
        },
        {
            requiresAck,
            ackDueDay: requiresAck ? ackDueDay : null,
            askAgain: ackVersion === version,
            isQuiet: true,
        },
    );
    if (requiresAck && tx.mail) await tx.enqueue('reach.ask', { subjectId: id });
}
