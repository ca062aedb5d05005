import { View } from 'react-native';
import Stack from '../../components/common/Stack';
import PersonDetails from '../../components/people/PersonDetails';
import { sectionsOf } from '../../components/people/personSections';
import Loaded from '../../components/ui/Loaded';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { usePersonQuery } from '../../services/people.service';
import { themed } from '../../theme/themed';
import { column, space } from '../../theme/tokens';

/** The details stand beside the lists at a desk, and are the first segment on a phone. */
function PersonPage({ person, segment, onSegment, onRefresh }) {
    const styles = useStyles();
    const isWide = useIsWide();
    const details = <PersonDetails person={person} onRefresh={onRefresh} />;
    const sections = sectionsOf(person);
    if (sections.length === 0) return details;

    const options = isWide ? sections : [{ value: 'details', label: t('Details') }, ...sections];
    const { value, List } = options.find((option) => option.value === segment) ?? options[0];
    return (
        <View style={styles.panes}>
            {isWide && <View style={styles.aside}>{details}</View>}
            <Stack fill gap="none">
                <View style={[styles.segments, !List && styles.overHero]}>
                    <Pills
                        scroll={!isWide}
                        label={t('Show')}
                        options={options}
                        value={value}
                        onChange={onSegment}
                    />
                </View>
                {List ? <List key={value} employeeId={person.id} /> : details}
            </Stack>
        </View>
    );
}

function PersonScreen({ navigation, route }) {
    const { id, segment } = route.params;
    const query = usePersonQuery(id);
    const known = query.currentData;
    const add = known?.can.seeDocuments && {
        label: t('Upload a document'),
        onPress: () => navigation.navigate('UploadDocument', { employeeId: id }),
    };
    return (
        <Screen title={known?.fullName ?? t('Person')} add={add}>
            <Loaded query={query}>
                {(person) => (
                    <PersonPage
                        person={person}
                        segment={segment}
                        onSegment={(next) => navigation.setParams({ segment: next })}
                        onRefresh={query.refetch}
                    />
                )}
            </Loaded>
        </Screen>
    );
}

const useStyles = themed(({ colors }) => ({
    panes: { flex: 1, flexDirection: 'row' },
    aside: { width: '40%', maxWidth: 420, borderEndWidth: 1, borderEndColor: colors.border },
    segments: { ...column, paddingHorizontal: space.lg, paddingTop: space.md },
    overHero: { paddingBottom: space.md },
}));

export default PersonScreen;
