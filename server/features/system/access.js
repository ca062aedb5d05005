import { WHOLE_COMPANY, can } from '../../core/permissions/index.js';

/** What is said of the server itself hangs on each company's row, for its admins. */
export const serverSubject = {
    table: 'companies',
    visibleTo: (ctx, viewer) => (eb) =>
        eb.and([eb('companies.id', '=', viewer.companyId), eb.lit(can(viewer, 'administer', WHOLE_COMPANY))]),
};
