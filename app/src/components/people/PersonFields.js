import { ROLE_LOOKS, optionsOf } from '../../config/labels';
import { t } from '../../i18n';
import FormCalendar from '../form/FormCalendar';
import FormChoice from '../form/FormChoice';
import FormLanguage from '../form/FormLanguage';
import FormText from '../form/FormText';
import FormUnit from '../form/FormUnit';
import Card from '../ui/Card';

const PersonFields = () => (
    <>
        <Card>
            <FormText name="fullName" label={t('Full name')} kind="name" />
            <FormText
                name="employeeNumber"
                label={t('Employee number')}
                kind="code"
                hint={t('As payroll writes it, with any leading zeros.')}
            />
            <FormText
                name="email"
                label={t('E-mail')}
                kind="email"
                autoComplete="off"
                hint={t('Optional. Without one they sign in with their number.')}
            />
            <FormText name="phone" label={t('Phone')} kind="code" inputMode="tel" autoComplete="off" />
            <FormLanguage name="language" label={t('Language')} none={t("Their device's")} />
        </Card>
        <Card>
            <FormUnit name="siteId" kind="site" none={t('None')} />
            <FormUnit name="departmentId" kind="department" none={t('None')} />
            <FormUnit multiple name="groupIds" kind="group" none={t('None')} />
            <FormChoice
                name="role"
                label={t('Role')}
                options={optionsOf(ROLE_LOOKS)}
                hint={t('HR sees every request, document and payslip. Admins also manage people.')}
            />
        </Card>
        <Card>
            <FormCalendar
                optional
                name="leavingDay"
                label={t('Leaving day')}
                hint={t('After it they lose their role and rights, and can only open their own files.')}
            />
            <FormCalendar
                optional
                name="filesUntilDay"
                label={t('Last day for their files')}
                hint={t('After it they are deactivated. Without it, that waits for you.')}
            />
        </Card>
    </>
);

export default PersonFields;
