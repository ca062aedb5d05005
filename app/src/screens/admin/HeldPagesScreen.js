import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import HeldPanel from '../../components/batches/HeldPanel';
import { useBatchKind } from '../../components/batches/useBatchKind';
import { useEntryActions } from '../../components/batches/useEntryActions';
import ActionButton from '../../components/common/ActionButton';
import Spinner from '../../components/common/Spinner';
import PdfPane from '../../components/documents/PdfPane';
import BlankSlate from '../../components/ui/BlankSlate';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { batchUrl, useBatchGroupInfiniteQuery, useBatchQuery } from '../../services/batches.service';
import { themed } from '../../theme/themed';
import { space } from '../../theme/tokens';
import { t } from '../../i18n';

// A file can be held again, for another person.
const keyOf = ({ fileId, employeeId, cause }) => `${fileId} ${employeeId} ${cause}`;

/** The held files in turn, and round again. One that has been decided goes at once, before the list is fetched anew. */
function useTurns({ currentData, hasNextPage, isFetching, isError, fetchNextPage }) {
    const [from, setFrom] = useState(0);
    const [decided, setDecided] = useState([]);
    const waiting = currentData.pages
        .flatMap(({ items }) => items)
        .filter((entry) => !decided.includes(keyOf(entry)));
    const ahead = waiting.filter(({ position }) => position >= from);
    const needsMore = hasNextPage && ahead.length <= 1 && !isFetching && !isError;
    useEffect(() => {
        if (needsMore) fetchNextPage();
    }, [needsMore, fetchNextPage]);
    const entry = ahead[0] ?? (hasNextPage ? undefined : waiting[0]);
    const next = () => setFrom(entry.position + 1);
    function pass() {
        setDecided([...decided, keyOf(entry)]);
        next();
    }
    return { entry, next, pass, isOver: !entry && !hasNextPage };
}

function HeldPages({ batch, held, onDone }) {
    const styles = useStyles();
    const isWide = useIsWide();
    const actions = useEntryActions(batch);
    const { entry, next, pass, isOver } = useTurns(held);
    const [shownId, setShownId] = useState();
    const [isDeciding, setDeciding] = useState(false);
    if (isOver) {
        return (
            <Page>
                <BlankSlate icon="check" tone="success" title={t('No pages are held')} />
                <ActionButton title={t('Back to the batch')} onPress={onDone} />
            </Page>
        );
    }
    if (!entry) return <Spinner />;

    async function decide(action) {
        setDeciding(true);
        if (await action(entry)) pass();
        setDeciding(false);
    }
    return (
        <View style={[styles.frame, isWide && styles.sideBySide]}>
            <View style={styles.frame}>
                <PdfPane
                    fileId={entry.fileId}
                    startPage={entry.heldPage}
                    onReadable={() => setShownId(entry.fileId)}
                />
            </View>
            <ScrollView
                tabIndex={0}
                style={isWide ? styles.beside : styles.below}
                contentContainerStyle={styles.panel}
            >
                <HeldPanel
                    batch={batch}
                    entry={entry}
                    isShown={shownId === entry.fileId && !isDeciding}
                    waitingCount={batch.counts.held}
                    actions={actions}
                    decide={decide}
                    onNext={isDeciding ? undefined : next}
                />
            </ScrollView>
        </View>
    );
}

function HeldPagesScreen({ navigation, route }) {
    const kind = useBatchKind();
    const url = batchUrl(kind, route.params);
    const query = useBatchQuery(url);
    const held = useBatchGroupInfiniteQuery(
        { url, group: 'held', limit: 100 },
        { refetchOnMountOrArgChange: true },
    );
    const leave = () => navigation.popTo(kind.screens.batch, route.params);
    return (
        <Screen title={t('Held pages')}>
            <Loaded query={query}>
                {(batch) => (
                    <Loaded query={held}>
                        {() => <HeldPages batch={batch} held={held} onDone={leave} />}
                    </Loaded>
                )}
            </Loaded>
        </Screen>
    );
}

const edgeOf = (colors) => ({ flexGrow: 0, borderColor: colors.border, backgroundColor: colors.card });

const useStyles = themed(({ colors }) => ({
    frame: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
    beside: { ...edgeOf(colors), width: 360, borderStartWidth: 1 },
    below: { ...edgeOf(colors), maxHeight: '50%', borderTopWidth: 1 },
    panel: { padding: space.lg, gap: space.md },
}));

export default HeldPagesScreen;
