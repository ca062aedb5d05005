import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { useSession } from '../../hooks/useSession';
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
                    <Text variant="headline">{`Hello, ${employee.fullName.split(' ')[0]}`}</Text>
                    <Text color="secondary">{employee.company.name}</Text>
                    <Text variant="caption" color="secondary">
                        {format(parseISO(today), 'EEEE d MMMM')}
                    </Text>
                </Stack>
                <Avatar person={employee} size={56} />
            </Stack>
        </Card>
    );
}

export default Greeting;
