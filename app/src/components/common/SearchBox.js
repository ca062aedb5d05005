import { TextInput } from 'react-native';
import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { radius, sizes, space, typeScale } from '../../theme/tokens';
import Icon from './Icon';
import RoundButton from './RoundButton';
import Stack from './Stack';

function SearchBox({ label, value, onChangeText, style, ...props }) {
    const { colors, isRtl } = useTheme();
    const styles = useStyles();
    return (
        <Stack row gap="none" style={style}>
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.secondary}
                value={value}
                onChangeText={onChangeText}
                maxLength={200}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={[styles.input, isRtl && styles.fromRight]}
                {...props}
            />
            <Icon name="search" size={14} color="secondary" style={styles.icon} />
            {Boolean(value) && (
                <RoundButton
                    bare
                    icon="times"
                    label={t('Clear search')}
                    onPress={() => onChangeText('')}
                    style={styles.clear}
                />
            )}
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touch,
        paddingHorizontal: 40,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.button,
        backgroundColor: colors.card,
        color: colors.text,
        fontSize: typeScale.prose.fontSize,
    },
    fromRight: { textAlign: 'right' },
    icon: { position: 'absolute', start: space.lg },
    clear: { position: 'absolute', end: 0 },
}));

export default SearchBox;
