import { useEffect, useReducer } from 'react';
import { MINUTE, dayIn } from '../../../rules/days';
import { useSession } from './useSession';

/** Today in the company's time zone. A screen left open moves on with the day. */
export function useCompanyToday() {
    const [, redraw] = useReducer((count) => count + 1, 0);
    useEffect(() => {
        const timer = setInterval(redraw, MINUTE);
        return () => clearInterval(timer);
    }, []);
    return dayIn(useSession().employee.company.timeZone, Date.now());
}
