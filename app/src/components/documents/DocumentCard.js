import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { dayLabel, factsLabel } from '../../i18n/formats';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { MatchInContext } from '../reading/Marked';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import DocumentTags from './DocumentTags';
import { useCategories } from './useCategories';
import { useHolderLabel } from './useHolderLabel';
import { usePin } from './usePins';

const Note = ({ icon, text }) => (
    <Stack row gap="xs">
        <Icon name={icon} size={10} color="secondary" />
        <Stack fill>
            <Text variant="caption" color="secondary" numberOfLines={1}>
                {text}
            </Text>
        </Stack>
    </Stack>
);

const Holder = ({ document }) => (
    <Note icon={document.employee ? 'user' : 'users'} text={useHolderLabel(document)} />
);

/** Opens the file where it has the searched words, or `asHr` its record: to look a document up is not yet an access. */
export const openDocument = (navigation, { id, match }, asHr) =>
    navigation.navigate(asHr ? 'DocumentDetails' : 'Document', { id, page: match?.page, find: match?.term });

export const foundOn = ({ page }) => t('Found on page {page}', { page });

function DocumentCard({ document, asHr }) {
    const navigation = useNavigation();
    const { isKept } = usePin(document);
    const { title, category, version, uploadedAt, match } = document;
    const { label, icon, tone } = useCategories().of(category);
    const facts = [label, version > 1 && t('Version {version}', { version }), dayLabel(uploadedAt)];
    return (
        <Card edge={tone} onPress={() => openDocument(navigation, document, asHr)}>
            <Stack row>
                <IconTile icon={icon} tone={tone} />
                <Stack fill gap="xs">
                    <Text variant="subtitle" numberOfLines={3}>
                        {title}
                    </Text>
                    <Text variant="caption" color="secondary">
                        {factsLabel(facts)}
                    </Text>
                    {asHr && <Holder document={document} />}
                    {isKept && !asHr && <Note icon="thumbtack" text={t('Kept offline')} />}
                    {match && <Note icon="search" text={foundOn(match)} />}
                    {match?.context && <MatchInContext context={match.context} numberOfLines={3} />}
                    <DocumentTags document={document} asHr={asHr} />
                </Stack>
                <Icon name="chevron-right" size={13} color="outline" />
            </Stack>
        </Card>
    );
}

export default DocumentCard;
