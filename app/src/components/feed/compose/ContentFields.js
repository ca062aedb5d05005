import { MEDIA_MAX } from '../../../../../rules/media';
import { MOST_POST_ATTACHMENTS, POST_TEXT_MAX, POST_TITLE_MAX } from '../../../../../rules/posts';
import { t } from '../../../i18n';
import FormFiles from '../../form/FormFiles';
import FormMedia from '../../form/FormMedia';
import FormText from '../../form/FormText';
import { useFormField } from '../../form/useFormField';
import Card from '../../ui/Card';
import FormMessage from './FormMessage';
import KeptFiles from './KeptFiles';

const AnnouncementWords = () => (
    <>
        <FormText name="title" label={t('Title (optional)')} limit={POST_TITLE_MAX} />
        <FormMessage label={t('Message')} {...useFormField('text')} />
    </>
);

/** The words and files of a post or an announcement. */
function ContentFields({ values: { isAnnouncement, kept } }) {
    const keptMedia = kept.filter(({ kind }) => kind).length;
    return (
        <Card>
            {isAnnouncement ? (
                <AnnouncementWords />
            ) : (
                <FormText name="text" label={t('Message')} multiline limit={POST_TEXT_MAX} />
            )}
            <KeptFiles name="kept" />
            <FormMedia name="media" most={MEDIA_MAX - keptMedia} />
            {isAnnouncement && (
                <FormFiles
                    name="pdfs"
                    label={t('Attachments')}
                    action={t('Attach a PDF')}
                    kinds={['pdf']}
                    most={MOST_POST_ATTACHMENTS - (kept.length - keptMedia)}
                />
            )}
        </Card>
    );
}

export default ContentFields;
