import { useUnitsQuery } from '../../services/units.service';
import { UNIT_LOOKS } from './unitLooks';

/** The names of some units of one kind, in their natural order; undefined until they are known. */
export function useUnitNames(kind, ids) {
    const { currentData: units } = useUnitsQuery({ kind }, { skip: !ids?.length });
    if (!ids?.length) return [];
    if (!units) return undefined;
    const names = units.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
    return names.length < ids.length ? [...names, UNIT_LOOKS[kind].removed] : names;
}
