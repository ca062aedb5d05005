import Page from '../ui/Page';
import Screen from '../ui/Screen';
import LeaveGuard from './LeaveGuard';
import SchemaForm from './SchemaForm';
import SubmitButton from './SubmitButton';

/** A screen that is one form: cards of fields above a full-width button named `submit`. Takes SchemaForm's props. */
const FormScreen = ({ title, submit, children, ...form }) => (
    <Screen title={title}>
        <SchemaForm {...form}>
            {(state) => (
                <Page>
                    <LeaveGuard />
                    {typeof children === 'function' ? children(state) : children}
                    <SubmitButton title={submit} />
                </Page>
            )}
        </SchemaForm>
    </Screen>
);

export default FormScreen;
