import { dayIn, shiftDay } from '../../../../rules/days';
import { useSession } from '../../hooks/useSession';
import { dayLabel } from '../../i18n/formats';
import Tag from '../ui/Tag';

function lookOf(day, today) {
    if (day < today) return { tone: 'error', label: `Overdue since ${dayLabel(day)}` };
    if (day === today) return { tone: 'error', label: 'Due today' };
    return { tone: 'warning', label: day === shiftDay(today, 1) ? 'Due tomorrow' : `Due ${dayLabel(day)}` };
}

/** When a confirmation is due, by the company's calendar. */
function DueTag({ day }) {
    const { timeZone } = useSession().employee.company;
    return day ? <Tag icon="calendar-day" {...lookOf(day, dayIn(timeZone, new Date()))} /> : null;
}

export default DueTag;
