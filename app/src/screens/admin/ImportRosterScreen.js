import { useState } from 'react';
import { counted } from '../../../../rules/text';
import ActionButton from '../../components/common/ActionButton';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import CodesButton from '../../components/people/CodesButton';
import RosterReport from '../../components/people/RosterReport';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { pickFiles } from '../../platform/pickFiles';
import { uploadFile } from '../../services/files.service';
import { previewRoster, useImportRosterMutation } from '../../services/people.service';

const Guide = () => (
    <TitledGroup title="A CSV or Excel file, one person a row" icon="table">
        <FactRow label="Needed" value="Employee number, Name, E-mail" />
        <FactRow label="Optional" value="Department, Role" />
        <Text color="secondary">
            The name may be in two columns, and other columns are ignored. People are matched by number, so a
            second import updates them. You see a preview before anything is saved.
        </Text>
    </TitledGroup>
);

function ImportRosterScreen({ navigation }) {
    const { sendsMail } = useSession().employee.company;
    const [importRoster] = useImportRosterMutation();
    const [mailInvites, setMailInvites] = useState(true);
    const [{ file, report, isSaved, isBusy, error }, setState] = useState({});

    /** Shows what `work` resolves to, or its failure beside what was shown before. */
    const advance = (shown, work) => {
        setState({ ...shown, isBusy: true });
        work.then(
            (next) => setState({ ...shown, ...next }),
            (failure) => setState({ ...shown, error: failure }),
        );
    };
    const preview = async (picked) => ({
        report: await previewRoster((await uploadFile(picked, 'import')).id),
    });
    const commit = async () => ({
        report: await importRoster({ fileId: file.id, mailInvites }).unwrap(),
        isSaved: true,
    });
    const choose = () =>
        pickFiles({ kinds: ['table'] }).then(
            ([picked]) => picked && advance({ file: picked }, preview(picked)),
            (failure) => setState({ error: failure }),
        );

    const [added, changed] = [report?.created.length ?? 0, report?.updated.length ?? 0];
    function mainAction() {
        if (isSaved) return { title: 'Done', onPress: navigation.goBack };
        if (added + changed === 0) return { icon: 'file-upload', title: 'Choose a file', onPress: choose };
        const title = `Import ${counted(added + changed, 'person', 'people')}`;
        return { title, onPress: () => advance({ file, report }, commit()) };
    }
    return (
        <Screen title="Import a roster" footer={<ActionButton busy={isBusy} {...mainAction()} />}>
            <Page key={String(isSaved)}>
                {error && <Strip tone="error" text={error.message} />}
                {isSaved && <Strip tone="success" text={`Imported ${file.name}.`} />}
                {isSaved && added > 0 && <CodesButton />}
                {report && !isSaved && (
                    <Strip
                        tone="neutral"
                        icon="eye"
                        text={`Preview of ${file.name}. Nothing is saved yet.`}
                        action={
                            <ActionButton
                                kind="plain"
                                small
                                title="Change"
                                label="Change file"
                                disabled={isBusy}
                                onPress={choose}
                            />
                        }
                    />
                )}
                {sendsMail && added > 0 && !isSaved && (
                    <Card>
                        <SwitchRow
                            label="E-mail the invites"
                            hint="Each new person gets their code."
                            value={mailInvites}
                            onChange={setMailInvites}
                        />
                    </Card>
                )}
                {report ? <RosterReport report={report} /> : <Guide />}
            </Page>
        </Screen>
    );
}

export default ImportRosterScreen;
