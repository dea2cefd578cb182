#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../package.json';
import { serveCommand } from './commands/serve';
import { trustCommand } from './commands/trust';
import { verifyCommand } from './commands/verify';
import { describeError } from './platform/describe-error';

const program = new Command('lacre').description(description).version(version);
// Each command imports its own work when it runs, so that none waits for the others' code.
for (const command of [serveCommand, trustCommand, verifyCommand]) program.addCommand(command());

await program.parseAsync().catch((error: unknown) => program.error(describeError(error)));
