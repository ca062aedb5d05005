import CaseCard from '../../components/feed/CaseCard';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { useModerationCaseQuery } from '../../services/moderation.service';

function explanationOf({ state, status }) {
    if (state === 'visible') return { tone: 'success', text: t('HR has reviewed this and restored it.') };
    return status === 'open'
        ? {
              tone: 'warning',
              text: t('Several colleagues reported this, so it is hidden until HR has reviewed it.'),
          }
        : {
              tone: 'warning',
              text: t('HR has hidden this from your colleagues. To ask why, send HR a request.'),
          };
}

/** Where a moderation notice leads: for HR to decide, and for the author to learn what happened. */
function ModerationCaseScreen({ route }) {
    const query = useModerationCaseQuery(route.params.id);
    return (
        <Screen title={t('Moderation')}>
            <Loaded query={query}>
                {(item) => (
                    <Page onRefresh={query.refetch}>
                        {!item.can.decide && <Strip {...explanationOf(item)} />}
                        <CaseCard item={item} />
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default ModerationCaseScreen;
