import { useAgo } from '../../hooks/useAgo';
import { t } from '../../i18n';
import { factsLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';

/** Who wrote something, and when. Children go at the end of the row. */
function Byline({ author, createdAt, editedAt, small, children }) {
    const facts = [
        author.former ? t('Former employee') : author.departmentName,
        useAgo(createdAt),
        editedAt && t('Edited'),
    ];
    return (
        <Stack row>
            <Avatar person={author} size={small ? 34 : 42} />
            <Stack fill gap="none">
                <Text variant={small ? 'strong' : 'subtitle'}>{author.fullName}</Text>
                <Text variant="caption" color="secondary">
                    {factsLabel(facts)}
                </Text>
            </Stack>
            {children}
        </Stack>
    );
}

export default Byline;
