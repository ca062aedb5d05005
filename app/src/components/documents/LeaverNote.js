import { t } from '../../i18n';
import Strip from '../ui/Strip';

/** What to say in place of "sent". */
export const filedFor = ({ fullName }) => t('Filed for {name}, who has left.', { name: fullName });

const LeaverNote = ({ person }) => (
    <Strip
        tone="warning"
        icon="user-slash"
        text={
            person.status !== 'deactivated'
                ? t(
                      '{name} has left. This is kept in their file, which they can open until they are deactivated.',
                      { name: person.fullName },
                  )
                : t(
                      '{name} has left and cannot open this. It is kept in their file, from which you can download it for them.',
                      { name: person.fullName },
                  )
        }
    />
);

export default LeaverNote;
