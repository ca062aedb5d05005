import { ROLE_LOOKS, optionsOf } from '../../config/labels';
import { t } from '../../i18n';
import FormChoice from '../form/FormChoice';
import FormText from '../form/FormText';
import FormUnit from '../form/FormUnit';
import Card from '../ui/Card';

const PersonFields = () => (
    <>
        <Card>
            <FormText name="fullName" label={t('Full name')} kind="name" />
            <FormText name="email" label={t('E-mail')} kind="email" autoComplete="off" />
            <FormText
                name="employeeNumber"
                label={t('Employee number')}
                kind="code"
                hint={t('As payroll writes it, with any leading zeros.')}
            />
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
    </>
);

export default PersonFields;
