import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, sizes, space, typeScale } from '../../theme/tokens';
import Icon from './Icon';
import RoundButton from './RoundButton';
import Stack from './Stack';

const SearchBox = ({ label, value, onChangeText, style, ...props }) => (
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
            style={styles.input}
            {...props}
        />
        <Icon name="search" size={14} color="secondary" style={styles.icon} />
        {Boolean(value) && (
            <RoundButton
                bare
                icon="times"
                label="Clear search"
                onPress={() => onChangeText('')}
                style={styles.clear}
            />
        )}
    </Stack>
);

const styles = StyleSheet.create({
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
    icon: { position: 'absolute', left: space.lg },
    clear: { position: 'absolute', right: 0 },
});

export default SearchBox;
