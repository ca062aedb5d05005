import PersonalFile from '../../components/documents/PersonalFile';
import Screen from '../../components/ui/Screen';

const DocumentsScreen = () => (
    <Screen title="Documents">
        <PersonalFile firstSegment="payslips" />
    </Screen>
);

export default DocumentsScreen;
