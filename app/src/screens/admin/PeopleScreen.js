import { useState } from 'react';
import { counted } from '../../../../rules/text';
import ActionButton from '../../components/common/ActionButton';
import Icon from '../../components/common/Icon';
import RoundButton from '../../components/common/RoundButton';
import Stack from '../../components/common/Stack';
import { askMove } from '../../components/people/askMove';
import CodesButton from '../../components/people/CodesButton';
import PeopleFilters, { PEOPLE_FILTERS } from '../../components/people/PeopleFilters';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { useMovePeopleMutation, usePeopleInfiniteQuery } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';
import { toggled } from '../../utils/toggled';

function PeopleScreen({ navigation, route: { params = {} } }) {
    const { q, box } = useSearch();
    const filter = Object.fromEntries(PEOPLE_FILTERS.map((name) => [name, params[name]]));
    const query = usePeopleInfiniteQuery({ ...filter, q }, { refetchOnMountOrArgChange: true });
    const [selected, setSelected] = useState(null);
    const [movePeople] = useMovePeopleMutation();
    async function move() {
        if (
            !(await askMove(selected.length, (changes) => movePeople({ ids: selected, ...changes }).unwrap()))
        )
            return;
        toastSuccess('Saved');
        setSelected(null);
    }
    const header = (
        <Stack>
            <PeopleFilters box={box} filter={filter} onChange={navigation.setParams} />
            <Stack row wrap gap="sm">
                <ActionButton
                    small
                    kind="tinted"
                    title={selected ? 'Stop selecting' : 'Select several'}
                    onPress={() => setSelected(selected ? null : [])}
                />
                {selected?.length > 0 && (
                    <ActionButton
                        small
                        title={`Change ${counted(selected.length, 'person', 'people')}`}
                        onPress={move}
                    />
                )}
                {filter.status === 'invited' && <CodesButton small />}
            </Stack>
        </Stack>
    );
    const selecting = (id) => ({
        role: 'checkbox',
        'aria-checked': selected.includes(id),
        trailing: <Icon name="check-square" size={20} color={selected.includes(id) ? 'primary' : 'border'} />,
        onPress: () => setSelected(toggled(selected, id)),
    });
    const renderPerson = ({ item }) => (
        <Card flush>
            <PersonRow
                person={item}
                onPress={() => navigation.navigate('Person', { id: item.id })}
                {...(selected && selecting(item.id))}
            />
        </Card>
    );
    return (
        <Screen
            title="People"
            actions={
                <RoundButton
                    icon="file-import"
                    label="Import a roster"
                    onPress={() => navigation.navigate('ImportRoster')}
                />
            }
            add={{ label: 'Invite someone', onPress: () => navigation.navigate('InvitePerson') }}
        >
            <PagedList
                query={query}
                header={header}
                renderItem={renderPerson}
                empty={{
                    icon: 'users',
                    title: 'No one matches',
                    hint: 'Try a name, number or e-mail address, or remove a filter.',
                }}
            />
        </Screen>
    );
}

export default PeopleScreen;
