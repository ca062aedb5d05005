import { t } from '../../i18n';
import Stack from '../common/Stack';
import Text from '../common/Text';
import ProgressBar from '../ui/ProgressBar';
import { averageLabel } from './averageLabel';
import { SCORES, faceOf } from './faces';

function Department({ department }) {
    const { name, average, heldBack } = department;
    const isShown = average !== null;
    return (
        <Stack gap="xs" role="listitem">
            <Stack row>
                <Stack fill>
                    <Text variant="strong">{name}</Text>
                </Stack>
                {isShown ? (
                    <Text variant="subtitle">{averageLabel(department)}</Text>
                ) : (
                    <Text color="secondary">{heldBack ? t('held back') : t('not enough responses')}</Text>
                )}
            </Stack>
            {isShown && (
                <ProgressBar label={name} value={average / SCORES.length} tone={faceOf(average).tone} />
            )}
            {heldBack && (
                <Text variant="caption" color="secondary">
                    {isShown
                        ? t('Newer answers may be held back from this figure.')
                        : t('Enough people have answered, but this figure could give a few answers away.')}
                </Text>
            )}
        </Stack>
    );
}

const DepartmentAverages = ({ departments }) => (
    <Stack role="list" gap="lg">
        {departments.map((department) => (
            <Department key={department.id} department={department} />
        ))}
    </Stack>
);

export default DepartmentAverages;
