import { useState } from 'react';
import {
    CHOICE_MAX,
    FEWEST_CHOICES,
    MOST_CHOICES,
    QUESTION_MAX,
    questionSchema,
    tidied,
} from '../../../../../rules/questions';
import { phraseOfIssue } from '../../../../../rules/wording';
import { t, word } from '../../../i18n';
import ActionButton from '../../common/ActionButton';
import Labelled from '../../common/Labelled';
import RoundButton from '../../common/RoundButton';
import Stack from '../../common/Stack';
import TextField from '../../common/TextField';
import Card from '../../ui/Card';
import Pills from '../../ui/Pills';

const nameOf = (at) => t('Answer {number}', { number: at + 1 });

function withoutChoice({ right, translations = {}, ...question }, at) {
    const shortened = (words) => ({ ...words, choices: words.choices.filter((_, index) => index !== at) });
    const moved = right > at ? right - 1 : right;
    return {
        ...shortened(question),
        right: right === at ? null : moved,
        translations: Object.fromEntries(
            Object.entries(translations).map(([code, words]) => [code, shortened(words)]),
        ),
    };
}

/** One question with its answers, in the original or in one of the announcement's other `languages`. */
function QuestionCard({ number, question, languages, showsFaults, onChange, onRemove }) {
    const [chosen, setChosen] = useState(null);
    const code = languages.find((one) => one.code === chosen)?.code ?? null;
    const { choices, right, translations } = question;
    const words = code ? (translations?.[code] ?? { text: '', choices: [] }) : question;
    const typed = choices.map((_, at) => words.choices[at] ?? '');
    const change = (fields) => onChange({ ...question, ...fields });
    const reword = (fields) =>
        change(code ? { translations: { ...translations, [code]: { ...words, ...fields } } } : fields);

    const issues = (showsFaults && questionSchema.safeParse(tidied(question)).error?.issues) || [];
    function faultAt(...paths) {
        const issue = issues.find(({ path }) => paths.includes(path.join('.')));
        return issue && word(phraseOfIssue(issue));
    }
    const within = code ? `translations.${code}.` : '';
    const optionOf = (value, label) => ({
        value,
        label,
        dot: issues.some(({ path }) => (path[0] === 'translations' ? path[1] : null) === value),
    });
    const label = t('Question {number}', { number });
    return (
        <Card role="group" aria-label={label}>
            {languages.length > 0 && (
                <Pills
                    label={t('Language')}
                    options={[
                        optionOf(null, t('Original')),
                        ...languages.map((one) => optionOf(one.code, one.name)),
                    ]}
                    value={code}
                    onChange={setChosen}
                />
            )}
            <TextField
                label={label}
                value={words.text}
                placeholder={code ? question.text : undefined}
                limit={QUESTION_MAX}
                error={faultAt(`${within}text`)}
                onChangeText={(text) => reword({ text })}
            />
            {typed.map((choice, at) => (
                <Stack key={at} row gap="sm">
                    <Stack fill>
                        <TextField
                            label={nameOf(at)}
                            value={choice}
                            placeholder={code ? choices[at] : undefined}
                            limit={CHOICE_MAX}
                            error={faultAt(`${within}choices.${at}`)}
                            onChangeText={(next) =>
                                reword({ choices: typed.map((old, index) => (index === at ? next : old)) })
                            }
                        />
                    </Stack>
                    {choices.length > FEWEST_CHOICES && (
                        <RoundButton
                            bare
                            icon="times"
                            label={t('Remove {name}', { name: nameOf(at) })}
                            onPress={() => onChange(withoutChoice(question, at))}
                        />
                    )}
                </Stack>
            ))}
            <Labelled label={t('The right answer')} error={faultAt('right', '')}>
                <Pills
                    label={t('The right answer')}
                    options={typed.map((choice, value) => ({ value, label: choice.trim() || nameOf(value) }))}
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

export default QuestionCard;
