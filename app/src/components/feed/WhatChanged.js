import { diffWords } from 'diff';
import { useMemo } from 'react';
import { Text as Span } from 'react-native';
import { inLanguage, shownText } from '../../../../rules/translations';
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

/** A translation that did not follow the change, or came after the confirmation, shows nothing of it. */
function ChangedWords({ before, post, language }) {
    const hasBoth = before.translations?.[language] && !inLanguage(post, language).isOutdated;
    const [old, now] = [before, post].map((version) => inLanguage(version, hasBoth ? language : null));
    return (
        <>
            {Boolean(old.title || now.title) && (
                <Words variant="title" before={old.title} after={now.title} />
            )}
            <Words variant="prose" color="label" before={shownText(old)} after={shownText(now)} />
        </>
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

/** An announcement against the version that this person confirmed, in the `language` that they are reading. */
function WhatChanged({ post, language }) {
    const confirmed = useConfirmedVersionQuery({ id: post.id, version: post.acknowledgedVersion });
    return (
        <Loaded query={confirmed}>
            {(before) => (
                <>
                    <Text color="secondary">
                        {t('Since you confirmed it: new words are underlined, and old ones struck out.')}
                    </Text>
                    <ChangedWords {...{ before, post, language }} />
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
