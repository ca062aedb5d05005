import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { openSubject } from '../../navigation/subjects';
import { useInboxInfiniteQuery } from '../../services/inbox.service';

const renderNotice = ({ item }) => (
    <Card flush>
        <MenuRow icon="bell" title={item.title} hint={item.body} onPress={() => openSubject(item)} />
    </Card>
);

const InboxScreen = () => (
    <Screen title="Notifications">
        <PagedList
            query={useInboxInfiniteQuery()}
            renderItem={renderNotice}
            empty={{ icon: 'bell', title: 'Nothing new' }}
        />
    </Screen>
);

export default InboxScreen;
