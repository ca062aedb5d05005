import { useState } from 'react';
import PickerBox from '../../components/common/PickerBox';
import Stack from '../../components/common/Stack';
import { REQUEST_STATUS_LOOKS, REQUEST_TYPE_LOOKS } from '../../components/requests/looks';
import RequestCard from '../../components/requests/RequestCard';
import { ask } from '../../components/ui/dialogs';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';
import { useDepartmentsQuery } from '../../services/people.service';
import { useRequestQueueInfiniteQuery } from '../../services/requests.service';

const ALL = { value: null, label: 'All' };
const STATUSES = [ALL, ...optionsOf(REQUEST_STATUS_LOOKS).map(({ value, label }) => ({ value, label }))];
const EMPTY = {
    icon: 'check-double',
    tone: 'success',
    title: 'No requests here',
    hint: 'Nothing matches these filters.',
};

const renderRequest = ({ item }) => <RequestCard withPeople request={item} />;

function Filter({ label, options, value, onChange }) {
    async function choose() {
        const chosen = await ask(label, (answer) => (
            <Pills label={label} options={[ALL, ...options]} value={value} onChange={answer} />
        ));
        if (chosen !== undefined) onChange(chosen);
    }
    const text = options.find((option) => option.value === value)?.label;
    return (
        <Stack fill>
            <PickerBox
                label={`Filter by ${label.toLowerCase()}`}
                text={text}
                placeholder={label}
                onPress={choose}
            />
        </Stack>
    );
}

function RequestQueueScreen() {
    const [filters, setFilters] = useState({ status: 'open', type: null, departmentId: null });
    const { data: departments = [] } = useDepartmentsQuery();
    const field = (name) => ({
        value: filters[name],
        onChange: (value) => setFilters({ ...filters, [name]: value }),
    });
    const header = (
        <>
            <Pills scroll label="Status" options={STATUSES} {...field('status')} />
            <Stack row gap="sm">
                <Filter label="Type" options={optionsOf(REQUEST_TYPE_LOOKS)} {...field('type')} />
                <Filter
                    label="Department"
                    options={departments.map(({ id, name }) => ({ value: id, label: name }))}
                    {...field('departmentId')}
                />
            </Stack>
        </>
    );
    return (
        <Screen title="Request queue">
            <PagedList
                query={useRequestQueueInfiniteQuery(filters)}
                header={header}
                renderItem={renderRequest}
                empty={EMPTY}
            />
        </Screen>
    );
}

export default RequestQueueScreen;
