import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { dateLabel } from '../../i18n/formats';
import { useTheme } from '../../theme/themed';
import { typeScale } from '../../theme/tokens';
import Text from '../common/Text';

const HEIGHT = 170;

const chartThemeOf = ({ colors, tones }) => ({
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.secondary,
    mutedText: colors.secondary,
    series: [tones.primary.accent],
    typography: { axisLabelSize: typeScale.caption.fontSize },
});

/** Scores by day, as `{ day, value }`. The line breaks where a value is null; with none, `empty` shows. */
function MoodLine({ title, points, empty }) {
    const theme = useTheme();
    const [width, setWidth] = useState(0);
    const data = points.map(({ day, value }) => ({
        label: dateLabel(day, { day: 'numeric', month: 'short' }),
        value,
    }));
    const known = data.filter(({ value }) => value !== null);
    if (known.length === 0) return <Text color="secondary">{empty}</Text>;
    return (
        <View
            testID="mood-line"
            style={styles.frame}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <LineChart
                    data={data}
                    xKey="label"
                    yKey="value"
                    width={width}
                    height={HEIGHT}
                    theme={chartThemeOf(theme)}
                    yDomain={[1, 5]}
                    connectNulls={false}
                    dots={{ radius: 3.5, fill: theme.tones.primary.ink, strokeWidth: 0 }}
                    showHorizontalGridLines
                    labelStrategy="skip"
                    labelMinGap={24}
                    accessibilityLabel={`${title}. ${known.map(({ label, value }) => `${label}: ${value}`).join(', ')}`}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });

export default MoodLine;
