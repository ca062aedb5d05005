import BatchCard from '../../components/payslips/BatchCard';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { usePayslipBatchesInfiniteQuery } from '../../services/payslipBatches.service';

function PayslipBatchesScreen({ navigation }) {
    const upload = () => navigation.navigate('UploadPayslips');
    return (
        <Screen title="Payslip batches" add={{ label: 'Upload payslips', onPress: upload }}>
            <PagedList
                query={usePayslipBatchesInfiniteQuery()}
                renderItem={({ item }) => (
                    <BatchCard
                        batch={item}
                        onPress={() => navigation.navigate('PayslipBatch', { id: item.id })}
                    />
                )}
                empty={{
                    icon: 'layer-group',
                    title: 'No batches yet',
                    hint: 'Upload what payroll exports. You review it before anyone gets a payslip.',
                }}
            />
        </Screen>
    );
}

export default PayslipBatchesScreen;
