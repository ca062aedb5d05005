import * as z from 'zod';
import { monthsField } from '../../../../rules/retention';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { useRetentionQuery, useSetRetentionMutation } from '../../services/retention.service';
import { toastSuccess } from '../../utils/toast';

const fieldOf = ({ kind }) => `months_${kind}`;
const monthsIn = (typed = '') => (typed.trim() === '' ? null : Number(typed));

function PeriodsForm({ periods, onSaved }) {
    const [setRetention] = useSetRetentionMutation();
    const byField = (valueOf) =>
        Object.fromEntries(periods.map((period) => [fieldOf(period), valueOf(period)]));
    async function save(input, values, form) {
        const changed = periods.filter((period) => form.getState().dirtyFields[fieldOf(period)]);
        await setRetention({
            periods: changed.map((period) => ({ kind: period.kind, months: input[fieldOf(period)] })),
        }).unwrap();
        toastSuccess(t('Saved'));
        return onSaved;
    }
    return (
        <FormScreen
            title={t('Retention periods')}
            submit={t('Save changes')}
            schema={z.object(byField(() => monthsField))}
            initialValues={byField(({ months }) => (months === null ? undefined : String(months)))}
            toInput={(values) => byField((period) => monthsIn(values[fieldOf(period)]))}
            onSubmit={save}
        >
            <Strip
                text={t(
                    'Enter the months for which each must be kept after a person leaves. What you leave empty never falls due, and does not stop an erasure.',
                )}
            />
            <Card>
                {periods.map((period) => (
                    <FormText
                        key={period.kind}
                        name={fieldOf(period)}
                        label={period.name}
                        inputMode="numeric"
                        placeholder={t('No period')}
                    />
                ))}
            </Card>
        </FormScreen>
    );
}

function RetentionPeriodsScreen({ navigation }) {
    const query = useRetentionQuery();
    return query.currentData ? (
        <PeriodsForm periods={query.currentData.periods} onSaved={navigation.goBack} />
    ) : (
        <Screen title={t('Retention periods')}>
            <Loaded query={query} />
        </Screen>
    );
}

export default RetentionPeriodsScreen;
