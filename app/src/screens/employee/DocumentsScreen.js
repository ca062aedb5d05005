import RoundButton from '../../components/common/RoundButton';
import Text from '../../components/common/Text';
import ArchiveButton from '../../components/documents/ArchiveButton';
import PersonalFile from '../../components/documents/PersonalFile';
import { ask } from '../../components/ui/dialogs';
import Screen from '../../components/ui/Screen';

const offerArchive = () =>
    ask('Download everything', () => (
        <>
            <Text variant="prose" color="label">
                All your payslips and your own documents, in one ZIP. Documents that are shared with others
                are not in it.
            </Text>
            <ArchiveButton title="Download the ZIP" url="/document-archives" />
        </>
    ));

const DocumentsScreen = () => (
    <Screen
        title="Documents"
        actions={<RoundButton icon="download" label="Download everything" onPress={offerArchive} />}
    >
        <PersonalFile firstSegment="payslips" />
    </Screen>
);

export default DocumentsScreen;
