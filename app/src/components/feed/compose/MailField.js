import { MAILINGS } from '../../../../../rules/posts';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import Labelled from '../../common/Labelled';
import { useFormField } from '../../form/useFormField';
import Pills from '../../ui/Pills';

export const mailingLabel = (mailing) =>
    ({ title: t('Title only'), text: t('Full text') })[mailing] ?? t('No e-mail');

/** What is mailed to those who have not seen an announcement. A must-read is always mailed, at least by its title. */
function MailField({ requiresAck }) {
    const { value, onChange } = useFormField('mailing');
    if (!useSession().employee.company.sendsMail) return null;
    const label = t('E-mail');
    const options = [...(requiresAck ? [] : [null]), ...MAILINGS].map((one) => ({
        value: one,
        label: mailingLabel(one),
    }));
    return (
        <Labelled
            label={label}
            hint={value === 'text' ? t('The text leaves HR Hub, and cannot be withdrawn.') : undefined}
        >
            <Pills label={label} options={options} value={value ?? options[0].value} onChange={onChange} />
        </Labelled>
    );
}

export default MailField;
