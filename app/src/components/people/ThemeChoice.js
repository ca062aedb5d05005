import { useThemeChoice } from '../../theme/ThemeProvider';
import { toastError } from '../../utils/toast';
import Pills from '../ui/Pills';
import TitledGroup from '../ui/TitledGroup';

const CHOICES = [
    { value: 'device', label: 'Device' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

function ThemeChoice() {
    const [choice, choose] = useThemeChoice();
    return (
        <TitledGroup title="Theme">
            <Pills
                segments
                label="Theme"
                options={CHOICES}
                value={choice}
                onChange={(next) => choose(next).catch(toastError)}
            />
        </TitledGroup>
    );
}

export default ThemeChoice;
