import { useState } from 'react';
import { FIRST_YEAR, LAST_YEAR, MONTH_NAMES } from '../../../../rules/payslips';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { ask } from '../ui/dialogs';
import Pills from '../ui/Pills';

const QUARTERS = [0, 3, 6, 9].map((first) =>
    MONTH_NAMES.slice(first, first + 3).map((label, at) => ({ label, value: first + at + 1 })),
);

function MonthGrid({ current, none, onChoose }) {
    const [year, setYear] = useState(current?.year ?? new Date().getFullYear());
    return (
        <>
            <Stack row>
                <RoundButton
                    icon="chevron-left"
                    label="Year before"
                    disabled={year <= FIRST_YEAR}
                    onPress={() => setYear(year - 1)}
                />
                <Stack fill>
                    <Text variant="headline" center aria-live="polite">
                        {year}
                    </Text>
                </Stack>
                <RoundButton
                    icon="chevron-right"
                    label="Year after"
                    disabled={year >= LAST_YEAR}
                    onPress={() => setYear(year + 1)}
                />
            </Stack>
            <Stack gap="sm">
                {QUARTERS.map((months, index) => (
                    <Pills
                        key={index}
                        segments
                        label={`Quarter ${index + 1} of ${year}`}
                        options={months}
                        value={year === current?.year && current.month}
                        onChange={(month) => onChoose({ year, month })}
                    />
                ))}
            </Stack>
            {Boolean(none) && <ActionButton kind="tinted" title={none} onPress={() => onChoose(null)} />}
        </>
    );
}

/** Asks for a `{ year, month }`. `none` names a button that answers null; dismissing answers undefined. */
export const chooseMonth = (title, options) =>
    ask(title, (answer) => <MonthGrid {...options} onChoose={answer} />);
