import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useChannel } from '../../hooks/useChannel';
import { t, worded } from '../../i18n';
import { useSignedNotesInfiniteQuery } from '../../services/mood.service';
import { dayLabel } from '../../i18n/formats';

const EMPTY = worded(() => ({
    icon: 'signature',
    title: t('No signed notes'),
    hint: t('A note appears here when someone turns Anonymous off. Their score stays private.'),
}));

const renderNote = ({ item: { author, day, text } }) => (
    <Card>
        <Stack row>
            <Avatar person={author} />
            <Stack fill gap="none">
                <Text variant="subtitle">{author.fullName}</Text>
                <Text variant="caption" color="secondary">
                    {dayLabel(day)}
                </Text>
            </Stack>
        </Stack>
        <Text own variant="prose" color="label" selectable>
            {text}
        </Text>
    </Card>
);

function SignedNotesScreen() {
    useChannel('climate');
    const notes = useSignedNotesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
    return (
        <Screen title={t('Signed notes')}>
            <PagedList query={notes} renderItem={renderNote} empty={EMPTY} />
        </Screen>
    );
}

export default SignedNotesScreen;
