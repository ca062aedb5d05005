import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. `label` names it where its text does not. */
const Touchable = ({ label, role = 'button', style, disabled, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...props}
    />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });

export default Touchable;
