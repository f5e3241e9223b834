import { setTimeout } from 'node:timers/promises';
import { DEFAULT_ENVIRONMENT } from '../server/environment.js';
import { createSimulator } from './simulator.js';

const STEP_INTERVAL_MS = 2000;

const apiUrl =
  process.env.API_URL?.replace(/\/$/, '') ||
  `http://127.0.0.1:${process.env.PORT || DEFAULT_ENVIRONMENT.PORT}`;

let simulator = null;
let lastMessage;

function logIfChanged(message) {
  if (message !== lastMessage) console.log(message);
  lastMessage = message;
}

for (;;) {
  try {
    simulator ??= await createSimulator({ apiUrl, seed: process.env.SIMULATOR_SEED });
    await simulator.runStep();
    logIfChanged(`Simulated drivers are active on ${apiUrl}`);
  } catch (error) {
    // A new simulator signs in again and reads its drivers' offers back from the server.
    simulator = null;
    logIfChanged(`Waiting for the API at ${apiUrl} (${error.code ?? error.message})`);
  }
  await setTimeout(STEP_INTERVAL_MS);
}
