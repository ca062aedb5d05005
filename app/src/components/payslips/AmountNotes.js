import { counted } from '../../../../rules/text';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import { ask } from '../ui/dialogs';
import Strip from '../ui/Strip';

const showProblems = (problems) =>
    ask('Amounts that were left out', () =>
        problems.map(({ row, message }, index) => (
            <Text key={index} color="label">
                {row ? `Row ${row}: ${message}` : message}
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
                    text={`${counted(suggestionCount, 'net amount')} can be taken from the PDFs.`}
                    action={
                        <ActionButton
                            small
                            title="Accept"
                            label="Accept the amounts"
                            busy={amounts.isBusy}
                            onPress={amounts.acceptSuggestions}
                        />
                    }
                />
            )}
            {amountProblems.length > 0 && (
                <Strip
                    tone="warning"
                    text="Some amounts in the table were left out."
                    action={
                        <ActionButton
                            small
                            tone="warning"
                            title="See why"
                            onPress={() => showProblems(amountProblems)}
                        />
                    }
                />
            )}
        </>
    );
}

export default AmountNotes;
