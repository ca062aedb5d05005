import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { reachUrl } from '../../services/reach.service';
import { space } from '../../theme/tokens';
import Text from '../common/Text';
import ArchiveButton from '../documents/ArchiveButton';
import MenuRow from '../ui/MenuRow';
import TitledGroup from '../ui/TitledGroup';

/** What outlasts the audience: those who confirmed and are gone, the files kept for them, and the certificate. */
function RecordGroup({ reach, onOpen }) {
    const navigation = useNavigation();
    const { subjectType, subjectId: id, apart, keptFiles, hasRecord } = reach;
    if (!hasRecord) return null;
    return (
        <TitledGroup flush title={t('The record')} icon="stamp" tone="success">
            <Text variant="caption" color="secondary" style={styles.note}>
                {t('Every confirmation is kept with the version that was confirmed.')}
            </Text>
            {apart > 0 && (
                <MenuRow
                    icon="door-open"
                    tone="cyan"
                    title={t('Confirmed, then left or moved')}
                    hint={t('{count, plural, one {# person} other {# people}}, not counted above', {
                        count: apart,
                    })}
                    onPress={() => onOpen({ standing: 'apart' })}
                />
            )}
            {keptFiles.map(({ fileId, name, version }) => (
                <MenuRow
                    key={fileId}
                    icon="file"
                    tone="info"
                    title={name}
                    hint={t('Kept from version {version}', { version })}
                    onPress={() => navigation.navigate('File', { fileId, title: name })}
                />
            ))}
            <ArchiveButton
                small
                icon="file-pdf"
                title={t('Download the certificate')}
                url={reachUrl({ subjectType, id }, 'certificate')}
                style={styles.button}
            />
        </TitledGroup>
    );
}

const styles = StyleSheet.create({
    note: { marginTop: space.md, marginHorizontal: space.lg },
    button: { margin: space.md },
});

export default RecordGroup;
