import { useState } from 'react';
import { t } from '../../i18n';
import { timeLabel } from '../../i18n/formats';
import { releaseCopy } from '../../platform/downloads';
import { openFile } from '../../services/files.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import { saveAndTell } from '../documents/saveAndTell';
import ProgressBar from '../ui/ProgressBar';
import Strip from '../ui/Strip';
import TitledGroup from '../ui/TitledGroup';

/** Welcome letters that are being made, or are ready to download. */
function LettersRun({ run: { state, done, total, fileId, expiresAt } }) {
    const [isBusy, setBusy] = useState(false);
    async function download() {
        setBusy(true);
        await report(openFile(fileId).then((copy) => saveAndTell(copy).finally(() => releaseCopy(copy))));
        setBusy(false);
    }
    if (state === 'failed')
        return <Strip tone="error" text={t('The letters could not be made. Try again.')} />;
    if (state === 'making')
        return (
            <TitledGroup title={t('Making the letters')} icon="hourglass-half">
                <ProgressBar label={t('Making the letters')} value={done / total} />
                <Text color="secondary">{t('{done, number} of {total, number}', { done, total })}</Text>
            </TitledGroup>
        );
    return (
        <TitledGroup
            icon="check"
            tone="success"
            title={t('{total, plural, one {# letter is} other {# letters are}} ready', { total })}
        >
            <Strip
                tone="warning"
                icon="lock"
                text={t(
                    'Each code opens an account. Print on one side, hand each letter to its person, and delete the file. It leaves the server at {time}.',
                    { time: timeLabel(expiresAt) },
                )}
            />
            <ActionButton
                icon="download"
                title={t('Download the letters')}
                busy={isBusy}
                onPress={download}
            />
        </TitledGroup>
    );
}

export default LettersRun;
