import { counted } from '../../../../rules/text';
import { useAudienceSize } from '../../hooks/useAudience';
import { useDepartmentsQuery } from '../../services/people.service';
import Labelled from '../common/Labelled';
import Loaded from '../ui/Loaded';
import Pills from '../ui/Pills';
import Strip from '../ui/Strip';
import { useFormField } from './useFormField';

const SCOPES = [
    { value: false, label: 'Everyone' },
    { value: true, label: 'Departments' },
];

/** Who receives something: null for everyone, or a list of department ids. */
function FormAudience({ name, label = 'Audience' }) {
    const { value = null, onChange, error } = useFormField(name);
    const departments = useDepartmentsQuery();
    const size = useAudienceSize(value);
    return (
        <Labelled label={label} error={error}>
            <Pills
                segments
                label={label}
                options={SCOPES}
                value={value !== null}
                onChange={(isChosen) => onChange(isChosen ? (value ?? []) : null)}
            />
            {value && (
                <Loaded query={departments}>
                    {(all) => (
                        <Pills
                            multiple
                            label="Departments"
                            options={all.map(({ id, name: title }) => ({ value: id, label: title }))}
                            value={value}
                            onChange={onChange}
                        />
                    )}
                </Loaded>
            )}
            {size !== undefined && (
                <Strip
                    icon="users"
                    tone={size > 0 ? 'primary' : 'warning'}
                    text={`Reaches ${counted(size, 'person', 'people')}`}
                />
            )}
        </Labelled>
    );
}

export default FormAudience;
