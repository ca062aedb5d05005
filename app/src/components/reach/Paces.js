import { StyleSheet, View } from 'react-native';
import { t, worded } from '../../i18n';
import { dateLabel, factsLabel } from '../../i18n/formats';
import { useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Chart from '../ui/Chart';
import MenuRow from '../ui/MenuRow';
import ShareBar from './ShareBar';
import { percentOf } from './shares';

/* A pace is how many of an `audience` saw something within an `hour`, a `day` and a `week`. The hour may be unknown. */

const SPANS = worded(() => ({
    hour: { tone: 'success', label: t('Within an hour'), short: (share) => t('Hour {share}', { share }) },
    day: { tone: 'primary', label: t('Within a day'), short: (share) => t('Day {share}', { share }) },
    week: { tone: 'warning', label: t('Within a week'), short: (share) => t('Week {share}', { share }) },
}));

const spansOf = (pace) => Object.keys(SPANS).filter((span) => Number.isInteger(pace[span]));

function Legend() {
    const { tones } = useTheme();
    return (
        <Stack row wrap>
            {Object.values(SPANS).map(({ tone, label }) => (
                <Stack key={tone} row gap="xs">
                    <View style={[styles.dot, { backgroundColor: tones[tone].accent }]} />
                    <Text variant="caption" color="label">
                        {label}
                    </Text>
                </Stack>
            ))}
        </Stack>
    );
}

/** The share that saw each announcement within each span, the oldest first. */
export function PaceChart({ announcements, timeZone }) {
    const data = announcements
        .filter(({ audience }) => audience > 0)
        .reverse()
        .map((pace) => ({
            label: dateLabel(pace.askedAt, { day: 'numeric', month: 'short' }, timeZone),
            hour: null,
            ...Object.fromEntries(spansOf(pace).map((span) => [span, (100 * pace[span]) / pace.audience])),
        }));
    const lines = Object.entries(SPANS).map(([key, { tone }]) => ({ key, tone }));
    return (
        <>
            <Chart
                label={t('How soon each announcement was seen. The figures are listed below.')}
                data={data}
                lines={lines.reverse()}
                yDomain={[0, 100]}
                formatYLabel={(share) => percentOf(share, 100)}
            />
            <Legend />
        </>
    );
}

/** A row with one bar for a pace, and its figures in words. */
export function PaceRow({ pace, ...row }) {
    const spans = spansOf(pace);
    return (
        <MenuRow {...row}>
            <Stack gap="xs" style={styles.bar}>
                <ShareBar
                    whole={pace.audience}
                    parts={spans.map((span) => [pace[span], SPANS[span].tone]).reverse()}
                />
                <Text variant="caption" color="label">
                    {factsLabel(spans.map((span) => SPANS[span].short(percentOf(pace[span], pace.audience))))}
                </Text>
            </Stack>
        </MenuRow>
    );
}

const styles = StyleSheet.create({
    dot: { width: 10, height: 10, borderRadius: radius.round },
    bar: { marginTop: space.xs },
});
