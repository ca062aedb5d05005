import { PERSON_STATUS_LOOKS } from '../../config/labels';
import Avatar from '../ui/Avatar';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';

function PersonRow({ person, ...props }) {
    return (
        <MenuRow
            leading={<Avatar person={person} />}
            title={person.fullName}
            hint={[person.employeeNumber, person.departmentName, person.siteName].filter(Boolean).join(' · ')}
            trailing={person.status !== 'active' && <Tag {...PERSON_STATUS_LOOKS[person.status]} />}
            {...props}
        />
    );
}

export default PersonRow;
