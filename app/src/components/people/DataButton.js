import { t } from '../../i18n';
import ArchiveButton from '../documents/ArchiveButton';

/** Downloads all that is held about the person signed in, or about a leaver. */
const DataButton = ({ employeeId }) => (
    <ArchiveButton
        small
        title={employeeId ? t('Download all their data') : t('Download all my data')}
        url="/personal-data"
        params={{ employeeId }}
    />
);

export default DataButton;
