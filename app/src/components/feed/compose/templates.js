import { useForm } from 'react-final-form';
import { reusedSchema } from '../../../../../rules/posts';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import {
    useDeleteTemplateMutation,
    useKeepTemplateMutation,
    usePostTemplatesQuery,
} from '../../../services/writing.service';
import { report } from '../../../utils/toast';
import ActionButton from '../../common/ActionButton';
import RoundButton from '../../common/RoundButton';
import Stack from '../../common/Stack';
import BlankSlate from '../../ui/BlankSlate';
import Card from '../../ui/Card';
import { ask, confirm } from '../../ui/dialogs';
import Loaded from '../../ui/Loaded';
import MenuRow from '../../ui/MenuRow';
import { inputOf, valuesOf } from './postValues';

const reusedOf = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => name in reusedSchema.shape));

function Choices({ answer }) {
    const row = (template) => (
        <Stack key={template.id} row gap="none">
            <Stack fill>
                <MenuRow
                    icon="copy"
                    title={template.name}
                    trailing={false}
                    onPress={() => answer({ used: template })}
                />
            </Stack>
            {template.can.delete && (
                <RoundButton
                    bare
                    icon="trash"
                    color="secondary"
                    label={t('Delete {name}', { name: template.name })}
                    onPress={() => answer({ deleted: template })}
                />
            )}
        </Stack>
    );
    return (
        <Loaded query={usePostTemplatesQuery()}>
            {(templates) =>
                templates.length > 0 ? (
                    <Card flush>{templates.map(row)}</Card>
                ) : (
                    <BlankSlate
                        icon="copy"
                        title={t('No templates yet')}
                        hint={t('Write an announcement, then keep it as a template.')}
                    />
                )
            }
        </Loaded>
    );
}

/** Fills the form with a template's words and settings. Its audience, files and dates stay. */
export function UseTemplate() {
    const form = useForm();
    const { timeZone } = useSession().employee.company;
    const [deleteTemplate] = useDeleteTemplateMutation();
    async function remove({ id, name }) {
        const question = {
            title: t('Delete this template?'),
            message: name,
            action: t('Delete'),
            danger: true,
        };
        if (await confirm(question)) await report(deleteTemplate(id), t('Deleted'));
    }
    async function fill({ content }) {
        const question = { title: t('Replace what you have written?'), action: t('Replace') };
        if (form.getState().values.text && !(await confirm(question))) return;
        const values = Object.entries(reusedOf(valuesOf(timeZone, content)));
        form.batch(() => values.forEach(([name, value]) => form.change(name, value)));
    }
    async function choose() {
        const { used, deleted } = (await ask(t('Templates'), (answer) => <Choices answer={answer} />)) ?? {};
        if (used) await fill(used);
        if (deleted) await remove(deleted);
    }
    return <ActionButton small kind="tinted" icon="copy" title={t('Use a template')} onPress={choose} />;
}

export function KeepAsTemplate({ values }) {
    const { timeZone } = useSession().employee.company;
    const [keepTemplate] = useKeepTemplateMutation();
    async function keep() {
        const question = {
            title: t('Keep as a template'),
            message: t(
                'Everyone who may announce can use its words and settings. The audience, files and dates are left out.',
            ),
            action: t('Save'),
        };
        if (await confirm(question))
            await report(keepTemplate(reusedOf(inputOf(timeZone, values))), t('Saved'));
    }
    return <ActionButton small kind="plain" title={t('Keep as a template')} onPress={keep} />;
}
