import { useState } from 'react';
import * as z from 'zod';
import { MAX_UPLOAD_BYTES, tooLargeMessage } from '../../../../rules/files';
import { uploadFile } from '../../services/files.service';
import { isPassing } from '../../services/http.service';
import FormScreen from '../form/FormScreen';
import ProgressBar from '../ui/ProgressBar';

const pickedSchema = z.object({
    files: z
        .array(z.any())
        .min(1, 'Choose a PDF.')
        .refine(([file]) => !(file?.size > MAX_UPLOAD_BYTES.document), tooLargeMessage('document')),
});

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
        if (mayProceed && !(await mayProceed(request))) throw new Error('Nothing was sent.');
        setProgress(0);
        try {
            await uploadFile(file, 'document', { onProgress: setProgress });
            return await onSubmit(request);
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
            submit={wasCutOff ? 'Tap to retry' : submit}
            schema={pickedSchema.and(schema)}
            toInput={(values) => toInput({ ...values, fileId: values.files[0]?.id })}
            onSubmit={send}
        >
            {(state) => (
                <>
                    {typeof children === 'function' ? children(state) : children}
                    {progress !== null && <ProgressBar label="Uploading" value={progress} />}
                </>
            )}
        </FormScreen>
    );
}

export default UploadForm;
