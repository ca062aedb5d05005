import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { bothFactorsSchema } from '../../../../rules/accounts';
import FactorField from '../../components/auth/FactorField';
import FactorResetNote from '../../components/auth/FactorResetNote';
import FactorSetUp from '../../components/auth/FactorSetUp';
import ShownOnce from '../../components/auth/ShownOnce';
import ActionButton from '../../components/common/ActionButton';
import Text from '../../components/common/Text';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import { ask } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { refetch } from '../../services/endpoints';
import { removeFactor, renewRecoveryCodes, useSecondFactorQuery } from '../../services/signIns.service';

/** Asks for the password and a code, and resolves to what `send` made of them, or to nothing. */
const askBothFactors = (title, send) =>
    ask(title, (answer) => (
        <SchemaForm schema={bothFactorsSchema} onSubmit={async (body) => answer((await send(body)) || {})}>
            <FormText name="password" label={t('Password')} kind="password" />
            <FactorField />
            <SubmitButton title={title} />
        </SchemaForm>
    ));

const RecoveryCodes = ({ codes, onSaved }) => (
    <TitledGroup title={t('Save your recovery codes')} icon="life-ring" tone="warning">
        <Text variant="prose" color="label">
            {t(
                'Each signs you in once without your phone. Keep them apart from it: they are not shown again.',
            )}
        </Text>
        <ShownOnce text={codes.join('\n')} testID="recovery-codes" />
        <ActionButton title={t('I have saved them')} onPress={onSaved} />
    </TitledGroup>
);

const FactorInUse = ({ count, onRenew, onRemove }) => (
    <>
        <Strip tone="success" text={t('Two-step sign-in is on.')} />
        <Card flush>
            <MenuRow
                icon="life-ring"
                tone="warning"
                title={t('New recovery codes')}
                hint={t('{count, plural, one {# is left} other {# are left}}', { count })}
                onPress={onRenew}
            />
            <MenuRow
                icon="times"
                tone="error"
                title={t('Turn off')}
                hint={t('Or to move it to a new phone')}
                onPress={onRemove}
            />
        </Card>
    </>
);

function SecondFactorScreen() {
    const dispatch = useDispatch();
    const signOut = useSignOut();
    const isRequired = useSession().employee?.limitedAs === 'enrolling';
    const query = useSecondFactorQuery();
    const [codes, setCodes] = useState(null);
    const showCodes = (reply) => setCodes(reply?.recoveryCodes);
    // Only now, since for someone who had to set it up the rest of the app then takes this screen's place.
    function finish() {
        setCodes(null);
        dispatch(refetch(['me', 'devices']));
    }
    const renderState = ({ isOn, recoveryCodesLeft }) =>
        isOn ? (
            <FactorInUse
                count={recoveryCodesLeft}
                onRenew={() => askBothFactors(t('New recovery codes'), renewRecoveryCodes).then(showCodes)}
                onRemove={() => askBothFactors(t('Turn off'), removeFactor).then(finish)}
            />
        ) : (
            <>
                {isRequired && (
                    <Strip
                        icon="shield-alt"
                        text={t('Your company requires this of everyone with rights over others.')}
                    />
                )}
                <FactorResetNote />
                <FactorSetUp onDone={showCodes} />
                {isRequired && <ActionButton kind="plain" small title={t('Sign out')} onPress={signOut} />}
            </>
        );
    return (
        <Screen title={t('Two-step sign-in')}>
            <Page>
                {codes ? (
                    <RecoveryCodes codes={codes} onSaved={finish} />
                ) : (
                    <Loaded query={query}>{renderState}</Loaded>
                )}
            </Page>
        </Screen>
    );
}

export default SecondFactorScreen;
