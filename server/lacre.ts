#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../package.json';
import { accountCommand } from './commands/account';
import { auditCommand } from './commands/audit';
import { backupCommand, restoreCommand } from './commands/backup';
import { doctorCommand } from './commands/doctor';
import { moveCommand } from './commands/move';
import { sealCommand } from './commands/seal';
import { serveCommand } from './commands/serve';
import { reinstateCommand, suspendCommand } from './commands/suspend';
import { trustCommand } from './commands/trust';
import { usageCommand } from './commands/usage';
import { verifyCommand } from './commands/verify';
import { describeError } from './platform/describe-error';

// Commands import the server's code only once they run, so that `verify` starts at once.
const program = new Command('lacre')
  .description(description)
  .version(version)
  .addCommand(serveCommand())
  .addCommand(verifyCommand())
  .addCommand(usageCommand())
  .addCommand(doctorCommand())
  .addCommand(trustCommand())
  .addCommand(sealCommand())
  .addCommand(accountCommand())
  .addCommand(suspendCommand())
  .addCommand(reinstateCommand())
  .addCommand(backupCommand())
  .addCommand(restoreCommand())
  .addCommand(moveCommand())
  .addCommand(auditCommand());

await program.parseAsync().catch((error: unknown) => program.error(describeError(error)));
