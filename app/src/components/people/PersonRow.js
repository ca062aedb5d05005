import { PERSON_STATUS_LOOKS } from '../../config/labels';
import { factsLabel } from '../../i18n/formats';
import Avatar from '../ui/Avatar';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';

function PersonRow({ person, ...props }) {
    return (
        <MenuRow
            leading={<Avatar person={person} />}
            title={person.fullName}
            hint={factsLabel([person.employeeNumber, person.departmentName, person.siteName])}
            trailing={person.status !== 'active' && <Tag {...PERSON_STATUS_LOOKS[person.status]} />}
            {...props}
        />
    );
}

export default PersonRow;
