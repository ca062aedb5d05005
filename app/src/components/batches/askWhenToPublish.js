import * as z from 'zod';
import { UNDECIDED } from '../../../../rules/batches';
import { instantIn } from '../../../../rules/days';
import { counted } from '../../../../rules/text';
import Text from '../common/Text';
import FormMoment from '../form/FormMoment';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';
import { countIn } from './looks';

const schemaIn = (timeZone) =>
    z.object({
        publishAt: z.any().transform((moment, context) => {
            if (!moment) return null;
            const instant = moment.day && moment.time && instantIn(timeZone, moment.day, moment.time);
            if (!(Date.parse(instant) > Date.now()))
                context.addIssue('Choose a day and time that are still to come.');
            return instant;
        }),
    });

function cautionsOf(batch) {
    const { noAmountCount, deactivatedCount } = batch;
    const undecided = countIn(batch, UNDECIDED);
    return [
        'Each employee gets theirs with a notification.',
        noAmountCount > 0 && `${counted(noAmountCount, 'has', 'have')} no net amount.`,
        deactivatedCount > 0 &&
            `${counted(deactivatedCount, 'is', 'are')} for someone who has left and cannot open it.`,
        undecided > 0 && `${counted(undecided, 'other file stays', 'other files stay')} here, unsent.`,
    ].filter(Boolean);
}

/** Resolves to `{ publishAt }`, which is null for now, or to undefined. */
export const askWhenToPublish = (kind, batch, timeZone) =>
    ask(`Publish ${counted(batch.counts.ready, kind.item)}?`, (answer) => (
        <SchemaForm schema={schemaIn(timeZone)} initialValues={{ publishAt: null }} onSubmit={answer}>
            {({ values }) => (
                <>
                    <Text variant="prose" color="label">
                        {cautionsOf(batch).join(' ')}
                    </Text>
                    {batch.state !== 'published' && (
                        <FormMoment name="publishAt" label="When" choices={['Now', 'Later']} daysAhead={1} />
                    )}
                    <SubmitButton title={values.publishAt ? 'Schedule' : 'Publish'} />
                </>
            )}
        </SchemaForm>
    ));
