import { View } from 'react-native';
import { ROLE_LOOKS } from '../../config/labels';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

const OVERLAP = 44;

function Fact({ icon, tone, label, value }) {
    const styles = useStyles();
    return (
        <Card style={styles.fact}>
            <IconTile icon={icon} tone={tone} size={36} style={styles.factIcon} />
            <Text variant="strong" center>
                {value}
            </Text>
            <Text variant="caption" color="secondary">
                {label}
            </Text>
        </Card>
    );
}

/** The top of a `Page` about one person. `photoAction` sits on the photo's corner; children go under the name. */
function PersonHero({ person, photoAction, children }) {
    const styles = useStyles();
    return (
        <View>
            <Stack center gap="xs" style={styles.hero}>
                <View style={styles.portrait}>
                    <Avatar person={person} size={104} style={styles.avatar} />
                    <View style={styles.photoAction}>{photoAction}</View>
                </View>
                <Text variant="headline" color="onFill" center>
                    {person.fullName}
                </Text>
                {['email', 'phone', 'siteName']
                    .filter((field) => person[field])
                    .map((field) => (
                        <Text key={field} color="onFill" center selectable>
                            {person[field]}
                        </Text>
                    ))}
                {children}
            </Stack>
            <Stack row gap="sm" style={styles.facts}>
                <Fact
                    icon="sitemap"
                    tone="cyan"
                    label={t('Department')}
                    value={person.departmentName ?? t('None')}
                />
                <Fact icon="user-tag" tone="violet" label={t('Role')} value={ROLE_LOOKS[person.role].label} />
                <Fact icon="id-badge" tone="success" label={t('Number')} value={person.employeeNumber} />
            </Stack>
        </View>
    );
}

const useStyles = themed(({ colors, shadow, tones }) => ({
    hero: {
        marginTop: -space.lg,
        marginHorizontal: -space.lg,
        padding: space.xl,
        paddingBottom: OVERLAP + space.lg,
        borderBottomStartRadius: radius.sheet,
        borderBottomEndRadius: radius.sheet,
        backgroundColor: tones.primary.fill,
    },
    // Android takes no touch outside a parent, so the frame leaves room for the button.
    portrait: { paddingHorizontal: space.lg, paddingBottom: space.sm },
    avatar: { borderWidth: 4, borderColor: colors.card, ...shadow.raised },
    photoAction: { position: 'absolute', end: 0, bottom: 0 },
    facts: { marginTop: -OVERLAP, alignItems: 'stretch' },
    fact: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: space.xs, paddingVertical: space.md },
    factIcon: { marginBottom: space.xs },
}));

export default PersonHero;
