import { MAX_UPLOAD_BYTES, tooLargeFault } from '../../../../rules/files';
import { pickFiles } from '../../platform/pickFiles';
import { toastError } from '../../utils/toast';
import { useFormField } from './useFormField';
import { t, word } from '../../i18n';

/** A field of up to `most` local files of some `kinds`. With a `purpose`, one too large for it is refused as it is picked. */
export function useFormFiles(name, { kinds, most = 1, purpose, onPicked } = {}) {
    const { value, onChange, error } = useFormField(name);
    const files = value || [];
    async function pick() {
        const chosen = await pickFiles({ kinds, multiple: most > 1 });
        const tooLarge = chosen.filter(({ size }) => size > MAX_UPLOAD_BYTES[purpose]);
        if (tooLarge.length > 0)
            toastError({
                message: tooLarge.map((file) => word(tooLargeFault(purpose, file.name))).join(' '),
            });
        const picked = chosen.filter((file) => !tooLarge.includes(file));
        if (picked.length === 0) return;
        if (files.length + picked.length > most)
            throw new Error(t('Choose at most {most, plural, one {# file} other {# files}}.', { most }));
        onChange([...files, ...picked]);
        onPicked?.(picked);
    }
    return {
        files,
        error,
        hasRoom: files.length < most,
        pick: () => pick().catch(toastError),
        remove: (file) => onChange(files.filter((other) => other !== file)),
    };
}
