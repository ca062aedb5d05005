import { useState } from 'react';
import { counted } from '../../../../rules/text';
import { ROLE_LOOKS } from '../../config/labels';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import MenuRow from '../ui/MenuRow';
import MetricTile from '../ui/MetricTile';
import Strip from '../ui/Strip';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;
const FIELD_NAMES = {
    employeeNumber: 'number',
    fullName: 'name',
    email: 'e-mail',
    departmentName: 'department',
    role: 'role',
};

const problemRow = ({ row, message }) => ({ title: `Row ${row}`, hint: message });

const personRow = ({ fullName, employeeNumber, email, departmentName, role, changed }) => ({
    title: fullName,
    hint: [
        [employeeNumber, email, departmentName].filter(Boolean).join(' · '),
        changed && `\nNew ${changed.map((field) => FIELD_NAMES[field]).join(', ')}`,
    ].join(''),
    trailing: role !== 'employee' && <Tag {...ROLE_LOOKS[role]} />,
});

function RowGroup({ items, toRow, ...heading }) {
    const [shown, setShown] = useState(FIRST_ROWS);
    const hidden = items.length - shown;
    return (
        items.length > 0 && (
            <TitledGroup flush {...heading}>
                {items.slice(0, shown).map((item) => (
                    <MenuRow key={item.row} {...toRow(item)} />
                ))}
                {hidden > 0 && (
                    <ActionButton
                        kind="plain"
                        small
                        title={`Show more of ${counted(hidden, 'other')}`}
                        onPress={() => setShown(shown + MORE_ROWS)}
                    />
                )}
            </TitledGroup>
        )
    );
}

/** What an import will do, or has done. */
function RosterReport({ report: { created, updated, problems, unchanged, newDepartments, columns } }) {
    const withRights = [...created, ...updated.filter(({ changed }) => changed.includes('role'))].filter(
        ({ role }) => role !== 'employee',
    );
    const notes = [
        `Columns read: ${columns.join(', ')}.`,
        newDepartments.length > 0 && `New departments: ${newDepartments.join(', ')}.`,
        unchanged > 0 && `${counted(unchanged, 'person is', 'people are')} already up to date.`,
    ];
    return (
        <>
            <Stack row gap="sm">
                <MetricTile icon="user-plus" tone="success" value={created.length} caption="New" />
                <MetricTile icon="user-edit" tone="info" value={updated.length} caption="Changed" />
                <MetricTile
                    icon="exclamation-triangle"
                    tone="warning"
                    value={problems.length}
                    caption="Left out"
                />
            </Stack>
            <Strip text={notes.filter(Boolean).join('\n')} />
            <RowGroup
                title="Rows left out"
                icon="exclamation-triangle"
                tone="warning"
                items={problems}
                toRow={problemRow}
            />
            <RowGroup
                title="Given HR or admin rights"
                icon="user-shield"
                tone="violet"
                items={withRights}
                toRow={personRow}
            />
            <RowGroup title="New people" icon="user-plus" tone="success" items={created} toRow={personRow} />
            <RowGroup title="Changes" icon="user-edit" tone="info" items={updated} toRow={personRow} />
        </>
    );
}

export default RosterReport;
