import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import PickedFiles from './PickedFiles';
import { useFormFiles } from './useFormFiles';

/** A list of local files. `action` names the button that picks them; other props are `useFormFiles`'s options. */
function FormFiles({ name, label, hint, action, ...options }) {
    const { files, error, hasRoom, pick, remove } = useFormFiles(name, options);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <PickedFiles files={files} onRemove={remove} />
            {hasRoom && <ActionButton kind="tinted" icon="paperclip" title={action} onPress={pick} />}
        </Labelled>
    );
}

export default FormFiles;
