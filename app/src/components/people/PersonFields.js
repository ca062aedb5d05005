import { ROLE_LOOKS, optionsOf } from '../../config/labels';
import FormChoice from '../form/FormChoice';
import FormText from '../form/FormText';
import FormUnit from '../form/FormUnit';
import Card from '../ui/Card';

const PersonFields = () => (
    <>
        <Card>
            <FormText name="fullName" label="Full name" kind="name" />
            <FormText name="email" label="E-mail" kind="email" autoComplete="off" />
            <FormText
                name="employeeNumber"
                label="Employee number"
                kind="code"
                hint="As payroll writes it, with any leading zeros."
            />
        </Card>
        <Card>
            <FormUnit name="siteId" kind="site" none="None" />
            <FormUnit name="departmentId" kind="department" none="None" />
            <FormUnit multiple name="groupIds" kind="group" none="None" />
            <FormChoice
                name="role"
                label="Role"
                options={optionsOf(ROLE_LOOKS)}
                hint="HR sees every request, document and payslip. Admins also manage people."
            />
        </Card>
    </>
);

export default PersonFields;
