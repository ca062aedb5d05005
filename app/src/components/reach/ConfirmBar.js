import { useDispatch } from 'react-redux';
import { needsConfirming } from '../../../../rules/reach';
import { useQueued } from '../../hooks/useQueued';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { confirmationSlot, queueConfirmation, useAttentionInfiniteQuery } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Strip from '../ui/Strip';
import AnswerForm from './AnswerForm';
import DueTag from './DueTag';

function OwnDueTag({ subject: { id, ackDueDay } }) {
    const owed = useAttentionInfiniteQuery().data?.pages.flatMap(({ items }) => items);
    return <DueTag day={ackDueDay} toldDay={owed?.find(({ subjectId }) => subjectId === id)?.toldDay} />;
}

/** The one tap that confirms a must-read, and what became of it. `fields` go with the call. */
function ConfirmBar({ subjectType, subject, fields }) {
    const dispatch = useDispatch();
    const { timeZone } = useSession().employee.company;
    const queued = useQueued('confirmation').find(({ slot }) => slot === confirmationSlot(subject.id));
    if (!subject.requiresAck || subject.isAddressed === false) return null;
    if (!needsConfirming(subject))
        return (
            <Strip
                tone="success"
                text={t('You confirmed this on {time}', {
                    time: momentLabel(subject.acknowledgedAt, timeZone),
                })}
            />
        );
    if (queued && !queued.error && queued.body.version >= subject.ackVersion)
        return <Strip tone="warning" icon="clock" text={t('Pending: your confirmation is on its way.')} />;

    const request = subject.acknowledgedVersion
        ? t('This has changed. Please confirm again.')
        : t('HR asks you to confirm.');
    return (
        <Stack gap="sm">
            <Stack row wrap gap="sm">
                <Text variant="strong" color="label" style={{ flexShrink: 1 }}>
                    {request}
                </Text>
                <OwnDueTag subject={subject} />
            </Stack>
            {subject.questions?.length > 0 ? (
                <AnswerForm key={subject.version} {...{ subjectType, subject, fields }} />
            ) : (
                <ActionButton
                    small
                    icon="check"
                    title={t('I have read this')}
                    onPress={() => report(dispatch(queueConfirmation(subjectType, subject, fields)))}
                />
            )}
        </Stack>
    );
}

export default ConfirmBar;
