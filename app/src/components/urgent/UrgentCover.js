import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import Overlay from '../../platform/Overlay';
import { queueConfirmation, reportSeen } from '../../services/reach.service';
import { standingOf } from '../../store/sessionSlice';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Reading from '../feed/Reading';
import { useReading } from '../feed/useReading';
import Card from '../ui/Card';
import Page from '../ui/Page';
import AnswerButtons from './AnswerButtons';
import { useOwnNotices } from './useOwnNotices';

function Notice({ notice, onAnswer, onClose }) {
    const styles = useStyles();
    const dispatch = useDispatch();
    const { top, bottom } = useSafeAreaInsets();
    const { timeZone } = useSession().employee.company;
    const reading = useReading(notice);
    const { id, version, rollCall } = notice;
    const { language } = reading;
    useEffect(() => {
        Keyboard.dismiss();
        dispatch(reportSeen([{ id, version }]));
    }, [dispatch, id, version]);
    return (
        <View style={[styles.ground, { paddingTop: top, paddingBottom: bottom }]}>
            <Page style={styles.page}>
                <Stack gap="sm" style={styles.heading}>
                    <Icon name="exclamation-triangle" size={44} color="onFill" />
                    <Text center variant="display" color="onFill" role="heading" aria-level={1}>
                        {t('Urgent notice')}
                    </Text>
                    <Text color="onFill">{momentLabel(notice.createdAt, timeZone)}</Text>
                </Stack>
                <Card>
                    <Stack role="alert">
                        <Reading reading={reading} />
                    </Stack>
                    {rollCall ? (
                        <AnswerButtons {...{ notice, language, onAnswer }} />
                    ) : (
                        <ActionButton
                            icon="check"
                            title={t('I have read this')}
                            onPress={() => report(dispatch(queueConfirmation('post', notice, { language })))}
                        />
                    )}
                    {!notice.isOwed && (
                        <ActionButton kind="tinted" tone="neutral" title={t('Close')} onPress={onClose} />
                    )}
                </Card>
            </Page>
        </View>
    );
}

/** It stays after a call for help, or an answer given offline, to say whether that has got through. */
function Cover() {
    const notices = useOwnNotices();
    const isOffline = useIsOffline();
    const [heldId, hold] = useState(null);
    const notice = notices.find(({ id, isOwed }) => isOwed || id === heldId);
    return (
        notice && (
            <Overlay label={t('Urgent notice')}>
                <Notice
                    key={notice.id}
                    notice={notice}
                    onAnswer={(answer) => hold(answer === 'help' || isOffline ? notice.id : null)}
                    onClose={() => hold(null)}
                />
            </Overlay>
        )
    );
}

/** Mounted once. Covers the app with each urgent notice until it is answered. */
const UrgentCover = () => standingOf(useSession()) === 'member' && <Cover />;

const useStyles = themed(({ tones }) => ({
    ground: { flex: 1, backgroundColor: tones.error.fill },
    page: { flexGrow: 1, justifyContent: 'center', maxWidth: sizes.narrowColumn + 4 * space.xxl },
    heading: { alignItems: 'center' },
}));

export default UrgentCover;
