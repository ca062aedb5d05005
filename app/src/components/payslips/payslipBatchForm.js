import * as z from 'zod';
import FormFiles from '../form/FormFiles';
import FormMonth from './FormMonth';
import { t } from '../../i18n';

const Details = () => (
    <>
        <FormMonth
            name="period"
            label={t('Month')}
            none={t('As the files say')}
            hint={t('It applies to files whose name has no month. You can change it in the review.')}
        />
        <FormFiles
            name="amountFiles"
            label={t('Net amounts (optional)')}
            hint={t('A CSV or XLSX file with a column of employee numbers and one of net amounts.')}
            action={t('Choose a table')}
            kinds={['table']}
        />
    </>
);

/** What the upload form asks of a batch of payslips, besides its files. */
export const payslipBatchForm = {
    Details,
    fields: { period: z.any(), amountFiles: z.array(z.any()) },
    firstValues: { period: null, amountFiles: [] },
    toRequest: ({ period, amountFiles: [amountsFile], ...input }) => ({ ...input, ...period, amountsFile }),
};
