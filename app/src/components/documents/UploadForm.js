import { useState } from 'react';
import * as z from 'zod';
import { NAMES_ANOTHER } from '../../../../rules/documents';
import { MAX_UPLOAD_BYTES, tooLargeFault } from '../../../../rules/files';
import { t, word } from '../../i18n';
import { uploadFile } from '../../services/files.service';
import { isPassing } from '../../services/http.service';
import FormScreen from '../form/FormScreen';
import { confirm } from '../ui/dialogs';
import ProgressBar from '../ui/ProgressBar';

const pickedFile = () =>
    z.object({
        files: z
            .array(z.any())
            .min(1, t('Choose a PDF.'))
            .refine(([file]) => !(file?.size > MAX_UPLOAD_BYTES.document), word(tooLargeFault('document'))),
    });

const nothingSent = () => new Error(t('Nothing was sent.'));

/** Sends a request, and again if the server doubts its recipient and the person vouches for them. */
async function sendChecked(send, request) {
    try {
        return await send(request);
    } catch (error) {
        if (error.code !== NAMES_ANOTHER) throw error;
        const question = {
            title: t('Is this the right file?'),
            action: t('Send it anyway'),
            cancel: t('Go back'),
        };
        if (!(await confirm({ ...question, message: error.message, danger: true }))) throw nothingSent();
        return send({ ...request, recipientConfirmed: true });
    }
}

/**
 * A FormScreen that uploads the PDF in its `PdfField` and then calls `onSubmit` with the request, which
 * `schema` checks. `mayProceed(request)` can stop it before anything is sent.
 */
function UploadForm({
    schema,
    submit,
    toInput = (values) => values,
    mayProceed,
    onSubmit,
    children,
    ...form
}) {
    const [progress, setProgress] = useState(null);
    const [wasCutOff, setCutOff] = useState(false);
    async function send({ files: [file], ...request }) {
        if (mayProceed && !(await mayProceed(request))) throw nothingSent();
        setProgress(0);
        try {
            await uploadFile(file, 'document', { onProgress: setProgress });
            return await sendChecked(onSubmit, request);
        } catch (error) {
            setCutOff(isPassing(error));
            throw error;
        } finally {
            setProgress(null);
        }
    }
    return (
        <FormScreen
            {...form}
            submit={wasCutOff ? t('Tap to retry') : submit}
            schema={pickedFile().and(schema)}
            toInput={(values) => toInput({ ...values, fileId: values.files[0]?.id })}
            onSubmit={send}
        >
            {(state) => (
                <>
                    {typeof children === 'function' ? children(state) : children}
                    {progress !== null && <ProgressBar label={t('Uploading')} value={progress} />}
                </>
            )}
        </FormScreen>
    );
}

export default UploadForm;
