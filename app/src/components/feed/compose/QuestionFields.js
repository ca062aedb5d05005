import { FEWEST_CHOICES, MOST_QUESTIONS } from '../../../../../rules/questions';
import { useLanguages } from '../../../hooks/useLanguages';
import { t } from '../../../i18n';
import ActionButton from '../../common/ActionButton';
import Stack from '../../common/Stack';
import Text from '../../common/Text';
import { useFormField } from '../../form/useFormField';
import QuestionCard from './QuestionCard';

const BLANK = { text: '', choices: Array(FEWEST_CHOICES).fill(''), right: null };

/** The questions that a reader must answer rightly to confirm. Each can be put in the announcement's languages. */
function QuestionFields() {
    const { value: questions = [], onChange, error } = useFormField('questions');
    const translated = [useFormField('translations').value, ...questions.map((one) => one.translations)];
    const languages = useLanguages().filter(({ code }) => translated.some((some) => some?.[code]));
    return (
        <>
            {questions.map((question, at) => (
                <QuestionCard
                    key={at}
                    {...{ question, languages }}
                    number={at + 1}
                    showsFaults={Boolean(error)}
                    onChange={(next) => onChange(questions.map((old, index) => (index === at ? next : old)))}
                    onRemove={() => onChange(questions.filter((_, index) => index !== at))}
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
