import { useState } from 'react';
import { inLanguage } from '../../../../rules/translations';
import { useSpoken } from '../../i18n';

/**
 * A post as a reader of `code`, by default this one, has it: its `words`, and the `language` of the translation
 * that they are, or null. Where there is a translation, `toggle` switches to the original and back.
 */
export function useReading(post, code) {
    const spoken = useSpoken();
    const [wantsOriginal, setWantsOriginal] = useState(false);
    const own = code ?? spoken.code;
    const isTranslated = Boolean(post.translations?.[own]);
    const language = isTranslated && !wantsOriginal ? own : null;
    const toggle = isTranslated ? () => setWantsOriginal(!wantsOriginal) : undefined;
    return { words: inLanguage(post, language), language, toggle };
}
