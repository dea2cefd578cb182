import type { Diagnosis, DoctorOptions } from '@server/operations/doctor';
import { readSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';
import { parseEmail } from './parse-email';

function describeDiagnosis({ name, failure, note, warnings = [] }: Diagnosis): string {
  if (failure) return `FAIL  ${name}: ${failure.reason}\n      ${failure.remedy}`;
  if (warnings.length > 0) return warnings.map(warning => `WARN  ${name}: ${warning}`).join('\n');
  return note ? `ok    ${name}: ${note}` : `ok    ${name}`;
}

async function doctor(options: DoctorOptions): Promise<void> {
  const settings = readSettings(process.env);
  const { diagnose } = await import('@server/operations/doctor');
  for await (const diagnosis of diagnose(settings, options)) {
    console.log(describeDiagnosis(diagnosis));
    if (diagnosis.failure) process.exitCode = 1;
  }
}

export function doctorCommand(): Command {
  return new Command('doctor')
    .description('try each service in the settings; this uses one time stamp and one record')
    .option('--certificate <file>', 'also ask the OCSP responder about this e.firma’s .cer file')
    .option('--mail-to <address>', 'also send one real message to this address', parseEmail)
    .action(doctor);
}
