import { useState } from 'react';
import { NO_DUE_DAY } from '../../../../rules/reach';
import { useQueued } from '../../hooks/useQueued';
import { t } from '../../i18n';
import { openSubject } from '../../navigation/subjects';
import { confirmationSlot, useAttentionInfiniteQuery } from '../../services/reach.service';
import { themed } from '../../theme/themed';
import { space } from '../../theme/tokens';
import { useOwedDocuments } from '../collecting/useOwedDocuments';
import ActionButton from '../common/ActionButton';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Tag from '../ui/Tag';
import DueTag from './DueTag';
import { SUBJECT_LOOKS } from './looks';

const SHOWN_FOLDED = 3;

const dueDayOf = ({ ackDueDay }) => ackDueDay ?? NO_DUE_DAY;

function OwedRow({ item, isPending }) {
    const styles = useStyles();
    return (
        <Touchable onPress={() => openSubject(item)} style={styles.row}>
            <IconTile size={36} {...SUBJECT_LOOKS[item.subjectType]} />
            <Stack fill gap="xs">
                <Text variant="strong" numberOfLines={2}>
                    {item.title}
                </Text>
                {Boolean(item.hint) && (
                    <Text variant="caption" color="secondary">
                        {item.hint}
                    </Text>
                )}
                {(isPending || item.ackDueDay || item.toldDay) && (
                    <Stack row>
                        {isPending ? (
                            <Tag label={t('Pending')} tone="warning" icon="clock" />
                        ) : (
                            <DueTag day={item.ackDueDay} toldDay={item.toldDay} />
                        )}
                    </Stack>
                )}
            </Stack>
            <Icon name="chevron-right" size={13} color="outline" />
        </Touchable>
    );
}

/** What the person has yet to confirm or to send, soonest due first. With nothing due there is no card. */
function AttentionCard() {
    const styles = useStyles();
    const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useAttentionInfiniteQuery();
    const pendingSlots = useQueued('confirmation').map(({ slot }) => slot);
    const [isOpen, setIsOpen] = useState(false);
    const mustReads = data?.pages.flatMap((page) => page.items) ?? [];
    const items = [...mustReads, ...useOwedDocuments()].sort((one, other) =>
        dueDayOf(one).localeCompare(dueDayOf(other)),
    );
    if (items.length === 0) return null;

    const shown = isOpen ? items : items.slice(0, SHOWN_FOLDED);
    const showMore = () => (shown.length < items.length ? setIsOpen(true) : fetchNextPage());
    return (
        <Card flush edge="warning" role="region" aria-label={t('Needs your attention')}>
            <Stack row gap="sm" style={styles.heading}>
                <Icon name="exclamation-circle" color="warning" />
                <Stack fill>
                    <Text variant="subtitle" role="heading" aria-level={2}>
                        {t('Needs your attention')}
                    </Text>
                </Stack>
                {mustReads.length > 0 && (
                    <Tag
                        tone="warning"
                        label={t('{count, number}{more, select, true {+} other {}} to confirm', {
                            count: mustReads.length,
                            more: Boolean(hasNextPage),
                        })}
                    />
                )}
            </Stack>
            {shown.map((item) => (
                <OwedRow
                    key={item.subjectId}
                    item={item}
                    isPending={item.isPending || pendingSlots.includes(confirmationSlot(item.subjectId))}
                />
            ))}
            {(shown.length < items.length || hasNextPage) && (
                <ActionButton
                    small
                    kind="plain"
                    title={t('Show more')}
                    busy={isFetchingNextPage}
                    onPress={showMore}
                />
            )}
        </Card>
    );
}

const useStyles = themed(({ colors }) => ({
    heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
}));

export default AttentionCard;
