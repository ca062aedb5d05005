import { dayIn, shiftDay } from '../../../../rules/days';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import Tag from '../ui/Tag';

function lookOf(day, today) {
    if (day < today) return { tone: 'error', label: t('Overdue since {day}', { day: dayLabel(day) }) };
    if (day === today) return { tone: 'error', label: t('Due today') };
    return {
        tone: 'warning',
        label: day === shiftDay(today, 1) ? t('Due tomorrow') : t('Due {day}', { day: dayLabel(day) }),
    };
}

/** When a confirmation is due, by the company's calendar. Nothing is due of someone who was told in person. */
function DueTag({ day, toldDay }) {
    const { timeZone } = useSession().employee.company;
    if (toldDay)
        return (
            <Tag
                icon="comments"
                tone="cyan"
                label={t('Told in person on {day}', { day: dayLabel(toldDay) })}
            />
        );
    return day ? <Tag icon="calendar-day" {...lookOf(day, dayIn(timeZone, new Date()))} /> : null;
}

export default DueTag;
