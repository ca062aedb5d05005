import RoundButton from '../../components/common/RoundButton';
import Text from '../../components/common/Text';
import ArchiveButton from '../../components/documents/ArchiveButton';
import PersonalFile from '../../components/documents/PersonalFile';
import { ask } from '../../components/ui/dialogs';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';

const offerArchive = () =>
    ask(t('Download everything'), () => (
        <>
            <Text variant="prose" color="label">
                {t(
                    'All your payslips and your own documents, in one ZIP. Documents that are shared with others are not in it.',
                )}
            </Text>
            <ArchiveButton title={t('Download the ZIP')} url="/document-archives" />
        </>
    ));

const DocumentsScreen = () => (
    <Screen
        title={t('Documents')}
        actions={<RoundButton icon="download" label={t('Download everything')} onPress={offerArchive} />}
    >
        <PersonalFile />
    </Screen>
);

export default DocumentsScreen;
