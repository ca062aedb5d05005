import { StyleSheet } from 'react-native';
import { INVITE_DAYS } from '../../../../rules/accounts';
import { useSession } from '../../hooks/useSession';
import { copyText } from '../../platform/clipboard';
import { radius, space, tones } from '../../theme/tokens';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';

function InviteCode({ fullName, code }) {
    const link = `${useSession().server}/app/invite?code=${code}`;
    return (
        <>
            <Text variant="prose" color="label">
                Give {fullName} this code or its link. It works once, for {INVITE_DAYS} days.
            </Text>
            <Text
                variant="display"
                color="primary"
                center
                selectable
                testID="invite-code"
                style={styles.code}
            >
                {code}
            </Text>
            <Text variant="caption" color="secondary" center selectable>
                {link}
            </Text>
            <ActionButton
                icon="link"
                title="Copy link"
                onPress={() => report(copyText(link), 'Link copied')}
            />
        </>
    );
}

const styles = StyleSheet.create({
    code: {
        letterSpacing: 4,
        padding: space.lg,
        borderRadius: radius.button,
        backgroundColor: tones.primary.tint,
    },
});

export default InviteCode;
