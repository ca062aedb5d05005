import { useState } from 'react';
import { INVITE_DAYS, inviteLink } from '../../../../rules/accounts';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { copyText } from '../../platform/clipboard';
import { shareText } from '../../platform/shareText';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { ask } from '../ui/dialogs';
import Strip from '../ui/Strip';

function CodeSheet({ person: { fullName, email, inviteCode } }) {
    const styles = useStyles();
    const { server, employee } = useSession();
    // A toast would be hidden behind this sheet.
    const [outcome, setOutcome] = useState(null);
    const link = inviteLink(server, inviteCode);
    const fail = ({ message }) => setOutcome({ tone: 'error', text: message });
    const copy = (text) =>
        copyText(text).then(() => setOutcome({ tone: 'success', text: t('Copied') }), fail);
    const share = () =>
        shareText(
            t('Your HR Hub code is {code}. Choose a password at {link}', { code: inviteCode, link }),
        ).catch(fail);
    return (
        <>
            <Text variant="prose" color="label">
                {t(
                    'Give {name} this code or its link. It works once, for {days, plural, one {# day} other {# days}}.',
                    { name: fullName, days: INVITE_DAYS },
                )}
                {Boolean(employee?.company.sendsMail && email) &&
                    ` ${t('It is also being sent to {email}.', { email })}`}
            </Text>
            <Text
                variant="display"
                color="primary"
                center
                selectable
                testID="invite-code"
                style={styles.code}
            >
                {inviteCode}
            </Text>
            <Text variant="caption" color="secondary" center selectable>
                {link}
            </Text>
            {outcome && <Strip {...outcome} />}
            <Stack gap="sm">
                {shareText && <ActionButton icon="share-alt" title={t('Share')} onPress={share} />}
                <ActionButton
                    kind={shareText ? 'tinted' : 'filled'}
                    icon="link"
                    title={t('Copy link')}
                    onPress={() => copy(link)}
                />
                <ActionButton
                    kind="tinted"
                    icon="copy"
                    title={t('Copy code')}
                    onPress={() => copy(inviteCode)}
                />
            </Stack>
        </>
    );
}

const useStyles = themed(({ tones }) => ({
    code: {
        letterSpacing: 4,
        padding: space.lg,
        borderRadius: radius.button,
        backgroundColor: tones.primary.tint,
    },
}));

/** Shows a person's `inviteCode` and its link, to copy or share. */
export const showCode = (title, person) => ask(title, () => <CodeSheet person={person} />);
