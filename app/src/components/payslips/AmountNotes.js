import { counted } from '../../../../rules/text';
import { useChangePayslipBatchMutation } from '../../services/payslipBatches.service';
import { report } from '../../utils/toast';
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

/** What HR should know of the matched payslips before they go: amounts and files that could not be checked. */
function AmountNotes({ batch: { id, amountProblems, suggestionCount, uncheckedCount } }) {
    const [change, { isLoading }] = useChangePayslipBatchMutation();
    const accept = () =>
        report(change({ id, action: 'amounts', acceptSuggestions: true }), 'Amounts accepted');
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
                            busy={isLoading}
                            onPress={accept}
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
            {uncheckedCount > 0 && (
                <Strip
                    tone="warning"
                    icon="eye-slash"
                    text={`${counted(uncheckedCount, 'file is', 'files are')} not checked: scanned, locked, or with no text that says whose it is.`}
                />
            )}
        </>
    );
}

export default AmountNotes;
