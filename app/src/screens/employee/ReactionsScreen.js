import Byline from '../../components/feed/Byline';
import { REACTION_LOOKS } from '../../components/feed/reactionLooks';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import { t } from '../../i18n';
import { useReactionsInfiniteQuery } from '../../services/feed.service';

const keyOf = ({ employeeId }) => employeeId;

const renderReaction = ({ item }) => (
    <Card>
        <Byline author={item.employee}>
            <Tag {...REACTION_LOOKS[item.kind]} />
        </Byline>
    </Card>
);

const ReactionsScreen = ({ route }) => (
    <Screen title={t('Reactions')}>
        <PagedList
            query={useReactionsInfiniteQuery(route.params.id)}
            keyExtractor={keyOf}
            renderItem={renderReaction}
            empty={{ icon: 'thumbs-up', title: t('No reactions yet') }}
        />
    </Screen>
);

export default ReactionsScreen;
