import { StyleSheet, View } from 'react-native';
import { NO_UNIT, REASONS, STANDING_LABELS } from '../../../../rules/reach';
import { numberLabel } from '../../../../rules/text';
import { space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';
import ReachSummary from './ReachSummary';
import { STANDING_LOOKS } from './standingLooks';

const Chevron = () => <Icon name="chevron-right" size={13} color="outline" />;

/** How many of an audience have done what was asked: confirmed a must-read, or seen anything else. */
export const doneOf = (counts, requiresAck) => (requiresAck ? counts.acknowledged : counts.seen);

/** A share in whole percent. It reads 100 only when no one is missing. */
export const percentOf = (count, audience) => `${Math.floor((100 * count) / (audience || 1))}%`;

/** A row for each reason that someone is missing. `onOpen(filter)` lists those people. */
export const MissingGroup = ({ reach: { missing }, onOpen }) => (
    <TitledGroup flush title="Who is missing, and why" icon="search" tone="warning">
        {REASONS.filter((standing) => missing[standing] > 0).map((standing) => {
            const { icon, tone, advice } = STANDING_LOOKS[standing];
            const count = numberLabel(missing[standing]);
            return (
                <MenuRow
                    key={standing}
                    icon={icon}
                    tone={tone}
                    title={STANDING_LABELS[standing]}
                    hint={advice}
                    trailing={
                        <>
                            <Tag label={count} tone={tone} />
                            <Chevron />
                        </>
                    }
                    onPress={() => onOpen({ standing })}
                />
            );
        })}
    </TitledGroup>
);

export const DepartmentGroup = ({ reach: { departments, requiresAck }, onOpen }) => (
    <TitledGroup flush title="By department" icon="sitemap" tone="info">
        {departments.map(({ id, name, ...counts }) => (
            <MenuRow
                key={id}
                title={name ?? 'No department'}
                trailing={
                    <>
                        <Text variant="strong" style={styles.percent}>
                            {percentOf(doneOf(counts, requiresAck), counts.audience)}
                        </Text>
                        <Chevron />
                    </>
                }
                onPress={() => onOpen({ departmentId: id ?? NO_UNIT })}
            >
                <View style={styles.bar}>
                    <ReachSummary counts={counts} requiresAck={requiresAck} />
                </View>
            </MenuRow>
        ))}
    </TitledGroup>
);

// Every percentage takes the same room, so that the bars are of one length.
const styles = StyleSheet.create({
    percent: { minWidth: 40, textAlign: 'right' },
    bar: { marginTop: space.xs },
});
