import { prepared } from '../../platform/database/prepared.js';

const fileRows = prepared(({ db }, $) =>
    db.selectFrom('files').selectAll().where('id', '=', $.id).where('companyId', '=', $.companyId),
);

/** A file of the viewer's company, before any access rule. */
export const fileById = async (ctx, { companyId }, id) => (await fileRows(ctx, { id, companyId }))[0];
