import { holding, say } from './wording.js';

const keyOf = ({ year, month }) => `${year}-${String(month).padStart(2, '0')}`;
const countOf = ({ year, month }) => year * 12 + month;
const isAmong = (periods, period) => periods.some((one) => countOf(one) === countOf(period));
const isNextOf = (periods, period) => periods.some((one) => countOf(one) + 1 === countOf(period));

/** The month that a file's name, its folder or HR gives it, as far as those agree or the `printed` months decide. */
function givenMonth({ periods, isDay, ofFolder }, chosen, printed) {
    const [named = ofFolder] = periods;
    const borneOut = [...periods, chosen, periods.length === 0 && ofFolder].find(
        (one) => one && isAmong(printed, one),
    );
    if (borneOut) return { period: borneOut };
    if (periods.length > 1) return { reason: say.unclear() };
    if (!named) return chosen ? { period: chosen } : { reason: say.none() };
    // A whole day in a name is often that of the export, or of the payment.
    if (!chosen) return { period: isDay && isNextOf(printed.slice(0, 1), named) ? printed[0] : named };
    if (isAmong([chosen], named) || (periods.length > 0 && !isDay)) return { period: named };
    const both = { named: keyOf(named), chosen: keyOf(chosen) };
    return {
        period: chosen,
        ...(periods.length > 0 ? { hold: holding.dated(both) } : { reason: say.folder(both) }),
    };
}

/** A payslip's `period`, with the `printedPeriod`, and a `hold` or the `reason` why it has no sure month. */
export function settleMonth(pages, named, chosen) {
    const printed = pages.flatMap(({ months }) => months.periods);
    const [printedPeriod = null] = printed;
    const given = { ...givenMonth(named, chosen, printed), printedPeriod };
    const { period } = given;
    if (!period || given.reason || printed.length === 0 || isAmong(printed, period)) return given;
    // Some companies file a payslip under the month in which it is paid.
    const payDays = pages.flatMap(({ months }) => months.payDays);
    if (isNextOf(printed, period) && isAmong(payDays, period)) return given;
    const heldPage = pages.findIndex(({ months }) => months.periods.length > 0) + 1;
    return {
        ...given,
        hold: { ...holding.printed({ printed: keyOf(printedPeriod), given: keyOf(period) }), heldPage },
    };
}
