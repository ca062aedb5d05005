import { memo } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { useAgo } from '../../hooks/useAgo';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import { lookOfKind } from './kindLooks';

function NoticeCard({ notice, onOpen }) {
    const styles = useStyles();
    const { kind, title, body, readAt, createdAt } = notice;
    const { icon, tone, name } = lookOfKind(kind);
    const age = useAgo(createdAt);
    return (
        <Card
            edge={readAt ? 'neutral' : tone}
            label={[!readAt && t('Unread'), name, age, title, body].filter(Boolean).join(', ')}
            onPress={() => onOpen(notice)}
        >
            <Stack row style={styles.row}>
                <IconTile round icon={icon} tone={tone} />
                <Stack fill gap="xs">
                    <Stack row gap="sm">
                        <Text variant="caption" color={tone} style={styles.kind}>
                            {name}
                        </Text>
                        <Text variant="caption" color="secondary">
                            {age}
                        </Text>
                        {!readAt && <View style={styles.dot} />}
                    </Stack>
                    <Text
                        variant={readAt ? 'prose' : 'subtitle'}
                        color={readAt ? 'label' : 'text'}
                        numberOfLines={2}
                    >
                        {title}
                    </Text>
                    {Boolean(body) && (
                        <Text color="secondary" numberOfLines={2}>
                            {body}
                        </Text>
                    )}
                </Stack>
            </Stack>
        </Card>
    );
}

const useStyles = themed(({ tones }) => ({
    row: { alignItems: 'flex-start' },
    kind: { flex: 1, fontWeight: '700' },
    dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: tones.primary.fill },
}));

export default memo(NoticeCard);
