import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { documentFileName } from '../../../../rules/documents';
import { needsConfirming } from '../../../../rules/reach';
import { excerpt } from '../../../../rules/text';
import RoundButton from '../../components/common/RoundButton';
import { readerActions } from '../../components/documents/readerActions';
import { useDocument } from '../../components/documents/useDocument';
import WithFile from '../../components/documents/WithFile';
import ConfirmBar from '../../components/reach/ConfirmBar';
import ReadingPane from '../../components/reading/ReadingPane';
import SignBar from '../../components/signatures/SignBar';
import BlankSlate from '../../components/ui/BlankSlate';
import { offer } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { documentOpened, openedOffline } from '../../services/documents.service';
import { themed } from '../../theme/themed';
import { column, space } from '../../theme/tokens';

function Band({ children }) {
    const styles = useStyles();
    return (
        <View style={styles.band}>
            <View style={column}>{children}</View>
        </View>
    );
}

function Reader({ document, start }) {
    const styles = useStyles();
    const dispatch = useDispatch();
    const isOwn = document.isAddressed;
    const [isOpen, setOpen] = useState(false);
    const [isReadable, setReadable] = useState(false);
    // The note is for those who have yet to read this version, and stays while they do.
    const [hasNews, setNews] = useState(document.isNew || (isOwn && needsConfirming(document)));
    // A version that arrives while another screen is on top must not count as opened.
    if (!useIsFocused() && !isOpen) return null;

    function onOpen({ isOffline }) {
        setOpen(true);
        dispatch(documentOpened(document));
        if (isOffline) dispatch(openedOffline(document));
    }
    return (
        <>
            {Boolean(hasNews && document.note) && (
                <Band>
                    <Strip
                        icon="history"
                        text={t('New in version {version}: {note}', {
                            version: document.version,
                            note: excerpt(document.note, 200),
                        })}
                        action={
                            <RoundButton
                                bare
                                icon="times"
                                color="primary"
                                label={t('Hide the note')}
                                onPress={() => setNews(false)}
                                style={styles.close}
                            />
                        }
                    />
                </Band>
            )}
            <WithFile fileId={document.fileId} name={documentFileName(document)} keep={isOwn} onOpen={onOpen}>
                {(copy) => (
                    <ReadingPane {...{ document, copy, start }} onReadable={() => setReadable(true)} />
                )}
            </WithFile>
            {isReadable && isOwn && document.requiresAck && (
                <Band>
                    {document.requiresSignature ? (
                        <SignBar document={document} />
                    ) : (
                        <ConfirmBar subjectType="document" subject={document} />
                    )}
                </Band>
            )}
        </>
    );
}

function DocumentScreen({ navigation, route }) {
    const { id } = route.params;
    const query = useDocument(id);
    const document = query.error?.status === 404 ? undefined : query.currentData;
    const showDetails = () => navigation.navigate('DocumentDetails', { id });
    const showMore = () =>
        offer(document.title, [
            { title: t('Details and versions'), icon: 'info-circle', run: showDetails },
            ...readerActions(navigation, document),
        ]);
    const renderDocument = (shown) =>
        shown.recalledAt ? (
            <BlankSlate
                icon="undo"
                tone="error"
                title={t('This document was recalled')}
                action={{ title: t('See its record'), onPress: showDetails }}
            />
        ) : (
            <Reader key={shown.fileId} document={shown} start={route.params} />
        );
    return (
        <Screen
            title={document?.title ?? t('Document')}
            actions={document && <RoundButton icon="ellipsis-h" label={t('More')} onPress={showMore} />}
        >
            <Loaded query={query}>{renderDocument}</Loaded>
        </Screen>
    );
}

const useStyles = themed(({ colors }) => ({
    band: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.card },
    close: { margin: -space.sm },
}));

export default DocumentScreen;
