import { t } from '../../i18n';
import { showOpens } from './OpensList';

/** What a reader can do besides reading, as `{ title, hint, icon, run }`. */
export const readerActions = (navigation, document) =>
    [
        (document.hasSignatures || (document.requiresSignature && document.can.manage)) && {
            title: t('Signatures'),
            hint: t('With the sealed copies'),
            icon: 'file-signature',
            run: () => navigation.navigate('Signatures', { id: document.id }),
        },
        document.can.seeAllOpens && {
            title: t('Who opened this'),
            hint: t('Every access, with name and time'),
            icon: 'eye',
            run: () => showOpens(`/documents/${document.id}/opens`),
        },
        document.can.askHr && {
            title: t('Ask HR about this'),
            hint: t('Start a request'),
            icon: 'question-circle',
            run: () =>
                navigation.navigate('NewRequest', {
                    subjectType: 'document',
                    subjectId: document.id,
                    title: document.title,
                }),
        },
    ].filter(Boolean);
