import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Text from '../common/Text';
import Picture from './Picture';

const TONES = ['primary', 'success', 'info', 'violet', 'cyan', 'pink', 'warning'];

const toneOf = (id) => TONES[parseInt(id.slice(-4), 16) % TONES.length];

function monogram(fullName) {
    const [first, ...rest] = fullName.split(' ').map((word) => [...word][0]);
    return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** A person's photo, over their initials. */
function Avatar({ person: { id, fullName, former, photoFileId, photoUrl }, size = 42, style }) {
    const { tones } = useTheme();
    const tone = former ? 'neutral' : toneOf(id);
    const fontSize = Math.max(12, Math.round(size * 0.36));
    return (
        <View
            aria-hidden
            style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }, style]}
        >
            <Text
                color={tone}
                allowFontScaling={false}
                style={[styles.letters, { fontSize, lineHeight: fontSize * 1.25 }]}
            >
                {monogram(fullName)}
            </Text>
            {photoFileId && <Picture fileId={photoFileId} url={photoUrl} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radius.round, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
    letters: { fontWeight: '700' },
});

export default Avatar;
