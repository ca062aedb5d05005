import { useNavigation } from '@react-navigation/native';
import { needsConfirming } from '../../../../rules/reach';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import { useDeclineMutation, useSignaturesInfiniteQuery } from '../../services/signatures.service';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import DueTag from '../reach/DueTag';
import { useRows } from '../ui/PagedList';
import Strip from '../ui/Strip';
import { askToDecline } from './askToDecline';
import { openSignedCopy } from './openSignedCopy';

function requestOf({ acknowledgedVersion }, answer) {
    if (answer?.state === 'declined') return t('You declined to sign. HR has your reason.');
    return acknowledgedVersion
        ? t('This has changed. Please sign the new version.')
        : t('HR asks you to sign.');
}

/** Below a document that asks for a signature: the two answers, or the signed copy. */
function SignBar({ document }) {
    const { id, version } = document;
    const navigation = useNavigation();
    const { employee } = useSession();
    const isOffline = useIsOffline();
    const [decline] = useDeclineMutation();
    const answers = useRows(useSignaturesInfiniteQuery({ documentId: id, employeeId: employee.id }));
    const answer = answers.find((one) => one.version === version);

    if (!needsConfirming(document)) {
        const time = momentLabel(answer?.createdAt ?? document.acknowledgedAt, employee.company.timeZone);
        const open = () => openSignedCopy(navigation, answer, document);
        return (
            <Strip
                tone="success"
                text={t('You signed this on {time}', { time })}
                action={
                    answer?.signedFileId && (
                        <ActionButton small tone="success" title={t('Signed copy')} onPress={open} />
                    )
                }
            />
        );
    }
    return (
        <Stack gap="sm">
            <Stack row wrap gap="sm">
                <Text variant="strong" color="label">
                    {isOffline ? t('Signing needs a connection.') : requestOf(document, answer)}
                </Text>
                <DueTag day={document.ackDueDay} />
            </Stack>
            <Stack row gap="sm">
                {!answer && (
                    <ActionButton
                        small
                        kind="tinted"
                        tone="neutral"
                        title={t('Decline')}
                        disabled={isOffline}
                        onPress={() => askToDecline(document, (input) => decline({ id, ...input }).unwrap())}
                    />
                )}
                <Stack fill>
                    <ActionButton
                        small
                        icon="signature"
                        title={t('Sign')}
                        disabled={isOffline}
                        onPress={() => navigation.navigate('SignDocument', { id, version })}
                    />
                </Stack>
            </Stack>
        </Stack>
    );
}

export default SignBar;
