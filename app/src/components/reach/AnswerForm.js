import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { showReceipt, useAnswerMutation } from '../../services/reach.service';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import Pills from '../ui/Pills';
import Strip from '../ui/Strip';

/** A must-read's questions, under its text. Only the server knows the answers, so this never waits in the outbox. */
function AnswerForm({ subjectType, subject: { id, version, questions }, fields }) {
    const dispatch = useDispatch();
    const isOffline = useIsOffline();
    const [isOpen, setOpen] = useState(false);
    const [choices, setChoices] = useState(() => questions.map(() => null));
    const [answer, { isLoading, error, reset }] = useAnswerMutation();
    if (!isOpen)
        return (
            <ActionButton
                small
                icon="question-circle"
                title={t(
                    '{count, plural, one {Answer # question to confirm} other {Answer # questions to confirm}}',
                    { count: questions.length },
                )}
                onPress={() => setOpen(true)}
            />
        );

    function choose(at, choice) {
        reset();
        setChoices(choices.map((old, index) => (index === at ? choice : old)));
    }
    async function send() {
        const { data } = await answer({ subjectType, id, body: { version, choices, ...fields } });
        if (data) dispatch(showReceipt(data));
    }
    return (
        <Stack>
            {questions.map((original, at) => {
                const question = original.translations[fields?.language] ?? original;
                const label = t('{number}. {question}', { number: at + 1, question: question.text });
                return (
                    <Labelled key={at} label={label}>
                        <Pills
                            label={label}
                            options={question.choices.map((text, value) => ({ value, label: text }))}
                            value={choices[at]}
                            onChange={(choice) => choose(at, choice)}
                        />
                    </Labelled>
                );
            })}
            {isOffline ? (
                <Strip tone="warning" text={t('Your answers can be checked only when you are online.')} />
            ) : (
                error && <Strip tone="error" text={error.message} />
            )}
            <ActionButton
                small
                icon="check"
                title={t('I have read this')}
                disabled={isOffline || choices.includes(null)}
                busy={isLoading}
                onPress={send}
            />
        </Stack>
    );
}

export default AnswerForm;
