import { useState } from 'react';
import { FIRST_YEAR, LAST_YEAR } from '../../../../rules/payslips';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { ask } from '../ui/dialogs';
import Pills from '../ui/Pills';
import { t } from '../../i18n';
import { monthName } from './titles';

const QUARTERS = [1, 4, 7, 10].map((first) => [first, first + 1, first + 2]);

function MonthGrid({ current, none, onChoose }) {
    const [year, setYear] = useState(current?.year ?? new Date().getFullYear());
    return (
        <>
            <Stack row>
                <RoundButton
                    icon="chevron-left"
                    label={t('Year before')}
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
                    label={t('Year after')}
                    disabled={year >= LAST_YEAR}
                    onPress={() => setYear(year + 1)}
                />
            </Stack>
            <Stack gap="sm">
                {QUARTERS.map((months, index) => (
                    <Pills
                        key={index}
                        segments
                        even
                        label={t('Quarter {quarter} of {year}', { quarter: index + 1, year: String(year) })}
                        options={months.map((value) => ({ value, label: monthName(value) }))}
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
