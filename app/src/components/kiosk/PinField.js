import { PIN_MAX } from '../../../../rules/kiosk';
import { t } from '../../i18n';
import FormCode from '../form/FormCode';

const digitsIn = (text) => text.replace(/\D/g, '');

const PinField = (props) => (
    <FormCode name="pin" label={t('Admin PIN')} type="numeric" length={PIN_MAX} clean={digitsIn} {...props} />
);

export default PinField;
