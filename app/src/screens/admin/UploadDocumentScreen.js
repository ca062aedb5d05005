import { useState } from 'react';
import * as z from 'zod';
import { DOCUMENT_TITLE_MAX, newDocumentSchema } from '../../../../rules/documents';
import { CATEGORY_LOOKS } from '../../components/documents/categoryLooks';
import FormChoice from '../../components/form/FormChoice';
import FormFiles from '../../components/form/FormFiles';
import FormPerson from '../../components/form/FormPerson';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import ProgressBar from '../../components/ui/ProgressBar';
import { optionsOf } from '../../config/labels';
import { useNewId } from '../../hooks/useNewId';
import { useGiveDocumentMutation } from '../../services/documents.service';
import { uploadFile } from '../../services/files.service';
import { toastSuccess } from '../../utils/toast';

const schema = newDocumentSchema
    .omit({ fileId: true })
    .extend({ files: z.array(z.any()).min(1, 'Choose a PDF.') });

function UploadDocumentScreen({ navigation }) {
    const [giveDocument] = useGiveDocumentMutation();
    const [progress, setProgress] = useState(0);
    async function send({ files: [file], ...fields }) {
        await uploadFile(file, 'document', { onProgress: setProgress });
        await giveDocument({ ...fields, fileId: file.id }).unwrap();
        toastSuccess('Document sent');
        navigation.goBack();
    }
    return (
        <FormScreen
            title="Upload a document"
            submit="Send document"
            schema={schema}
            initialValues={{ id: useNewId(), files: [] }}
            onSubmit={send}
        >
            {({ form, values, submitting }) => (
                <>
                    <Card>
                        <FormFiles
                            name="files"
                            label="File"
                            action="Choose a PDF"
                            kinds={['pdf']}
                            onPicked={([{ name }]) =>
                                values.title || form.change('title', name.replace(/\.pdf$/i, ''))
                            }
                        />
                        <FormText name="title" label="Title" limit={DOCUMENT_TITLE_MAX} />
                        <FormChoice name="category" label="Category" options={optionsOf(CATEGORY_LOOKS)} />
                    </Card>
                    <Card>
                        <FormPerson name="employeeId" label="Employee" hint="Only they and HR can open it." />
                    </Card>
                    {submitting && <ProgressBar label="Uploading" value={progress} />}
                </>
            )}
        </FormScreen>
    );
}

export default UploadDocumentScreen;
