import { NO_UNIT, REASONS } from '../../../../rules/reach';
import Text from '../../components/common/Text';
import DataList from '../../components/list/DataList';
import { useList } from '../../components/list/useList';
import { breakdowns } from '../../components/reach/ReachGroups';
import { readerColumns } from '../../components/reach/readerColumns';
import RemindButton, { canRemind } from '../../components/reach/RemindButton';
import StandingPicker from '../../components/reach/StandingPicker';
import { useLiveOptions, useLiveReach } from '../../components/reach/useLiveReach';
import { remindTitle, useRemind } from '../../components/reach/useRemind';
import { missingAmong, useTelling } from '../../components/reach/useTelling';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useReadersInfiniteQuery } from '../../services/reach.service';

function useActions(reach) {
    const [remind] = useRemind(reach);
    const tellingActions = useTelling(reach);
    if (!reach?.isLive) return undefined;
    return (readers) => {
        const employeeIds = missingAmong(readers);
        const count = employeeIds.length;
        return [
            count > 0 && {
                icon: 'bell',
                title: remindTitle(count),
                run: () => remind({ employeeIds }, count),
            },
            ...tellingActions(readers),
        ];
    };
}

function ReadersScreen({ navigation, route: { params } }) {
    const { subjectType, id, standing = 'missing' } = params;
    const { timeZone } = useSession().employee.company;
    const breakdown = breakdowns().find((one) => params[one.filter]);
    const unitId = params[breakdown?.filter];
    const among = {
        ...(breakdown && { [breakdown.filter]: unitId }),
        standing: standing === 'all' ? undefined : standing,
    };
    const list = useList({ sort: 'name' });
    const reach = useLiveReach(params).currentData;
    const query = useReadersInfiniteQuery(
        { subjectType, id, filter: { ...list.params, ...among } },
        useLiveOptions(),
    );
    const actions = useActions(reach);
    const unit = reach?.[breakdown?.list]?.find((one) => (one.id ?? NO_UNIT) === unitId);
    const counts = breakdown ? unit : reach;
    const isRemindable =
        counts &&
        !list.params.q &&
        ['missing', ...REASONS].includes(standing) &&
        canRemind(reach, counts, standing);

    const header = counts && (
        <>
            <Text variant="subtitle">{reach.title}</Text>
            <StandingPicker
                counts={counts}
                requiresAck={reach.requiresAck}
                value={standing}
                onChange={(value) => list.change({ standing: value })}
            />
        </>
    );
    return (
        <Screen title={unit ? (unit.name ?? breakdown.none) : t('Audience')}>
            <DataList
                {...{ list, query, actions, header }}
                label={t('Audience')}
                search={t('Search by name or number')}
                columns={readerColumns(timeZone)}
                tools={isRemindable && <RemindButton small reach={reach} counts={counts} among={among} />}
                onOpen={(reader) =>
                    navigation.navigate('Person', { id: reader.id, segment: 'confirmations' })
                }
                empty={{
                    icon: 'users',
                    title: t('No one here'),
                    hint: t('Choose another group above, or search for another name.'),
                }}
            />
        </Screen>
    );
}

export default ReadersScreen;
