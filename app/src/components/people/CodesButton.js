import { t } from '../../i18n';
import ArchiveButton from '../documents/ArchiveButton';

/** Downloads the code and link of everyone who has not joined, as CSV. */
const CodesButton = (props) => (
    <ArchiveButton url="/invite-codes" icon="file-csv" title={t('Download invite codes')} {...props} />
);

export default CodesButton;
