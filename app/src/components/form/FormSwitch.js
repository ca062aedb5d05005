import SwitchRow from '../common/SwitchRow';
import { useFormField } from './useFormField';

const FormSwitch = ({ name, ...props }) => <SwitchRow {...useFormField(name)} {...props} />;

export default FormSwitch;
