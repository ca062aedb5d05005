import { CATEGORY_LOOKS } from '../../components/documents/categoryLooks';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/useSession';
import { useDocumentsInfiniteQuery } from '../../services/documents.service';
import { dayLabel } from '../../utils/dates';

const EMPTY = { icon: 'folder-open', title: 'No documents yet', hint: 'What HR gives you appears here.' };

function DocumentsScreen({ navigation }) {
    const { employee } = useSession();
    const renderDocument = ({ item: { id, title, category, uploadedAt } }) => {
        const { label, icon, tone } = CATEGORY_LOOKS[category];
        return (
            <Card flush edge={tone}>
                <MenuRow
                    icon={icon}
                    tone={tone}
                    title={title}
                    hint={`${label} · ${dayLabel(uploadedAt)}`}
                    onPress={() => navigation.navigate('Document', { id })}
                />
            </Card>
        );
    };
    return (
        <Screen title="Documents">
            <PagedList
                query={useDocumentsInfiniteQuery({ employeeId: employee.id })}
                renderItem={renderDocument}
                empty={EMPTY}
            />
        </Screen>
    );
}

export default DocumentsScreen;
