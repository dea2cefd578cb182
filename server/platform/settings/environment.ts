import * as v from 'valibot';
import { SetupError } from '../setup-error';
import { VARIABLES } from './variables';

export type VariableName = keyof typeof VARIABLES;
type ValueOf<Name extends VariableName> = v.InferOutput<(typeof VARIABLES)[Name]>;

/** Reads variables and gathers their problems, which never quote a value: it may be a secret. */
export class Environment {
  private readonly problems = new Set<string>();

  private constructor(private readonly env: NodeJS.ProcessEnv) {}

  /** What `read` builds is returned only if it met no problem. */
  static read<Result>(env: NodeJS.ProcessEnv, read: (environment: Environment) => Result): Result {
    const environment = new Environment(env);
    const result = read(environment);
    if (environment.problems.size === 0) return result;
    throw new SetupError(['These settings need mending:', ...environment.problems].join('\n  '));
  }

  has(name: VariableName): boolean {
    return Boolean(this.env[name]?.trim());
  }

  optional<Name extends VariableName>(name: Name): ValueOf<Name> | undefined {
    if (!this.has(name)) return undefined;
    const text = name.endsWith('_PASSWORD') ? this.env[name] : this.env[name]?.trim();
    const result = v.safeParse(VARIABLES[name], text, { abortEarly: true });
    if (result.success) return result.output;
    this.refuse(name, result.issues[0].message);
    return undefined;
  }

  required<Name extends VariableName>(name: Name, purpose: string): ValueOf<Name> | '' {
    if (!this.has(name)) this.refuse(name, `is required: ${purpose}`);
    return this.optional(name) ?? '';
  }

  refuse(name: VariableName, why: string): void {
    this.problems.add(`${name} ${why}`);
  }
}
