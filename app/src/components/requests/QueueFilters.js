import { optionsOf } from '../../config/labels';
import { t } from '../../i18n';
import UnitPicker from '../audience/UnitPicker';
import ChoiceField, { Choice, ChoiceList } from '../common/ChoiceField';
import Card from '../ui/Card';
import { REQUEST_STATUS_LOOKS, REQUEST_TYPE_LOOKS } from './looks';

const Filter = ({ label, none, looks, value = null, onChange }) => (
    <ChoiceField label={label} text={looks[value]?.label} placeholder={none}>
        {(close) => (
            <ChoiceList label={label}>
                {[{ value: null, label: none }, ...optionsOf(looks)].map((option) => (
                    <Choice
                        key={option.label}
                        title={option.label}
                        checked={option.value === value}
                        onPress={() => {
                            onChange(option.value);
                            close();
                        }}
                    />
                ))}
            </ChoiceList>
        )}
    </ChoiceField>
);

/** Narrows the queue by `{ status, type, departmentId }`. `onChange` gets the one that changed, undefined for any. */
function QueueFilters({ filters, onChange }) {
    const field = (name) => ({
        value: filters[name],
        onChange: (value) => onChange({ [name]: value ?? undefined }),
    });
    return (
        <Card>
            <Filter
                label={t('Status')}
                none={t('Any status')}
                looks={REQUEST_STATUS_LOOKS}
                {...field('status')}
            />
            <Filter label={t('Type')} none={t('Any type')} looks={REQUEST_TYPE_LOOKS} {...field('type')} />
            <UnitPicker kind="department" permission="requests" {...field('departmentId')} />
        </Card>
    );
}

export default QueueFilters;
