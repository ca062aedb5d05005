import { TRIES_A_STEP } from '../../../../rules/questions';
import { t } from '../../i18n';
import Stack from '../common/Stack';
import Text from '../common/Text';
import TitledGroup from '../ui/TitledGroup';
import ShareBar from './ShareBar';

const Note = (props) => <Text variant="caption" color="secondary" {...props} />;

/** A must-read's questions, the one most often missed at the first try on top. */
const MissedQuestions = ({ questions: { tries, items } }) => (
    <TitledGroup title={t('Missed at the first try')} icon="question-circle" tone="warning">
        {items.map(({ text, missed }, at) => (
            <Stack key={at} gap="xs">
                <Text variant="strong">{text}</Text>
                {tries > 0 && <ShareBar whole={tries} parts={[[missed, 'warning']]} />}
                {tries > 0 && (
                    <Note>{t('{missed, number} of {tries, number} missed it', { missed, tries })}</Note>
                )}
            </Stack>
        ))}
        <Note>
            {t('Answers are counted {count, number} people at a time, so that no one person’s can be told.', {
                count: TRIES_A_STEP,
            })}
        </Note>
    </TitledGroup>
);

export default MissedQuestions;
