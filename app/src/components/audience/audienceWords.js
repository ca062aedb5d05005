import { EVERYONE, audienceSchema, isEveryone } from '../../../../rules/audiences';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { factsLabel, listLabel } from '../../i18n/formats';
import { useAudiencePreviewQuery } from '../../services/units.service';
import { useUnitNames } from './useUnitNames';

const MOST_NAMES = 3;

/** Up to a few people by name, and how many more there are. */
export function namesLabel(people) {
    const names = listLabel(people.slice(0, MOST_NAMES).map(({ fullName }) => fullName));
    return people.length > MOST_NAMES
        ? t('{names} and {count, number} more', { names, count: people.length - MOST_NAMES })
        : names;
}

/** The query of an audience's `{ count, neverSignedIn, isAllowed, named }`. It is skipped while the audience is unfinished. */
export const useAudiencePreview = (audience, permission) =>
    useAudiencePreviewQuery(
        { audience, permission },
        { skip: !audienceSchema.safeParse(audience).success, refetchOnMountOrArgChange: true },
    );

/** The names of an audience's or a grant's `{ sites, departments, groups }`; undefined until they are known. */
export function useAudienceUnits({ siteIds, deptIds, groupIds }) {
    const sites = useUnitNames('site', siteIds);
    const departments = useUnitNames('department', deptIds);
    const groups = useUnitNames('group', groupIds);
    return sites && departments && groups && { sites, departments, groups };
}

/** An audience or a grant's scope in a few words, such as "Plant A · Night shift". */
export function useAudienceLabel(audience) {
    const units = useAudienceUnits(audience ?? EVERYONE);
    if (!audience || isEveryone(audience)) return t('Everyone');
    if (!units) return t('Chosen people');
    const named =
        audience.employeeIds &&
        t('{count, plural, one {# named person} other {# named people}}', {
            count: audience.employeeIds.length,
        });
    return factsLabel([...Object.values(units).map(listLabel), named]);
}

/** The audience that a new form starts with: everyone, or the scope of one whose right is limited. */
export function useFirstAudience(permission) {
    const grant = useSession().employee.grants?.find((one) => one.permission === permission);
    return { ...EVERYONE, siteIds: grant?.siteIds ?? null, deptIds: grant?.deptIds ?? null };
}
