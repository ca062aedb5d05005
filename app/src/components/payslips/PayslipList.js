import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { usePayslipsInfiniteQuery } from '../../services/payslips.service';
import PagedList from '../ui/PagedList';
import MonthCard from './MonthCard';
import NetPayCard from './NetPayCard';
import { useHiddenAmounts } from './useHiddenAmounts';
import YearHeading from './YearHeading';
import { t } from '../../i18n';

const withYearHeadings = (payslips) =>
    payslips.flatMap((payslip, index) =>
        payslip.year === payslips[index - 1]?.year
            ? [payslip]
            : [{ id: String(payslip.year), heading: payslip.year }, payslip],
    );

/** Payslips by year and month: one's own, or for HR those of `employeeId`. */
function PayslipList({ header, employeeId }) {
    const navigation = useNavigation();
    const { employee } = useSession();
    const ownerId = employeeId ?? employee.id;
    const isOwn = ownerId === employee.id;
    const query = usePayslipsInfiniteQuery(ownerId);
    const [isHidden, toggle] = useHiddenAmounts();
    const pages = query.currentData?.pages ?? [];
    const payslips = pages.flatMap(({ items }) => items);
    // A bonus or an advance has a label, and is not what someone means by their net pay.
    const priced = payslips.filter(({ netAmount }) => netAmount !== null);
    const latest = priced.find(({ label }) => !label) ?? priced[0];

    const renderItem = ({ item }) =>
        item.heading ? (
            <YearHeading
                employeeId={ownerId}
                year={item.heading}
                totals={pages[0].years.filter(({ year }) => year === item.heading)}
                isHidden={isHidden}
            />
        ) : (
            <MonthCard
                payslip={item}
                isOwn={isOwn}
                isHidden={isHidden}
                onPress={() => navigation.navigate('Payslip', { id: item.id })}
            />
        );
    return (
        <PagedList
            query={query}
            items={withYearHeadings(payslips)}
            renderItem={renderItem}
            header={
                <>
                    {header}
                    {latest && <NetPayCard payslip={latest} isHidden={isHidden} onToggle={toggle} />}
                </>
            }
            empty={{
                icon: 'file-invoice-dollar',
                title: t('No payslips yet'),
                hint: isOwn
                    ? t('You get a notification when HR publishes one.')
                    : t('Send them from Upload payslips in the HR Console.'),
            }}
        />
    );
}

export default PayslipList;
