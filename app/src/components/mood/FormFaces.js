import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useFormField } from '../form/useFormField';
import { SCORES, faceOf } from './faces';

function Face({ score, isChosen, onPress }) {
    const { tones } = useTheme();
    const styles = useStyles();
    const { label, icon, tone } = faceOf(score);
    const { ink, tint } = tones[tone];
    return (
        <Touchable
            role="radio"
            label={t('{label}, {score} of {most}', { label, score, most: SCORES.length })}
            aria-checked={isChosen}
            onPress={onPress}
            style={[styles.face, isChosen && { borderColor: ink, backgroundColor: tint }]}
        >
            <Icon name={icon} size={32} color={tone} />
            <Text
                variant="caption"
                color={isChosen ? tone : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {label}
            </Text>
        </Touchable>
    );
}

/** A score from 1 to 5, chosen by its face. */
function FormFaces({ name, label }) {
    const { value, onChange, error } = useFormField(name);
    return (
        <Labelled label={label} error={error}>
            <Stack row gap="xs" role="radiogroup" aria-label={label}>
                {SCORES.map((score) => (
                    <Face
                        key={score}
                        score={score}
                        isChosen={score === value}
                        onPress={() => onChange(score)}
                    />
                ))}
            </Stack>
        </Labelled>
    );
}

const useStyles = themed(({ colors }) => ({
    face: {
        flex: 1,
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: space.md,
        borderWidth: 2,
        borderColor: colors.card,
        borderRadius: radius.button,
    },
}));

export default FormFaces;
