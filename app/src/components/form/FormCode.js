import { useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { themed, useTheme } from '../../theme/themed';
import { radius, space, typeScale } from '../../theme/tokens';
import Labelled from '../common/Labelled';
import { useFormField } from './useFormField';

/** A code with one box a character. `clean` tidies what is typed or pasted; other props go to OtpInput. */
function FormCode({ name, label, hint, length, clean = String, ...props }) {
    const { tones, isRtl } = useTheme();
    const styles = useStyles();
    const { onChange, error } = useFormField(name);
    const boxes = useRef();
    // Left to itself, OtpInput drops a pasted code that has spaces in it.
    const typing = { maxLength: undefined, onChangeText: (text) => boxes.current.setValue(clean(text)) };
    return (
        <Labelled label={label} hint={hint} error={error}>
            <OtpInput
                ref={boxes}
                numberOfDigits={length}
                focusColor={tones.primary.ink}
                onTextChange={onChange}
                textInputProps={{
                    ...typing,
                    'aria-label': label,
                    autoCapitalize: 'characters',
                    autoCorrect: false,
                }}
                theme={{
                    containerStyle: isRtl ? styles.turnedBoxes : styles.boxes,
                    pinCodeContainerStyle: styles.box,
                    pinCodeTextStyle: styles.character,
                }}
                {...props}
            />
        </Labelled>
    );
}

const useStyles = themed(({ colors }) => ({
    boxes: { gap: space.xs },
    // A code reads from the left in every language.
    turnedBoxes: { gap: space.xs, flexDirection: 'row-reverse' },
    box: {
        flex: 1,
        width: 'auto',
        height: 48,
        borderRadius: radius.field,
        borderColor: colors.outline,
        backgroundColor: colors.field,
    },
    character: { ...typeScale.title, color: colors.text, textTransform: 'uppercase' },
}));

export default FormCode;
