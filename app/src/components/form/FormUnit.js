import UnitPicker from '../audience/UnitPicker';
import { useFormField } from './useFormField';

const FormUnit = ({ name, ...props }) => <UnitPicker {...useFormField(name)} {...props} />;

export default FormUnit;
