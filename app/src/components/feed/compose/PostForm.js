import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { MEDIA_MAX } from '../../../../../rules/media';
import { MOST_POST_ATTACHMENTS, POST_TEXT_MAX, POST_TITLE_MAX, isReleased } from '../../../../../rules/posts';
import { isStaff } from '../../../../../rules/roles';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNewId } from '../../../hooks/useNewId';
import { useSession } from '../../../hooks/useSession';
import { queuePost, savePost } from '../../../services/feed.service';
import { uploadFile } from '../../../services/files.service';
import { toastSuccess } from '../../../utils/toast';
import FormFiles from '../../form/FormFiles';
import FormMedia from '../../form/FormMedia';
import FormSwitch from '../../form/FormSwitch';
import FormText from '../../form/FormText';
import LeaveGuard from '../../form/LeaveGuard';
import SchemaForm from '../../form/SchemaForm';
import SubmitButton from '../../form/SubmitButton';
import Card from '../../ui/Card';
import Page from '../../ui/Page';
import ProgressBar from '../../ui/ProgressBar';
import Strip from '../../ui/Strip';
import AnnouncementFields from './AnnouncementFields';
import { confirmAudience } from './confirmAudience';
import KeptFiles from './KeptFiles';
import { localFilesOf, postFormSchema, requestOf, valuesOf } from './postValues';

const RESULTS = { draft: 'Draft saved', scheduled: 'Scheduled', visible: 'Published' };

function ContentFields({ values: { isAnnouncement, kept } }) {
    const keptMedia = kept.filter(({ kind }) => kind).length;
    return (
        <Card>
            {isAnnouncement && <FormText name="title" label="Title (optional)" limit={POST_TITLE_MAX} />}
            <FormText name="text" label="Message" multiline limit={POST_TEXT_MAX} />
            <KeptFiles name="kept" />
            <FormMedia name="media" most={MEDIA_MAX - keptMedia} />
            {isAnnouncement && (
                <FormFiles
                    name="pdfs"
                    label="Attachments"
                    action="Attach a PDF"
                    kinds={['pdf']}
                    most={MOST_POST_ATTACHMENTS - (kept.length - keptMedia)}
                />
            )}
        </Card>
    );
}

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
    const newId = useNewId();
    const [id] = useState(start.id ?? newId);
    const hasTried = useRef(false);
    const { timeZone } = employee.company;
    const isOut = Boolean(post) && isReleased(post);

    async function upload(values) {
        const files = localFilesOf(values);
        for (const [index, file] of files.entries()) {
            const onProgress = (part) => setProgress((index + part) / files.length);
            await uploadFile(file, values.media.includes(file) ? 'media' : 'document', { onProgress });
        }
    }

    async function saveNow(request, values) {
        // An error with no message leaves the form as it is, unsaved.
        if (request.isAnnouncement && !(await confirmAudience(timeZone, request, post))) throw new Error('');
        await upload(values).finally(() => setProgress(null));
        // A try whose reply was lost has made the post as it was then, so a later try follows as a change.
        if (!post && hasTried.current) await dispatch(savePost(undefined, { id, ...request }));
        const savedId = post || hasTried.current ? id : undefined;
        hasTried.current = true;
        const { state } = await dispatch(savePost(savedId, savedId ? request : { id, ...request }));
        toastSuccess(isOut ? 'Saved' : RESULTS[state]);
    }

    async function submit(request, values) {
        if (post || request.isAnnouncement) await saveNow(request, values);
        else await dispatch(queuePost({ id, text: request.text }, values.media));
        return navigation.goBack;
    }

    const actionFor = (values) => (values.isAnnouncement && values.publishAt ? 'Schedule' : 'Publish');
    return (
        <SchemaForm
            schema={postFormSchema}
            initialValues={valuesOf(timeZone, start)}
            toInput={(values) => requestOf(timeZone, values, post)}
            onSubmit={submit}
        >
            {({ values }) => (
                <Page>
                    <LeaveGuard />
                    {isStaff(employee) && !start.id && (
                        <Card>
                            <FormSwitch
                                name="isAnnouncement"
                                label="Announcement"
                                hint="From HR, with a notification."
                            />
                        </Card>
                    )}
                    <ContentFields values={values} />
                    {values.isAnnouncement && <AnnouncementFields values={values} post={post} />}
                    {progress !== null && <ProgressBar label="Uploading" value={progress} />}
                    {isOffline && (post || values.isAnnouncement) && (
                        <Strip tone="warning" text="This needs a connection. What you wrote stays here." />
                    )}
                    <SubmitButton title={isOut ? 'Save' : actionFor(values)} />
                </Page>
            )}
        </SchemaForm>
    );
}

export default PostForm;
