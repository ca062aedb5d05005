import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@babel/parser';
import babel from '@babel/traverse';
import { faultMessagesOf } from '../../rules/fields.js';
import { filesIn } from './files.js';
import { root } from './run.js';

function textOf(path) {
    const { confident, value } = path.evaluate();
    if (!confident) throw new Error(`A message must be written out, unlike ${path}.`);
    return value;
}

/** The English of a file's `t(message)` calls, of what its `phrases`, `faults` and `holds` declare, and of its fields' faults. */
function messagesIn(file) {
    const messages = [];
    const tree = parse(readFileSync(join(root, file), 'utf8'), { sourceType: 'module', plugins: ['jsx'] });
    babel.default(tree, {
        CallExpression(call) {
            const [first, second] = call.get('arguments');
            const { name } = call.node.callee;
            if (name === 't') messages.push(textOf(first));
            if (['lineField', 'textField'].includes(name))
                messages.push(...Object.values(faultMessagesOf(textOf(first))));
            if (['phrases', 'faults', 'holds'].includes(name) && second?.isObjectExpression())
                messages.push(
                    ...second.get('properties').flatMap((property) => textOf(property.get('value'))),
                );
        },
    });
    return messages;
}

const messagesUnder = (...folders) =>
    new Set(
        filesIn(...folders)
            .filter((file) => /(?<!\.test)\.js$/.test(file) && !/^server.(testing|demo)/.test(file))
            .sort()
            .flatMap(messagesIn),
    );

/** Every message that a catalogue must have, by its part, in the order of the source. */
export function allMessages() {
    const app = messagesUnder('app/src', 'rules');
    return { app: [...app], server: [...messagesUnder('server')].filter((message) => !app.has(message)) };
}
