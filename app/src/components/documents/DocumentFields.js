import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { DOCUMENT_TITLE_MAX } from '../../../../rules/documents';
import { MAX_UPLOAD_BYTES, MEGABYTE } from '../../../../rules/files';
import { excerpt } from '../../../../rules/text';
import { t } from '../../i18n';
import { useFileDrop } from '../../platform/useFileDrop';
import { report } from '../../utils/toast';
import FormCalendar from '../form/FormCalendar';
import FormChoice from '../form/FormChoice';
import FormFiles from '../form/FormFiles';
import FormSwitch from '../form/FormSwitch';
import FormText from '../form/FormText';
import { useCategories } from './useCategories';

/** One PDF: picked, or in a browser dropped anywhere on the page. */
export function PdfField() {
    const form = useForm();
    async function take(arriving) {
        const files = await arriving;
        if (files.length !== 1) throw new Error(t('Drop one PDF at a time.'));
        form.change('files', files);
    }
    const isOver = useFileDrop((arriving) => report(take(arriving)));
    return (
        <FormFiles
            name="files"
            label={t('File')}
            hint={t('A PDF of up to {size, number} MB.', { size: MAX_UPLOAD_BYTES.document / MEGABYTE })}
            action={isOver ? t('Drop it here') : t('Choose a PDF')}
            kinds={['pdf']}
        />
    );
}

const titleOf = ({ name }) => excerpt(name.replace(/\.pdf$/i, '').replace(/_/g, ' '), DOCUMENT_TITLE_MAX);

/** Names the document after its file. A title that the person has not changed goes when that file does. */
export function TitleFromFile() {
    const form = useForm();
    const { values } = useFormState({ subscription: { values: true } });
    const [file] = values.files;
    const offered = useRef();
    const follow = useEffectEvent((next) => {
        if (!values.title || values.title === offered.current) form.change('title', next);
        offered.current = next;
    });
    useEffect(() => follow(file && titleOf(file)), [file]);
    return null;
}

/** A retired category is offered only to what is already filed under it. */
export function CategoryField() {
    const { initialValues } = useFormState({ subscription: { initialValues: true } });
    const isOffered = ({ value, isRetired }) => !isRetired || value === initialValues?.category;
    return (
        <FormChoice name="category" label={t('Category')} options={useCategories().all.filter(isOffered)} />
    );
}

export const NameFields = () => (
    <>
        <FormText name="title" label={t('Title')} limit={DOCUMENT_TITLE_MAX} />
        <CategoryField />
    </>
);

export const ExpiryField = () => (
    <FormCalendar
        optional
        name="expiresOn"
        label={t('Expires on')}
        hint={t('Optional. A notice goes out 30 and 7 days before.')}
    />
);

/** What HR asks of a document's readers: a signature, or else perhaps a confirmation. */
export function RequestFields({ children = <ConfirmationFields /> }) {
    const { values } = useFormState({ subscription: { values: true } });
    return (
        <>
            <FormSwitch
                name="requiresSignature"
                label={t('Ask for a signature')}
                hint={t('They sign with their password, and you both get a sealed copy.')}
            />
            {values.requiresSignature ? (
                <FormCalendar optional name="ackDueDay" label={t('Sign by')} hint={t('Optional.')} />
            ) : (
                children
            )}
        </>
    );
}

/** A switch that asks for confirmation, and while it is on the day by which. */
export function ConfirmationFields({
    name = 'requiresAck',
    label = t('Ask for confirmation'),
    hint = t('You see who has read it, and can remind the rest.'),
}) {
    const { values } = useFormState({ subscription: { values: true } });
    return (
        <>
            <FormSwitch name={name} label={label} hint={hint} />
            {values[name] && (
                <FormCalendar optional name="ackDueDay" label={t('Confirm by')} hint={t('Optional.')} />
            )}
        </>
    );
}
