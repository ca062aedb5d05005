import { PERSON_STATUS_LOOKS } from '../../config/labels';
import Avatar from '../ui/Avatar';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';

const PersonRow = ({ person, onPress }) => (
    <MenuRow
        leading={<Avatar person={person} />}
        title={person.fullName}
        hint={[person.employeeNumber, person.departmentName].filter(Boolean).join(' · ')}
        trailing={<Tag {...PERSON_STATUS_LOOKS[person.status]} />}
        onPress={onPress}
    />
);

export default PersonRow;
