import { t } from '../../i18n';
import Stack from '../common/Stack';
import MetricTile from '../ui/MetricTile';
import Strip from '../ui/Strip';
import { averageLabel } from './averageLabel';
import { faceOf } from './faces';

/** The company's average and count of one day. */
function DayAverage({ figure, minGroup, isToday }) {
    const { average, covers, count, heldBack } = figure;
    const { icon, tone } = average === null ? { icon: 'meh-blank', tone: 'neutral' } : faceOf(average);
    const basis =
        average === null
            ? t('not enough responses')
            : t('{count, plural, one {from # answer} other {from # answers}}', { count: covers });
    return (
        <>
            <Stack row gap="sm">
                <MetricTile
                    icon={icon}
                    tone={tone}
                    value={averageLabel(figure)}
                    caption={`${isToday ? t("Today's average") : t('Average')}\n${basis}`}
                />
                <MetricTile
                    icon="poll"
                    value={count}
                    caption={isToday ? t('Responses today') : t('Responses')}
                />
            </Stack>
            <Strip
                icon={heldBack ? 'hourglass-half' : 'user-shield'}
                tone={heldBack ? 'warning' : undefined}
                text={
                    heldBack
                        ? t(
                              'The newest answers are held back. Figures move only in groups of {minGroup} or more people.',
                              { minGroup },
                          )
                        : t(
                              'To protect each answer, figures move in groups of {minGroup} or more people, and the ends of the scale show as a band.',
                              { minGroup },
                          )
                }
            />
        </>
    );
}

export default DayAverage;
