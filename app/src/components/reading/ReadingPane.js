import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { t } from '../../i18n';
import { canReadPdfText } from '../../platform/PdfView';
import { themed } from '../../theme/themed';
import { column, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import { expiryLook } from '../documents/expiryLook';
import FileView, { Opening } from '../documents/FileView';
import Tag from '../ui/Tag';
import FindBar from './FindBar';
import PinButton from './PinButton';
import TextView from './TextView';
import { useDocumentText } from './useDocumentText';
import { useFind } from './useFind';
import { useReadingMemory } from './useReadingMemory';

const Expiry = ({ expiresOn }) => <Tag {...expiryLook(expiresOn, useCompanyToday())} />;

/** The pages to find in: the server's, or where it has none, as for a locked file, those that the viewer reads. */
function useFindablePages(text, viewer, isWanted) {
    const [read, setRead] = useState();
    const stored = text?.pages.length > 0 ? text.pages : undefined;
    const mustRead = isWanted && Boolean(text) && !stored && !read;
    useEffect(() => {
        if (mustRead)
            viewer.current.readPages().then(
                (pages) => setRead(pages.map((page) => [{ text: page }])),
                () => setRead([]),
            );
    }, [mustRead, viewer]);
    return isWanted ? (stored ?? read) : undefined;
}

function Pane({ document, copy, text, memory, start, onReadable }) {
    const styles = useStyles();
    const viewer = useRef();
    const { textScale, page, remember } = memory;
    const [startPage, setStartPage] = useState(Number(start.page) || page);
    const [finding, setFinding] = useState(start.find ? { typed: start.find, fromPage: startPage } : null);
    const [isShown, setShown] = useState(false);
    const isReflowed = text?.state === 'reflowed';
    const asText = isReflowed && memory.asText;
    const canFind = isShown && (text?.pages.length > 0 || canReadPdfText);
    const find = useFind(
        useFindablePages(text, viewer, canFind && Boolean(finding)),
        finding?.typed ?? '',
        finding?.fromPage,
    );
    const { term, current } = find;
    const marks = useMemo(() => ({ term, current }), [term, current]);
    const show = useCallback(
        (inText, wanted) => {
            setStartPage(wanted);
            remember({ asText: inText, page: wanted });
        },
        [remember],
    );
    const showPdf = useCallback((wanted) => show(false, wanted), [show]);

    const tools = (
        <Stack row gap="xs">
            <Stack row wrap fill gap="sm">
                {isReflowed && (
                    <ActionButton
                        small
                        kind="tinted"
                        icon={asText ? 'file-pdf' : 'align-left'}
                        title={asText ? t('Show the PDF') : t('Read as text')}
                        onPress={() => show(!asText, page)}
                    />
                )}
                {document.expiresOn && <Expiry expiresOn={document.expiresOn} />}
            </Stack>
            {document.isAddressed && <PinButton {...{ document, copy, text }} />}
            {canFind && (
                <RoundButton
                    bare
                    icon="search"
                    label={t('Find')}
                    onPress={() => setFinding({ typed: '', fromPage: page })}
                />
            )}
        </Stack>
    );
    const textProps = {
        Pages: TextView,
        pages: text?.pages,
        scale: textScale,
        onScale: (next) => remember({ textScale: next }),
        onShowPdf: showPdf,
    };
    return (
        <>
            <View style={styles.tools}>
                <View style={column}>
                    {finding && canFind ? (
                        <FindBar
                            find={find}
                            typed={finding.typed}
                            onType={(typed) => setFinding({ ...finding, typed })}
                            onClose={() => setFinding(null)}
                        />
                    ) : (
                        tools
                    )}
                </View>
            </View>
            <FileView
                key={asText}
                {...{ copy, marks, startPage }}
                {...(asText && textProps)}
                ref={viewer}
                onPage={(next) => remember({ page: next })}
                onReadable={(hasPages) => {
                    setShown(hasPages);
                    onReadable();
                }}
            />
        </>
    );
}

/**
 * An open document as its PDF or as text, with Find and Keep offline. It opens where it was left, or at
 * `start.page` with the words of `start.find` marked.
 */
function ReadingPane(props) {
    const memory = useReadingMemory(props.document.fileId);
    const text = useDocumentText(props.document);
    if (!memory || (memory.asText && !text)) return <Opening progress={1} />;
    return <Pane {...props} {...{ memory, text }} />;
}

const useStyles = themed(({ colors }) => ({
    tools: {
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.card,
    },
}));

export default ReadingPane;
