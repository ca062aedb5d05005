import * as z from 'zod';
import { idField } from './fields.js';
import { faults } from './wording.js';

const say = faults('audienceField', {
    noDepartment: 'Choose at least one department, or everyone.',
    noSite: 'Choose at least one site, or everyone.',
    noGroup: 'Choose at least one group, or everyone.',
    noPerson: 'Choose who this is for.',
    empty: 'Say who this is for.',
});

/*
 * An audience is `{ deptIds, siteIds, groupIds, employeeIds }`, each a sorted list of ids or null. It is the people
 * who match every one of its first three lists that is given (any entry within a list), plus those it names. With
 * names alone it is those people alone. It is everyone only when all four are null.
 */

export const UNIT_LISTS = ['deptIds', 'siteIds', 'groupIds'];
export const EVERYONE = Object.freeze({ deptIds: null, siteIds: null, groupIds: null, employeeIds: null });

const MOST_UNITS = 1000;
const MOST_NAMES = 5000;

export const hasUnits = (audience) => UNIT_LISTS.some((list) => audience[list]);
export const isEveryone = (audience) => !hasUnits(audience) && !audience.employeeIds;

const listField = (most, whenEmpty) =>
    z
        .array(idField)
        .min(1, whenEmpty)
        .max(most)
        .transform((ids) => [...new Set(ids)].sort())
        .nullable();

export const audienceListFields = {
    deptIds: listField(MOST_UNITS, say.noDepartment()),
    siteIds: listField(MOST_UNITS, say.noSite()),
    groupIds: listField(MOST_UNITS, say.noGroup()),
    employeeIds: listField(MOST_NAMES, say.noPerson()),
};

/** An audience as a caller gives it: an absent list is null. At least one is given, so that `{}` is not everyone. */
export const audienceSchema = z
    .strictObject(audienceListFields)
    .partial()
    .refine((given) => Object.keys(given).length > 0, say.empty())
    .transform((given) => ({ ...EVERYONE, ...given }));
