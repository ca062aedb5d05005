import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_UNIT, REASONS, standingNamed } from '../../../../rules/reach';
import { t, word } from '../../i18n';
import { numberLabel } from '../../i18n/formats';
import { space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';
import MenuRow from '../ui/MenuRow';
import Pills from '../ui/Pills';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';
import Folded from './Folded';
import { STANDING_LOOKS } from './looks';
import ReachSummary from './ReachSummary';
import { missingOf, percentOf } from './shares';

const Chevron = () => <Icon name="chevron-right" size={13} color="outline" />;

/** A row for each reason that someone is missing. `onOpen(filter)` lists those people. */
export const MissingGroup = ({ reach: { missing }, onOpen }) => (
    <TitledGroup flush title={t('Who is missing, and why')} icon="search" tone="warning">
        {REASONS.filter((standing) => missing[standing] > 0).map((standing) => {
            const { icon, tone, advice } = STANDING_LOOKS[standing];
            const count = numberLabel(missing[standing]);
            return (
                <MenuRow
                    key={standing}
                    icon={icon}
                    tone={tone}
                    title={word(standingNamed[standing]())}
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
export const breakdowns = () => [
    {
        list: 'departments',
        filter: 'departmentId',
        label: t('Department'),
        title: t('By department'),
        none: t('No department'),
    },
    { list: 'sites', filter: 'siteId', label: t('Site'), title: t('By site'), none: t('No site') },
    { list: 'groups', filter: 'groupId', label: t('Group'), title: t('By group'), none: t('In no group') },
];

const UnitRow = ({ title, counts, requiresAck, onPress }) => (
    <MenuRow
        title={title}
        trailing={
            <>
                <Text end variant="strong" style={styles.percent}>
                    {percentOf(counts.audience - missingOf(counts, requiresAck), counts.audience)}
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
    const offered = breakdowns().filter(({ list }) => reach[list].some(({ id }) => id));
    const { list, filter, title, none } = offered.find((one) => one.list === chosen) ?? offered[0] ?? {};
    if (!list) return null;
    return (
        <TitledGroup flush title={title} icon="sitemap" tone="info">
            {offered.length > 1 && (
                <View style={styles.choice}>
                    <Pills
                        label={t('Break down by')}
                        options={offered.map((one) => ({ value: one.list, label: one.label }))}
                        value={list}
                        onChange={setChosen}
                    />
                </View>
            )}
            <Folded>
                {reach[list].map(({ id, name, ...counts }) => (
                    <UnitRow
                        key={id}
                        title={name ?? none}
                        counts={counts}
                        requiresAck={reach.requiresAck}
                        onPress={() => onOpen({ [filter]: id ?? NO_UNIT })}
                    />
                ))}
            </Folded>
        </TitledGroup>
    );
}

// Every percentage takes the same room, so that the bars are of one length.
const styles = StyleSheet.create({
    percent: { minWidth: 44 },
    choice: { padding: space.md, paddingBottom: 0 },
    bar: { marginTop: space.xs },
});
