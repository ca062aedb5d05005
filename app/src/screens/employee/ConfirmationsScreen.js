import ConfirmationList from '../../components/reach/ConfirmationList';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

const ConfirmationsScreen = () => (
    <Screen title={t('My confirmations')}>
        <ConfirmationList employeeId={useSession().employee.id} />
    </Screen>
);

export default ConfirmationsScreen;
