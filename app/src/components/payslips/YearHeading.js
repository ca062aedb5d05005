import { counted } from '../../../../rules/text';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { amountText } from './amountText';

function totalText(total, isHidden) {
    const { count, knownCount } = total;
    const payslips = counted(count, 'payslip');
    if (knownCount === 0) return payslips;
    return `${amountText(total, isHidden)} net from ${knownCount < count ? `${knownCount} of ` : ''}${payslips}`;
}

/** A year with its totals, one for each currency. */
function YearHeading({ year, totals, isHidden }) {
    return (
        <Stack row>
            <Stack fill gap="none">
                <Text variant="title" role="heading" aria-level={2}>
                    {year}
                </Text>
                {totals.map((total) => (
                    <Text key={total.currency} color="secondary">
                        {totalText(total, isHidden)}
                    </Text>
                ))}
            </Stack>
        </Stack>
    );
}

export default YearHeading;
