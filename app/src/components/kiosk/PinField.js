import { PIN_MAX } from '../../../../rules/kiosk';
import FormCode from '../form/FormCode';

const digitsIn = (text) => text.replace(/\D/g, '');

const PinField = (props) => (
    <FormCode name="pin" label="Admin PIN" type="numeric" length={PIN_MAX} clean={digitsIn} {...props} />
);

export default PinField;
