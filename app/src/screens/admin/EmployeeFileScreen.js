import { StyleSheet } from 'react-native';
import ArchiveButton from '../../components/documents/ArchiveButton';
import PersonalFile from '../../components/documents/PersonalFile';
import { useFileRights } from '../../components/documents/useFileRights';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { usePersonQuery } from '../../services/people.service';
import { space } from '../../theme/tokens';

const Owner = ({ person }) => (
    <Card flush>
        <PersonRow person={person} />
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
    return (
        <Screen title="Employee file" add={add}>
            <Loaded query={usePersonQuery(id)}>
                {(person) => (
                    <PersonalFile
                        employeeId={id}
                        parts={rights}
                        firstSegment="documents"
                        header={<Owner person={person} />}
                    />
                )}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({ archive: { margin: space.md } });

export default EmployeeFileScreen;
