import { diffWords } from 'diff';
import { useMemo } from 'react';
import { Text as Span } from 'react-native';
import { t } from '../../i18n';
import { useConfirmedVersionQuery } from '../../services/announcements.service';
import { themed } from '../../theme/themed';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Loaded from '../ui/Loaded';
import Tag from '../ui/Tag';

function Words({ before, after, ...props }) {
    const styles = useStyles();
    const parts = useMemo(() => diffWords(before ?? '', after ?? ''), [before, after]);
    return (
        <Text own {...props}>
            {parts.map(({ value, added, removed }, index) => (
                <Span key={index} style={[added && styles.added, removed && styles.removed]}>
                    {removed && parts[index + 1]?.added ? `${value} ` : value}
                </Span>
            ))}
        </Text>
    );
}

const filesOf = ({ media, attachments }) => [...media, ...attachments];

/** A tag for each file that one version has and the other lacks. */
const onlyIn = (version, other, labelOf, tone) =>
    filesOf(version)
        .filter((file) => !filesOf(other).some(({ fileId }) => fileId === file.fileId))
        .map(({ fileId, name, kind }) => (
            <Tag
                key={fileId}
                tone={tone}
                label={labelOf(name ?? (kind === 'video' ? t('Video') : t('Photo')))}
            />
        ));

/** An announcement against the version that this person confirmed. */
function WhatChanged({ post }) {
    const confirmed = useConfirmedVersionQuery({ id: post.id, version: post.acknowledgedVersion });
    return (
        <Loaded query={confirmed}>
            {(before) => (
                <>
                    <Text color="secondary">
                        {t('Since you confirmed it: new words are underlined, and old ones struck out.')}
                    </Text>
                    {Boolean(before.title || post.title) && (
                        <Words variant="title" before={before.title} after={post.title} />
                    )}
                    <Words variant="prose" color="label" before={before.text} after={post.text} />
                    <Stack row wrap gap="sm">
                        {onlyIn(post, before, (name) => t('Added: {name}', { name }), 'success')}
                        {onlyIn(before, post, (name) => t('Removed: {name}', { name }), 'error')}
                    </Stack>
                </>
            )}
        </Loaded>
    );
}

const marked = ({ ink, tint }, textDecorationLine) => ({
    color: ink,
    backgroundColor: tint,
    textDecorationLine,
});

const useStyles = themed(({ tones }) => ({
    added: marked(tones.success, 'underline'),
    removed: marked(tones.error, 'line-through'),
}));

export default WhatChanged;
