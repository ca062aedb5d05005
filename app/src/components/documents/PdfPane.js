import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { safeFileName } from '../../../../rules/files';
import { useOpenFile } from '../../hooks/useOpenFile';
import { t } from '../../i18n';
import PdfView, { preparePdfView } from '../../platform/PdfView';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import BlankSlate from '../ui/BlankSlate';
import Failure from '../ui/Failure';
import Page from '../ui/Page';
import ProgressBar from '../ui/ProgressBar';
import PasswordPrompt from './PasswordPrompt';
import ViewerBar from './ViewerBar';

function Opening({ progress }) {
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

function OpenCopy({ copy, startPage, onReadable }) {
    const styles = useStyles();
    const viewer = useRef();
    const [place, setPlace] = useState(null);
    const [{ stage, password }, setState] = useState({ stage: 'showing' });
    const stopAs = (next) => () => {
        setPlace(null);
        setState({ stage: next, password });
    };
    const tellReadable = useEffectEvent(() => onReadable?.());
    const isReadable = Boolean(place) || stage === 'failed';
    useEffect(() => {
        if (isReadable) tellReadable();
    }, [isReadable]);
    const hasPages = Boolean(place);
    useEffect(() => {
        if (hasPages && startPage > 1) viewer.current.goTo(startPage);
    }, [hasPages, startPage]);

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
                <PdfView
                    ref={viewer}
                    copy={copy}
                    password={password}
                    onPage={setPlace}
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

function FetchedFile({ fileId, name, keep, startPage, onOpen, onReadable }) {
    const { copy, progress, error, retry } = useOpenFile(fileId, { keep });
    const tellOpened = useEffectEvent(() => onOpen?.());
    useEffect(preparePdfView, []);
    useEffect(() => {
        if (copy) tellOpened();
    }, [copy]);
    if (error) return <Failure error={error} onRetry={retry} />;
    if (!copy) return <Opening progress={progress} />;
    return (
        <OpenCopy
            key={copy.uri}
            copy={{ ...copy, fileId, name: safeFileName(name ?? copy.name) }}
            startPage={startPage}
            onReadable={onReadable}
        />
    );
}

/**
 * Shows a stored PDF or picture, with Download and Share for a file of any type. `name`, with its ending,
 * replaces the name that it was uploaded under. `keep` marks the person's own file, which may stay on the device.
 * `onOpen` is called once its bytes are here, and `onReadable` once a PDF's pages show, or prove to need another app.
 */
const PdfPane = (props) => <FetchedFile key={props.fileId} {...props} />;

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

export default PdfPane;
