import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { sizes } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Page from '../ui/Page';
import Strip from '../ui/Strip';

const schema = z.object({ password: z.string().min(1, 'Enter the password.') });

const PasswordPrompt = ({ wasWrong, onSubmit }) => (
    <Page style={styles.page}>
        <Card>
            <Stack center gap="sm">
                <IconTile round icon="lock" size={56} />
                <Text variant="title">This PDF is locked</Text>
                <Text color="secondary" center>
                    Enter the password that came with it. It stays on this device.
                </Text>
            </Stack>
            <SchemaForm
                schema={schema}
                initialValues={{ password: '' }}
                onSubmit={({ password }) => onSubmit(password)}
            >
                <FormText name="password" label="PDF password" secret autoComplete="off" autoFocus submits />
                {wasWrong && <Strip tone="error" text="That password does not open it." />}
                <SubmitButton title="Open" />
            </SchemaForm>
        </Card>
    </Page>
);

const styles = StyleSheet.create({ page: { maxWidth: sizes.narrowColumn } });

export default PasswordPrompt;
