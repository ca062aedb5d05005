import {
    CHOICE_MAX,
    FEWEST_CHOICES,
    MOST_CHOICES,
    MOST_QUESTIONS,
    QUESTION_MAX,
    questionSchema,
} from '../../../../../rules/questions';
import { phraseOfIssue } from '../../../../../rules/wording';
import { t, word } from '../../../i18n';
import ActionButton from '../../common/ActionButton';
import Labelled from '../../common/Labelled';
import RoundButton from '../../common/RoundButton';
import Stack from '../../common/Stack';
import Text from '../../common/Text';
import TextField from '../../common/TextField';
import { useFormField } from '../../form/useFormField';
import Card from '../../ui/Card';
import Pills from '../../ui/Pills';

const BLANK = { text: '', choices: Array(FEWEST_CHOICES).fill(''), right: null };

const replaced = (list, at, item) => list.map((old, index) => (index === at ? item : old));
const without = (list, at) => list.filter((_, index) => index !== at);

function Question({ number, question, showsFaults, onChange, onRemove }) {
    const { text, choices, right } = question;
    const issues = (showsFaults && questionSchema.safeParse(question).error?.issues) || [];
    function faultAt(...paths) {
        const issue = issues.find(({ path }) => paths.includes(path.join('.')));
        return issue && word(phraseOfIssue(issue));
    }
    const change = (fields) => onChange({ ...question, ...fields });
    function removeChoice(at) {
        const moved = right > at ? right - 1 : right;
        change({ choices: without(choices, at), right: right === at ? null : moved });
    }
    const nameOf = (at) => t('Answer {number}', { number: at + 1 });
    const label = t('Question {number}', { number });
    return (
        <Card role="group" aria-label={label}>
            <TextField
                label={label}
                value={text}
                limit={QUESTION_MAX}
                error={faultAt('text')}
                onChangeText={(next) => change({ text: next })}
            />
            {choices.map((choice, at) => (
                <Stack key={at} row gap="sm">
                    <Stack fill>
                        <TextField
                            label={nameOf(at)}
                            value={choice}
                            limit={CHOICE_MAX}
                            error={faultAt(`choices.${at}`)}
                            onChangeText={(next) => change({ choices: replaced(choices, at, next) })}
                        />
                    </Stack>
                    {choices.length > FEWEST_CHOICES && (
                        <RoundButton
                            bare
                            icon="times"
                            label={t('Remove {name}', { name: nameOf(at) })}
                            onPress={() => removeChoice(at)}
                        />
                    )}
                </Stack>
            ))}
            <Labelled label={t('The right answer')} error={faultAt('right', '')}>
                <Pills
                    label={t('The right answer')}
                    options={choices.map((choice, value) => ({
                        value,
                        label: choice.trim() || nameOf(value),
                    }))}
                    value={right}
                    onChange={(value) => change({ right: value })}
                />
            </Labelled>
            <Stack row wrap gap="sm">
                {choices.length < MOST_CHOICES && (
                    <ActionButton
                        small
                        kind="tinted"
                        icon="plus"
                        title={t('Add an answer')}
                        onPress={() => change({ choices: [...choices, ''] })}
                    />
                )}
                <ActionButton
                    small
                    kind="plain"
                    tone="error"
                    title={t('Remove the question')}
                    onPress={onRemove}
                />
            </Stack>
        </Card>
    );
}

/** The questions that a reader must answer rightly to confirm. */
function QuestionFields() {
    const { value: questions = [], onChange, error } = useFormField('questions');
    return (
        <>
            {questions.map((question, at) => (
                <Question
                    key={at}
                    number={at + 1}
                    question={question}
                    showsFaults={Boolean(error)}
                    onChange={(next) => onChange(replaced(questions, at, next))}
                    onRemove={() => onChange(without(questions, at))}
                />
            ))}
            {questions.length < MOST_QUESTIONS && (
                <Stack gap="xs">
                    <ActionButton
                        small
                        kind="tinted"
                        icon="question-circle"
                        title={t('Add a question')}
                        onPress={() => onChange([...questions, BLANK])}
                    />
                    <Text variant="caption" color="secondary" center>
                        {t('Readers must answer rightly to confirm, and need a connection for it.')}
                    </Text>
                </Stack>
            )}
        </>
    );
}

export default QuestionFields;
