import { ROLE_LOOKS, optionsOf } from '../../config/labels';
import { useDepartmentsQuery } from '../../services/people.service';
import FormChoice from '../form/FormChoice';
import FormText from '../form/FormText';
import Card from '../ui/Card';
import Loaded from '../ui/Loaded';

const departmentOptions = (departments) => [
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'None' },
];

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
            <Loaded query={useDepartmentsQuery()}>
                {(departments) => (
                    <FormChoice
                        name="departmentId"
                        label="Department"
                        options={departmentOptions(departments)}
                    />
                )}
            </Loaded>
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
