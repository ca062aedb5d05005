import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { useJoiningQuery } from '../../services/roster.service';
import ActionButton from '../common/ActionButton';
import JoinedRow from '../roster/JoinedRow';
import TitledGroup from '../ui/TitledGroup';

const WORST_SHOWN = 2;

const worstOf = (units) =>
    units.filter(({ id, joined, total }) => id && joined < total).slice(0, WORST_SHOWN);

/** While anyone has not joined: how many have, and the sites and departments that lag most. */
function JoiningCard() {
    const navigation = useNavigation();
    const { data } = useJoiningQuery();
    if (!data || data.joined === data.total) return null;
    const open = () => navigation.navigate('Joining');
    return (
        <TitledGroup
            flush
            title={t('Who has joined')}
            icon="user-check"
            tone="info"
            action={<ActionButton small kind="plain" title={t('See all')} onPress={open} />}
        >
            <JoinedRow title={t('Everyone')} joined={data.joined} total={data.total} />
            {[data.sites, data.departments].flatMap(worstOf).map(({ id, name, ...counts }) => (
                <JoinedRow key={id} title={name} {...counts} />
            ))}
        </TitledGroup>
    );
}

export default JoiningCard;
