import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isReleased, postFormSchema } from '../../../../../rules/posts';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNewId } from '../../../hooks/useNewId';
import { useSession } from '../../../hooks/useSession';
import { t, worded } from '../../../i18n';
import { fetchPost, queuePost, savePost } from '../../../services/feed.service';
import { uploadFile } from '../../../services/files.service';
import { toastSuccess } from '../../../utils/toast';
import { useFirstAudience } from '../../audience/audienceWords';
import FormSwitch from '../../form/FormSwitch';
import LeaveGuard from '../../form/LeaveGuard';
import SchemaForm from '../../form/SchemaForm';
import SubmitButton from '../../form/SubmitButton';
import { useEdit } from '../../form/useEdit';
import Card from '../../ui/Card';
import ProgressBar from '../../ui/ProgressBar';
import Strip from '../../ui/Strip';
import AnnouncementFields from './AnnouncementFields';
import { clashFields } from './clashFields';
import { confirmSending } from './confirmSending';
import ContentFields from './ContentFields';
import FormPage from './FormPage';
import { inputOf, inputOfSaved, localFilesOf, requestOf, valuesOf } from './postValues';
import Preview from './Preview';
import { UseTemplate } from './templates';
import UnsentCopy from './UnsentCopy';

const RESULTS = worded(() => ({
    draft: t('Draft saved'),
    scheduled: t('Scheduled'),
    visible: t('Published'),
}));

/**
 * Edits `post`, or writes a new one from `start`. A new plain post goes through the outbox; announcements
 * and edits need a connection.
 */
function PostForm({ post, start = post }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { employee } = useSession();
    const isOffline = useIsOffline();
    const [progress, setProgress] = useState(null);
    const [openCode, setOpenCode] = useState(null);
    const newId = useNewId();
    const [id] = useState(start.id ?? newId);
    const hasTried = useRef(false);
    const { timeZone } = employee.company;
    const isOut = Boolean(post) && isReleased(post);
    const audience = useFirstAudience('announce');
    // `post` follows live events, and what this person changed is told from how it was when they began.
    const [firstValues] = useState(() => valuesOf(timeZone, post ?? { audience, ...start }));
    const saveEdit = useEdit({
        resource: post,
        inputOf: (saved) => inputOfSaved(timeZone, saved),
        reload: () => fetchPost(id),
        fields: clashFields(timeZone),
    });
    const change = (fields) => dispatch(savePost(id, requestOf(fields)));

    async function upload(values) {
        const files = localFilesOf(values);
        for (const [index, file] of files.entries()) {
            const onProgress = (part) => setProgress((index + part) / files.length);
            await uploadFile(file, values.media.includes(file) ? 'media' : 'document', { onProgress });
        }
    }

    // A try whose reply was lost has made the post as it was then, so a later try follows as a change.
    async function create(input) {
        const isRetry = hasTried.current;
        hasTried.current = true;
        const made = await dispatch(savePost(undefined, { id, ...requestOf(input) }));
        return isRetry ? change(input) : made;
    }

    async function saveNow(input, values) {
        // An error with no message leaves the form as it is, unsaved.
        if (input.isAnnouncement && !(await confirmSending(timeZone, input, post, firstValues)))
            throw new Error('');
        await upload(values).finally(() => setProgress(null));
        const { state } = await (post ? saveEdit(input, change) : create(input));
        toastSuccess(isOut ? t('Saved') : RESULTS[state]);
    }

    async function submit(input, values) {
        if (post || input.isAnnouncement) await saveNow(input, values);
        else await dispatch(queuePost({ id, text: input.text }, values.media));
        return navigation.goBack;
    }

    const actionFor = (values) => (values.isAnnouncement && values.publishAt ? t('Schedule') : t('Publish'));
    return (
        <SchemaForm
            schema={postFormSchema}
            initialValues={firstValues}
            toInput={(values) => inputOf(timeZone, values, post)}
            onSubmit={submit}
        >
            {({ values }) => (
                <FormPage
                    preview={values.isAnnouncement && <Preview {...{ values, post }} language={openCode} />}
                >
                    {/* A post from the outbox is on the device already. */}
                    {post || !start.id ? <UnsentCopy post={post} /> : <LeaveGuard />}
                    {employee.permissions?.includes('announce') && !start.id && (
                        <Card>
                            <FormSwitch
                                name="isAnnouncement"
                                label={t('Announcement')}
                                hint={t('To people you choose, with a notification.')}
                            />
                            {values.isAnnouncement && <UseTemplate />}
                        </Card>
                    )}
                    <ContentFields values={values} />
                    {values.isAnnouncement && (
                        <AnnouncementFields {...{ values, post, openCode }} onOpen={setOpenCode} />
                    )}
                    {progress !== null && <ProgressBar label={t('Uploading')} value={progress} />}
                    {isOffline && (post || values.isAnnouncement) && (
                        <Strip
                            tone="warning"
                            text={t('This needs a connection. What you wrote stays here.')}
                        />
                    )}
                    <SubmitButton title={isOut ? t('Save') : actionFor(values)} />
                </FormPage>
            )}
        </SchemaForm>
    );
}

export default PostForm;
