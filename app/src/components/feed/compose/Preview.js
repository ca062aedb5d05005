import { useSession } from '../../../hooks/useSession';
import LocalMedia from '../../media/LocalMedia';
import MediaGrid from '../../media/MediaGrid';
import Card from '../../ui/Card';
import AttachmentRow from '../AttachmentRow';
import Byline from '../Byline';
import PostTags from '../PostTags';
import PostWords from '../PostWords';

/** The card that the form's `values` would make. `post` is the one being edited, if any. */
function Preview({ post, values: { kept, media, pdfs, ...values } }) {
    const { employee } = useSession();
    return (
        <Card edge="primary">
            <Byline author={post?.author ?? employee} />
            <PostTags post={values} audience={values.audience} />
            <PostWords title={values.title} text={values.text} />
            <MediaGrid items={kept.filter(({ kind }) => kind)} />
            <LocalMedia files={media} />
            {[...kept.filter(({ kind }) => !kind), ...pdfs].map((file) => (
                <AttachmentRow key={file.fileId ?? file.id} file={file} />
            ))}
        </Card>
    );
}

export default Preview;
