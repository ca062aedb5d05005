import { dateLabel } from '../../i18n/formats';
import Text from '../common/Text';
import Chart from '../ui/Chart';

const LINES = [{ key: 'value', tone: 'primary' }];

/** Scores by day, as `{ day, value }`. The line breaks where a value is null; with none, `empty` shows. */
function MoodLine({ title, points, empty }) {
    const data = points.map(({ day, value }) => ({
        label: dateLabel(day, { day: 'numeric', month: 'short' }),
        value,
    }));
    const known = data.filter(({ value }) => value !== null);
    if (known.length === 0) return <Text color="secondary">{empty}</Text>;
    return (
        <Chart
            testID="mood-line"
            data={data}
            lines={LINES}
            yDomain={[1, 5]}
            label={`${title}. ${known.map(({ label, value }) => `${label}: ${value}`).join(', ')}`}
        />
    );
}

export default MoodLine;
