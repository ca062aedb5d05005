import { pickFiles } from '../../platform/pickFiles';
import { sizeLabel } from '../../utils/sizes';
import { toastError } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import RoundButton from '../common/RoundButton';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';
import { useFormField } from './useFormField';

/** A list of up to `most` local files of some `kinds`. `action` names the button that picks them. */
function FormFiles({ name, label, hint, action, kinds, most = 1, onPicked }) {
    const { value: files = [], onChange, error } = useFormField(name);
    async function pick() {
        const picked = await pickFiles({ kinds, multiple: most > 1 });
        if (picked.length === 0) return;
        if (files.length + picked.length > most) throw new Error(`Choose at most ${most} files.`);
        onChange([...files, ...picked]);
        onPicked?.(picked);
    }
    const remove = (file) => onChange(files.filter((other) => other !== file));
    return (
        <Labelled label={label} hint={hint} error={error}>
            {files.length > 0 && (
                <Card flush>
                    {files.map((file) => (
                        <MenuRow
                            key={file.id}
                            icon="file-alt"
                            title={file.name}
                            hint={file.size ? sizeLabel(file.size) : null}
                            trailing={
                                <RoundButton
                                    bare
                                    icon="times"
                                    label={`Remove ${file.name}`}
                                    onPress={() => remove(file)}
                                />
                            }
                        />
                    ))}
                </Card>
            )}
            {files.length < most && (
                <ActionButton
                    kind="tinted"
                    icon="paperclip"
                    title={action}
                    onPress={() => pick().catch(toastError)}
                />
            )}
        </Labelled>
    );
}

export default FormFiles;
