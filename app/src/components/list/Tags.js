import Stack from '../common/Stack';
import Tag from '../ui/Tag';

/** The tags that some columns give a row. */
function Tags({ columns, row, style }) {
    const tags = columns.flatMap((column) => column.tags?.(row) ?? []).filter(Boolean);
    return (
        tags.length > 0 && (
            <Stack row wrap gap="xs" style={style}>
                {tags.map(({ label, tone, icon }) => (
                    <Tag key={label} label={label} tone={tone} icon={icon} />
                ))}
            </Stack>
        )
    );
}

export default Tags;
