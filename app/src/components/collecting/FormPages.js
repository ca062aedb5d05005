import { MOST_SUBMITTED_FILES } from '../../../../rules/collecting';
import { t } from '../../i18n';
import { canCapture, captureMedia } from '../../platform/pickMedia';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import PickedFiles from '../form/PickedFiles';
import { useFormField } from '../form/useFormField';
import { useFormFiles } from '../form/useFormFiles';
import LocalMedia from '../media/LocalMedia';
import { withPermissionHelp } from '../media/permissionHelp';

const PAGES = { kinds: ['pdf', 'image'], most: MOST_SUBMITTED_FILES, purpose: 'attachment' };

const isPhoto = ({ mime }) => mime?.startsWith('image/');

/** A document as local files: PDFs, and photos of its pages in order. */
function FormPages({ name }) {
    const { files, hasRoom, pick, remove } = useFormFiles(name, PAGES);
    const { onChange, error } = useFormField(name);
    const photograph = async () => onChange([...files, ...(await withPermissionHelp(captureMedia('photo')))]);
    return (
        <Labelled
            label={t('Document')}
            hint={t('A PDF, or a photo of each page in order. Photos become one PDF.')}
            error={error}
        >
            {files.every(isPhoto) ? (
                <LocalMedia files={files} onRemove={remove} />
            ) : (
                <PickedFiles files={files} onRemove={remove} />
            )}
            {hasRoom && canCapture && (
                <ActionButton
                    kind="tinted"
                    icon="camera"
                    title={t('Photograph a page')}
                    onPress={photograph}
                />
            )}
            {hasRoom && (
                <ActionButton
                    kind="tinted"
                    icon="paperclip"
                    title={t('Choose a PDF or photos')}
                    onPress={pick}
                />
            )}
        </Labelled>
    );
}

export default FormPages;
