import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import CodesButton from '../../components/people/CodesButton';
import RosterColumns from '../../components/roster/RosterColumns';
import RosterDecisions, { asksSomething } from '../../components/roster/RosterDecisions';
import { RosterRows, RosterSummary } from '../../components/roster/RosterReport';
import { useRosterImport } from '../../components/roster/useRosterImport';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

const Guide = () => (
    <TitledGroup title={t('A CSV or Excel file, one person a row')} icon="table">
        <Text>
            {t(
                'Use the export of your HR system as it is. It needs an employee number and a name, and may have e-mail, phone, site, department, groups, language, status and leaving date.',
            )}
        </Text>
        <Text color="secondary">
            {t(
                'People are matched by number, so a second import updates them. You see a preview before anything is saved.',
            )}
        </Text>
    </TitledGroup>
);

function Preview({ file, report, choices, isBusy, choose, reread, decide }) {
    const { sendsMail } = useSession().employee.company;
    const isRead = report.missing.length === 0;
    return (
        <>
            <Strip
                tone="neutral"
                icon="eye"
                text={t('Preview of {name}. Nothing is saved yet.', { name: file.name })}
                action={
                    <ActionButton
                        kind="plain"
                        small
                        title={t('Change')}
                        label={t('Change file')}
                        disabled={isBusy}
                        onPress={choose}
                    />
                }
            />
            {isRead && <RosterSummary report={report} />}
            {asksSomething(report) && (
                <Strip
                    tone="warning"
                    icon="arrow-down"
                    text={t('Some rows need your decision, below the columns.')}
                />
            )}
            <RosterColumns report={report} disabled={isBusy} onChange={(columns) => reread({ columns })} />
            <RosterDecisions {...{ report, choices, reread, decide }} />
            {sendsMail && report.created.some(({ email }) => email) && (
                <Card>
                    <SwitchRow
                        label={t('E-mail the invites')}
                        hint={t('Each new person with an address gets their code.')}
                        value={choices.mailInvites}
                        onChange={(mailInvites) => decide({ mailInvites })}
                    />
                </Card>
            )}
            <RosterRows report={report} />
        </>
    );
}

const Outcome = ({ file, report, onLetters }) => (
    <>
        <Strip tone="success" text={t('Imported {name}.', { name: file.name })} />
        <RosterSummary report={report} />
        {report.created.length > 0 && (
            <Stack gap="sm">
                <ActionButton kind="tinted" icon="qrcode" title={t('Welcome letters')} onPress={onLetters} />
                <CodesButton />
            </Stack>
        )}
        <RosterRows report={report} />
    </>
);

const agreesToDeactivate = (count) =>
    confirm({
        title: t('Deactivate {count, plural, one {# person} other {# people}}?', { count }),
        message: t('They are signed out at once, and can no longer fetch their payslips.'),
        action: t('Import and deactivate'),
        danger: true,
    });

function mainAction({ report, choices, isSaved, choose, save }, navigation) {
    if (isSaved) return { title: t('Done'), onPress: navigation.goBack };
    if (!report || report.table.length === 0)
        return { icon: 'file-upload', title: t('Choose a file'), onPress: choose };
    const rows = [...report.created, ...report.updated, ...(choices.changeRoles ? report.rights : [])];
    const count = new Set(rows.map(({ row }) => row)).size;
    const leaving = choices.deactivateIds.length;
    return {
        title:
            count > 0 ? t('Import {count, plural, one {# person} other {# people}}', { count }) : t('Import'),
        disabled: report.missing.length > 0,
        onPress: async () => (leaving === 0 || (await agreesToDeactivate(leaving))) && save(),
    };
}

function ImportRosterScreen({ navigation }) {
    const roster = useRosterImport();
    const { file, report, isSaved, isBusy, error } = roster;
    const footer = (
        <Stack gap="sm">
            {error && <Strip tone="error" text={error.message} />}
            <ActionButton busy={isBusy} {...mainAction(roster, navigation)} />
        </Stack>
    );
    return (
        <Screen title={t('Import a roster')} footer={footer}>
            <Page key={`${file?.id} ${isSaved}`}>
                {!report && <Guide />}
                {report && !isSaved && <Preview {...roster} />}
                {isSaved && <Outcome {...roster} onLetters={() => navigation.navigate('WelcomeLetters')} />}
            </Page>
        </Screen>
    );
}

export default ImportRosterScreen;
