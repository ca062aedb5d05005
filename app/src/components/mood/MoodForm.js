import { MOOD_NOTE_MAX, moodSchema } from '../../../../rules/mood';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import FormSwitch from '../form/FormSwitch';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import Strip from '../ui/Strip';
import FormFaces from './FormFaces';

/** Logs today's mood, or changes `entry`. */
function MoodForm({ entry: { score, note, anonymous = true } = {}, onSubmit }) {
    const { moodMinGroup } = useSession().employee.company;
    return (
        <SchemaForm schema={moodSchema} initialValues={{ score, note, anonymous }} onSubmit={onSubmit}>
            {({ values }) => (
                <Card>
                    <FormFaces name="score" label={t('How do you feel today?')} />
                    <FormText name="note" label={t('Note (optional)')} multiline limit={MOOD_NOTE_MAX} />
                    <FormSwitch
                        name="anonymous"
                        label={t('Anonymous')}
                        hint={
                            values.anonymous
                                ? t(
                                      'HR sees averages of {minGroup} or more people, and your note without your name.',
                                      { minGroup: moodMinGroup },
                                  )
                                : t('HR sees your name with your note, but never your score.')
                        }
                    />
                    {Boolean(note) && anonymous !== values.anonymous && (
                        <Strip
                            tone="warning"
                            icon="user-shield"
                            text={
                                anonymous
                                    ? t(
                                          'If HR has seen your anonymous note, it stays there without your name. Signing the same words would show that it is yours.',
                                      )
                                    : t(
                                          'HR may have read your note with your name. The same words would show that it is yours.',
                                      )
                            }
                        />
                    )}
                    <SubmitButton title={t('Save mood')} />
                </Card>
            )}
        </SchemaForm>
    );
}

export default MoodForm;
