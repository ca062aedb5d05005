import { t } from '../../i18n';
import { sizeLabel } from '../../utils/sizes';
import RoundButton from '../common/RoundButton';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';

const PickedFiles = ({ files, onRemove }) =>
    files.length > 0 && (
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
                            label={t('Remove {name}', { name: file.name })}
                            onPress={() => onRemove(file)}
                        />
                    }
                />
            ))}
        </Card>
    );

export default PickedFiles;
