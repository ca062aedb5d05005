import { factorSchema, passwordSchema } from '../../../rules/accounts.js';
import { emailField, lineField } from '../../../rules/fields.js';
import { faults } from '../../../rules/wording.js';

const say = faults('accountField', { oneName: 'Give either an e-mail address or an employee number.' });

export const signInSchema = passwordSchema
    .extend({
        email: emailField.optional(),
        employeeNumber: lineField('The employee number', 32).optional(),
        company: lineField('The company name', 120).nullish(),
        secondFactor: factorSchema.shape.secondFactor.optional(),
    })
    .refine(({ email, employeeNumber }) => !email !== !employeeNumber, {
        error: say.oneName(),
        path: ['email'],
    });
