import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import ConfirmBar from '../reach/ConfirmBar';
import Strip from '../ui/Strip';
import AllClearButton from './AllClearButton';
import AnswerButtons from './AnswerButtons';
import { useOwnNotices } from './useOwnNotices';

export function AllClearStrip({ post }) {
    const time = momentLabel(post.allClearAt, useSession().employee.company.timeZone);
    return <Strip tone="success" text={t('All clear since {time}', { time })} />;
}

function OwnAnswer({ post, language }) {
    const notice = useOwnNotices().find(({ id }) => id === post.id);
    return notice && <AnswerButtons small {...{ notice, language }} />;
}

/** What an urgent notice's card asks of its reader, and offers to its managers. */
function UrgentBar({ post, language }) {
    const navigation = useNavigation();
    const { id, rollCall, allClearAt } = post;
    const own = rollCall ? (
        <OwnAnswer {...{ post, language }} />
    ) : (
        <ConfirmBar subjectType="post" subject={post} fields={{ language }} />
    );
    return (
        <>
            {allClearAt ? <AllClearStrip post={post} /> : own}
            {post.can?.manage && (
                <Stack row wrap gap="sm">
                    {rollCall ? (
                        <ActionButton
                            small
                            kind="tinted"
                            icon="clipboard-check"
                            title={t('Roll call')}
                            onPress={() => navigation.navigate('RollCall', { id })}
                        />
                    ) : (
                        !allClearAt && <AllClearButton post={post} />
                    )}
                </Stack>
            )}
        </>
    );
}

export default UrgentBar;
