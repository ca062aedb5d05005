import { StyleSheet } from 'react-native';
import ArchiveButton from '../../components/documents/ArchiveButton';
import PersonalFile from '../../components/documents/PersonalFile';
import { useFileRights } from '../../components/documents/useFileRights';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Screen from '../../components/ui/Screen';
import { usePersonQuery } from '../../services/people.service';
import { space } from '../../theme/tokens';

const Owner = ({ person, onOpenRecord }) => (
    <Card flush>
        <PersonRow person={person} />
        {onOpenRecord && (
            <MenuRow
                icon="check-double"
                tone="success"
                title="Confirmations"
                hint="What they have confirmed, and what they owe"
                onPress={onOpenRecord}
            />
        )}
        <ArchiveButton
            small
            title="Download their files as a ZIP"
            url="/document-archives"
            params={{ employeeId: person.id }}
            style={styles.archive}
        />
    </Card>
);

function EmployeeFileScreen({ navigation, route }) {
    const { id } = route.params;
    const rights = useFileRights();
    const add = rights.includes('documents') && {
        label: 'Upload a document',
        onPress: () => navigation.navigate('UploadDocument', { employeeId: id }),
    };
    const onOpenRecord =
        rights.includes('documents') && (() => navigation.navigate('PersonConfirmations', { id }));
    return (
        <Screen title="Employee file" add={add}>
            <Loaded query={usePersonQuery(id)}>
                {(person) => (
                    <PersonalFile
                        employeeId={id}
                        parts={rights}
                        firstSegment="documents"
                        header={<Owner person={person} onOpenRecord={onOpenRecord} />}
                    />
                )}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({ archive: { margin: space.md } });

export default EmployeeFileScreen;
