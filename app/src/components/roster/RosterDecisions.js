import { ROLE_LOOKS } from '../../config/labels';
import { t } from '../../i18n';
import { factsLabel } from '../../i18n/formats';
import { toggled } from '../../utils/toggled';
import ActionButton from '../common/ActionButton';
import Icon from '../common/Icon';
import Labelled from '../common/Labelled';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import MenuRow from '../ui/MenuRow';
import Pills from '../ui/Pills';
import RowGroup from './RowGroup';

function StatusQuestions({ questions, onAnswer }) {
    const options = [
        { value: true, label: t('Works here') },
        { value: false, label: t('Has left') },
    ];
    const answer = (asked, isActive) =>
        onAnswer(
            questions
                .map((one) => ({
                    title: one.title,
                    value: one.value,
                    isActive: one === asked ? isActive : one.isActive,
                }))
                .filter((one) => one.isActive !== null),
        );
    function render(question, at) {
        const label = t('{title}: “{value}” ({count, plural, one {# row} other {# rows}})', question);
        return (
            <Labelled key={at} label={label}>
                <Pills
                    segments
                    label={label}
                    options={options}
                    value={question.isActive}
                    onChange={(isActive) => answer(question, isActive)}
                />
            </Labelled>
        );
    }
    return (
        <RowGroup
            flush={false}
            title={t('What do these statuses mean?')}
            icon="question"
            tone="warning"
            items={questions}
            render={render}
        />
    );
}

/** People to tick. `ids` may also hold those of other lists. */
function TickGroup({ items, ids, onChange, describe, ...heading }) {
    const [own, ticked] = [new Set(items.map(({ id }) => id)), new Set(ids)];
    const hasAll = items.every(({ id }) => ticked.has(id));
    const toggleAll = () => onChange([...ids.filter((id) => !own.has(id)), ...(hasAll ? [] : own)]);
    const render = (item) => (
        <MenuRow
            key={item.id}
            role="checkbox"
            aria-checked={ticked.has(item.id)}
            leading={
                <Icon
                    name={ticked.has(item.id) ? 'check-square' : 'square'}
                    size={20}
                    color={ticked.has(item.id) ? 'primary' : 'border'}
                />
            }
            trailing={false}
            onPress={() => onChange(toggled(ids, item.id))}
            {...describe(item)}
        />
    );
    const action = items.length > 1 && (
        <ActionButton small kind="plain" title={hasAll ? t('None') : t('All')} onPress={toggleAll} />
    );
    return <RowGroup {...{ items, render, action }} {...heading} />;
}

const describeLeaver = ({ fullName, employeeNumber, siteName, departmentName, reason }) => ({
    title: fullName,
    hint: factsLabel([employeeNumber, siteName, departmentName, reason]),
});

const describeDoubt = ({ employeeNumber, fullName, email, was }) => ({
    title: t('{before} is now {after}', { before: was.fullName, after: fullName }),
    hint: factsLabel([employeeNumber, email]),
});

const renderRight = ({ row, fullName, from, role }) => (
    <Text key={row}>
        {t('{name}: from {from} to {to}', {
            name: fullName,
            from: ROLE_LOOKS[from].label,
            to: ROLE_LOOKS[role].label,
        })}
    </Text>
);

export const asksSomething = ({ questions, toConfirm, leavers, rights }) =>
    questions.some(({ isActive }) => isActive === null) ||
    toConfirm.length + leavers.length + rights.length > 0;

/** What an import leaves to HR. `reread` changes how the file is read, and `decide` only what is done with it. */
function RosterDecisions({ report, choices, reread, decide }) {
    const leaving = {
        ids: choices.deactivateIds,
        onChange: (deactivateIds) => decide({ deactivateIds }),
        describe: describeLeaver,
    };
    return (
        <>
            <StatusQuestions questions={report.questions} onAnswer={(statuses) => reread({ statuses })} />
            <TickGroup
                title={t('Same number, new name: tick those who are the same person')}
                icon="user-edit"
                tone="warning"
                items={report.toConfirm}
                ids={choices.confirmIds}
                onChange={(confirmIds) => reread({ confirmIds })}
                describe={describeDoubt}
            />
            <TickGroup
                title={t('Marked as gone: tick whom to deactivate')}
                icon="user-slash"
                tone="error"
                items={report.leavers}
                {...leaving}
            />
            <TickGroup
                title={t('Not in the file: tick whom to deactivate')}
                icon="user-minus"
                tone="neutral"
                items={report.absent}
                {...leaving}
            />
            <RowGroup
                flush={false}
                title={t('Roles in the file')}
                icon="user-shield"
                tone="violet"
                items={report.rights}
                render={renderRight}
            >
                <SwitchRow
                    label={t('Change these roles')}
                    hint={t('HR and admins can read everyone’s pay.')}
                    value={choices.changeRoles}
                    onChange={(changeRoles) => decide({ changeRoles })}
                />
            </RowGroup>
        </>
    );
}

export default RosterDecisions;
