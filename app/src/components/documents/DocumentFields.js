import { useFormState } from 'react-final-form';
import { DOCUMENT_TITLE_MAX } from '../../../../rules/documents';
import { MAX_UPLOAD_BYTES, MEGABYTE } from '../../../../rules/files';
import { optionsOf } from '../../config/labels';
import FormCalendar from '../form/FormCalendar';
import FormChoice from '../form/FormChoice';
import FormFiles from '../form/FormFiles';
import FormSwitch from '../form/FormSwitch';
import FormText from '../form/FormText';
import { CATEGORY_LOOKS } from './categoryLooks';

export const PdfField = ({ onPicked }) => (
    <FormFiles
        name="files"
        label="File"
        hint={`A PDF of up to ${MAX_UPLOAD_BYTES.document / MEGABYTE} MB.`}
        action="Choose a PDF"
        kinds={['pdf']}
        onPicked={onPicked}
    />
);

export const NameFields = () => (
    <>
        <FormText name="title" label="Title" limit={DOCUMENT_TITLE_MAX} />
        <FormChoice name="category" label="Category" options={optionsOf(CATEGORY_LOOKS)} />
    </>
);

export const ExpiryField = () => (
    <FormCalendar
        name="expiresOn"
        label="Expires on"
        hint="Optional. A notice goes out 30 and 7 days before."
    />
);

/** A switch that asks for confirmation, and while it is on the day by which. */
export function ConfirmationFields({
    name = 'requiresAck',
    label = 'Ask for confirmation',
    hint = 'You see who has read it, and can remind the rest.',
}) {
    const { values } = useFormState({ subscription: { values: true } });
    return (
        <>
            <FormSwitch name={name} label={label} hint={hint} />
            {values[name] && <FormCalendar name="ackDueDay" label="Confirm by" hint="Optional." />}
        </>
    );
}
