#!/usr/bin/env node
import {SetupError, readSettings} from './settings.js';
import {startServer, stopOnSignal} from './start.js';

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, {print: console.log});
  stopOnSignal(server);
  console.log(`Senior Medicine Reminder is ready at ${server.url}`);
  if (settings.codesInTerminal) console.log('Sign-in codes will appear here.');
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
