import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { shownText } from '../../../../rules/translations';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import MediaGrid from '../media/MediaGrid';
import ConfirmBar from '../reach/ConfirmBar';
import Card from '../ui/Card';
import { ask } from '../ui/dialogs';
import UrgentBar from '../urgent/UrgentBar';
import AttachmentRow from './AttachmentRow';
import Byline from './Byline';
import PostMenu from './PostMenu';
import PostTags from './PostTags';
import ReactionBar from './ReactionBar';
import Reading from './Reading';
import UnreadMark from './UnreadMark';
import { useReading } from './useReading';
import WhatChanged from './WhatChanged';

const isLongText = (text) => text.length >= 520 || text.split('\n').length >= 9;

/** A post in the feed, or `alone` on its own screen. */
function PostCard({ post, alone }) {
    const navigation = useNavigation();
    const [isUnfolded, setUnfolded] = useState(false);
    const { id, isAnnouncement, acknowledgedVersion } = post;
    const reading = useReading(post);
    const { words, language } = reading;
    const isFolded = !alone && !post.urgent && !isUnfolded && isLongText(shownText(words));
    const tone = post.urgent && !post.allClearAt ? 'error' : 'primary';
    const isLive = post.state === 'visible';
    const hasChanged = Boolean(acknowledgedVersion) && acknowledgedVersion < post.version;
    return (
        <Card role="article" edge={isAnnouncement ? tone : undefined}>
            <Byline author={post.author} createdAt={post.createdAt} editedAt={post.editedAt}>
                <Stack row gap="none">
                    {isAnnouncement && <UnreadMark post={post} />}
                    <PostMenu post={post} onDeleted={alone ? navigation.goBack : undefined} />
                </Stack>
            </Byline>
            <PostTags post={post} detailed={alone} />
            <Reading reading={reading} onUnfold={isFolded ? () => setUnfolded(true) : undefined} />
            <MediaGrid items={post.media} />
            {post.attachments.map((file) => (
                <AttachmentRow
                    key={file.fileId}
                    file={file}
                    onPress={() => navigation.navigate('File', { fileId: file.fileId, title: file.name })}
                />
            ))}
            {hasChanged && (
                <ActionButton
                    small
                    kind="tinted"
                    icon="history"
                    title={t('See what changed')}
                    onPress={() =>
                        ask(t('What changed'), () => <WhatChanged post={post} language={language} />)
                    }
                />
            )}
            {isLive && post.urgent && <UrgentBar {...{ post, language }} />}
            {/* No one confirms a text of which they were shown only the start. */}
            {isLive && post.requiresAck && !post.urgent && !isFolded && (
                <ConfirmBar subjectType="post" subject={post} fields={{ language }} />
            )}
            {isLive && (
                <ReactionBar
                    post={post}
                    onComments={alone ? undefined : () => navigation.navigate('Post', { id })}
                />
            )}
        </Card>
    );
}

export default memo(PostCard);
