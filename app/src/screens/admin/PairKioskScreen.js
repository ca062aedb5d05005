import { useDispatch } from 'react-redux';
import { PIN_MAX, PIN_MIN, pairingSchema } from '../../../../rules/kiosk';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import PinField from '../../components/kiosk/PinField';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useMayLeave } from '../../hooks/useSignOut';
import { pairThisDevice } from '../../services/kiosk.service';

function PairKioskScreen() {
    const dispatch = useDispatch();
    const mayLeave = useMayLeave();
    const pair = async (body) => (await mayLeave('Pair anyway')) && dispatch(pairThisDevice(body));
    return (
        <FormScreen title="Pair this device" submit="Start kiosk mode" schema={pairingSchema} onSubmit={pair}>
            <Card>
                <FormText name="label" label="Label" placeholder="Front desk tablet" />
                <PinField
                    autoFocus={false}
                    hint={`${PIN_MIN} to ${PIN_MAX} digits. Leaving kiosk mode takes it.`}
                />
            </Card>
            <Strip
                icon="lock"
                text="You are signed out here, and your data is removed from this device. It can then only find people and take their photos."
            />
            <Strip
                tone="neutral"
                icon="thumbtack"
                text="To keep people from leaving the app, turn on Guided Access on an iPad or app pinning on Android."
            />
        </FormScreen>
    );
}

export default PairKioskScreen;
