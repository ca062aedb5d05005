import { useConsoleFiguresQuery } from '../services/console.service';
import { useDepartmentsQuery } from '../services/people.service';

/** An audience in words, such as "Finance, Sales". Null is everyone. */
export function useAudienceLabel(deptIds) {
    const { data: departments } = useDepartmentsQuery(undefined, { skip: !deptIds });
    if (!deptIds) return 'Everyone';
    if (!departments) return 'Chosen departments';
    return (
        departments
            .filter(({ id }) => deptIds.includes(id))
            .map(({ name }) => name)
            .join(', ') || 'No one'
    );
}

/** For HR: how many people an audience has now, or undefined until that is known. */
export function useAudienceSize(deptIds) {
    const { data: departments } = useDepartmentsQuery(undefined, { refetchOnMountOrArgChange: true });
    const { data: figures } = useConsoleFiguresQuery(undefined, { refetchOnMountOrArgChange: true });
    if (!deptIds) return figures && figures.activePeople + figures.invitedPeople;
    return departments?.reduce(
        (sum, { id, memberCount }) => sum + (deptIds.includes(id) ? memberCount : 0),
        0,
    );
}
