import { useDispatch } from 'react-redux';
import { t } from '../../i18n';
import { queueAnswer } from '../../services/urgent.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Strip from '../ui/Strip';

function statusOf({ answer, isPending, isMarked }) {
    if (isPending)
        return {
            tone: 'warning',
            icon: 'clock',
            text:
                answer === 'help'
                    ? t(
                          'Your call for help has not reached HR yet. If you are in danger, call the emergency number.',
                      )
                    : t('Pending: your answer is on its way.'),
        };
    if (answer === 'help')
        return {
            tone: 'error',
            text: t('You said that you need help. If you are in danger, call the emergency number.'),
        };
    return {
        tone: 'success',
        text: isMarked ? t('HR has marked you safe.') : t('You said that you are safe.'),
    };
}

/** A roll call's two answers, and what became of the one given. `notice` is from `useOwnNotices`. */
function AnswerButtons({ notice, language, small, onAnswer }) {
    const dispatch = useDispatch();
    const button = (answer, look) =>
        (notice.isOwed || notice.isMarked || notice.answer !== answer) && (
            <ActionButton
                {...look}
                small={small}
                kind={notice.isOwed || !notice.answer ? 'filled' : 'tinted'}
                onPress={() => {
                    onAnswer?.(answer);
                    report(dispatch(queueAnswer(notice, { answer, language })));
                }}
            />
        );
    return (
        <Stack>
            {Boolean(notice.answer) && <Strip {...statusOf(notice)} />}
            {button('safe', { title: t('I am safe'), tone: 'success', icon: 'check' })}
            {button('help', { title: t('I need help'), tone: 'error', icon: 'hand-paper' })}
        </Stack>
    );
}

export default AnswerButtons;
