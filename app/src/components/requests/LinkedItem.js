import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';
import { LINKED_ITEM_LOOKS } from './looks';

/** The payslip, document or announcement that a request is about. Other props go to its row. */
function LinkedItem({ subjectType, ...row }) {
    const { title, icon } = LINKED_ITEM_LOOKS[subjectType];
    return (
        <Card flush>
            <MenuRow icon={icon} title={title} {...row} />
        </Card>
    );
}

export default LinkedItem;
