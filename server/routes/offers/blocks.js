import { blockSchema, createBlockSchema } from '@curbloop/domain/offers/blocks.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeBlock } from '../../serializers/blocks.js';
import { serializeList } from '../../serializers/lists.js';
import { blockAuthor, listBlocks, removeBlock } from '../../services/offers/blocks.js';

export const blockRoutes = [
  {
    method: 'get',
    path: '/blocks',
    summary: "List the user's blocks, newest first",
    access: 'user',
    response: createListSchema(blockSchema),
    async handle(context, { user }) {
      return serializeList(await listBlocks(context, user), serializeBlock);
    },
  },
  {
    method: 'post',
    path: '/blocks',
    summary: "Block an item's author, so that neither user sees the other's offers",
    access: 'user',
    body: createBlockSchema,
    status: 201,
    response: blockSchema,
    async handle(context, { user, body }) {
      return serializeBlock(await blockAuthor(context, user, body));
    },
  },
  {
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Remove a block',
    access: 'user',
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => removeBlock(context, user, params.id),
  },
];
