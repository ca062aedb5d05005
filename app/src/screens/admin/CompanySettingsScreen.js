import { companyChangeSchema } from '../../../../rules/company';
import LogoField from '../../components/company/LogoField';
import RegionFields from '../../components/company/RegionFields';
import FormLanguage from '../../components/form/FormLanguage';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useChangeCompanyMutation } from '../../services/company.service';
import { toastSuccess } from '../../utils/toast';

function CompanySettingsScreen({ navigation }) {
    const { name, timeZone, currency, language } = useSession().employee.company;
    const [changeCompany] = useChangeCompanyMutation();
    async function save(settings, values, form) {
        // Another admin may have changed the rest meanwhile.
        const { dirtyFields } = form.getState();
        await changeCompany(
            Object.fromEntries(Object.entries(settings).filter(([field]) => dirtyFields[field])),
        ).unwrap();
        toastSuccess(t('Saved'));
        return navigation.goBack;
    }
    return (
        <FormScreen
            title={t('Company settings')}
            submit={t('Save')}
            schema={companyChangeSchema}
            initialValues={{ name, timeZone, currency, language }}
            toInput={(values) => ({ name: '', ...values })}
            onSubmit={save}
        >
            {({ values }) => (
                <>
                    <TitledGroup title={t('Company')} icon="building">
                        <FormText name="name" label={t('Company name')} kind="name" />
                        <LogoField />
                    </TitledGroup>
                    <TitledGroup title={t('Region')} icon="globe" tone="violet">
                        <RegionFields />
                        <FormLanguage
                            name="language"
                            label={t('Language')}
                            hint={t('For those whose own language is not known.')}
                        />
                    </TitledGroup>
                    {values.timeZone !== timeZone && (
                        <Strip
                            text={t(
                                'Saved dates stay as they are. What is scheduled goes out at the same moment as before.',
                            )}
                        />
                    )}
                    {values.currency !== currency && (
                        <Strip text={t('Payslips that were already uploaded keep their currency.')} />
                    )}
                </>
            )}
        </FormScreen>
    );
}

export default CompanySettingsScreen;
