import PdfPane from '../../components/documents/PdfPane';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';

/** Any stored file, such as a request's attachment. */
const FileScreen = ({ route: { params } }) => (
    <Screen title={params.title ?? t('File')}>
        <PdfPane fileId={params.fileId} />
    </Screen>
);

export default FileScreen;
