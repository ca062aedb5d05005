import { t } from '../../i18n';
import { factsLabel, listLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import MenuRow from '../ui/MenuRow';
import MetricTile from '../ui/MetricTile';
import Strip from '../ui/Strip';
import { fieldNames } from './fieldNames';
import RowGroup from './RowGroup';

const MOST_NAMED = 20;
const COLUMN_OF = { siteName: 'site', departmentName: 'department', groupNames: 'groups' };

const someOf = (names) =>
    names.length > MOST_NAMED ? `${names.slice(0, MOST_NAMED).join(', ')}…` : listLabel(names);

const problemRow = ({ row, fullName, message }) => (
    <MenuRow key={row} title={factsLabel([t('Row {row}', { row }), fullName])} hint={message} />
);

function personRow({ row, fullName, employeeNumber, email, siteName, departmentName, changed }) {
    const fields = changed && listLabel(changed.map((field) => fieldNames()[COLUMN_OF[field] ?? field]));
    const lines = [
        factsLabel([employeeNumber, email, siteName, departmentName]),
        changed && t('Changes: {fields}', { fields }),
    ];
    return <MenuRow key={row} title={fullName} hint={lines.filter(Boolean).join('\n')} />;
}

function notesOn({ created, newSites, newDepartments, newGroups, sharedAddresses, unchanged, deactivated }) {
    const count = created.filter(({ email }) => !email).length;
    return [
        deactivated > 0 &&
            t('{deactivated, plural, one {# person was} other {# people were}} deactivated.', {
                deactivated,
            }),
        count > 0 &&
            t(
                '{count, plural, one {# new person has} other {# new people have}} no e-mail address, and can join by welcome letter.',
                { count },
            ),
        sharedAddresses.length > 0 &&
            t('Several people share these addresses, so no one gets them: {names}', {
                names: someOf(sharedAddresses),
            }),
        newSites.length > 0 && t('New sites: {names}', { names: someOf(newSites) }),
        newDepartments.length > 0 && t('New departments: {names}', { names: someOf(newDepartments) }),
        newGroups.length > 0 && t('New groups: {names}', { names: someOf(newGroups) }),
        unchanged > 0 &&
            t('{unchanged, plural, one {# person is} other {# people are}} already up to date.', {
                unchanged,
            }),
    ].filter(Boolean);
}

/** An import in figures. */
export function RosterSummary({ report }) {
    const notes = notesOn(report);
    return (
        <>
            <Stack row gap="sm">
                <MetricTile
                    icon="user-plus"
                    tone="success"
                    value={report.created.length}
                    caption={t('New')}
                />
                <MetricTile
                    icon="user-edit"
                    tone="info"
                    value={report.updated.length}
                    caption={t('Changed')}
                />
                <MetricTile
                    icon="exclamation-triangle"
                    tone="warning"
                    value={report.problems.length}
                    caption={t('Left out')}
                />
            </Stack>
            {notes.length > 0 && <Strip text={notes.join('\n')} />}
        </>
    );
}

// A file may hold years of leavers, and they must not bury the rows that need mending.
const faultsFirst = (problems) =>
    [true, false].flatMap((is) => problems.filter(({ kind }) => (kind === 'fault') === is));

/** The rows of an import, by what becomes of them. */
export const RosterRows = ({ report: { created, updated, problems } }) => (
    <>
        <RowGroup
            title={t('Rows left out')}
            icon="exclamation-triangle"
            tone="warning"
            items={faultsFirst(problems)}
            render={problemRow}
        />
        <RowGroup
            title={t('New people')}
            icon="user-plus"
            tone="success"
            items={created}
            render={personRow}
        />
        <RowGroup title={t('Changed')} icon="user-edit" tone="info" items={updated} render={personRow} />
    </>
);
