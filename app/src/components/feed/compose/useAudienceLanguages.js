import { audienceSchema } from '../../../../../rules/audiences';
import { useAudienceLanguagesQuery } from '../../../services/writing.service';

/** `[{ code, count }]` of an audience's readers, the commonest first; undefined while that is not known. */
export const useAudienceLanguages = (audience) =>
    useAudienceLanguagesQuery(audience, { skip: !audienceSchema.safeParse(audience).success }).currentData;
