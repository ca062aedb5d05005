import { t } from '../../i18n';
import { useAssigneesQuery, useChangeRequestMutation } from '../../services/requests.service';
import { report } from '../../utils/toast';
import PickerBox from '../common/PickerBox';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import { ask } from '../ui/dialogs';
import Loaded from '../ui/Loaded';
import MenuRow from '../ui/MenuRow';

const Assignees = ({ requestId, onChoose }) => (
    <Loaded query={useAssigneesQuery(requestId, { refetchOnMountOrArgChange: true })}>
        {({ items }) => (
            <Card flush>
                {items.map((person) => (
                    <MenuRow
                        key={person.id}
                        leading={<Avatar person={person} />}
                        title={person.fullName}
                        trailing={false}
                        onPress={() => onChoose(person.id)}
                    />
                ))}
                <MenuRow
                    icon="user-slash"
                    tone="neutral"
                    title={t('No one')}
                    trailing={false}
                    onPress={() => onChoose(null)}
                />
            </Card>
        )}
    </Loaded>
);

/** For HR: who has a request. */
function AssigneePicker({ request }) {
    const [changeRequest] = useChangeRequestMutation();
    async function choose() {
        const assigneeId = await ask(t('Assign to'), (answer) => (
            <Assignees requestId={request.id} onChoose={answer} />
        ));
        if (assigneeId !== undefined) report(changeRequest({ request, assigneeId }));
    }
    const text = request.assignee && t('With {name}', { name: request.assignee.fullName });
    return <PickerBox label={t('Assign')} text={text} placeholder={t('Unassigned')} onPress={choose} />;
}

export default AssigneePicker;
