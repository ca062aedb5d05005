import { counted } from '../../../../rules/text';
import Stack from '../common/Stack';
import MetricTile from '../ui/MetricTile';
import Strip from '../ui/Strip';
import { TOO_FEW, averageLabel } from './averageLabel';
import { faceOf } from './faces';

/** The company's average and count of one day. */
function DayAverage({ figure, minGroup, isToday }) {
    const { average, covers, count, heldBack } = figure;
    const { icon, tone } = average === null ? { icon: 'meh-blank', tone: 'neutral' } : faceOf(average);
    const basis = average === null ? TOO_FEW : `from ${counted(covers, 'answer')}`;
    return (
        <>
            <Stack row gap="sm">
                <MetricTile
                    icon={icon}
                    tone={tone}
                    value={averageLabel(figure)}
                    caption={`${isToday ? "Today's average" : 'Average'}\n${basis}`}
                />
                <MetricTile icon="poll" value={count} caption={isToday ? 'Responses today' : 'Responses'} />
            </Stack>
            <Strip
                icon={heldBack ? 'hourglass-half' : 'user-shield'}
                tone={heldBack ? 'warning' : undefined}
                text={
                    heldBack
                        ? `The newest answers are held back. Figures move only in groups of ${minGroup} or more people.`
                        : `To protect each answer, figures move in groups of ${minGroup} or more people, and the ends of the scale show as a band.`
                }
            />
        </>
    );
}

export default DayAverage;
