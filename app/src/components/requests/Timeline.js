import { View } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { momentLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import IconTile from '../ui/IconTile';
import AttachmentRows from './AttachmentRows';
import { REQUEST_STATUS_LOOKS } from './looks';

const MARK_SIZE = 32;

const LOOKS = {
    status: ({ status, author }) => ({
        ...REQUEST_STATUS_LOOKS[status],
        headline:
            status === 'open'
                ? t('{name} sent the request', { name: author.fullName })
                : t('{name} set it to {status}', {
                      name: author.fullName,
                      status: REQUEST_STATUS_LOOKS[status].label,
                  }),
    }),
    assignment: ({ assignee }) => ({
        icon: 'user-check',
        tone: 'violet',
        headline: assignee ? t('Assigned to {name}', { name: assignee.fullName }) : t('No longer assigned'),
    }),
    message: ({ author }) => ({ headline: author.fullName }),
};

function Entry({ entry, isFromHr, isLast }) {
    const styles = useStyles();
    const { icon, tone, headline } = LOOKS[entry.kind](entry);
    return (
        <View role="listitem" style={styles.entry}>
            <Stack center gap="xs">
                {icon ? (
                    <IconTile round icon={icon} tone={tone} size={MARK_SIZE} />
                ) : (
                    <Avatar person={entry.author} size={MARK_SIZE} />
                )}
                {!isLast && <View style={styles.line} />}
            </Stack>
            <Stack fill gap="none" style={!isLast && styles.spaced}>
                <Text variant="strong">{headline}</Text>
                <Text variant="caption" color="secondary">
                    {momentLabel(entry.createdAt)}
                </Text>
                {Boolean(entry.text) && (
                    <View style={[styles.bubble, isFromHr && styles.fromHr]}>
                        <Text own variant="prose" selectable>
                            {entry.text}
                        </Text>
                    </View>
                )}
                {entry.files?.length > 0 && (
                    <View style={styles.files}>
                        <AttachmentRows files={entry.files} />
                    </View>
                )}
            </Stack>
        </View>
    );
}

/** What has happened to a request and what was said, oldest first. */
const Timeline = ({ request: { timeline, employeeId } }) => (
    <Stack role="list" gap="xs">
        {timeline.map((entry) => (
            <Entry
                key={entry.id}
                entry={entry}
                isFromHr={entry.authorId !== employeeId}
                isLast={entry === timeline.at(-1)}
            />
        ))}
    </Stack>
);

const useStyles = themed(({ colors, tones }) => ({
    entry: { flexDirection: 'row', gap: space.md },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    spaced: { paddingBottom: space.md },
    bubble: {
        marginTop: space.sm,
        padding: space.md,
        borderRadius: radius.button,
        backgroundColor: tones.neutral.tint,
    },
    files: {
        marginTop: space.sm,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.button,
        overflow: 'hidden',
    },
    fromHr: { backgroundColor: tones.primary.tint },
}));

export default Timeline;
