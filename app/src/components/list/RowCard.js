import { factsLabel } from '../../i18n/formats';
import { space } from '../../theme/tokens';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';
import Tags from './Tags';

/** A row as a phone shows it: the first column is its title, and the others' texts and tags go below. */
function RowCard({ row, columns, onPress }) {
    const shown = columns.filter(({ tableOnly }) => !tableOnly);
    const [title, ...facts] = shown.map(({ text }) => text?.(row));
    return (
        <Card flush>
            <MenuRow
                leading={columns[0].leading?.(row, 44)}
                title={title}
                hint={factsLabel(facts)}
                onPress={onPress}
            >
                <Tags columns={shown} row={row} style={{ marginTop: space.xs }} />
            </MenuRow>
        </Card>
    );
}

export default RowCard;
