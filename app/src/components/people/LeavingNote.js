import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import Strip from '../ui/Strip';

/** Tells someone who has left what they can still do, and until when. */
const LeavingNote = ({ person: { filesUntilDay } }) => (
    <Strip
        icon="door-open"
        text={
            filesUntilDay
                ? t('You have left the company. You can download your files until {day}.', {
                      day: dayLabel(filesUntilDay),
                  })
                : t('You have left the company. Download the files that you want to keep.')
        }
    />
);

export default LeavingNote;
