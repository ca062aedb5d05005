import { useCompanyToday } from '../../hooks/useCompanyToday';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { dateLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';

function Greeting() {
    const { employee } = useSession();
    const today = useCompanyToday();
    return (
        <Card>
            <Stack row>
                <Stack fill gap="xs">
                    <Text variant="headline">
                        {t('Hello, {name}', { name: employee.fullName.split(' ')[0] })}
                    </Text>
                    <Text color="secondary">{employee.company.name}</Text>
                    <Text variant="caption" color="secondary">
                        {dateLabel(today, { weekday: 'long', day: 'numeric', month: 'long' })}
                    </Text>
                </Stack>
                <Avatar person={employee} size={56} />
            </Stack>
        </Card>
    );
}

export default Greeting;
