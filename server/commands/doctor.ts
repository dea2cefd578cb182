import { readSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';

async function doctor(): Promise<void> {
  const settings = readSettings(process.env);
  const { diagnose } = await import('@server/operations/doctor');
  for await (const { name, failure } of diagnose(settings)) {
    console.log(
      failure ? `FAIL  ${name}: ${failure.reason}\n      ${failure.remedy}` : `ok    ${name}`,
    );
    if (failure) process.exitCode = 1;
  }
}

export function doctorCommand(): Command {
  return new Command('doctor')
    .description('try each service in the settings; this uses one time stamp and one record')
    .action(doctor);
}
