import { useRef, useState } from 'react';
import { useForm } from 'react-final-form';
import {
    escapeMarks,
    insertLink,
    selectedWords,
    toggleLines,
    toggleStars,
} from '../../../../../rules/markup';
import { POST_TEXT_MAX, linkSchema } from '../../../../../rules/posts';
import { mapTranslations } from '../../../../../rules/translations';
import { t } from '../../../i18n';
import RoundButton from '../../common/RoundButton';
import Stack from '../../common/Stack';
import TextField from '../../common/TextField';
import FormText from '../../form/FormText';
import SchemaForm from '../../form/SchemaForm';
import SubmitButton from '../../form/SubmitButton';
import { ask } from '../../ui/dialogs';

const askForLink = (name) =>
    ask(t('Add a link'), (answer) => (
        <SchemaForm
            schema={linkSchema}
            initialValues={{ name, address: '' }}
            onSubmit={(link) => void answer(link)}
        >
            <FormText name="name" label={t('Words to show')} />
            <FormText submits name="address" kind="url" label={t('Web address, e-mail or phone number')} />
            <SubmitButton title={t('Add')} />
        </SchemaForm>
    ));

async function addLink(field) {
    const link = await askForLink(selectedWords(field));
    return link ? insertLink(field, link) : field;
}

const tools = () => [
    { icon: 'heading', label: t('Heading'), change: (field) => toggleLines(field, 'heading') },
    { icon: 'bold', label: t('Bold'), change: (field) => toggleStars(field, 2, t('Bold')) },
    { icon: 'italic', label: t('Italic'), change: (field) => toggleStars(field, 1, t('Italic')) },
    { icon: 'list-ul', label: t('Bulleted list'), change: (field) => toggleLines(field, 'bullets') },
    { icon: 'list-ol', label: t('Numbered list'), change: (field) => toggleLines(field, 'numbers') },
    { icon: 'link', label: t('Add a link'), change: addLink },
];

/** A plain announcement becomes a formatted one at the first press of a tool. The stars that it had stay stars. */
function beginFormatting(form, { text, start, end }) {
    const { values } = form.getState();
    const escaped = (one) => ({ ...one, text: escapeMarks(one.text) });
    form.batch(() => {
        form.change('format', 'markdown');
        form.change('text', escapeMarks(values.text));
        form.change('translations', mapTranslations(values.translations, escaped) ?? {});
    });
    const moved = (place) => escapeMarks(text.slice(0, place)).length;
    return { text: escapeMarks(text), start: moved(start), end: moved(end) };
}

/** The text of an announcement or of one of its translations, under the formatting toolbar. */
function FormMessage({ value, onChange, ...props }) {
    const form = useForm();
    const input = useRef();
    const selected = useRef();
    const [selection, setSelection] = useState();
    async function apply(change) {
        const field = { text: value, start: value.length, end: value.length, ...selected.current };
        const { text, ...range } = await change(
            form.getState().values.format === 'plain' ? beginFormatting(form, field) : field,
        );
        onChange(text);
        setSelection((selected.current = range));
        input.current?.focus();
    }
    function follow({ nativeEvent }) {
        selected.current = nativeEvent.selection;
        setSelection(undefined);
    }
    const toolbar = (
        <Stack row wrap gap="none" role="group" aria-label={t('Formatting')}>
            {tools().map(({ change, ...tool }) => (
                <RoundButton key={tool.icon} bare {...tool} onPress={() => apply(change)} />
            ))}
        </Stack>
    );
    return (
        <TextField
            ref={input}
            multiline
            tall
            limit={POST_TEXT_MAX}
            tools={toolbar}
            {...{ value, selection }}
            onChangeText={onChange}
            onSelectionChange={follow}
            {...props}
        />
    );
}

export default FormMessage;
