import { StyleSheet, View } from 'react-native';
import { REASONS, standingNamed } from '../../../../rules/reach';
import { t, word } from '../../i18n';
import { numberLabel } from '../../i18n/formats';
import { sizes } from '../../theme/tokens';
import PickerBox from '../common/PickerBox';
import { offer } from '../ui/dialogs';
import { STANDING_LOOKS } from './looks';
import { doneOf, missingOf } from './shares';

function groupsOf(counts, requiresAck) {
    const done = doneOf(counts, requiresAck);
    const reasons = REASONS.filter((reason) => requiresAck || reason !== 'not_confirmed');
    const groupOf = (value, count, standing = value) => {
        const { icon, tone } = STANDING_LOOKS[standing];
        return { value, count, icon, tone, title: word(standingNamed[standing]()) };
    };
    return [
        { value: 'all', count: counts.audience, icon: 'users', tone: 'cyan', title: t('Everyone') },
        groupOf('done', done, requiresAck ? 'confirmed' : 'seen'),
        ...(counts.told > 0 ? [groupOf('told', counts.told)] : []),
        {
            value: 'missing',
            count: missingOf(counts, requiresAck),
            icon: 'search',
            title: t('Missing, for any reason'),
        },
        ...reasons.map((reason) => groupOf(reason, counts.missing[reason])),
        ...(counts.apart > 0
            ? [{ ...groupOf('apart', counts.apart, 'left'), title: t('Confirmed, then left or moved') }]
            : []),
    ];
}

/** Chooses which part of an audience is listed, and says how many of a report's or one unit's `counts` are in each. */
function StandingPicker({ counts, requiresAck, value, onChange }) {
    const groups = groupsOf(counts, requiresAck);
    const chosen = groups.find((group) => group.value === value);
    const choices = groups.map(({ value: next, count, ...look }) => ({
        ...look,
        hint: t('{count, plural, one {# person} other {# people}}', { count }),
        run: () => onChange(next),
    }));
    return (
        <View style={styles.box}>
            <PickerBox
                label={t('Show')}
                text={chosen && `${chosen.title} · ${numberLabel(chosen.count)}`}
                placeholder={t('Choose')}
                onPress={() => offer(t('Show'), choices)}
            />
        </View>
    );
}

const styles = StyleSheet.create({ box: { maxWidth: sizes.narrowColumn } });

export default StandingPicker;
