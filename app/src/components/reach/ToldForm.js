import * as z from 'zod';
import { dayField } from '../../../../rules/fields';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { listLabel } from '../../i18n/formats';
import { canCapture, captureMedia } from '../../platform/pickMedia';
import { uploadFile } from '../../services/files.service';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import FormCalendar from '../form/FormCalendar';
import FormFiles from '../form/FormFiles';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { withPermissionHelp } from '../media/permissionHelp';

const schema = z.object({ day: dayField });

const NAMES_SHOWN = 3;

export function Names({ people }) {
    const names = listLabel(people.slice(0, NAMES_SHOWN).map(({ fullName }) => fullName));
    const count = people.length - NAMES_SHOWN;
    return (
        <Text variant="strong">
            {count > 0 ? t('{names} and {count, number} more', { names, count }) : names}
        </Text>
    );
}

/** The day on which `people` were told, and their signed sheet. `onSubmit` gets `{ id, day, fileId? }`. */
function ToldForm({ people, onSubmit }) {
    const id = useNewId();
    const today = useCompanyToday();
    async function submit({ day }, { sheet: [file] }) {
        if (file) await uploadFile(file, 'attachment');
        await onSubmit({ id, day, fileId: file?.id });
    }
    const takePhoto = async (form) => form.change('sheet', await withPermissionHelp(captureMedia('photo')));
    return (
        <SchemaForm schema={schema} initialValues={{ day: today, sheet: [] }} onSubmit={submit}>
            {({ form, values }) => (
                <>
                    <Names people={people} />
                    <Text color="label">
                        {t(
                            'This enters the record under your name, apart from people’s own confirmations. They will see it.',
                        )}
                    </Text>
                    <FormCalendar name="day" label={t('Told on')} />
                    <FormFiles
                        name="sheet"
                        label={t('Signed sheet (optional)')}
                        action={t('Add a photo or scan')}
                        kinds={['image', 'pdf']}
                        purpose="attachment"
                    />
                    {canCapture && values.sheet.length === 0 && (
                        <ActionButton
                            kind="tinted"
                            icon="camera"
                            title={t('Take photo')}
                            onPress={() => takePhoto(form)}
                        />
                    )}
                    <SubmitButton
                        title={t('{count, plural, one {Record # person} other {Record # people}}', {
                            count: people.length,
                        })}
                    />
                </>
            )}
        </SchemaForm>
    );
}

export default ToldForm;
