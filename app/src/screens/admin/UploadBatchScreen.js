import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { passwordField } from '../../../../rules/payslipInputs';
import { BATCH_LIMITS } from '../../../../rules/files';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import FormBatchFiles, { totalBytes } from '../../components/batches/FormBatchFiles';
import { useBatchKind } from '../../components/batches/useBatchKind';
import { documentBatchForm } from '../../components/documents/documentBatchForm';
import { payslipBatchForm } from '../../components/payslips/payslipBatchForm';
import Card from '../../components/ui/Card';
import ProgressBar from '../../components/ui/ProgressBar';
import Strip from '../../components/ui/Strip';
import { refetch } from '../../services/endpoints';
import { isPassing } from '../../services/http.service';
import { sendDraft } from '../../services/batches.service';
import { t } from '../../i18n';

const tooMuch = () => t('This is more than one batch can hold. Send the files in several batches.');

const sharedFields = () => ({
    files: z
        .array(z.any())
        .min(1, t('Choose at least one file.'))
        .max(BATCH_LIMITS.files, tooMuch())
        .refine((files) => totalBytes(files) <= BATCH_LIMITS.bytes, tooMuch()),
    password: passwordField,
});

const FORMS = { payslip: payslipBatchForm, document: documentBatchForm };

const Fields = ({ Details }) => (
    <>
        <Card>
            <FormBatchFiles name="files" />
        </Card>
        <Card>
            <Details />
            <FormText
                name="password"
                label={t('PDF password (optional)')}
                hint={t('It lets locked files be checked, and is not kept.')}
                secret
                autoComplete="off"
            />
        </Card>
        <Strip icon="user-shield" text={t('No one receives anything until you publish.')} />
    </>
);

function Progress({ progress: { step, done, share }, total }) {
    const [title, text] =
        step === 'uploading'
            ? [
                  t('Uploading'),
                  t('{done, number} of {total, plural, one {# file} other {# files}}', { done, total }),
              ]
            : [t('Checking'), t('Finding out whose each page is')];
    return (
        <Card>
            <Text variant="title">{title}</Text>
            <Text color="label">{text}</Text>
            <ProgressBar label={title} value={share} />
            <Text variant="caption" color="secondary">
                {t('Stay on this screen until the review opens.')}
            </Text>
        </Card>
    );
}

function UploadBatchScreen({ navigation }) {
    const kind = useBatchKind();
    const { Details, fields, firstValues, toRequest } = FORMS[kind.item];
    const dispatch = useDispatch();
    const [progress, setProgress] = useState(null);
    const [isInterrupted, setInterrupted] = useState(false);
    const [outcomes] = useState(() => new Map());
    const attempt = useRef({});
    useEffect(() => () => attempt.current.stop?.abort(), []);

    async function send(input, values) {
        // The same form sent again is the same batch, which the server goes on with.
        const id = attempt.current.values === values ? attempt.current.id : newId();
        const stop = new AbortController();
        attempt.current = { id, values, stop };
        try {
            await sendDraft(
                kind,
                { id, ...toRequest(input) },
                { outcomes, signal: stop.signal, onProgress: setProgress },
            );
        } catch (error) {
            setInterrupted(isPassing(error));
            throw error;
        }
        dispatch(refetch(['batches', 'console']));
        return () => navigation.replace(kind.screens.batch, { id });
    }
    return (
        <FormScreen
            title={kind.words.upload}
            submit={isInterrupted ? t('Tap to retry') : t('Check and review')}
            schema={z.object({ ...sharedFields(), ...fields })}
            initialValues={{ files: [], ...firstValues }}
            onSubmit={send}
        >
            {({ values, submitting }) => (
                <>
                    {/* Hidden and not removed: a field that is mounted again loses its value. */}
                    <Stack gap="lg" style={submitting && styles.hidden}>
                        <Fields Details={Details} />
                    </Stack>
                    {submitting && progress && <Progress progress={progress} total={values.files.length} />}
                </>
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });

export default UploadBatchScreen;
