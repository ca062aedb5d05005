const LOGO_ID = 'logo@hr-hub';

const escaped = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Only the server's own addresses become links: the rest of a paragraph may be anyone's text. */
const linked = (paragraph, origin) =>
    paragraph
        .split(/(\s+)/)
        .map((part) =>
            origin && part.startsWith(`${origin}/app/`)
                ? `<a href="${escaped(part)}">${escaped(part)}</a>`
                : escaped(part).replaceAll('\n', '<br>'),
        )
        .join('');

/** An e-mail's `html` and `attachments`. The logo travels with it, so that reading it calls no server. */
export function underLetterhead({ name, logo }, paragraphs, { language, origin }) {
    const body = [
        logo ? `<img src="cid:${LOGO_ID}" alt="" height="48">` : '',
        `<h2>${escaped(name)}</h2>`,
        ...paragraphs.map((paragraph) => `<p>${linked(paragraph, origin)}</p>`),
    ].join('\n');
    const style = 'font: 16px/1.5 sans-serif; max-width: 36em';
    return {
        html: `<div lang="${language.code}" dir="${language.direction}" style="${style}">${body}</div>`,
        attachments: logo ? [{ cid: LOGO_ID, filename: 'logo.jpg', content: logo }] : [],
    };
}
