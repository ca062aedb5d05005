import { PERSON_STATUS_LOOKS, rightsOf } from '../../config/labels';
import { space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Avatar from '../ui/Avatar';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';

function PersonRow({ person, ...props }) {
    const rights = rightsOf(person);
    return (
        <MenuRow
            leading={<Avatar person={person} />}
            title={person.fullName}
            hint={[person.employeeNumber, person.departmentName, person.siteName].filter(Boolean).join(' · ')}
            trailing={<Tag {...PERSON_STATUS_LOOKS[person.status]} />}
            {...props}
        >
            {rights.length > 0 && (
                <Stack row wrap gap="xs" style={{ marginTop: space.xs }}>
                    {rights.map(({ label, tone }) => (
                        <Tag key={label} label={label} tone={tone} />
                    ))}
                </Stack>
            )}
        </MenuRow>
    );
}

export default PersonRow;
