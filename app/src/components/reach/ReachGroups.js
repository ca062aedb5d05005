import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_UNIT, REASONS, STANDING_LABELS } from '../../../../rules/reach';
import { numberLabel } from '../../../../rules/text';
import { space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Icon from '../common/Icon';
import Text from '../common/Text';
import MenuRow from '../ui/MenuRow';
import Pills from '../ui/Pills';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';
import ReachSummary from './ReachSummary';
import { STANDING_LOOKS } from './looks';

const SHOWN_FOLDED = 10;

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

/** The ways to break an audience down: the list in a report, the filter that picks one of it, and what they are called. */
export const BREAKDOWNS = [
    {
        list: 'departments',
        filter: 'departmentId',
        label: 'Department',
        title: 'By department',
        none: 'No department',
    },
    { list: 'sites', filter: 'siteId', label: 'Site', title: 'By site', none: 'No site' },
    { list: 'groups', filter: 'groupId', label: 'Group', title: 'By group', none: 'In no group' },
];

const UnitRow = ({ title, counts, requiresAck, onPress }) => (
    <MenuRow
        title={title}
        trailing={
            <>
                <Text variant="strong" style={styles.percent}>
                    {percentOf(doneOf(counts, requiresAck), counts.audience)}
                </Text>
                <Chevron />
            </>
        }
        onPress={onPress}
    >
        <View style={styles.bar}>
            <ReachSummary counts={counts} requiresAck={requiresAck} />
        </View>
    </MenuRow>
);

/** The audience by department, site or group, with the furthest behind first. */
export function Breakdown({ reach, onOpen }) {
    const [chosen, setChosen] = useState();
    const [isOpen, setIsOpen] = useState(false);
    const offered = BREAKDOWNS.filter(({ list }) => reach[list].some(({ id }) => id));
    const { list, filter, title, none } = offered.find((one) => one.list === chosen) ?? offered[0] ?? {};
    if (!list) return null;
    const units = isOpen ? reach[list] : reach[list].slice(0, SHOWN_FOLDED);
    return (
        <TitledGroup flush title={title} icon="sitemap" tone="info">
            {offered.length > 1 && (
                <View style={styles.choice}>
                    <Pills
                        label="Break down by"
                        options={offered.map((one) => ({ value: one.list, label: one.label }))}
                        value={list}
                        onChange={setChosen}
                    />
                </View>
            )}
            {units.map(({ id, name, ...counts }) => (
                <UnitRow
                    key={id}
                    title={name ?? none}
                    counts={counts}
                    requiresAck={reach.requiresAck}
                    onPress={() => onOpen({ [filter]: id ?? NO_UNIT })}
                />
            ))}
            {units.length < reach[list].length && (
                <ActionButton
                    small
                    kind="plain"
                    title={`Show all ${numberLabel(reach[list].length)}`}
                    onPress={() => setIsOpen(true)}
                />
            )}
        </TitledGroup>
    );
}

// Every percentage takes the same room, so that the bars are of one length.
const styles = StyleSheet.create({
    percent: { minWidth: 40, textAlign: 'right' },
    choice: { padding: space.md, paddingBottom: 0 },
    bar: { marginTop: space.xs },
});
