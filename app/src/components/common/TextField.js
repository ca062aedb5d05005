import { useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Labelled from './Labelled';
import RoundButton from './RoundButton';
import Text from './Text';

/** `limit` shows a used/limit counter; `secret` hides the text behind an eye toggle; `tools` stand above the box. */
function TextField({ label, error, hint, limit, secret, multiline, tall, tools, value, style, ...props }) {
    const styles = useStyles();
    const { isRtl } = useTheme();
    const [isShown, setShown] = useState(false);
    const counter = limit && (
        <Text variant="caption" color={value.length > limit ? 'error' : 'secondary'}>
            {value.length}/{limit}
        </Text>
    );
    return (
        <Labelled label={label} error={error} hint={hint} counter={counter} style={style}>
            {tools}
            <View>
                <TextInput
                    mode="outlined"
                    aria-label={label}
                    value={value}
                    error={Boolean(error)}
                    multiline={multiline}
                    // iOS brings a field above the keyboard only if the field does not scroll by itself.
                    scrollEnabled={multiline ? false : undefined}
                    secureTextEntry={secret && !isShown}
                    {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
                    style={[styles.input, !multiline && styles.line]}
                    contentStyle={[
                        isRtl && styles.fromRight,
                        multiline && styles.lines,
                        tall && styles.tall,
                        secret && styles.beforeEye,
                    ]}
                    outlineStyle={styles.outline}
                    {...props}
                />
                {secret && (
                    <RoundButton
                        bare
                        icon={isShown ? 'eye-slash' : 'eye'}
                        color="secondary"
                        label={isShown ? t('Hide what is typed') : t('Show what is typed')}
                        onPress={() => setShown(!isShown)}
                        style={styles.eye}
                    />
                )}
            </View>
        </Labelled>
    );
}

const useStyles = themed(({ colors }) => ({
    input: { backgroundColor: colors.field },
    line: { height: 48 },
    lines: { minHeight: 128, paddingTop: space.md, paddingBottom: space.md, textAlignVertical: 'top' },
    tall: { minHeight: 220 },
    fromRight: { textAlign: 'right' },
    outline: { borderRadius: radius.field },
    beforeEye: { paddingEnd: 48 },
    eye: { position: 'absolute', top: 2, end: 2 },
}));

export default TextField;
