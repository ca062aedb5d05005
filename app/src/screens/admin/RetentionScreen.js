import ActionButton from '../../components/common/ActionButton';
import DataList from '../../components/list/DataList';
import { useList } from '../../components/list/useList';
import { confirm } from '../../components/ui/dialogs';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { dayLabel, numberLabel } from '../../i18n/formats';
import { useDueInfiniteQuery, useEraseDueMutation } from '../../services/retention.service';
import { toastSuccess } from '../../utils/toast';

const columns = () => [
    { title: t('Name'), flex: 2, text: ({ fullName }) => fullName },
    { title: t('What is due'), flex: 2, text: ({ name, count }) => `${name} (${numberLabel(count)})` },
    { title: t('Leaving day'), tableOnly: true, text: ({ leftOn }) => dayLabel(leftOn) },
    { title: t('Kept until'), text: ({ keptUntil }) => dayLabel(keptUntil) },
];

function RetentionScreen({ navigation }) {
    const list = useList({});
    const query = useDueInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
    const [eraseDue] = useEraseDueMutation();
    async function erase(rows) {
        const count = rows.reduce((sum, row) => sum + row.count, 0);
        const title = t('{count, plural, one {Erase # file?} other {Erase # files?}}', { count });
        if (
            !(await confirm({
                title,
                message: t('This cannot be undone.'),
                action: t('Erase'),
                danger: true,
            }))
        )
            return false;
        await eraseDue({ items: rows.map(({ employeeId, kind }) => ({ employeeId, kind })) }).unwrap();
        toastSuccess(t('Erased'));
        return true;
    }
    const periods = (
        <ActionButton
            small
            kind="tinted"
            icon="hourglass-half"
            title={t('Retention periods')}
            onPress={() => navigation.navigate('RetentionPeriods')}
        />
    );
    return (
        <Screen title={t('Retention')}>
            <DataList
                {...{ list, query }}
                label={t('What is due')}
                columns={columns()}
                tools={periods}
                actions={() => [{ title: t('Erase'), tone: 'error', run: erase }]}
                onOpen={({ employeeId }) => navigation.navigate('ErasePerson', { id: employeeId })}
                empty={{
                    icon: 'hourglass-half',
                    title: t('Nothing is due'),
                    hint: t(
                        'The files of leavers are listed here once their period has passed. Nothing is erased until you approve it.',
                    ),
                }}
            />
        </Screen>
    );
}

export default RetentionScreen;
