import { MOOD_NOTE_MAX, moodSchema } from '../../../../rules/mood';
import { useSession } from '../../hooks/useSession';
import FormSwitch from '../form/FormSwitch';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import Strip from '../ui/Strip';
import FormFaces from './FormFaces';

const WAS_ANONYMOUS =
    'If HR has seen your anonymous note, it stays there without your name. Signing the same words would show that it is yours.';
const WAS_SIGNED = 'HR may have read your note with your name. The same words would show that it is yours.';

/** Logs today's mood, or changes `entry`. */
function MoodForm({ entry: { score, note, anonymous = true } = {}, onSubmit }) {
    const { moodMinGroup } = useSession().employee.company;
    return (
        <SchemaForm schema={moodSchema} initialValues={{ score, note, anonymous }} onSubmit={onSubmit}>
            {({ values }) => (
                <Card>
                    <FormFaces name="score" label="How do you feel today?" />
                    <FormText name="note" label="Note (optional)" multiline limit={MOOD_NOTE_MAX} />
                    <FormSwitch
                        name="anonymous"
                        label="Anonymous"
                        hint={
                            values.anonymous
                                ? `HR sees averages of ${moodMinGroup} or more people, and your note without your name.`
                                : 'HR sees your name with your note, but never your score.'
                        }
                    />
                    {Boolean(note) && anonymous !== values.anonymous && (
                        <Strip
                            tone="warning"
                            icon="user-shield"
                            text={anonymous ? WAS_ANONYMOUS : WAS_SIGNED}
                        />
                    )}
                    <SubmitButton title="Save mood" />
                </Card>
            )}
        </SchemaForm>
    );
}

export default MoodForm;
