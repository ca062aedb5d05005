import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { readersOf } from './access.js';
import { sharedPostSchema } from './views.js';

const removalSchema = z.object({ id: z.string() });

/** Tells a post's readers of it, and those who could read it `before` and no longer can of its removal. */
export function tellReaders(tx, post, before) {
    const address = { companyId: post.companyId, channel: 'feed' };
    const readers = readersOf(post);
    const type = before ? 'post.updated' : 'post.created';
    emit(tx, { ...address, to: readers, type, schema: sharedPostSchema, data: post });
    if (before) {
        emit(tx, {
            ...address,
            to: readersOf(before),
            except: readers,
            type: 'post.removed',
            schema: removalSchema,
            data: post,
        });
    }
}
