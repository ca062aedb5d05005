import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { t } from '../../i18n';
import PdfView from '../../platform/PdfView';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import BlankSlate from '../ui/BlankSlate';
import Page from '../ui/Page';
import ProgressBar from '../ui/ProgressBar';
import PasswordPrompt from './PasswordPrompt';
import ViewerBar from './ViewerBar';

export function Opening({ progress }) {
    const styles = useStyles();
    return (
        <View style={styles.opening}>
            <Stack center style={styles.progress}>
                <ProgressBar label={t('Loading')} value={progress} />
                <Text color="secondary">{t('Opening…')}</Text>
            </Stack>
        </View>
    );
}

const NoPreview = (slate) => (
    <Page>
        <BlankSlate icon="file-alt" hint={t('Download it to open it in another app.')} {...slate} />
    </Page>
);

/**
 * An open `copy` above its bar. `Pages` draws a PDF, and is given the other props. `onPage(page)` follows the
 * reader, and `ref` is that of `Pages`.
 */
function FileView({ ref, copy, startPage, onPage, onReadable, Pages = PdfView, ...props }) {
    const styles = useStyles();
    const ownRef = useRef();
    const viewer = ref ?? ownRef;
    const [place, setPlace] = useState(null);
    const [{ stage, password }, setState] = useState({ stage: 'showing' });
    const stopAs = (next) => () => {
        setPlace(null);
        setState({ stage: next, password });
    };
    const tellReadable = useEffectEvent(() => onReadable?.(Boolean(place)));
    const isReadable = Boolean(place) || stage === 'failed';
    useEffect(() => {
        if (isReadable) tellReadable();
    }, [isReadable]);
    const pageCount = place?.pageCount;
    const hasPages = Boolean(place);
    useEffect(() => {
        if (hasPages && startPage > 1) viewer.current.goTo(Math.min(startPage, pageCount));
    }, [hasPages, pageCount, startPage, viewer]);

    function moveTo(next) {
        setPlace(next);
        if (hasPages) onPage?.(next.page);
    }

    function content() {
        if (stage === 'failed')
            return <NoPreview tone="warning" title={t('This file cannot be displayed')} />;
        if (copy.mime.startsWith('image/')) {
            const picture = { source: { uri: copy.uri }, alt: copy.name, 'aria-label': copy.name };
            return (
                <Image {...picture} resizeMode="contain" onError={stopAs('failed')} style={styles.picture} />
            );
        }
        if (copy.mime !== 'application/pdf') return <NoPreview title={copy.name} />;
        if (stage === 'locked') {
            const unlock = (typed) => setState({ stage: 'showing', password: typed });
            return <PasswordPrompt wasWrong={Boolean(password)} onSubmit={unlock} />;
        }
        return (
            <>
                <Pages
                    {...props}
                    ref={viewer}
                    copy={copy}
                    password={password}
                    onPage={moveTo}
                    onLocked={stopAs('locked')}
                    onError={stopAs('failed')}
                />
                {!place && <Opening progress={1} />}
            </>
        );
    }
    return (
        <>
            <View style={styles.content}>{content()}</View>
            <ViewerBar copy={copy} place={place} viewer={viewer} />
        </>
    );
}

const useStyles = themed(({ colors }) => ({
    content: { flex: 1 },
    // It leaves the pages uncovered, so a phone's viewer that draws but never reports can still be read.
    opening: {
        position: 'absolute',
        top: '40%',
        alignSelf: 'center',
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.page,
        pointerEvents: 'none',
    },
    progress: { width: 200 },
    picture: { flex: 1, backgroundColor: colors.stage },
}));

export default FileView;
