import { useForm } from 'react-final-form';
import { SIGNED_NAME_MAX } from '../../../../rules/signatures';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FormChoice from '../form/FormChoice';
import FormScreen from '../form/FormScreen';
import FormText from '../form/FormText';
import { useFormField } from '../form/useFormField';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import SignaturePad from './SignaturePad';

const ways = () => [
    { value: 'type', label: t('Type [verb]'), icon: 'keyboard' },
    { value: 'draw', label: t('Draw'), icon: 'signature' },
];

function DrawingField() {
    const form = useForm();
    const { value: drawing, onChange, error } = useFormField('drawing');
    // Where there is no mark at all, the schema faults the name.
    const { error: unsigned } = useFormField('name');
    return (
        <Labelled label={t('Draw your name here')} error={error ?? unsigned}>
            <SignaturePad
                drawing={drawing}
                onStroke={(stroke) => onChange([...form.getState().values.drawing, stroke])}
            />
            <Stack row>
                <ActionButton
                    small
                    kind="plain"
                    icon="eraser"
                    title={t('Clear')}
                    disabled={drawing.length === 0}
                    onPress={() => onChange([])}
                />
            </Stack>
        </Labelled>
    );
}

/** A screen that takes a typed or drawn name, and the password. `fields` go with them, and `about` says what is signed. */
function SignatureForm({ title, about, fields, ...form }) {
    const { fullName } = useSession().employee;
    const toInput = ({ way, name, drawing, password }) => ({
        ...fields,
        password,
        ...(way === 'type' ? { name } : drawing.length > 0 && { drawing }),
    });
    return (
        <FormScreen
            {...form}
            title={title}
            submit={title}
            initialValues={{ way: 'type', drawing: [] }}
            toInput={toInput}
        >
            {({ values }) => (
                <>
                    <Card>
                        <Stack row>
                            <IconTile icon="file-signature" />
                            <Stack fill gap="none">
                                <Text variant="subtitle">{about.title}</Text>
                                <Text color="secondary">{about.hint}</Text>
                            </Stack>
                        </Stack>
                    </Card>
                    <Card>
                        <FormChoice segments name="way" label={t('Your signature')} options={ways()} />
                        {values.way === 'type' ? (
                            <FormText
                                name="name"
                                label={t('Your full name')}
                                hint={fullName}
                                maxLength={SIGNED_NAME_MAX}
                                kind="name"
                            />
                        ) : (
                            <DrawingField />
                        )}
                        <FormText
                            name="password"
                            label={t('Your password')}
                            hint={t('It shows that it is you who signs.')}
                            kind="password"
                            submits
                        />
                    </Card>
                    <Text color="secondary">
                        {t(
                            'You agree to sign electronically. Your name and the time go on a page that is added to the PDF, and this cannot be undone.',
                        )}
                    </Text>
                </>
            )}
        </FormScreen>
    );
}

export default SignatureForm;
