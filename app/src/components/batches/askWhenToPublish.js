import * as z from 'zod';
import { UNDECIDED } from '../../../../rules/batches';
import { instantIn } from '../../../../rules/days';
import Text from '../common/Text';
import FormMoment from '../form/FormMoment';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';
import { countIn } from './looks';
import { t } from '../../i18n';
import { sentencesOf } from './sentences';

const schemaIn = (timeZone) =>
    z.object({
        publishAt: z.any().transform((moment, context) => {
            if (!moment) return null;
            const instant = moment.day && moment.time && instantIn(timeZone, moment.day, moment.time);
            if (!(Date.parse(instant) > Date.now()))
                context.addIssue(t('Choose a day and time that are still to come.'));
            return instant;
        }),
    });

function cautionsOf(batch) {
    const { noAmountCount, deactivatedCount } = batch;
    const undecided = countIn(batch, UNDECIDED);
    return [
        t('Each employee gets theirs with a notification.'),
        noAmountCount > 0 &&
            t('{count, plural, one {# has} other {# have}} no net amount.', { count: noAmountCount }),
        deactivatedCount > 0 &&
            t('{count, plural, one {# is} other {# are}} for someone who has left and cannot open it.', {
                count: deactivatedCount,
            }),
        undecided > 0 &&
            t('{count, plural, one {# other file stays} other {# other files stay}} here, unsent.', {
                count: undecided,
            }),
    ].filter(Boolean);
}

/** Resolves to `{ publishAt }`, which is null for now, or to undefined. */
export const askWhenToPublish = (kind, batch, timeZone) =>
    ask(sentencesOf(kind).publish({ count: batch.counts.ready }), (answer) => (
        <SchemaForm schema={schemaIn(timeZone)} initialValues={{ publishAt: null }} onSubmit={answer}>
            {({ values }) => (
                <>
                    <Text variant="prose" color="label">
                        {cautionsOf(batch).join(' ')}
                    </Text>
                    {batch.state !== 'published' && (
                        <FormMoment
                            name="publishAt"
                            label={t('When')}
                            choices={[t('Now'), t('Later')]}
                            daysAhead={1}
                        />
                    )}
                    <SubmitButton title={values.publishAt ? t('Schedule') : t('Publish')} />
                </>
            )}
        </SchemaForm>
    ));
