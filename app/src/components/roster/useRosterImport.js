import { useState } from 'react';
import { pickFiles } from '../../platform/pickFiles';
import { uploadFile } from '../../services/files.service';
import { previewRoster, useImportRosterMutation } from '../../services/roster.service';

const FIRST_CHOICES = { mailInvites: true, changeRoles: false, confirmIds: [], deactivateIds: [] };

/** The ticks and the yes that HR gave hold only for those whom a new preview still lists. */
function stillMeant({ deactivateIds, ...choices }, report, before) {
    const listed = new Set([...report.leavers, ...report.absent].map(({ id }) => id));
    return {
        ...choices,
        deactivateIds: deactivateIds.filter((id) => listed.has(id)),
        changeRoles: choices.changeRoles && JSON.stringify(report.rights) === JSON.stringify(before.rights),
    };
}

/** An import from choosing a file, through its previews, to saving it. A step that fails leaves the one before showing. */
export function useRosterImport() {
    const [importRoster] = useImportRosterMutation();
    const [state, setState] = useState({ choices: FIRST_CHOICES });
    const { file, report, choices, isBusy } = state;

    function advance(work) {
        if (isBusy) return;
        setState({ ...state, error: null, isBusy: true });
        work().then(
            (next) => setState({ file, choices, ...next }),
            (error) => setState({ ...state, error }),
        );
    }
    async function preview(shown, given) {
        const next = await previewRoster({ ...given, fileId: shown.id, deactivateIds: [] });
        return { file: shown, report: next, choices: stillMeant(given, next, report) };
    }
    const open = async (picked) => preview(await uploadFile(picked, 'import'), FIRST_CHOICES);
    return {
        ...state,
        choose: () =>
            pickFiles({ kinds: ['table'] }).then(
                ([picked]) => picked && advance(() => open(picked)),
                (error) => setState({ ...state, error }),
            ),
        reread: (changes) => advance(() => preview(file, { ...choices, ...changes })),
        decide: (changes) => isBusy || setState({ ...state, choices: { ...choices, ...changes } }),
        save: () =>
            advance(async () => ({
                report: await importRoster({ ...choices, fileId: file.id }).unwrap(),
                isSaved: true,
            })),
    };
}
