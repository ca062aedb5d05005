import DecisionBar from '../../components/collecting/DecisionBar';
import PdfPane from '../../components/documents/PdfPane';
import BlankSlate from '../../components/ui/BlankSlate';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { useSubmissionQuery } from '../../services/collecting.service';

const Settled = ({ status, reason }) => (
    <Page>
        <BlankSlate
            icon="clipboard-check"
            title={t(
                '{status, select, accepted {This has been accepted} returned {This has been returned} other {A newer one has been sent}}',
                { status },
            )}
            hint={reason}
        />
    </Page>
);

function SubmissionScreen({ navigation, route: { params } }) {
    const query = useSubmissionQuery(params.id);
    const submission = query.currentData;
    const leave = () => navigation.isFocused() && navigation.goBack();
    return (
        <Screen
            title={submission?.title ?? t('Document')}
            footer={submission?.status === 'waiting' && <DecisionBar {...{ submission }} onDecided={leave} />}
        >
            <Loaded query={query}>
                {({ status, reason, fileId }) =>
                    status === 'waiting' ? <PdfPane fileId={fileId} /> : <Settled {...{ status, reason }} />
                }
            </Loaded>
        </Screen>
    );
}

export default SubmissionScreen;
