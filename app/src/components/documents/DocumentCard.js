import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import DocumentTags from './DocumentTags';
import { useCategories } from './useCategories';
import { useHolderLabel } from './useHolderLabel';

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

/** Opens the file, or `asHr` its record: looking a document up is not yet an access to it. */
function DocumentCard({ document, asHr, isFoundInText }) {
    const navigation = useNavigation();
    const { id, title, category, version, uploadedAt } = document;
    const { label, icon, tone } = useCategories().of(category);
    const facts = [label, version > 1 && t('Version {version}', { version }), dayLabel(uploadedAt)];
    return (
        <Card edge={tone} onPress={() => navigation.navigate(asHr ? 'DocumentDetails' : 'Document', { id })}>
            <Stack row>
                <IconTile icon={icon} tone={tone} />
                <Stack fill gap="xs">
                    <Text variant="subtitle" numberOfLines={3}>
                        {title}
                    </Text>
                    <Text variant="caption" color="secondary">
                        {facts.filter(Boolean).join(' · ')}
                    </Text>
                    {asHr && <Holder document={document} />}
                    {isFoundInText && <Note icon="search" text={t('Found in its text')} />}
                    <DocumentTags document={document} asHr={asHr} />
                </Stack>
                <Icon name="chevron-right" size={13} color="outline" />
            </Stack>
        </Card>
    );
}

export default DocumentCard;
