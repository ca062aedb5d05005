import { documentRequestSchema } from '../../../../rules/collecting';
import { useFirstAudience } from '../../components/audience/audienceWords';
import { NameFields } from '../../components/documents/DocumentFields';
import FormAudience from '../../components/form/FormAudience';
import FormCalendar from '../../components/form/FormCalendar';
import FormChoice from '../../components/form/FormChoice';
import FormPerson from '../../components/form/FormPerson';
import FormScreen from '../../components/form/FormScreen';
import FormSwitch from '../../components/form/FormSwitch';
import Card from '../../components/ui/Card';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { useAskForDocumentMutation } from '../../services/collecting.service';
import { toastSuccess } from '../../utils/toast';

const whom = () => [
    { value: false, label: t('One employee'), icon: 'user' },
    { value: true, label: t('Several people'), icon: 'users' },
];

const toInput = ({ isShared, employeeId, audience, ...values }) => ({
    ...values,
    ...(isShared ? { audience } : { employeeId }),
});

function AskForDocumentScreen({ navigation }) {
    const [askForDocument] = useAskForDocumentMutation();
    const audience = useFirstAudience('documents');
    async function send(request) {
        await askForDocument(request).unwrap();
        toastSuccess(t('Request sent'));
        return navigation.goBack;
    }
    return (
        <FormScreen
            title={t('Ask for a document')}
            submit={t('Send request')}
            schema={documentRequestSchema}
            initialValues={{
                id: useNewId(),
                category: 'certificate',
                isShared: false,
                needsExpiry: false,
                audience,
            }}
            toInput={toInput}
            onSubmit={send}
        >
            {({ values }) => (
                <>
                    <Card>
                        <NameFields />
                    </Card>
                    <Card>
                        <FormChoice segments name="isShared" label={t('Send to')} options={whom()} />
                        {values.isShared ? (
                            <FormAudience
                                name="audience"
                                permission="documents"
                                label={t('Audience, later joiners included')}
                            />
                        ) : (
                            <FormPerson name="employeeId" label={t('Employee')} permission="documents" />
                        )}
                    </Card>
                    <Card>
                        <FormCalendar optional name="dueDay" label={t('Send by')} hint={t('Optional.')} />
                        <FormSwitch
                            name="needsExpiry"
                            label={t('Ask for its expiry date')}
                            hint={t('A renewal is asked for 30 days before it expires.')}
                        />
                    </Card>
                </>
            )}
        </FormScreen>
    );
}

export default AskForDocumentScreen;
