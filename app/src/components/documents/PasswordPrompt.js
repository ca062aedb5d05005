import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { t } from '../../i18n';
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

const passwordSchema = () => z.object({ password: z.string().min(1, t('Enter the password.')) });

const PasswordPrompt = ({ wasWrong, onSubmit }) => (
    <Page style={styles.page}>
        <Card>
            <Stack center gap="sm">
                <IconTile round icon="lock" size={56} />
                <Text variant="title">{t('This PDF is locked')}</Text>
                <Text color="secondary" center>
                    {t('Enter the password that came with it. It stays on this device.')}
                </Text>
            </Stack>
            <SchemaForm
                schema={passwordSchema()}
                initialValues={{ password: '' }}
                onSubmit={({ password }) => onSubmit(password)}
            >
                <FormText
                    name="password"
                    label={t('PDF password')}
                    secret
                    autoComplete="off"
                    autoFocus
                    submits
                />
                {wasWrong && <Strip tone="error" text={t('That password does not open it.')} />}
                <SubmitButton title={t('Open [verb]')} />
            </SchemaForm>
        </Card>
    </Page>
);

const styles = StyleSheet.create({ page: { maxWidth: sizes.narrowColumn } });

export default PasswordPrompt;
