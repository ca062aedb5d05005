import { useForm } from 'react-final-form';
import { isReleased } from '../../../../../rules/posts';
import { useSession } from '../../../hooks/useSession';
import ActionButton from '../../common/ActionButton';
import Stack from '../../common/Stack';
import FormAudience from '../../form/FormAudience';
import FormCalendar from '../../form/FormCalendar';
import FormSwitch from '../../form/FormSwitch';
import LocalMedia from '../../media/LocalMedia';
import MediaGrid from '../../media/MediaGrid';
import Card from '../../ui/Card';
import { ask } from '../../ui/dialogs';
import AttachmentRow from '../AttachmentRow';
import Byline from '../Byline';
import PostTags from '../PostTags';
import PostWords from '../PostWords';
import FormMoment from '../../form/FormMoment';

const Preview = ({ author, values: { kept, media, pdfs, ...values } }) => (
    <Card edge="primary">
        <Byline author={author} />
        <PostTags post={values} audience={values.audience} />
        <PostWords title={values.title} text={values.text} />
        <MediaGrid items={kept.filter(({ kind }) => kind)} />
        <LocalMedia files={media} />
        {[...kept.filter(({ kind }) => !kind), ...pdfs].map((file) => (
            <AttachmentRow key={file.fileId ?? file.id} file={file} />
        ))}
    </Card>
);

/** Whom an announcement is for, how it is shown, and when it goes out. `post` is the one being edited, if any. */
function AnnouncementFields({ values, post }) {
    const form = useForm();
    const { employee } = useSession();
    const isOut = Boolean(post) && isReleased(post);
    const preview = () => ask('Preview', () => <Preview author={post?.author ?? employee} values={values} />);
    async function saveDraft() {
        form.change('draft', true);
        await form.submit();
        form.change('draft', false);
    }
    const button = (title, icon, onPress) => (
        <Stack fill>
            <ActionButton small kind="tinted" icon={icon} title={title} onPress={onPress} />
        </Stack>
    );
    return (
        <>
            <Card>
                <FormAudience name="audience" permission="announce" />
            </Card>
            <Card>
                <FormSwitch name="requiresAck" label="Must read" hint="Each person confirms with one tap." />
                {values.requiresAck && <FormCalendar optional name="ackDueDay" label="Due date (optional)" />}
                {values.requiresAck && isOut && post.requiresAck && (
                    <FormSwitch
                        name="askAgain"
                        label="Ask everyone to confirm again"
                        hint="If the title, text or files change. Turn it off for a typo."
                    />
                )}
                <FormSwitch name="pinned" label="Pin to the top" />
                {values.pinned && (
                    <FormMoment
                        name="pinnedUntil"
                        label="Pinned until"
                        choices={['No end date', 'A set time']}
                        daysAhead={7}
                    />
                )}
                <FormSwitch name="commentsEnabled" label="Allow comments" />
            </Card>
            {!isOut && (
                <Card>
                    <FormMoment name="publishAt" label="Goes out" choices={['Now', 'Later']} daysAhead={1} />
                </Card>
            )}
            <Stack row gap="sm">
                {button('Preview', 'eye', preview)}
                {!isOut &&
                    button(post?.state === 'scheduled' ? 'Move to drafts' : 'Save draft', 'save', saveDraft)}
            </Stack>
        </>
    );
}

export default AnnouncementFields;
