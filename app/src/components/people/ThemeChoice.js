import { t } from '../../i18n';
import { useThemeChoice } from '../../theme/ThemeProvider';
import { toastError } from '../../utils/toast';
import Pills from '../ui/Pills';
import TitledGroup from '../ui/TitledGroup';

const choices = () => [
    { value: 'device', label: t('Device') },
    { value: 'light', label: t('Light [theme]') },
    { value: 'dark', label: t('Dark [theme]') },
];

function ThemeChoice() {
    const [choice, choose] = useThemeChoice();
    return (
        <TitledGroup title={t('Theme')}>
            <Pills
                segments
                label={t('Theme')}
                options={choices()}
                value={choice}
                onChange={(next) => choose(next).catch(toastError)}
            />
        </TitledGroup>
    );
}

export default ThemeChoice;
