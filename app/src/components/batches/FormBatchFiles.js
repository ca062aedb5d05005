import { BATCH_LIMITS, MEGABYTE } from '../../../../rules/files';
import { pickFiles } from '../../platform/pickFiles';
import { useFileDrop } from '../../platform/useFileDrop';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { sizeLabel } from '../../utils/sizes';
import { toastError } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { useFormField } from '../form/useFormField';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import MenuRow from '../ui/MenuRow';
import { useBatchKind } from './useBatchKind';
import { t } from '../../i18n';

const MOST_LISTED = 4;
const LIMITS = { files: BATCH_LIMITS.files, megabytes: BATCH_LIMITS.bytes / MEGABYTE };

export const totalBytes = (files) => files.reduce((sum, { size }) => sum + (size ?? 0), 0);

function ChosenFiles({ files, onChange }) {
    const remove = (label, rest) => (
        <RoundButton bare icon="times" label={label} onPress={() => onChange(rest)} />
    );
    if (files.length > MOST_LISTED) {
        return (
            <MenuRow
                icon="copy"
                title={t('{count, plural, one {# file} other {# files}}', { count: files.length })}
                hint={t('{size} · {name} and others', {
                    size: sizeLabel(totalBytes(files)),
                    name: files[0].name,
                })}
                trailing={remove(t('Remove all files'), [])}
            />
        );
    }
    return files.map((file) => (
        <MenuRow
            key={file.id}
            icon={/\.zip$/i.test(file.name) ? 'file-archive' : 'file-pdf'}
            title={file.name}
            hint={file.size ? sizeLabel(file.size) : null}
            trailing={remove(
                t('Remove {name}', { name: file.name }),
                files.filter((other) => other !== file),
            )}
        />
    ));
}

/** The files of a batch: picked, or in a browser dropped anywhere on the page. */
function FormBatchFiles({ name }) {
    const styles = useStyles();
    const { words } = useBatchKind();
    const { value: files, onChange, error } = useFormField(name);
    const add = (arriving) => arriving.then((more) => onChange([...files, ...more]), toastError);
    const isOver = useFileDrop(add);
    return (
        <Labelled
            label={words.files}
            hint={t('Up to {files, number} files and {megabytes, number} MB in one batch.', LIMITS)}
            error={error}
        >
            <Stack center gap="sm" style={[styles.target, isOver && styles.over]}>
                <IconTile round icon="cloud-upload-alt" size={52} />
                <Text variant="subtitle" center>
                    {isOver === null ? words.add : t('Drop files or a folder here')}
                </Text>
                <Text color="onTint" center>
                    {words.naming}
                </Text>
                <ActionButton
                    small
                    kind="tinted"
                    icon="paperclip"
                    title={t('Choose files')}
                    onPress={() => add(pickFiles({ kinds: ['pdf', 'zip'], multiple: true }))}
                />
            </Stack>
            {files.length > 0 && (
                <Card flush>
                    <ChosenFiles files={files} onChange={onChange} />
                </Card>
            )}
        </Labelled>
    );
}

const useStyles = themed(({ colors, tones }) => ({
    target: {
        padding: space.lg,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: radius.button,
        backgroundColor: colors.field,
    },
    over: { borderColor: tones.primary.ink, backgroundColor: tones.primary.tint },
}));

export default FormBatchFiles;
