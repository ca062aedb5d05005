import { useState } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';
import { factorSchema, passwordSchema } from '../../../../rules/accounts';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { finishFactor, startFactor } from '../../services/signIns.service';
import { toastError } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import TitledGroup from '../ui/TitledGroup';
import FactorField from './FactorField';
import ShownOnce from './ShownOnce';

function Pairing({ offer: { ticket, secret, uri, qrCode }, onDone }) {
    const openApp = () =>
        Linking.openURL(uri).catch(() => toastError({ message: t('Install an authenticator app first.') }));
    return (
        <SchemaForm schema={factorSchema} onSubmit={(body) => finishFactor({ ...body, ticket }).then(onDone)}>
            <TitledGroup title={t('Add HR Hub to your app')} icon="qrcode">
                <Text variant="prose" color="label">
                    {t('Scan this with your authenticator app, or type the key into it.')}
                </Text>
                <Image source={{ uri: qrCode }} role="img" aria-label={t('QR code')} style={styles.qrCode} />
                <ShownOnce text={secret.match(/.{4}/g).join(' ')} testID="factor-key" />
                {!useIsWide() && (
                    <ActionButton
                        small
                        kind="tinted"
                        title={t('Open the app on this device')}
                        onPress={openApp}
                    />
                )}
            </TitledGroup>
            <Card>
                <FactorField inputMode="numeric" hint={t('The six digits that it shows now.')} />
                <SubmitButton title={t('Turn on')} />
            </Card>
        </SchemaForm>
    );
}

/** Asks for the password, then pairs an authenticator app. `onDone` gets `{ recoveryCodes }`. */
function FactorSetUp({ onDone }) {
    const [offer, setOffer] = useState(null);
    if (offer) return <Pairing offer={offer} onDone={onDone} />;
    return (
        <SchemaForm schema={passwordSchema} onSubmit={(body) => startFactor(body).then(setOffer)}>
            <Card>
                <Text variant="prose" color="label">
                    {t(
                        'Signing in will take your password and a code from an authenticator app on your phone, so a stolen password is not enough.',
                    )}
                </Text>
                <FormText name="password" label={t('Password')} kind="password" submits />
                <SubmitButton title={t('Set up')} />
            </Card>
        </SchemaForm>
    );
}

const styles = StyleSheet.create({ qrCode: { width: 220, height: 220, alignSelf: 'center' } });

export default FactorSetUp;
