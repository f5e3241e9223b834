import { once } from 'node:events';
import { SECOND_MS } from '@curbloop/domain/time.js';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { selectJobBacklog } from './db/jobs.js';

const DURATION_BUCKETS_SECONDS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

function createRequestMeasurer(registry) {
  const durations = new Histogram({
    name: 'curbloop_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  return function measureRequest(request, response, next) {
    const startMs = performance.now();
    response.on('finish', () => {
      // A path holds ids, so it would make a series for each request. A route's pattern does not.
      const route = request.route?.path ?? 'other';
      const labels = { method: request.method, route, status: response.statusCode };
      durations.observe(labels, (performance.now() - startMs) / SECOND_MS);
    });
    next();
  };
}

/** @returns {() => Promise<void>} Sets every gauge to its current value. */
function createGaugeUpdater(registry, { db, io, logger }, requestPool) {
  function createGauge(name, help, labelNames = []) {
    return new Gauge({ name: `curbloop_${name}`, help, labelNames, registers: [registry] });
  }
  const sockets = createGauge('sockets', 'Connected phones and staff pages');
  const connections = createGauge('pool_connections', 'Connections of the request pool', ['state']);
  const waiting = createGauge('pool_waiting_queries', 'Queries that wait for a connection');
  const databaseUp = createGauge('database_up', '1 if the database answered this scrape');
  const jobs = createGauge('jobs', 'Jobs in the shared queue', ['task', 'state']);
  const jobDelay = createGauge('job_delay_seconds', 'How long the oldest due job has waited');

  return async function updateGauges() {
    sockets.set(io.of('/').sockets.size);
    connections.set({ state: 'idle' }, requestPool.idleCount);
    connections.set({ state: 'busy' }, requestPool.totalCount - requestPool.idleCount);
    waiting.set(requestPool.waitingCount);

    const backlog = await selectJobBacklog(db).catch((error) => {
      logger.warn({ err: error }, 'job backlog query failed');
      return null;
    });
    databaseUp.set(backlog ? 1 : 0);
    jobs.reset();
    let maxDelaySeconds = 0;
    for (const { task, state, jobCount, delaySeconds } of backlog ?? []) {
      jobs.set({ task, state }, jobCount);
      if (state === 'due') maxDelaySeconds = Math.max(maxDelaySeconds, delaySeconds);
    }
    jobDelay.set(maxDelaySeconds);
  };
}

/** Serves `/metrics` on `config.metricsPort`, which the public proxy does not forward. */
export async function startMetricsServer(context, requestPool) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const updateGauges = createGaugeUpdater(registry, context, requestPool);

  const httpServer = express()
    .get('/metrics', async (request, response) => {
      await updateGauges();
      response.type(registry.contentType).send(await registry.metrics());
    })
    .listen(context.config.metricsPort);
  await once(httpServer, 'listening');
  context.logger.info({ port: httpServer.address().port }, 'serving metrics');

  return {
    measureRequest: createRequestMeasurer(registry),
    close: () => httpServer.close().closeAllConnections(),
  };
}
