import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../theme/themed';
import { typeScale } from '../../theme/tokens';

const HEIGHT = 170;

const chartThemeOf = ({ colors }) => ({
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.secondary,
    mutedText: colors.secondary,
    typography: { axisLabelSize: typeScale.caption.fontSize },
});

/**
 * Lines as wide as their parent. Each row of `data` has a `label`, and a value for each of the `lines`, which are
 * `{ key, tone }`. A line breaks where its value is null. `label` says in words what the chart shows.
 */
function Chart({ label, data, lines, testID, ...chart }) {
    const theme = useTheme();
    const [width, setWidth] = useState(0);
    const series = lines.map(({ key, tone }) => ({
        yKey: key,
        color: theme.tones[tone].accent,
        dot: { radius: 3.5, fill: theme.tones[tone].ink, strokeWidth: 0 },
    }));
    return (
        <View
            testID={testID}
            style={styles.frame}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <LineChart
                    {...{ data, series, width }}
                    xKey="label"
                    height={HEIGHT}
                    theme={chartThemeOf(theme)}
                    legend={false}
                    connectNulls={false}
                    showHorizontalGridLines
                    labelStrategy="skip"
                    labelMinGap={24}
                    accessibilityLabel={label}
                    {...chart}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });

export default Chart;
