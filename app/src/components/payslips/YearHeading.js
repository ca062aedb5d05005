import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import ArchiveButton from '../documents/ArchiveButton';
import { amountText } from './amountText';
import { t } from '../../i18n';

function totalText(total, isHidden) {
    const { count, knownCount } = total;
    if (knownCount === 0) return t('{count, plural, one {# payslip} other {# payslips}}', { count });
    const params = { count, knownCount, amount: amountText(total, isHidden) };
    return knownCount < count
        ? t(
              '{amount} net from {knownCount, number} of {count, plural, one {# payslip} other {# payslips}}',
              params,
          )
        : t('{amount} net from {count, plural, one {# payslip} other {# payslips}}', params);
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
                title={t('ZIP')}
                label={t('Download {year} as a ZIP', { year: String(year) })}
            />
        </Stack>
    );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });

export default YearHeading;
