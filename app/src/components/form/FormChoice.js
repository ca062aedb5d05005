import Labelled from '../common/Labelled';
import Pills from '../ui/Pills';
import { useFormField } from './useFormField';

function FormChoice({ name, label, hint, ...props }) {
    const { error, ...field } = useFormField(name);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <Pills label={label} {...field} {...props} />
        </Labelled>
    );
}

export default FormChoice;
