import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import DocumentTags from '../../components/documents/DocumentTags';
import LeaverNote from '../../components/documents/LeaverNote';
import ManageDocument from '../../components/documents/ManageDocument';
import OpensList from '../../components/documents/OpensList';
import { readerActions } from '../../components/documents/readerActions';
import { useCategories } from '../../components/documents/useCategories';
import { useDocument } from '../../components/documents/useDocument';
import { useHolderLabel } from '../../components/documents/useHolderLabel';
import VersionHistory from '../../components/documents/VersionHistory';
import ReachSummary from '../../components/reach/ReachSummary';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import IconTile from '../../components/ui/IconTile';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useChannel } from '../../hooks/useChannel';
import { t } from '../../i18n';
import { dayLabel, momentLabel } from '../../i18n/formats';

function Summary({ document, onOpen }) {
    const { title, category, version, uploadedAt, expiresOn, requiresAck, ackDueDay, recalledAt } = document;
    const { label, icon, tone } = useCategories().of(category);
    return (
        <Card>
            <Stack row>
                <IconTile icon={icon} tone={tone} size={52} />
                <Stack fill gap="xs">
                    <Text variant="title">{title}</Text>
                    <DocumentTags document={document} asHr={document.can.manage} />
                </Stack>
            </Stack>
            {Boolean(document.employee?.former && !recalledAt) && <LeaverNote person={document.employee} />}
            <FactRow label={t('For')} value={useHolderLabel(document)} />
            <FactRow label={t('Category')} value={label} />
            <FactRow label={version > 1 ? t('Updated') : t('Sent')} value={momentLabel(uploadedAt)} />
            {expiresOn && <FactRow label={t('Expires')} value={dayLabel(expiresOn)} />}
            {requiresAck && ackDueDay && <FactRow label={t('Confirm by')} value={dayLabel(ackDueDay)} />}
            {recalledAt ? (
                <FactRow label={t('Recalled')} value={momentLabel(recalledAt)} />
            ) : (
                <ActionButton small icon="file-pdf" title={t('Open the PDF')} onPress={onOpen} />
            )}
        </Card>
    );
}

function Progress({ document: { reach, requiresAck }, onOpen }) {
    useChannel('reach');
    return (
        <TitledGroup title={t('Reach')} icon="bullseye" tone="success">
            <ReachSummary counts={reach} requiresAck={requiresAck} />
            <ActionButton small kind="tinted" title={t('Report and reminders')} onPress={onOpen} />
        </TitledGroup>
    );
}

function DocumentDetailsScreen({ navigation, route }) {
    const { id, page, find } = route.params;
    const query = useDocument(id);
    const renderActions = (actions) =>
        actions.length > 0 && (
            <Card flush>
                {actions.map(({ run, ...row }) => (
                    <MenuRow key={row.title} {...row} onPress={run} />
                ))}
            </Card>
        );
    const renderDocument = (document) => (
        <Page onRefresh={query.refetch}>
            <Summary
                document={document}
                onOpen={() => navigation.navigate('Document', { id, page, find }, { pop: true })}
            />
            {document.reach && (
                <Progress
                    document={document}
                    onOpen={() => navigation.navigate('Reach', { subjectType: 'document', id })}
                />
            )}
            {document.recalledAt ? (
                <Stack gap="sm">
                    <Text variant="subtitle" role="heading" aria-level={2}>
                        {t('Who had opened it')}
                    </Text>
                    <OpensList url={`/documents/${id}/opens`} />
                </Stack>
            ) : (
                renderActions(readerActions(navigation, document))
            )}
            <VersionHistory document={document} canOpen={document.can.edit} />
            {document.can.manage && <ManageDocument document={document} />}
        </Page>
    );
    return (
        <Screen title={t('Document details')}>
            <Loaded query={query}>{renderDocument}</Loaded>
        </Screen>
    );
}

export default DocumentDetailsScreen;
