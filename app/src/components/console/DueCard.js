import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { sizes, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Card from '../ui/Card';

/** The figures that call for action, and how each is said. */
const DUE = {
    openRequests: (count) =>
        t('{count, plural, one {# request to pick up} other {# requests to pick up}}', { count }),
    openReports: (count) =>
        t('{count, plural, one {# reported item to review} other {# reported items to review}}', { count }),
    payslipsToReview: (count) =>
        t('{count, plural, one {# payslip to review} other {# payslips to review}}', { count }),
    documentsToReview: (count) =>
        t('{count, plural, one {# document to review} other {# documents to review}}', { count }),
    documentsToCheck: (count) =>
        t('{count, plural, one {# document to check} other {# documents to check}}', { count }),
    expiringDocuments: (count) =>
        t('{count, plural, one {# document to renew} other {# documents to renew}}', { count }),
    dueForErasure: (count) =>
        t('{count, plural, one {# erasure to approve} other {# erasures to approve}}', { count }),
    mailFailures: (count) =>
        t('{count, plural, one {E-mail does not reach # person} other {E-mail does not reach # people}}', {
            count,
        }),
};

/** What needs HR's attention, among the console's `rows`. It shows only when something does. */
function DueCard({ rows, figures }) {
    const due = rows.filter(({ figure }) => DUE[figure] && figures?.[figure] > 0);
    if (due.length === 0) return null;
    return (
        <Card edge="warning" style={styles.card}>
            <Text variant="subtitle" color="warning" role="heading" aria-level={2}>
                {t('Needs your attention')}
            </Text>
            {due.map(({ figure, icon, onPress }) => (
                <Touchable key={figure} onPress={onPress} style={styles.line}>
                    <Icon name={icon} color="warning" style={styles.icon} />
                    <Stack fill>
                        <Text variant="strong">{DUE[figure](figures[figure])}</Text>
                    </Stack>
                    <Icon name="chevron-right" size={13} color="outline" />
                </Touchable>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: space.sm },
    line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
    icon: { width: space.xl, textAlign: 'center' },
});

export default DueCard;
