import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { kioskExitSchema } from '../../../../rules/kiosk';
import { t } from '../../i18n';
import { leaveKiosk } from '../../services/kiosk.service';
import ActionButton from '../common/ActionButton';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import TitledGroup from '../ui/TitledGroup';
import PinField from './PinField';

function ExitForm({ onCancel }) {
    const dispatch = useDispatch();
    const [tries, setTries] = useState(0);
    // A new key empties the boxes after a wrong PIN.
    const leave = (body) => dispatch(leaveKiosk(body)).finally(() => setTries(tries + 1));
    return (
        <SchemaForm schema={kioskExitSchema} onSubmit={leave}>
            <TitledGroup title={t('Leave kiosk mode')} icon="lock">
                <PinField
                    key={tries}
                    secureTextEntry
                    hint={t('If it is lost, an admin can revoke this kiosk from another device.')}
                />
                <SubmitButton title={t('Unlock')} />
                <ActionButton kind="tinted" tone="neutral" title={t('Cancel')} onPress={onCancel} />
            </TitledGroup>
        </SchemaForm>
    );
}

export default ExitForm;
