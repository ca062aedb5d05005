import { buffer } from 'node:stream/consumers';
import * as z from 'zod';

/** What a company shows of itself, also before sign-in. */
export const brandSchema = z.object({ id: z.string(), name: z.string(), logoPath: z.string().nullable() });

export const brandOf = ({ id, name, logoFileId }) => ({
    id,
    name,
    logoPath: logoFileId && `/company/logo?id=${logoFileId}`,
});

/** A logo as a small JPEG, or null where the file is no company's logo. */
export async function logoBytes(ctx, fileId) {
    const logos = ctx.db.selectFrom('files').select('variants').where('subjectType', '=', 'company');
    const file = fileId && (await logos.where('id', '=', fileId).executeTakeFirst());
    return file ? buffer(await ctx.store.read(file.variants.thumb.key)) : null;
}

/** `{ name, logo }`, for the head of a PDF or an e-mail. */
export async function letterheadOf(ctx, { companyId }) {
    const { name, logoFileId } = await ctx.db
        .selectFrom('companies')
        .select(['name', 'logoFileId'])
        .where('id', '=', companyId)
        .executeTakeFirstOrThrow();
    return { name, logo: await logoBytes(ctx, logoFileId) };
}
