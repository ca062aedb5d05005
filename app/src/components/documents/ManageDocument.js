import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { useDeleteDocumentMutation, useRecallDocumentMutation } from '../../services/documents.service';
import { report } from '../../utils/toast';
import { confirm } from '../ui/dialogs';
import MenuRow from '../ui/MenuRow';
import TitledGroup from '../ui/TitledGroup';

const recallQuestion = () => ({
    title: t('Recall this document?'),
    message: t(
        'Its files are erased, its links stop working and apps drop their copies. You keep the list of who had opened it. A copy that someone downloaded stays with them.',
    ),
    action: t('Recall'),
    danger: true,
});

const deleteQuestion = () => ({
    title: t('Delete this document?'),
    message: t(
        'It is withdrawn from its readers, and the list of who opened it goes. Any version that someone has confirmed is kept for the record; the others are erased. To erase a wrong file, recall it instead.',
    ),
    action: t('Delete'),
    danger: true,
});

const deleteRecalledQuestion = () => ({
    ...deleteQuestion(),
    message: t('The list of who had opened it goes. Its confirmations stay in the record.'),
});

/** What HR can do with a document. */
function ManageDocument({ document: { id, employee, can } }) {
    const navigation = useNavigation();
    const [recallDocument] = useRecallDocumentMutation();
    const [deleteDocument] = useDeleteDocumentMutation();
    async function recall() {
        if (await confirm(recallQuestion())) await report(recallDocument({ id }), t('Document recalled'));
    }
    async function remove() {
        if (
            (await confirm(can.edit ? deleteQuestion() : deleteRecalledQuestion())) &&
            (await report(deleteDocument({ id }), t('Document deleted')))
        )
            navigation.goBack();
    }
    const leadsTo = (screen, params) => () => navigation.navigate(screen, params);
    return (
        <TitledGroup flush title={t('Manage')} icon="sliders-h">
            {can.edit && (
                <>
                    <MenuRow icon="pen" title={t('Edit details')} onPress={leadsTo('EditDocument', { id })} />
                    <MenuRow
                        icon="file-upload"
                        title={t('Upload a new version')}
                        hint={!can.withdraw && t('What is signed can only be superseded')}
                        onPress={leadsTo('NewDocumentVersion', { id })}
                    />
                </>
            )}
            {employee && (
                <MenuRow
                    icon="id-badge"
                    title={t('{name}’s file', { name: employee.fullName })}
                    onPress={() => navigation.navigate('Person', { id: employee.id, segment: 'documents' })}
                />
            )}
            {can.edit && can.withdraw && (
                <MenuRow
                    icon="undo"
                    tone="warning"
                    title={t('Recall')}
                    hint={t('For a file that was sent by mistake')}
                    trailing={false}
                    onPress={recall}
                />
            )}
            {can.withdraw && (
                <MenuRow
                    icon="trash-alt"
                    tone="error"
                    title={t('Delete')}
                    trailing={false}
                    onPress={remove}
                />
            )}
        </TitledGroup>
    );
}

export default ManageDocument;
