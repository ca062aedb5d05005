import { t } from '../../i18n';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MenuRow from '../ui/MenuRow';
import ProgressBar from '../ui/ProgressBar';

const toneOf = (share) => (share < 0.5 ? 'error' : share < 1 ? 'warning' : 'success');

/** How many of some people have joined. */
const JoinedRow = ({ title, joined, total, onPress }) => (
    <MenuRow title={title} onPress={onPress}>
        <Stack gap="xs">
            <Text variant="caption" color="secondary">
                {t('{joined, number} of {total, number} joined', { joined, total })}
            </Text>
            <ProgressBar label={title} value={joined / total} tone={toneOf(joined / total)} />
        </Stack>
    </MenuRow>
);

export default JoinedRow;
