import BatchReview from '../../components/batches/BatchReview';
import { useBatchActions } from '../../components/batches/useBatchActions';
import { useBatchKind } from '../../components/batches/useBatchKind';
import ActionButton from '../../components/common/ActionButton';
import RoundButton from '../../components/common/RoundButton';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { batchUrl, useBatchQuery } from '../../services/batches.service';
import { t } from '../../i18n';
import { sentencesOf } from '../../components/batches/sentences';

function BatchScreen({ route }) {
    const kind = useBatchKind();
    const query = useBatchQuery(batchUrl(kind, route.params), { refetchOnMountOrArgChange: true });
    const batch = query.currentData;
    const { isBusy, publish, showMore } = useBatchActions(route.params.id, batch);
    const readyCount = batch?.state === 'recalled' ? 0 : batch?.counts.ready;
    const button =
        batch?.state === 'scheduled'
            ? { kind: 'tinted', icon: 'clock', title: t('Publish at another time') }
            : { icon: 'paper-plane', title: sentencesOf(kind).publish({ count: readyCount ?? 0 }) };
    return (
        <Screen
            title={batch?.state === 'draft' ? kind.words.review : kind.words.batch}
            actions={batch && <RoundButton icon="ellipsis-h" label={t('More')} onPress={showMore} />}
            footer={readyCount > 0 && <ActionButton {...button} busy={isBusy} onPress={publish} />}
        >
            <Loaded query={query}>
                {(loaded) => <BatchReview batch={loaded} chosen={route.params.group} />}
            </Loaded>
        </Screen>
    );
}

export default BatchScreen;
