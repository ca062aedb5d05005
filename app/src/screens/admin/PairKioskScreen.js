import { useDispatch } from 'react-redux';
import { PIN_MAX, PIN_MIN, pairingSchema } from '../../../../rules/kiosk';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import PinField from '../../components/kiosk/PinField';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useMayLeave } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { pairThisDevice } from '../../services/kiosk.service';

function PairKioskScreen() {
    const dispatch = useDispatch();
    const mayLeave = useMayLeave();
    const pair = async (body) => (await mayLeave(t('Pair anyway'))) && dispatch(pairThisDevice(body));
    return (
        <FormScreen
            title={t('Pair this device')}
            submit={t('Start kiosk mode')}
            schema={pairingSchema}
            onSubmit={pair}
        >
            <Card>
                <FormText name="label" label={t('Label')} placeholder={t('Front desk tablet')} />
                <PinField
                    autoFocus={false}
                    hint={t('{min} to {max} digits. Leaving kiosk mode takes it.', {
                        min: PIN_MIN,
                        max: PIN_MAX,
                    })}
                />
            </Card>
            <Strip
                icon="lock"
                text={t(
                    'You are signed out here, and your data is removed from this device. It can then only find people and take their photos.',
                )}
            />
            <Strip
                tone="neutral"
                icon="thumbtack"
                text={t(
                    'To keep people from leaving the app, turn on Guided Access on an iPad or app pinning on Android.',
                )}
            />
        </FormScreen>
    );
}

export default PairKioskScreen;
