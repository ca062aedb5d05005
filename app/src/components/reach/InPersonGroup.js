import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import MenuRow from '../ui/MenuRow';
import TitledGroup from '../ui/TitledGroup';
import Folded from './Folded';
import { missingOf } from './shares';

/** The way to those whom the app does not reach, and who has told how many. A row opens its signed sheet. */
function InPersonGroup({ reach }) {
    const navigation = useNavigation();
    const openSheet = (fileId) => navigation.navigate('File', { fileId, title: t('Signed sheet') });
    const { subjectType, subjectId, isLive, requiresAck, tellings } = reach;
    const canTell = isLive && missingOf(reach, requiresAck) > 0;
    if (!canTell && tellings.length === 0) return null;
    return (
        <TitledGroup flush title={t('The last people')} icon="walking" tone="cyan">
            {canTell && (
                <MenuRow
                    icon="comments"
                    tone="cyan"
                    title={t('Tell in person')}
                    hint={t('Print a poster or a sign-off sheet, and record who was told')}
                    onPress={() => navigation.navigate('InPerson', { subjectType, id: subjectId })}
                />
            )}
            <Folded first={3}>
                {tellings.map(({ id, day, told: count, recorderName: name, fileId }) => (
                    <MenuRow
                        key={id}
                        icon={fileId ? 'file-signature' : 'user-check'}
                        tone="cyan"
                        title={t('{count, plural, one {# person} other {# people}} told on {day}', {
                            count,
                            day: dayLabel(day),
                        })}
                        hint={
                            fileId
                                ? t('Recorded by {name}, with a signed sheet', { name })
                                : t('Recorded by {name}', { name })
                        }
                        onPress={fileId ? () => openSheet(fileId) : undefined}
                    />
                ))}
            </Folded>
        </TitledGroup>
    );
}

export default InPersonGroup;
