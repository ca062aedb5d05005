import { StyleSheet } from 'react-native';
import { counted } from '../../../../rules/text';
import { space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import ArchiveButton from '../documents/ArchiveButton';
import { amountText } from './amountText';

function totalText(total, isHidden) {
    const { count, knownCount } = total;
    const payslips = counted(count, 'payslip');
    if (knownCount === 0) return payslips;
    return `${amountText(total, isHidden)} net from ${knownCount < count ? `${knownCount} of ` : ''}${payslips}`;
}

/** A year with its totals, one for each currency. */
function YearHeading({ employeeId, year, totals, isHidden }) {
    return (
        <Stack row style={styles.heading}>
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
            <ArchiveButton
                small
                url="/payslip-archives"
                params={{ year, employeeId }}
                title="ZIP"
                label={`Download ${year} as a ZIP`}
            />
        </Stack>
    );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });

export default YearHeading;
