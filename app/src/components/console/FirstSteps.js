import { useNavigation } from '@react-navigation/native';
import { BATCH_KINDS } from '../../config/batchKinds';
import { t } from '../../i18n';
import { useChangeCompanyMutation, useFirstStepsQuery } from '../../services/company.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import MenuRow from '../ui/MenuRow';
import TitledGroup from '../ui/TitledGroup';

const looks = () => ({
    people: {
        screen: 'ImportRoster',
        icon: 'users',
        title: t('Add your people'),
        hint: t('Import the list from your HR system'),
    },
    invite: {
        screen: 'WelcomeLetters',
        icon: 'qrcode',
        title: t('Invite them'),
        hint: t('Print a code for each person'),
    },
    announce: {
        screen: 'Announcements',
        icon: 'bullhorn',
        title: t('Make an announcement'),
        hint: t('It is the first thing that they will see'),
    },
    payslips: {
        screen: BATCH_KINDS.payslip.screens.upload,
        icon: 'file-invoice-dollar',
        title: t('Send payslips'),
        hint: t('Upload the PDFs from payroll'),
    },
});

/** What a new company has still to do. */
function FirstSteps() {
    const navigation = useNavigation();
    const steps = useFirstStepsQuery().data?.items ?? [];
    const [changeCompany] = useChangeCompanyMutation();
    if (steps.length === 0) return null;
    const hide = () => report(changeCompany({ hidesFirstSteps: true }).unwrap());
    return (
        <TitledGroup
            flush
            title={t('First steps')}
            icon="flag"
            action={<ActionButton small kind="plain" title={t('Hide')} onPress={hide} />}
        >
            {steps.map(({ step, isDone }) => {
                const { screen, ...row } = looks()[step];
                return isDone ? (
                    <MenuRow key={step} icon="check" tone="success" title={row.title} hint={t('Done')} />
                ) : (
                    <MenuRow key={step} {...row} onPress={() => navigation.navigate(screen)} />
                );
            })}
        </TitledGroup>
    );
}

export default FirstSteps;
