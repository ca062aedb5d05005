import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from './Card';
import Dialog from './Dialog';
import MenuRow from './MenuRow';

let present = () => {};

/**
 * Shows `render(answer)` in a dialog. Resolves, once the dialog has gone, to what `answer` was given, or to
 * undefined if it was dismissed. It also goes by itself when the promise `until` resolves.
 */
export const ask = (title, render, until) =>
    new Promise((resolve) => present({ title, render, until, resolve }));

/** Resolves to whether the person agreed. `action` names the button that agrees; `details` go under the message. */
export const confirm = async ({ title, message, details, action, cancel = t('Cancel'), danger, until }) =>
    Boolean(
        await ask(
            title,
            (answer) => (
                <>
                    {Boolean(message) && (
                        <Text variant="prose" color="label">
                            {message}
                        </Text>
                    )}
                    {details}
                    <Stack gap="sm">
                        <ActionButton
                            title={action}
                            tone={danger ? 'error' : 'primary'}
                            onPress={() => answer(true)}
                        />
                        <ActionButton
                            title={cancel}
                            kind="tinted"
                            tone="neutral"
                            onPress={() => answer(false)}
                        />
                    </Stack>
                </>
            ),
            until,
        ),
    );

/** Offers `actions` of `{ title, hint?, icon, tone?, run }`, skipping falsy ones, and runs the one chosen. */
export async function offer(title, actions) {
    const chosen = await ask(title, (answer) => (
        <Card flush>
            {actions.filter(Boolean).map(({ run, ...row }, at) => (
                <MenuRow key={at} {...row} trailing={false} onPress={() => answer({ run })} />
            ))}
        </Card>
    ));
    return chosen?.run();
}

/** Mounted once; shows what `ask` asks, in turn. */
export function DialogHost() {
    const [[question], setQuestions] = useState([]);
    const [answered, setAnswered] = useState(null);
    useEffect(() => {
        present = (next) => setQuestions((questions) => [...questions, next]);
    }, []);
    // What one person was asked is not left open for the next.
    const { status } = useSession();
    useEffect(() => {
        setQuestions([]);
        setAnswered(null);
    }, [status]);
    useEffect(() => {
        let isAsked = true;
        question?.until?.then(() => isAsked && setAnswered((first) => first ?? {}));
        return () => void (isAsked = false);
    }, [question]);
    if (!question) return null;

    const answer = (value) => setAnswered((first) => first ?? { value });
    function finish() {
        setQuestions((questions) => questions.filter((other) => other !== question));
        setAnswered(null);
        question.resolve(answered?.value);
    }
    return (
        <Dialog visible={!answered} title={question.title} onClose={() => answer()} onHidden={finish}>
            {question.render(answer)}
        </Dialog>
    );
}
