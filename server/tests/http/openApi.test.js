import assert from 'node:assert/strict';
import { addPartner, postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { addTestVehicle } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { seedMapData } from '@curbloop/dev/server/demo/mapData.js';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { createConfirmedBooking } from '../support/bookings.js';
import { postReport } from '../support/fixtures.js';
import { createJsonArbitrary } from '../support/jsonSchemaArbitrary.js';
import { createAcceptedOffer } from '../support/offers.js';
import { createTestUser, sendAnonymousRequest, startTestServer } from '../support/testServer.js';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 12),
};

await startTestServer({ WRITES_PER_MINUTE: '1000000' }, { seedData: seedMapData });
const { body: openApiDocument } = await sendAnonymousRequest('GET', '/openapi.json');

const { admin, host, driver, listing, booking } = await createConfirmedBooking();
const { offer, seeker } = await createAcceptedOffer({ leaver: host });
const otherRecords = [
  await postReport(host),
  await postParkingInfo(host, createUniquePosition()),
  await addTestVehicle(driver),
  await addPartner(admin),
  await createTestUser(),
];
const knownIds = [
  await uploadTestPhoto(driver),
  ...[listing, booking, offer, ...otherRecords].map(({ id }) => id),
];

function createParametersArbitrary(parameters, location) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return fc.record(
    Object.fromEntries(
      selected.map(({ name, schema }) => [name, createJsonArbitrary(schema, knownIds)]),
    ),
    { requiredKeys: selected.filter(({ required }) => required).map(({ name }) => name) },
  );
}

function createRequestArbitrary(pathTemplate, { parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json'].schema;
  const paths = createParametersArbitrary(parameters, 'path').map((values) =>
    pathTemplate.replace(/{(\w+)}/g, (match, name) =>
      encodeURIComponent(String(values[name]).toWellFormed()),
    ),
  );
  return fc.record({
    path: paths,
    query: createParametersArbitrary(parameters, 'query').map((values) =>
      String(new URLSearchParams(values)),
    ),
    body: bodySchema ? createJsonArbitrary(bodySchema, knownIds) : fc.constant(undefined),
  });
}

async function listSenders(method, pathTemplate) {
  // Deleting a shared account would turn the later requests into 401s.
  if (method === 'delete' && pathTemplate === '/me') return [await createTestUser()];
  return pathTemplate.startsWith('/moderation') ? [admin] : [host, driver, seeker];
}

describe('requests generated from the OpenAPI document', () => {
  for (const [pathTemplate, operations] of Object.entries(openApiDocument.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      it(`get no server error from ${method.toUpperCase()} ${pathTemplate}`, async () => {
        const senders = fc.constantFrom(...(await listSenders(method, pathTemplate)));

        const property = fc.asyncProperty(
          senders,
          createRequestArbitrary(pathTemplate, operation),
          async (sender, { path, query, body }) => {
            const { status } = await sender[method](`${path}?${query}`, body);
            assert.ok(status < 500, `status is ${status}`);
          },
        );

        await fc.assert(property, RUN_OPTIONS);
      });
    }
  }
});
