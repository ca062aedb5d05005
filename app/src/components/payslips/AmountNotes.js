import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import { ask } from '../ui/dialogs';
import Strip from '../ui/Strip';
import { t } from '../../i18n';

const showProblems = (problems) =>
    ask(t('Amounts that were left out'), () =>
        problems.map(({ row, message }, index) => (
            <Text key={index} color="label">
                {row ? t('Row {row}: {message}', { row, message }) : message}
            </Text>
        )),
    );

/** The amounts that a batch's PDFs offer, and those of its table that could not be read. */
function AmountNotes({ batch: { amountProblems, suggestionCount }, amounts }) {
    return (
        <>
            {suggestionCount > 0 && (
                <Strip
                    icon="coins"
                    text={t(
                        '{count, plural, one {# net amount} other {# net amounts}} can be taken from the PDFs.',
                        { count: suggestionCount },
                    )}
                    action={
                        <ActionButton
                            small
                            title={t('Accept')}
                            label={t('Accept the amounts')}
                            busy={amounts.isBusy}
                            onPress={amounts.acceptSuggestions}
                        />
                    }
                />
            )}
            {amountProblems.length > 0 && (
                <Strip
                    tone="warning"
                    text={t('Some amounts in the table were left out.')}
                    action={
                        <ActionButton
                            small
                            tone="warning"
                            title={t('See why')}
                            onPress={() => showProblems(amountProblems)}
                        />
                    }
                />
            )}
        </>
    );
}

export default AmountNotes;
