import PostForm from '../../components/feed/compose/PostForm';
import Screen from '../../components/ui/Screen';
import { useQueued } from '../../hooks/useQueued';
import { t } from '../../i18n';

/** Params: `announcement` starts as one, and `unsent` is the id of a post in the outbox to rewrite. */
function ComposeScreen({ route: { params } }) {
    const unsent = useQueued('post').find(({ body }) => body.id === params?.unsent);
    const start = unsent
        ? { ...unsent.body, localFiles: unsent.files }
        : { isAnnouncement: Boolean(params?.announcement) };
    return (
        <Screen title={start.isAnnouncement ? t('New announcement') : t('New post')}>
            <PostForm start={start} />
        </Screen>
    );
}

export default ComposeScreen;
