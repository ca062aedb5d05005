import { useNavigation } from '@react-navigation/native';
import { useDeleteDocumentMutation, useRecallDocumentMutation } from '../../services/documents.service';
import { report } from '../../utils/toast';
import { confirm } from '../ui/dialogs';
import MenuRow from '../ui/MenuRow';
import TitledGroup from '../ui/TitledGroup';

const RECALL = {
    title: 'Recall this document?',
    message:
        'Its files are erased, its links stop working and apps drop their copies. You keep the list of who had opened it. A copy that someone downloaded stays with them.',
    action: 'Recall',
    danger: true,
};

const DELETE = {
    title: 'Delete this document?',
    message:
        'It is withdrawn from its readers, and the list of who opened it goes. Any version that someone has confirmed is kept for the record; the others are erased. To erase a wrong file, recall it instead.',
    action: 'Delete',
    danger: true,
};

const DELETE_RECALLED = {
    ...DELETE,
    message: 'The list of who had opened it goes. Its confirmations stay in the record.',
};

/** What HR can do with a document. */
function ManageDocument({ document: { id, employee, can } }) {
    const navigation = useNavigation();
    const [recallDocument] = useRecallDocumentMutation();
    const [deleteDocument] = useDeleteDocumentMutation();
    async function recall() {
        if (await confirm(RECALL)) await report(recallDocument({ id }), 'Document recalled');
    }
    async function remove() {
        if (
            (await confirm(can.edit ? DELETE : DELETE_RECALLED)) &&
            (await report(deleteDocument({ id }), 'Document deleted'))
        )
            navigation.goBack();
    }
    const leadsTo = (screen, params) => () => navigation.navigate(screen, params);
    return (
        <TitledGroup flush title="Manage" icon="sliders-h">
            {can.edit && (
                <>
                    <MenuRow icon="pen" title="Edit details" onPress={leadsTo('EditDocument', { id })} />
                    <MenuRow
                        icon="file-upload"
                        title="Upload a new version"
                        onPress={leadsTo('NewDocumentVersion', { id })}
                    />
                </>
            )}
            {employee && (
                <MenuRow
                    icon="id-badge"
                    title={`${employee.fullName}’s file`}
                    onPress={leadsTo('EmployeeFile', { id: employee.id })}
                />
            )}
            {can.edit && (
                <MenuRow
                    icon="undo"
                    tone="warning"
                    title="Recall"
                    hint="For a file that was sent by mistake"
                    trailing={false}
                    onPress={recall}
                />
            )}
            <MenuRow icon="trash-alt" tone="error" title="Delete" trailing={false} onPress={remove} />
        </TitledGroup>
    );
}

export default ManageDocument;
